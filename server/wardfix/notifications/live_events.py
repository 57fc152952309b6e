"""Publishes Socket.IO events through Redis, from API and Celery processes alike."""

import json
from collections.abc import Iterable
from functools import partial
from typing import Any
from uuid import UUID

from flask import current_app
from redis import Redis
from socketio import PubSubManager

from wardfix.common.publishing import REDIS_TIMEOUT_OPTIONS, publish_after_commit

NAMESPACE = "/"
EQUIPMENT_STAFF_ROOM = "equipment_staff"


class EventPublisher(PubSubManager):  # type: ignore[misc]
    """A write-only manager. Unlike `RedisManager`, it makes one attempt and raises on failure."""

    def __init__(self, redis_url: str, channel: str) -> None:
        super().__init__(channel=channel, write_only=True)
        self.redis = Redis.from_url(redis_url, **REDIS_TIMEOUT_OPTIONS)

    def _publish(self, data: dict[str, Any]) -> None:
        self.redis.publish(self.channel, json.dumps(data))


def get_department_room(department_id: UUID) -> str:
    return f"department:{department_id}"


def get_token_room(token_id: UUID) -> str:
    return f"token:{token_id}"


def publish_event(name: str, payload: dict[str, Any], department_ids: Iterable[UUID]) -> None:
    """After the commit, send an event to equipment staff and the members of `department_ids`."""
    publisher = current_app.extensions["event_publisher"]
    rooms = [EQUIPMENT_STAFF_ROOM, *map(get_department_room, department_ids)]
    publish_after_commit(partial(publisher.emit, name, payload, NAMESPACE, rooms))


def close_sockets(token_ids: Iterable[UUID]) -> None:
    """After the commit, close the sockets that authenticated with `token_ids`, on every worker."""
    publisher = current_app.extensions["event_publisher"]
    for token_id in token_ids:
        publish_after_commit(partial(publisher.close_room, get_token_room(token_id), NAMESPACE))
