from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, case, func, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.core.errors import NotFoundError
from fixlane.core.pagination import Keyset, Page
from fixlane.models.companies import Store
from fixlane.models.notifications import Notification, NotificationKind
from fixlane.models.orders import ServiceOrder
from fixlane.notifications.schemas import NotificationQuery, NotificationRead, UnreadCount

# The badge shows "99+" beyond two digits, so counting stops here.
MAX_UNREAD_COUNT = 100

_NEWEST_FIRST = Keyset(
    tuple[datetime, UUID], col(Notification.created_at), col(Notification.id), is_descending=True
)


def select_visible_notifications(context: AuthContext) -> SelectOfScalar[Notification]:
    """Select the caller's notifications from every accessible store, whichever is selected.

    An assignment is hidden once the order is reassigned: the caller may have lost access to it.
    """
    current_technician_id = (
        select(ServiceOrder.technician_id)
        .where(ServiceOrder.id == Notification.record_id)
        .scalar_subquery()
    )
    is_assignment = col(Notification.kind) == NotificationKind.ORDER_ASSIGNED
    return select(Notification).where(
        Notification.user_id == context.user_id,
        col(Notification.store_id).in_(context.accessible_store_ids),
        # With OR, PostgreSQL expects almost no match, and sorts the whole inbox for one page.
        case((is_assignment, current_technician_id == context.user_id), else_=true()),
    )


def select_unread_ids(context: AuthContext) -> Select[UUID]:
    return (
        select_visible_notifications(context)
        .where(col(Notification.read_at).is_(None))
        .with_only_columns(col(Notification.id))
    )


async def list_notifications(
    session: AsyncSession, context: AuthContext, query: NotificationQuery
) -> Page[NotificationRead]:
    statement = _select_with_store_name(context)
    if query.unread:
        statement = statement.where(col(Notification.read_at).is_(None))
    rows, next_cursor = await _NEWEST_FIRST.fetch_page(session, statement, query)
    return Page(items=[_build_notification(row) for row in rows], next_cursor=next_cursor)


async def get_notification(
    session: AsyncSession, context: AuthContext, notification_id: UUID
) -> NotificationRead:
    statement = _select_with_store_name(context).where(col(Notification.id) == notification_id)
    row = (await session.execute(statement)).first()
    if row is None:
        raise NotFoundError("Notification", notification_id)
    return _build_notification(row)


async def count_unread_notifications(session: AsyncSession, context: AuthContext) -> UnreadCount:
    unread_ids = select_unread_ids(context).limit(MAX_UNREAD_COUNT).subquery()
    statement = select(func.count()).select_from(unread_ids)
    return UnreadCount(count=(await session.exec(statement)).one())


def _select_with_store_name(context: AuthContext) -> Select[*tuple[Any, ...]]:
    return (
        select_visible_notifications(context)
        .add_columns(col(Store.name).label("store_name"))
        .join(Store, col(Store.id) == Notification.store_id)
    )


def _build_notification(row: Row[*tuple[Any, ...]]) -> NotificationRead:
    return NotificationRead(
        **row.Notification.model_dump(exclude={"user_id"}), store_name=row.store_name
    )
