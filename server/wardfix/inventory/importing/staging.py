"""Temporary tables that hold a file's rows, so that checks and writes are set-based."""

from collections.abc import Iterable, Sequence
from enum import StrEnum
from typing import Any, cast

from psycopg import Connection
from sqlalchemy import (
    Column,
    ColumnElement,
    Computed,
    Enum,
    Integer,
    MetaData,
    Table,
    Text,
    UniqueConstraint,
    Uuid,
    case,
    exists,
    func,
    literal,
    or_,
    text,
    update,
)
from sqlalchemy.schema import CreateTable, SchemaItem

from wardfix.assets.models import Asset, AssetCategory, AssetStatus
from wardfix.common.database import db
from wardfix.inventory.importing.departments import DepartmentResolver
from wardfix.inventory.importing.rows import ParsedRow, RowError
from wardfix.inventory.importing.types import ImportField, RowErrorCode
from wardfix.inventory.importing.vocabulary import find_category

ASSET_COLUMNS = Asset.__table__.c
FIELDS = list(ImportField)
FIELD_NAMES = [field.attribute_name for field in FIELDS]
UPDATABLE_NAMES = [name for name in FIELD_NAMES if name not in {"asset_no", "department", "status"}]


def create_text_enum(members: type[StrEnum]) -> Enum:
    return Enum(members, native_enum=False, values_callable=lambda _: list(map(str, members)))


def define_temporary_table(name: str, *items: SchemaItem) -> Table:
    return Table(name, MetaData(), *items, prefixes=["TEMPORARY"], postgresql_on_commit="DROP")


staged_rows = define_temporary_table(
    "staged_rows",
    Column("row_number", Integer, primary_key=True, autoincrement=False),
    *(Column(name, ASSET_COLUMNS[name].type) for name in FIELD_NAMES if name != "department"),
    Column("department", Text),
    Column("department_id", Uuid),
    Column("inferred_category", ASSET_COLUMNS.asset_category.type),
    Column("asset_no_code", Text, Computed("normalize_asset_code(asset_no)", persisted=True)),
    Column("barcode_code", Text, Computed("normalize_asset_code(barcode)", persisted=True)),
    # The existing asset that has this asset number.
    Column("asset_id", Uuid),
)
staged_errors = define_temporary_table(
    "staged_errors",
    Column("row_number", Integer),
    Column("code", create_text_enum(RowErrorCode)),
    Column("field", create_text_enum(ImportField)),
    Column("value", Text),
    UniqueConstraint("row_number", "field"),
)

IS_VALID = ~exists().where(staged_errors.c.row_number == staged_rows.c.row_number)
IS_NEW = staged_rows.c.asset_id.is_(None)

# What an existing asset holds after the import. A blank cell keeps the current value.
UPDATED_VALUES = {
    name: func.coalesce(staged_rows.c[name], ASSET_COLUMNS[name]) for name in UPDATABLE_NAMES
}
IS_CHANGED = or_(
    *(value.is_distinct_from(ASSET_COLUMNS[name]) for name, value in UPDATED_VALUES.items())
)

# What a new asset holds.
CREATED_VALUES: dict[str, ColumnElement[Any]] = {
    **{name: staged_rows.c[name] for name in ["asset_no", "department_id", *UPDATABLE_NAMES]},
    "asset_category": func.coalesce(staged_rows.c.asset_category, staged_rows.c.inferred_category),
    "is_high_risk": func.coalesce(staged_rows.c.is_high_risk, False),
    # Only closing a ticket ends `under_repair`, and a new asset has no ticket.
    "status": case(
        (staged_rows.c.status.is_(None), literal(AssetStatus.IN_USE, Asset.status.type)),
        (
            staged_rows.c.status == AssetStatus.UNDER_REPAIR,
            literal(AssetStatus.OUT_OF_SERVICE, Asset.status.type),
        ),
        else_=staged_rows.c.status,
    ),
}


def create_staging_tables() -> None:
    for table in (staged_rows, staged_errors):
        db.session.execute(CreateTable(table))


def stage_rows(rows: Sequence[ParsedRow], departments: DepartmentResolver) -> None:
    column_names = ["row_number", "department_id", "inferred_category", *FIELD_NAMES]
    copy_records(staged_rows.name, column_names, (build_record(row, departments) for row in rows))
    copy_records(
        staged_errors.name, RowError._fields, (error for row in rows for error in row.errors)
    )


def build_record(row: ParsedRow, departments: DepartmentResolver) -> list[object]:
    department_name = row.values.get(ImportField.DEPARTMENT)
    return [
        row.row_number,
        departments.resolve_id(department_name) if department_name else None,
        find_category(row.values.get(ImportField.NAME) or "") or AssetCategory.OTHER,
        *map(row.values.get, FIELDS),
    ]


def copy_records(
    table_name: str, column_names: Sequence[str], records: Iterable[Sequence[object]]
) -> None:
    connection = cast(Connection, db.session.connection().connection.driver_connection)
    statement = f"COPY {table_name} ({', '.join(column_names)}) FROM STDIN"
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for record in records:
            copy.write_row(record)


def match_existing_assets() -> None:
    db.session.execute(
        update(staged_rows)
        .values(asset_id=Asset.id)
        .where(func.normalize_asset_code(Asset.asset_no) == staged_rows.c.asset_no_code)
    )


def analyze_staging_tables() -> None:
    """Give the query planner statistics, which autovacuum never collects for temporary tables."""
    db.session.execute(text(f"ANALYZE {staged_rows.name}, {staged_errors.name}"))
