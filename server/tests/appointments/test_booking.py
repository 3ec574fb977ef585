import pytest

from fixlane.models.companies import Role
from tests.appointments.factories import (
    book_appointment,
    build_slot,
    format_hour,
    request_booking,
    request_cancel,
    request_check_in,
    request_edit,
)
from tests.factories import create_client, create_order
from tests.field_work import list_activity
from tests.support import read_error_fields, read_json, read_problem


async def request_overlaps(caller, assignee, start_hour=9, end_hour=10, **params):
    times = {"startAt": format_hour(start_hour), "endAt": format_hour(end_hour)}
    return await caller.get("/appointments/overlaps", userId=assignee.id, **times, **params)


async def test_booking_returns_client_address_and_order(attendant, technician):
    client = await create_client(attendant, address="18 Pier Street")
    order = await create_order(attendant, clientId=client["id"])

    appointment = await book_appointment(attendant, technician, order)

    assert appointment["client"]["address"] == "18 Pier Street"
    assert appointment["order"]["number"] == order["number"]


async def test_booking_records_order_activity(attendant, technician):
    order = await create_order(attendant)

    await book_appointment(attendant, technician, order)

    assert len(await list_activity(attendant, order, "visit_booked")) == 1


async def test_technician_cannot_book(technician):
    assert (await request_booking(technician, technician)).status_code == 403


@pytest.mark.parametrize(
    ("end_at", "expected_code"),
    [(format_hour(9), "ends_before_start"), (format_hour(10, day=3), "appointment_too_long")],
)
async def test_invalid_duration_is_refused(attendant, technician, end_at, expected_code):
    response = await request_booking(attendant, technician, endAt=end_at)

    assert read_problem(response) == (422, expected_code)


async def test_user_of_another_store_is_refused(company, attendant):
    assignee = await company.create_caller(Role.TECHNICIAN, [company.second_store])

    assert read_error_fields(await request_booking(attendant, assignee)) == ["userId"]


async def test_order_of_another_client_is_refused(attendant, technician):
    order = await create_order(attendant)

    response = await request_booking(attendant, technician, orderId=order["id"])

    assert read_error_fields(response) == ["orderId"]


async def test_technician_moves_own_appointment(technician, appointment):
    times = {"startAt": format_hour(14), "endAt": format_hour(15)}

    moved = read_json(await request_edit(technician, appointment, **times))

    assert moved == appointment | times


async def test_attendant_reassigns_appointment(attendant, manager, appointment):
    response = await request_edit(attendant, appointment, userId=manager.id)

    assert read_json(response)["userName"] == "Test manager"


async def test_technician_cannot_reassign(technician, manager, appointment):
    assert (await request_edit(technician, appointment, userId=manager.id)).status_code == 403


async def test_move_of_start_past_end_is_refused(attendant, appointment):
    response = await request_edit(attendant, appointment, startAt=format_hour(11))

    assert read_problem(response) == (422, "ends_before_start")


async def test_stale_move_conflicts(attendant, technician, appointment):
    read_json(await request_edit(attendant, appointment, endAt=format_hour(11)))

    response = await request_edit(technician, appointment, endAt=format_hour(12))

    assert (response.status_code, response.json()["current"]["endAt"]) == (409, format_hour(11))


async def test_started_visit_cannot_move(attendant, technician, appointment):
    await request_check_in(technician, appointment)

    response = await request_edit(attendant, appointment, endAt=format_hour(11))

    assert read_problem(response) == (409, "already_checked_in")


async def test_second_cancel_changes_nothing(attendant, appointment):
    await request_cancel(attendant, appointment)

    assert read_json(await request_cancel(attendant, appointment))["status"] == "cancelled"


async def test_technician_cannot_cancel(technician, appointment):
    assert (await request_cancel(technician, appointment)).status_code == 403


async def test_started_visit_cannot_be_cancelled(attendant, technician, appointment):
    await request_check_in(technician, appointment)

    assert read_problem(await request_cancel(attendant, appointment)) == (409, "already_checked_in")


@pytest.mark.usefixtures("appointment")
@pytest.mark.parametrize(("hours", "has_overlap"), [((8, 11), True), ((10, 11), False)])
async def test_booking_reports_overlap(attendant, technician, hours, has_overlap):
    booked = await book_appointment(attendant, technician, **build_slot(*hours))

    assert booked["hasOverlap"] is has_overlap


async def test_overlaps_name_client(attendant, technician, appointment):
    [overlap] = read_json(await request_overlaps(attendant, technician, 8, 11))

    assert (overlap["id"], overlap["clientName"]) == (appointment["id"], "Helen Park")


async def test_overlaps_omit_appointment_being_moved(technician, appointment):
    response = await request_overlaps(technician, technician, excludeId=appointment["id"])

    assert read_json(response) == []


async def test_overlaps_omit_cancelled_appointment(attendant, technician, appointment):
    await request_cancel(attendant, appointment)

    assert read_json(await request_overlaps(attendant, technician)) == []


async def test_overlap_in_inaccessible_store_shows_only_times(company, owner, attendant):
    assignee = await company.create_caller(Role.TECHNICIAN, [company.store, company.second_store])
    await book_appointment(owner.select_store(company.second_store.id), assignee)

    assert read_json(await request_overlaps(attendant, assignee)) == [
        {"id": None, "clientName": None, "startAt": format_hour(9), "endAt": format_hour(10)}
    ]


async def test_technician_cannot_query_overlaps_of_other_user(technician, manager):
    assert (await request_overlaps(technician, manager)).status_code == 403
