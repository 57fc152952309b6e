"""The dimensions of the supported label sheets, in points."""

from dataclasses import dataclass
from enum import StrEnum

from reportlab.lib.pagesizes import A4, LETTER
from reportlab.lib.units import inch, mm


class PaperSize(StrEnum):
    A4 = "a4"
    LETTER = "letter"


@dataclass(frozen=True)
class LabelStock:
    """A grid of labels, centred on the page, with no gap between rows."""

    page_size: tuple[float, float]
    column_count: int
    row_count: int
    label_width: float
    label_height: float
    column_gap: float

    @property
    def labels_per_page(self) -> int:
        return self.column_count * self.row_count

    def get_label_origin(self, index: int) -> tuple[float, float]:
        """Return the bottom left corner of the label at `index`, counted row by row."""
        page_width, page_height = self.page_size
        column_pitch = self.label_width + self.column_gap
        left = (page_width - self.column_count * column_pitch + self.column_gap) / 2
        top = (page_height + self.row_count * self.label_height) / 2
        row_index, column_index = divmod(index, self.column_count)
        return left + column_index * column_pitch, top - (row_index + 1) * self.label_height


LABEL_STOCKS = {
    PaperSize.A4: LabelStock(A4, 3, 7, 63.5 * mm, 38.1 * mm, 2.54 * mm),  # Avery L7160
    PaperSize.LETTER: LabelStock(LETTER, 3, 10, 2.625 * inch, inch, 0.125 * inch),  # Avery 5160
}
