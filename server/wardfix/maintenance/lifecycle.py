"""What happens to maintenance when an asset is scrapped or an engineer is removed."""

from sqlalchemy import delete, select, update

from wardfix.accounts.models import User
from wardfix.assets.models import Asset
from wardfix.common.database import db
from wardfix.maintenance.models import IS_TASK_OPEN, PmPlan, PmTask


def end_asset_plans(asset: Asset) -> None:
    """Deactivate the plans of `asset`, which the caller has locked, and delete their open tasks."""
    db.session.execute(
        update(PmPlan)
        .where(PmPlan.asset_id == asset.id)
        .values(active=False, version=PmPlan.version + 1)
    )
    db.session.execute(delete(PmTask).where(PmTask.asset_id == asset.id, IS_TASK_OPEN))


def unassign_engineer(engineer: User) -> None:
    """Remove `engineer` from their plans and open tasks. Locks those plans' assets."""
    is_assigned = PmPlan.assignee_id == engineer.id
    db.session.execute(
        select(Asset.id)
        .where(Asset.id.in_(select(PmPlan.asset_id).where(is_assigned)))
        .order_by(Asset.id)
        .with_for_update(key_share=True)
    )
    db.session.execute(
        update(PmPlan).where(is_assigned).values(assignee_id=None, version=PmPlan.version + 1)
    )
    db.session.execute(
        update(PmTask)
        .where(PmTask.assignee_id == engineer.id, IS_TASK_OPEN)
        .values(assignee_id=None)
    )
