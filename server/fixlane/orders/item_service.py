"""Adds, changes and removes the services and parts of an order."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.core.clock import resolve_occurred_at
from fixlane.core.edits import resolve_changes
from fixlane.core.errors import InvalidFieldError, NotFoundError
from fixlane.models.orders import ActivityKind, ItemKind, OrderItem, ServiceOrder
from fixlane.orders.activity import ActivityDetails, record_activity
from fixlane.orders.queries import get_order_result, list_items
from fixlane.orders.reservations import (
    change_reservations,
    transfer_reservations,
    update_order_totals,
)
from fixlane.orders.schemas import ItemCreate, ItemEdit, ItemRead, OrderResult
from fixlane.orders.service import lock_active_order
from fixlane.stock.line_items import MAX_ITEM_COUNT, LineItem
from fixlane.stock.queries import check_referenced_products
from fixlane.stock.schemas import StockLevel


async def add_item(
    session: AsyncSession, context: AuthContext, order_id: UUID, body: ItemCreate
) -> OrderResult:
    order = await lock_active_order(session, context, order_id)
    if body.product_id is not None:
        await check_referenced_products(session, context, {"productId": body.product_id})
    items = await list_items(session, order_id)
    if len(items) >= MAX_ITEM_COUNT:
        detail = f"Order {order_id} already has {MAX_ITEM_COUNT} items."
        raise InvalidFieldError("items", "too_many_items", detail)
    item = OrderItem(
        **body.model_dump(exclude={"occurred_at"}),
        order_id=order_id,
        position=items[-1].position + 1 if items else 0,
    )
    session.add(item)
    return await _finish_item_change(
        session, context, order, item, item.qty, ActivityKind.ITEM_ADDED, body.occurred_at
    )


async def edit_item(
    session: AsyncSession, context: AuthContext, order_id: UUID, item_id: UUID, edit: ItemEdit
) -> OrderResult:
    order = await lock_active_order(session, context, order_id)
    item = _get_item(await list_items(session, order_id), item_id)
    changes = resolve_changes(edit, ItemRead.model_validate(item))
    if not changes:
        return await get_order_result(session, context, order_id)
    old_qty = item.qty
    item.sqlmodel_update(changes)
    if item.kind == ItemKind.PART and item.unit_price_cents < 0:
        detail = "unitPriceCents of a part cannot be negative."
        raise InvalidFieldError("changes.unitPriceCents", "greater_than_equal", detail)
    qty_change = item.qty - old_qty
    return await _finish_item_change(
        session, context, order, item, qty_change, ActivityKind.ITEM_CHANGED, edit.occurred_at
    )


async def remove_item(
    session: AsyncSession,
    context: AuthContext,
    order_id: UUID,
    item_id: UUID,
    occurred_at: datetime | None,
) -> OrderResult:
    order = await lock_active_order(session, context, order_id)
    item = _get_item(await list_items(session, order_id), item_id)
    await session.delete(item)
    return await _finish_item_change(
        session, context, order, item, -item.qty, ActivityKind.ITEM_REMOVED, occurred_at
    )


async def replace_items(
    session: AsyncSession,
    context: AuthContext,
    order: ServiceOrder,
    lines: Sequence[LineItem],
    occurred_at: datetime,
) -> list[StockLevel]:
    """Replace every item of the locked `order` with `lines`. The caller records the activity."""
    old_items = await list_items(session, order.id)
    new_items = [
        OrderItem(**line.model_dump(), order_id=order.id, position=index)
        for index, line in enumerate(lines)
    ]
    stock_levels = await transfer_reservations(
        session, context, order, old_items, new_items, occurred_at
    )
    for item in old_items:
        await session.delete(item)
    session.add_all(new_items)
    update_order_totals(order, new_items)
    return stock_levels


def _get_item(items: Sequence[OrderItem], item_id: UUID) -> OrderItem:
    for item in items:
        if item.id == item_id:
            return item
    raise NotFoundError("Item", item_id)


async def _finish_item_change(
    session: AsyncSession,
    context: AuthContext,
    order: ServiceOrder,
    item: OrderItem,
    qty_change: Decimal,
    activity_kind: ActivityKind,
    reported_at: datetime | None,
) -> OrderResult:
    occurred_at = resolve_occurred_at(reported_at)
    qty_changes = [(item, qty_change)]
    stock_levels = await change_reservations(session, context, order, qty_changes, occurred_at)
    update_order_totals(order, await list_items(session, order.id))
    details: ActivityDetails = {"description": item.description, "qty": item.qty}
    record_activity(session, context, order.id, activity_kind, occurred_at, details)
    return await get_order_result(session, context, order.id, stock_levels)
