"""Reads a CSV file as a table."""

import csv
import io
import re
from collections.abc import Iterator
from functools import partial
from itertools import filterfalse

import chardet
import clevercsv

from wardfix.inventory.importing import limits
from wardfix.inventory.importing.cells import quote_cell
from wardfix.inventory.importing.tables import Row, Table, create_file_error
from wardfix.inventory.importing.types import CodePage, ImportErrorCode, ImportFileError

DELIMITERS = [",", ";", "\t", "|"]
DIALECT_SAMPLE_LENGTH = 8192
UNICODE_ENCODINGS = ["utf-8", "utf-8-sig", "utf-16"]
# What spreadsheets save. With every encoding allowed, a short file often matches a rare one.
ENCODINGS = [*UNICODE_ENCODINGS, "gb18030", "big5", "cp932", "cp949", *CodePage]
# Some systems export HTML or XML under the name of a workbook.
MARKUP_PATTERN = re.compile(r"\s*<(\?xml|!doctype|html|table|meta|style|div)", re.IGNORECASE)
# Exporters write ="00417" or '00417 to stop a spreadsheet from dropping the zeros.
ESCAPED_TEXT_PATTERN = re.compile(r"""="(.*)"|'(\d+)""")


def open_csv(content: bytes, code_page: CodePage | None) -> Table:
    encoding = choose_encoding(content, code_page)
    try:
        text = content.decode(encoding)
    except UnicodeDecodeError as error:
        if encoding == code_page:
            raise create_file_error(ImportErrorCode.WRONG_CODE_PAGE) from error
        raise create_file_error(ImportErrorCode.UNREADABLE_FILE) from error
    if MARKUP_PATTERN.match(text):
        raise create_file_error(ImportErrorCode.UNREADABLE_FILE)
    table = Table(partial(read_csv_rows, text, detect_delimiter(text)))
    if code_page is None and encoding in list(CodePage):
        check_code_page(table, encoding)
    return table


def choose_encoding(content: bytes, code_page: CodePage | None) -> str:
    encoding = chardet.detect(
        content,
        max_bytes=limits.MAX_FILE_BYTES,
        include_encodings=ENCODINGS,
        no_match_encoding=None,
        compat_names=False,
    )["encoding"]
    if code_page and encoding not in UNICODE_ENCODINGS:
        return code_page
    if encoding is None:
        raise create_file_error(ImportErrorCode.UNREADABLE_FILE)
    return encoding


def detect_delimiter(text: str) -> str:
    # The detector raises an exception on NUL, which is a row error later.
    sample = text[:DIALECT_SAMPLE_LENGTH].replace("\0", "")
    dialect = clevercsv.Detector().detect(sample, delimiters=DELIMITERS)
    return str(dialect.delimiter) if dialect and dialect.delimiter else ","


def check_code_page(table: Table, detected_code_page: str) -> None:
    """Refuse a cell that reads differently in cp1252, which the detector can mistake for others."""
    for row_number, cells, _ in table.read_rows():
        for text in filterfalse(str.isascii, map(str, cells)):
            content = text.encode(detected_code_page)
            if content.decode(CodePage.WESTERN_EUROPEAN, errors="replace") != text:
                value = quote_cell(text)
                message = (
                    f"File is not UTF-8, so row {row_number} is ambiguous without codePage."
                    f" In {detected_code_page}, its value is {value!r}."
                )
                raise ImportFileError(
                    ImportErrorCode.AMBIGUOUS_CODE_PAGE, message, row_number, value
                )


def read_csv_rows(text: str, delimiter: str) -> Iterator[Row]:
    lines = io.StringIO(text, newline=None)
    # Without `strict`, an unclosed quote would silently merge the rows after it into one cell.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    has_escaped_text = ESCAPED_TEXT_PATTERN.search(text) is not None
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            if any(cells[limits.MAX_COLUMN_COUNT :]):
                raise create_file_error(ImportErrorCode.TOO_MANY_COLUMNS)
            del cells[limits.MAX_COLUMN_COUNT :]
            if any(cells):
                texts = map(unescape_text, cells) if has_escaped_text else cells
                yield Row(row_number, list(texts), row_spans={})
    except csv.Error as error:
        message = f"Row {row_number + 1} has an unbalanced quote or an oversized cell: {error}."
        raise ImportFileError(ImportErrorCode.MALFORMED_CSV, message, row_number + 1) from error


def unescape_text(cell: str) -> str:
    match = ESCAPED_TEXT_PATTERN.fullmatch(cell)
    return "".join(match.groups("")) if match else cell
