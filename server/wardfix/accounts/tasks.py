from celery.schedules import crontab
from sqlalchemy import delete

from wardfix.accounts.models import AccessToken, SetupCode
from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.common.task_queue import celery


@celery.task
def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(AccessToken).where(AccessToken.expires_at <= now))
    db.session.execute(delete(SetupCode).where(SetupCode.expires_at <= now))
    db.session.commit()


celery.add_periodic_task(crontab(minute="10"), delete_expired_credentials.s())
