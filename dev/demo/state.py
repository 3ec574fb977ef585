"""What the demo loaders share: the session, the team and the records created so far."""

from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext, StoreScope
from fixlane.clients.schemas import ClientDetail
from fixlane.core.clock import get_current_time
from fixlane.core.settings import Settings
from fixlane.models.companies import Store, User
from fixlane.orders.schemas import OrderDetail
from fixlane.stock.schemas import ProductRead

TIME_ZONE = "America/New_York"


@dataclass
class DemoState:
    session: AsyncSession
    settings: Settings
    stores: list[Store]
    # Keyed by the lowercase first name.
    users: dict[str, User]
    random: Random = field(default_factory=lambda: Random(7))
    products_by_sku: dict[str, ProductRead] = field(default_factory=dict)
    clients: list[ClientDetail] = field(default_factory=list)
    orders: list[OrderDetail] = field(default_factory=list)

    def create_context(self, first_name: str, store_id: UUID) -> AuthContext:
        user = self.users[first_name]
        return AuthContext(
            user_id=user.id,
            company_id=user.company_id,
            role=user.role,
            accessible_stores=tuple(StoreScope(store.id, TIME_ZONE) for store in self.stores),
            store_selection=str(store_id),
        )


def get_local_time(day_offset: int, hour: float) -> datetime:
    """Return `hour` o'clock, store time, `day_offset` days from today."""
    zone = ZoneInfo(TIME_ZONE)
    day = get_current_time().astimezone(zone).date() + timedelta(days=day_offset)
    return datetime.combine(day, time(), zone) + timedelta(hours=hour)
