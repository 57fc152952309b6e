from flask import Flask
from socketio import RedisManager

from wardfix.common.task_queue import REDIS_PUBLISH_OPTIONS


def configure_notifications(app: Flask) -> None:
    app.extensions["event_publisher"] = RedisManager(
        app.config["REDIS_URL"],
        channel=f"{app.config['REDIS_KEY_PREFIX']}socketio",
        write_only=True,
        redis_options=REDIS_PUBLISH_OPTIONS,
    )
