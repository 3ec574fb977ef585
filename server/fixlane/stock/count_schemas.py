from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from fixlane.core.schema import Instant, JsonDecimal, Quantity, QueuedWrite, Schema
from fixlane.stock.schemas import StockResult

MAX_LINE_COUNT = 5000


class CountLineCreate(Schema):
    product_id: UUID
    counted: Quantity
    # Defaults to the session's `occurred_at`.
    counted_at: Instant | None = None


class CountSessionCreate(QueuedWrite):
    id: UUID
    lines: Annotated[list[CountLineCreate], Field(min_length=1, max_length=MAX_LINE_COUNT)]


class CountLineRead(Schema):
    product_id: UUID
    name: str
    sku: str
    counted: JsonDecimal
    expected: JsonDecimal
    counted_at: datetime
    is_superseded: bool


class CountSessionSummary(Schema):
    id: UUID
    store_id: UUID
    user_id: UUID
    user_name: str
    status: Literal["submitted"] = "submitted"
    submitted_at: datetime
    line_count: int
    difference_count: int


class CountSessionDetail(CountSessionSummary):
    lines: list[CountLineRead]


class CountSessionResult(CountSessionDetail, StockResult):
    pass
