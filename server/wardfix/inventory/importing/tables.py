"""Reads a CSV file or one sheet of a workbook as numbered rows."""

import csv
import io
import pickle
import re
import signal
import subprocess
import sys
import zlib
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import date, time, timedelta
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import BadZipFile, ZipFile

import chardet
import clevercsv

from wardfix.inventory.importing import limits, workbook_process
from wardfix.inventory.importing.types import ImportErrorCode, ImportFileError

Cell = str | int | float | date | time | timedelta
# The row's number as a spreadsheet shows it, and its cells.
Row = tuple[int, list[Cell]]

ZIP_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
STYLES_PATH = "xl/styles.xml"
ZERO_PADDING_PATTERN = re.compile(rb'formatCode="(00+)"')
CSV_DELIMITERS = [",", ";", "\t", "|"]
DIALECT_SAMPLE_LENGTH = 8192
# What spreadsheets save. With every encoding allowed, a short file often matches a rare one, and
# with a second single-byte encoding, an occasional "é" can be read as another alphabet's letter.
CSV_ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "cp1252", "gb18030", "big5", "cp932", "cp949"]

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
    ImportErrorCode.PASSWORD_PROTECTED: "Workbook is encrypted with a password.",
    ImportErrorCode.SHEET_NOT_FOUND: "sheetName is not a visible worksheet of the workbook.",
    ImportErrorCode.NO_ROWS: "Table has no data rows.",
}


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


@contextmanager
def open_table(content: bytes, sheet_name: str | None) -> Iterator[Table]:
    if len(content) > limits.MAX_FILE_BYTES:
        raise create_file_error(ImportErrorCode.FILE_TOO_LARGE)
    if content.startswith((ZIP_SIGNATURE, XLS_SIGNATURE)):
        with TemporaryDirectory() as directory:
            yield open_workbook(content, sheet_name, Path(directory) / "sheet.pickle")
    else:
        yield open_csv(content)


def open_csv(content: bytes) -> Table:
    encoding = chardet.detect(
        content,
        max_bytes=limits.MAX_FILE_BYTES,
        include_encodings=CSV_ENCODINGS,
        no_match_encoding=None,
        compat_names=False,
    )["encoding"]
    if encoding is None:
        raise create_file_error(ImportErrorCode.UNREADABLE_FILE)
    text = content.decode(encoding)
    # The detector raises an exception on NUL, which is a row error later.
    sample = text[:DIALECT_SAMPLE_LENGTH].replace("\0", "")
    dialect = clevercsv.Detector().detect(sample, delimiters=CSV_DELIMITERS)
    delimiter = dialect.delimiter if dialect and dialect.delimiter else ","
    return Table(partial(read_csv_rows, text, delimiter))


def read_csv_rows(text: str, delimiter: str) -> Iterator[Row]:
    lines = io.StringIO(text, newline=None)
    # Without `strict`, an unclosed quote would silently merge the rows after it into one cell.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            if any(cells[limits.MAX_COLUMN_COUNT :]):
                raise create_file_error(ImportErrorCode.TOO_MANY_COLUMNS)
            if any(cells):
                yield row_number, list(cells[: limits.MAX_COLUMN_COUNT])
    except csv.Error as error:
        message = f"Row {row_number + 1} has an unbalanced quote or an oversized cell: {error}."
        raise ImportFileError(ImportErrorCode.MALFORMED_CSV, message, row_number + 1) from error


def open_workbook(content: bytes, sheet_name: str | None, output_path: Path) -> Table:
    zero_padding_width = 0
    if content.startswith(ZIP_SIGNATURE):
        try:
            with ZipFile(io.BytesIO(content)) as archive:
                check_uncompressed_size(archive)
                zero_padding_width = find_zero_padding_width(archive)
        except (BadZipFile, EOFError, RuntimeError, ValueError, zlib.error) as error:
            raise create_file_error(ImportErrorCode.UNREADABLE_FILE) from error
    run_workbook_process(content, sheet_name, output_path)
    with output_path.open("rb") as file:
        summary = pickle.load(file)
    read_rows = partial(read_workbook_rows, output_path)
    return Table(read_rows, summary["sheet_names"], summary["sheet_name"], zero_padding_width)


def check_uncompressed_size(archive: ZipFile) -> None:
    byte_count = sum(member.file_size for member in archive.infolist())
    if byte_count > limits.MAX_UNCOMPRESSED_WORKBOOK_BYTES:
        raise create_file_error(ImportErrorCode.WORKBOOK_TOO_LARGE)


def find_zero_padding_width(archive: ZipFile) -> int:
    if STYLES_PATH not in archive.namelist():
        return 0
    with archive.open(STYLES_PATH) as file:
        # Number formats are the first element of the styles.
        number_formats = ZERO_PADDING_PATTERN.findall(file.read(limits.MEBIBYTE))
    return max(map(len, number_formats), default=0)


def run_workbook_process(content: bytes, sheet_name: str | None, output_path: Path) -> None:
    memory_limit = str(limits.MAX_WORKBOOK_MEMORY_BYTES)
    max_row_count = limits.MAX_ROW_COUNT + limits.HEADER_SEARCH_ROW_COUNT
    try:
        with output_path.open("wb") as output_file:
            process = subprocess.run(
                # -P keeps the script's directory, with its `types` module, off the import path.
                [sys.executable, "-P", workbook_process.__file__, memory_limit],
                input=pickle.dumps((content, sheet_name, max_row_count, limits.MAX_COLUMN_COUNT)),
                stdout=output_file,
                timeout=limits.WORKBOOK_TIMEOUT_SECONDS,
            )
    except subprocess.TimeoutExpired as error:
        raise create_file_error(ImportErrorCode.WORKBOOK_TOO_LARGE) from error
    if process.returncode == -signal.SIGABRT:
        raise create_file_error(ImportErrorCode.WORKBOOK_TOO_LARGE)
    if process.returncode != 0:
        raise create_file_error(ImportErrorCode.UNREADABLE_FILE)


def read_workbook_rows(path: Path) -> Iterator[Row]:
    with path.open("rb") as file:
        # Raised here and not on opening, so that the result still lists the other sheets.
        if error_code := pickle.load(file)["error_code"]:
            raise create_file_error(ImportErrorCode(error_code))
        while file.peek(1):
            yield pickle.load(file)
