"""The maintenance counts behind the app's badges."""

from dataclasses import dataclass

from sqlalchemy import func, select

from wardfix.accounts.models import Role, User
from wardfix.common.database import db
from wardfix.maintenance.models import IS_TASK_OPEN, PmTask
from wardfix.maintenance.permissions import build_closable_filter
from wardfix.settings.queries import get_today


@dataclass(frozen=True)
class DueTaskCounts:
    overdue_count: int
    today_count: int


def count_due_tasks(actor: User) -> DueTaskCounts:
    """Count every task for an administrator, and own and unassigned tasks for an engineer.

    Other users get zeros, without a statement.
    """
    if not actor.has_role(Role.ADMIN, Role.ENGINEER):
        return DueTaskCounts(overdue_count=0, today_count=0)
    today = get_today()
    statement = select(
        func.count().filter(PmTask.due_date < today), func.count().filter(PmTask.due_date == today)
    ).where(
        IS_TASK_OPEN if actor.has_role(Role.ADMIN) else build_closable_filter(actor),
        PmTask.due_date <= today,
    )
    return DueTaskCounts(*db.session.execute(statement).one())
