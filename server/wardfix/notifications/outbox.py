"""Queues mail in the transaction of the change that it reports."""

from collections.abc import Iterable

from flask import current_app

from wardfix.accounts.models import User
from wardfix.common.database import db
from wardfix.notifications.models import OutboxMail


def is_mail_enabled() -> bool:
    return bool(current_app.config["MAIL_SERVER"])


def enqueue_mail(recipients: Iterable[User], subject: str, body: str) -> None:
    """Queue one plain-text mail for each active user in `recipients` who has an email address."""
    if not is_mail_enabled():
        return
    addresses = {user.email for user in recipients if user.active and user.email}
    single_line_subject = " ".join(subject.split())
    db.session.add_all(
        OutboxMail(recipient=address, subject=single_line_subject, body=body)
        for address in sorted(addresses)
    )
