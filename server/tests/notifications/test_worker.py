"""The production server, worker and scheduler together, also during Redis and SMTP outages."""

from contextlib import nullcontext
from datetime import timedelta

import pytest

from tests.support.database import count_rows
from tests.support.factories import TicketFactory
from tests.support.processes import (
    CELERY_COMMAND,
    find_free_port,
    get_redis_url,
    run_celery_beat,
    run_celery_worker,
    run_gunicorn,
    run_process,
    run_redis,
    run_smtp_server,
    run_unresponsive_server,
    wait_until,
)
from tests.support.remote_clients import post_json, post_report
from wardfix.common.clock import get_current_time
from wardfix.notifications.models import OutboxMail
from wardfix.tickets.models import Urgency
from wardfix.tickets.tasks import run_escalation


@pytest.fixture(params=[nullcontext, run_unresponsive_server], ids=["refusing", "unresponsive"])
def simulate_outage(request):
    return request.param


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def process_environment(environment, redis_port, smtp_port):
    return {**environment, "REDIS_URL": get_redis_url(redis_port), "MAIL_PORT": str(smtp_port)}


@pytest.fixture
def server(process_environment):
    with run_gunicorn(process_environment) as server:
        yield server


@pytest.fixture
def report_and_dispatch(server, nurse, asset, admin, engineer):
    def post_requests():
        ticket = post_report(server, nurse, asset).json()
        action = {"type": "dispatch", "version": ticket["version"], "assigneeId": str(engineer.id)}
        return post_json(server, f"/tickets/{ticket['id']}/actions", action, admin)

    return post_requests


def wait_for_mails(smtp_server, user):
    return wait_until(lambda: [mail for mail in smtp_server.messages if mail["To"] == user.email])


def test_report_is_mailed_without_the_scheduler(
    process_environment, server, redis_port, smtp_port, nurse, asset, admin
):
    with (
        run_redis(redis_port),
        run_smtp_server(smtp_port) as smtp_server,
        run_celery_worker(process_environment),
    ):
        ticket = post_report(server, nurse, asset).json()

        [mail] = wait_for_mails(smtp_server, admin)

    assert f"wardfix://tickets/{ticket['id']}" in mail.get_content()


def test_task_can_enqueue_mail_from_a_forked_worker(
    process_environment, redis_port, smtp_port, admin
):
    TicketFactory(urgency=Urgency.URGENT, created_at=get_current_time() - timedelta(hours=1))

    with (
        run_redis(redis_port),
        run_smtp_server(smtp_port) as smtp_server,
        run_celery_worker(process_environment),
        run_process([*CELERY_COMMAND, "call", run_escalation.name], process_environment),
    ):
        [mail] = wait_for_mails(smtp_server, admin)

    assert "overdue" in mail["Subject"]


def test_actions_succeed_during_a_redis_outage_and_mail_follows(
    process_environment,
    server,
    redis_port,
    smtp_port,
    simulate_outage,
    report_and_dispatch,
    nurse,
    engineer,
):
    with (
        run_smtp_server(smtp_port) as smtp_server,
        run_celery_worker(process_environment),
        run_celery_beat(process_environment),
    ):
        # A first mail shows that the processes were connected before the outage.
        with run_redis(redis_port):
            post_json(server, "/auth/password-reset", {"accountName": nurse.account_name})
            wait_for_mails(smtp_server, nurse)

        with simulate_outage(redis_port):
            assert report_and_dispatch().status_code == 200

        with run_redis(redis_port):
            assert len(wait_for_mails(smtp_server, engineer)) == 1


def test_actions_succeed_during_an_smtp_outage_and_mail_follows(
    process_environment, redis_port, smtp_port, simulate_outage, report_and_dispatch, engineer
):
    with (
        run_redis(redis_port),
        run_celery_worker(process_environment),
        run_celery_beat(process_environment),
    ):
        with simulate_outage(smtp_port):
            assert report_and_dispatch().status_code == 200
            wait_until(lambda: count_rows(OutboxMail, OutboxMail.attempt_count > 0))

        with run_smtp_server(smtp_port) as smtp_server:
            assert len(wait_for_mails(smtp_server, engineer)) == 1
