from datetime import date
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from fixlane.models.base import (
    CentsColumn,
    NullableTimestamp,
    QuantityColumn,
    Record,
    Timestamp,
    create_client_index,
    create_enum_type,
)

# Later than any accepted due date, so that undated orders sort last.
UNDATED_SORT_KEY = "'2100-01-01 00:00:00+00'::timestamp with time zone"
_DUE_SORT_KEY = (text(f"COALESCE(due_at, {UNDATED_SORT_KEY})"), "number", "id")
_IS_ACTIVE = text("status IN ('open', 'in_repair', 'awaiting_part', 'ready')")
_IS_CANCELLED = text("status = 'cancelled'")


class OrderStatus(StrEnum):
    OPEN = "open"
    IN_REPAIR = "in_repair"
    AWAITING_PART = "awaiting_part"
    READY = "ready"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"


UNFINISHED_STATUSES = (OrderStatus.OPEN, OrderStatus.IN_REPAIR, OrderStatus.AWAITING_PART)
ACTIVE_STATUSES = (*UNFINISHED_STATUSES, OrderStatus.READY)


class Priority(StrEnum):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"
    URGENT = "urgent"


class ItemKind(StrEnum):
    SERVICE = "service"
    PART = "part"


class ActivityKind(StrEnum):
    CREATED = "created"
    EDITED = "edited"
    STATUS_CHANGED = "status_changed"
    ITEM_ADDED = "item_added"
    ITEM_CHANGED = "item_changed"
    ITEM_REMOVED = "item_removed"
    REPORT_SAVED = "report_saved"
    REPORT_LOCKED = "report_locked"
    PHOTO_ADDED = "photo_added"
    PHOTO_CHANGED = "photo_changed"
    PHOTO_REMOVED = "photo_removed"
    TIME_LOGGED = "time_logged"
    TIME_CHANGED = "time_changed"
    TIME_REMOVED = "time_removed"
    VISIT_BOOKED = "visit_booked"
    VISIT_FINISHED = "visit_finished"
    QUOTE_APPLIED = "quote_applied"
    DEPOSIT_TAKEN = "deposit_taken"
    SIGNED = "signed"


class ServiceOrder(Record, table=True):
    __tablename__ = "service_order"
    __table_args__ = (
        UniqueConstraint("store_id", "number"),
        CheckConstraint("total_cents >= 0", name="total_not_negative"),
        CheckConstraint(
            "status NOT IN ('ready', 'delivered') OR report_locked_at IS NOT NULL",
            name="ready_has_locked_report",
        ),
        Index("ix_service_order_due", "store_id", *_DUE_SORT_KEY),
        # Active and cancelled orders are few among the delivered ones.
        Index("ix_service_order_active", "store_id", *_DUE_SORT_KEY, postgresql_where=_IS_ACTIVE),
        Index(
            "ix_service_order_cancelled", "store_id", *_DUE_SORT_KEY, postgresql_where=_IS_CANCELLED
        ),
        Index("ix_service_order_status", "store_id", "status"),
        Index("ix_service_order_technician", "technician_id", "store_id", "status"),
        Index("ix_service_order_newest", "store_id", "created_at", "id"),
        create_client_index(
            "service_order", "technician_id", "status", "due_at", "number", "created_at"
        ),
        # These three order the consolidated lists, which span several stores.
        Index("ix_service_order_all_due", *_DUE_SORT_KEY),
        Index("ix_service_order_all_active", *_DUE_SORT_KEY, postgresql_where=_IS_ACTIVE),
        Index("ix_service_order_all_newest", "created_at", "id"),
        # `quote` also references this table; `use_alter` breaks the cycle.
        ForeignKeyConstraint(["quote_id"], ["quote.id"], use_alter=True),
    )

    store_id: UUID = Field(foreign_key="store.id")
    number: int
    client_id: UUID = Field(foreign_key="client.id")
    equipment_id: UUID = Field(foreign_key="equipment.id", index=True)
    technician_id: UUID | None = Field(default=None, foreign_key="app_user.id")
    call_id: UUID | None = Field(default=None, foreign_key="service_call.id", unique=True)
    # The latest quote whose items the order received.
    quote_id: UUID | None = None
    # On a warranty return, the delivered order whose warranty covers it.
    warranty_order_id: UUID | None = Field(default=None, foreign_key="service_order.id")
    # The last covered day, set at delivery from the store's `warranty_days`.
    warranty_until: date | None = None
    fault: str
    priority: Priority = Field(sa_type=create_enum_type(Priority))
    status: OrderStatus = Field(sa_type=create_enum_type(OrderStatus))
    status_changed_at: Timestamp
    due_at: NullableTimestamp = None
    total_cents: CentsColumn = 0
    has_shortage: bool = False
    report_text: str = ""
    report_locked_at: NullableTimestamp = None
    report_locked_by_id: UUID | None = Field(default=None, foreign_key="app_user.id")
    created_by_id: UUID = Field(foreign_key="app_user.id")
    created_at: Timestamp


class OrderItem(Record, table=True):
    __tablename__ = "order_item"
    __table_args__ = (
        CheckConstraint("qty > 0", name="qty_positive"),
        CheckConstraint("(kind = 'part') = (product_id IS NOT NULL)", name="part_has_product"),
        # The reserved quantities of a page of products are summed within this index.
        Index("ix_order_item_product_id", "product_id", postgresql_include=["order_id", "qty"]),
    )

    order_id: UUID = Field(foreign_key="service_order.id", index=True)
    position: int
    kind: ItemKind = Field(sa_type=create_enum_type(ItemKind))
    product_id: UUID | None = Field(default=None, foreign_key="product.id")
    description: str
    qty: QuantityColumn
    unit_price_cents: CentsColumn
    # True if reserving this part took the store's balance below zero.
    has_shortage: bool = False


class OrderAssignment(SQLModel, table=True):
    """Records that an order was once assigned to a technician. A reassignment writes it."""

    __tablename__ = "order_assignment"

    order_id: UUID = Field(foreign_key="service_order.id", primary_key=True)
    technician_id: UUID = Field(foreign_key="app_user.id", primary_key=True)


class OrderActivity(SQLModel, table=True):
    __tablename__ = "order_activity"

    # A serial id orders the rows that share one `occurred_at`.
    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    order_id: UUID = Field(foreign_key="service_order.id", index=True)
    user_id: UUID = Field(foreign_key="app_user.id")
    kind: ActivityKind = Field(sa_type=create_enum_type(ActivityKind))
    details: dict[str, Any] = Field(sa_type=JSONB)
    occurred_at: Timestamp
