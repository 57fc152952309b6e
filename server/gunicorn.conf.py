"""The production server. Override a value with GUNICORN_CMD_ARGS or a command-line flag."""

import ctypes
import os
import platform
import runpy
from pathlib import Path

wsgi_app = "wardfix.application:create_api_app()"
bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Do not enable preload_app: psycopg must be imported after gevent patches the worker, or its
# queries block every other request.
worker_class = "gevent"
worker_connections = 2000
# The kernel then spreads connections evenly. With a shared listener, one worker takes most sockets.
reuse_port = True
# gevent otherwise keeps a stack trace for each greenlet, and every socket has four greenlets.
raw_env = ["GEVENT_TRACK_GREENLET_TREE=0"]
# Open sockets never finish by themselves, so every shutdown lasts this many seconds.
graceful_timeout = 10
# The default path is shared by every instance and needs a writable home directory.
control_socket_disable = True


def on_starting(_server: object) -> None:
    """Exit on an invalid environment; the master would otherwise respawn workers forever."""
    # Importing the module by name would import the whole application, like preload_app.
    module = runpy.run_path(str(Path(__file__).parent / "wardfix" / "environment.py"))
    module["validate_environment"](os.environ)


def post_fork(_server: object, _worker: object) -> None:
    """Return large freed blocks to the system.

    glibc otherwise raises this threshold by itself, and a worker keeps a decoded photo's memory.
    """
    if platform.libc_ver()[0] == "glibc":
        mmap_threshold_parameter = -3  # M_MMAP_THRESHOLD in mallopt(3)
        ctypes.CDLL(None).mallopt(mmap_threshold_parameter, 1024 * 1024)
