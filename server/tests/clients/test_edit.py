import asyncio

from tests.factories import create_client
from tests.support import read_error_fields, read_ids, read_json, read_problem


async def request_edit(caller, client, **changes):
    body = {"changes": changes, "expected": {name: client[name] for name in changes}}
    return await caller.patch(f"/clients/{client['id']}", body)


async def test_edit_updates_search(attendant):
    client = await create_client(attendant, name="Helen Park")

    await request_edit(attendant, client, name="Helena Conceição")

    assert read_ids(await attendant.get("/clients", search="conceicao")) == [client["id"]]
    assert read_ids(await attendant.get("/clients", search="park")) == []


async def test_null_clears_optional_field(attendant):
    client = await create_client(attendant, phone="555 0100")

    assert read_json(await request_edit(attendant, client, phone=None))["phone"] is None


async def test_concurrent_edits_of_different_fields_are_both_searchable(attendant, manager):
    client = await create_client(attendant)

    await asyncio.gather(
        request_edit(attendant, client, phone="555-0199"),
        request_edit(manager, client, name="Rosa Almeida"),
    )

    assert read_ids(await attendant.get("/clients", search="rosa 5550199")) == [client["id"]]


async def test_stale_edit_returns_stored_client(attendant, manager):
    client = await create_client(attendant)
    await request_edit(manager, client, name="Rosa Almeida")

    response = await request_edit(attendant, client, name="Omar Haddad")

    assert read_problem(response) == (409, "edit_conflict")
    assert response.json()["current"]["name"] == "Rosa Almeida"


async def test_invalid_email_names_field(attendant):
    response = await request_edit(attendant, await create_client(attendant), email="helen@")

    assert read_error_fields(response) == ["changes.email"]


async def test_technician_cannot_edit_client(technician):
    response = await request_edit(technician, await create_client(technician), name="Rosa")

    assert read_problem(response) == (403, "not_permitted")


async def test_client_of_other_store_is_not_found(company, owner):
    client = await create_client(owner.select_store(company.second_store.id))

    assert read_problem(await request_edit(owner, client, name="Rosa")) == (404, "not_found")
