from collections.abc import Iterable
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.core.clock import get_current_time
from fixlane.core.events import EventKind, publish_event
from fixlane.models.notifications import Notification, NotificationKind
from fixlane.notifications.queries import count_unread_notifications, select_unread_ids
from fixlane.notifications.schemas import NotificationDetails, NotificationSelection, UnreadCount


def notify_users(
    session: AsyncSession,
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    *,
    store_id: UUID,
    record_id: UUID,
    details: NotificationDetails,
) -> None:
    """Add one notification per distinct user. `record_id` is the record that a tap opens."""
    created_at = get_current_time()
    stored_details = details.model_dump(mode="json", exclude_none=True)
    for user_id in set(user_ids):
        notification = Notification(
            user_id=user_id,
            store_id=store_id,
            kind=kind,
            record_id=record_id,
            details=stored_details,
            created_at=created_at,
        )
        session.add(notification)
        publish_event(session, EventKind.NOTIFICATIONS, notification.id)


async def mark_notifications_read(
    session: AsyncSession, context: AuthContext, selection: NotificationSelection
) -> UnreadCount:
    """Ids that are unknown, already read or another user's are ignored."""
    unread_ids = select_unread_ids(context)
    if selection.ids is not None:
        unread_ids = unread_ids.where(col(Notification.id).in_(selection.ids))
    locked_ids = unread_ids.order_by(col(Notification.id)).with_for_update().correlate(None)
    marked_ids = await session.scalars(
        update(Notification)
        .where(col(Notification.id).in_(locked_ids))
        .values(read_at=get_current_time())
        .returning(col(Notification.id))
    )
    for notification_id in marked_ids:
        publish_event(session, EventKind.NOTIFICATIONS, notification_id)
    return await count_unread_notifications(session, context)
