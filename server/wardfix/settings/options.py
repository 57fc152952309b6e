"""The time zones and currencies that a hospital can choose."""

from functools import cache
from zoneinfo import available_timezones

from babel.core import get_global
from babel.numbers import get_currency_name, get_territory_currencies


@cache
def list_time_zones() -> list[str]:
    # PostgreSQL reads a name without an area, such as CET, as a fixed offset.
    return sorted(name for name in available_timezones() if "/" in name or name == "UTC")


@cache
def get_currency_names() -> dict[str, str]:
    """Return the English names of the currencies in circulation, by ISO 4217 code."""
    codes = {
        code
        for territory in get_global("territory_currencies")
        for code in get_territory_currencies(territory)
    }
    return {code: get_currency_name(code, locale="en") for code in sorted(codes)}
