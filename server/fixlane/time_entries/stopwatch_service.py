"""Starts and stops the stopwatch.

An entry ends at its own stop or at its user's next start, whichever is earlier. The result is
therefore the same in whatever order the user's phones sync.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.core.clock import resolve_occurred_at
from fixlane.core.errors import InvalidFieldError
from fixlane.core.events import EventKind, publish_event
from fixlane.models.orders import ActivityKind
from fixlane.models.time_entries import TimeEntry, TimeEntrySource
from fixlane.time_entries.queries import describe_entry
from fixlane.time_entries.rules import (
    MAX_MINUTES,
    calculate_minutes,
    exceeds_limit,
    resolve_interruption,
)
from fixlane.time_entries.schemas import (
    StopwatchStart,
    StopwatchStartResult,
    StopwatchStop,
    TimeEntryDetail,
    TimeEntryRead,
)
from fixlane.time_entries.service import (
    check_order_accepts_entry,
    lock_editable_entry,
    record_entry_activity,
)


async def start_stopwatch(
    session: AsyncSession, context: AuthContext, body: StopwatchStart
) -> StopwatchStartResult:
    await check_order_accepts_entry(session, context, body.order_id)
    await _lock_stopwatch(session, context.user_id)
    started_at = resolve_occurred_at(body.started_at)
    stopped_entry = await _interrupt_previous_entry(session, context, started_at)
    # This query flushes the stop, which the unique index requires before the insert.
    next_started_at = await _find_next_start(session, context.user_id, started_at)

    entry = TimeEntry(
        id=body.id,
        order_id=body.order_id,
        store_id=context.require_single_store().id,
        user_id=context.user_id,
        source=TimeEntrySource.STOPWATCH,
        started_at=started_at,
    )
    if next_started_at is not None:
        _end_entry(session, context, entry, *resolve_interruption(started_at, next_started_at))
    session.add(entry)
    publish_event(session, EventKind.ORDERS, body.order_id)

    detail = await describe_entry(session, context, entry)
    stopped = stopped_entry and TimeEntryRead(
        **stopped_entry.model_dump(), user_name=detail.user_name
    )
    return StopwatchStartResult(**dict(detail), stopped_entry=stopped)


async def stop_stopwatch(
    session: AsyncSession, context: AuthContext, entry_id: UUID, body: StopwatchStop
) -> TimeEntryDetail:
    """A stop of an entry that has already ended can only shorten it."""
    entry = await lock_editable_entry(session, context, entry_id)
    ended_at = resolve_occurred_at(body.ended_at)
    if ended_at < entry.started_at:
        detail = f"endedAt is before startedAt {entry.started_at.isoformat()}."
        raise InvalidFieldError("endedAt", "ends_before_start", detail)
    if entry.source == TimeEntrySource.STOPWATCH and _is_running_at(entry, ended_at):
        if exceeds_limit(entry.started_at, ended_at):
            detail = f"endedAt is more than {MAX_MINUTES} minutes after startedAt."
            raise InvalidFieldError("endedAt", "stopwatch_too_long", detail)
        _end_entry(session, context, entry, ended_at, needs_review=False)
    return await describe_entry(session, context, entry)


async def _lock_stopwatch(session: AsyncSession, user_id: UUID) -> None:
    """Serialize the starts of one user, who may have no entry yet that could be locked."""
    lock_key = func.hashtextextended(f"stopwatch:{user_id}", 0)
    await session.exec(select(func.pg_advisory_xact_lock(lock_key)))


async def _interrupt_previous_entry(
    session: AsyncSession, context: AuthContext, started_at: datetime
) -> TimeEntry | None:
    """End and return the caller's stopwatch entry that was running at `started_at`, if any."""
    statement = (
        select(TimeEntry)
        .where(
            TimeEntry.user_id == context.user_id,
            TimeEntry.source == TimeEntrySource.STOPWATCH,
            TimeEntry.started_at <= started_at,
        )
        .order_by(col(TimeEntry.started_at).desc(), col(TimeEntry.ended_at).desc().nulls_first())
        .limit(1)
        .with_for_update()
    )
    entry = (await session.exec(statement)).first()
    if entry is None or not _is_running_at(entry, started_at):
        return None
    _end_entry(session, context, entry, *resolve_interruption(entry.started_at, started_at))
    return entry


async def _find_next_start(
    session: AsyncSession, user_id: UUID, started_at: datetime
) -> datetime | None:
    statement = select(func.min(TimeEntry.started_at)).where(
        TimeEntry.user_id == user_id,
        TimeEntry.source != TimeEntrySource.MANUAL,
        TimeEntry.started_at > started_at,
    )
    return (await session.exec(statement)).one()


def _is_running_at(entry: TimeEntry, instant: datetime) -> bool:
    return entry.ended_at is None or instant < entry.ended_at


def _end_entry(
    session: AsyncSession,
    context: AuthContext,
    entry: TimeEntry,
    ended_at: datetime,
    needs_review: bool,
) -> None:
    kind = ActivityKind.TIME_LOGGED if entry.ended_at is None else ActivityKind.TIME_CHANGED
    entry.ended_at = ended_at
    entry.minutes = calculate_minutes(entry.started_at, ended_at)
    entry.needs_review = needs_review
    record_entry_activity(session, context, entry, kind, ended_at)
