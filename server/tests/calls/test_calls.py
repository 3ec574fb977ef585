import pytest

from tests.calls.factories import build_call, create_call
from tests.factories import create_client, create_id
from tests.support import read_error_fields, read_ids, read_json, read_problem


async def request_contact(caller, call, **fields):
    body = {"id": create_id(), "channel": "message", "note": "Sent the address."} | fields
    return await caller.post(f"/calls/{call['id']}/contacts", body)


async def request_close(caller, call):
    return await caller.post(f"/calls/{call['id']}/close")


async def test_channel_is_stored_on_first_contact(attendant):
    call = await create_call(attendant, channel="visit", note="Came to the counter.")

    [contact] = call["contacts"]
    assert (contact["channel"], contact["note"]) == ("visit", "Came to the counter.")


async def test_contacts_are_listed_newest_first(attendant, manager):
    call = read_json(await request_contact(manager, await create_call(attendant)))

    assert [contact["user"]["id"] for contact in call["contacts"]] == [manager.id, attendant.id]


async def test_summary_keeps_first_channel_and_counts_contacts(attendant):
    call = await create_call(attendant, occurredAt="2026-03-01T10:00:00Z")
    await request_contact(attendant, call, at="2026-03-02T10:00:00Z")

    [summary] = read_json(await attendant.get("/calls"))["items"]

    assert (summary["channel"], summary["contactCount"]) == ("phone", 2)
    assert summary["lastContactAt"] == "2026-03-02T10:00:00Z"


async def test_contact_cannot_precede_call(attendant):
    call = await create_call(attendant)

    response = await request_contact(attendant, call, at="2020-01-01T00:00:00Z")

    assert read_problem(response) == (422, "contact_before_call")


async def test_open_call_can_be_closed(attendant):
    call = await create_call(attendant)

    assert read_json(await request_close(attendant, call))["status"] == "closed"


async def test_closed_call_cannot_be_closed_again(attendant):
    call = read_json(await request_close(attendant, await create_call(attendant)))

    assert read_problem(await request_close(attendant, call)) == (409, "call_not_open")


async def test_closed_call_accepts_contact(attendant):
    call = read_json(await request_close(attendant, await create_call(attendant)))

    assert read_json(await request_contact(attendant, call))["contactCount"] == 2


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"subject": " "}, "subject"),
        ({"channel": "fax"}, "channel"),
        ({"clientId": create_id()}, "clientId"),
    ],
)
async def test_invalid_input_names_field(attendant, fields, expected_field):
    response = await attendant.post("/calls", await build_call(attendant, **fields))

    assert read_error_fields(response) == [expected_field]


async def test_list_filters_by_status(attendant):
    open_call = await create_call(attendant)
    await request_close(attendant, await create_call(attendant))

    assert read_ids(await attendant.get("/calls", status="open")) == [open_call["id"]]


async def test_list_filters_by_client(attendant):
    call, _ = await create_call(attendant), await create_call(attendant)

    assert read_ids(await attendant.get("/calls", clientId=call["clientId"])) == [call["id"]]


@pytest.mark.parametrize("search", ["joao", "fogao", "joao acende"])
async def test_search_covers_client_and_subject(attendant, search):
    await create_call(attendant)
    client = await create_client(attendant, name="João Silva")
    call = await create_call(attendant, clientId=client["id"], subject="Fogão não acende")

    assert read_ids(await attendant.get("/calls", search=search)) == [call["id"]]


async def test_pages_run_newest_first(attendant):
    call_ids = [(await create_call(attendant))["id"] for _ in range(3)]

    first_page = await attendant.get("/calls", limit=2)
    second_page = await attendant.get("/calls", cursor=first_page.json()["nextCursor"])

    assert read_ids(first_page) + read_ids(second_page) == call_ids[::-1]


async def test_technician_has_no_access(attendant, technician):
    call = await create_call(attendant)

    responses = [
        await technician.get("/calls"),
        await technician.get(f"/calls/{call['id']}"),
        await technician.post("/calls", await build_call(technician)),
        await request_contact(technician, call),
        await request_close(technician, call),
    ]

    assert {read_problem(response) for response in responses} == {(403, "not_permitted")}


async def test_call_of_other_store_is_not_found(company, owner):
    call = await create_call(owner.select_store(company.second_store.id))

    assert read_problem(await owner.get(f"/calls/{call['id']}")) == (404, "not_found")


async def test_contact_count_is_limited(attendant, monkeypatch):
    monkeypatch.setattr("fixlane.calls.service.MAX_CONTACT_COUNT", 1)

    response = await request_contact(attendant, await create_call(attendant))

    assert read_problem(response) == (422, "too_many_records")
