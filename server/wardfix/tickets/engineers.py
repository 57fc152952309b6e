"""The engineers that a dispatch or transfer can choose from."""

from uuid import UUID

from sqlalchemy import ColumnElement, false, func, select

from wardfix.accounts.models import User
from wardfix.accounts.permissions import require_equipment_staff
from wardfix.common.pagination import Page, fetch_page
from wardfix.common.search import build_search_filter
from wardfix.tickets.access import get_visible_ticket
from wardfix.tickets.assignment import IS_ACTIVE_ENGINEER
from wardfix.tickets.models import (
    ASSIGNED_STATUSES,
    IS_TICKET_CLOSED,
    IS_TICKET_OPEN,
    Ticket,
    Urgency,
)


def list_engineers(
    actor: User,
    limit: int,
    cursor: str | None = None,
    ticket_id: UUID | None = None,
    query: str = "",
) -> Page:
    """List active engineers, the least loaded first."""
    require_equipment_staff(actor)
    loads = (
        select(
            Ticket.assignee_id,
            func.count().label("open_count"),
            func.count().filter(Ticket.urgency == Urgency.URGENT).label("urgent_count"),
        )
        .where(IS_TICKET_OPEN, Ticket.status.in_(ASSIGNED_STATUSES))
        .group_by(Ticket.assignee_id)
        .subquery()
    )
    open_ticket_count = func.coalesce(loads.c.open_count, 0)
    statement = (
        select(
            User.id,
            User.name,
            open_ticket_count.label("open_ticket_count"),
            func.coalesce(loads.c.urgent_count, 0).label("urgent_ticket_count"),
            build_past_repairer_filter(actor, ticket_id).label("has_repaired_asset"),
        )
        .outerjoin(loads, loads.c.assignee_id == User.id)
        .where(IS_ACTIVE_ENGINEER, build_search_filter(func.lower(User.name), query))
    )
    sort_key = (open_ticket_count, User.name, User.id)
    return fetch_page(statement, sort_key, cursor=cursor, limit=limit)


def build_past_repairer_filter(actor: User, ticket_id: UUID | None) -> ColumnElement[bool]:
    """Match the users who have repaired the asset of ticket `ticket_id`."""
    if ticket_id is None:
        return false()
    asset_id = get_visible_ticket(actor, ticket_id).asset_id
    return User.id.in_(
        select(Ticket.assignee_id).where(Ticket.asset_id == asset_id, IS_TICKET_CLOSED)
    )
