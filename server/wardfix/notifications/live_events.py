"""Publishes Socket.IO events through Redis, from API and Celery processes alike."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from flask import current_app

from wardfix.common.database import run_after_commit

EQUIPMENT_STAFF_ROOM = "equipment_staff"


def get_department_room(department_id: UUID) -> str:
    return f"department:{department_id}"


def get_token_room(token_id: UUID) -> str:
    return f"token:{token_id}"


def publish_event(name: str, payload: dict[str, Any], department_ids: Iterable[UUID]) -> None:
    """After the commit, send an event to equipment staff and the members of `department_ids`."""
    emit_after_commit(
        name, payload, [EQUIPMENT_STAFF_ROOM, *map(get_department_room, department_ids)]
    )


def close_sockets(token_ids: Iterable[UUID]) -> None:
    """After the commit, close the sockets that authenticated with `token_ids`."""
    rooms = [get_token_room(token_id) for token_id in token_ids]
    if rooms:
        emit_after_commit("session_changed", {}, rooms)


def emit_after_commit(name: str, payload: dict[str, Any], rooms: list[str]) -> None:
    publisher = current_app.extensions["event_publisher"]
    run_after_commit(lambda: publisher.emit(name, payload, namespace="/", room=rooms))
