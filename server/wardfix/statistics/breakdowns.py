"""Combines stored months with the tickets of the remaining days."""

from itertools import groupby
from typing import Any

from sqlalchemy import BigInteger, Subquery, cast, func, select, union_all

from wardfix.accounts.models import User
from wardfix.accounts.names import select_department_name, select_user_name
from wardfix.accounts.permissions import build_department_filter
from wardfix.common.database import db
from wardfix.statistics.date_range import DateRange, split_by_month
from wardfix.statistics.monthly_totals import list_stored_months, select_stored_totals
from wardfix.statistics.totals import GROUP_KEYS, select_ticket_totals
from wardfix.tickets.models import Ticket

Rows = list[dict[str, Any]]


def fetch_breakdowns(actor: User, date_range: DateRange) -> dict[str, Rows]:
    """Return the totals for each of `GROUP_KEYS`, ordered by name and then by key."""
    totals = select_partial_totals(actor, date_range)
    keys = totals.c[GROUP_KEYS]
    result = db.session.execute(
        select(
            *keys,
            select_department_name(totals.c.department_id).label("department_name"),
            select_user_name(totals.c.engineer_id).label("engineer_name"),
            cast(func.sum(totals.c.ticket_count), BigInteger).label("ticket_count"),
            func.sum(totals.c.total_cost).label("total_cost"),
            func.sum(totals.c.labor_hours).label("labor_hours"),
        )
        .group_by(*keys)
        .order_by("department_name", "engineer_name", *keys)
    )
    rows = [row._asdict() for row in result]
    return {key: [row for row in rows if row[key] is not None] for key in GROUP_KEYS}


def select_partial_totals(actor: User, date_range: DateRange) -> Subquery:
    """Select the totals of each run of consecutive months that are all stored or all not."""
    stored_months = list_stored_months() if actor.is_equipment_staff else set()
    is_visible = build_department_filter(actor, Ticket.department_id)
    statements = []
    for is_stored, group in groupby(
        split_by_month(date_range), lambda month: month in stored_months
    ):
        months = list(group)
        span = DateRange(months[0].start_date, months[-1].end_date)
        statements.append(
            select_stored_totals(span) if is_stored else select_ticket_totals(span, is_visible)
        )
    return union_all(*statements).subquery()
