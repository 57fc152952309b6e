"""Recognises a create or action that a client sends again with the same `id`."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import InstrumentedAttribute

from wardfix.common.database import Base, db
from wardfix.common.errors import ConflictError

ModelT = TypeVar("ModelT", bound=Base)


def find_repeated_record(
    model: type[ModelT],
    request_id: UUID | None,
    author_column: InstrumentedAttribute[UUID] | InstrumentedAttribute[UUID | None],
    actor_id: UUID,
) -> ModelT | None:
    """Return the `model` row that `actor_id` already created with `request_id` as its key.

    Locks `request_id` until the transaction ends, so a retry waits for an attempt in flight.
    Call it before taking any row lock.
    """
    if request_id is None:
        return None
    db.session.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(str(request_id), 0)))
    )
    record = db.session.get(model, request_id)
    if record is not None and getattr(record, author_column.key) != actor_id:
        raise ConflictError("id_conflict", f"id {request_id} belongs to another request.")
    return record
