from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

from fixlane.models.base import (
    CentsColumn,
    NameColumn,
    NullableTimestamp,
    QuantityColumn,
    Record,
    Timestamp,
    create_enum_type,
    create_search_index,
)


class MovementKind(StrEnum):
    RESERVATION = "reservation"
    RETURN = "return"
    RECEIPT = "receipt"
    TRANSFER = "transfer"
    SALE = "sale"
    COUNT = "count"


class Product(Record, table=True):
    __table_args__ = (
        UniqueConstraint("company_id", "sku"),
        UniqueConstraint("company_id", "barcode_key"),
        CheckConstraint("price_cents >= 0 AND min_qty >= 0", name="not_negative"),
        # A search also compares `barcode_key`.
        Index(
            "ix_product_company_sort",
            *("company_id", "search_text", "id"),
            postgresql_include=["barcode_key"],
        ),
        Index("ix_product_stocked_count", "company_id", text("cardinality(stocked_store_ids)")),
        create_search_index("product"),
    )

    company_id: UUID = Field(foreign_key="company.id")
    sku: str
    barcode: str | None = None
    # `normalize_barcode(barcode)`: the value that lookups and the unique constraint compare.
    barcode_key: str | None = None
    name: str
    price_cents: CentsColumn
    min_qty: QuantityColumn
    search_text: NameColumn
    # The stores whose balance is above `min_qty`, kept by `stock.stocked_stores`.
    stocked_store_ids: list[UUID] = Field(
        default_factory=list, sa_type=ARRAY(Uuid), sa_column_kwargs={"server_default": "{}"}
    )


class ServicePrice(Record, table=True):
    """An entry of the price list. Items copy its name and price and keep no reference to it."""

    __tablename__ = "service_price"
    __table_args__ = (
        UniqueConstraint("company_id", "name"),
        CheckConstraint("price_cents >= 0", name="price_not_negative"),
        Index("ix_service_price_company_sort", "company_id", "search_text", "id"),
    )

    company_id: UUID = Field(foreign_key="company.id")
    name: str
    price_cents: CentsColumn
    search_text: NameColumn


class StockBalance(SQLModel, table=True):
    """The available quantity: the sum of the movements of one product in one store."""

    __tablename__ = "stock_balance"

    product_id: UUID = Field(foreign_key="product.id", primary_key=True)
    store_id: UUID = Field(foreign_key="store.id", primary_key=True)
    qty: QuantityColumn
    # The time of the latest count.
    counted_at: NullableTimestamp = None
    # Set while a low-stock alert is open. The primary key allows one per product and store.
    alert_opened_at: NullableTimestamp = None


class StockMovement(Record, table=True):
    """Append-only. `qty` is the signed change of the balance."""

    __tablename__ = "stock_movement"
    __table_args__ = (
        Index("ix_stock_movement_history", "product_id", "occurred_at", "id"),
        Index("ix_stock_movement_store_history", "product_id", "store_id", "occurred_at", "id"),
    )

    product_id: UUID = Field(foreign_key="product.id")
    store_id: UUID = Field(foreign_key="store.id")
    kind: MovementKind = Field(sa_type=create_enum_type(MovementKind))
    qty: QuantityColumn
    order_id: UUID | None = Field(default=None, foreign_key="service_order.id")
    user_id: UUID = Field(foreign_key="app_user.id")
    occurred_at: Timestamp
    count_session_id: UUID | None = Field(default=None, foreign_key="count_session.id")
    # The source or the destination of a transfer.
    other_store_id: UUID | None = Field(default=None, foreign_key="store.id")
    # True on a count movement that cancels a movement which predates the count but synced later.
    is_compensation: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
