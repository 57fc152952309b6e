"""Turns the data rows of a table into typed values and row errors."""

from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from functools import partial
from itertools import islice
from typing import Any, NamedTuple

from wardfix.inventory.importing.cells import (
    CellError,
    format_cell,
    is_blank,
    parse_boolean,
    parse_identifier,
    parse_status,
    parse_text,
    quote_cell,
)
from wardfix.inventory.importing.limits import HEADER_SEARCH_ROW_COUNT
from wardfix.inventory.importing.notation import (
    create_amount_parser,
    create_date_parser,
    interpret_amount,
)
from wardfix.inventory.importing.tables import Cell, Row, Table
from wardfix.inventory.importing.types import (
    ImportColumn,
    ImportErrorCode,
    ImportField,
    ImportFileError,
    ImportOptions,
    RowErrorCode,
)
from wardfix.inventory.importing.vocabulary import TOTAL_LABELS, find_category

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
    # Blank and invalid cells have no entry.
    values: dict[ImportField, Any]
    errors: list[RowError]


def read_filled_rows(table: Table) -> Iterator[Row]:
    return ((number, cells) for number, cells in table.read_rows() if any(map(format_cell, cells)))


def read_first_rows(table: Table) -> list[Row]:
    return list(islice(read_filled_rows(table), HEADER_SEARCH_ROW_COUNT))


def read_data_rows(table: Table, header_row: Row) -> Iterator[Row]:
    """Yield the rows below the header, except a report's totals and repeated headers."""
    header_row_number, titles = header_row
    for row_number, cells in read_filled_rows(table):
        if row_number > header_row_number and cells != titles and not is_total_row(cells):
            yield row_number, cells


def is_total_row(cells: Sequence[Cell]) -> bool:
    texts = filter(None, map(format_cell, cells))
    return next(texts).lower().rstrip(":") in TOTAL_LABELS and all(map(interpret_amount, texts))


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
        self.date_parser = create_date_parser(options.date_order)
        self.amount_parser = create_amount_parser(options.decimal_separator)
        self.cell_parsers: dict[ImportField, Callable[[Cell], object]] = {
            **dict.fromkeys(IDENTIFIER_FIELDS, partial(parse_identifier, zero_padding_width)),
            **dict.fromkeys(DATE_FIELDS, self.date_parser.parse_cell),
            ImportField.PRICE: self.amount_parser.parse_cell,
            ImportField.STATUS: parse_status,
            ImportField.IS_HIGH_RISK: parse_boolean,
            ImportField.ASSET_CATEGORY: lambda cell: find_category(parse_text(cell)),
        }

    def detect_notations(self, rows: Iterable[Row]) -> None:
        """Find the file's date order and decimal separator. Call it before `parse_row`."""
        for row_number, cells in rows:
            for field, cell in self.select_cells(cells):
                if field in DATE_FIELDS:
                    self.date_parser.observe_cell(row_number, cell)
                elif field is ImportField.PRICE:
                    self.amount_parser.observe_cell(row_number, cell)

        for parser, code, option_name in (
            (self.date_parser, ImportErrorCode.AMBIGUOUS_DATE_ORDER, "dateOrder"),
            (self.amount_parser, ImportErrorCode.AMBIGUOUS_DECIMAL_SEPARATOR, "decimalSeparator"),
        ):
            if unresolved_cell := parser.find_unresolved_cell():
                row_number, text = unresolved_cell
                message = f"Value {text!r} in row {row_number} is ambiguous without {option_name}."
                raise ImportFileError(code, message, row_number, text)

    def parse_row(self, row: Row) -> ParsedRow:
        row_number, cells = row
        values, errors = {}, []
        for field, cell in self.select_cells(cells):
            if is_blank(format_cell(cell)):
                continue
            try:
                values[field] = self.cell_parsers.get(field, parse_text)(cell)
            except CellError as error:
                errors.append(RowError(row_number, error.code, field, quote_cell(cell)))
        # An unquoted delimiter inside a value shifts the later cells into the wrong columns.
        if extra_text := next(filter(None, map(quote_cell, cells[self.header_width :])), None):
            errors.append(RowError(row_number, RowErrorCode.EXTRA_CELLS, None, extra_text))
        return ParsedRow(row_number, values, errors)

    def select_cells(self, cells: Sequence[Cell]) -> list[tuple[ImportField, Cell]]:
        fields = self.fields_by_index.items()
        return [(field, cells[index]) for index, field in fields if index < len(cells)]
