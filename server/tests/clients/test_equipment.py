from tests.factories import create_client, create_id, create_order
from tests.support import read_ids, read_json, read_problem


async def request_new_equipment(caller, client):
    body = {"id": create_id(), "type": "Laptop", "brand": "Dell"}
    return await caller.post(f"/clients/{client['id']}/equipment", body)


async def request_serial_edit(caller, order, serial):
    path = f"/clients/{order['clientId']}/equipment/{order['equipmentId']}"
    return await caller.patch(path, {"changes": {"serial": serial}, "expected": {"serial": None}})


async def test_technician_can_add_equipment(technician):
    client = read_json(await request_new_equipment(technician, await create_client(technician)))

    assert [item["type"] for item in client["equipment"]] == ["Laptop"]


async def test_equipment_cannot_be_added_in_other_store(company, owner):
    client = await create_client(owner.select_store(company.second_store.id))

    assert read_problem(await request_new_equipment(owner, client)) == (404, "not_found")


async def test_edited_serial_finds_order(attendant):
    order = await create_order(attendant)

    await request_serial_edit(attendant, order, "WGG244-88213")

    assert read_ids(await attendant.get("/orders", search="wgg24488213")) == [order["id"]]


async def test_stale_edit_is_conflict(attendant):
    order = await create_order(attendant)
    await request_serial_edit(attendant, order, "A1")

    assert read_problem(await request_serial_edit(attendant, order, "B2")) == (409, "edit_conflict")


async def test_equipment_of_other_client_is_not_found(attendant):
    order, other_client = await create_order(attendant), await create_client(attendant)

    response = await request_serial_edit(attendant, order | {"clientId": other_client["id"]}, "A1")

    assert read_problem(response) == (404, "not_found")


async def test_technician_cannot_edit_equipment(technician):
    response = await request_serial_edit(technician, await create_order(technician), "A1")

    assert read_problem(response) == (403, "not_permitted")


async def test_equipment_count_is_limited(attendant, monkeypatch):
    monkeypatch.setattr("fixlane.clients.service.MAX_EQUIPMENT_COUNT", 1)
    client = read_json(await request_new_equipment(attendant, await create_client(attendant)))

    assert read_problem(await request_new_equipment(attendant, client)) == (422, "too_many_records")
