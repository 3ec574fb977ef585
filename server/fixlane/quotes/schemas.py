from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, with_config
from typing_extensions import TypedDict

from fixlane.clients.schemas import ClientRead
from fixlane.core.edits import Edit
from fixlane.core.pagination import PageQuery
from fixlane.core.schema import (
    SCHEMA_CONFIG,
    CalendarDate,
    Cents,
    NamedReference,
    QueuedWrite,
    Schema,
    ShortText,
)
from fixlane.models.quotes import QuoteActivityKind, QuoteStatus
from fixlane.orders.schemas import OrderCreate, OrderEquipment
from fixlane.stock.line_items import MAX_ITEM_COUNT, LineItem

# The order that receives the items needs one more line for the discount.
MAX_QUOTE_ITEM_COUNT = MAX_ITEM_COUNT - 1


def _check_unique_ids(items: list[LineItem]) -> list[LineItem]:
    if len({item.id for item in items}) < len(items):
        raise ValueError("each item needs a different id")
    return items


QuoteItems = Annotated[
    list[LineItem], Field(max_length=MAX_QUOTE_ITEM_COUNT), AfterValidator(_check_unique_ids)
]


class QuoteCreate(QueuedWrite):
    id: UUID
    client_id: UUID
    call_id: UUID | None = None
    source_order_id: UUID | None = None
    items: QuoteItems = Field(default_factory=list)
    discount_cents: Cents = 0
    valid_until: CalendarDate


@with_config(SCHEMA_CONFIG)
class QuoteChanges(TypedDict, total=False):
    items: QuoteItems
    discount_cents: Cents
    valid_until: CalendarDate


class QuoteEdit(Edit[QuoteChanges]):
    pass


class QuoteStatusChange(QueuedWrite):
    # The total that the user saw. The change is refused if it differs from the stored total.
    expected_total_cents: Cents | None = None


class QuoteOrderCreate(OrderCreate):
    # Empty means the quote's own items. The server appends the discount line in both cases.
    items: QuoteItems = Field(default_factory=list)
    discount_description: ShortText | None = None


class QuoteApplication(QueuedWrite):
    # The source order's total that the user saw before replacing its items.
    expected_order_total_cents: Cents | None = None
    discount_description: ShortText | None = None


class QuoteQuery(PageQuery):
    status: list[QuoteStatus] = Field(default_factory=list, max_length=len(QuoteStatus))
    client_id: UUID | None = None
    # Matches the source order and the order that received the items.
    order_id: UUID | None = None


class QuoteSummary(Schema):
    id: UUID
    number: int
    store_id: UUID
    client_id: UUID
    client: ClientRead
    call_id: UUID | None
    source_order_id: UUID | None
    source_order_number: int | None
    order_id: UUID | None
    order_number: int | None
    status: QuoteStatus
    status_changed_at: datetime
    first_item_description: str | None
    item_count: int
    subtotal_cents: int
    discount_cents: int
    total_cents: int
    valid_until: date
    created_at: datetime


class QuoteActivityRead(Schema):
    id: int
    kind: QuoteActivityKind
    # None when the client decided through a link.
    user: NamedReference | None
    occurred_at: datetime


class QuoteDetail(QuoteSummary):
    # The source order's equipment.
    equipment: OrderEquipment | None
    items: list[LineItem]
    activity: list[QuoteActivityRead]
