"""Steers PostgreSQL's planner where its own choice is slow on a large database."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    CompoundSelect,
    Select,
    SQLColumnExpression,
    any_,
    false,
    func,
    select,
    true,
    tuple_,
    union_all,
)

UUID_COUNT = 2**128
# A power of two, so that it divides UUID_COUNT.
PARTITION_COUNT = 8


def build_lookup_filter(
    column: SQLColumnExpression[Any], values: Select[Any]
) -> ColumnElement[bool]:
    """Like `column.in_(values)`, but `values` runs first, and each is looked up in an index.

    With IN and a LIMIT, the planner may instead scan the table in sort order until the page is
    full, which reads most of it when the matches are rare or sort late.
    """
    return column == any_(func.array(values.correlate(None).scalar_subquery()))


def mark_unselective(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """The planner uses no index for a COALESCE, and assumes that half of all rows pass it."""
    return func.coalesce(condition, false())


def select_distinct_by_index(statement: Select[*tuple[Any, ...]]) -> CTE:
    """Like `statement.distinct()`, but with one index lookup for each distinct row.

    DISTINCT reads every duplicate. The selected columns must lead an index and hold no NULL.
    """
    columns = statement.selected_columns
    first_row = statement.order_by(*columns).limit(1)
    rows = first_row.cte(recursive=True)
    next_row = first_row.where(tuple_(*columns) > tuple_(*rows.c)).lateral()
    return rows.union_all(select(next_row).join_from(rows, next_row, true()))


def partition_by_id(
    statement: Select[*tuple[Any, ...]], id_column: SQLColumnExpression[UUID]
) -> CompoundSelect[*tuple[Any, ...]]:
    """Split a statement that groups by `id_column` into a UNION ALL over ranges of ids.

    The planner runs the branches in parallel, but an aggregate of many small groups on one core.
    """
    partition_size = UUID_COUNT // PARTITION_COUNT
    partitions = [
        statement.where(id_column.between(UUID(int=start), UUID(int=start + partition_size - 1)))
        for start in range(0, UUID_COUNT, partition_size)
    ]
    return union_all(*partitions)
