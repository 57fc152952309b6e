"""Who sees and who closes a maintenance task, as SQL conditions."""

from sqlalchemy import ColumnElement, and_, false, or_, select, true

from wardfix.accounts.models import Role, User
from wardfix.assets.models import Asset
from wardfix.common.planner import build_lookup_filter
from wardfix.maintenance.models import IS_TASK_DONE, IS_TASK_OPEN, PmTask


def build_visibility_filter(actor: User) -> ColumnElement[bool]:
    """A clinical department sees only its own assets' finished tasks."""
    if actor.is_equipment_staff:
        return true()
    own_asset_ids = select(Asset.id).where(Asset.department_id == actor.department_id)
    return and_(IS_TASK_DONE, build_lookup_filter(PmTask.asset_id, own_asset_ids))


def build_closable_filter(actor: User) -> ColumnElement[bool]:
    """An engineer closes the open tasks that are assigned to them or to nobody."""
    if not actor.has_role(Role.ENGINEER):
        return false()
    return and_(IS_TASK_OPEN, or_(PmTask.assignee_id.is_(None), PmTask.assignee_id == actor.id))
