import pytest

from tests.factories import create_id
from tests.support import read_error_fields, read_ids, read_json, read_problem

PRICE_EDIT = {"changes": {"priceCents": 6000}, "expected": {"priceCents": 5000}}


async def request_service(caller, name):
    return await caller.post("/services", {"id": create_id(), "name": name, "priceCents": 5000})


@pytest.fixture
async def service(manager):
    return read_json(await request_service(manager, "Revisão geral"))


@pytest.fixture
def path(service):
    return f"/services/{service['id']}"


async def test_list_is_sorted_by_name(manager, technician, service):
    first_service = read_json(await request_service(manager, "bench labor"))

    assert read_ids(await technician.get("/services")) == [first_service["id"], service["id"]]


async def test_search_ignores_accents(manager, service):
    await request_service(manager, "Bench labor")

    assert read_ids(await manager.get("/services", search="revisao")) == [service["id"]]


async def test_duplicate_name_names_field(manager, service):
    assert read_error_fields(await request_service(manager, service["name"])) == ["name"]


async def test_edit_changes_price(manager, service, path):
    await manager.patch(path, PRICE_EDIT)

    assert read_json(await manager.get("/services"))["items"] == [service | {"priceCents": 6000}]


async def test_stale_edit_is_conflict(manager, path):
    await manager.patch(path, PRICE_EDIT)

    response = await manager.patch(path, PRICE_EDIT | {"changes": {"priceCents": 7000}})

    assert read_problem(response) == (409, "edit_conflict")


async def test_deleted_service_leaves_list(manager, path):
    await manager.delete(path)

    assert read_ids(await manager.get("/services")) == []


async def test_replayed_deletion_succeeds(manager, path):
    await manager.delete(path, idempotency_key="deletion")

    assert (await manager.delete(path, idempotency_key="deletion")).status_code == 204


async def test_attendant_cannot_change_price_list(attendant, path):
    responses = [
        await request_service(attendant, "Bench labor"),
        await attendant.patch(path, PRICE_EDIT),
        await attendant.delete(path),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


async def test_service_of_other_company_is_not_found(other_company, path):
    other_owner = await other_company.create_caller("owner")

    assert read_problem(await other_owner.delete(path)) == (404, "not_found")
