"""What earlier repairs tell about the current one."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, Select, case, func, select, union

from wardfix.accounts.models import User
from wardfix.accounts.permissions import build_department_filter
from wardfix.assets.models import Asset
from wardfix.common.database import db
from wardfix.tickets.models import IS_TICKET_CLOSED, Part, Ticket

REPEAT_FAULT_PERIOD = timedelta(days=90)
MAX_EARLIER_REPAIR_COUNT = 5
MAX_SUGGESTION_COUNT = 20
SUGGESTION_TICKET_COUNT = 30


def list_earlier_repairs(actor: User, ticket: Ticket) -> Sequence[RowMapping]:
    """Return the asset's latest repairs before `ticket`. A previous owner's have no ticket id."""
    is_visible = build_department_filter(actor, Ticket.department_id)
    statement = (
        select(
            case((is_visible, Ticket.id)).label("ticket_id"),
            Ticket.closed_at,
            Ticket.work_done,
            Ticket.total_cost,
            Ticket.repair_outcome,
        )
        .where(Ticket.asset_id == ticket.asset_id, Ticket.created_at < ticket.created_at)
        .where(IS_TICKET_CLOSED)
        .order_by(Ticket.created_at.desc())
        .limit(MAX_EARLIER_REPAIR_COUNT)
    )
    return db.session.execute(statement).mappings().all()


def count_recent_repairs(ticket: Ticket) -> int:
    """Count `ticket` and the asset's repairs closed within `REPEAT_FAULT_PERIOD` before it."""
    statement = select(func.count()).where(
        Ticket.asset_id == ticket.asset_id,
        Ticket.id != ticket.id,
        Ticket.closed_at.between(ticket.created_at - REPEAT_FAULT_PERIOD, ticket.created_at),
    )
    return db.session.scalars(statement).one() + 1


def list_part_suggestions(asset: Asset) -> list[Part]:
    """Return the latest use of each part in the recent repairs of the asset and of its model."""
    repairs = [select_recent_repairs(Ticket.asset_id == asset.id)]
    if asset.model:
        repairs.append(select_recent_repairs(Ticket.asset_model == asset.model))
    recent_tickets = union(*repairs).subquery()
    parts = db.session.scalars(
        select(Part)
        .join(recent_tickets, recent_tickets.c.id == Part.ticket_id)
        .order_by(recent_tickets.c.closed_at.desc(), Part.position)
    )
    latest_parts: dict[str, Part] = {}
    for part in parts:
        latest_parts.setdefault(part.name.casefold(), part)
    return list(latest_parts.values())[:MAX_SUGGESTION_COUNT]


def select_recent_repairs(condition: ColumnElement[bool]) -> Select[UUID, datetime | None]:
    return (
        select(Ticket.id, Ticket.closed_at)
        .where(condition, IS_TICKET_CLOSED)
        .order_by(Ticket.closed_at.desc())
        .limit(SUGGESTION_TICKET_COUNT)
    )
