from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from fixlane.core.edits import Edit
from fixlane.core.schema import SCHEMA_CONFIG, Instant, QueuedWrite, Schema
from fixlane.models.time_entries import TimeEntrySource
from fixlane.orders.field_work import FieldWorkOrder
from fixlane.time_entries.rules import MAX_MINUTES

Minutes = Annotated[int, Field(ge=1, le=MAX_MINUTES, strict=True)]


class StopwatchStart(Schema):
    id: UUID
    order_id: UUID
    started_at: Instant


class StopwatchStop(Schema):
    ended_at: Instant


class TimeEntryCreate(QueuedWrite):
    """A manual entry. Without `startedAt`, it ends at `occurredAt`."""

    id: UUID
    order_id: UUID
    minutes: Minutes
    started_at: Instant | None = None


@with_config(SCHEMA_CONFIG)
class TimeEntryChanges(TypedDict, total=False):
    started_at: Instant
    minutes: Minutes


class TimeEntryEdit(Edit[TimeEntryChanges]):
    pass


class TimeEntryRead(Schema):
    id: UUID
    order_id: UUID
    store_id: UUID
    user_id: UUID
    user_name: str
    source: TimeEntrySource
    started_at: datetime
    ended_at: datetime | None
    minutes: int
    needs_review: bool


class TimeEntryDetail(TimeEntryRead):
    """`order` is null if the caller can no longer read the order."""

    order: FieldWorkOrder | None


class StopwatchStartResult(TimeEntryDetail):
    """`stoppedEntry` is the caller's earlier entry, if this start stopped or shortened it."""

    stopped_entry: TimeEntryRead | None


class RunningTimeEntry(Schema):
    entry: TimeEntryDetail | None


class UserTimeTotal(Schema):
    user_id: UUID
    user_name: str
    minutes: int


class OrderTimeEntries(Schema):
    items: list[TimeEntryRead]
    totals: list[UserTimeTotal]
    total_minutes: int
