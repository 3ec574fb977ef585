"""Reads prices and quantities, with either decimal separator, and never guesses."""

import re
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from functools import cached_property

from babel.numbers import get_currency_precision, get_currency_symbol

from fixlane.imports.cells import Cell, NumberCell, check_cell_readable
from fixlane.imports.errors import InvalidCellError

QUANTITY_DECIMAL_PLACES = 3
_MAX_DIGIT_COUNT = 20


class DecimalSeparator(StrEnum):
    # Each number must have only one reading.
    AUTO = "auto"
    POINT = "point"
    COMMA = "comma"


def _compile_number_pattern(decimal_mark: str, group_mark: str) -> re.Pattern[str]:
    return re.compile(
        rf"""(?P<sign>[-+]?)
        (?P<integer>
            \d{{1,{_MAX_DIGIT_COUNT}}}
            | [1-9]\d{{0,2}}([{group_mark}\s]\d{{3}}){{1,6}}(?![eE])  # in groups of three
            | (?=[{decimal_mark}]\d)  # absent, as in .5
        )
        ([{decimal_mark}](?P<fraction>\d{{1,{_MAX_DIGIT_COUNT}}}))?
        (?P<exponent>[eE][-+]?\d{{1,2}})?""",
        re.VERBOSE,
    )


_PATTERNS = {
    DecimalSeparator.POINT: _compile_number_pattern(".", ","),
    DecimalSeparator.COMMA: _compile_number_pattern(",", "."),
}


@dataclass(frozen=True)
class NumberParser:
    currency: str
    decimal_separator: DecimalSeparator

    def parse_price_cents(self, cell: Cell) -> int:
        if isinstance(cell, str):
            cell = self._currency_pattern.sub("", cell.strip(), count=1)
        price = self._parse_number(cell, self._currency_decimal_places)
        return int(price.scaleb(self._currency_decimal_places))

    def parse_quantity(self, cell: Cell) -> Decimal:
        return self._parse_number(cell, QUANTITY_DECIMAL_PLACES)

    @cached_property
    def _currency_decimal_places(self) -> int:
        return get_currency_precision(self.currency)

    @cached_property
    def _currency_pattern(self) -> re.Pattern[str]:
        """Matches the company's currency, so that a price in another one is refused."""
        symbols = [get_currency_symbol(self.currency, locale) for locale in ("en", "pt_BR")]
        # Where the symbol is `CA$` or `R$`, people also write a bare `$`.
        bare_symbols = [symbol[-1] for symbol in symbols if not symbol[-1].isalpha()]
        choices = "|".join(map(re.escape, [self.currency, *symbols, *bare_symbols]))
        return re.compile(rf"^({choices})|({choices})$", re.IGNORECASE)

    def _parse_number(self, cell: Cell, decimal_places: int) -> Decimal:
        check_cell_readable(cell)
        number = cell.value if isinstance(cell, NumberCell) else self._parse_text(str(cell).strip())
        scaled_number = number.scaleb(decimal_places)
        if scaled_number != scaled_number.to_integral_value():
            raise InvalidCellError("too_many_decimals", decimal_places=decimal_places)
        return number

    def _parse_text(self, text: str) -> Decimal:
        if text.isdecimal() and len(text) <= _MAX_DIGIT_COUNT:
            return Decimal(text)
        readings = {
            separator: _convert_match(match)
            for separator, pattern in _PATTERNS.items()
            if (match := pattern.fullmatch(text))
        }
        if not readings:
            raise InvalidCellError("not_a_number")
        if self.decimal_separator is not DecimalSeparator.AUTO:
            if self.decimal_separator not in readings:
                raise InvalidCellError(f"not_decimal_{self.decimal_separator}")
            return readings[self.decimal_separator]
        if len(set(readings.values())) > 1:
            whole_number = re.sub(r"[.,]", "", text)
            raise InvalidCellError("ambiguous_number", whole=whole_number, decimal=f"{text}0")
        return next(iter(readings.values()))


def _convert_match(match: re.Match[str]) -> Decimal:
    integer = re.sub(r"\D", "", match["integer"])
    return Decimal(f"{match['sign']}{integer}.{match['fraction'] or ''}{match['exponent'] or ''}")
