"""Resolves a scanned or typed code to one asset."""

from collections.abc import Iterator
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal_column, select

from wardfix.accounts.models import User
from wardfix.accounts.permissions import can_see_department
from wardfix.assets.codes import build_code_filter, trim_code
from wardfix.assets.models import Asset, AssetCode
from wardfix.assets.queries import get_asset_with_open_ticket
from wardfix.common.database import db
from wardfix.common.errors import ConflictError, ForbiddenError, NotFoundError
from wardfix.scanning.parsing import expand_upc_e, extract_gs1_serial_no, extract_last_path_segment


class MatchType(StrEnum):
    EXACT = "exact"
    INFERRED = "inferred"


def resolve_code(actor: User, code: str) -> dict[str, Any]:
    for match_type, condition in generate_match_rules(trim_code(code)):
        if asset_id := find_unique_asset_id(actor, condition):
            return {**get_asset_with_open_ticket(asset_id), "match_type": match_type}
    raise NotFoundError("asset_not_found", f"No asset matches code {code!r}.")


def generate_match_rules(code: str) -> Iterator[tuple[MatchType, ColumnElement[bool]]]:
    """Yield the conditions that apply to `code` in order of precedence. Each has an index."""
    yield MatchType.EXACT, build_code_filter(code)
    yield MatchType.INFERRED, build_serial_no_filter(code)
    if serial_no := extract_gs1_serial_no(code):
        yield MatchType.INFERRED, build_serial_no_filter(serial_no)
    if path_segment := extract_last_path_segment(code):
        yield MatchType.INFERRED, build_code_filter(path_segment)
    if code.isascii() and code.isdigit():
        yield MatchType.INFERRED, build_unpadded_code_filter(code)
        if upc_a := expand_upc_e(code):
            yield MatchType.INFERRED, build_code_filter(upc_a)


def build_serial_no_filter(serial_no: str) -> ColumnElement[bool]:
    return func.lower(Asset.serial_no) == func.lower(serial_no)


def build_unpadded_code_filter(digits: str) -> ColumnElement[bool]:
    # The zero is a SQL literal: the planner ignores an expression index for a bound parameter.
    is_equal = func.ltrim(AssetCode.code, literal_column("'0'")) == digits.lstrip("0")
    return Asset.id.in_(select(AssetCode.asset_id).where(is_equal))


def find_unique_asset_id(actor: User, condition: ColumnElement[bool]) -> UUID | None:
    """Other departments' assets count as candidates, because wards lend each other devices."""
    candidates = db.session.execute(select(Asset.id, Asset.department_id).where(condition)).all()
    if not candidates:
        return None
    if not any(can_see_department(actor, candidate.department_id) for candidate in candidates):
        raise ForbiddenError(
            "asset_in_other_department", "code matches another department's asset."
        )
    if len(candidates) > 1:
        raise ConflictError("ambiguous_code", "code matches more than one asset.")
    asset_id: UUID = candidates[0].id
    return asset_id
