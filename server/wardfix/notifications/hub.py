"""The Socket.IO hub of one API worker: authenticates sockets and closes unauthorized ones."""

import logging
from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, request
from flask_socketio import SocketIO, join_room
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from wardfix.accounts.authentication import resolve_access_token
from wardfix.accounts.models import AccessToken, Department, User
from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.common.errors import UnauthorizedError
from wardfix.notifications.live_events import (
    EQUIPMENT_STAFF_ROOM,
    NAMESPACE,
    get_department_room,
    get_token_room,
)

logger = logging.getLogger(__name__)

REVALIDATION_INTERVAL_SECONDS = 10
# A client sends nothing but its token.
MAX_MESSAGE_BYTES = 8192


class Subscription(NamedTuple):
    token_id: UUID
    event_room: str


class DisconnectingRedisManager(RedisManager):  # type: ignore[misc]
    """Closing a room also closes the connections of its sockets."""

    def basic_close_room(self, room: str, namespace: str) -> None:
        for socket_id, connection_id in list(self.get_participants(namespace, room)):
            self.disconnect(socket_id, namespace, ignore_queue=True)
            # A client reconnects after a closed transport, but not after a DISCONNECT packet.
            # Closing waits for the client, so it must not run in the Redis listener.
            self.server.start_background_task(self.server.eio.disconnect, connection_id)


class SocketHub:
    def __init__(self, app: Flask, channel: str) -> None:
        self.app = app
        self.subscriptions_by_socket_id: dict[str, Subscription] = {}
        self.is_revalidating = False
        self.manager = DisconnectingRedisManager(app.config["REDIS_URL"], channel=channel)
        self.socketio = SocketIO(  # type: ignore[call-arg]
            app,
            client_manager=self.manager,
            async_mode="gevent",
            # Long polling would need every request of a client to reach the same worker.
            transports=["websocket"],
            max_http_buffer_size=MAX_MESSAGE_BYTES,
            # No Origin check: it protects cookie sessions, and a socket presents a token instead.
            cors_allowed_origins=[],
        )
        self.socketio.on_event("connect", self.handle_connect)
        app.wsgi_app = refuse_socket_compression(app.wsgi_app)  # type: ignore[method-assign, assignment]

    def handle_connect(self, auth: object) -> None:
        subscription = authenticate_socket(auth)
        join_room(subscription.event_room)
        join_room(get_token_room(subscription.token_id))
        self.subscriptions_by_socket_id[request.sid] = subscription  # type: ignore[attr-defined]
        if not self.is_revalidating:
            self.is_revalidating = True
            self.socketio.start_background_task(self.revalidate_periodically)

    def revalidate_periodically(self) -> None:
        """Cover expired tokens, and `close_sockets` messages that Redis did not deliver."""
        while True:
            self.socketio.sleep(REVALIDATION_INTERVAL_SECONDS)
            try:
                with self.app.app_context():
                    self.close_unauthorized_sockets()
            except SQLAlchemyError as error:
                logger.warning("Socket revalidation failed: %r", error)

    def close_unauthorized_sockets(self) -> None:
        # A copy, because more sockets connect while the query runs.
        subscriptions = dict(self.subscriptions_by_socket_id)
        valid_subscriptions = list_valid_subscriptions(
            subscription.token_id for subscription in subscriptions.values()
        )
        for socket_id, subscription in subscriptions.items():
            if subscription not in valid_subscriptions:
                # Every socket is in a room named after its id.
                self.manager.basic_close_room(socket_id, NAMESPACE)
            if not self.manager.is_connected(socket_id, NAMESPACE):
                del self.subscriptions_by_socket_id[socket_id]


def refuse_socket_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Hide the offer that Android makes, which simple-websocket would always accept.

    A compressor takes 90 KB for each socket, and an event is about 80 bytes.
    """

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request


def authenticate_socket(auth: object) -> Subscription:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        raise SocketRefusedError("invalid_token")
    try:
        identity = resolve_access_token(token)
    except UnauthorizedError as error:
        raise SocketRefusedError(error.code) from error
    except SQLAlchemyError as error:
        raise SocketRefusedError("database_unavailable") from error
    return Subscription(identity.token_id, get_event_room(identity.user.department))


def list_valid_subscriptions(token_ids: Iterable[UUID]) -> set[Subscription]:
    rows = db.session.execute(
        select(AccessToken.id, Department)
        .join(User, User.id == AccessToken.user_id)
        .join(User.department)
        .where(AccessToken.id.in_(set(token_ids)))
        .where(AccessToken.expires_at > get_current_time(), User.active)
    )
    return {Subscription(token_id, get_event_room(department)) for token_id, department in rows}


def get_event_room(department: Department) -> str:
    if department.is_equipment_dept:
        return EQUIPMENT_STAFF_ROOM
    return get_department_room(department.id)
