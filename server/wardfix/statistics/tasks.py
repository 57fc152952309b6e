"""Celery tasks."""

from celery.schedules import crontab

from wardfix.common.database import db
from wardfix.common.task_queue import celery
from wardfix.statistics.monthly_totals import store_ended_months


@celery.task
def store_monthly_totals() -> None:
    store_ended_months()
    db.session.commit()


celery.add_periodic_task(crontab(minute="0"), store_monthly_totals.s())
