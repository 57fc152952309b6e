"""The hospital's settings, and the calendar that follows from its time zone."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.settings.models import SETTINGS_ROW_ID, HospitalSettings


def get_settings() -> HospitalSettings:
    """Costs no statement in an authenticated request, which has already loaded the row."""
    return db.session.get_one(HospitalSettings, SETTINGS_ROW_ID)


def get_time_zone() -> ZoneInfo:
    return ZoneInfo(get_settings().time_zone)


def get_local_date(instant: datetime) -> date:
    return instant.astimezone(get_time_zone()).date()


def get_today() -> date:
    return get_local_date(get_current_time())


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, get_time_zone())


def get_next_day_start(day: date) -> datetime:
    """Return the exclusive upper bound of a date range that includes `day`."""
    return get_day_start(day + timedelta(days=1))
