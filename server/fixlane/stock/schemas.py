from decimal import Decimal
from typing import Literal
from uuid import UUID

from fixlane.core.schema import (
    Cents,
    JsonDecimal,
    PositiveQuantity,
    Quantity,
    QueuedWrite,
    Schema,
    ShortText,
)


class ProductCreate(Schema):
    id: UUID
    sku: ShortText
    barcode: ShortText | None = None
    name: ShortText
    price_cents: Cents
    min_qty: Quantity = Decimal(0)


class StoreBalance(Schema):
    store_id: UUID
    qty: JsonDecimal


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
    kind: Literal["receipt"]
    qty: PositiveQuantity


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
