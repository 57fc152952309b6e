"""An upload's live event and thumbnail task, through a real server and a real Celery worker."""

from uuid import UUID

import pytest

from tests.support.asset_requests import create_request
from tests.support.client import create_client
from tests.support.factories import TicketFactory
from tests.support.images import create_image, download_image, upload_document, upload_image
from tests.support.processes import run_celery_worker, run_gunicorn, wait_until
from tests.support.remote_clients import connect_socket, wait_for_probe_event
from wardfix.media.storage import get_thumbnail_path


@pytest.fixture(scope="module")
def server(app, environment):
    with run_gunicorn(environment) as server:
        yield server


def receive_upload_events(server, user, owner_type, owner_id):
    client = create_client(user)
    with connect_socket(server, {"token": client.access_token}) as socket_client:
        wait_for_probe_event(socket_client, user.department)
        upload_image(client, owner_type, owner_id)
        return wait_until(lambda: [event for event in socket_client.events if event[0] != "probe"])


def test_ticket_photo_publishes_ticket_changed(server, nurse, asset):
    ticket = TicketFactory(asset=asset, reporter=nurse)

    events = receive_upload_events(server, nurse, "ticket", ticket.id)

    assert events == [("ticket_changed", {"ticketId": str(ticket.id), "version": 1})]


def test_scrap_photo_publishes_approval_changed(server, nurse, asset):
    request_id = create_request(nurse, "scrap", asset)["id"]

    events = receive_upload_events(server, nurse, "scrap", request_id)

    assert events == [("approval_changed", {"requestId": request_id, "type": "scrap"})]


def test_worker_generates_the_thumbnail_of_an_upload(environment, admin, asset):
    client = create_client(admin)
    photo = upload_document(client, asset, create_image((800, 600))).json

    with run_celery_worker(environment):
        wait_until(get_thumbnail_path(UUID(photo["id"])).exists)

    assert download_image(client, photo["thumbnailUrl"]).size == (400, 300)
