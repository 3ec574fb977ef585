from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from fixlane.models.base import NullableTimestamp, Record, Timestamp, create_enum_type


class TimeEntrySource(StrEnum):
    STOPWATCH = "stopwatch"
    # A stopwatch entry that a user edited. A late start or stop no longer changes it.
    CORRECTED = "corrected"
    MANUAL = "manual"


class TimeEntry(Record, table=True):
    __tablename__ = "time_entry"
    __table_args__ = (
        CheckConstraint("ended_at >= started_at", name="ends_after_start"),
        CheckConstraint(
            "CASE WHEN ended_at IS NULL THEN minutes = 0 ELSE minutes BETWEEN 1 AND 720 END",
            name="minutes_in_range",
        ),
        Index(
            "uq_time_entry_running_user_id",
            "user_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
        Index("ix_time_entry_user_start", "user_id", "started_at"),
    )

    order_id: UUID = Field(foreign_key="service_order.id", index=True)
    store_id: UUID = Field(foreign_key="store.id")
    user_id: UUID = Field(foreign_key="app_user.id")
    source: TimeEntrySource = Field(sa_type=create_enum_type(TimeEntrySource))
    started_at: Timestamp
    ended_at: NullableTimestamp = None
    minutes: int = 0
    # True if the entry was truncated to the maximum length, so its real end is unknown.
    needs_review: bool = False
