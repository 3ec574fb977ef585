"""The currencies and time zones that a company can choose."""

from functools import cache
from zoneinfo import available_timezones

from babel.core import get_global
from babel.numbers import get_territory_currencies


@cache
def list_currencies() -> list[str]:
    """Return the ISO 4217 codes that are legal tender somewhere."""
    territories = get_global("territory_currencies")
    return sorted({code for name in territories for code in get_territory_currencies(name)})


@cache
def list_time_zones() -> list[str]:
    """Return UTC and the IANA zones that are named after a location."""
    names = (name for name in available_timezones() if "/" in name and not name.startswith("Etc/"))
    return [*sorted(names), "UTC"]


def validate_currency(code: str) -> str:
    if code not in list_currencies():
        raise ValueError(f"{code} is not a current ISO 4217 currency code")
    return code


def validate_time_zone(name: str) -> str:
    if name not in list_time_zones():
        raise ValueError(f"{name} is not an IANA time zone")
    return name
