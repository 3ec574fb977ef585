import asyncio
from datetime import datetime
from itertools import permutations

import pytest
import time_machine
from sqlalchemy.exc import IntegrityError

from fixlane.core.clock import get_current_time
from fixlane.models.companies import Role
from fixlane.models.time_entries import TimeEntry, TimeEntrySource
from tests.factories import create_id, create_order
from tests.field_work import list_activity, reassign_order
from tests.support import insert_records, read_json, read_problem
from tests.time_entries.factories import (
    BASE_TIME,
    create_manual_entry,
    format_time,
    get_running_entry,
    list_entries,
    request_correction,
    request_start,
    request_stop,
    start_stopwatch,
    stop_stopwatch,
)


@pytest.fixture
async def order(technician):
    return await create_order(technician)


async def test_stop_stores_phone_times(technician, order):
    entry = await stop_stopwatch(technician, await start_stopwatch(technician, order), 45)

    assert (entry["startedAt"], entry["endedAt"]) == (format_time(0), format_time(45))
    assert entry["minutes"] == 45


async def test_stop_records_activity_at_end_time(technician, order):
    await stop_stopwatch(technician, await start_stopwatch(technician, order), 45)

    [row] = await list_activity(technician, order, "time_logged")

    assert (row["occurredAt"], row["details"]) == (format_time(45), {"minutes": 45})


async def test_second_start_stops_first_entry(technician, order):
    await start_stopwatch(technician, order)

    second_entry = await start_stopwatch(technician, await create_order(technician), 20)

    assert [entry["minutes"] for entry in await list_entries(technician, order)] == [20]
    assert (await get_running_entry(technician))["id"] == second_entry["id"]


async def test_start_returns_stopped_entry(technician, order):
    first_entry = await start_stopwatch(technician, order)

    stopped_entry = (await start_stopwatch(technician, order, 20))["stoppedEntry"]

    assert (stopped_entry["id"], stopped_entry["minutes"]) == (first_entry["id"], 20)


async def test_start_leaves_other_users_entry_running(technician, manager, order):
    entry = await start_stopwatch(technician, order)

    await start_stopwatch(manager, order, 20)

    assert (await get_running_entry(technician))["id"] == entry["id"]


async def test_start_leaves_manual_entry_unchanged(technician, order):
    await create_manual_entry(technician, order, 60, startedAt=format_time(0))

    await start_stopwatch(technician, order, 20)

    assert [entry["minutes"] for entry in await list_entries(technician, order)] == [0, 60]


@pytest.mark.parametrize("minute_offsets", [(0, 10, 20, 30), (0, 0, 0, 0)])
async def test_concurrent_starts_leave_one_running_entry(technician, order, minute_offsets):
    await asyncio.gather(*(start_stopwatch(technician, order, value) for value in minute_offsets))

    entries = await list_entries(technician, order)

    assert sorted(entry["endedAt"] is None for entry in entries) == [False, False, False, True]


async def test_database_refuses_second_running_entry(app, technician, order):
    await start_stopwatch(technician, order)
    entry = TimeEntry(
        order_id=order["id"],
        store_id=order["storeId"],
        user_id=technician.id,
        source=TimeEntrySource.STOPWATCH,
        started_at=BASE_TIME,
    )

    with pytest.raises(IntegrityError, match="uq_time_entry_running_user_id"):
        await insert_records(app, entry)


async def test_duplicate_id_leaves_entry_running(technician, order):
    entry = await start_stopwatch(technician, order)

    response = await request_start(technician, order, 10, id=entry["id"])

    assert read_problem(response) == (409, "already_exists")
    assert (await get_running_entry(technician))["id"] == entry["id"]


async def test_replayed_start_creates_one_entry(technician, order):
    body = {"id": create_id(), "orderId": order["id"], "startedAt": format_time(0)}

    for _ in range(2):
        read_json(await technician.post("/time-entries/start", body, idempotency_key="start"))

    assert len(await list_entries(technician, order)) == 1


@pytest.mark.parametrize("sync_order", sorted(set(permutations("AABB"))), ids="".join)
async def test_two_phones_converge_in_any_sync_order(technician, order, sync_order):
    minute_offsets = {"A": (0, 60), "B": (40, 90)}
    entries = {}
    for phone in sync_order:
        start_offset, stop_offset = minute_offsets[phone]
        if phone in entries:
            await stop_stopwatch(technician, entries[phone], stop_offset)
        else:
            entries[phone] = await start_stopwatch(technician, order, start_offset)

    assert [entry["minutes"] for entry in await list_entries(technician, order)] == [50, 40]


