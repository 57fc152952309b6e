"""Computes the figures of a date range. docs/statistics.md defines each one."""

from decimal import Decimal
from operator import itemgetter
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    and_,
    cast,
    extract,
    func,
    select,
    true,
)

from wardfix.accounts.models import Role, User
from wardfix.accounts.permissions import build_department_filter, require_role
from wardfix.common.database import db
from wardfix.statistics.breakdowns import Rows, fetch_breakdowns
from wardfix.statistics.costliest_assets import list_costliest_assets
from wardfix.statistics.date_range import DateRange, get_month_index, split_by_month
from wardfix.statistics.models import ACCEPT_DURATION, REPAIR_DURATION
from wardfix.statistics.on_time_tasks import count_on_time_tasks
from wardfix.statistics.totals import BUCKET_BOUNDS, build_closed_filter
from wardfix.tickets.models import Ticket

EMPTY_MONTH = {"ticket_count": 0, "total_cost": Decimal(0)}


def compute_statistics(actor: User, date_range: DateRange) -> dict[str, Any]:
    require_role(actor, Role.ADMIN, Role.APPROVER)
    ticket_filter = build_ticket_filter(actor, date_range)
    breakdowns = fetch_breakdowns(actor, date_range)
    months = breakdowns["month_index"]
    return {
        "start_date": date_range.start_date,
        "end_date": date_range.end_date,
        "department_name": None if actor.is_equipment_staff else actor.department.name,
        "ticket_count": sum(month["ticket_count"] for month in months),
        "total_cost": sum(month["total_cost"] for month in months),
        "labor_hours": sum(month["labor_hours"] for month in months),
        "median_accept_seconds": find_median_seconds(
            ACCEPT_DURATION, ticket_filter, count_by_key(breakdowns, "accept_bucket")
        ),
        "median_repair_seconds": find_median_seconds(
            REPAIR_DURATION, ticket_filter, count_by_key(breakdowns, "repair_bucket")
        ),
        "cost_by_month": fill_empty_months(months, date_range),
        "cost_by_department": sort_descending(breakdowns["department_id"], "total_cost"),
        "workload_by_engineer": sort_descending(breakdowns["engineer_id"], "ticket_count"),
        "faults_by_category": sort_descending(breakdowns["fault_category"], "ticket_count"),
        "costliest_assets": list_costliest_assets(actor, date_range, ticket_filter),
        **count_on_time_tasks(actor, date_range),
    }


def build_ticket_filter(actor: User, date_range: DateRange) -> ColumnElement[bool]:
    return and_(
        build_closed_filter(date_range), build_department_filter(actor, Ticket.department_id)
    )


def fill_empty_months(months: Rows, date_range: DateRange) -> Rows:
    rows_by_index = {row["month_index"]: row for row in months}
    return [
        {
            "month": f"{month.start_date:%Y-%m}",
            **rows_by_index.get(get_month_index(month.start_date), EMPTY_MONTH),
        }
        for month in split_by_month(date_range)
    ]


def find_median_seconds(
    duration: ColumnElement[Any],
    ticket_filter: ColumnElement[bool],
    ticket_counts_by_bucket: dict[int, int],
) -> int | None:
    """Read the middle one or two rows in index order, starting at the bucket that holds them."""
    ticket_count = sum(ticket_counts_by_bucket.values())
    offset = (ticket_count - 1) // 2
    for bucket, bucket_ticket_count in ticket_counts_by_bucket.items():
        if offset < bucket_ticket_count:
            middle_rows = (
                select(duration.label("duration"))
                .where(ticket_filter, duration >= BUCKET_BOUNDS[bucket - 1] if bucket else true())
                .order_by(duration)
                .offset(offset)
                .limit(1 if ticket_count % 2 else 2)
                .subquery()
            )
            median = func.avg(middle_rows.c.duration)
            return db.session.scalar(select(cast(extract("epoch", median), BigInteger)))
        offset -= bucket_ticket_count
    return None


def count_by_key(breakdowns: dict[str, Rows], key: str) -> dict[int, int]:
    return {row[key]: row["ticket_count"] for row in breakdowns[key]}


def sort_descending(rows: Rows, column_name: str) -> Rows:
    """The sort is stable, so equal rows stay in the order of their names."""
    return sorted(rows, key=itemgetter(column_name), reverse=True)
