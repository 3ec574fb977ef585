import asyncio

import pytest

from tests.appointments.factories import (
    book_appointment,
    build_slot,
    format_hour,
    request_cancel,
    request_check_in,
    request_check_out,
)
from tests.factories import create_order
from tests.field_work import list_activity
from tests.support import read_error_fields, read_json, read_problem


@pytest.fixture
async def visit(technician, appointment):
    """An appointment that was checked in at 09:00 without a location."""
    return read_json(await request_check_in(technician, appointment, occurredAt=format_hour(9)))


@pytest.mark.parametrize(("lat", "lng"), [(40.712776, -74.005974), (0, 0)])
async def test_check_in_stores_location(technician, appointment, lat, lng):
    visit = read_json(await request_check_in(technician, appointment, lat=lat, lng=lng))

    assert (visit["checkInLat"], visit["checkInLng"], visit["withoutLocation"]) == (lat, lng, False)


async def test_visit_without_location_is_marked(visit):
    assert (visit["checkInLat"], visit["checkInLng"], visit["withoutLocation"]) == (
        None,
        None,
        True,
    )


@pytest.mark.parametrize("location", [{"lat": 40}, {"lat": 91, "lng": 0}, {"lat": "NaN", "lng": 0}])
async def test_invalid_location_is_refused(technician, appointment, location):
    assert (await request_check_in(technician, appointment, **location)).status_code == 422


async def test_concurrent_check_ins_accept_one(technician, appointment):
    responses = await asyncio.gather(*(request_check_in(technician, appointment) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_check_in_to_cancelled_appointment_conflicts(attendant, technician, appointment):
    await request_cancel(attendant, appointment)

    response = await request_check_in(technician, appointment)

    assert read_problem(response) == (409, "appointment_cancelled")


async def test_check_out_stores_phone_times_outcome_and_note(technician, visit):
    response = await request_check_out(technician, visit, note="Fixed", occurredAt=format_hour(10))

    result = read_json(response)
    assert (result["checkInAt"], result["checkOutAt"]) == (format_hour(9), format_hour(10))
    assert (result["outcome"], result["note"]) == ("done", "Fixed")


async def test_check_out_requires_check_in(technician, appointment):
    response = await request_check_out(technician, appointment)

    assert read_problem(response) == (409, "check_in_required")


async def test_check_out_requires_outcome(technician, visit):
    assert read_error_fields(await request_check_out(technician, visit, None)) == ["outcome"]


async def test_check_out_is_never_before_check_in(technician, visit):
    response = await request_check_out(technician, visit, occurredAt=format_hour(8))

    assert read_json(response)["checkOutAt"] == format_hour(9)


async def test_second_check_out_conflicts(technician, visit):
    await request_check_out(technician, visit)

    response = await request_check_out(technician, visit, "partial")

    assert read_problem(response) == (409, "already_checked_out")


async def test_check_out_records_order_activity(attendant, technician):
    order = await create_order(technician)
    appointment = await book_appointment(attendant, technician, order)
    await request_check_in(technician, appointment)

    await request_check_out(technician, appointment)

    assert len(await list_activity(attendant, order, "visit_finished")) == 1


async def test_rescheduled_outcome_books_next_appointment(technician, appointment, visit):
    slot = build_slot(day=4)

    response = await request_check_out(technician, visit, "rescheduled", nextAppointment=slot)

    result = read_json(response)
    assert result["nextAppointmentId"] == slot["id"]
    assert result["nextAppointment"] == appointment | slot


async def test_rescheduled_outcome_requires_next_appointment(technician, visit):
    assert (await request_check_out(technician, visit, "rescheduled")).status_code == 422


async def test_invalid_next_appointment_leaves_visit_checked_in(technician, visit):
    slot = build_slot(10, 9)

    response = await request_check_out(technician, visit, "rescheduled", nextAppointment=slot)

    assert read_error_fields(response) == ["nextAppointment.endAt"]
    assert read_json(await technician.get(f"/appointments/{visit['id']}")) == visit


async def test_next_appointment_with_same_id_conflicts(technician, visit):
    slot = build_slot(day=4) | {"id": visit["id"]}

    response = await request_check_out(technician, visit, "rescheduled", nextAppointment=slot)

    assert read_problem(response) == (409, "already_exists")


async def test_rescheduling_keeps_link_to_hidden_order(technician, manager):
    order = await create_order(manager, technicianId=manager.id)
    appointment = await book_appointment(manager, technician, order)
    await request_check_in(technician, appointment)
    slot = build_slot(day=4)

    response = await request_check_out(technician, appointment, "rescheduled", nextAppointment=slot)

    assert order["id"] not in response.text
    assert read_json(await manager.get(f"/appointments/{slot['id']}"))["orderId"] == order["id"]
