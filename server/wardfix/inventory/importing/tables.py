"""A CSV file or one sheet of a workbook as numbered rows, and the errors of reading it."""

from collections.abc import Callable, Iterator, Mapping
from dataclasses import dataclass, field
from datetime import date, time, timedelta
from typing import NamedTuple

from wardfix.inventory.importing import limits
from wardfix.inventory.importing.types import ImportErrorCode, ImportFileError

Cell = str | int | float | date | time | timedelta

ERROR_MESSAGES = {
    ImportErrorCode.FILE_TOO_LARGE: f"File exceeds {limits.MAX_FILE_BYTES} bytes.",
    ImportErrorCode.WORKBOOK_TOO_LARGE: (
        f"Workbook exceeds {limits.MAX_UNCOMPRESSED_WORKBOOK_BYTES} uncompressed bytes, or reading"
        f" it exceeds {limits.MAX_WORKBOOK_MEMORY_BYTES} bytes of memory"
        f" or {limits.WORKBOOK_TIMEOUT_SECONDS} seconds."
    ),
    ImportErrorCode.TOO_MANY_ROWS: f"Table exceeds {limits.MAX_ROW_COUNT} rows.",
    ImportErrorCode.TOO_MANY_COLUMNS: f"Table exceeds {limits.MAX_COLUMN_COUNT} columns.",
    ImportErrorCode.UNREADABLE_FILE: "File is neither CSV text nor a readable workbook.",
    ImportErrorCode.WRONG_CODE_PAGE: "File has bytes that codePage does not define.",
    ImportErrorCode.PASSWORD_PROTECTED: "Workbook is encrypted with a password.",
    ImportErrorCode.SHEET_NOT_FOUND: "sheetName is not a visible worksheet of the workbook.",
    ImportErrorCode.NO_ROWS: "Table has no data rows.",
}


class Row(NamedTuple):
    # As a spreadsheet shows it.
    number: int
    cells: list[Cell]
    # The row numbers that each vertically merged cell spans, by column index.
    row_spans: Mapping[int, range]

    def get_row_span(self, column_index: int) -> range:
        return self.row_spans.get(column_index, range(self.number, self.number + 1))


@dataclass(frozen=True)
class Table:
    # Each call starts again at the first row, so that the rows are never all in memory.
    read_rows: Callable[[], Iterator[Row]]
    sheet_names: list[str] = field(default_factory=list)
    sheet_name: str | None = None
    # The longest number format such as 00000, which shows zeros that the cell does not store.
    zero_padding_width: int = 0


def create_file_error(code: ImportErrorCode) -> ImportFileError:
    return ImportFileError(code, ERROR_MESSAGES[code])
