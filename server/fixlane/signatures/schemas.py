from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from fixlane.core.schema import Cents, QueuedWrite, Schema, ShortText
from fixlane.models.signatures import SignatureKind

MAX_CANVAS_LENGTH = 4000
MAX_STROKE_COUNT = 200
MAX_POINT_COUNT = 5000

CanvasLength = Annotated[int, Field(ge=1, le=MAX_CANVAS_LENGTH, strict=True)]
Coordinate = Annotated[int, Field(ge=0, le=MAX_CANVAS_LENGTH, strict=True)]
Stroke = Annotated[
    list[tuple[Coordinate, Coordinate]], Field(min_length=1, max_length=MAX_POINT_COUNT)
]


class SignatureCreate(QueuedWrite):
    """`strokes` are lists of `[x, y]` points on a canvas of `width` by `height`."""

    id: UUID
    kind: SignatureKind
    order_id: UUID | None = None
    appointment_id: UUID | None = None
    signer_name: ShortText
    total_cents: Cents | None = None
    width: CanvasLength
    height: CanvasLength
    strokes: list[Stroke] = Field(min_length=1, max_length=MAX_STROKE_COUNT)

    @model_validator(mode="after")
    def check_references(self) -> Self:
        if self.appointment_id is not None and self.kind != SignatureKind.CHECK_OUT:
            raise ValueError("appointmentId requires kind check_out")
        if self.order_id is None and self.appointment_id is None:
            raise ValueError("orderId or appointmentId is required")
        if (self.order_id is None) != (self.total_cents is None):
            raise ValueError("orderId and totalCents must be sent together")
        return self

    @model_validator(mode="after")
    def check_points(self) -> Self:
        points = [point for stroke in self.strokes for point in stroke]
        if len(points) > MAX_POINT_COUNT:
            raise ValueError(f"strokes has more than {MAX_POINT_COUNT} points")
        if any(x > self.width or y > self.height for x, y in points):
            raise ValueError("strokes has a point outside width and height")
        return self


class SignatureRead(Schema):
    """`orderId` and `totalCents` are null if the caller cannot read the order."""

    id: UUID
    store_id: UUID
    kind: SignatureKind
    order_id: UUID | None
    appointment_id: UUID | None
    signer_name: str
    signed_at: datetime
    total_cents: int | None
    total_changed: bool
    width: int
    height: int
    strokes: list[list[tuple[int, int]]]
    user_id: UUID
    user_name: str
