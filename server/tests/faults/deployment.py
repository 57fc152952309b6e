"""A whole installation on loopback ports, set up with the production commands."""

import sys
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from functools import partial
from subprocess import Popen

from tests.faults.postgresql_cluster import create_postgresql_cluster
from tests.support.accounts import PASSWORD
from tests.support.processes import (
    HOST,
    RecordingSmtpHandler,
    find_free_port,
    get_redis_url,
    run_celery_beat,
    run_celery_worker,
    run_gunicorn,
    run_process,
    run_redis,
    run_smtp_server,
)

ADMIN_ACCOUNT_NAME = "admin"


class RestartableService(ExitStack):
    """Runs the context manager that `run_service` returns, from entry until exit."""

    def __init__(self, run_service):
        super().__init__()
        self.run_service = run_service

    def __enter__(self):
        self.enter_context(self.run_service())
        return self

    @contextmanager
    def simulate_outage(self):
        self.close()
        yield
        self.enter_context(self.run_service())


@dataclass
class Deployment:
    gunicorn: Popen
    smtp_server: RecordingSmtpHandler
    services_by_name: dict[str, RestartableService]


@contextmanager
def run_deployment(media_directory):
    with ExitStack() as stack:
        cluster = stack.enter_context(create_postgresql_cluster())
        postgresql = stack.enter_context(RestartableService(cluster.run_server))
        redis_port = find_free_port()
        redis = stack.enter_context(RestartableService(partial(run_redis, redis_port)))
        smtp_server = stack.enter_context(run_smtp_server())
        environment = {
            "DATABASE_URL": cluster.url,
            "REDIS_URL": get_redis_url(redis_port),
            "SECRET_KEY": "test-secret-key-of-at-least-32-characters",
            "MEDIA_DIRECTORY": str(media_directory),
            "MAIL_SERVER": HOST,
            "MAIL_PORT": str(smtp_server.port),
        }
        initialize_database(environment)
        worker = stack.enter_context(RestartableService(partial(run_celery_worker, environment)))
        stack.enter_context(run_celery_beat(environment))
        yield Deployment(
            stack.enter_context(run_gunicorn(environment)),
            smtp_server,
            {"postgresql": postgresql, "redis": redis, "celery_worker": worker},
        )


def initialize_database(environment):
    run_flask_command(environment, "db", "upgrade")
    run_flask_command(
        environment,
        "init-hospital",
        "--hospital-name=Test Hospital",
        "--time-zone=UTC",
        "--currency=USD",
        f"--account-name={ADMIN_ACCOUNT_NAME}",
        f"--password={PASSWORD}",
    )


def run_flask_command(environment, *arguments):
    command = [sys.executable, "-m", "flask", "--app=wardfix", *arguments]
    with run_process(command, environment) as process:
        assert process.wait() == 0, f"{command} exited with {process.returncode}."
