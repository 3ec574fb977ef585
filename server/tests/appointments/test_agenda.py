from fixlane.models.companies import Role
from tests.appointments.factories import (
    book_appointment,
    build_slot,
    format_hour,
    request_cancel,
    request_check_in,
    request_check_out,
    request_edit,
)
from tests.factories import create_client, create_order
from tests.support import read_ids, read_json


async def test_range_selects_overlapping_appointments_in_start_order(attendant, technician):
    inside, _ends_at_start, crosses_start, _starts_at_end = [
        await book_appointment(attendant, technician, **build_slot(*hours))
        for hours in [(11, 12), (9, 10), (8, 11), (13, 14)]
    ]

    response = await attendant.get(
        "/appointments", **{"from": format_hour(10), "to": format_hour(13)}
    )

    assert read_ids(response) == [crosses_start["id"], inside["id"]]


async def test_cursor_continues_list(attendant, technician, appointment):
    later = await book_appointment(attendant, technician, **build_slot(11, 12))
    cursor = read_json(await attendant.get("/appointments", limit=1))["nextCursor"]

    assert read_ids(await attendant.get("/appointments", cursor=cursor)) == [later["id"]]


async def test_list_filters_by_user(attendant, technician, manager, appointment):
    await book_appointment(attendant, manager)

    response = await attendant.get("/appointments", userId=technician.id)

    assert read_ids(response) == [appointment["id"]]


async def test_list_filters_by_order(attendant, technician, appointment):
    order = await create_order(technician)
    linked = await book_appointment(attendant, technician, order)

    assert read_ids(await technician.get("/appointments", orderId=order["id"])) == [linked["id"]]


async def test_search_matches_client_without_accents(attendant, technician, appointment):
    client = await create_client(attendant, name="João")
    expected = await book_appointment(attendant, technician, clientId=client["id"])

    assert read_ids(await attendant.get("/appointments", search="joao")) == [expected["id"]]


async def test_cancelled_appointment_is_listed_only_on_request(attendant, appointment):
    await request_cancel(attendant, appointment)

    assert read_ids(await attendant.get("/appointments")) == []
    assert len(read_ids(await attendant.get("/appointments", includeCancelled=True))) == 1


async def test_consolidated_view_lists_every_store(company, owner, appointment):
    await book_appointment(owner.select_store(company.second_store.id), owner)

    assert len(read_ids(await owner.select_store("all").get("/appointments"))) == 2


async def test_technician_lists_only_own_appointments(attendant, technician, manager, appointment):
    await book_appointment(attendant, manager)

    assert read_ids(await technician.get("/appointments")) == [appointment["id"]]


async def test_other_technician_gets_404_on_every_route(company, appointment):
    caller = await company.create_caller(Role.TECHNICIAN)

    responses = [
        await caller.get(f"/appointments/{appointment['id']}"),
        await request_edit(caller, appointment, endAt=format_hour(11)),
        await request_cancel(caller, appointment),
        await request_check_in(caller, appointment),
        await request_check_out(caller, appointment),
    ]

    assert {response.status_code for response in responses} == {404}


async def test_other_company_cannot_read_appointment(other_company, appointment):
    other_owner = await other_company.create_caller(Role.OWNER)

    assert (await other_owner.get(f"/appointments/{appointment['id']}")).status_code == 404


async def test_agenda_hides_order_of_other_technician(technician, manager):
    order = await create_order(manager, technicianId=manager.id)
    await book_appointment(manager, technician, order)

    [item] = read_json(await technician.get("/appointments"))["items"]

    assert (item["orderId"], item["order"]) == (None, None)


async def test_order_filter_does_not_reveal_hidden_order(technician, manager):
    order = await create_order(manager, technicianId=manager.id)
    await book_appointment(manager, technician, order)

    assert read_ids(await technician.get("/appointments", orderId=order["id"])) == []
