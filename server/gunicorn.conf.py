"""The production server. Override a value with GUNICORN_CMD_ARGS or a command-line flag."""

import os

wsgi_app = "wardfix:create_app()"
bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Do not enable preload_app: psycopg must be imported after gevent patches the worker, or its
# queries block every other request.
worker_class = "gevent"
worker_connections = 2000
