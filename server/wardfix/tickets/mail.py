"""Mail about tickets, for users whose app is not open."""

from collections.abc import Iterable

from wardfix.accounts.models import Department, Role, User
from wardfix.accounts.queries import list_equipment_staff
from wardfix.common.database import db
from wardfix.notifications.outbox import enqueue_mail
from wardfix.tickets.models import RepairOutcome, ReturnType, Ticket, TicketStatus, Urgency
from wardfix.tickets.waiting import list_awaited_users

WAITING_HEADLINES = {
    TicketStatus.SUBMITTED: "needs an engineer",
    TicketStatus.DISPATCHED: "is waiting for you to accept",
    TicketStatus.AWAITING_APPROVAL: "needs your approval",
    TicketStatus.REPAIRED: "needs your sign-off",
}
MISSING_ROLE_HEADLINES = {
    TicketStatus.AWAITING_APPROVAL: "has no approver who can approve it",
    TicketStatus.REPAIRED: "has no department user who can sign it off",
}
RETURN_HEADLINES = {
    ReturnType.REJECTED: "was rejected and is back with you",
    ReturnType.SENT_BACK: "was sent back to you",
}


def mail_awaited_users(actor: User, ticket: Ticket, note: str | None) -> None:
    """Mail the users who can take the ticket's required action, or else the administrators."""
    if awaited_users := list_awaited_users(ticket):
        recipients, headline = awaited_users, WAITING_HEADLINES[ticket.status]
    elif ticket.status in MISSING_ROLE_HEADLINES:
        recipients = list_equipment_staff(Role.ADMIN)
        headline = MISSING_ROLE_HEADLINES[ticket.status]
    else:
        return
    enqueue_ticket_mail(exclude_user(recipients, actor), ticket, headline, note)


def mail_returned_repair(
    actor: User, ticket: Ticket, engineer: User, return_type: ReturnType
) -> None:
    recipients = exclude_user([engineer], actor)
    enqueue_ticket_mail(recipients, ticket, RETURN_HEADLINES[return_type], ticket.return_reason)


def exclude_user(users: Iterable[User], excluded_user: User) -> list[User]:
    return [user for user in users if user.id != excluded_user.id]


def enqueue_ticket_mail(
    recipients: Iterable[User], ticket: Ticket, headline: str, note: str | None = None
) -> None:
    asset = ticket.asset
    department = db.session.get_one(Department, ticket.department_id)
    title = f"Ticket #{ticket.ticket_number} ({asset.name}) {headline}"
    lines = [
        f"{title}.",
        "",
        f"Asset: {asset.name}, {asset.asset_no}",
        f"Where: {', '.join(filter(None, [department.name, asset.location]))}",
        f"Fault: {ticket.description}",
    ]
    if ticket.status in (TicketStatus.AWAITING_APPROVAL, TicketStatus.REPAIRED):
        lines.append(f"Work done: {ticket.work_done}")
        if ticket.repair_outcome == RepairOutcome.BEYOND_REPAIR:
            lines.append("Cannot be repaired. Do not use.")
    if note:
        lines.append(f"Note: {note}")
    lines += ["", f"Open in Wardfix: wardfix://tickets/{ticket.id}"]
    subject = f"Urgent: {title}" if ticket.urgency == Urgency.URGENT else title
    enqueue_mail(recipients, subject, "\n".join(lines))
