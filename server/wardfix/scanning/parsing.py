"""Extracts the identifiers that a scanned code can carry. A URL is parsed and never opened."""

from urllib.parse import SplitResult, unquote, urlsplit

from biip import ParseConfig, ParseError
from biip.gs1_digital_link_uris import GS1DigitalLinkURI
from biip.gs1_element_strings import GS1ElementStrings
from biip.gs1_messages import GS1Message
from biip.upc import Upc

from wardfix.common.fields import UNSTORABLE_CHARACTER_PATTERN

# GS1 application identifiers.
PRODUCT_CODE_AI = "01"
SERIAL_NUMBER_AI = "21"
UPC_E_LENGTH = 8
# Labels print placeholder dates such as 000000, which must not hide the serial number.
GS1_CONFIG = ParseConfig(gs1_element_strings_verify_date=False)


def extract_gs1_serial_no(code: str) -> str | None:
    elements = parse_gs1_elements(code)
    # Any text that starts with "21" parses as one serial number element.
    is_gs1_label = len(elements) > 1 or code.startswith("(")
    serial_element = elements.get(ai=SERIAL_NUMBER_AI)
    return serial_element.value if serial_element and is_gs1_label else None


def extract_last_path_segment(code: str) -> str | None:
    """Return None for a product's GS1 Digital Link, whose segments name a model or a lot."""
    url = parse_url(code)
    if url is None:
        return None
    product_element = parse_gs1_elements(code).get(ai=PRODUCT_CODE_AI)
    if product_element and product_element.gtin:
        return None
    segment = unquote(url.path.rpartition("/")[2])
    return None if UNSTORABLE_CHARACTER_PATTERN.search(segment) else segment


def expand_upc_e(code: str) -> str | None:
    """Return the 12-digit form of a zero-suppressed UPC."""
    try:
        return Upc.parse(code).as_upc_a() if len(code) == UPC_E_LENGTH else None
    except ParseError:
        return None


def parse_gs1_elements(code: str) -> GS1ElementStrings:
    """Parse a Digital Link, a human-readable `(01)…` text or a raw message; empty for others."""
    try:
        if url := parse_url(code):
            return GS1DigitalLinkURI.parse(url.geturl(), config=GS1_CONFIG).element_strings
        if code.startswith("("):
            return GS1Message.parse_hri(code, config=GS1_CONFIG).element_strings
        return GS1Message.parse(code, config=GS1_CONFIG).element_strings
    except ParseError:
        return GS1ElementStrings()


def parse_url(code: str) -> SplitResult | None:
    """Return `code` as an absolute URL without trailing slashes, or None if it is not one."""
    try:
        url = urlsplit(code)
    except ValueError:
        return None
    return url._replace(path=url.path.rstrip("/")) if url.scheme and url.netloc else None
