"""The expiry and the total of a quote."""

from collections.abc import Iterable

from fixlane.core.clock import get_current_time, get_local_date
from fixlane.core.errors import InvalidFieldError
from fixlane.core.money import PricedLine
from fixlane.models.quotes import Quote, QuoteStatus
from fixlane.quotes.schemas import QuoteSummary
from fixlane.stock.line_items import calculate_valid_total

UNDECIDED_STATUSES = (QuoteStatus.DRAFT, QuoteStatus.SENT)


def get_quote_status(quote: Quote | QuoteSummary, time_zone: str) -> QuoteStatus:
    """Return the status to display. `time_zone` is that of the quote's store."""
    is_past_validity = quote.valid_until < get_local_date(get_current_time(), time_zone)
    if quote.status in UNDECIDED_STATUSES and is_past_validity:
        return QuoteStatus.EXPIRED
    return quote.status


def calculate_quote_total(items: Iterable[PricedLine], discount_cents: int) -> int:
    subtotal_cents = calculate_valid_total(items)
    if discount_cents > subtotal_cents:
        detail = f"discountCents {discount_cents} exceeds the subtotal of {subtotal_cents} cents."
        raise InvalidFieldError("discountCents", "discount_exceeds_subtotal", detail)
    return subtotal_cents - discount_cents
