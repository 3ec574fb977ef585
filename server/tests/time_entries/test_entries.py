import pytest

from fixlane.models.companies import Role
from tests.factories import create_order, deliver_order
from tests.field_work import reassign_order
from tests.support import read_error_fields, read_json, read_problem
from tests.time_entries.factories import (
    create_manual_entry,
    format_time,
    list_entries,
    request_correction,
    request_manual_entry,
    start_stopwatch,
)


@pytest.fixture
async def order(technician):
    return await create_order(technician)


@pytest.mark.parametrize("minutes", [1, 720])
async def test_manual_entry_ends_at_occurred_at(technician, order, minutes):
    entry = await create_manual_entry(technician, order, minutes, occurredAt=format_time(0))

    assert (entry["startedAt"], entry["endedAt"]) == (format_time(-minutes), format_time(0))


@pytest.mark.parametrize("minutes", [0, 721, 1.5])
async def test_manual_entry_outside_range_is_refused(technician, order, minutes):
    assert read_error_fields(await request_manual_entry(technician, order, minutes)) == ["minutes"]


async def test_manual_entry_in_future_is_refused(technician, order):
    response = await request_manual_entry(technician, order, startedAt="2099-01-01T00:00:00Z")

    assert read_problem(response) == (422, "time_in_future")


async def test_delivered_order_accepts_entry(technician, order):
    await deliver_order(technician, order)

    assert (await request_manual_entry(technician, order)).status_code == 201


async def test_list_has_totals_per_user(technician, manager, order):
    await create_manual_entry(technician, order, 30)
    await create_manual_entry(technician, order, 15)
    await create_manual_entry(manager, order, 20)

    result = read_json(await technician.get(f"/orders/{order['id']}/time-entries"))

    totals = [(total["userName"], total["minutes"]) for total in result["totals"]]
    assert totals == [("Test technician", 45), ("Test manager", 20)]
    assert result["totalMinutes"] == 65


async def test_former_technician_cannot_list_entries(technician, manager, order):
    await create_manual_entry(technician, order)
    await reassign_order(manager, order)

    assert (await technician.get(f"/orders/{order['id']}/time-entries")).status_code == 404


async def test_correction_moves_end(technician, order):
    entry = await create_manual_entry(technician, order, startedAt=format_time(0))

    response = await request_correction(technician, entry, startedAt=format_time(10), minutes=45)

    assert read_json(response)["endedAt"] == format_time(55)


async def test_correction_without_change_confirms_truncated_entry(technician, order):
    await start_stopwatch(technician, order)
    entry = (await start_stopwatch(technician, order, 1400))["stoppedEntry"]

    confirmed_entry = read_json(await request_correction(technician, entry, minutes=720))

    assert confirmed_entry["needsReview"] is False


async def test_stale_correction_conflicts(technician, manager, order):
    entry = await create_manual_entry(technician, order)
    read_json(await request_correction(manager, entry, minutes=40))

    response = await request_correction(technician, entry, minutes=50)

    assert (response.status_code, response.json()["current"]["minutes"]) == (409, 40)


async def test_running_entry_cannot_be_corrected(technician, order):
    entry = await start_stopwatch(technician, order)

    response = await request_correction(technician, entry, startedAt=format_time(-5))

    assert read_problem(response) == (409, "time_entry_running")


async def test_attendant_cannot_correct_other_users_entry(technician, attendant, order):
    entry = await create_manual_entry(technician, order)

    assert (await request_correction(attendant, entry, minutes=5)).status_code == 403


@pytest.mark.parametrize("role", ["technician", "manager"])
async def test_author_or_manager_deletes_entry(technician, manager, order, role):
    entry = await create_manual_entry(technician, order)

    await {"technician": technician, "manager": manager}[role].delete(
        f"/time-entries/{entry['id']}"
    )

    assert await list_entries(manager, order) == []


async def test_replayed_delete_succeeds(technician, order):
    path = f"/time-entries/{(await create_manual_entry(technician, order))['id']}"
    await technician.delete(path, idempotency_key="delete")

    assert (await technician.delete(path, idempotency_key="delete")).status_code == 204


async def test_other_technician_cannot_find_entry(company, technician, order):
    entry = await create_manual_entry(technician, order)
    other_technician = await company.create_caller(Role.TECHNICIAN)

    assert (await other_technician.delete(f"/time-entries/{entry['id']}")).status_code == 404


async def test_other_company_cannot_find_entry(other_company, technician, order):
    entry = await create_manual_entry(technician, order)
    other_owner = await other_company.create_caller(Role.OWNER)

    assert (await other_owner.delete(f"/time-entries/{entry['id']}")).status_code == 404
