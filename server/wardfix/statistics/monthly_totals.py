"""Stores and reads the totals of ended months. A closed ticket never changes, so they are final."""

from datetime import timedelta
from typing import Any

from sqlalchemy import Select, delete, func, insert, literal, select, text

from wardfix.common.database import db
from wardfix.settings.queries import get_local_date, get_settings, get_today
from wardfix.statistics.date_range import DateRange, split_by_month
from wardfix.statistics.models import MonthlyTotal
from wardfix.statistics.totals import TOTAL_COLUMN_NAMES, select_ticket_totals
from wardfix.tickets.models import IS_TICKET_CLOSED, Ticket


def store_ended_months() -> None:
    """Store each ended month that has no totals in the hospital's current time zone."""
    ended_months = list_ended_months()
    if not ended_months:
        return
    # This mode blocks a second writer, but no reader.
    db.session.execute(text("LOCK TABLE monthly_totals IN EXCLUSIVE MODE"))
    time_zone = get_settings().time_zone
    db.session.execute(delete(MonthlyTotal).where(MonthlyTotal.time_zone != time_zone))
    for month in set(ended_months) - list_stored_months():
        totals = select_ticket_totals(month).add_columns(
            literal(time_zone), literal(month.start_date), literal(month.end_date)
        )
        column_names = [*TOTAL_COLUMN_NAMES, "time_zone", "start_date", "end_date"]
        db.session.execute(insert(MonthlyTotal).from_select(column_names, totals))


def list_ended_months() -> list[DateRange]:
    """Exclude yesterday's month, because a sign-off from before midnight may not have committed."""
    first_closed_at = db.session.scalar(select(func.min(Ticket.closed_at)).where(IS_TICKET_CLOSED))
    if first_closed_at is None:
        return []
    start_date = get_local_date(first_closed_at).replace(day=1)
    return split_by_month(DateRange(start_date, get_today() - timedelta(days=1)))[:-1]


def list_stored_months() -> set[DateRange]:
    rows = db.session.execute(
        select(MonthlyTotal.start_date, MonthlyTotal.end_date).where(
            MonthlyTotal.month_index.is_not(None),
            MonthlyTotal.time_zone == get_settings().time_zone,
        )
    )
    return {DateRange(*row) for row in rows}


def select_stored_totals(date_range: DateRange) -> Select[*tuple[Any, ...]]:
    """Select `TOTAL_COLUMN_NAMES` for each stored month that starts in `date_range`."""
    return select(*MonthlyTotal.__table__.c[TOTAL_COLUMN_NAMES]).where(
        MonthlyTotal.start_date.between(date_range.start_date, date_range.end_date)
    )
