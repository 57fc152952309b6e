"""Applies ticket actions. `transitions` decides who may take one, and when."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from wardfix.accounts.locks import lock_assignments_shared
from wardfix.accounts.models import User
from wardfix.approvals.beyond_repair import request_scrap_after_repair
from wardfix.assets.history import change_asset_status
from wardfix.assets.models import AssetStatus
from wardfix.common.database import db
from wardfix.common.errors import ConflictError, InvalidInputError
from wardfix.settings.queries import get_settings
from wardfix.tickets.access import fetch_ticket_state, lock_visible_ticket
from wardfix.tickets.assignment import assign_ticket, return_repair
from wardfix.tickets.mail import mail_awaited_users
from wardfix.tickets.models import RepairOutcome, ReturnType, Ticket, TicketEventType, TicketStatus
from wardfix.tickets.repair_records import (
    EMPTY_REPAIR,
    list_parts,
    require_complete_repair,
    serialize_repair,
    update_repair,
)
from wardfix.tickets.timeline import (
    change_ticket_status,
    is_repeated_event,
    record_participants,
    record_ticket_event,
)
from wardfix.tickets.transitions import Action, require_transition


@dataclass(frozen=True)
class ActionRequest:
    action: Action
    version: int
    request_id: UUID | None = None
    assignee_id: UUID | None = None
    note: str | None = None
    repair: Mapping[str, Any] | None = None


def apply_ticket_action(actor: User, ticket_id: UUID, request: ActionRequest) -> None:
    apply_effect, event_type = EFFECTS[request.action]
    if is_repeated_event(actor, ticket_id, event_type, request.request_id):
        return
    lock_assignments_shared()
    ticket = lock_visible_ticket(actor, ticket_id)
    require_valid_request(actor, ticket, request)

    apply_effect(actor, ticket, request)
    ticket.version += 1
    record_action_event(actor, ticket, event_type, request)
    if ticket.status == TicketStatus.CLOSED:
        record_participants(ticket)
    mail_awaited_users(actor, ticket, request.note)


def require_valid_request(actor: User, ticket: Ticket, request: ActionRequest) -> None:
    if request.version != ticket.version:
        raise ConflictError(
            "version_conflict", f"version is {request.version}; the ticket has {ticket.version}."
        )
    transition = require_transition(fetch_ticket_state(actor, ticket), request.action)
    if transition.is_note_required and not request.note:
        raise InvalidInputError({"note": [f"Required for action {request.action}."]})


def record_action_event(
    actor: User, ticket: Ticket, event_type: TicketEventType, request: ActionRequest
) -> None:
    details = {}
    if event_type == TicketEventType.REPAIRED:
        details["repair"] = serialize_repair(ticket, list_parts(ticket))
    record_ticket_event(
        actor,
        ticket,
        event_type,
        request_id=request.request_id,
        note=request.note,
        assignee_id=ticket.assignee_id if ticket.status == TicketStatus.DISPATCHED else None,
        details=details,
    )


def require_repair(request: ActionRequest) -> Mapping[str, Any]:
    if request.repair is None:
        raise InvalidInputError({"repair": [f"Required for action {request.action}."]})
    return request.repair


def assign_engineer(actor: User, ticket: Ticket, request: ActionRequest) -> None:
    assign_ticket(actor, ticket, request.assignee_id)


def accept_ticket(actor: User, ticket: Ticket, _request: ActionRequest) -> None:
    change_ticket_status(actor, ticket, TicketStatus.ACCEPTED)
    ticket.accepted_at = ticket.accepted_at or ticket.status_changed_at


def start_work(actor: User, ticket: Ticket, _request: ActionRequest) -> None:
    change_ticket_status(actor, ticket, TicketStatus.IN_REPAIR)
    ticket.work_started_at = ticket.status_changed_at


def save_draft(_actor: User, ticket: Ticket, request: ActionRequest) -> None:
    update_repair(ticket, require_repair(request))


def record_repair(actor: User, ticket: Ticket, request: ActionRequest) -> None:
    update_repair(ticket, {**EMPTY_REPAIR, **require_repair(request)})
    submit_repair(actor, ticket, request)


def submit_repair(actor: User, ticket: Ticket, _request: ActionRequest) -> None:
    require_complete_repair(ticket)
    is_over_limit = ticket.total_cost > get_settings().approval_cost_limit
    status = TicketStatus.AWAITING_APPROVAL if is_over_limit else TicketStatus.REPAIRED
    change_ticket_status(actor, ticket, status)
    ticket.repair_outcome = ticket.repair_outcome or RepairOutcome.FIXED
    ticket.repaired_at = ticket.status_changed_at
    ticket.return_type = None
    ticket.return_reason = None


def hold_work(_actor: User, ticket: Ticket, request: ActionRequest) -> None:
    ticket.hold_reason = request.note


def resume_work(_actor: User, ticket: Ticket, _request: ActionRequest) -> None:
    ticket.hold_reason = None


def approve_repair(actor: User, ticket: Ticket, _request: ActionRequest) -> None:
    change_ticket_status(actor, ticket, TicketStatus.REPAIRED)


def reject_repair(actor: User, ticket: Ticket, request: ActionRequest) -> None:
    return_repair(actor, ticket, ReturnType.REJECTED, request.note)


def send_back_repair(actor: User, ticket: Ticket, request: ActionRequest) -> None:
    return_repair(actor, ticket, ReturnType.SENT_BACK, request.note)


def sign_off_repair(actor: User, ticket: Ticket, _request: ActionRequest) -> None:
    change_ticket_status(actor, ticket, TicketStatus.CLOSED)
    ticket.closed_at = ticket.status_changed_at
    if ticket.repair_outcome != RepairOutcome.BEYOND_REPAIR:
        change_asset_status(actor, ticket.asset, AssetStatus.IN_USE)
        return
    change_asset_status(actor, ticket.asset, AssetStatus.OUT_OF_SERVICE)
    engineer = db.session.get_one(User, ticket.assignee_id)
    reason = f"Cannot be repaired (ticket #{ticket.ticket_number}). {ticket.work_done}"
    request_scrap_after_repair(actor, engineer, ticket.asset, reason)


def cancel_ticket(actor: User, ticket: Ticket, _request: ActionRequest) -> None:
    change_ticket_status(actor, ticket, TicketStatus.CANCELLED)
    change_asset_status(actor, ticket.asset, ticket.previous_asset_status)


EFFECTS: dict[Action, tuple[Callable[[User, Ticket, ActionRequest], None], TicketEventType]] = {
    Action.DISPATCH: (assign_engineer, TicketEventType.DISPATCHED),
    Action.ACCEPT: (accept_ticket, TicketEventType.ACCEPTED),
    Action.START: (start_work, TicketEventType.STARTED),
    Action.TRANSFER: (assign_engineer, TicketEventType.TRANSFERRED),
    Action.SAVE_DRAFT: (save_draft, TicketEventType.DRAFT_SAVED),
    Action.RECORD: (record_repair, TicketEventType.REPAIRED),
    Action.SUBMIT: (submit_repair, TicketEventType.REPAIRED),
    Action.HOLD: (hold_work, TicketEventType.HELD),
    Action.RESUME: (resume_work, TicketEventType.RESUMED),
    Action.APPROVE: (approve_repair, TicketEventType.APPROVED),
    Action.REJECT: (reject_repair, TicketEventType.REJECTED),
    Action.SIGNOFF: (sign_off_repair, TicketEventType.SIGNED_OFF),
    Action.SENDBACK: (send_back_repair, TicketEventType.SENT_BACK),
    Action.CANCEL: (cancel_ticket, TicketEventType.CANCELLED),
}
