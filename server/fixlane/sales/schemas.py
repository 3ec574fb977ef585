from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fixlane.core.pagination import PageQuery
from fixlane.core.schema import CalendarDate, JsonDecimal, Schema
from fixlane.finance.schemas import CorrectionRead, FinanceEntryRead
from fixlane.models.orders import ItemKind
from fixlane.models.sales import SaleKind
from fixlane.stock.line_items import LineItems
from fixlane.stock.schemas import StockResult


class SaleCreate(Schema):
    """A counter sale needs a connection, so it has the server's time."""

    id: UUID
    client_id: UUID | None = None
    items: Annotated[LineItems, Field(min_length=1)]


class SaleQuery(PageQuery):
    client_id: UUID | None = None
    seller_id: UUID | None = None
    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = None


class SaleRead(Schema):
    id: UUID
    store_id: UUID
    number: int
    kind: SaleKind
    order_id: UUID | None
    order_number: int | None
    client_id: UUID | None
    client_name: str | None
    seller_id: UUID
    seller_name: str
    commission_pct: JsonDecimal
    total_cents: int
    at: datetime
    local_date: date
    # On a void: the sale that it negates.
    voided_sale_id: UUID | None
    # True on a sale that a void negates.
    is_voided: bool


class SaleItemRead(Schema):
    id: UUID
    kind: ItemKind
    product_id: UUID | None
    description: str
    qty: JsonDecimal
    unit_price_cents: int


class SaleDetail(SaleRead):
    items: list[SaleItemRead]
    # Set on both a voided sale and its void.
    void: CorrectionRead | None
    # Only the entries that the caller's role may view.
    entries: list[FinanceEntryRead]


class SaleResult(SaleDetail, StockResult):
    """The response of every write to a sale."""
