"""Draws the demo's images: scanned forms, a device that shows an alarm, and a rusted frame."""

import math
from collections.abc import Mapping
from functools import cache
from random import Random
from textwrap import fill
from typing import NamedTuple

from PIL import Image, ImageDraw, ImageFilter, ImageFont, ImageOps

PAGE_SIZE = (840, 1188)
PAGE_LEFT, PAGE_RIGHT = 76, 764
TEXT_COLOR, LABEL_COLOR, RULE_COLOR = "#23262b", "#666b73", "#c4c4bd"
PEN_COLOR, STAMP_COLOR = "#24409a", "#b8433c"
PHOTO_SIZE = (1280, 960)
SCREEN_BOX = (230, 190, 890, 680)
WAVEFORM_COLORS = ("#5fe08b", "#f3d35b", "#62c8f2")
RUST_COLORS = ("#b8743a", "#9a5226", "#7a3b1c", "#5c2c17")

get_font = cache(ImageFont.load_default)


class FormPage(NamedTuple):
    title: str
    body: str
    stamp_text: str


def draw_form(random: Random, issuer: str, page: FormPage, rows: Mapping[str, str]) -> Image.Image:
    image = Image.new("RGB", PAGE_SIZE, random.choice(["#fbfaf5", "#f7f6f2", "#fdfcf9"]))
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((PAGE_LEFT, 70, PAGE_LEFT + 54, 124), 8, "#33506e")
    draw.text((PAGE_LEFT + 27, 97), issuer[0], "white", get_font(34), anchor="mm")
    draw.text((PAGE_LEFT + 72, 97), issuer, TEXT_COLOR, get_font(27), anchor="lm")
    draw.line((PAGE_LEFT, 150, PAGE_RIGHT, 150), TEXT_COLOR, 3)
    draw.text((PAGE_LEFT, 190), page.title, TEXT_COLOR, get_font(40), stroke_width=0.6)

    table_bottom = draw_table(draw, rows, top=275)
    body = fill(page.body, width=68)
    draw.text((PAGE_LEFT, table_bottom + 40), body, TEXT_COLOR, get_font(20), spacing=11)
    draw_signature(random, draw, baseline=1050)
    stamp_mask = draw_stamp_mask(page.stamp_text).rotate(
        random.uniform(-14, 14), Image.Resampling.BILINEAR, expand=True
    )
    image.paste(STAMP_COLOR, (470, 950), stamp_mask)
    return image


def draw_table(draw: ImageDraw.ImageDraw, rows: Mapping[str, str], top: int) -> int:
    """Return the y coordinate of the table's bottom edge."""
    row_height = 50
    for label, value in rows.items():
        middle = top + row_height / 2
        draw.rectangle((PAGE_LEFT, top, PAGE_RIGHT, top + row_height), outline=RULE_COLOR)
        draw.rectangle((PAGE_LEFT, top, PAGE_LEFT + 220, top + row_height), "#ecebe5", RULE_COLOR)
        draw.text((PAGE_LEFT + 16, middle), label, LABEL_COLOR, get_font(19), anchor="lm")
        draw.text((PAGE_LEFT + 238, middle), value, TEXT_COLOR, get_font(21), anchor="lm")
        top += row_height
    return top


def draw_signature(random: Random, draw: ImageDraw.ImageDraw, baseline: int) -> None:
    frequency = random.uniform(0.26, 0.38)
    points = [
        (
            PAGE_LEFT + 30 + step * 1.5 + 14 * math.cos(step * frequency),
            baseline - 34 + (30 - step / 6) * math.sin(step * frequency) * math.cos(step / 19),
        )
        for step in range(140)
    ]
    draw.line(points, PEN_COLOR, 2)
    draw.line((PAGE_LEFT, baseline, PAGE_LEFT + 300, baseline), LABEL_COLOR)
    draw.text((PAGE_LEFT, baseline + 10), "Authorised signature", LABEL_COLOR, get_font(17))


def draw_stamp_mask(text: str) -> Image.Image:
    mask = Image.new("L", (270, 90))
    draw = ImageDraw.Draw(mask)
    draw.rounded_rectangle((2, 2, 267, 87), 12, outline=190, width=5)
    draw.text((135, 45), text, 190, get_font(40), anchor="mm", stroke_width=1)
    return mask


