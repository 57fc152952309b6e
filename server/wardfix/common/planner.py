"""Steers PostgreSQL's planner where its own choice is slow on a large database."""

from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Select,
    SQLColumnExpression,
    any_,
    false,
    func,
    select,
    true,
    tuple_,
)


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
