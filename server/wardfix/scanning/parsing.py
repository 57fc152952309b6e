"""Extracts the identifiers that a scanned code can carry. A URL is parsed and never opened."""

import re
from urllib.parse import unquote, urlsplit

from wardfix.common.fields import UNSTORABLE_CHARACTER_PATTERN

# A GS1 element is an application identifier and its value. No other identifier starts with 21.
SERIAL_NUMBER_IDENTIFIER = "21"
# GS1 fixes some elements' lengths by their first two digits. The others end at a group separator.
RAW_ELEMENT_PATTERN = re.compile(
    r"00\d{18}|0[1-3]\d{14}|1[1-9]\d{6}|20\d{2}|3[1-6]\d{8}|41\d{14}|[^\x1d]+", re.ASCII
)
BRACKETED_ELEMENT_PATTERN = re.compile(r"\((\d{2,4})\)([^(]*)", re.ASCII)
# The path of a product's GS1 Digital Link: its GTIN, then pairs of identifier and value.
PRODUCT_PATH_PATTERN = re.compile(r"/01/(?:\d{8}|\d{12,14})(?:/(\d{2,4})/[^/]+)*$", re.ASCII)
UPC_E_PATTERN = re.compile(r"([01])(\d{5})(\d)(\d)", re.ASCII)


def extract_gs1_serial_no(code: str) -> str | None:
    """Read a Digital Link, a human-readable `(01)…` text or a raw message."""
    path = parse_url_path(code)
    if product_match := PRODUCT_PATH_PATTERN.search(path):
        # The serial number is always the last pair.
        return decode_last_segment(path) if product_match[1] == SERIAL_NUMBER_IDENTIFIER else None
    for element in split_gs1_elements(code):
        if element.startswith(SERIAL_NUMBER_IDENTIFIER):
            return element.removeprefix(SERIAL_NUMBER_IDENTIFIER).strip()
    return None


def split_gs1_elements(code: str) -> list[str]:
    if code.startswith("("):
        return [identifier + value for identifier, value in BRACKETED_ELEMENT_PATTERN.findall(code)]
    elements = RAW_ELEMENT_PATTERN.findall(code)
    # Any text is one element, so a label needs two.
    return elements if len(elements) > 1 else []


def extract_last_path_segment(code: str) -> str | None:
    """Return None for a product's Digital Link, whose segments name a model or a lot."""
    path = parse_url_path(code)
    return None if PRODUCT_PATH_PATTERN.search(path) else decode_last_segment(path)


def decode_last_segment(path: str) -> str | None:
    segment = unquote(path.rpartition("/")[2])
    return segment if segment and not UNSTORABLE_CHARACTER_PATTERN.search(segment) else None


def parse_url_path(code: str) -> str:
    """Return the path without trailing slashes, or "" if `code` is not an absolute URL."""
    try:
        url = urlsplit(code)
    except ValueError:
        return ""
    return url.path.rstrip("/") if url.scheme and url.netloc else ""


def expand_upc_e(code: str) -> str | None:
    """Return the 12-digit form of a UPC-E, whose seventh digit says where zeros were left out."""
    upc_match = UPC_E_PATTERN.fullmatch(code)
    if upc_match is None:
        return None
    number_system, digits, rule, check_digit = upc_match.groups()
    if rule in "012":
        expanded_digits = f"{digits[:2]}{rule}0000{digits[2:]}"
    elif rule in "34":
        expanded_digits = f"{digits[: int(rule)]}00000{digits[int(rule) :]}"
    else:
        expanded_digits = f"{digits}0000{rule}"
    return number_system + expanded_digits + check_digit
