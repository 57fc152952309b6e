"""Steers PostgreSQL's planner where its own choice is slow on a large database."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, any_, false, func, text

from wardfix.common.database import db


def build_lookup_filter(
    column: SQLColumnExpression[Any], values: Select[Any]
) -> ColumnElement[bool]:
    """Like `column.in_(values)`, but `values` runs first, and each is looked up in an index.

    With IN and a LIMIT, the planner may instead scan the table in sort order until the page is
    full, which reads most of it when the matches are rare or sort late.
    """
    return column == any_(func.array(values.correlate(None).scalar_subquery()))


def mark_unselective(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """The planner assumes that half of all rows pass a COALESCE, so it scans in sort order."""
    return func.coalesce(condition, false())


@contextmanager
def disable_hash_aggregation() -> Iterator[None]:
    """If the block raises, the end of the transaction restores the setting."""
    db.session.execute(text("SET LOCAL enable_hashagg = off"))
    yield
    db.session.execute(text("SET LOCAL enable_hashagg = DEFAULT"))
