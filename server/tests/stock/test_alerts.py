import pytest

from tests.factories import create_product
from tests.stock.factories import (
    format_past_time,
    list_low_stock_notifications,
    receive_stock,
    request_product_edit,
    reserve_stock,
    submit_count,
)


@pytest.fixture
async def product(manager):
    return await create_product(manager, balance=4, minQty=3)


async def list_notified_quantities(caller):
    """Return the `qty` of each low-stock notification, oldest first."""
    notifications = await list_low_stock_notifications(caller)
    return [notification["details"]["qty"] for notification in reversed(notifications)]


async def test_part_below_minimum_flags_response(manager, technician):
    product = await create_product(manager, balance=3, minQty=3)

    [level] = (await reserve_stock(technician, product, 1))["stockLevels"]

    assert (level["qty"], level["lowStock"]) == (2, True)


async def test_technician_part_notifies_manager(manager, technician, product):
    await reserve_stock(technician, product, 2)

    [notification] = await list_low_stock_notifications(manager)
    details = notification["details"]
    assert (notification["recordId"], notification["storeId"]) == (product["id"], manager.store_id)
    assert (details["productName"], details["qty"], details["minQty"]) == ("Drain pump", 2, 3)


@pytest.mark.parametrize(
    ("role", "store_name", "expected_quantities"),
    [
        ("owner", "second_store", [3]),
        ("manager", "second_store", []),
        ("attendant", "store", []),
        ("technician", "store", []),
    ],
)
async def test_recipient_depends_on_role_and_store(
    company, manager, product, role, store_name, expected_quantities
):
    caller = await company.create_caller(role, [getattr(company, store_name)])

    await reserve_stock(manager, product, 1)

    assert await list_notified_quantities(caller) == expected_quantities


async def test_balance_above_minimum_notifies_nobody(manager, product):
    await reserve_stock(manager, product, 0.999)

    assert await list_notified_quantities(manager) == []


async def test_open_alert_does_not_notify_again(manager, product):
    await reserve_stock(manager, product, 1)
    await reserve_stock(manager, product, 1)

    assert await list_notified_quantities(manager) == [3]


async def test_recovered_balance_closes_alert(manager, product):
    await reserve_stock(manager, product, 1)
    await receive_stock(manager, product, 1)

    await reserve_stock(manager, product, 2)

    assert await list_notified_quantities(manager) == [3, 2]


@pytest.mark.parametrize(
    ("changes", "expected_quantities"), [({"minQty": 2}, [3, 2]), ({"name": "Pump"}, [3])]
)
async def test_only_changed_minimum_closes_alert(manager, product, changes, expected_quantities):
    await reserve_stock(manager, product, 1)
    await request_product_edit(manager, product, **changes)

    await reserve_stock(manager, product, 1)

    assert await list_notified_quantities(manager) == expected_quantities


async def test_each_store_has_own_alert(company, owner, product):
    await reserve_stock(owner, product, 1)

    await receive_stock(owner.select_store(company.second_store.id), product, 1)

    assert await list_notified_quantities(owner) == [3, 1]


async def test_count_opens_alert(manager, product):
    await submit_count(manager, product, 0)

    assert await list_notified_quantities(manager) == [0]


async def test_compensated_movement_opens_no_alert(manager, product):
    await submit_count(manager, product, 4)

    await reserve_stock(manager, product, 2, occurredAt=format_past_time(10))

    assert await list_notified_quantities(manager) == []
