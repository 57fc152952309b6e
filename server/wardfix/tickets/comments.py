from uuid import UUID

from wardfix.accounts.models import User
from wardfix.common.errors import ConflictError
from wardfix.tickets.access import lock_visible_ticket
from wardfix.tickets.models import TicketEventType, TicketStatus
from wardfix.tickets.timeline import is_repeated_event, record_ticket_event


def add_comment(actor: User, ticket_id: UUID, note: str, request_id: UUID | None = None) -> None:
    """Add `note` to an open ticket's timeline. The ticket's version stays the same."""
    if is_repeated_event(actor, ticket_id, TicketEventType.COMMENTED, request_id):
        return
    ticket = lock_visible_ticket(actor, ticket_id)
    if ticket.status in (TicketStatus.CLOSED, TicketStatus.CANCELLED):
        raise ConflictError(
            "invalid_transition", f"A ticket in status {ticket.status} takes no comments."
        )
    record_ticket_event(actor, ticket, TicketEventType.COMMENTED, request_id=request_id, note=note)
