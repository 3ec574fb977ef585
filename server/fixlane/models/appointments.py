from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Double, Index
from sqlmodel import Field

from fixlane.models.base import NullableTimestamp, Record, Timestamp, create_enum_type


class VisitOutcome(StrEnum):
    DONE = "done"
    PARTIAL = "partial"
    CLIENT_ABSENT = "client_absent"
    RESCHEDULED = "rescheduled"


class AppointmentStatus(StrEnum):
    SCHEDULED = "scheduled"
    CHECKED_IN = "checked_in"
    CHECKED_OUT = "checked_out"
    CANCELLED = "cancelled"


class Appointment(Record, table=True):
    __table_args__ = (
        CheckConstraint(
            "end_at > start_at AND end_at - start_at <= interval '24 hours'", name="duration"
        ),
        CheckConstraint(
            "(status IN ('checked_in', 'checked_out')) = (check_in_at IS NOT NULL)",
            name="status_matches_check_in",
        ),
        CheckConstraint(
            "(status = 'checked_out') = (check_out_at IS NOT NULL)", name="status_matches_check_out"
        ),
        CheckConstraint("check_out_at >= check_in_at", name="check_out_after_check_in"),
        CheckConstraint("(check_out_at IS NULL) = (outcome IS NULL)", name="check_out_has_outcome"),
        CheckConstraint("(check_in_lat IS NULL) = (check_in_lng IS NULL)", name="coordinate_pair"),
        Index("ix_appointment_store_start", "store_id", "start_at", "id"),
        Index("ix_appointment_user_start", "user_id", "start_at", "id"),
        # Orders the consolidated list, which spans several stores.
        Index("ix_appointment_all_start", "start_at", "id"),
    )

    store_id: UUID = Field(foreign_key="store.id")
    user_id: UUID = Field(foreign_key="app_user.id")
    client_id: UUID = Field(foreign_key="client.id", index=True)
    order_id: UUID | None = Field(default=None, foreign_key="service_order.id", index=True)
    status: AppointmentStatus = Field(
        default=AppointmentStatus.SCHEDULED, sa_type=create_enum_type(AppointmentStatus)
    )
    start_at: Timestamp
    end_at: Timestamp
    # Written when booking. `note` is written at check-out.
    instructions: str | None = None
    check_in_at: NullableTimestamp = None
    check_in_lat: float | None = Field(default=None, sa_type=Double)
    check_in_lng: float | None = Field(default=None, sa_type=Double)
    check_out_at: NullableTimestamp = None
    outcome: VisitOutcome | None = Field(default=None, sa_type=create_enum_type(VisitOutcome))
    note: str | None = None
    next_appointment_id: UUID | None = Field(default=None, foreign_key="appointment.id")
