"""The daily mail that tells each engineer which maintenance is due."""

from datetime import date, time
from typing import Any

from sqlalchemy import Row, func, select
from sqlalchemy.dialects.postgresql import insert

from wardfix.accounts.models import User
from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.maintenance.models import PmDigest, PmTask
from wardfix.maintenance.permissions import build_closable_filter, build_visibility_filter
from wardfix.maintenance.queries import select_tasks
from wardfix.notifications.outbox import enqueue_mail
from wardfix.settings.queries import get_time_zone
from wardfix.tickets.assignment import IS_ACTIVE_ENGINEER

DIGEST_LOCAL_TIME = time(7)
MAX_LISTED_TASK_COUNT = 50


def enqueue_daily_digests() -> None:
    """Queue the mails on the first call of a hospital-local day at or after `DIGEST_LOCAL_TIME`."""
    engineers = db.session.scalars(select(User).where(IS_ACTIVE_ENGINEER)).all()
    # Before `flask init-hospital` there is no settings row to take the time zone from.
    if not engineers:
        return
    local_time = get_current_time().astimezone(get_time_zone())
    if local_time.time() >= DIGEST_LOCAL_TIME and claim_date(local_time.date()):
        for engineer in engineers:
            enqueue_digest(engineer, local_time.date())


def claim_date(local_date: date) -> bool:
    """Return True to exactly one committed transaction per `local_date`."""
    statement = insert(PmDigest).values(local_date=local_date).on_conflict_do_nothing()
    return db.session.scalar(statement.returning(PmDigest.local_date)) is not None


def enqueue_digest(engineer: User, today: date) -> None:
    tasks = db.session.execute(
        select_tasks(engineer)
        .add_columns(func.count().over().label("task_count"))
        .where(build_visibility_filter(engineer), build_closable_filter(engineer))
        .where(PmTask.due_date <= today)
        .order_by(PmTask.due_date, PmTask.id)
        .limit(MAX_LISTED_TASK_COUNT)
    ).all()
    if not tasks:
        return
    task_count = tasks[0].task_count
    lines = [f"Hello {engineer.name},", "", "This maintenance is due:", ""]
    lines += map(format_task_line, tasks)
    if task_count > len(tasks):
        lines.append(f"…and {task_count - len(tasks)} more.")
    lines += ["", "Open it in Wardfix: wardfix://maintenance"]
    enqueue_mail(
        [engineer], f"{format_count(task_count, 'maintenance task')} due", "\n".join(lines)
    )


def format_task_line(task: Row[*tuple[Any, ...]]) -> str:
    asset_details = ", ".join(filter(None, [task.asset_no, task.department_name, task.location]))
    timing = f"{format_count(-task.days_until_due, 'day')} late" if task.is_overdue else "due today"
    assignment = "" if task.assignee_id else ", unassigned"
    return f"- {task.asset_name} ({asset_details}): {timing}{assignment}"


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"
