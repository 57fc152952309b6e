"""Publishing to Redis from a request or task that must succeed without it."""

import logging
from collections.abc import Callable
from typing import Any

from flask import g
from kombu.exceptions import KombuError
from redis import RedisError

from wardfix.common.database import run_after_commit

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 0.5
REDIS_TIMEOUT_OPTIONS: dict[str, Any] = {
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
}


def publish_after_commit(publish_message: Callable[[], None]) -> None:
    """Call `publish_message` once the current transaction commits.

    After one failure, the request or task drops its other messages, so an unresponsive Redis
    costs it one timeout however many it has.
    """

    def publish_unless_redis_failed() -> None:
        if g.get("has_redis_failed"):
            return
        try:
            publish_message()
        except (RedisError, KombuError) as error:
            g.has_redis_failed = True
            logger.warning("Publishing to Redis failed: %r", error)

    run_after_commit(publish_unless_redis_failed)
