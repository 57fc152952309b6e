"""Keyset pagination: a list is `{items, nextCursor}` and takes `cursor` and `limit`."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer
from marshmallow import fields, validate
from sqlalchemy import (
    ColumnElement,
    Label,
    Select,
    SQLColumnExpression,
    Text,
    Tuple,
    cast,
    literal,
    tuple_,
)

from wardfix.common.database import db
from wardfix.common.errors import InvalidInputError
from wardfix.common.planner import build_lookup_filter
from wardfix.common.schemas import CamelCaseSchema, ResponseSchema

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

SortKey = Sequence[SQLColumnExpression[Any]]


class PageQuerySchema(CamelCaseSchema):
    cursor = fields.String()
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(min=1, max=MAX_PAGE_SIZE)
    )


class PageSchema(ResponseSchema):
    """Base of list responses. A subclass adds `items`."""

    next_cursor = fields.String(allow_none=True)


@dataclass
class Page:
    items: list[dict[str, Any]]
    next_cursor: str | None


@dataclass(frozen=True)
class PreparedPage:
    statement: Select[*tuple[Any, ...]]
    sort_columns: list[Label[Any]]
    limit: int


def fetch_page(statement: Select[*tuple[Any, ...]], sort_key: SortKey, **paging: Any) -> Page:
    """Run a column select and return one page of its rows, each as a dict by column label."""
    return fetch_prepared_page(prepare_page(statement, sort_key, **paging), parameters={})


def prepare_page(
    statement: Select[*tuple[Any, ...]],
    sort_key: SortKey,
    *,
    cursor: str | None = None,
    limit: int = DEFAULT_PAGE_SIZE,
    is_descending: bool = False,
) -> PreparedPage:
    """`sort_key` must be unique and free of NULL, so end it with the primary key."""
    page_statement = select_page(
        statement, sort_key, cursor=cursor, limit=limit, is_descending=is_descending
    )
    sort_columns: list[Label[Any]] = [
        column.label(f"sort_{index}") for index, column in enumerate(sort_key)
    ]
    return PreparedPage(page_statement.add_columns(*sort_columns), sort_columns, limit)


def fetch_prepared_page(page: PreparedPage, parameters: Mapping[str, Any]) -> Page:
    result = db.session.execute(page.statement, parameters)
    labels = list(result.keys())
    rows = [dict(zip(labels, row, strict=True)) for row in result]

    if len(rows) <= page.limit:
        return Page(rows, None)
    items = rows[: page.limit]
    cursor_values = [str(items[-1][column.name]) for column in page.sort_columns]
    return Page(items, create_cursor_serializer(page.sort_columns).dumps(cursor_values))


def select_page(
    statement: Select[*tuple[Any, ...]],
    sort_key: SortKey,
    *,
    cursor: str | None = None,
    limit: int,
    is_descending: bool = False,
) -> Select[*tuple[Any, ...]]:
    """Select the page after `cursor`, and one more row that shows whether another page follows."""
    if cursor:
        row_key, position = tuple_(*sort_key), parse_cursor(cursor, sort_key)
        statement = statement.where(row_key < position if is_descending else row_key > position)
    ordering = [column.desc() if is_descending else column.asc() for column in sort_key]
    return statement.order_by(*ordering).limit(limit + 1)


def build_page_filter(ids: Select[Any], sort_key: SortKey, **paging: Any) -> ColumnElement[bool]:
    """Match one page of `ids`, a select of a unique column.

    Covering indexes can then choose the page, and only its rows are read and joined.
    """
    [id_column] = ids.selected_columns
    return build_lookup_filter(id_column, select_page(ids, sort_key, **paging))


def parse_cursor(cursor: str, sort_key: SortKey) -> Tuple:
    try:
        cursor_values = create_cursor_serializer(sort_key).loads(cursor)
    except BadData as error:
        raise InvalidInputError({"cursor": ["Not a cursor of this list."]}) from error
    typed_values = zip(cursor_values, tuple_(*sort_key).type.types, strict=True)
    return tuple_(*(cast(literal(value, Text), sql_type) for value, sql_type in typed_values))


def create_cursor_serializer(sort_key: SortKey) -> URLSafeSerializer:
    """The signature rejects a cursor whose values would not cast to the types of `sort_key`."""
    salt = repr([sql_type.python_type for sql_type in tuple_(*sort_key).type.types])
    return URLSafeSerializer(current_app.config["SECRET_KEY"], salt=salt)
