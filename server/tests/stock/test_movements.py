from operator import itemgetter

import pytest

from tests.factories import change_status, create_product, get_balance
from tests.stock.factories import (
    build_receipt,
    build_transfer,
    format_past_time,
    list_movements,
    receive_stock,
    reserve_stock,
    transfer_stock,
)
from tests.support import read_error_fields, read_json, read_problem


@pytest.fixture
async def product(manager):
    return await create_product(manager, balance=5)


async def test_cancelled_order_restores_balance(manager, product):
    await change_status(manager, await reserve_stock(manager, product, 2), "cancelled")

    assert await get_balance(manager, product) == 5


async def test_replayed_receipt_applies_once(manager, product):
    receipt = build_receipt(product, 2)

    for _ in range(2):
        read_json(await manager.post("/stock-movements", receipt, idempotency_key=receipt["id"]))

    assert await get_balance(manager, product) == 7


@pytest.mark.parametrize(("qty", "expected_source_qty"), [(2, 3), (6, -1)])
async def test_transfer_changes_both_balances(company, owner, product, qty, expected_source_qty):
    result = await transfer_stock(owner, product, qty, company.second_store.id)

    assert {level["storeId"]: level["qty"] for level in result["stockLevels"]} == {
        str(company.store.id): expected_source_qty,
        str(company.second_store.id): qty,
    }


async def test_transfer_to_inaccessible_store_is_refused(company, manager, product):
    transfer = build_transfer(product, 2, company.second_store.id)

    assert read_error_fields(await manager.post("/stock-movements", transfer)) == ["toStoreId"]


async def test_transfer_to_source_store_is_refused(company, owner, product):
    transfer = build_transfer(product, 2, company.store.id)

    assert read_problem(await owner.post("/stock-movements", transfer)) == (422, "same_store")


async def test_transfer_without_destination_is_refused(owner, product):
    response = await owner.post("/stock-movements", build_receipt(product, 2, kind="transfer"))

    assert read_problem(response) == (422, "invalid_input")


@pytest.mark.parametrize("role", ["attendant", "technician"])
async def test_role_cannot_receive_stock(company, product, role):
    caller = await company.create_caller(role)

    assert (await caller.post("/stock-movements", build_receipt(product, 2))).status_code == 403


async def test_history_pages_by_occurrence_newest_first(manager, product):
    await receive_stock(manager, product, 7, occurredAt=format_past_time(60))
    path = f"/products/{product['id']}/movements"

    first_page = read_json(await manager.get(path, limit=1))
    second_page = read_json(await manager.get(path, cursor=first_page["nextCursor"]))

    assert [item["qty"] for item in first_page["items"] + second_page["items"]] == [5, 7]


async def test_history_names_user_and_own_order(technician, product):
    order = await reserve_stock(technician, product, 2)

    movement = (await list_movements(technician, product))[0]

    assert itemgetter("kind", "qty", "orderId", "orderNumber", "user")(movement) == (
        "reservation",
        -2,
        order["id"],
        order["number"],
        {"id": technician.id, "name": technician.user.name},
    )


async def test_history_hides_order_of_other_technician(company, technician, product):
    await reserve_stock(await company.create_caller("technician"), product, 2)

    movement = (await list_movements(technician, product))[0]

    assert itemgetter("qty", "orderId", "orderNumber")(movement) == (-2, None, None)


async def test_history_shows_transfer_side_of_selected_store(company, owner, product):
    await transfer_stock(owner, product, 2, company.second_store.id)

    [movement] = await list_movements(owner.select_store(company.second_store.id), product)

    assert itemgetter("kind", "qty", "otherStoreName")(movement) == ("transfer", 2, "Downtown")


async def test_history_is_hidden_from_other_company(other_company, product):
    other_owner = await other_company.create_caller("owner")

    assert (await other_owner.get(f"/products/{product['id']}/movements")).status_code == 404
