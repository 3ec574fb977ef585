"""A link expires 30 days after its record closes."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from fixlane.core.clock import get_current_time
from fixlane.models.orders import ACTIVE_STATUSES, ServiceOrder
from fixlane.models.quotes import Quote
from fixlane.quotes.rules import UNDECIDED_STATUSES

LIFETIME_AFTER_CLOSE = timedelta(days=30)


def calculate_order_link_expiry(order: ServiceOrder) -> datetime | None:
    if order.status in ACTIVE_STATUSES:
        return None
    return order.status_changed_at + LIFETIME_AFTER_CLOSE


def calculate_quote_link_expiry(
    quote: Quote, order: ServiceOrder | None, time_zone: str
) -> datetime | None:
    """`order` is the order that received the quote's items. The link then follows that order."""
    if order is not None:
        return calculate_order_link_expiry(order)
    if quote.status in UNDECIDED_STATUSES:
        day_after_validity = quote.valid_until + timedelta(days=1)
        closed_at = datetime.combine(day_after_validity, time.min, ZoneInfo(time_zone))
        return closed_at + LIFETIME_AFTER_CLOSE
    return quote.status_changed_at + LIFETIME_AFTER_CLOSE


def is_expired(expires_at: datetime | None) -> bool:
    return expires_at is not None and expires_at <= get_current_time()
