"""The SQLAlchemy base class, column types and transaction hooks."""

import enum
import logging
import uuid
from collections.abc import Callable
from contextlib import suppress
from datetime import datetime
from decimal import Decimal
from typing import Annotated

from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Numeric, Text, event
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column

from wardfix.common.clock import get_current_time

logger = logging.getLogger(__name__)

AFTER_COMMIT_KEY = "after_commit_callbacks"

UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(16, 2),
        enum.StrEnum: Enum(enum.StrEnum, values_callable=lambda members: list(map(str, members))),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def configure_database(app: Flask) -> None:
    db.init_app(app)
    # Teardown functions run in reverse order, so this one precedes the extension's own.
    app.teardown_appcontext(close_session)


def close_session(_error: BaseException | None) -> None:
    """A connection lost after the last statement must not turn a committed write into a 500."""
    with suppress(OperationalError):
        db.session.close()


def run_after_commit(callback: Callable[[], None]) -> None:
    """Run `callback` once the current transaction commits; a rollback discards it.

    The write is durable by then, so an exception from `callback` is logged and not raised.
    """
    db.session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def run_pending_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(AFTER_COMMIT_KEY, []):
        try:
            callback()
        except Exception:
            logger.exception("After-commit callback %r failed", callback)


@event.listens_for(Session, "after_rollback")
def discard_pending_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop(AFTER_COMMIT_KEY, None)
