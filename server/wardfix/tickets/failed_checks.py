"""Turns a failed maintenance check into repair work."""

from uuid import UUID

from wardfix.accounts.models import User
from wardfix.assets.models import Asset
from wardfix.tickets.assignment import return_repair
from wardfix.tickets.mail import mail_awaited_users
from wardfix.tickets.models import ReturnType, Ticket, TicketEventType, TicketStatus, Urgency
from wardfix.tickets.reports import find_open_ticket, open_ticket
from wardfix.tickets.timeline import record_ticket_event


def report_failed_check(actor: User, asset: Asset, description: str, pm_task_id: UUID) -> Ticket:
    """Open a ticket for the locked `asset`, or comment on the one that is open."""
    details = {"pm_task_id": str(pm_task_id)}
    ticket = find_open_ticket(asset)
    if ticket is None:
        ticket = Ticket(
            description=description,
            urgency=Urgency.URGENT if asset.is_high_risk else Urgency.NORMAL,
            contact_extension=actor.extension,
        )
        open_ticket(actor, asset, ticket, details)
        return ticket

    if ticket.status == TicketStatus.REPAIRED:
        ticket.version += 1
        return_repair(actor, ticket, ReturnType.SENT_BACK, description)
        mail_awaited_users(actor, ticket, description)
    record_ticket_event(actor, ticket, TicketEventType.COMMENTED, note=description, details=details)
    return ticket
