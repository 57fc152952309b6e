"""Urgent tickets that nobody has accepted in time."""

from datetime import datetime, timedelta

from sqlalchemy import and_, bindparam, case, select
from sqlalchemy.orm import joinedload

from wardfix.accounts.models import Role
from wardfix.accounts.queries import list_equipment_staff
from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.settings.queries import get_settings
from wardfix.tickets.mail import enqueue_ticket_mail
from wardfix.tickets.models import Ticket, TicketStatus, Urgency
from wardfix.tickets.timeline import publish_ticket_change

IS_URGENT_AND_UNACCEPTED = and_(
    Ticket.urgency == Urgency.URGENT,
    Ticket.status.in_([TicketStatus.SUBMITTED, TicketStatus.DISPATCHED]),
)
# The timeout starts again when an accepted ticket is transferred or unassigned.
UNACCEPTED_SINCE = case(
    (Ticket.accepted_at.is_(None), Ticket.created_at), else_=Ticket.status_changed_at
)


def get_overdue_cutoff() -> datetime:
    return get_current_time() - timedelta(minutes=get_settings().urgent_accept_timeout_minutes)


IS_TICKET_OVERDUE = and_(
    IS_URGENT_AND_UNACCEPTED,
    bindparam("overdue_cutoff", callable_=get_overdue_cutoff, type_=UNACCEPTED_SINCE.type)
    >= UNACCEPTED_SINCE,
)


def escalate_overdue_tickets() -> None:
    """Mail administrators and equipment approvers about each overdue ticket, once."""
    tickets = db.session.scalars(
        select(Ticket)
        .options(joinedload(Ticket.asset))
        .where(IS_TICKET_OVERDUE, Ticket.escalated_at.is_(None))
        .with_for_update(key_share=True, of=Ticket, skip_locked=True)
    ).all()
    recipients = list_equipment_staff(Role.ADMIN, Role.APPROVER)
    for ticket in tickets:
        ticket.escalated_at = get_current_time()
        enqueue_ticket_mail(recipients, ticket, "is overdue: nobody has accepted it")
        publish_ticket_change(ticket)