def draw_device_photo(device_label: str, alarm_text: str) -> Image.Image:
    image = ImageOps.colorize(Image.linear_gradient("L").resize(PHOTO_SIZE), "#c3d2d4", "#87999e")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 300, PHOTO_SIZE[0], 360), "#e4e7e6")
    draw.rounded_rectangle((190, 170, 1150, 850), 60, "#5d6a6e")
    image = image.filter(ImageFilter.BoxBlur(18))

    draw = ImageDraw.Draw(image)
    draw.rectangle((570, 780, 710, PHOTO_SIZE[1]), "#b4b9bd")
    draw.rounded_rectangle((170, 130, 1110, 810), 48, "#eceeed", "#c3c8ca", 5)
    draw.text((236, 745), device_label, "#5a6670", get_font(36), anchor="lm")
    for index, color in enumerate(["#e8b931", "#cfd5d8", "#cfd5d8", "#4c9f70"]):
        top = 200 + index * 80
        draw.rounded_rectangle((940, top, 1060, top + 54), 14, color, "#aab1b5", 2)
    draw.ellipse((930, 550, 1070, 690), "#3d6f9e", "#c3c8ca", 12)
    draw_alarm_screen(draw, alarm_text)
    return tilt_photo(image, -2.5, (40, 30, 1240, 930))


def draw_screen_close_up(device_photo: Image.Image) -> Image.Image:
    return tilt_photo(device_photo, 6, (140, 130, 900, 700))


def draw_alarm_screen(draw: ImageDraw.ImageDraw, alarm_text: str) -> None:
    left, top, right, _bottom = SCREEN_BOX
    draw.rounded_rectangle(SCREEN_BOX, 14, "#0e141b", "#2a3138", 10)
    draw.rectangle((left + 20, top + 20, right - 20, top + 100), "#cf2f28")
    draw.text(((left + right) / 2, top + 60), alarm_text, "white", get_font(40), anchor="mm")
    for index, color in enumerate(WAVEFORM_COLORS):
        baseline = top + 195 + index * 120
        points = [
            (x, baseline - 62 * max(0, math.sin(x / 22 + index)) ** (1 + 3 * index))
            for x in range(left + 36, right - 36, 2)
        ]
        draw.line((left + 36, baseline + 22, right - 36, baseline + 22), "#26303a", 2)
        draw.line(points, color, 4)


def draw_rusted_frame_photo(random: Random) -> Image.Image:
    image = ImageOps.colorize(Image.linear_gradient("L").resize(PHOTO_SIZE), "#b9c8c9", "#6f8085")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((450, 250, 1400, 480), 70, "#3f6f9f", "#345c85", 6)
    draw.rounded_rectangle((480, 140, 900, 260), 60, "#f4f5f3", "#d5d9d9", 4)
    for tube_box in [(380, 480, 1400, 600), (310, 60, 440, 790)]:
        draw.rounded_rectangle(tube_box, 34, "#e6e5dc", "#b9bab2", 6)
    draw.ellipse((300, 770, 450, 920), "#9aa1a6", "#2f3439", 34)
    for _ in range(900):
        along, across = abs(random.gauss(0, 130)), random.triangular(-52, 52)
        on_rail = (400 + along * 1.4, 540 + across)
        on_post = (375 + across, 540 + random.choice([-1, 0.5]) * along)
        center = random.choice([on_rail, on_post])
        draw.circle(
            center,
            random.uniform(2, max(4, 20 - along / 16)),
            random.choice(RUST_COLORS),
        )
    crack = [(462, 484), (444, 516), (470, 540), (448, 568), (466, 598)]
    draw.line(crack, "#1d120c", 16, "curve")
    return tilt_photo(image.filter(ImageFilter.BoxBlur(1)), 3, (40, 40, 1240, 920))


def tilt_photo(
    image: Image.Image, angle_degrees: float, crop_box: tuple[int, int, int, int]
) -> Image.Image:
    return image.rotate(angle_degrees, Image.Resampling.BILINEAR).crop(crop_box)
