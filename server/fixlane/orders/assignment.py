"""Assigns an order to a technician."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.companies.queries import select_visible_members
from fixlane.core.errors import InvalidFieldError
from fixlane.models.companies import User
from fixlane.models.notifications import NotificationKind
from fixlane.models.orders import OrderAssignment, ServiceOrder
from fixlane.notifications.schemas import NotificationDetails
from fixlane.notifications.service import notify_users

_INSERT_ASSIGNMENT = insert(OrderAssignment).on_conflict_do_nothing()


async def check_assignee(
    session: AsyncSession, context: AuthContext, technician_id: UUID | None
) -> None:
    """Any active member of the store can be assigned, since owners and managers repair too."""
    if technician_id == context.user_id:
        return
    context.require_permission(Permission.ASSIGN_ORDERS)
    if technician_id is None:
        return
    statement = select_visible_members(context).where(User.id == technician_id)
    if (await session.exec(statement)).first() is None:
        detail = f"technicianId {technician_id} is not an active member of this store."
        raise InvalidFieldError("technicianId", "unknown_reference", detail)


async def record_assignment(
    session: AsyncSession, context: AuthContext, order: ServiceOrder
) -> None:
    """Call after `order.technician_id` was set or changed."""
    if order.technician_id is None:
        return
    connection = await session.connection()
    await connection.execute(
        _INSERT_ASSIGNMENT, {"order_id": order.id, "technician_id": order.technician_id}
    )
    if order.technician_id != context.user_id:
        notify_users(
            session,
            [order.technician_id],
            NotificationKind.ORDER_ASSIGNED,
            store_id=order.store_id,
            record_id=order.id,
            details=NotificationDetails(order_number=order.number, fault=order.fault),
        )
