"""The row errors that depend on other rows or on the database."""

from typing import Any

from sqlalchemy import ColumnElement, exists, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import insert

from wardfix.accounts.models import Department
from wardfix.assets.models import Asset, AssetCode
from wardfix.common.database import db
from wardfix.inventory.importing.staging import IS_NEW, staged_errors, staged_rows
from wardfix.inventory.importing.types import REQUIRED_FIELDS, ImportField, RowErrorCode

CODE_COLUMNS = {
    ImportField.ASSET_NO: staged_rows.c.asset_no_code,
    ImportField.BARCODE: staged_rows.c.barcode_code,
}
# The department of an existing asset is never read from the file, so it need not be known.
HAS_UNKNOWN_DEPARTMENT = (
    IS_NEW
    & staged_rows.c.department_id.is_not(None)
    & ~exists().where(Department.id == staged_rows.c.department_id)
)


def check_staged_rows(create_departments: bool) -> None:
    for field in REQUIRED_FIELDS:
        is_missing = staged_rows.c[field.attribute_name].is_(None)
        add_errors(RowErrorCode.MISSING_VALUE, field, IS_NEW & is_missing)
    check_duplicate_codes()
    check_codes_in_use()
    check_leading_zeros()
    if not create_departments:
        add_errors(RowErrorCode.UNKNOWN_DEPARTMENT, ImportField.DEPARTMENT, HAS_UNKNOWN_DEPARTMENT)


def check_duplicate_codes() -> None:
    """Asset numbers and barcodes share one namespace, but a row may repeat its own number."""
    asset_no_code, barcode_code = CODE_COLUMNS.values()
    codes = union_all(
        select(asset_no_code.label("code")),
        select(barcode_code).where(barcode_code.is_distinct_from(asset_no_code)),
    ).subquery()
    duplicate_codes = select(codes.c.code).group_by(codes.c.code).having(func.count() > 1)
    for field, code_column in CODE_COLUMNS.items():
        add_errors(RowErrorCode.DUPLICATE_CODE, field, code_column.in_(duplicate_codes))


def check_codes_in_use() -> None:
    for field, code_column in CODE_COLUMNS.items():
        is_in_use = exists().where(
            AssetCode.code == code_column,
            AssetCode.asset_id.is_distinct_from(staged_rows.c.asset_id),
        )
        add_errors(RowErrorCode.CODE_IN_USE, field, is_in_use)


def check_leading_zeros() -> None:
    """A spreadsheet that has turned 00417 into 417 would otherwise duplicate that asset."""
    has_equivalent_asset = exists().where(
        func.ltrim(Asset.asset_no, "0") == func.ltrim(staged_rows.c.asset_no, "0"),
        func.lower(Asset.name) == func.lower(staged_rows.c.name),
    )
    add_errors(
        RowErrorCode.LEADING_ZEROS_DIFFER, ImportField.ASSET_NO, IS_NEW & has_equivalent_asset
    )


def add_errors(code: RowErrorCode, field: ImportField, condition: ColumnElement[Any]) -> None:
    """Add an error to each row that meets `condition`. A cell keeps only its first error."""
    errors = select(
        staged_rows.c.row_number,
        literal(code.value),
        literal(field.value),
        staged_rows.c[field.attribute_name],
    ).where(condition)
    statement = insert(staged_errors).from_select(staged_errors.c.keys(), errors)
    db.session.execute(statement.on_conflict_do_nothing())
