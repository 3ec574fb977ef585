"""Adds manual time entries, and corrects and deletes any entry."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.core.clock import get_current_time, resolve_occurred_at
from fixlane.core.edits import resolve_changes
from fixlane.core.errors import ConflictError, InvalidFieldError, NotFoundError
from fixlane.core.record_limits import check_record_limit
from fixlane.models.orders import ActivityKind
from fixlane.models.time_entries import TimeEntry, TimeEntrySource
from fixlane.orders.activity import record_activity
from fixlane.orders.queries import get_order_for_field_work
from fixlane.time_entries.queries import describe_entry, select_visible_time_entries
from fixlane.time_entries.schemas import TimeEntryCreate, TimeEntryDetail, TimeEntryEdit

MAX_ENTRY_COUNT = 1000
MAX_CLOCK_SKEW = timedelta(minutes=5)


async def add_manual_entry(
    session: AsyncSession, context: AuthContext, body: TimeEntryCreate
) -> TimeEntryDetail:
    await check_order_accepts_entry(session, context, body.order_id)
    occurred_at = resolve_occurred_at(body.occurred_at)
    duration = timedelta(minutes=body.minutes)
    started_at = body.started_at or occurred_at - duration
    _check_not_future(started_at, "startedAt")
    entry = TimeEntry(
        id=body.id,
        order_id=body.order_id,
        store_id=context.require_single_store().id,
        user_id=context.user_id,
        source=TimeEntrySource.MANUAL,
        started_at=started_at,
        ended_at=started_at + duration,
        minutes=body.minutes,
    )
    session.add(entry)
    record_entry_activity(session, context, entry, ActivityKind.TIME_LOGGED, occurred_at)
    return await describe_entry(session, context, entry)


async def edit_entry(
    session: AsyncSession, context: AuthContext, entry_id: UUID, edit: TimeEntryEdit
) -> TimeEntryDetail:
    """An edit that changes no value confirms an entry that needs review."""
    entry = await lock_editable_entry(session, context, entry_id)
    current = await describe_entry(session, context, entry)
    if entry.ended_at is None:
        raise ConflictError("time_entry_running", f"Time entry {entry_id} is running.", current)
    changes = resolve_changes(edit, current)
    if not changes and not entry.needs_review:
        return current

    entry.sqlmodel_update(changes)
    _check_not_future(entry.started_at, "changes.startedAt")
    entry.ended_at = entry.started_at + timedelta(minutes=entry.minutes)
    entry.needs_review = False
    if entry.source == TimeEntrySource.STOPWATCH:
        entry.source = TimeEntrySource.CORRECTED
    occurred_at = resolve_occurred_at(edit.occurred_at)
    record_entry_activity(session, context, entry, ActivityKind.TIME_CHANGED, occurred_at)
    return await describe_entry(session, context, entry)


async def delete_entry(
    session: AsyncSession, context: AuthContext, entry_id: UUID, reported_at: datetime | None
) -> None:
    entry = await lock_editable_entry(session, context, entry_id)
    await session.delete(entry)
    occurred_at = resolve_occurred_at(reported_at)
    record_entry_activity(session, context, entry, ActivityKind.TIME_REMOVED, occurred_at)


async def check_order_accepts_entry(
    session: AsyncSession, context: AuthContext, order_id: UUID
) -> None:
    await get_order_for_field_work(session, context, order_id)
    is_of_order = col(TimeEntry.order_id) == order_id
    await check_record_limit(session, is_of_order, MAX_ENTRY_COUNT, "orderId")


async def lock_editable_entry(
    session: AsyncSession, context: AuthContext, entry_id: UUID
) -> TimeEntry:
    statement = select_visible_time_entries(context).where(TimeEntry.id == entry_id)
    entry = (await session.exec(statement.with_for_update())).first()
    if entry is None:
        raise NotFoundError("Time entry", entry_id)
    if entry.user_id != context.user_id:
        context.require_permission(Permission.EDIT_ALL_TIME_ENTRIES)
    return entry


def record_entry_activity(
    session: AsyncSession,
    context: AuthContext,
    entry: TimeEntry,
    kind: ActivityKind,
    occurred_at: datetime,
) -> None:
    record_activity(session, context, entry.order_id, kind, occurred_at, {"minutes": entry.minutes})


def _check_not_future(started_at: datetime, field: str) -> None:
    if started_at > get_current_time() + MAX_CLOCK_SKEW:
        detail = f"startedAt {started_at.isoformat()} is in the future."
        raise InvalidFieldError(field, "time_in_future", detail)
