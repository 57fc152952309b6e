"""Reads one sheet of a workbook as a table."""

import io
import pickle
import re
import signal
import subprocess
import sys
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import BadZipFile, ZipFile

from wardfix.inventory.importing import limits, workbook_process
from wardfix.inventory.importing.tables import Row, Table, create_file_error
from wardfix.inventory.importing.types import ImportErrorCode

ZIP_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
STYLES_PATH = "xl/styles.xml"
ZERO_PADDING_PATTERN = re.compile(rb'formatCode="(00+)"')


def is_workbook(content: bytes) -> bool:
    return content.startswith((ZIP_SIGNATURE, XLS_SIGNATURE))


@contextmanager
def open_workbook(content: bytes, sheet_name: str | None) -> Iterator[Table]:
    zero_padding_width = 0
    if content.startswith(ZIP_SIGNATURE):
        try:
            with ZipFile(io.BytesIO(content)) as archive:
                check_uncompressed_size(archive)
                zero_padding_width = find_zero_padding_width(archive)
        except (BadZipFile, EOFError, RuntimeError, ValueError, zlib.error) as error:
            raise create_file_error(ImportErrorCode.UNREADABLE_FILE) from error
    with TemporaryDirectory() as directory:
        output_path = Path(directory) / "sheet.pickle"
        run_workbook_process(content, sheet_name, output_path)
        with output_path.open("rb") as file:
            summary = pickle.load(file)
        read_rows = partial(read_workbook_rows, output_path)
        yield Table(read_rows, summary["sheet_names"], summary["sheet_name"], zero_padding_width)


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
            yield Row(*pickle.load(file))
