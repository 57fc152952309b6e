"""HTTP and Socket.IO clients of a server from `run_gunicorn`."""

from contextlib import contextmanager
from uuid import uuid4

import requests
import socketio

from tests.support.client import create_client
from tests.support.processes import wait_until
from wardfix.common.database import db
from wardfix.notifications.live_events import publish_event

# Shorter than a publish to an unresponsive Redis blocks with the libraries' default options.
REQUEST_TIMEOUT_SECONDS = 35


def post_json(server, path, body, user=None, headers=None):
    headers = dict(headers or {})
    if user is not None:
        headers["Authorization"] = f"Bearer {create_client(user).access_token}"
    return requests.post(
        server.url + path, json=body, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS
    )


def post_report(server, reporter, asset):
    body = {"assetId": str(asset.id), "description": "Display is blank.", "urgency": "normal"}
    return post_json(server, "/tickets", body, reporter)


@contextmanager
def connect_socket(server, auth):
    """Yield a connected client, whose `events` collects each event as `(name, payload)`."""
    client = socketio.Client(reconnection=False, handle_sigint=False)
    client.events = []
    client.on("*", lambda name, payload: client.events.append((name, payload)))
    client.connect(
        server.url, auth=auth, transports=["websocket"], wait_timeout=REQUEST_TIMEOUT_SECONDS
    )
    try:
        yield client
    finally:
        client.disconnect()


def wait_for_probe_event(socket, department):
    """Return once the socket's worker is subscribed and has forwarded all earlier events."""
    event = ("probe", {"id": str(uuid4())})

    def publish_probe():
        publish_event(*event, [department.id])
        db.session.commit()
        return event in socket.events

    wait_until(publish_probe)
