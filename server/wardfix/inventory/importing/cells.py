"""Turns a cell into text, and checks the text of the fields that need no notation."""

import re
from datetime import date, time, timedelta

from wardfix.assets.models import AssetStatus
from wardfix.common.fields import MAX_NAME_LENGTH, UNSTORABLE_CHARACTER_PATTERN
from wardfix.inventory.importing.limits import MAX_QUOTED_VALUE_LENGTH
from wardfix.inventory.importing.tables import Cell
from wardfix.inventory.importing.types import RowErrorCode
from wardfix.inventory.importing.vocabulary import (
    BOOLEANS_BY_TERM,
    STATUSES_BY_TERM,
    normalize_term,
)

ZERO_WIDTH_CHARACTERS = "\u200b\u200e\u200f\u2060\ufeff"
REPLACEMENT_CHARACTER = "\ufffd"
BLANK_PATTERN = re.compile(
    r"[-–—?./ $£€¥]*|#?n[/.]?a\.?|nan|none|null|\\N|nil|unknown|tb[cd]"
    r"|not (applicable|available|known)",
    re.IGNORECASE,
)
SPREADSHEET_ERROR_PATTERN = re.compile(r"#(REF!|VALUE!|DIV/0!|NAME\?|NUM!|NULL!|SPILL!|##+)")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?e\+\d+", re.IGNORECASE)


class CellError(Exception):
    def __init__(self, code: RowErrorCode) -> None:
        super().__init__(code)
        self.code = code


def format_cell(cell: Cell) -> str:
    if isinstance(cell, str):
        return cell.strip().strip(ZERO_WIDTH_CHARACTERS).strip()
    if isinstance(cell, int | float):
        # A spreadsheet keeps 15 significant digits; any beyond them are binary rounding error.
        return f"{cell:.15g}"
    return str(cell)


def quote_cell(cell: Cell) -> str:
    """Return the cell's text for a result: bounded in length, and storable in PostgreSQL."""
    text = format_cell(cell)[:MAX_QUOTED_VALUE_LENGTH]
    return UNSTORABLE_CHARACTER_PATTERN.sub(REPLACEMENT_CHARACTER, text)


def is_blank(text: str) -> bool:
    return BLANK_PATTERN.fullmatch(text) is not None


def parse_text(cell: Cell) -> str:
    if isinstance(cell, date | time | timedelta):
        raise CellError(RowErrorCode.CONVERTED_TO_DATE)
    text = format_cell(cell)
    if len(text) > MAX_NAME_LENGTH:
        raise CellError(RowErrorCode.TOO_LONG)
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise CellError(RowErrorCode.INVALID_TEXT)
    if SPREADSHEET_ERROR_PATTERN.fullmatch(text):
        raise CellError(RowErrorCode.SPREADSHEET_ERROR)
    return text


def parse_identifier(zero_padding_width: int, cell: Cell) -> str:
    """Refuse an identifier that a spreadsheet has converted, because the original is lost."""
    text = parse_text(cell)
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise CellError(RowErrorCode.SCIENTIFIC_NOTATION)
    if isinstance(cell, int | float) and len(text) < zero_padding_width:
        raise CellError(RowErrorCode.LEADING_ZEROS_NOT_STORED)
    return text


def parse_department_name(cell: Cell) -> str:
    return " ".join(parse_text(cell).split())


def parse_status(cell: Cell) -> AssetStatus:
    status = STATUSES_BY_TERM.get(normalize_term(parse_text(cell)))
    if status is None:
        raise CellError(RowErrorCode.UNKNOWN_STATUS)
    return status


def parse_boolean(cell: Cell) -> bool:
    value = BOOLEANS_BY_TERM.get(normalize_term(parse_text(cell)))
    if value is None:
        raise CellError(RowErrorCode.INVALID_BOOLEAN)
    return value
