"""Keeps an order's stock reservations, shortage flags and total in step with its items."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.models.orders import OrderItem, ServiceOrder
from fixlane.models.stock import MovementKind, StockMovement
from fixlane.stock.ledger import record_movements
from fixlane.stock.line_items import calculate_valid_total
from fixlane.stock.schemas import StockLevel


async def change_reservations(
    session: AsyncSession,
    context: AuthContext,
    order: ServiceOrder,
    qty_changes: Sequence[tuple[OrderItem, Decimal]],
    occurred_at: datetime,
) -> list[StockLevel]:
    """Reserve each positive quantity change and return each negative one. Services are skipped."""
    part_changes = [
        (item, item.product_id, change)
        for item, change in qty_changes
        if item.product_id is not None and change != 0
    ]
    movements = [
        StockMovement(
            product_id=product_id,
            store_id=order.store_id,
            kind=MovementKind.RESERVATION if change > 0 else MovementKind.RETURN,
            qty=-change,
            order_id=order.id,
            user_id=context.user_id,
            occurred_at=occurred_at,
        )
        for _, product_id, change in part_changes
    ]
    stock_levels = await record_movements(session, movements)
    short_product_ids = {level.product_id for level in stock_levels if level.qty < 0}
    for item, product_id, change in part_changes:
        # Returning units never creates a shortage, even if another order made the balance negative.
        item.has_shortage = product_id in short_product_ids and (change > 0 or item.has_shortage)
    return stock_levels


async def transfer_reservations(
    session: AsyncSession,
    context: AuthContext,
    order: ServiceOrder,
    old_items: Sequence[OrderItem],
    new_items: Sequence[OrderItem],
    occurred_at: datetime,
) -> list[StockLevel]:
    """Move only each product's net difference, so a part in both lists keeps its reservation."""
    net_changes: defaultdict[UUID | None, Decimal] = defaultdict(Decimal)
    for item in old_items:
        net_changes[item.product_id] -= item.qty
    short_product_ids = {item.product_id for item in old_items if item.has_shortage}
    for item in new_items:
        net_changes[item.product_id] += item.qty
        item.has_shortage = item.product_id in short_product_ids
    # New items come last, so they receive the shortage flag of a product that is in both lists.
    items_by_product_id = {item.product_id: item for item in (*old_items, *new_items)}
    qty_changes = [(item, net_changes[item.product_id]) for item in items_by_product_id.values()]
    return await change_reservations(session, context, order, qty_changes, occurred_at)


def update_order_totals(order: ServiceOrder, items: Sequence[OrderItem]) -> None:
    order.total_cents = calculate_valid_total(items)
    order.has_shortage = any(item.has_shortage for item in items)
