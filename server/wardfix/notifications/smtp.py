"""Sends one outbox mail through Flask-Mail."""

import smtplib
import ssl
from contextlib import suppress
from email.charset import QP, Charset
from email.header import Header

from flask import current_app
from flask_mail import Connection, Message

from wardfix.accounts.code_derivation import derive_code_text
from wardfix.notifications.models import SETUP_CODE_PLACEHOLDER, OutboxMail

SMTP_TIMEOUT_SECONDS = 10


class SmtpConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        address = (self.mail.server, self.mail.port)
        host = (
            smtplib.SMTP_SSL(
                *address, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
            )
            if self.mail.use_ssl
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host

    def __exit__(self, *_exception_info: object) -> None:
        # A failed QUIT must not cause a retry of a mail that the server has accepted.
        if self.host is not None:
            with suppress(OSError):
                self.host.quit()


def send_mail(mail: OutboxMail) -> None:
    # Flask-Mail's default is an unencoded body, whose lines SMTP limits to 998 bytes.
    charset = Charset("utf-8")
    charset.body_encoding = QP
    message = Message(
        subject=escape_subject(mail.subject),
        recipients=[mail.recipient],
        body=render_body(mail),
        charset=charset,  # type: ignore[arg-type]
        extra_headers={"Auto-Submitted": "auto-generated"},
    )
    with SmtpConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)


def render_body(mail: OutboxMail) -> str:
    if mail.setup_code_nonce is None:
        return mail.body
    return mail.body.replace(SETUP_CODE_PLACEHOLDER, derive_code_text(mail.setup_code_nonce))


def escape_subject(subject: str) -> str:
    """Encode a `subject` that a mail client would otherwise decode as an RFC 2047 encoded word."""
    if "=?" not in subject:
        return subject
    return Header(subject, "utf-8", header_name="Subject").encode(linesep="\r\n")