async def test_late_start_leaves_newer_entry_running(technician, order):
    newer_entry = await start_stopwatch(technician, order, 60)

    late_entry = await start_stopwatch(technician, order, 0)

    assert late_entry["endedAt"] == format_time(60)
    assert (await get_running_entry(technician))["id"] == newer_entry["id"]


async def test_late_stop_shortens_interrupted_entry(technician, order):
    entry = await start_stopwatch(technician, order)
    await start_stopwatch(technician, order, 2000)

    stopped_entry = await stop_stopwatch(technician, entry, 25)

    assert (stopped_entry["minutes"], stopped_entry["needsReview"]) == (25, False)


async def test_late_stop_leaves_corrected_entry_unchanged(technician, order):
    entry = await stop_stopwatch(technician, await start_stopwatch(technician, order), 30)
    read_json(await request_correction(technician, entry, minutes=50))

    assert (await stop_stopwatch(technician, entry, 10))["minutes"] == 50


async def test_stop_over_limit_is_refused(technician, order):
    entry = await start_stopwatch(technician, order)

    assert read_problem(await request_stop(technician, entry, 721)) == (422, "stopwatch_too_long")


async def test_start_truncates_previous_entry_over_limit(technician, order):
    await start_stopwatch(technician, order)

    stopped_entry = (await start_stopwatch(technician, order, 1400))["stoppedEntry"]

    assert (stopped_entry["minutes"], stopped_entry["needsReview"]) == (720, True)


async def test_stop_before_start_is_refused(technician, order):
    entry = await start_stopwatch(technician, order)

    assert read_problem(await request_stop(technician, entry, -1)) == (422, "ends_before_start")


async def test_future_start_uses_server_time(technician, order):
    entry = await start_stopwatch(technician, order, startedAt="2099-01-01T00:00:00Z")

    assert datetime.fromisoformat(entry["startedAt"]) <= get_current_time()


async def test_daylight_saving_change_counts_elapsed_minutes(technician, order):
    with time_machine.travel("2027-03-14T12:00:00+00:00"):
        entry = await start_stopwatch(technician, order, startedAt="2027-03-14T01:30:00-05:00")
        body = {"endedAt": "2027-03-14T03:30:00-04:00"}
        response = await technician.post(f"/time-entries/{entry['id']}/stop", body)

    assert read_json(response)["minutes"] == 60


async def test_running_entry_is_null_after_stop(technician, order):
    await stop_stopwatch(technician, await start_stopwatch(technician, order), 5)

    assert await get_running_entry(technician) is None


async def test_running_entry_is_found_from_another_store(company):
    caller = await company.create_caller(Role.TECHNICIAN, [company.store, company.second_store])
    order = await create_order(caller)
    await start_stopwatch(caller, order)

    entry = await get_running_entry(caller.select_store(company.second_store.id))

    assert entry["storeId"] == order["storeId"]
    assert entry["order"]["number"] == order["number"]
    assert entry["order"]["equipment"] == order["equipment"]


async def test_start_stops_entry_of_another_store(company):
    caller = await company.create_caller(Role.TECHNICIAN, [company.store, company.second_store])
    second_store_caller = caller.select_store(company.second_store.id)
    await start_stopwatch(caller, await create_order(caller))

    entry = await start_stopwatch(second_store_caller, await create_order(second_store_caller), 15)

    assert entry["stoppedEntry"]["minutes"] == 15


async def test_former_technician_can_time_work(technician, manager, order):
    await reassign_order(manager, order)

    await stop_stopwatch(technician, await start_stopwatch(technician, order), 30)

    assert [entry["minutes"] for entry in await list_entries(manager, order)] == [30]


async def test_running_entry_hides_reassigned_order(technician, manager, order):
    await start_stopwatch(technician, order)
    await reassign_order(manager, order)

    assert (await get_running_entry(technician))["order"] is None


async def test_unassigned_technician_cannot_start(technician, manager):
    assert (await request_start(technician, await create_order(manager))).status_code == 404
