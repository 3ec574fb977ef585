from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from fixlane.models.base import NullableTimestamp, Record, Timestamp, create_enum_type


class NotificationKind(StrEnum):
    LOW_STOCK = "low_stock"
    ORDER_ASSIGNED = "order_assigned"
    QUOTE_APPROVED = "quote_approved"
    QUOTE_REFUSED = "quote_refused"


class Notification(Record, table=True):
    """One entry of one user's inbox."""

    __table_args__ = (
        Index("ix_notification_inbox", "user_id", "created_at", "id"),
        Index("ix_notification_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    user_id: UUID = Field(foreign_key="app_user.id")
    store_id: UUID = Field(foreign_key="store.id")
    kind: NotificationKind = Field(sa_type=create_enum_type(NotificationKind))
    # The id of a product, an order or a quote, depending on `kind`.
    record_id: UUID
    details: dict[str, Any] = Field(sa_type=JSONB)
    created_at: Timestamp
    read_at: NullableTimestamp = None
