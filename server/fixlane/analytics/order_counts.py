"""The order figures of Home, from one pass over the active orders and those opened today."""

from dataclasses import dataclass
from datetime import datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import false, func
from sqlmodel import and_, col, or_
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.finance.local_dates import get_current_dates
from fixlane.models.orders import ACTIVE_STATUSES, ServiceOrder
from fixlane.orders.queries import build_attention_condition, select_visible_orders


@dataclass(frozen=True)
class OrderCounts:
    opened_today: int = 0
    active: int = 0
    stalled: int = 0
    late: int = 0
    unassigned: int = 0
    oldest_late_due_at: datetime | None = None
    oldest_unassigned_created_at: datetime | None = None


async def count_orders_by_store(
    session: AsyncSession, context: AuthContext
) -> dict[UUID, OrderCounts]:
    """Return an entry for each store of the request."""
    current_dates = get_current_dates(context)
    is_opened_today = or_(
        false(),
        *(
            and_(
                ServiceOrder.store_id == store.id,
                ServiceOrder.created_at
                >= datetime.combine(current_dates[store.id], time(), ZoneInfo(store.time_zone)),
            )
            for store in context.stores
        ),
    )
    is_active = col(ServiceOrder.status).in_(ACTIVE_STATUSES)
    is_late = build_attention_condition("late")
    is_unassigned = build_attention_condition("unassigned")
    statement = (
        select_visible_orders(context)
        .where(or_(is_opened_today, is_active))
        .with_only_columns(
            col(ServiceOrder.store_id),
            # In the order of the fields of `OrderCounts`.
            func.count().filter(is_opened_today),
            func.count().filter(is_active),
            func.count().filter(build_attention_condition("stalled")),
            func.count().filter(is_late),
            func.count().filter(is_unassigned),
            func.min(ServiceOrder.due_at).filter(is_late),
            func.min(ServiceOrder.created_at).filter(is_unassigned),
        )
        .group_by(col(ServiceOrder.store_id))
    )
    counts = dict.fromkeys(context.store_ids, OrderCounts())
    for store_id, *values in await session.execute(statement):
        counts[store_id] = OrderCounts(*values)
    return counts
