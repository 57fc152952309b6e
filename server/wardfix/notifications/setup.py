from flask import Flask
from flask_mail import Mail

from wardfix.notifications.hub import SocketHub
from wardfix.notifications.live_events import EventPublisher


def configure_notifications(app: Flask) -> None:
    Mail(app)
    channel = f"{app.config['REDIS_KEY_PREFIX']}socketio"
    app.extensions["event_publisher"] = EventPublisher(app.config["REDIS_URL"], channel)
    app.extensions["socket_hub"] = SocketHub(app, channel)
