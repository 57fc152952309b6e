from typing import Any
from uuid import UUID

from sqlalchemy import select

from wardfix.accounts.models import Department, Role, User
from wardfix.accounts.permissions import require_role
from wardfix.assets.models import Asset, AssetStatus
from wardfix.assets.queries import build_asset_filter
from wardfix.common.database import db
from wardfix.common.errors import NotFoundError, TooLargeError
from wardfix.inventory.labels.sheet import Label
from wardfix.inventory.models import AssetImport
from wardfix.inventory.schemas import ImportResultSchema

MAX_LABEL_COUNT = 1000


def get_asset_import(actor: User, import_id: UUID) -> dict[str, Any]:
    require_role(actor, Role.ADMIN)
    job = get_job(import_id)
    result = ImportResultSchema().load(job.result)
    return {**result, "id": job.id, "status": job.status, "dry_run": job.options["dryRun"]}


def get_job(import_id: UUID) -> AssetImport:
    job = db.session.get(AssetImport, import_id)
    if job is None:
        raise NotFoundError("asset_import_not_found", f"No asset import has id {import_id}.")
    return job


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
