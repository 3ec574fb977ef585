"""Moves an order between statuses."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.core.clock import resolve_occurred_at
from fixlane.core.errors import ConflictError, InvalidFieldError
from fixlane.finance.billing import Account, refund_account
from fixlane.models.companies import Store
from fixlane.models.orders import ActivityKind, OrderStatus, ServiceOrder
from fixlane.orders.activity import record_activity
from fixlane.orders.queries import get_order, get_order_result, list_items, lock_order
from fixlane.orders.reservations import change_reservations, update_order_totals
from fixlane.orders.rules import STATUS_MOVES
from fixlane.orders.schemas import OrderResult, StatusChange
from fixlane.orders.warranty_rules import calculate_warranty_until
from fixlane.sales.service import record_order_sale


async def change_status(
    session: AsyncSession, context: AuthContext, order_id: UUID, body: StatusChange
) -> OrderResult:
    order = await lock_order(session, context, order_id)
    await _check_expected_state(session, context, order, body)
    _check_move(order, body)
    occurred_at = resolve_occurred_at(body.occurred_at)

    items = await list_items(session, order_id)
    stock_levels = []
    if body.status == OrderStatus.CANCELLED:
        qty_changes = [(item, -item.qty) for item in items]
        stock_levels = await change_reservations(session, context, order, qty_changes, occurred_at)
        await refund_account(session, context, Account(order.client_id, order.id), occurred_at)
    if body.status == OrderStatus.DELIVERED:
        # The time dates the sale and its commission, so it cannot precede the order.
        occurred_at = max(occurred_at, order.created_at)
        store = await session.get_one(Store, order.store_id)
        order.warranty_until = calculate_warranty_until(store, occurred_at)
        await record_order_sale(session, context, order, occurred_at)
    if _resolves_shortage(order.status, body.status):
        for item in items:
            item.has_shortage = False
        update_order_totals(order, items)

    order.status = body.status
    order.status_changed_at = occurred_at
    record_activity(
        session,
        context,
        order_id,
        ActivityKind.STATUS_CHANGED,
        occurred_at,
        {"status": body.status},
    )
    return await get_order_result(session, context, order_id, stock_levels)


async def _check_expected_state(
    session: AsyncSession, context: AuthContext, order: ServiceOrder, body: StatusChange
) -> None:
    if order.status != body.expected_status:
        detail = f"status is {order.status}, not expectedStatus {body.expected_status}."
        raise ConflictError("status_conflict", detail, await get_order(session, context, order.id))
    expected_total = body.expected_total_cents
    if expected_total is not None and expected_total != order.total_cents:
        detail = f"totalCents is {order.total_cents}, not expectedTotalCents {expected_total}."
        raise ConflictError("total_conflict", detail, await get_order(session, context, order.id))


def _check_move(order: ServiceOrder, body: StatusChange) -> None:
    status = body.status
    if status not in STATUS_MOVES[order.status]:
        detail = f"status cannot move from {order.status} to {status}."
        raise InvalidFieldError("status", "invalid_status_move", detail)
    if status == OrderStatus.READY and order.report_locked_at is None:
        detail = "status ready requires a locked report."
        raise InvalidFieldError("status", "report_not_locked", detail)
    if status == OrderStatus.DELIVERED and body.expected_total_cents is None:
        detail = "status delivered requires expectedTotalCents."
        raise InvalidFieldError("expectedTotalCents", "expected_total_required", detail)


def _resolves_shortage(old_status: OrderStatus, new_status: OrderStatus) -> bool:
    """Leaving `awaiting_part`, or finishing the work, means that no part is missing any more."""
    is_finished = new_status in (OrderStatus.READY, OrderStatus.DELIVERED, OrderStatus.CANCELLED)
    return is_finished or old_status == OrderStatus.AWAITING_PART
