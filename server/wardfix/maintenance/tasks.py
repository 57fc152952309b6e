"""Celery tasks."""

from celery.schedules import crontab

from wardfix.common.database import db
from wardfix.common.task_queue import celery
from wardfix.maintenance.digest import enqueue_daily_digests


@celery.task
def send_daily_digests() -> None:
    enqueue_daily_digests()
    db.session.commit()


# Polled, because the time zone is a setting and the scheduler may be down at the digest time.
celery.add_periodic_task(crontab(minute="*/15"), send_daily_digests.s())
