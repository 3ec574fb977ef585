"""Creates and edits orders."""

from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.calls.service import convert_call
from fixlane.clients.queries import check_referenced_client
from fixlane.clients.service import add_equipment
from fixlane.companies.numbering import allocate_number
from fixlane.core.clock import resolve_occurred_at
from fixlane.core.edits import resolve_changes
from fixlane.core.errors import ConflictError, InvalidFieldError
from fixlane.core.inserts import insert_rows
from fixlane.models.clients import Equipment
from fixlane.models.orders import (
    ACTIVE_STATUSES,
    ActivityKind,
    OrderItem,
    OrderStatus,
    ServiceOrder,
)
from fixlane.orders.activity import record_activity
from fixlane.orders.assignment import check_assignee, notify_assignee, reassign_order
from fixlane.orders.queries import get_order, get_order_result, lock_order
from fixlane.orders.reservations import change_reservations, update_order_totals
from fixlane.orders.schemas import OrderCreate, OrderEdit, OrderResult
from fixlane.orders.warranty_service import check_warranty_return
from fixlane.stock.line_items import calculate_valid_total, check_item_products


async def create_order(
    session: AsyncSession, context: AuthContext, body: OrderCreate, quote_id: UUID | None = None
) -> OrderResult:
    store = context.require_single_store()
    occurred_at = resolve_occurred_at(body.occurred_at)
    technician_id = body.technician_id
    if technician_id is None and not context.has_permission(Permission.ASSIGN_ORDERS):
        technician_id = context.user_id
    await check_assignee(session, context, technician_id)
    await check_referenced_client(session, context, body.client_id)
    await check_item_products(session, context, body.items)
    if body.call_id is not None:
        await convert_call(session, context, body.call_id, body.client_id)
    equipment = await _resolve_equipment(session, body)
    if body.warranty_order_id is not None:
        await check_warranty_return(session, context, body, equipment, occurred_at)

    items = [
        OrderItem(**item.model_dump(), order_id=body.id, position=index)
        for index, item in enumerate(body.items)
    ]
    order = ServiceOrder(
        id=body.id,
        store_id=store.id,
        total_cents=calculate_valid_total(body.items),
        number=await allocate_number(session, store.id, "order"),
        client_id=body.client_id,
        equipment_id=equipment.id,
        technician_id=technician_id,
        call_id=body.call_id,
        quote_id=quote_id,
        warranty_order_id=body.warranty_order_id,
        fault=body.fault,
        priority=body.priority,
        due_at=body.due_at,
        status=OrderStatus.OPEN,
        status_changed_at=occurred_at,
        created_by_id=context.user_id,
        created_at=occurred_at,
    )
    session.add(order)
    await session.flush()
    notify_assignee(session, context, order)
    record_activity(session, context, order.id, ActivityKind.CREATED, occurred_at)

    qty_changes = [(item, item.qty) for item in items]
    stock_levels = await change_reservations(session, context, order, qty_changes, occurred_at)
    await insert_rows(session, items)
    update_order_totals(order, items)
    return await get_order_result(session, context, order.id, stock_levels)


async def edit_order(
    session: AsyncSession, context: AuthContext, order_id: UUID, edit: OrderEdit
) -> OrderResult:
    order = await lock_active_order(session, context, order_id)
    changes = resolve_changes(edit, await get_order(session, context, order_id))
    if "technician_id" in changes:
        await reassign_order(session, context, order, edit.changes["technician_id"])
    order.sqlmodel_update(changes)
    if "technician_id" in changes:
        notify_assignee(session, context, order)
    if changes:
        record_activity(
            session,
            context,
            order.id,
            ActivityKind.EDITED,
            resolve_occurred_at(edit.occurred_at),
            {"fields": [to_camel(name) for name in changes]},
        )
    return await get_order_result(session, context, order_id)


async def lock_active_order(
    session: AsyncSession, context: AuthContext, order_id: UUID
) -> ServiceOrder:
    """Lock an order that can still change: one that is neither delivered nor cancelled."""
    order = await lock_order(session, context, order_id)
    if order.status not in ACTIVE_STATUSES:
        detail = f"Order {order_id} is {order.status} and cannot change."
        raise ConflictError("order_closed", detail, await get_order(session, context, order_id))
    return order


async def _resolve_equipment(session: AsyncSession, body: OrderCreate) -> Equipment:
    if body.equipment is not None:
        return await add_equipment(session, body.client_id, body.equipment)
    equipment = await session.get(Equipment, body.equipment_id)
    if equipment is None or equipment.client_id != body.client_id:
        detail = f"equipmentId {body.equipment_id} does not belong to client {body.client_id}."
        raise InvalidFieldError("equipmentId", "unknown_reference", detail)
    return equipment
