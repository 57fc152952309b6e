"""Reads dates and amounts, whose meaning depends on the notation of the file.

03/04/2022 and 1.234 each have two interpretations. The other cells of the file can rule one out;
where they do not, the user has to choose.
"""

import re
import unicodedata
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import date, timedelta
from decimal import Decimal
from functools import lru_cache
from typing import Generic, TypeVar

from babel.dates import get_month_names
from babel.numbers import list_currencies

from wardfix.common.fields import MAX_AMOUNT, MAX_DATE, MIN_DATE
from wardfix.inventory.importing.cells import CellError, quote_cell
from wardfix.inventory.importing.tables import Cell
from wardfix.inventory.importing.types import DateOrder, DecimalSeparator, RowErrorCode

NotationT = TypeVar("NotationT")
ValueT = TypeVar("ValueT")

TIME_SUFFIX_PATTERN = re.compile(r"[t ]\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s?([ap]m|z|utc|[+-][\d:]+)?$")
WEEKDAY_PREFIX_PATTERN = re.compile(r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*")
COMPACT_DATE_PATTERN = re.compile(r"(\d{4})(\d\d)(\d\d)|(\d\d?)([a-z]{3})(\d\d|\d{4})")
# A date cell that has lost its format. Other numbers, such as the year 2019, are not read as one.
SERIAL_DATE_PATTERN = re.compile(r"([2-6]\d{4})([.,]\d+)?")
SERIAL_DATE_EPOCH = date(1899, 12, 30)
# What databases and spreadsheets write for an unknown date.
NULL_DATE_PATTERN = re.compile(r"[-/.:0]+|(0?[01][-/.]){2}1900|1900-01-0[01]|1899-12-3[01]")
DATE_SEPARATOR_PATTERN = re.compile(r"(?:(?<=\d)(?:st|nd|rd|th))?[-/.,\s年月日]+")
MONTH_NUMBERS = {"sept": "9"} | {
    name.lower(): str(number)
    for names in (get_month_names("wide", locale="en"), get_month_names("abbreviated", locale="en"))
    for number, name in names.items()
}
# As in POSIX: 68 is 2068 and 69 is 1969.
TWO_DIGIT_YEAR_PIVOT = 69

CURRENCY_SYMBOLS = r"[A-Z]{0,2}\$|[£¥\u20a0-\u20c0元]|(?:kr|R[sM]?|zł|Kč|Ft|TL|lei|руб|грн|лв)\.?"
CURRENCY = "|".join([*list_currencies(), CURRENCY_SYMBOLS])
# The group is the number. A dash can stand for zero decimals: 3.900,-
PRICE_PATTERN = re.compile(rf"(?:{CURRENCY})??\s*([\d.,\s'’]*\d)(?:[.,][-–]+)?\s*(?:{CURRENCY})??")
EXPONENT_PATTERN = re.compile(r"\d\.\d+e\+?\d\d?", re.IGNORECASE)
# Groups of two digits are for the Indian system: 12,34,567.
AMOUNT_PATTERNS = {
    DecimalSeparator.POINT: re.compile(
        r"(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{2,3})*[,\s'’]\d{3})(?:\.(\d+))?"
    ),
    DecimalSeparator.COMMA: re.compile(r"(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d+))?"),
}


@dataclass
class NotationParser(Generic[NotationT, ValueT]):
    """Call `observe_cell` for every cell of the file before the first `parse_cell`."""

    interpret_cell: Callable[[Cell], dict[NotationT, ValueT]]
    is_valid: Callable[[ValueT], bool]
    error_code: RowErrorCode
    chosen_notation: NotationT | None
    observed_notations: set[NotationT] = field(default_factory=set)
    first_ambiguous_cell: tuple[int, str] | None = None

    def observe_cell(self, row_number: int, cell: Cell) -> None:
        interpretations = self.interpret_cell(cell)
        if len(interpretations) == 1:
            self.observed_notations.update(interpretations)
        elif self.first_ambiguous_cell is None and len(set(interpretations.values())) > 1:
            self.first_ambiguous_cell = (row_number, quote_cell(cell))

    def get_notation(self) -> NotationT | None:
        if self.chosen_notation is None and len(self.observed_notations) == 1:
            return next(iter(self.observed_notations))
        return self.chosen_notation

    def find_unresolved_cell(self) -> tuple[int, str] | None:
        """Return the row number and text of a cell that needs `chosen_notation`."""
        return self.first_ambiguous_cell if self.get_notation() is None else None

    def parse_cell(self, cell: Cell) -> ValueT:
        file_notation = self.get_notation()
        for notation, value in self.interpret_cell(cell).items():
            if file_notation in (None, notation) and self.is_valid(value):
                return value
        raise CellError(self.error_code)


def create_date_parser(order: DateOrder | None) -> NotationParser[DateOrder, date]:
    return NotationParser(interpret_date, is_valid_date, RowErrorCode.INVALID_DATE, order)


def create_amount_parser(
    separator: DecimalSeparator | None,
) -> NotationParser[DecimalSeparator, Decimal]:
    return NotationParser(interpret_amount, is_valid_amount, RowErrorCode.INVALID_AMOUNT, separator)


def is_valid_date(value: date) -> bool:
    return MIN_DATE <= value <= MAX_DATE


def is_valid_amount(value: Decimal) -> bool:
    return value <= MAX_AMOUNT and value == round(value, 2)


def normalize_cell(cell: Cell) -> str:
    """Return the cell's text with full-width digits and punctuation in their ASCII form."""
    return unicodedata.normalize("NFKC", quote_cell(cell))


def normalize_date(cell: Cell) -> str:
    """Return the cell's text in lower case, without a weekday or a time."""
    return WEEKDAY_PREFIX_PATTERN.sub("", TIME_SUFFIX_PATTERN.sub("", normalize_cell(cell).lower()))


def is_null_date(cell: Cell) -> bool:
    return NULL_DATE_PATTERN.fullmatch(normalize_date(cell)) is not None


@lru_cache(maxsize=16_384)
def interpret_date(cell: Cell) -> dict[DateOrder, date]:
    parts = split_date(normalize_date(cell))
    if len(parts) != 3:
        return {}
    interpretations = {}
    for order in DateOrder:
        with suppress(ValueError, OverflowError):
            interpretations[order] = build_date(parts, order)
    return interpretations


def split_date(text: str) -> list[str]:
    if serial_match := SERIAL_DATE_PATTERN.fullmatch(text):
        text = str(SERIAL_DATE_EPOCH + timedelta(days=int(serial_match[1])))
    if compact_match := COMPACT_DATE_PATTERN.fullmatch(text):
        return list(filter(None, compact_match.groups()))
    return [part for part in DATE_SEPARATOR_PATTERN.split(text) if part]


def build_date(parts: list[str], order: DateOrder) -> date:
    """`order` applies only where neither a leading year nor a month name decides."""
    if parts[0] in MONTH_NUMBERS:
        month, day, year = parts
    elif len(parts[0]) == 4:
        year, month, day = parts
    elif parts[1] in MONTH_NUMBERS or order is DateOrder.DMY:
        day, month, year = parts
    else:
        month, day, year = parts
    if len(year) == 2:
        year = ("20" if int(year) < TWO_DIGIT_YEAR_PIVOT else "19") + year
    return date(int(year), int(MONTH_NUMBERS.get(month, month)), int(day))


def interpret_amount(cell: Cell) -> dict[DecimalSeparator, Decimal]:
    text = normalize_cell(cell)
    # 1.23E+06 is refused, because a cell format has rounded away its last digits.
    if EXPONENT_PATTERN.fullmatch(text) and "E" not in str(Decimal(text)):
        return dict.fromkeys(DecimalSeparator, Decimal(text))
    price_match = PRICE_PATTERN.fullmatch(text)
    if not price_match:
        return {}
    interpretations = {}
    for separator, pattern in AMOUNT_PATTERNS.items():
        # A workbook's numeric cell has the same value in every notation.
        cell_pattern = pattern if isinstance(cell, str) else AMOUNT_PATTERNS[DecimalSeparator.POINT]
        if match := cell_pattern.fullmatch(price_match[1]):
            integer_digits = "".join(filter(str.isdecimal, match[1]))
            interpretations[separator] = Decimal(f"{integer_digits}.{match[2] or 0}")
    return interpretations
