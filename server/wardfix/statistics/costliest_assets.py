"""Ranks assets by repair cost, summing only those whose `asset_year_cost` could put them on top."""

from decimal import Decimal
from math import ceil
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select

from wardfix.accounts.models import User
from wardfix.accounts.permissions import build_department_filter
from wardfix.assets.models import Asset
from wardfix.common.database import db
from wardfix.common.planner import build_lookup_filter
from wardfix.statistics.date_range import DateRange
from wardfix.tickets.models import Ticket

COSTLIEST_ASSET_COUNT = 10
ESTIMATE_TICKET_COUNT = 200
# `asset_year_cost` covers one day more, which allows for a change of the UTC offset.
YEAR_DAY_COUNT = 366


def list_costliest_assets(
    actor: User, date_range: DateRange, ticket_filter: ColumnElement[bool]
) -> list[dict[str, Any]]:
    # An asset that reaches a cost over n years has one year with at least 1/n of it.
    year_count = ceil(date_range.day_count / YEAR_DAY_COUNT)
    min_year_cost = find_qualifying_cost(ticket_filter) / year_count
    candidate_ids = select(Ticket.asset_id).where(
        ticket_filter, Ticket.asset_year_cost >= min_year_cost, Ticket.asset_year_cost > 0
    )
    totals = select_ranking(candidate_ids, ticket_filter).subquery()
    rows = db.session.execute(
        select(
            totals,
            Asset.asset_no,
            Asset.name.label("asset_name"),
            Asset.asset_category,
            build_department_filter(actor, Asset.department_id).label("is_visible"),
        )
        .join_from(totals, Asset, Asset.id == totals.c.asset_id)
        .where(totals.c.total_cost > 0)
        .order_by(totals.c.total_cost.desc(), Asset.id)
    )
    return [row._asdict() for row in rows]


def find_qualifying_cost(ticket_filter: ColumnElement[bool]) -> Decimal:
    """Return a cost that every ranked asset reaches, by ranking the likeliest assets first."""
    likely_ids = (
        select(Ticket.asset_id)
        .where(ticket_filter)
        .order_by(Ticket.asset_year_cost.desc())
        .limit(ESTIMATE_TICKET_COUNT)
    )
    costs = [cost for _, _, cost in db.session.execute(select_ranking(likely_ids, ticket_filter))]
    return costs[-1] if len(costs) == COSTLIEST_ASSET_COUNT else Decimal(0)


def select_ranking(
    asset_ids: Select[UUID], ticket_filter: ColumnElement[bool]
) -> Select[UUID, int, Decimal]:
    total_cost = func.sum(Ticket.total_cost).label("total_cost")
    return (
        select(Ticket.asset_id, func.count().label("ticket_count"), total_cost)
        .where(build_lookup_filter(Ticket.asset_id, asset_ids), ticket_filter)
        .group_by(Ticket.asset_id)
        .order_by(total_cost.desc(), Ticket.asset_id)
        .limit(COSTLIEST_ASSET_COUNT)
    )
