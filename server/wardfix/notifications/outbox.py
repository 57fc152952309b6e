"""Queues mail in the transaction of the change that it reports."""

from collections.abc import Iterable

from flask import current_app

from wardfix.accounts.models import User
from wardfix.common.database import db
from wardfix.common.task_queue import enqueue_task
from wardfix.notifications.models import OutboxMail
from wardfix.notifications.tasks import deliver_outbox


def is_mail_enabled() -> bool:
    return bool(current_app.config["MAIL_SERVER"])


def enqueue_mail(
    recipients: Iterable[User], subject: str, body: str, setup_code_nonce: bytes | None = None
) -> None:
    """Queue one plain-text mail for each active user in `recipients` who has an email address."""
    addresses = {user.email for user in recipients if user.active and user.email}
    if not addresses or not is_mail_enabled():
        return
    single_line_subject = " ".join(subject.split())
    db.session.add_all(
        OutboxMail(
            recipient=address,
            subject=single_line_subject,
            body=body,
            setup_code_nonce=setup_code_nonce,
        )
        for address in sorted(addresses)
    )
    enqueue_task(deliver_outbox)
