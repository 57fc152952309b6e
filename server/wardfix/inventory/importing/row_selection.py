"""Selects the rows of a table that describe assets."""

from collections.abc import Iterator, Sequence
from itertools import islice

from wardfix.inventory.importing.cells import format_cell, is_blank
from wardfix.inventory.importing.limits import HEADER_SEARCH_ROW_COUNT
from wardfix.inventory.importing.notation import interpret_amount
from wardfix.inventory.importing.tables import Cell, Row, Table
from wardfix.inventory.importing.types import ImportColumn, ImportField
from wardfix.inventory.importing.vocabulary import TOTAL_LABEL_PATTERN


def read_filled_rows(table: Table) -> Iterator[Row]:
    return ((number, cells) for number, cells in table.read_rows() if any(map(format_cell, cells)))


def read_first_rows(table: Table) -> list[Row]:
    return list(islice(read_filled_rows(table), HEADER_SEARCH_ROW_COUNT))


def read_data_rows(table: Table, header_row: Row) -> Iterator[Row]:
    """Yield the rows below the header, padded to its width, except totals and repeated headers."""
    header_row_number, titles = header_row
    for row_number, cells in read_filled_rows(table):
        if row_number > header_row_number and cells != titles and not is_total_row(cells):
            yield row_number, cells + [""] * (len(titles) - len(cells))


def read_asset_rows(
    table: Table, header_row: Row, columns: Sequence[ImportColumn]
) -> Iterator[Row]:
    """Like `read_data_rows`, but also skip what only the mapped `columns` reveal.

    That is a row with nothing but a price or an unmapped cell, such as a sum without a label, and
    a further header row.
    """
    _, titles = header_row
    indexes = [column.index for column in columns if column.field not in (None, ImportField.PRICE)]
    asset_no_index = next(
        column.index for column in columns if column.field is ImportField.ASSET_NO
    )
    for row_number, cells in read_data_rows(table, header_row):
        is_empty = all(is_blank(format_cell(cells[index])) for index in indexes)
        is_header = cells[asset_no_index] == titles[asset_no_index] != ""
        if not (is_empty or is_header):
            yield row_number, cells


def is_total_row(cells: Sequence[Cell]) -> bool:
    texts = filter(None, map(format_cell, cells))
    return bool(TOTAL_LABEL_PATTERN.fullmatch(next(texts))) and all(map(interpret_amount, texts))
