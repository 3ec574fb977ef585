from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator, with_config
from typing_extensions import TypedDict

from fixlane.core.edits import Edit
from fixlane.core.pagination import PageQuery
from fixlane.core.schema import (
    SCHEMA_CONFIG,
    Instant,
    LongText,
    NamedReference,
    QueuedWrite,
    Schema,
)
from fixlane.models.appointments import AppointmentStatus, VisitOutcome
from fixlane.orders.field_work import FieldWorkOrder


class AppointmentSlot(Schema):
    id: UUID
    start_at: Instant
    end_at: Instant


class AppointmentCreate(AppointmentSlot, QueuedWrite):
    user_id: UUID
    client_id: UUID
    order_id: UUID | None = None
    instructions: LongText | None = None


@with_config(SCHEMA_CONFIG)
class AppointmentChanges(TypedDict, total=False):
    start_at: Instant
    end_at: Instant
    user_id: UUID
    instructions: LongText | None


class AppointmentEdit(Edit[AppointmentChanges]):
    pass


class VisitCheckIn(QueuedWrite):
    lat: float | None = Field(default=None, ge=-90, le=90)
    lng: float | None = Field(default=None, ge=-180, le=180)

    @model_validator(mode="after")
    def check_coordinate_pair(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be sent together")
        return self


class VisitCheckOut(QueuedWrite):
    outcome: VisitOutcome
    note: LongText | None = None
    next_appointment: AppointmentSlot | None = None

    @model_validator(mode="after")
    def check_next_appointment(self) -> Self:
        if (self.outcome == VisitOutcome.RESCHEDULED) != (self.next_appointment is not None):
            raise ValueError("nextAppointment is required if and only if outcome is rescheduled")
        return self


class AppointmentQuery(PageQuery):
    """`from` and `to` select the appointments that overlap that half-open range."""

    range_start: Instant | None = Field(default=None, alias="from")
    range_end: Instant | None = Field(default=None, alias="to")
    user_id: UUID | None = None
    client_id: UUID | None = None
    order_id: UUID | None = None
    include_cancelled: bool = False


class OverlapQuery(Schema):
    user_id: UUID
    start_at: Instant
    end_at: Instant
    exclude_id: UUID | None = None


class AppointmentOverlap(Schema):
    """`id` and `clientName` are null if the caller has no access to the appointment's store."""

    id: UUID | None
    client_name: str | None
    start_at: datetime
    end_at: datetime


class AppointmentClient(NamedReference):
    phone: str | None
    address: str | None


class AppointmentRead(Schema):
    """`orderId` and `order` are null if the caller cannot read the order."""

    id: UUID
    store_id: UUID
    user_id: UUID
    user_name: str
    client_id: UUID
    client: AppointmentClient
    order_id: UUID | None
    order: FieldWorkOrder | None
    status: AppointmentStatus
    start_at: datetime
    end_at: datetime
    has_overlap: bool
    instructions: str | None
    check_in_at: datetime | None
    check_in_lat: float | None
    check_in_lng: float | None
    without_location: bool
    check_out_at: datetime | None
    outcome: VisitOutcome | None
    note: str | None
    next_appointment_id: UUID | None


class VisitCheckOutResult(AppointmentRead):
    next_appointment: AppointmentRead | None
