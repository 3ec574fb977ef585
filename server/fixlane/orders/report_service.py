"""Saves and locks the technical report of an order."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.core.clock import resolve_occurred_at
from fixlane.core.errors import ConflictError, InvalidFieldError
from fixlane.models.orders import ActivityKind
from fixlane.orders.activity import record_activity
from fixlane.orders.queries import get_order, get_order_result
from fixlane.orders.schemas import OrderResult, ReportLock, ReportUpdate
from fixlane.orders.service import lock_active_order

_TEXT_CONFLICT_DETAIL = "The stored report text differs from expectedText."


async def save_report(
    session: AsyncSession, context: AuthContext, order_id: UUID, body: ReportUpdate
) -> OrderResult:
    order = await lock_active_order(session, context, order_id)
    if order.report_text == body.text:
        return await get_order_result(session, context, order_id)
    if order.report_locked_at is not None:
        current = await get_order(session, context, order_id)
        raise ConflictError("report_locked", f"The report of order {order_id} is locked.", current)
    if order.report_text != body.expected_text:
        current = await get_order(session, context, order_id)
        raise ConflictError("report_conflict", _TEXT_CONFLICT_DETAIL, current)

    order.report_text = body.text
    occurred_at = resolve_occurred_at(body.occurred_at)
    record_activity(session, context, order_id, ActivityKind.REPORT_SAVED, occurred_at)
    return await get_order_result(session, context, order_id)


async def lock_report(
    session: AsyncSession, context: AuthContext, order_id: UUID, body: ReportLock
) -> OrderResult:
    """Locking a report that is already locked with the same text changes nothing."""
    order = await lock_active_order(session, context, order_id)
    if order.report_text != body.expected_text:
        current = await get_order(session, context, order_id)
        raise ConflictError("report_conflict", _TEXT_CONFLICT_DETAIL, current)
    if not order.report_text.strip():
        raise InvalidFieldError("expectedText", "report_empty", "An empty report cannot be locked.")

    if order.report_locked_at is None:
        occurred_at = resolve_occurred_at(body.occurred_at)
        order.report_locked_at = occurred_at
        order.report_locked_by_id = context.user_id
        record_activity(session, context, order_id, ActivityKind.REPORT_LOCKED, occurred_at)
    return await get_order_result(session, context, order_id)
