from datetime import datetime
from decimal import Decimal
from typing import Literal, Self
from uuid import UUID

from pydantic import model_validator, with_config
from typing_extensions import TypedDict

from fixlane.core.edits import Edit
from fixlane.core.pagination import PageQuery
from fixlane.core.schema import (
    SCHEMA_CONFIG,
    Cents,
    JsonDecimal,
    NamedReference,
    PositiveQuantity,
    Quantity,
    QueuedWrite,
    Schema,
    ShortText,
)
from fixlane.models.stock import MovementKind


class ProductCreate(Schema):
    id: UUID
    sku: ShortText
    barcode: ShortText | None = None
    name: ShortText
    price_cents: Cents
    min_qty: Quantity = Decimal(0)


@with_config(SCHEMA_CONFIG)
class ProductChanges(TypedDict, total=False):
    sku: ShortText
    barcode: ShortText | None
    name: ShortText
    price_cents: Cents
    min_qty: Quantity


class ProductEdit(Edit[ProductChanges]):
    pass


class ProductQuery(PageQuery):
    barcode: ShortText | None = None
    low_stock: bool = False


class StoreBalance(Schema):
    store_id: UUID
    qty: JsonDecimal
    # Units on orders that are neither delivered nor cancelled. `qty` already excludes them.
    reserved_qty: JsonDecimal = Decimal(0)


class ProductRead(Schema):
    id: UUID
    sku: str
    barcode: str | None
    name: str
    price_cents: int
    min_qty: JsonDecimal
    balances: list[StoreBalance]


class MovementCreate(QueuedWrite):
    id: UUID
    product_id: UUID
    kind: Literal["receipt", "transfer"]
    qty: PositiveQuantity
    # The destination of a transfer. Its source is the selected store.
    to_store_id: UUID | None = None

    @model_validator(mode="after")
    def check_destination(self) -> Self:
        if (self.kind == "transfer") != (self.to_store_id is not None):
            raise ValueError("toStoreId is required for a transfer and not allowed for a receipt")
        return self


class MovementRead(Schema):
    id: UUID
    store_id: UUID
    kind: MovementKind
    qty: JsonDecimal
    occurred_at: datetime
    user: NamedReference
    # Both are None if the movement has no order, or the caller may not see it.
    order_id: UUID | None
    order_number: int | None
    other_store_name: str | None
    count_session_id: UUID | None
    is_compensation: bool


class StockLevel(Schema):
    """A balance as a write left it."""

    product_id: UUID
    store_id: UUID
    name: str
    qty: JsonDecimal
    min_qty: JsonDecimal
    low_stock: bool


class StockResult(Schema):
    """Part of the response of every write that moves stock."""

    stock_levels: list[StockLevel]
