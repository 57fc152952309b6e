"""Describes what importing the staged rows does."""

from typing import Any

from sqlalchemy import ColumnElement, Select, case, distinct, func, select
from sqlalchemy.dialects.postgresql import distinct_on

from wardfix.accounts.models import Department
from wardfix.assets.models import Asset
from wardfix.common.database import db
from wardfix.inventory.importing import limits
from wardfix.inventory.importing.checks import HAS_UNKNOWN_DEPARTMENT
from wardfix.inventory.importing.staging import (
    ASSET_COLUMNS,
    CREATED_VALUES,
    IS_CHANGED,
    IS_NEW,
    IS_VALID,
    UPDATED_VALUES,
    staged_errors,
    staged_rows,
)
from wardfix.inventory.importing.types import ImportColumn, ImportResult, RowAction

ROWS_WITH_ASSETS = staged_rows.outerjoin(Asset, Asset.id == staged_rows.c.asset_id)
ROW_ACTION = case(
    (IS_NEW, RowAction.CREATE.value),
    (IS_CHANGED, RowAction.UPDATE.value),
    else_=RowAction.UNCHANGED.value,
)
HAS_IGNORED_CHANGE = (staged_rows.c.department_id != Asset.department_id) | (
    staged_rows.c.status != Asset.status
)


def summarize_staged_rows(result: ImportResult) -> None:
    count_actions(result)
    result.row_error_count, result.invalid_row_count = db.session.execute(
        select(func.count(), func.count(distinct(staged_errors.c.row_number)))
    ).one()
    result.row_errors = list_row_errors(result.columns)
    result.preview_rows = list_preview_rows()
    # One more than the limit, which tells the caller that it is exceeded.
    departments = select_unknown_departments().limit(limits.MAX_NEW_DEPARTMENT_COUNT + 1)
    result.unknown_departments = sorted(name for _, name in db.session.execute(departments))


def count_actions(result: ImportResult) -> None:
    statement = select(
        *(
            func.count().filter(ROW_ACTION.in_([action.value])).label(action)
            for action in RowAction
        ),
        func.count().filter(HAS_IGNORED_CHANGE).label("ignored"),
    )
    counts = db.session.execute(statement.select_from(ROWS_WITH_ASSETS).where(IS_VALID)).one()
    result.created_count = counts.create
    result.updated_count = counts.update
    result.unchanged_count = counts.unchanged
    result.ignored_change_count = counts.ignored


def list_row_errors(columns: list[ImportColumn]) -> list[dict[str, Any]]:
    statement = (
        select(staged_errors)
        .order_by(staged_errors.c.row_number, staged_errors.c.field)
        .limit(limits.MAX_LISTED_ROW_ERROR_COUNT)
    )
    names_by_field = {column.field: column.name for column in columns if column.field}
    return [
        {**error._asdict(), "column": names_by_field.get(error.field)}
        for error in db.session.execute(statement)
    ]


def list_preview_rows() -> list[dict[str, Any]]:
    """Return the first valid rows, with the values that their assets hold after the import."""
    values: dict[str, ColumnElement[Any]] = {
        name: case((IS_NEW, created_value), else_=UPDATED_VALUES.get(name, ASSET_COLUMNS[name]))
        for name, created_value in CREATED_VALUES.items()
    }
    statement = (
        select(
            staged_rows.c.row_number,
            ROW_ACTION.label("action"),
            func.coalesce(Department.name, staged_rows.c.department).label("department_name"),
            *(value.label(name) for name, value in values.items()),
        )
        .select_from(ROWS_WITH_ASSETS)
        .outerjoin(Department, Department.id == values["department_id"])
        .where(IS_VALID)
        .order_by(~(IS_NEW | IS_CHANGED), staged_rows.c.row_number)
        .limit(limits.PREVIEW_ROW_COUNT)
    )
    rows = db.session.execute(statement)
    return [{**row._asdict(), "action": RowAction(row.action)} for row in rows]


def select_unknown_departments() -> Select[Any, Any]:
    """Select each unknown department's id, and its name as the file first spells it."""
    return (
        select(staged_rows.c.department_id, staged_rows.c.department)
        .where(HAS_UNKNOWN_DEPARTMENT)
        .ext(distinct_on(staged_rows.c.department_id))
        .order_by(staged_rows.c.department_id, staged_rows.c.row_number)
    )
