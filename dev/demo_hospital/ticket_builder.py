"""Builds backdated tickets in memory: the server's operations would take too long for a year."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4

from demo_hospital.ticket_faults import Fault
from wardfix.accounts.models import User
from wardfix.assets.history import serialize_changes
from wardfix.assets.models import Asset, AssetEvent, AssetEventType, AssetStatus
from wardfix.common.database import Base, db
from wardfix.settings.queries import get_settings
from wardfix.tickets.models import (
    FaultCategory,
    Part,
    RepairOutcome,
    ReturnType,
    Ticket,
    TicketEvent,
    TicketEventType,
    TicketParticipant,
    TicketStatus,
    Urgency,
)
from wardfix.tickets.repair_records import calculate_total_cost, serialize_repair


class TicketBuilder:
    """Each step happens `delay_minutes` after the previous one."""

    def __init__(
        self, asset: Asset, reporter: User, fault: Fault, urgency: Urgency, created_at: datetime
    ) -> None:
        self.reporter = reporter
        self.fault = fault
        self.current_time = created_at
        self.participant_ids = {reporter.id}
        self.child_rows: list[Base] = []
        self.ticket = Ticket(
            id=uuid4(),
            asset_id=asset.id,
            asset_model=asset.model,
            department_id=asset.department_id,
            reporter_id=reporter.id,
            description=fault.description,
            urgency=urgency,
            contact_extension=reporter.extension,
            status=TicketStatus.SUBMITTED,
            previous_asset_status=AssetStatus.IN_USE,
            created_at=created_at,
            status_changed_at=created_at,
            version=1,
        )
        self.add_event(reporter, TicketEventType.CREATED, 0)
        self.add_asset_event(AssetStatus.IN_USE, AssetStatus.UNDER_REPAIR)

    def dispatch_ticket(self, admin: User, engineer: User, delay_minutes: int) -> None:
        self.engineer = engineer
        self.ticket.assignee_id = engineer.id
        self.add_action(admin, TicketEventType.DISPATCHED, delay_minutes, assignee_id=engineer.id)
        self.set_status(admin, TicketStatus.DISPATCHED)

    def accept_ticket(self, delay_minutes: int) -> None:
        self.add_action(self.engineer, TicketEventType.ACCEPTED, delay_minutes)
        self.set_status(self.engineer, TicketStatus.ACCEPTED)
        self.ticket.accepted_at = self.current_time

    def start_work(self, delay_minutes: int) -> None:
        self.add_action(self.engineer, TicketEventType.STARTED, delay_minutes)
        self.set_status(self.engineer, TicketStatus.IN_REPAIR)
        self.ticket.work_started_at = self.current_time

    def hold_work(self, reason: str, delay_minutes: int) -> None:
        self.add_action(self.engineer, TicketEventType.HELD, delay_minutes, note=reason)
        self.ticket.hold_reason = reason

    def resume_work(self, delay_minutes: int) -> None:
        self.add_action(self.engineer, TicketEventType.RESUMED, delay_minutes)
        self.ticket.hold_reason = None

    def record_repair(self) -> None:
        ticket, fault = self.ticket, self.fault
        if ticket.repaired_at is None:
            self.child_rows += [
                Part(id=uuid4(), ticket_id=ticket.id, position=position, **part)
                for position, part in enumerate(fault.parts)
            ]
        ticket.fault_category = FaultCategory(fault.category)
        ticket.work_done = fault.work_done
        ticket.labor_hours = fault.labor_hours
        ticket.repair_outcome = RepairOutcome(fault.outcome)
        ticket.total_cost = calculate_total_cost(fault.parts)
        ticket.return_type = ticket.return_reason = None

        parts = [row for row in self.child_rows if isinstance(row, Part)]
        details = {"repair": serialize_repair(ticket, parts)}
        labor_minutes = int(fault.labor_hours * 60)
        self.add_action(self.engineer, TicketEventType.REPAIRED, labor_minutes, details=details)
        ticket.repaired_at = self.current_time
        if ticket.total_cost > get_settings().approval_cost_limit:
            self.set_status(self.engineer, TicketStatus.AWAITING_APPROVAL)
        else:
            self.set_status(self.engineer, TicketStatus.REPAIRED)

    def approve_repair(self, approver: User, delay_minutes: int) -> None:
        self.add_action(approver, TicketEventType.APPROVED, delay_minutes)
        self.set_status(approver, TicketStatus.REPAIRED)

    def send_back_repair(self, reason: str, delay_minutes: int) -> None:
        self.add_action(self.reporter, TicketEventType.SENT_BACK, delay_minutes, note=reason)
        self.set_status(self.reporter, TicketStatus.IN_REPAIR)
        self.ticket.return_type = ReturnType.SENT_BACK
        self.ticket.return_reason = reason

    def sign_off_repair(self, delay_minutes: int) -> None:
        self.add_action(self.reporter, TicketEventType.SIGNED_OFF, delay_minutes)
        self.set_status(self.reporter, TicketStatus.CLOSED)
        self.add_asset_event(AssetStatus.UNDER_REPAIR, AssetStatus.IN_USE)
        self.ticket.closed_at = self.current_time
        self.child_rows += [
            TicketParticipant(
                ticket_id=self.ticket.id, user_id=user_id, closed_at=self.current_time
            )
            for user_id in self.participant_ids
        ]

    def cancel_ticket(self, reason: str, delay_minutes: int) -> None:
        self.add_action(self.reporter, TicketEventType.CANCELLED, delay_minutes, note=reason)
        self.set_status(self.reporter, TicketStatus.CANCELLED)
        self.add_asset_event(AssetStatus.UNDER_REPAIR, AssetStatus.IN_USE)

    def add_comment(self, author: User, note: str, delay_minutes: int) -> None:
        self.add_event(author, TicketEventType.COMMENTED, delay_minutes, note=note)

    def set_status(self, actor: User, status: TicketStatus) -> None:
        self.ticket.status = status
        self.ticket.status_changed_at = self.current_time
        self.ticket.status_changed_by = actor.id

    def add_action(
        self, actor: User, event_type: TicketEventType, delay_minutes: int, **columns: Any
    ) -> None:
        self.ticket.version += 1
        self.add_event(actor, event_type, delay_minutes, **columns)

    def add_event(
        self, actor: User, event_type: TicketEventType, delay_minutes: int, **columns: Any
    ) -> None:
        self.current_time += timedelta(minutes=delay_minutes)
        self.participant_ids.add(actor.id)
        # Rows that set the same columns are inserted in one batch.
        columns.setdefault("details", {})
        self.child_rows.append(
            TicketEvent(
                ticket_id=self.ticket.id,
                actor_id=actor.id,
                type=event_type,
                at=self.current_time,
                **columns,
            )
        )

    def add_asset_event(self, old_status: AssetStatus, new_status: AssetStatus) -> None:
        self.child_rows.append(
            AssetEvent(
                asset_id=self.ticket.asset_id,
                actor_id=self.reporter.id,
                type=AssetEventType.STATUS_CHANGED,
                changes=serialize_changes({"status": (old_status, new_status)}),
                at=self.current_time,
            )
        )


def save_tickets(builders: Iterable[TicketBuilder]) -> None:
    """Insert the oldest ticket first, so that ticket numbers follow the report times."""
    ordered_builders = sorted(builders, key=lambda builder: builder.ticket.created_at)
    db.session.add_all(builder.ticket for builder in ordered_builders)
    db.session.flush()
    db.session.add_all(row for builder in ordered_builders for row in builder.child_rows)
    db.session.flush()
