"""The (value, text) options of the forms' select fields."""

from babel.numbers import get_currency_name

from fixlane.companies.regions import list_currencies, list_time_zones
from fixlane.core.translation import Locale
from fixlane.web.rendering import get_babel_locale

Options = list[tuple[str, str]]

LANGUAGE_OPTIONS: Options = [
    (Locale.ENGLISH, "English"),
    (Locale.BRAZILIAN_PORTUGUESE, "Português (Brasil)"),
]


def list_currency_options(locale: Locale) -> Options:
    return [
        (code, f"{code} · {get_currency_name(code, locale=get_babel_locale(locale))}")
        for code in list_currencies()
    ]


def list_time_zone_options() -> Options:
    """The city comes first, so that typing its name in the select field finds it."""
    return sorted(((name, format_time_zone(name)) for name in list_time_zones()), key=_get_text)


def format_time_zone(name: str) -> str:
    region, _, city = name.replace("_", " ").rpartition("/")
    return f"{city} ({region})" if region else city


def _get_text(option: tuple[str, str]) -> str:
    return option[1]
