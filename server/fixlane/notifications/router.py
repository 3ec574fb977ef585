from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fixlane.auth.dependencies import Context
from fixlane.core.database import Session, TransactionRoute
from fixlane.core.pagination import Page
from fixlane.notifications import queries, service
from fixlane.notifications.schemas import (
    NotificationQuery,
    NotificationRead,
    NotificationSelection,
    UnreadCount,
)

# The inbox belongs to the account, so it needs no store and works in the consolidated view.
router = APIRouter(route_class=TransactionRoute, tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    session: Session, context: Context, query: Annotated[NotificationQuery, Query()]
) -> Page[NotificationRead]:
    return await queries.list_notifications(session, context, query)


@router.get("/notifications/unread-count")
async def count_unread_notifications(session: Session, context: Context) -> UnreadCount:
    return await queries.count_unread_notifications(session, context)


@router.post("/notifications/read")
async def mark_notifications_read(
    session: Session, context: Context, body: NotificationSelection
) -> UnreadCount:
    return await service.mark_notifications_read(session, context, body)


@router.get("/notifications/{notification_id}")
async def get_notification(
    session: Session, context: Context, notification_id: UUID
) -> NotificationRead:
    return await queries.get_notification(session, context, notification_id)
