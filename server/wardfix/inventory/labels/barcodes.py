"""Draws the two barcodes of a label. The space that each is given includes its quiet zone."""

from itertools import product

from reportlab.graphics.barcode.code128 import Code128
from reportlab.graphics.barcode.qrencoder import QRECI, QR8bitByte, QRCode, QRErrorCorrectLevel
from reportlab.lib.units import inch
from reportlab.pdfgen.canvas import Canvas

QR_QUIET_ZONE_MODULES = 4
UTF8_ECI_DESIGNATOR = 26
CODE128_QUIET_ZONE_MODULES = 10
# Whole numbers of dots at 600 dpi keep the bars even. Phones read narrower ones unreliably.
CODE128_MODULE_WIDTHS = [dot_count * inch / 600 for dot_count in (10, 8, 6, 5)]


def draw_qr_code(canvas: Canvas, text: str, left: float, top: float, size: float) -> None:
    code = QRCode(None, QRErrorCorrectLevel.M)
    if not text.isascii():
        code.addData(QRECI(UTF8_ECI_DESIGNATOR))
    code.addData(QR8bitByte(text))
    code.make()
    module_count = code.getModuleCount()
    module_size = size / (module_count + 2 * QR_QUIET_ZONE_MODULES)

    path = canvas.beginPath()
    for row_index, column_index in product(range(module_count), repeat=2):
        if code.isDark(row_index, column_index):
            path.rect(column_index, row_index, 1, 1)
    canvas.saveState()
    canvas.translate(left, top)
    canvas.scale(module_size, -module_size)
    canvas.translate(QR_QUIET_ZONE_MODULES, QR_QUIET_ZONE_MODULES)
    canvas.drawPath(path, stroke=0, fill=1)
    canvas.restoreState()


def create_code128(text: str, max_width: float, height: float) -> Code128 | None:
    """Return the widest symbol that fits, or None if `text` is too long or not printable ASCII."""
    if not (text.isascii() and text.isprintable()):
        return None
    for module_width in CODE128_MODULE_WIDTHS:
        quiet_zone = CODE128_QUIET_ZONE_MODULES * module_width
        symbol = Code128(
            text, barWidth=module_width, barHeight=height, lquiet=quiet_zone, rquiet=quiet_zone
        )
        if symbol.width <= max_width:
            return symbol
    return None
