"""Sends tables as an XLSX download."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from tempfile import TemporaryDirectory, TemporaryFile

import gevent
from flask import Response, send_file
from xlsxwriter import Workbook

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
# The OpenAPI schema of a download: `response(200, BINARY_SCHEMA, content_type=XLSX_MEDIA_TYPE)`.
BINARY_SCHEMA = {"type": "string", "format": "binary"}

CellValue = str | int | Decimal | date | None
NUMBER_FORMATS = {
    str: "@",
    int: "0",
    Decimal: "#,##0.00",
    date: "yyyy-mm-dd",
    datetime: "yyyy-mm-dd hh:mm",
}


@dataclass(frozen=True)
class SheetColumn:
    title: str
    width: int = 18


@dataclass(frozen=True)
class Sheet:
    name: str
    columns: Sequence[SheetColumn]
    rows: Iterable[Iterable[CellValue]]


def send_workbook(sheets: Iterable[Sheet], file_name: str) -> Response:
    """Memory use is constant in the row count when `Sheet.rows` is an iterator."""
    file = TemporaryFile()  # noqa: SIM115 (the response closes it)
    with TemporaryDirectory() as row_directory:
        workbook = Workbook(file, {"constant_memory": True, "tmpdir": row_directory})
        for sheet in sheets:
            write_sheet(workbook, sheet)
        # Compression runs in a native thread because it would block a gevent worker.
        gevent.get_hub().threadpool.apply(workbook.close)
    file.seek(0)
    return send_file(file, XLSX_MEDIA_TYPE, as_attachment=True, download_name=file_name)


def write_sheet(workbook: Workbook, sheet: Sheet) -> None:
    worksheet = workbook.add_worksheet(sheet.name)
    worksheet.freeze_panes(1, 0)
    header_format = workbook.add_format({"bold": True, "bottom": 1})
    for column_index, column in enumerate(sheet.columns):
        worksheet.set_column(column_index, column_index, column.width)
        worksheet.write_string(0, column_index, column.title, header_format)

    formats = {
        value_type: workbook.add_format({"num_format": number_format})
        for value_type, number_format in NUMBER_FORMATS.items()
    }
    for row_index, row in enumerate(sheet.rows, start=1):
        for column_index, value in enumerate(row):
            if isinstance(value, str):
                # Unlike `write`, `write_string` never turns text into a formula or a link.
                worksheet.write_string(row_index, column_index, value, formats[str])
            elif value is not None:
                worksheet.write(row_index, column_index, value, formats[type(value)])
        # Unlike `gevent.sleep()`, this polls the sockets of the worker's other requests each time.
        gevent.idle()
