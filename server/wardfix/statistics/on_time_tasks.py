"""Counts the maintenance tasks that were due in a date range, and those done on time."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, func, or_, select

from wardfix.accounts.models import User
from wardfix.assets.models import Asset
from wardfix.common.database import db
from wardfix.maintenance.models import PmTask
from wardfix.settings.queries import get_today
from wardfix.statistics.date_range import DateRange, build_day_start_array


def count_on_time_tasks(actor: User, date_range: DateRange) -> dict[str, dict[str, int]]:
    is_on_time = build_on_time_filter(date_range)
    # The join matches only high-risk assets.
    high_risk_count = func.count(Asset.id)
    statement = (
        select(
            func.count().label("task_count"),
            func.count().filter(is_on_time).label("on_time_count"),
            high_risk_count.label("high_risk_task_count"),
            high_risk_count.filter(is_on_time).label("high_risk_on_time_count"),
        )
        .outerjoin_from(PmTask, Asset, and_(Asset.id == PmTask.asset_id, Asset.is_high_risk))
        .where(
            PmTask.due_date.between(date_range.start_date, date_range.end_date),
            or_(PmTask.due_date < get_today(), PmTask.done_at.is_not(None)),
        )
    )
    if not actor.is_equipment_staff:
        own_asset_ids = select(Asset.id).where(Asset.department_id == actor.department_id)
        statement = statement.where(PmTask.asset_id.in_(own_asset_ids))
    row = db.session.execute(statement).one()
    return {
        "maintenance": {"task_count": row.task_count, "on_time_count": row.on_time_count},
        "high_risk_maintenance": {
            "task_count": row.high_risk_task_count,
            "on_time_count": row.high_risk_on_time_count,
        },
    }


def build_on_time_filter(date_range: DateRange) -> ColumnElement[bool]:
    """Match the tasks due in `date_range` that were done before their due date ended."""
    day_ends = build_day_start_array(
        date_range.start_date + timedelta(days=index + 1) for index in range(date_range.day_count)
    )
    # SQL arrays start at index 1.
    return PmTask.done_at < day_ends[PmTask.due_date - date_range.start_date + 1]
