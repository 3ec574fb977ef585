"""Formats values as the spreadsheets of one locale read them."""

import re
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from zoneinfo import ZoneInfo

from babel.numbers import get_currency_precision

from fixlane.core.translation import Locale, translate_text
from fixlane.exports.escaping import escape_text

_LOOKS_GROUPED = re.compile(r"-?[1-9]\d{0,2}\.\d{3}")


@dataclass(frozen=True)
class ValueFormatter:
    locale: Locale
    currency: str

    def format_money(self, cents: int) -> str:
        return self._format_decimal(Decimal(cents).scaleb(-get_currency_precision(self.currency)))

    def format_value(self, value: object, time_zone: str) -> str:
        match value:
            case None:
                return ""
            case StrEnum():
                return translate_text(self.locale, f"exports.value_{value}")
            case str():
                return escape_text(value)
            case Decimal():
                return self._format_decimal(value.normalize())
            case datetime():
                return f"{value.astimezone(ZoneInfo(time_zone)):%Y-%m-%d %H:%M}"
            case int() | date():
                return str(value)
        raise TypeError(f"value has the unsupported type {type(value).__name__}.")

    def _format_decimal(self, number: Decimal) -> str:
        text = f"{number:f}"
        # An import refuses 1.234 as ambiguous and accepts 1.2340.
        if _LOOKS_GROUPED.fullmatch(text):
            text += "0"
        return text.replace(".", ",") if self.locale is Locale.BRAZILIAN_PORTUGUESE else text
