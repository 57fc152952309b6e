"""Gives tickets to engineers, and takes them back."""

from uuid import UUID

from sqlalchemy import select

from wardfix.accounts.models import Role, User
from wardfix.common.database import db
from wardfix.common.errors import InvalidInputError
from wardfix.tickets.access import lock_ticket
from wardfix.tickets.mail import mail_awaited_users, mail_returned_repair
from wardfix.tickets.models import (
    ASSIGNED_STATUSES,
    ReturnType,
    Ticket,
    TicketEventType,
    TicketStatus,
)
from wardfix.tickets.timeline import change_ticket_status, record_ticket_event

IS_ACTIVE_ENGINEER = User.active & User.roles.contains([Role.ENGINEER.value])


def find_active_engineer(user_id: UUID | None) -> User | None:
    """The caller holds `lock_assignments_shared`."""
    return db.session.scalar(select(User).where(User.id == user_id, IS_ACTIVE_ENGINEER))


def require_active_engineer(assignee_id: UUID | None) -> None:
    if find_active_engineer(assignee_id) is None:
        raise InvalidInputError({"assigneeId": ["Must be the id of an active engineer."]})


def assign_ticket(actor: User, ticket: Ticket, assignee_id: UUID | None) -> None:
    if assignee_id is not None and assignee_id == ticket.assignee_id:
        raise InvalidInputError({"assigneeId": ["Must differ from the current assignee."]})
    require_active_engineer(assignee_id)
    ticket.assignee_id = assignee_id
    change_ticket_status(actor, ticket, TicketStatus.DISPATCHED)


def unassign_ticket(actor: User, ticket: Ticket) -> None:
    ticket.assignee_id = None
    change_ticket_status(actor, ticket, TicketStatus.SUBMITTED)


def return_repair(actor: User, ticket: Ticket, return_type: ReturnType, reason: str | None) -> None:
    """Return a repair to its assignee, or to dispatch if they are no longer an engineer."""
    engineer = find_active_engineer(ticket.assignee_id)
    ticket.return_type = return_type
    ticket.return_reason = reason
    if engineer is None:
        unassign_ticket(actor, ticket)
    else:
        change_ticket_status(actor, ticket, TicketStatus.IN_REPAIR)
        mail_returned_repair(actor, ticket, engineer, return_type)


def release_engineer_tickets(actor: User, engineer: User) -> None:
    """Return the unfinished tickets of `engineer` to dispatch. Call it after changing the user.

    A repair that waits for approval or sign-off keeps its assignee.
    """
    ticket_ids = db.session.scalars(
        select(Ticket.id)
        .where(Ticket.assignee_id == engineer.id, Ticket.status.in_(ASSIGNED_STATUSES))
        .order_by(Ticket.asset_id)
    ).all()
    for ticket in map(lock_ticket, ticket_ids):
        # The ticket may have changed before its lock was granted.
        if ticket and ticket.assignee_id == engineer.id and ticket.status in ASSIGNED_STATUSES:
            ticket.version += 1
            unassign_ticket(actor, ticket)
            record_ticket_event(actor, ticket, TicketEventType.UNASSIGNED, assignee_id=engineer.id)
            mail_awaited_users(actor, ticket, f"It was assigned to {engineer.name}.")
