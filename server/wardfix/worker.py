"""Entry point of the Celery worker and scheduler: `celery -A wardfix.worker worker`."""

from wardfix import create_app
from wardfix.common.task_queue import celery

__all__ = ["celery"]

create_app()
