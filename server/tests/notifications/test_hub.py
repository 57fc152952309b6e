from contextlib import ExitStack, closing

import pytest
import requests
import socketio
from sqlalchemy import delete, update
from websocket import create_connection

from tests.support.accounts import change_password, create_user_with_password
from tests.support.client import create_client
from tests.support.factories import DepartmentFactory, UserFactory
from tests.support.processes import run_gunicorn, wait_until
from tests.support.remote_clients import connect_socket, post_report, wait_for_probe_event
from wardfix.accounts.models import AccessToken, User
from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.notifications.live_events import publish_event


@pytest.fixture(scope="module")
def server(app, environment):
    with run_gunicorn(environment, worker_count=2) as server:
        yield server


@pytest.fixture
def open_socket(server):
    with ExitStack() as stack:
        yield lambda client: stack.enter_context(
            connect_socket(server, {"token": client.access_token})
        )


def list_ticket_events(socket):
    return [payload for name, payload in socket.events if name == "ticket_changed"]


def test_report_reaches_only_its_department_and_equipment_staff(
    server, open_socket, nurse, engineer, other_ward_nurse, asset
):
    sockets = {
        user: open_socket(create_client(user)) for user in (nurse, engineer, other_ward_nurse)
    }
    for user, socket in sockets.items():
        wait_for_probe_event(socket, user.department)

    ticket = post_report(server, nurse, asset).json()

    expected_events = [{"ticketId": ticket["id"], "version": ticket["version"]}]
    assert wait_until(lambda: list_ticket_events(sockets[nurse])) == expected_events
    assert wait_until(lambda: list_ticket_events(sockets[engineer])) == expected_events
    wait_for_probe_event(sockets[other_ward_nurse], other_ward_nurse.department)
    assert list_ticket_events(sockets[other_ward_nurse]) == []


@pytest.mark.parametrize("auth", [None, {"token": "invalid"}, {"token": 1}, {"token": "\ud800"}])
def test_socket_without_a_valid_token_is_refused(server, auth):
    client = socketio.Client(reconnection=False, handle_sigint=False)
    errors = []
    client.on("connect_error", errors.append)

    with pytest.raises(socketio.exceptions.ConnectionError):
        client.connect(server.url, auth=auth, transports=["websocket"], wait_timeout=15)

    assert wait_until(lambda: errors) == [{"message": "invalid_token"}]


def test_polling_transport_is_refused(server):
    assert requests.get(f"{server.url}/socket.io/?EIO=4&transport=polling").status_code == 400


def test_sockets_can_outnumber_the_database_connections(open_socket, nurse):
    client = create_client(nurse)

    # Each of the two workers has at most 20 database connections.
    sockets = [open_socket(client) for _ in range(45)]

    assert all(socket.connected for socket in sockets)


def test_sign_out_closes_only_the_socket_of_its_token(open_socket, nurse):
    client = create_client(nurse)
    socket, other_socket = open_socket(client), open_socket(create_client(nurse))
    wait_for_probe_event(socket, nurse.department)
    wait_for_probe_event(other_socket, nurse.department)

    client.post("/auth/logout")

    assert_closed_before_next_event(socket, nurse.department)
    assert wait_until(lambda: list_ticket_events(other_socket))


def test_password_change_closes_the_socket(open_socket):
    user = create_user_with_password()
    socket = open_socket(create_client(user))
    wait_for_probe_event(socket, user.department)

    change_password(create_client(user))

    assert_closed_before_next_event(socket, user.department)


@pytest.mark.parametrize("field", ["active", "departmentId"])
def test_deactivation_or_department_change_closes_the_socket(
    open_socket, admin, nurse, ward, field
):
    values = {"active": False, "departmentId": DepartmentFactory().id}
    socket = open_socket(create_client(nurse))
    wait_for_probe_event(socket, ward)

    create_client(admin).patch(f"/users/{nurse.id}", json={field: values[field]})

    assert_closed_before_next_event(socket, ward)


def test_offered_compression_is_refused(server):
    url = f"{server.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    offer = {"Sec-WebSocket-Extensions": "permessage-deflate"}

    with closing(create_connection(url, header=offer)) as socket:
        assert "sec-websocket-extensions" not in socket.getheaders()


def test_revalidation_closes_unauthorized_sockets_without_a_message(open_socket, nurse):
    expired_user, revoked_user, moved_user = users = UserFactory.create_batch(3)
    valid_socket = open_socket(create_client(nurse))
    sockets = [open_socket(create_client(user)) for user in users]

    for statement in (
        update(AccessToken)
        .filter_by(user_id=expired_user.id)
        .values(expires_at=get_current_time()),
        delete(AccessToken).filter_by(user_id=revoked_user.id),
        update(User).filter_by(id=moved_user.id).values(department_id=nurse.department_id),
    ):
        db.session.execute(statement)
    db.session.commit()

    assert wait_until(lambda: not any(socket.connected for socket in sockets))
    assert valid_socket.connected


def assert_closed_before_next_event(socket, department):
    publish_event("ticket_changed", {}, [department.id])
    db.session.commit()

    wait_until(lambda: not socket.connected)
    assert list_ticket_events(socket) == []
