"""A child process that reads one sheet of a workbook under a memory limit.

Calamine allocates the whole rectangle that a sheet's cells span, so a file of a few kilobytes can
claim gigabytes, and a failed allocation aborts the process. This file runs as a script and imports
nothing from `wardfix`, which keeps the process small.

Standard input holds the pickled arguments of `write_sheet`. Standard output receives a pickled
summary dict, then one pickled `(row_number, cells)` for each row that is not empty.
"""

import pickle
import resource
import sys
from collections.abc import Iterator
from io import BytesIO
from typing import Any

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    PasswordError,
    SheetTypeEnum,
    SheetVisibleEnum,
)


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
        sheet = workbook.get_sheet_by_name(sheet_name, load_merged_cells=False)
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
    write_rows(sheet)


def list_visible_sheets(workbook: CalamineWorkbook) -> list[str]:
    return [
        sheet.name
        for sheet in workbook.sheets_metadata
        if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible
    ]


def write_summary(sheet_names: list[str], sheet_name: str | None, error_code: str | None) -> None:
    summary = {"sheet_names": sheet_names, "sheet_name": sheet_name, "error_code": error_code}
    pickle.dump(summary, sys.stdout.buffer)


def write_rows(sheet: CalamineSheet) -> None:
    rows: Iterator[list[Any]] = sheet.iter_rows(preserve_errors=True)
    for row_number, row in enumerate(rows, start=1):
        if row.count("") < len(row):
            cells = [cell.value if isinstance(cell, CellError) else cell for cell in row]
            pickle.dump((row_number, cells), sys.stdout.buffer)


def limit_memory(byte_count: int) -> None:
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    if sys.platform == "linux":  # macOS does not enforce RLIMIT_AS.
        resource.setrlimit(resource.RLIMIT_AS, (byte_count, byte_count))


if __name__ == "__main__":
    limit_memory(int(sys.argv[1]))
    write_sheet(*pickle.load(sys.stdin.buffer))
