from typing import Any
from uuid import UUID, uuid4

from werkzeug.datastructures import FileStorage

from wardfix.accounts.models import Role, User
from wardfix.accounts.permissions import require_role
from wardfix.common.database import db
from wardfix.common.errors import ConflictError, TooLargeError
from wardfix.common.idempotency import find_repeated_record
from wardfix.common.task_queue import enqueue_task
from wardfix.inventory.importing.limits import MAX_FILE_BYTES
from wardfix.inventory.importing.types import ImportResult
from wardfix.inventory.models import AssetImport
from wardfix.inventory.queries import get_job
from wardfix.inventory.schemas import ImportOptionsSchema, ImportResultSchema
from wardfix.inventory.tasks import run_asset_import


def create_asset_import(
    actor: User, file: FileStorage, request_id: UUID | None = None, **options: Any
) -> AssetImport:
    require_role(actor, Role.ADMIN)
    if repeated_job := find_repeated_job(actor, request_id):
        return repeated_job
    content = file.read()
    if len(content) > MAX_FILE_BYTES:
        raise TooLargeError("payload_too_large", f"file exceeds {MAX_FILE_BYTES} bytes.")
    return enqueue_job(actor, content, request_id, options)


def rerun_asset_import(
    actor: User, import_id: UUID, request_id: UUID | None = None, **options: Any
) -> AssetImport:
    """Create a job with the file of `import_id`. It inherits none of that job's options."""
    require_role(actor, Role.ADMIN)
    if repeated_job := find_repeated_job(actor, request_id):
        return repeated_job
    content = get_job(import_id).content
    if content is None:
        raise ConflictError("import_file_expired", f"The file of import {import_id} was deleted.")
    return enqueue_job(actor, content, request_id, options)


def find_repeated_job(actor: User, request_id: UUID | None) -> AssetImport | None:
    return find_repeated_record(AssetImport, request_id, AssetImport.created_by, actor.id)


def enqueue_job(
    actor: User, content: bytes, request_id: UUID | None, options: dict[str, Any]
) -> AssetImport:
    job = AssetImport(
        id=request_id or uuid4(),
        created_by=actor.id,
        content=content,
        options=ImportOptionsSchema().dump(options),
        result=ImportResultSchema().dump(ImportResult()),
    )
    db.session.add(job)
    enqueue_task(run_asset_import, str(job.id))
    return job
