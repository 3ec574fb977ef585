from tests.factories import change_status, create_order
from tests.support import read_json, read_problem


async def request_edit(caller, order, **changes):
    expected = {name: order[name] for name in changes}
    return await caller.patch(f"/orders/{order['id']}", {"changes": changes, "expected": expected})


async def test_edits_to_different_fields_merge(manager, attendant):
    order = await create_order(manager)
    await request_edit(manager, order, priority="high")

    edited = read_json(await request_edit(attendant, order, fault="Leaks"))

    assert (edited["priority"], edited["fault"]) == ("high", "Leaks")


async def test_edits_to_same_field_conflict(manager, attendant):
    order = await create_order(manager)
    await request_edit(manager, order, fault="Leaks")

    response = await request_edit(attendant, order, fault="No power")

    assert (response.status_code, response.json()["current"]["fault"]) == (409, "Leaks")


async def test_due_date_can_be_cleared(manager):
    order = await create_order(manager, dueAt="2027-02-01T12:00:00Z")

    assert read_json(await request_edit(manager, order, dueAt=None))["dueAt"] is None


async def test_edit_without_expected_value_is_refused(manager):
    order = await create_order(manager)
    body = {"changes": {"fault": "Leaks"}, "expected": {}}

    assert (await manager.patch(f"/orders/{order['id']}", body)).status_code == 422


async def test_technician_cannot_reassign(technician, manager):
    order = await create_order(technician)

    assert (await request_edit(technician, order, technicianId=manager.id)).status_code == 403


async def test_cancelled_order_cannot_change(manager):
    order = await change_status(manager, await create_order(manager), "cancelled")

    assert read_problem(await request_edit(manager, order, fault="Leaks")) == (409, "order_closed")
