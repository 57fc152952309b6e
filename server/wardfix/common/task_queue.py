"""The Celery application, and how a request hands work to it."""

from functools import cache
from typing import Any

from celery import Celery, Task
from flask import Flask, current_app
from kombu import Connection, Producer
from kombu.connection import ConnectionPool

from wardfix.common.publishing import (
    REDIS_TIMEOUT_OPTIONS,
    REDIS_TIMEOUT_SECONDS,
    publish_after_commit,
)

BROKER_POOL_SIZE = 10


class AppContextTask(Task):  # type: ignore[type-arg]
    def __call__(self, *args: Any, **kwargs: Any) -> Any:
        with self.app.conf["flask_app"].app_context():
            return self.run(*args, **kwargs)


celery = Celery("wardfix", task_cls=AppContextTask)


def configure_task_queue(app: Flask) -> None:
    celery.conf.update(
        flask_app=app,
        broker_url=app.config["REDIS_URL"],
        broker_transport_options={"global_keyprefix": app.config["REDIS_KEY_PREFIX"]},
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
    )
    # Celery's own pool shares the worker's transport options, which retry without a limit.
    app.extensions["broker_connection"] = celery.connection_for_write(
        transport_options={**REDIS_TIMEOUT_OPTIONS, "max_retries": 0}
    )
    celery.autodiscover_tasks(
        [
            "wardfix.accounts",
            "wardfix.inventory",
            "wardfix.maintenance",
            "wardfix.media",
            "wardfix.notifications",
            "wardfix.statistics",
            "wardfix.tickets",
        ]
    )


@cache
def get_broker_pool(connection: Connection) -> ConnectionPool:
    """Created on first use, because a fork closes the pools that a worker process inherits."""
    return connection.Pool(BROKER_POOL_SIZE)


def enqueue_task(task: "Task[..., Any]", *args: str) -> None:
    """Publish `task` once the current transaction commits.

    The message is lost if Redis is unreachable, so every task also needs a periodic task that
    finds its unfinished work in the database.
    """
    broker_pool = get_broker_pool(current_app.extensions["broker_connection"])

    def publish_task() -> None:
        with broker_pool.acquire(block=True, timeout=REDIS_TIMEOUT_SECONDS) as connection:
            task.apply_async(args, producer=Producer(connection), retry=False)

    publish_after_commit(publish_task)
