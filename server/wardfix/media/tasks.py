import logging
from uuid import UUID

from sqlalchemy import select

from wardfix.common.database import db
from wardfix.common.task_queue import celery
from wardfix.media.images import create_thumbnail
from wardfix.media.models import Photo
from wardfix.media.storage import get_original_path, get_thumbnail_path, write_file_atomically

logger = logging.getLogger(__name__)

SWEEP_INTERVAL_SECONDS = 60
SWEEP_BATCH_SIZE = 200


@celery.task
def generate_thumbnail(photo_id: str) -> None:
    store_thumbnail(UUID(photo_id))
    db.session.commit()


@celery.task
def generate_pending_thumbnails() -> None:
    """Generate the thumbnails whose task message was lost."""
    statement = select(Photo.id).where(Photo.is_thumbnail_pending).order_by(Photo.at)
    for photo_id in db.session.scalars(statement.limit(SWEEP_BATCH_SIZE)).all():
        store_thumbnail(photo_id)
        db.session.commit()


def store_thumbnail(photo_id: UUID) -> None:
    # The row lock keeps a concurrent deletion from leaving the thumbnail file behind.
    photo = db.session.get(Photo, photo_id, with_for_update=True)
    if photo is None or not photo.is_thumbnail_pending:
        return
    photo.is_thumbnail_pending = False
    try:
        thumbnail = create_thumbnail(get_original_path(photo_id).read_bytes())
    except OSError:
        # Not retried: unreadable originals would otherwise fill every sweep's batch.
        logger.exception("Original file of photo %s is missing or corrupt", photo_id)
    else:
        write_file_atomically(get_thumbnail_path(photo_id), thumbnail)


celery.add_periodic_task(SWEEP_INTERVAL_SECONDS, generate_pending_thumbnails.s())
