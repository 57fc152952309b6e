from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete

from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.common.task_queue import celery
from wardfix.notifications.delivery import DeliveryResult, deliver_mail, lock_next_due_mail
from wardfix.notifications.models import OutboxMail

OUTBOX_POLL_INTERVAL_SECONDS = 15
OUTBOX_RETENTION = timedelta(days=14)


@celery.task
def deliver_outbox() -> None:
    """Send every due mail. Stops if the SMTP server is unavailable, to free the worker."""
    while mail := lock_next_due_mail():
        result = deliver_mail(mail)
        db.session.commit()
        if result is DeliveryResult.SERVER_UNAVAILABLE:
            return


@celery.task
def delete_old_mails() -> None:
    cutoff_time = get_current_time() - OUTBOX_RETENTION
    db.session.execute(delete(OutboxMail).where(OutboxMail.created_at < cutoff_time))
    db.session.commit()


celery.add_periodic_task(
    OUTBOX_POLL_INTERVAL_SECONDS, deliver_outbox.s(), expires=4 * OUTBOX_POLL_INTERVAL_SECONDS
)
celery.add_periodic_task(crontab(minute="20"), delete_old_mails.s())
