from typing import Annotated
from uuid import UUID

from fastapi import Query

from fixlane.auth.dependencies import Context
from fixlane.core.database import Session
from fixlane.core.schema import QueuedWrite
from fixlane.idempotency.routing import create_store_router
from fixlane.time_entries import queries, service, stopwatch_service
from fixlane.time_entries.schemas import (
    OrderTimeEntries,
    RunningTimeEntry,
    StopwatchStart,
    StopwatchStartResult,
    StopwatchStop,
    TimeEntryCreate,
    TimeEntryDetail,
    TimeEntryEdit,
)

router = create_store_router("time entries")


@router.get("/orders/{order_id}/time-entries")
async def list_time_entries(session: Session, context: Context, order_id: UUID) -> OrderTimeEntries:
    return await queries.list_time_entries(session, context, order_id)


@router.get("/time-entries/running")
async def get_running_time_entry(session: Session, context: Context) -> RunningTimeEntry:
    return await queries.get_running_entry(session, context)


@router.post("/time-entries/start", status_code=201)
async def start_stopwatch(
    session: Session, context: Context, body: StopwatchStart
) -> StopwatchStartResult:
    return await stopwatch_service.start_stopwatch(session, context, body)


@router.post("/time-entries/{entry_id}/stop")
async def stop_stopwatch(
    session: Session, context: Context, entry_id: UUID, body: StopwatchStop
) -> TimeEntryDetail:
    return await stopwatch_service.stop_stopwatch(session, context, entry_id, body)


@router.post("/time-entries", status_code=201)
async def create_time_entry(
    session: Session, context: Context, body: TimeEntryCreate
) -> TimeEntryDetail:
    return await service.add_manual_entry(session, context, body)


@router.patch("/time-entries/{entry_id}")
async def edit_time_entry(
    session: Session, context: Context, entry_id: UUID, body: TimeEntryEdit
) -> TimeEntryDetail:
    return await service.edit_entry(session, context, entry_id, body)


@router.delete("/time-entries/{entry_id}", status_code=204)
async def delete_time_entry(
    session: Session, context: Context, entry_id: UUID, query: Annotated[QueuedWrite, Query()]
) -> None:
    await service.delete_entry(session, context, entry_id, query.occurred_at)
