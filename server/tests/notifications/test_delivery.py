import re
from datetime import timedelta

import pytest
import time_machine

from tests.support.accounts import request_password_reset, set_password
from tests.support.client import run_concurrently
from tests.support.database import list_queued_mails, reload_record
from tests.support.factories import UserFactory
from tests.support.processes import find_free_port, run_smtp_server, run_unresponsive_server
from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.notifications import smtp
from wardfix.notifications.outbox import enqueue_mail
from wardfix.notifications.tasks import delete_old_mails, deliver_outbox


@pytest.fixture(autouse=True)
def smtp_port(app, monkeypatch):
    port = find_free_port()
    monkeypatch.setattr(app.extensions["mail"], "port", port)
    return port


@pytest.fixture
def smtp_server(smtp_port):
    with run_smtp_server(smtp_port) as server:
        yield server


def create_mail(user, subject="Subject", body="Body"):
    enqueue_mail([user], subject, body)
    db.session.commit()
    return list_queued_mails(user)[-1]


def list_recipients(smtp_server):
    return sorted(message["To"] for message in smtp_server.messages)


@pytest.mark.parametrize(
    "subject",
    ["Pump #1042", "输液泵 " * 40 + "é", "long " * 40 + "name", "=?utf-8?q?a=0D=0ABcc:_b?="],
    ids=["ascii", "long_unicode", "long_ascii", "encoded_word"],
)
def test_subject_arrives_unchanged(smtp_server, nurse, subject):
    create_mail(nurse, subject=subject)

    deliver_outbox()

    assert [message["Subject"] for message in smtp_server.messages] == [subject]


def test_long_unicode_body_arrives_unchanged(smtp_server, nurse):
    body = "显示屏 <b>é" * 250
    create_mail(nurse, body=body)

    deliver_outbox()

    assert [message.get_content().strip() for message in smtp_server.messages] == [body]


@pytest.mark.usefixtures("smtp_server")
def test_body_is_erased_after_sending(nurse):
    mail = create_mail(nurse)

    deliver_outbox()

    assert reload_record(mail).sent_at is not None
    assert mail.body == ""


def test_delivered_setup_code_sets_the_password(smtp_server, nurse):
    request_password_reset(nurse.account_name)

    deliver_outbox()

    setup_code = re.search(r"Code: (\S+)", smtp_server.messages[0].get_content())[1]
    assert set_password(nurse.account_name, setup_code).status_code == 200


def test_concurrent_workers_send_each_mail_once(smtp_server):
    addresses = [create_mail(user).recipient for user in UserFactory.create_batch(12)]

    run_concurrently([deliver_outbox] * 4)

    assert list_recipients(smtp_server) == sorted(addresses)


@pytest.mark.parametrize(("reply", "expected_attempt_count"), [("450 Busy", 2), ("550 Unknown", 1)])
def test_only_a_temporary_refusal_is_retried(smtp_server, nurse, reply, expected_attempt_count):
    smtp_server.error_replies_by_recipient[nurse.email] = reply
    mail = create_mail(nurse)
    deliver_outbox()

    with time_machine.travel(get_current_time() + timedelta(hours=1)):
        deliver_outbox()

    assert reload_record(mail).attempt_count == expected_attempt_count


@pytest.mark.parametrize("reply", ["450 Busy", "550 Unknown"])
def test_refused_mail_does_not_block_later_mail(smtp_server, nurse, admin, reply):
    smtp_server.error_replies_by_recipient[nurse.email] = reply
    create_mail(nurse)
    create_mail(admin)

    deliver_outbox()

    assert list_recipients(smtp_server) == [admin.email]


def test_retry_delay_increases(nurse):
    mail = create_mail(nurse)
    delays = []

    for _ in range(3):
        attempt_time = mail.next_attempt_at + timedelta(seconds=1)
        with time_machine.travel(attempt_time, tick=False):
            deliver_outbox()
        delays.append(round((reload_record(mail).next_attempt_at - attempt_time).total_seconds()))

    assert delays == [10, 30, 60]


def test_attempt_at_an_unresponsive_server_times_out_and_stays_queued(
    monkeypatch, smtp_port, nurse
):
    monkeypatch.setattr(smtp, "SMTP_TIMEOUT_SECONDS", 0.1)
    mail = create_mail(nurse)

    with run_unresponsive_server(smtp_port):
        deliver_outbox()

    assert (reload_record(mail).attempt_count, mail.sent_at, mail.failed_at) == (1, None, None)


def test_mail_undelivered_for_three_days_fails_and_is_erased(nurse):
    mail = create_mail(nurse)

    with time_machine.travel(get_current_time() + timedelta(days=3, minutes=1)):
        deliver_outbox()

    assert reload_record(mail).failed_at is not None
    assert mail.body == ""


def test_cleanup_deletes_only_old_mail(nurse):
    with time_machine.travel(get_current_time() - timedelta(days=15)):
        create_mail(nurse)
    recent_mail = create_mail(nurse)

    delete_old_mails()

    assert list_queued_mails(nurse) == [recent_mail]
