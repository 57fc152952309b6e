"""Selects the rows of a table that describe assets."""

from collections.abc import Iterator, Sequence
from itertools import islice

from wardfix.inventory.importing.cells import format_cell, is_blank
from wardfix.inventory.importing.limits import HEADER_SEARCH_ROW_COUNT
from wardfix.inventory.importing.notation import interpret_amount
from wardfix.inventory.importing.tables import Cell, Row, Table
from wardfix.inventory.importing.types import ImportColumn, ImportField
from wardfix.inventory.importing.vocabulary import GROUP_TOTAL_LABEL_PATTERN, TOTAL_LABEL_PATTERN


def read_non_empty_rows(table: Table) -> Iterator[Row]:
    return (row for row in table.read_rows() if any(map(format_cell, row.cells)))


def read_first_rows(table: Table) -> list[Row]:
    return list(islice(read_non_empty_rows(table), HEADER_SEARCH_ROW_COUNT))


def read_data_rows(table: Table, header_row: Row) -> Iterator[Row]:
    """Yield the rows below the header, padded to its width, except totals and repeated headers."""
    titles = header_row.cells
    for row_number, cells, row_spans in read_non_empty_rows(table):
        if row_number > header_row.number and cells != titles and not is_total_row(cells):
            yield Row(row_number, cells + [""] * (len(titles) - len(cells)), row_spans)


def read_asset_rows(
    table: Table, header_row: Row, columns: Sequence[ImportColumn]
) -> Iterator[Row]:
    """Like `read_data_rows`, but also skip what only the mapped `columns` reveal.

    That is a row with nothing but a group total's label, a price or an unmapped cell, a further
    header row, and a continuation row of a merged asset.
    """
    indexes_by_field = {column.field: column.index for column in columns if column.field}
    indexes = [index for field, index in indexes_by_field.items() if field is not ImportField.PRICE]
    asset_no_index = indexes_by_field[ImportField.ASSET_NO]
    for row in read_data_rows(table, header_row):
        has_asset_value = any(is_asset_value(row.cells[index]) for index in indexes)
        is_header = row.cells[asset_no_index] == header_row.cells[asset_no_index] != ""
        is_continuation = asset_no_index in row.row_spans and not any(
            has_own_value(row, index) for index in indexes_by_field.values()
        )
        if has_asset_value and not (is_header or is_continuation):
            yield row


def is_asset_value(cell: Cell) -> bool:
    text = format_cell(cell)
    return not (is_blank(text) or GROUP_TOTAL_LABEL_PATTERN.fullmatch(text))


def has_own_value(row: Row, column_index: int) -> bool:
    """Return whether the cell is neither blank nor merged down from an earlier row."""
    is_first_row = row.get_row_span(column_index).start == row.number
    return is_first_row and not is_blank(format_cell(row.cells[column_index]))


def is_total_row(cells: Sequence[Cell]) -> bool:
    texts = filter(None, map(format_cell, cells))
    return bool(TOTAL_LABEL_PATTERN.fullmatch(next(texts))) and all(map(interpret_amount, texts))
