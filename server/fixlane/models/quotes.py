from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from fixlane.models.base import (
    CentsColumn,
    QuantityColumn,
    Record,
    Timestamp,
    create_client_index,
    create_enum_type,
)
from fixlane.models.orders import ItemKind


class QuoteStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    APPROVED = "approved"
    REFUSED = "refused"
    # Computed on read from `valid_until`, never stored.
    EXPIRED = "expired"


class QuoteActivityKind(StrEnum):
    CREATED = "created"
    EDITED = "edited"
    SENT = "sent"
    APPROVED = "approved"
    REFUSED = "refused"
    ORDER_CREATED = "order_created"
    APPLIED = "applied"


class Quote(Record, table=True):
    __table_args__ = (
        UniqueConstraint("store_id", "number"),
        CheckConstraint("discount_cents >= 0 AND total_cents >= 0", name="discount_in_range"),
        CheckConstraint("status <> 'expired'", name="expired_not_stored"),
        CheckConstraint("order_id IS NULL OR status = 'approved'", name="converted_is_approved"),
        Index("ix_quote_newest", "store_id", "created_at", "id"),
        Index("ix_quote_status", "store_id", "status", "created_at", "id"),
        Index("ix_quote_validity", "store_id", "status", "valid_until"),
        # Orders the consolidated list, which spans several stores.
        Index("ix_quote_all_newest", "created_at", "id"),
        create_client_index(
            "quote", "status", "valid_until", "source_order_id", "order_id", "created_at"
        ),
    )

    store_id: UUID = Field(foreign_key="store.id")
    number: int
    client_id: UUID = Field(foreign_key="client.id")
    call_id: UUID | None = Field(default=None, foreign_key="service_call.id", index=True)
    # The diagnosed order that the quote was made for.
    source_order_id: UUID | None = Field(default=None, foreign_key="service_order.id", index=True)
    # The order that received the approved items: a new one, or the source order.
    order_id: UUID | None = Field(default=None, foreign_key="service_order.id", index=True)
    status: QuoteStatus = Field(sa_type=create_enum_type(QuoteStatus))
    status_changed_at: Timestamp
    discount_cents: CentsColumn
    # After the discount.
    total_cents: CentsColumn
    valid_until: date
    created_by_id: UUID = Field(foreign_key="app_user.id")
    created_at: Timestamp


class QuoteItem(SQLModel, table=True):
    __tablename__ = "quote_item"
    __table_args__ = (
        CheckConstraint("qty > 0", name="qty_positive"),
        CheckConstraint("(kind = 'part') = (product_id IS NOT NULL)", name="part_has_product"),
    )

    quote_id: UUID = Field(foreign_key="quote.id", primary_key=True)
    # Unique only within the quote, so a duplicated quote can keep its items' ids.
    id: UUID = Field(primary_key=True)
    position: int
    kind: ItemKind = Field(sa_type=create_enum_type(ItemKind))
    product_id: UUID | None = Field(default=None, foreign_key="product.id")
    description: str
    qty: QuantityColumn
    unit_price_cents: CentsColumn


class QuoteActivity(SQLModel, table=True):
    __tablename__ = "quote_activity"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    quote_id: UUID = Field(foreign_key="quote.id", index=True)
    # None when the client decided through a link.
    user_id: UUID | None = Field(foreign_key="app_user.id")
    kind: QuoteActivityKind = Field(sa_type=create_enum_type(QuoteActivityKind))
    occurred_at: Timestamp
