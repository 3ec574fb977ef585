"""Assigns an order to a technician."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.companies.queries import is_visible_member
from fixlane.core.errors import InvalidFieldError
from fixlane.models.notifications import NotificationKind
from fixlane.models.orders import OrderAssignment, ServiceOrder
from fixlane.notifications.schemas import NotificationDetails
from fixlane.notifications.service import notify_users


async def check_assignee(
    session: AsyncSession, context: AuthContext, technician_id: UUID | None
) -> None:
    """Any active member of the store can be assigned, since owners and managers repair too."""
    if technician_id == context.user_id:
        return
    context.require_permission(Permission.ASSIGN_ORDERS)
    if technician_id is None:
        return
    if not await is_visible_member(session, context, technician_id):
        detail = f"technicianId {technician_id} is not an active member of this store."
        raise InvalidFieldError("technicianId", "unknown_reference", detail)


async def reassign_order(
    session: AsyncSession, context: AuthContext, order: ServiceOrder, technician_id: UUID | None
) -> None:
    """Remember the previous technician, whose phone may still hold queued work for `order`."""
    await check_assignee(session, context, technician_id)
    if order.technician_id is not None:
        await session.exec(
            insert(OrderAssignment)
            .values(order_id=order.id, technician_id=order.technician_id)
            .on_conflict_do_nothing()
        )
    order.technician_id = technician_id


def notify_assignee(session: AsyncSession, context: AuthContext, order: ServiceOrder) -> None:
    if order.technician_id is None or order.technician_id == context.user_id:
        return
    notify_users(
        session,
        [order.technician_id],
        NotificationKind.ORDER_ASSIGNED,
        store_id=order.store_id,
        record_id=order.id,
        details=NotificationDetails(order_number=order.number, fault=order.fault),
    )
