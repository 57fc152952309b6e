"""Turns the data rows of a table into typed values and row errors."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from functools import lru_cache, partial
from typing import Any, NamedTuple

from wardfix.inventory.importing.cells import (
    CellError,
    format_cell,
    is_blank,
    parse_boolean,
    parse_department_name,
    parse_identifier,
    parse_status,
    parse_text,
    quote_cell,
)
from wardfix.inventory.importing.notation import (
    NotationParser,
    create_amount_parser,
    create_date_parser,
    is_null_date,
)
from wardfix.inventory.importing.tables import Cell, Row
from wardfix.inventory.importing.types import (
    ImportColumn,
    ImportErrorCode,
    ImportField,
    ImportFileError,
    ImportOptions,
    RowErrorCode,
)
from wardfix.inventory.importing.vocabulary import find_category

CellParser = Callable[[Cell], object]

CACHED_VALUE_COUNT = 8192
DATE_FIELDS = (ImportField.PURCHASE_DATE, ImportField.WARRANTY_END)
IDENTIFIER_FIELDS = (ImportField.ASSET_NO, ImportField.BARCODE, ImportField.SERIAL_NO)


class RowError(NamedTuple):
    row_number: int
    code: RowErrorCode
    field: ImportField | None
    value: str


@dataclass(frozen=True)
class ParsedRow:
    row_number: int
    # A blank cell is None, and an invalid one has no entry.
    values: dict[ImportField, Any]
    errors: list[RowError]


class RowParser:
    def __init__(
        self,
        columns: Sequence[ImportColumn],
        header_width: int,
        zero_padding_width: int,
        options: ImportOptions,
    ) -> None:
        self.header_width = header_width
        self.fields_by_index = {column.index: column.field for column in columns if column.field}
        self.indexes_by_field = {field: index for index, field in self.fields_by_index.items()}
        self.date_parser = create_date_parser(options.date_order)
        self.amount_parser = create_amount_parser(options.decimal_separator)
        typed_parsers: dict[ImportField, CellParser] = {
            **dict.fromkeys(IDENTIFIER_FIELDS, partial(parse_identifier, zero_padding_width)),
            **dict.fromkeys(DATE_FIELDS, self.parse_date),
            ImportField.DEPARTMENT: parse_department_name,
            ImportField.PRICE: self.amount_parser.parse_cell,
            ImportField.STATUS: parse_status,
            ImportField.IS_HIGH_RISK: parse_boolean,
            ImportField.ASSET_CATEGORY: lambda cell: find_category(parse_text(cell)),
        }
        self.cell_parsers = {
            field: create_column_parser(typed_parsers.get(field, parse_text))
            for field in ImportField
        }

    def detect_notations(self, rows: Iterable[Row]) -> None:
        """Find the file's date order and decimal separator. Call it before `parse_row`."""
        parsers_by_field: dict[ImportField, NotationParser[Any, Any]] = {
            **dict.fromkeys(DATE_FIELDS, self.date_parser),
            ImportField.PRICE: self.amount_parser,
        }
        parsers_by_index = {
            index: parsers_by_field[field]
            for index, field in self.fields_by_index.items()
            if field in parsers_by_field
        }
        for row_number, cells, _ in rows:
            for index, parser in parsers_by_index.items():
                parser.observe_cell(row_number, cells[index])

        for parser, code, option_name in (
            (self.date_parser, ImportErrorCode.AMBIGUOUS_DATE_ORDER, "dateOrder"),
            (self.amount_parser, ImportErrorCode.AMBIGUOUS_DECIMAL_SEPARATOR, "decimalSeparator"),
        ):
            if unresolved_cell := parser.find_unresolved_cell():
                row_number, text = unresolved_cell
                message = f"Value {text!r} in row {row_number} is ambiguous without {option_name}."
                raise ImportFileError(code, message, row_number, text)

    def parse_row(self, row: Row) -> ParsedRow:
        row_number, cells, _ = row
        values, errors = {}, []
        for index, field in self.fields_by_index.items():
            try:
                value = self.cell_parsers[field](cells[index])
                if index in row.row_spans and field is ImportField.PRICE and value:
                    self.check_merged_price(row)
                values[field] = value
            except CellError as error:
                errors.append(RowError(row_number, error.code, field, quote_cell(cells[index])))
        # An unquoted delimiter inside a value shifts the later cells into the wrong columns.
        if extra_text := next(filter(None, map(quote_cell, cells[self.header_width :])), None):
            errors.append(RowError(row_number, RowErrorCode.EXTRA_CELLS, None, extra_text))
        return ParsedRow(row_number, values, errors)

    def check_merged_price(self, row: Row) -> None:
        """Refuse a price merged beyond its asset's rows, which is a total or a unit price."""
        price_span = row.get_row_span(self.indexes_by_field[ImportField.PRICE])
        asset_span = row.get_row_span(self.indexes_by_field[ImportField.ASSET_NO])
        if price_span.start < asset_span.start or price_span.stop > asset_span.stop:
            raise CellError(RowErrorCode.AMBIGUOUS_MERGED_PRICE)

    def parse_date(self, cell: Cell) -> date | None:
        return None if is_null_date(cell) else self.date_parser.parse_cell(cell)


def create_column_parser(parse_cell: CellParser) -> CellParser:
    """Skip blank cells, and cache the others, because most columns repeat their values."""

    @lru_cache(maxsize=CACHED_VALUE_COUNT, typed=True)
    def parse_optional_cell(cell: Cell) -> object:
        return None if is_blank(format_cell(cell)) else parse_cell(cell)

    return parse_optional_cell
