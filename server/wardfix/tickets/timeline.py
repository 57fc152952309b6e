"""Records and announces changes to a ticket."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from wardfix.accounts.models import User
from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.common.errors import ConflictError
from wardfix.common.idempotency import find_repeated_record
from wardfix.notifications.live_events import publish_event
from wardfix.tickets.models import (
    Ticket,
    TicketEvent,
    TicketEventType,
    TicketParticipant,
    TicketStatus,
)


def change_ticket_status(actor: User, ticket: Ticket, status: TicketStatus) -> None:
    ticket.status = status
    ticket.status_changed_at = get_current_time()
    ticket.status_changed_by = actor.id
    ticket.hold_reason = None


def record_ticket_event(
    actor: User,
    ticket: Ticket,
    event_type: TicketEventType,
    *,
    request_id: UUID | None = None,
    note: str | None = None,
    assignee_id: UUID | None = None,
    details: dict[str, Any] | None = None,
) -> None:
    db.session.add(
        TicketEvent(
            id=request_id or uuid4(),
            ticket_id=ticket.id,
            actor_id=actor.id,
            type=event_type,
            note=note,
            assignee_id=assignee_id,
            details=details or {},
        )
    )
    publish_ticket_change(ticket)


def publish_ticket_change(ticket: Ticket) -> None:
    payload = {"ticketId": str(ticket.id), "version": ticket.version}
    publish_event("ticket_changed", payload, [ticket.department_id])


def is_repeated_event(
    actor: User, ticket_id: UUID, event_type: TicketEventType, request_id: UUID | None
) -> bool:
    event = find_repeated_record(TicketEvent, request_id, TicketEvent.actor_id, actor.id)
    if event and (event.ticket_id, event.type) != (ticket_id, event_type):
        raise ConflictError("id_conflict", f"id {request_id} belongs to another ticket or action.")
    return event is not None


def record_participants(ticket: Ticket) -> None:
    """Add the closed `ticket` to the Completed list of every user in its timeline."""
    rows = db.session.execute(
        select(TicketEvent.actor_id, TicketEvent.assignee_id).where(
            TicketEvent.ticket_id == ticket.id
        )
    )
    db.session.add_all(
        TicketParticipant(ticket_id=ticket.id, user_id=user_id, closed_at=ticket.closed_at)
        for user_id in {user_id for row in rows for user_id in row if user_id}
    )
