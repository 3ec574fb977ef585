"""A link expires 30 days after its record closes."""

from datetime import datetime, timedelta

from fixlane.core.clock import get_current_time
from fixlane.models.orders import ServiceOrder
from fixlane.orders.rules import ACTIVE_STATUSES

LIFETIME_AFTER_CLOSE = timedelta(days=30)


def calculate_order_link_expiry(order: ServiceOrder) -> datetime | None:
    if order.status in ACTIVE_STATUSES:
        return None
    return order.status_changed_at + LIFETIME_AFTER_CLOSE


def is_expired(expires_at: datetime | None) -> bool:
    return expires_at is not None and expires_at <= get_current_time()
