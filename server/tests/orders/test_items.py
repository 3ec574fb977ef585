import pytest

from tests.factories import build_part, build_service, create_order, create_product, get_balance
from tests.support import read_json, read_problem


@pytest.fixture
async def product(manager):
    return await create_product(manager, balance=5, minQty=1)


@pytest.fixture
async def order(manager, product):
    return await create_order(manager, items=[build_part(product, 2)])


def get_item_path(order):
    return f"/orders/{order['id']}/items/{order['items'][0]['id']}"


async def test_added_service_raises_total(manager, order):
    response = await manager.post(f"/orders/{order['id']}/items", build_service(1, 500))

    assert read_json(response)["totalCents"] == 6500


async def test_added_part_above_balance_flags_order(manager, order, product):
    response = await manager.post(f"/orders/{order['id']}/items", build_part(product, 4))

    assert read_json(response)["hasShortage"] is True


async def test_added_part_reports_low_stock(manager, order, product):
    response = await manager.post(f"/orders/{order['id']}/items", build_part(product, 2))

    [level] = read_json(response)["stockLevels"]
    assert (level["qty"], level["lowStock"]) == (1, True)


@pytest.mark.parametrize(("qty", "expected_balance"), [(3, 2), (0.5, 4.5)])
async def test_quantity_change_moves_difference(manager, order, product, qty, expected_balance):
    await manager.patch(get_item_path(order), {"changes": {"qty": qty}, "expected": {"qty": 2}})

    assert await get_balance(manager, product) == expected_balance


async def test_removed_part_returns_to_stock(manager, order, product):
    await manager.delete(get_item_path(order))

    assert await get_balance(manager, product) == 5


async def test_removal_that_makes_total_negative_is_refused(manager):
    order = await create_order(manager, items=[build_service(1, 5000), build_service(1, -1000)])

    assert read_problem(await manager.delete(get_item_path(order))) == (422, "total_out_of_range")
