from typing import Any
from uuid import UUID

from sqlalchemy import select

from wardfix.accounts.models import Department, User
from wardfix.assets.models import Asset, AssetStatus
from wardfix.assets.queries import build_asset_filter
from wardfix.common.database import db
from wardfix.common.errors import NotFoundError, TooLargeError
from wardfix.inventory.labels.sheet import Label

MAX_LABEL_COUNT = 1000


def list_labels(actor: User, asset_id: UUID | None = None, **filters: Any) -> list[Label]:
    """Return labels in the order of a walk through the hospital: by department, then location."""
    matching_ids = select(Asset.id).where(build_asset_filter(actor, **filters))
    if asset_id:
        matching_ids = matching_ids.where(Asset.id == asset_id)
    elif not filters.get("status"):
        matching_ids = matching_ids.where(Asset.status != AssetStatus.SCRAPPED)
    statement = (
        select(Asset.asset_no, Asset.name)
        .join(Asset.department)
        .where(Asset.id.in_(matching_ids.limit(MAX_LABEL_COUNT + 1).correlate(None)))
        .order_by(Department.name, Asset.location, Asset.asset_no)
    )
    labels = [Label(*row) for row in db.session.execute(statement)]
    if not labels:
        raise NotFoundError("asset_not_found", "No visible asset matches the filter.")
    if len(labels) > MAX_LABEL_COUNT:
        raise TooLargeError(
            "too_many_labels", f"Filter matches more than {MAX_LABEL_COUNT} assets."
        )
    return labels
