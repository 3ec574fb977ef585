"""Low-stock alerts. An alert notifies once, when it opens."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import USER_HAS_STORE_ACCESS
from fixlane.core.clock import get_current_time
from fixlane.models.companies import Role, Store, User
from fixlane.models.notifications import NotificationKind
from fixlane.models.stock import StockBalance
from fixlane.notifications.schemas import NotificationDetails
from fixlane.notifications.service import notify_users
from fixlane.stock.balances import LockedBalance
from fixlane.stock.schemas import StockLevel

_RECIPIENT_ROLES = (Role.OWNER, Role.MANAGER)


def update_alert(balance: LockedBalance) -> bool:
    """Open or close the alert of `balance` to match its quantity. Return True if it opened."""
    is_open = balance.alert_opened_at is not None
    if balance.is_low == is_open:
        return False
    balance.alert_opened_at = get_current_time() if balance.is_low else None
    balance.is_modified = True
    return balance.is_low


async def close_alerts(session: AsyncSession, product_ids: Collection[UUID]) -> None:
    """Call when `min_qty` changes, with the products locked FOR UPDATE."""
    await session.exec(
        update(StockBalance)
        .where(col(StockBalance.product_id).in_(product_ids))
        .values(alert_opened_at=None)
    )


async def notify_low_stock(session: AsyncSession, levels: Sequence[StockLevel]) -> None:
    statement = (
        select(Store.id, User.id)
        .join(User, USER_HAS_STORE_ACCESS)
        .where(
            col(Store.id).in_({level.store_id for level in levels}),
            col(User.role).in_(_RECIPIENT_ROLES),
            col(User.is_active),
        )
    )
    user_ids_by_store: defaultdict[UUID, list[UUID]] = defaultdict(list)
    for store_id, user_id in await session.exec(statement):
        user_ids_by_store[store_id].append(user_id)
    for level in levels:
        notify_users(
            session,
            user_ids_by_store[level.store_id],
            NotificationKind.LOW_STOCK,
            store_id=level.store_id,
            record_id=level.product_id,
            details=NotificationDetails(
                product_name=level.name, qty=level.qty, min_qty=level.min_qty
            ),
        )
