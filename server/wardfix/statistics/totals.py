"""Sums closed tickets by each key that statistics group by, in one scan."""

from datetime import timedelta
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Interval, Select, and_, func, literal, select

from wardfix.settings.queries import get_day_start, get_next_day_start
from wardfix.statistics.date_range import (
    DateRange,
    build_day_start_array,
    get_month_index,
    split_by_month,
)
from wardfix.statistics.models import ACCEPT_DURATION, REPAIR_DURATION
from wardfix.tickets.models import IS_TICKET_CLOSED, Ticket

# Bucket n starts at bound n - 1, and bucket 0 holds what is shorter than the first bound.
# `monthly_totals` stores bucket numbers, so a change here needs a migration that empties it.
BUCKET_BOUNDS = [timedelta(seconds=round(60 * 1.25**exponent)) for exponent in range(60)]

GROUP_KEYS = (
    "month_index",
    "department_id",
    "engineer_id",
    "fault_category",
    "accept_bucket",
    "repair_bucket",
)
TOTAL_COLUMN_NAMES = (*GROUP_KEYS, "ticket_count", "total_cost", "labor_hours")


def build_closed_filter(date_range: DateRange) -> ColumnElement[bool]:
    return and_(
        IS_TICKET_CLOSED,
        Ticket.closed_at >= get_day_start(date_range.start_date),
        Ticket.closed_at < get_next_day_start(date_range.end_date),
    )


def select_ticket_totals(
    date_range: DateRange, *conditions: ColumnElement[bool]
) -> Select[*tuple[Any, ...]]:
    """Select `TOTAL_COLUMN_NAMES`. Each row has one of `GROUP_KEYS`, and NULL for the others."""
    bucket_bounds = literal(BUCKET_BOUNDS, ARRAY(Interval))
    tickets = (
        select(
            build_month_index(date_range).label("month_index"),
            Ticket.department_id,
            Ticket.assignee_id.label("engineer_id"),
            Ticket.fault_category,
            func.width_bucket(ACCEPT_DURATION, bucket_bounds).label("accept_bucket"),
            func.width_bucket(REPAIR_DURATION, bucket_bounds).label("repair_bucket"),
            Ticket.total_cost,
            Ticket.labor_hours,
        )
        .where(build_closed_filter(date_range), *conditions)
        .subquery()
    )
    keys = tickets.c[GROUP_KEYS]
    return select(
        *keys,
        func.count().label("ticket_count"),
        func.sum(tickets.c.total_cost).label("total_cost"),
        func.sum(tickets.c.labor_hours).label("labor_hours"),
    ).group_by(func.grouping_sets(*keys))


def build_month_index(date_range: DateRange) -> ColumnElement[Any]:
    """The SQL form of `get_month_index`, for a `closed_at` within `date_range`."""
    month_starts = build_day_start_array(month.start_date for month in split_by_month(date_range))
    month_number = func.width_bucket(Ticket.closed_at, month_starts)
    return month_number + (get_month_index(date_range.start_date) - 1)
