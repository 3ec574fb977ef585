"""Line rounding. `src/domain/money.ts` has the same rule; `rule-cases.json` tests both."""

from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal
from typing import Protocol

MAX_CENTS = 99_999_999_999


class PricedLine(Protocol):
    qty: Decimal
    unit_price_cents: int


def calculate_line_total(qty: Decimal, unit_price_cents: int) -> int:
    """Round half away from zero, which is what `decimal.ROUND_HALF_UP` does."""
    return int((qty * unit_price_cents).to_integral_value(ROUND_HALF_UP))


def calculate_total(lines: Iterable[PricedLine]) -> int:
    return sum(calculate_line_total(line.qty, line.unit_price_cents) for line in lines)
