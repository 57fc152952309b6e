"""The time zones and currencies that a hospital can choose."""

from functools import cache
from importlib.resources import files
from zoneinfo import available_timezones

from babel.core import get_global
from babel.numbers import get_currency_name, get_territory_currencies


@cache
def list_accepted_time_zones() -> set[str]:
    # Some names without an area, such as EST, silently ignore daylight saving time.
    return {name for name in available_timezones() if "/" in name or name == "UTC"}


@cache
def list_canonical_time_zones() -> list[str]:
    """Return each country's time zones, without aliases such as US/Alaska."""
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    return sorted(["UTC", *(line.split("\t")[2] for line in lines if not line.startswith("#"))])


@cache
def get_currency_names() -> dict[str, str]:
    """Return the English names of the currencies in circulation, by ISO 4217 code."""
    codes = {
        code
        for territory in get_global("territory_currencies")
        for code in get_territory_currencies(territory)
    }
    return {code: get_currency_name(code, locale="en") for code in sorted(codes)}
