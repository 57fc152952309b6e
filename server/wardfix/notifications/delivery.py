"""Delivers the outbox, with retries."""

import logging
from datetime import timedelta
from enum import Enum, auto
from smtplib import SMTPDataError, SMTPRecipientsRefused

from sqlalchemy import select

from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.notifications.models import OutboxMail
from wardfix.notifications.smtp import send_mail

logger = logging.getLogger(__name__)

# The last delay repeats until the mail is older than MAX_DELIVERY_DURATION.
RETRY_DELAYS_SECONDS = (10, 30, 60, 120, 300, 600)
MAX_DELIVERY_DURATION = timedelta(days=3)
MIN_PERMANENT_REPLY_CODE = 500


class DeliveryResult(Enum):
    SENT = auto()
    DEFERRED = auto()
    REJECTED = auto()
    SERVER_UNAVAILABLE = auto()


def lock_next_due_mail() -> OutboxMail | None:
    """Other workers skip the returned row until the transaction ends, so only one sends it."""
    return db.session.scalar(
        select(OutboxMail)
        .where(OutboxMail.sent_at.is_(None), OutboxMail.failed_at.is_(None))
        .where(OutboxMail.next_attempt_at <= get_current_time())
        .order_by(OutboxMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def deliver_mail(mail: OutboxMail) -> DeliveryResult:
    """Make one attempt and record its result on `mail`."""
    result = attempt_delivery(mail)
    now = get_current_time()
    if result is DeliveryResult.SENT:
        mail.sent_at = now
        mail.body = ""
    elif result is DeliveryResult.REJECTED or now - mail.created_at > MAX_DELIVERY_DURATION:
        logger.error("Mail %s failed permanently", mail.id)
        mail.failed_at = now
        mail.body = ""
    else:
        delay_index = min(mail.attempt_count, len(RETRY_DELAYS_SECONDS) - 1)
        mail.next_attempt_at = now + timedelta(seconds=RETRY_DELAYS_SECONDS[delay_index])
    mail.attempt_count += 1
    return result


def attempt_delivery(mail: OutboxMail) -> DeliveryResult:
    try:
        send_mail(mail)
    except Exception as error:  # An unrecorded failure would leave `mail` blocking the outbox.
        logger.warning("Sending mail %s failed: %s: %s", mail.id, type(error).__name__, error)
        return classify_failure(error)
    return DeliveryResult.SENT


def classify_failure(error: Exception) -> DeliveryResult:
    if isinstance(error, SMTPRecipientsRefused):
        [(reply_code, _reply_text)] = error.recipients.values()
    elif isinstance(error, SMTPDataError):
        reply_code = error.smtp_code
    elif isinstance(error, OSError):
        # Includes a refused login or sender: the mail is deliverable once MAIL_* is corrected.
        return DeliveryResult.SERVER_UNAVAILABLE
    else:
        return DeliveryResult.REJECTED
    is_permanent = reply_code >= MIN_PERMANENT_REPLY_CODE
    return DeliveryResult.REJECTED if is_permanent else DeliveryResult.DEFERRED
