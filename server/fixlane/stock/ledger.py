"""The only code that changes a stock balance. An import inserts those of its new products."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.core.events import EventKind, publish_event
from fixlane.core.inserts import insert_rows
from fixlane.models.stock import MovementKind, Product, StockMovement
from fixlane.stock.alerts import notify_low_stock, update_alert
from fixlane.stock.balances import BalanceKey, LockedBalance, add_to_balances, save_balances
from fixlane.stock.schemas import StockLevel
from fixlane.stock.stocked_stores import update_stocked_stores


async def record_movements(
    session: AsyncSession, movements: Sequence[StockMovement], *, should_notify: bool = True
) -> list[StockLevel]:
    """Append `movements` and return the balances that they leave.

    Call it once per transaction, with every movement: it locks the balances in primary-key order,
    and a second call could take them in another order and deadlock.

    A bulk load passes `should_notify=False` to open its low-stock alerts without notifications.
    """
    if not movements:
        return []
    deltas: defaultdict[BalanceKey, Decimal] = defaultdict(Decimal)
    for movement in movements:
        deltas[_get_balance_key(movement)] += movement.qty
        publish_event(session, EventKind.PRODUCTS, movement.product_id)
    # The foreign key share-locks each product, so its `min_qty` holds until the commit.
    await insert_rows(session, movements)
    balances = await add_to_balances(session, deltas)
    was_low = {
        key: balance.qty - deltas[key] <= balance.min_qty for key, balance in balances.items()
    }

    for movement in movements:
        _apply_count_rule(session, balances[_get_balance_key(movement)], movement)
    new_alert_levels = []
    for balance in balances.values():
        if update_alert(balance):
            new_alert_levels.append(balance.build_level())
    await save_balances(session, [balance for balance in balances.values() if balance.is_modified])
    await update_stocked_stores(
        session, [balance for key, balance in balances.items() if balance.is_low != was_low[key]]
    )
    if new_alert_levels and should_notify:
        await notify_low_stock(session, new_alert_levels)
    return [balance.build_level() for balance in balances.values()]


async def lock_balances(
    session: AsyncSession, store_id: UUID, product_ids: Collection[UUID]
) -> Mapping[UUID, LockedBalance]:
    """Lock balances by product id, for a caller that derives its movements from them."""
    # Products first, in the same order as `record_movements` and a product edit.
    await session.exec(
        select(Product.id)
        .where(col(Product.id).in_(product_ids))
        .with_for_update(read=True, key_share=True)
    )
    deltas = {BalanceKey(product_id, store_id): Decimal(0) for product_id in product_ids}
    balances = await add_to_balances(session, deltas)
    return {key.product_id: balance for key, balance in balances.items()}


def _get_balance_key(movement: StockMovement) -> BalanceKey:
    return BalanceKey(movement.product_id, movement.store_id)


def _apply_count_rule(
    session: AsyncSession, balance: LockedBalance, movement: StockMovement
) -> None:
    """Keep `balance` equal to the latest count plus the movements that occurred after it."""
    if balance.counted_at is not None and movement.occurred_at < balance.counted_at:
        # The counted quantity already reflects this movement.
        session.add(_build_compensation(movement, balance.counted_at))
        balance.qty -= movement.qty
        balance.is_modified = True
    elif movement.kind == MovementKind.COUNT:
        balance.counted_at = movement.occurred_at
        balance.is_modified = True


def _build_compensation(movement: StockMovement, counted_at: datetime) -> StockMovement:
    return StockMovement(
        product_id=movement.product_id,
        store_id=movement.store_id,
        kind=MovementKind.COUNT,
        qty=-movement.qty,
        user_id=movement.user_id,
        occurred_at=counted_at,
        is_compensation=True,
    )
