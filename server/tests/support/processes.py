"""Starts real servers on free loopback ports. Each `run_*` is a context manager that stops it."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from email import message_from_bytes, policy
from itertools import count
from pathlib import Path
from tempfile import TemporaryDirectory

import requests
from aiosmtpd.controller import Controller

HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parents[2]
WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05
CELERY_COMMAND = (sys.executable, "-m", "celery", "-A", "wardfix.worker")
# A port from the kernel could be given out again before its server starts or restarts, so each
# xdist worker counts through a range of its own, below the ephemeral ports.
WORKER_INDEX = int(os.environ.get("PYTEST_XDIST_WORKER", "gw0").removeprefix("gw"))
UNUSED_PORTS = count(20_000 + 1000 * WORKER_INDEX)


def wait_until(get_result, timeout_seconds=WAIT_TIMEOUT_SECONDS):
    """Poll `get_result` and return its first truthy value."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"get_result returned {result!r} for {timeout_seconds} seconds.")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def find_free_port():
    return next(port for port in UNUSED_PORTS if not is_port_open(port))


def is_port_open(port):
    with socket.socket() as probe:
        return probe.connect_ex((HOST, port)) == 0


def get_redis_url(port):
    return f"redis://{HOST}:{port}/0"


@contextmanager
def run_process(command, environment=None, port=None):
    """Yield a `Popen`, once it listens on `port` if one is given, then kill its process group."""
    process = subprocess.Popen(
        command,
        cwd=SERVER_DIRECTORY,
        env={"PATH": os.environ["PATH"], **(environment or {})},
        start_new_session=True,
    )
    try:
        if port is not None:
            wait_until(lambda: is_port_open(port) or process.poll() is not None)
            assert process.returncode is None, f"{command} exited with {process.returncode}."
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_gunicorn(environment, worker_count=1, port=None):
    """Yield the production server's master process, with its address as `url`."""
    port = port or find_free_port()
    command = [sys.executable, "-m", "gunicorn", f"--bind={HOST}:{port}", f"-w{worker_count}"]
    with run_process(command, environment, port) as process:
        process.url = f"http://{HOST}:{port}"
        # The master listens before a worker has loaded the application.
        requests.get(f"{process.url}/health", timeout=WAIT_TIMEOUT_SECONDS)
        yield process


def run_celery_worker(environment, concurrency=1):
    return run_process([*CELERY_COMMAND, "worker", f"--concurrency={concurrency}"], environment)


@contextmanager
def run_celery_beat(environment):
    with TemporaryDirectory() as directory:
        command = [*CELERY_COMMAND, "beat", f"--schedule={directory}/schedule"]
        with run_process(command, environment) as process:
            yield process


@contextmanager
def run_redis(port=None):
    """Yield the process of an empty Redis server, with its address as `url`."""
    port = port or find_free_port()
    command = ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]
    with run_process(command, port=port) as process:
        process.url = get_redis_url(port)
        yield process


def run_unresponsive_server(port):
    """Listen on `port`, so that clients connect and never receive a reply."""
    return socket.create_server((HOST, port))


class RecordingSmtpHandler:
    def __init__(self, port):
        self.port = port
        self.messages = []
        self.error_replies_by_recipient = {}

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address in self.error_replies_by_recipient:
            return self.error_replies_by_recipient[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(port=None):
    """Yield a `RecordingSmtpHandler`, whose `messages` are the mails received so far."""
    handler = RecordingSmtpHandler(port or find_free_port())
    controller = Controller(
        handler, hostname=HOST, port=handler.port, ready_timeout=WAIT_TIMEOUT_SECONDS
    )
    controller.start()
    try:
        yield handler
    finally:
        controller.stop()
