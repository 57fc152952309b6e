"""Keyset pagination: a list is `{items, nextCursor}` and takes `cursor` and `limit`."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer
from marshmallow import fields, validate
from sqlalchemy import Label, Select, SQLColumnExpression, Text, cast, literal, tuple_

from wardfix.common.database import db
from wardfix.common.errors import InvalidInputError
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


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    sort_key: SortKey,
    *,
    cursor: str | None = None,
    limit: int = DEFAULT_PAGE_SIZE,
    is_descending: bool = False,
) -> Page:
    """Run a column select and return one page of its rows, each as a dict by column label.

    `sort_key` must be unique and free of NULL, so end it with the primary key.
    """
    sort_columns: list[Label[Any]] = [
        column.label(f"sort_{index}") for index, column in enumerate(sort_key)
    ]
    # The signature rejects a cursor whose values would not cast to these column types.
    serializer = URLSafeSerializer(
        current_app.config["SECRET_KEY"], salt=repr([column.type for column in sort_columns])
    )

    if cursor:
        try:
            cursor_values = serializer.loads(cursor)
        except BadData as error:
            raise InvalidInputError({"cursor": ["Not a cursor of this list."]}) from error
        position = tuple_(
            *(
                cast(literal(value, Text), column.type)
                for value, column in zip(cursor_values, sort_columns, strict=True)
            )
        )
        row_key = tuple_(*sort_key)
        statement = statement.where(row_key < position if is_descending else row_key > position)

    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    statement = statement.add_columns(*sort_columns).order_by(*ordering).limit(limit + 1)
    result = db.session.execute(statement)
    labels = list(result.keys())
    rows = [dict(zip(labels, row, strict=True)) for row in result]

    if len(rows) <= limit:
        return Page(rows, None)
    last_row = rows[limit - 1]
    next_cursor = serializer.dumps([str(last_row[column.name]) for column in sort_columns])
    return Page(rows[:limit], next_cursor)
