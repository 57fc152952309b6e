"""Runs import jobs. A job's assets and its final status commit together, so it applies once."""

import logging
from datetime import timedelta
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.exc import OperationalError

from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.common.task_queue import celery
from wardfix.inventory.importing.types import ImportErrorCode, ImportOptions, ImportResult
from wardfix.inventory.models import UNFINISHED_STATUSES, AssetImport, AssetImportStatus
from wardfix.inventory.schemas import ImportOptionsSchema, ImportResultSchema

logger = logging.getLogger(__name__)

SWEEP_INTERVAL = timedelta(seconds=30)
MAX_ATTEMPT_COUNT = 3
FILE_RETENTION = timedelta(days=1)
FILE_CLEANUP_INTERVAL = timedelta(hours=1)


@celery.task
def run_asset_import(import_id: str) -> None:
    if job := lock_unfinished_job(UUID(import_id)):
        result = attempt_import(job)
        job.result = ImportResultSchema().dump(result)
        job.status = AssetImportStatus.FAILED if result.error_code else AssetImportStatus.SUCCEEDED
    db.session.commit()


@celery.task
def resume_asset_imports() -> None:
    """Run the jobs whose message was lost or whose worker was killed."""
    statement = (
        select(AssetImport.id)
        .where(
            AssetImport.status.in_(UNFINISHED_STATUSES),
            AssetImport.created_at < get_current_time() - SWEEP_INTERVAL,
        )
        .order_by(AssetImport.created_at)
    )
    for import_id in db.session.scalars(statement).all():
        run_asset_import(str(import_id))


@celery.task
def delete_expired_import_files() -> None:
    db.session.execute(
        update(AssetImport)
        .values(content=None)
        .where(
            AssetImport.content.is_not(None),
            AssetImport.status.not_in(UNFINISHED_STATUSES),
            AssetImport.created_at < get_current_time() - FILE_RETENTION,
        )
    )
    db.session.commit()


celery.add_periodic_task(SWEEP_INTERVAL.total_seconds(), resume_asset_imports.s())
celery.add_periodic_task(FILE_CLEANUP_INTERVAL.total_seconds(), delete_expired_import_files.s())


def lock_unfinished_job(import_id: UUID) -> AssetImport | None:
    """Return the job unless it is finished or another worker is running it.

    An advisory lock ends with a killed worker's connection and, unlike a row lock, lets
    `update_job` write progress.
    """
    lock_key = func.hashtextextended(f"asset_import:{import_id}", 0)
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        return None
    job = db.session.get(AssetImport, import_id)
    return job if job and job.status in UNFINISHED_STATUSES else None


def attempt_import(job: AssetImport) -> ImportResult:
    # Imported here, because the file parsers would add 8 MB to every gunicorn worker.
    from wardfix.inventory.importing.pipeline import AssetImporter

    if job.attempt_count >= MAX_ATTEMPT_COUNT:
        message = f"The worker stopped during each of {MAX_ATTEMPT_COUNT} attempts."
        return ImportResult(error_code=ImportErrorCode.INTERRUPTED, error_message=message)
    update_job(job.id, status=AssetImportStatus.RUNNING, attempt_count=job.attempt_count + 1)

    options = ImportOptions(**ImportOptionsSchema().load(job.options))
    importer = AssetImporter(options, job.created_by, partial(save_progress, job.id))
    try:
        return importer.import_file(job.content or b"")
    except OperationalError:
        raise  # A lost connection or a deadlock is transient: the sweep tries again.
    except Exception:
        logger.exception("Asset import %s failed", job.id)
        message = "Unexpected exception; the worker's log has the traceback."
        return ImportResult(error_code=ImportErrorCode.INTERNAL_ERROR, error_message=message)


def save_progress(import_id: UUID, result: ImportResult) -> None:
    update_job(import_id, result=ImportResultSchema().dump(result))


def update_job(import_id: UUID, **values: Any) -> None:
    """Commit `values` on a second connection, so that they show while the import is uncommitted."""
    with db.engine.begin() as connection:
        connection.execute(update(AssetImport).where(AssetImport.id == import_id).values(values))
