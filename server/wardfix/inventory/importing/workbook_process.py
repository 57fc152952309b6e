"""A child process that reads one sheet of a workbook under a memory limit.

Calamine allocates the whole rectangle that a sheet's cells span, so a file of a few kilobytes can
claim gigabytes, and a failed allocation aborts the process. This file runs as a script and imports
nothing from `wardfix`, which keeps the process small.

Standard input holds the pickled arguments of `write_sheet`. Standard output receives a pickled
summary dict, then one pickled `RowFields` for each row that is not empty.
"""

import pickle
import resource
import sys
from collections import defaultdict
from collections.abc import Iterator
from io import BytesIO
from typing import Any

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    MergedCellsNotSupported,
    PasswordError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

# The row and column indexes of its top left and bottom right cells.
CellRange = tuple[tuple[int, int], tuple[int, int]]
# The fields of `tables.Row`.
RowFields = tuple[int, list[Any], dict[int, range]]


def write_sheet(
    content: bytes, sheet_name: str | None, max_row_count: int, max_column_count: int
) -> None:
    sheet_names: list[str] = []
    try:
        workbook = CalamineWorkbook.from_filelike(BytesIO(content))
        sheet_names = list_visible_sheets(workbook)
        sheet_name = sheet_name or next(iter(sheet_names), None)
        if sheet_name not in sheet_names:
            return write_summary(sheet_names, None, "sheet_not_found")
        sheet, merged_ranges = load_sheet(workbook, sheet_name)
    except PasswordError:
        return write_summary(sheet_names, None, "password_protected")
    except CalamineError as error:
        is_too_large = "limit exceeded" in str(error)
        error_code = "workbook_too_large" if is_too_large else "unreadable_file"
        return write_summary(sheet_names, sheet_name, error_code)

    if sheet.height > max_row_count:
        return write_summary(sheet_names, sheet_name, "too_many_rows")
    if sheet.end and sheet.end[1] >= max_column_count:
        return write_summary(sheet_names, sheet_name, "too_many_columns")
    write_summary(sheet_names, sheet_name, None)
    write_rows(read_rows(sheet, merged_ranges))


def list_visible_sheets(workbook: CalamineWorkbook) -> list[str]:
    return [
        sheet.name
        for sheet in workbook.sheets_metadata
        if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible
    ]


def load_sheet(workbook: CalamineWorkbook, name: str) -> tuple[CalamineSheet, list[CellRange]]:
    try:
        sheet = workbook.get_sheet_by_name(name, load_merged_cells=True)
        return sheet, sheet.merged_cell_ranges
    except MergedCellsNotSupported:  # An OpenDocument workbook.
        return workbook.get_sheet_by_name(name, load_merged_cells=False), []


def write_summary(sheet_names: list[str], sheet_name: str | None, error_code: str | None) -> None:
    summary = {"sheet_names": sheet_names, "sheet_name": sheet_name, "error_code": error_code}
    pickle.dump(summary, sys.stdout.buffer)


def write_rows(rows: Iterator[RowFields]) -> None:
    for row_number, row, row_spans in rows:
        if row.count("") < len(row):
            cells = [cell.value if isinstance(cell, CellError) else cell for cell in row]
            pickle.dump((row_number, cells, row_spans), sys.stdout.buffer)


def read_rows(sheet: CalamineSheet, merged_ranges: list[CellRange]) -> Iterator[RowFields]:
    """Repeat a vertically merged cell, which only its first row stores, in each of its rows."""
    merges_by_first_row = index_vertical_merges(sheet, merged_ranges)
    merges_by_column: dict[int, tuple[range, Any]] = {}
    rows: Iterator[list[Any]] = sheet.iter_rows(preserve_errors=True)
    for row_number, row in enumerate(rows, start=1):
        for column_index, row_span in merges_by_first_row.get(row_number, []):
            merges_by_column[column_index] = (row_span, row[column_index])
        row_spans = {}
        for column_index, (row_span, cell) in merges_by_column.items():
            if row_number in row_span:
                row[column_index] = cell
                row_spans[column_index] = row_span
        yield row_number, row, row_spans


def index_vertical_merges(
    sheet: CalamineSheet, merged_ranges: list[CellRange]
) -> dict[int, list[tuple[int, range]]]:
    """Return each merge's `(column_index, row_span)`, by the number of its first row."""
    merges_by_first_row = defaultdict(list)
    # `iter_rows` omits the empty columns before the first value.
    column_offset = sheet.start[1] if sheet.start else 0
    for (top, left), (bottom, _) in merged_ranges:
        if top < bottom and 0 <= left - column_offset < sheet.width:
            row_span = range(top + 1, bottom + 2)  # Row numbers start at 1.
            merges_by_first_row[row_span.start].append((left - column_offset, row_span))
    return merges_by_first_row


def limit_memory(byte_count: int) -> None:
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    if sys.platform == "linux":  # macOS does not enforce RLIMIT_AS.
        resource.setrlimit(resource.RLIMIT_AS, (byte_count, byte_count))


if __name__ == "__main__":
    limit_memory(int(sys.argv[1]))
    write_sheet(*pickle.load(sys.stdin.buffer))
