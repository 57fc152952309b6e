"""Asset numbers and barcodes: how they compare, and how a duplicate is reported."""

import re
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.exc import IntegrityError

from wardfix.assets.models import Asset, AssetCode
from wardfix.common.database import db
from wardfix.common.errors import FieldErrors, InvalidInputError
from wardfix.common.schemas import convert_to_camel_case

# An ISO/IEC 15424 symbology identifier, such as `]C1` for GS1-128.
SYMBOLOGY_PREFIX_PATTERN = re.compile(r"^\][A-Za-z][0-9A-Za-z]")
CODE_FIELD_NAMES = ("asset_no", "barcode")


def trim_code(code: str) -> str:
    """Remove surrounding white space, group separators and a symbology prefix."""
    return SYMBOLOGY_PREFIX_PATTERN.sub("", code.strip()).strip()


def build_code_filter(code: str) -> ColumnElement[bool]:
    """Match the one asset whose number or barcode equals `code` after normalization."""
    is_equal = AssetCode.code == func.normalize_asset_code(code)
    return Asset.id.in_(select(AssetCode.asset_id).where(is_equal))


@contextmanager
def reject_duplicate_codes(asset_id: UUID, values: Mapping[str, Any]) -> Iterator[None]:
    """Flush the block's write of `values`, and report a duplicate code as a field error.

    The unique constraint detects the duplicate: a prior check would miss a concurrent write.
    """
    try:
        with db.session.begin_nested():
            yield
    except IntegrityError as error:
        if field_errors := find_duplicate_codes(asset_id, values):
            raise InvalidInputError(field_errors) from error
        raise


def find_duplicate_codes(asset_id: UUID, values: Mapping[str, Any]) -> FieldErrors:
    other_asset_numbers = select(Asset.asset_no).where(Asset.id != asset_id)
    field_errors: FieldErrors = {}
    for field_name in filter(values.get, CODE_FIELD_NAMES):
        statement = other_asset_numbers.where(build_code_filter(values[field_name]))
        if asset_no := db.session.scalar(statement):
            field_errors[convert_to_camel_case(field_name)] = [f"Already used by asset {asset_no}."]
    return field_errors
