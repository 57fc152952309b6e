"""Fits users' text into a box. An ellipsis marks whatever cannot be printed."""

import re
import unicodedata
from bisect import bisect_right
from functools import cache
from itertools import accumulate, groupby
from pathlib import Path
from typing import NamedTuple

from reportlab.pdfbase.cidfonts import UnicodeCIDFont
from reportlab.pdfbase.pdfmetrics import registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

ELLIPSIS = "…"
LINE_HEIGHT_RATIO = 1.2
MIN_FONT_SIZE = 6
# Text shrinks to this size before a word is split across lines.
MAX_SPLIT_FONT_SIZE = 7

# Embedded in the PDF. It covers Latin, Greek and Cyrillic.
MAIN_FONT = TTFont("Inter-SemiBold", Path(__file__).parent / "fonts" / "Inter-SemiBold.ttf")
# The PDF viewer supplies these. Each codec's repertoire approximates its font's.
CJK_FONT_CODECS = {"STSong-Light": "gbk", "HeiseiKakuGo-W5": "cp932", "HYGothic-Medium": "cp949"}

registerFont(MAIN_FONT)
for cjk_font_name in CJK_FONT_CODECS:
    registerFont(UnicodeCIDFont(cjk_font_name))


class TextBlock(NamedTuple):
    lines: list[str]
    font_size: int

    @property
    def height(self) -> float:
        return len(self.lines) * self.font_size * LINE_HEIGHT_RATIO


def fit_text(text: str, width: float, height: float, max_font_size: int) -> TextBlock:
    """Return `text` in the largest font size that fits, or truncated in the smallest."""
    text = replace_unprintable_characters(text)
    for font_size in range(max_font_size, MIN_FONT_SIZE - 1, -1):
        block = TextBlock(wrap_text(text, width / font_size), font_size)
        has_split_word = " ".join(block.lines) != text
        if block.height <= height and (font_size <= MAX_SPLIT_FONT_SIZE or not has_split_word):
            return block
    line_count = int(height / (MIN_FONT_SIZE * LINE_HEIGHT_RATIO))
    lines = wrap_text(text, width / MIN_FONT_SIZE - measure_character(ELLIPSIS))[:line_count]
    return TextBlock([*lines[:-1], lines[-1] + ELLIPSIS], MIN_FONT_SIZE)


def draw_text(canvas: Canvas, block: TextBlock, left: float, top: float) -> None:
    text_object = canvas.beginText(left, top - block.font_size)
    for line in block.lines:
        for font_name, characters in groupby(line, find_font):
            text_object.setFont(
                str(font_name), block.font_size, block.font_size * LINE_HEIGHT_RATIO
            )
            text_object.textOut("".join(characters))
        text_object.textLine()
    canvas.drawText(text_object)


def replace_unprintable_characters(text: str) -> str:
    text = " ".join(unicodedata.normalize("NFC", text).split())
    text = "".join(character if find_font(character) else ELLIPSIS for character in text)
    return re.sub(f"{ELLIPSIS}( ?{ELLIPSIS})+", ELLIPSIS, text)


def wrap_text(text: str, width_in_ems: float) -> list[str]:
    """Break lines at a space, or inside a word that is wider than the line."""
    lines = []
    while text:
        offsets = list(accumulate(map(measure_character, text)))
        length = max(bisect_right(offsets, width_in_ems), 1)
        if length < len(text) and " " in text[: length + 1]:
            length = text.rindex(" ", 0, length + 1)
        lines.append(text[:length])
        text = text[length:].lstrip()
    return lines


@cache
def measure_character(character: str) -> float:
    return stringWidth(character, str(find_font(character)), 1)


@cache
def find_font(character: str) -> str | None:
    if ord(character) in MAIN_FONT.face.charToGlyph:
        return MAIN_FONT.fontName
    for font_name, codec in CJK_FONT_CODECS.items():
        if character.isprintable() and character.encode(codec, errors="ignore"):
            return font_name
    return None
