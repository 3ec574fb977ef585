from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fixlane.core.pagination import CursorQuery
from fixlane.core.schema import JsonDecimal, Schema
from fixlane.models.notifications import NotificationKind


class NotificationDetails(Schema):
    """The values for the app's translated text, as they were when the notification was created."""

    # low_stock
    product_name: str | None = None
    qty: JsonDecimal | None = None
    min_qty: JsonDecimal | None = None
    # order_assigned
    order_number: int | None = None
    fault: str | None = None
    # quote_approved and quote_refused
    quote_number: int | None = None
    client_name: str | None = None
    total_cents: int | None = None


class NotificationRead(Schema):
    id: UUID
    kind: NotificationKind
    store_id: UUID
    store_name: str
    record_id: UUID
    details: NotificationDetails
    created_at: datetime
    read_at: datetime | None


class NotificationQuery(CursorQuery):
    unread: bool = False


class NotificationSelection(Schema):
    # None selects every notification of the caller.
    ids: Annotated[list[UUID], Field(max_length=500)] | None = None


class UnreadCount(Schema):
    count: int
