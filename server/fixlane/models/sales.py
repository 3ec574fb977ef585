from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Numeric, UniqueConstraint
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


class SaleKind(StrEnum):
    ORDER = "order"
    COUNTER = "counter"
    VOID = "void"


class Sale(Record, table=True):
    """Append-only. A void is a second row that negates the sale and repeats its number."""

    __table_args__ = (
        UniqueConstraint("store_id", "number", "kind"),
        UniqueConstraint("order_id", "kind"),
        CheckConstraint("(kind = 'void') = (voided_sale_id IS NOT NULL)", name="void_has_sale"),
        CheckConstraint(
            "CASE WHEN kind = 'void' THEN total_cents <= 0 ELSE total_cents >= 0 END",
            name="total_sign",
        ),
        Index("ix_sale_store_date", "store_id", "local_date", "at", "id"),
        Index("ix_sale_seller_date", "seller_id", "local_date", "at", "id"),
        # Orders the consolidated list, which spans several stores.
        Index("ix_sale_date", "local_date", "at", "id"),
        create_client_index("sale", "seller_id", "local_date", "at"),
    )

    store_id: UUID = Field(foreign_key="store.id")
    number: int
    kind: SaleKind = Field(sa_type=create_enum_type(SaleKind))
    order_id: UUID | None = Field(default=None, foreign_key="service_order.id")
    client_id: UUID | None = Field(default=None, foreign_key="client.id")
    seller_id: UUID = Field(foreign_key="app_user.id")
    # The seller's rate when the sale was made.
    commission_pct: Decimal = Field(sa_type=Numeric(5, 2))
    total_cents: CentsColumn
    at: Timestamp
    # The date of `at` in the store's time zone.
    local_date: date
    voided_sale_id: UUID | None = Field(default=None, foreign_key="sale.id", unique=True)
    void_reason: str | None = None
    created_by_id: UUID = Field(foreign_key="app_user.id")


class DailySales(SQLModel, table=True):
    """The sums of one seller's sales on one day. Written with each `Sale`, and read by reports."""

    __tablename__ = "daily_sales"

    store_id: UUID = Field(foreign_key="store.id", primary_key=True)
    local_date: date = Field(primary_key=True)
    seller_id: UUID = Field(foreign_key="app_user.id", primary_key=True)
    commission_pct: Decimal = Field(sa_type=Numeric(5, 2), primary_key=True)
    # Voids are subtracted.
    revenue_cents: CentsColumn
    # These two leave voids out, and make the average ticket.
    ticket_cents: CentsColumn
    sale_count: int


class SaleItem(Record, table=True):
    """A line of a counter sale. The lines of an order's sale are the order's items."""

    __tablename__ = "sale_item"
    __table_args__ = (
        CheckConstraint("qty > 0", name="qty_positive"),
        CheckConstraint("(kind = 'part') = (product_id IS NOT NULL)", name="part_has_product"),
    )

    sale_id: UUID = Field(foreign_key="sale.id", index=True)
    position: int
    kind: ItemKind = Field(sa_type=create_enum_type(ItemKind))
    product_id: UUID | None = Field(default=None, foreign_key="product.id")
    description: str
    qty: QuantityColumn
    unit_price_cents: CentsColumn
