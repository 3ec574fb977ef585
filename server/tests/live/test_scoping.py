from fixlane.models.companies import Role
from tests.factories import change_status, create_client, create_order
from tests.live.factories import build_event
from tests.support import read_ids, read_json


async def reassign_order(caller, order, technician_id):
    body = {
        "changes": {"technicianId": technician_id},
        "expected": {"technicianId": order["technicianId"]},
    }
    return read_json(await caller.patch(f"/orders/{order['id']}", body))


async def test_technician_receives_an_assigned_order(subscribe, manager, technician):
    socket = await subscribe(technician)

    order = await create_order(manager, technicianId=technician.id)

    assert build_event("orders", order) in await socket.drain_messages(manager)


async def test_technician_receives_nothing_of_another_technician(
    subscribe, company, manager, technician
):
    colleague = await company.create_caller(Role.TECHNICIAN)
    client = await create_client(manager)
    socket = await subscribe(technician)

    await create_order(manager, clientId=client["id"], technicianId=colleague.id)

    kinds = {message["kind"] for message in await socket.drain_messages(manager)}
    assert kinds.isdisjoint({"orders", "notifications"})


async def test_technician_is_told_of_a_lost_order(subscribe, manager, technician):
    order = await create_order(manager, technicianId=technician.id)
    socket = await subscribe(technician)
    await socket.drain_messages(manager)

    await reassign_order(manager, order, None)

    assert await socket.drain_messages(manager) == [build_event("orders", order)]


async def test_order_assigned_after_subscribing_is_reported_when_lost(
    subscribe, manager, technician
):
    socket = await subscribe(technician)
    order = await create_order(manager, technicianId=technician.id)
    await socket.drain_messages(manager)

    await reassign_order(manager, order, None)

    assert await socket.drain_messages(manager) == [build_event("orders", order)]


async def test_technician_receives_no_later_change_of_a_lost_order(subscribe, manager, technician):
    order = await create_order(manager, technicianId=technician.id)
    socket = await subscribe(technician)
    await reassign_order(manager, order, None)
    await socket.drain_messages(manager)

    await change_status(manager, order, "in_repair")

    assert await socket.drain_messages(manager) == []


async def test_another_company_receives_nothing(subscribe, manager, other_company):
    outsider = await other_company.create_caller(Role.OWNER)
    socket = await subscribe(outsider)

    await create_order(manager)

    assert await socket.drain_messages(outsider) == []


async def test_selected_store_receives_nothing_of_another_store(subscribe, company, owner):
    socket = await subscribe(owner)

    await create_order(owner.select_store(company.second_store.id))

    assert await socket.drain_messages(owner) == []


async def test_consolidated_view_receives_every_store(subscribe, company, owner):
    socket = await subscribe(owner.select_store("all"))

    order = await create_order(owner.select_store(company.second_store.id))

    assert build_event("orders", order) in await socket.drain_messages(owner)


async def test_refused_write_publishes_nothing(subscribe, manager):
    order = await create_order(manager)
    socket = await subscribe(manager)
    await socket.drain_messages(manager)

    body = {"status": "ready", "expectedStatus": "open"}
    await manager.post(f"/orders/{order['id']}/status", body)

    assert await socket.drain_messages(manager) == []


async def test_notification_reaches_its_user(subscribe, manager, technician):
    socket = await subscribe(technician)

    await create_order(manager, technicianId=technician.id)

    [notification_id] = read_ids(await technician.get("/notifications"))
    assert {"kind": "notifications", "id": notification_id} in await socket.drain_messages(manager)


async def test_owner_is_told_of_a_revoked_device(subscribe, owner, technician):
    socket = await subscribe(owner)

    await technician.delete(f"/devices/{technician.device.id}")

    assert await socket.receive_message() == {"kind": "devices", "id": str(technician.device.id)}
