from typing import Any
from uuid import UUID

from wardfix.accounts.models import Role, User
from wardfix.accounts.permissions import require_role
from wardfix.common.database import db
from wardfix.common.errors import NotFoundError
from wardfix.inventory.models import AssetImport
from wardfix.inventory.schemas import ImportResultSchema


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
