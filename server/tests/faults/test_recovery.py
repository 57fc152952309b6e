"""Each process of an installation is killed under load, and no acknowledged write is lost."""

from io import BytesIO

import psutil
import pytest
from PIL import Image

from tests.faults.deployment import run_deployment
from tests.faults.workload import Workload
from tests.support.processes import wait_until
from tests.support.ticket_invariants import assert_status_matches_timeline

# The number of requests before, during and after each fault.
PHASE_ATTEMPT_COUNT = 35


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    with run_deployment(tmp_path_factory.mktemp("media")) as deployment:
        yield deployment


@pytest.fixture
def workload(deployment):
    return Workload(deployment.gunicorn.url)


def test_acknowledged_writes_survive_a_killed_server_worker(deployment, workload):
    [worker] = psutil.Process(deployment.gunicorn.pid).children()

    with workload.run_clients():
        workload.wait_for_attempts(PHASE_ATTEMPT_COUNT)
        worker.kill()
        workload.wait_for_attempts(PHASE_ATTEMPT_COUNT)

    assert_acknowledged_state(deployment, workload)


@pytest.mark.parametrize("service_name", ["celery_worker", "redis", "postgresql"])
def test_acknowledged_writes_survive_a_crash_and_restart(deployment, workload, service_name):
    with workload.run_clients():
        workload.wait_for_attempts(PHASE_ATTEMPT_COUNT)
        with deployment.services_by_name[service_name].simulate_outage():
            workload.wait_for_attempts(PHASE_ATTEMPT_COUNT)
        workload.wait_for_attempts(PHASE_ATTEMPT_COUNT)

    assert_acknowledged_state(deployment, workload)


def assert_acknowledged_state(deployment, workload):
    assert workload.tickets
    assert sorted(list_ticket_ids(workload)) == sorted(ticket.id for ticket in workload.tickets)
    for acknowledged_ticket in workload.tickets:
        ticket = workload.fetch_resource(f"/tickets/{acknowledged_ticket.id}").json()
        assert_writes_exist_once(ticket, acknowledged_ticket)
        assert_status_matches_timeline(ticket)
        is_closed = ticket["status"] == "closed"
        assert ticket["asset"]["status"] == ("in_use" if is_closed else "under_repair")
        assert_photos_download(workload, ticket)
    wait_until(lambda: not list_undelivered_mails(deployment, workload))


def list_ticket_ids(workload, cursor=None):
    page = workload.fetch_resource("/tickets", cursor=cursor).json()
    later_ids = list_ticket_ids(workload, page["nextCursor"]) if page["nextCursor"] else []
    return [ticket["id"] for ticket in page["items"]] + later_ids


def assert_writes_exist_once(ticket, acknowledged_ticket):
    _created_event, *events = ticket["events"]
    assert [event["id"] for event in events] == acknowledged_ticket.event_ids
    assert [photo["id"] for photo in ticket["photos"]] == acknowledged_ticket.photo_ids
    assert ticket["version"] == acknowledged_ticket.version
    assert len(ticket["parts"]) == sum(event["type"] == "repaired" for event in events)


def assert_photos_download(workload, ticket):
    for photo in ticket["photos"]:
        for url in (photo["url"], photo["thumbnailUrl"]):
            Image.open(BytesIO(workload.fetch_resource(url).content), formats=["JPEG"]).load()


def list_undelivered_mails(deployment, workload):
    """Delivery is at least once: a worker that dies before its commit sends the mail again."""
    owed_mails = {
        (recipient, f"wardfix://tickets/{ticket.id}")
        for ticket in workload.tickets
        for recipient in ticket.mail_recipients
    }
    messages = deployment.smtp_server.messages
    return owed_mails - {(message["To"], message.get_content().split()[-1]) for message in messages}
