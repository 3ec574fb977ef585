"""The warranty period of a delivered order."""

from datetime import date, datetime, timedelta

from fixlane.core.clock import get_local_date
from fixlane.models.companies import Store
from fixlane.models.orders import ServiceOrder


def calculate_warranty_until(store: Store, delivered_at: datetime) -> date | None:
    """Return the last covered day in the store's time zone, or None if there is no warranty."""
    if store.warranty_days == 0:
        return None
    return get_local_date(delivered_at, store.time_zone) + timedelta(days=store.warranty_days)


def is_under_warranty(order: ServiceOrder, store: Store, instant: datetime) -> bool:
    local_date = get_local_date(instant, store.time_zone)
    return order.warranty_until is not None and local_date <= order.warranty_until
