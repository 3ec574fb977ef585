from datetime import date, datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator, with_config
from typing_extensions import TypedDict

from fixlane.clients.schemas import EquipmentCreate
from fixlane.core.edits import Edit
from fixlane.core.pagination import PageQuery
from fixlane.core.schema import (
    SCHEMA_CONFIG,
    Cents,
    DocumentText,
    Instant,
    JsonDecimal,
    LongText,
    NamedReference,
    PositiveQuantity,
    QueuedWrite,
    Schema,
    ShortText,
    SignedCents,
)
from fixlane.models.orders import ItemKind, OrderStatus, Priority
from fixlane.stock.line_items import LineItem, LineItems
from fixlane.stock.schemas import StockResult


class OrderCreate(QueuedWrite):
    id: UUID
    client_id: UUID
    equipment_id: UUID | None = None
    equipment: EquipmentCreate | None = None
    fault: LongText
    priority: Priority = Priority.NORMAL
    technician_id: UUID | None = None
    due_at: Instant | None = None
    items: LineItems = Field(default_factory=list)
    # The open call that this order converts.
    call_id: UUID | None = None
    # The delivered order whose warranty covers this one.
    warranty_order_id: UUID | None = None

    @model_validator(mode="after")
    def check_equipment(self) -> Self:
        if (self.equipment_id is None) == (self.equipment is None):
            raise ValueError("exactly one of equipmentId and equipment is required")
        return self


@with_config(SCHEMA_CONFIG)
class OrderChanges(TypedDict, total=False):
    fault: LongText
    priority: Priority
    technician_id: UUID | None
    due_at: Instant | None


class OrderEdit(Edit[OrderChanges]):
    pass


class StatusChange(QueuedWrite):
    status: OrderStatus
    expected_status: OrderStatus
    # The total that the user saw. Delivery is refused if it differs from the stored total.
    expected_total_cents: Cents | None = None


class ItemCreate(LineItem, QueuedWrite):
    pass


@with_config(SCHEMA_CONFIG)
class ItemChanges(TypedDict, total=False):
    description: ShortText
    qty: PositiveQuantity
    unit_price_cents: SignedCents


class ItemEdit(Edit[ItemChanges]):
    pass


class ReportLock(QueuedWrite):
    expected_text: DocumentText


class ReportUpdate(ReportLock):
    text: DocumentText


class OrderQuery(PageQuery):
    status: list[OrderStatus] = Field(default_factory=list, max_length=len(OrderStatus))
    priority: list[Priority] = Field(default_factory=list, max_length=len(Priority))
    technician_id: UUID | None = None
    client_id: UUID | None = None
    attention: Literal["stalled", "late", "unassigned"] | None = None
    sort: Literal["due", "newest"] = "due"


class OrderCount(Schema):
    count: int


class OrderClient(NamedReference):
    phone: str | None
    tax_id: str | None


class OrderEquipment(Schema):
    id: UUID
    type: str
    brand: str
    model: str
    serial: str | None


class OrderSummary(Schema):
    id: UUID
    number: int
    store_id: UUID
    client_id: UUID
    client: OrderClient
    equipment_id: UUID
    equipment: OrderEquipment
    technician_id: UUID | None
    technician_name: str | None
    fault: str
    priority: Priority
    status: OrderStatus
    status_changed_at: datetime
    stalled: bool
    has_shortage: bool
    due_at: datetime | None
    total_cents: int
    created_at: datetime
    call_id: UUID | None = None
    quote_id: UUID | None = None
    warranty_order_id: UUID | None = None


class ItemRead(Schema):
    id: UUID
    kind: ItemKind
    product_id: UUID | None
    description: str
    qty: JsonDecimal
    unit_price_cents: int
    has_shortage: bool


class ReportRead(Schema):
    text: str
    locked: bool
    locked_at: datetime | None
    locked_by: NamedReference | None


class OrderDetail(OrderSummary):
    client_email: str | None
    client_address: str | None
    created_by: NamedReference
    items: list[ItemRead]
    report: ReportRead
    quote_number: int | None = None
    # None if the caller may not see the order of `warranty_order_id`.
    warranty_order_number: int | None = None
    # The last day of this order's own warranty, once it is delivered.
    warranty_until: date | None = None


class OrderResult(OrderDetail, StockResult):
    """The response of every write to an order."""
