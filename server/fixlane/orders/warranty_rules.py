"""The warranty period of a delivered order."""

from datetime import date, datetime, timedelta
from typing import Protocol

from fixlane.core.clock import get_local_date
from fixlane.models.companies import Store
from fixlane.models.orders import OrderStatus, ServiceOrder
from fixlane.orders.schemas import OrderSummary


class WarrantyTerms(Protocol):
    """The columns of a store that define its warranty."""

    @property
    def warranty_days(self) -> int: ...

    @property
    def time_zone(self) -> str: ...


def calculate_warranty_until(
    order: ServiceOrder | OrderSummary, store: WarrantyTerms
) -> date | None:
    """Return the last covered day in the store's time zone, or None if there is no warranty."""
    if order.status != OrderStatus.DELIVERED or store.warranty_days == 0:
        return None
    # `delivered` is final, so `status_changed_at` is the time of delivery.
    delivery_date = get_local_date(order.status_changed_at, store.time_zone)
    return delivery_date + timedelta(days=store.warranty_days)


def is_under_warranty(order: ServiceOrder, store: Store, instant: datetime) -> bool:
    warranty_until = calculate_warranty_until(order, store)
    return warranty_until is not None and get_local_date(instant, store.time_zone) <= warranty_until
