"""Lays asset labels out on the pages of a PDF."""

from collections.abc import Iterable
from io import BytesIO
from typing import NamedTuple

import gevent
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas

from wardfix.inventory.labels.barcodes import create_code128, draw_qr_code
from wardfix.inventory.labels.stock import LabelStock
from wardfix.inventory.labels.text import draw_text, fit_text

# Allows for a printer that feeds the sheet slightly off position.
LABEL_MARGIN = 1.5 * mm
TEXT_PADDING = 1.5 * mm
CODE128_HEIGHT_RATIO = 0.25
ASSET_NO_FONT_SIZE = 13
NAME_FONT_SIZE = 9
MAX_ASSET_NO_HEIGHT_RATIO = 0.7
# Lets the worker's other requests run. With 0, gevent polls their sockets only every 50 labels.
YIELD_SECONDS = 0.001


class Label(NamedTuple):
    asset_no: str
    name: str


def render_label_sheets(labels: Iterable[Label], stock: LabelStock, start_index: int) -> BytesIO:
    file = BytesIO()
    canvas = Canvas(file, pagesize=stock.page_size)
    canvas.setTitle("Asset labels")
    canvas.setViewerPreference("PrintScaling", "None")
    for index, label in enumerate(labels, start=start_index):
        index_on_page = index % stock.labels_per_page
        if index_on_page == 0 and index > start_index:
            canvas.showPage()
        canvas.saveState()
        canvas.translate(*stock.get_label_origin(index_on_page))
        draw_label(canvas, label, stock.label_width, stock.label_height)
        canvas.restoreState()
        gevent.sleep(YIELD_SECONDS)
    # Compression runs in a native thread because it would block a gevent worker.
    gevent.get_hub().threadpool.apply(canvas.save)
    file.seek(0)
    return file


def draw_label(canvas: Canvas, label: Label, width: float, height: float) -> None:
    """Draw the QR code with the text beside it, above the Code 128 symbol if one is possible."""
    top = height - LABEL_MARGIN
    qr_size = height - 2 * LABEL_MARGIN
    code128_height = height * CODE128_HEIGHT_RATIO
    if symbol := create_code128(label.asset_no, width - 2 * LABEL_MARGIN, code128_height):
        symbol.drawOn(canvas, (width - symbol.width) / 2, LABEL_MARGIN)
        qr_size -= code128_height
    draw_qr_code(canvas, label.asset_no, LABEL_MARGIN, top, qr_size)

    text_left = LABEL_MARGIN + qr_size
    text_top = top - TEXT_PADDING
    text_width = width - text_left - LABEL_MARGIN - TEXT_PADDING
    text_height = qr_size - 2 * TEXT_PADDING
    asset_no = fit_text(
        label.asset_no, text_width, text_height * MAX_ASSET_NO_HEIGHT_RATIO, ASSET_NO_FONT_SIZE
    )
    name = fit_text(label.name, text_width, text_height - asset_no.height, NAME_FONT_SIZE)
    draw_text(canvas, asset_no, text_left, text_top)
    draw_text(canvas, name, text_left, text_top - asset_no.height)
