"""The range of hospital-local days that statistics cover."""

from calendar import monthrange
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import ARRAY, ColumnElement, DateTime, Grouping, literal

from wardfix.common.errors import InvalidInputError
from wardfix.settings.queries import get_day_start, get_today

DEFAULT_MONTH_COUNT = 12
MAX_MONTH_COUNT = 120


@dataclass(frozen=True)
class DateRange:
    """Both dates are included."""

    start_date: date
    end_date: date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1


def resolve_date_range(start_date: date | None = None, end_date: date | None = None) -> DateRange:
    """Apply the defaults, twelve calendar months that end today, and check the bounds."""
    end_date = end_date or get_today()
    if start_date is None:
        year, month_offset = divmod(get_month_index(end_date) - DEFAULT_MONTH_COUNT + 1, 12)
        start_date = date(year, month_offset + 1, 1)
    if start_date > end_date:
        raise InvalidInputError({"startDate": [f"Must not be after endDate ({end_date})."]})
    if get_month_index(end_date) - get_month_index(start_date) >= MAX_MONTH_COUNT:
        message = f"The range must span at most {MAX_MONTH_COUNT} calendar months."
        raise InvalidInputError({"startDate": [message]}, "range_too_long")
    return DateRange(start_date, end_date)


def get_month_index(day: date) -> int:
    return day.year * 12 + day.month - 1


def split_by_month(date_range: DateRange) -> list[DateRange]:
    """Return the part of `date_range` in each calendar month."""
    months = []
    start_date = date_range.start_date
    while start_date <= date_range.end_date:
        month_end = start_date.replace(day=monthrange(start_date.year, start_date.month)[1])
        months.append(DateRange(start_date, min(month_end, date_range.end_date)))
        start_date = month_end + timedelta(days=1)
    return months


def build_day_start_array(days: Iterable[date]) -> ColumnElement[Sequence[datetime]]:
    """Comparing with these instants is much faster than a time zone conversion of every row."""
    return Grouping(literal(list(map(get_day_start, days)), ARRAY(DateTime(timezone=True))))
