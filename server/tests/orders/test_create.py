import asyncio

import pytest

from tests.factories import (
    build_order,
    build_part,
    build_service,
    create_id,
    create_order,
    create_product,
    get_balance,
)
from tests.support import read_error_fields, read_json, read_problem


async def test_total_is_sum_of_lines(manager):
    product = await create_product(manager, balance=5, priceCents=3000)

    order = await create_order(manager, items=[build_service(2, 5000), build_part(product, 2)])

    assert order["totalCents"] == 16000


async def test_fractional_line_is_rounded_half_up(manager):
    order = await create_order(manager, items=[build_service(1.5, 1003)])

    assert order["totalCents"] == 1505


async def test_part_reserves_stock(manager):
    product = await create_product(manager, balance=5)

    await create_order(manager, items=[build_part(product, 2)])

    assert await get_balance(manager, product) == 3


async def test_concurrent_orders_over_balance_are_saved_and_one_is_flagged(manager):
    product = await create_product(manager, balance=5)

    orders = await asyncio.gather(
        *(create_order(manager, items=[build_part(product, 5)]) for _ in range(2))
    )

    assert sorted(order["hasShortage"] for order in orders) == [False, True]
    assert await get_balance(manager, product) == -5


async def test_concurrent_orders_get_consecutive_numbers(manager):
    orders = await asyncio.gather(*(create_order(manager) for _ in range(8)))

    assert sorted(order["number"] for order in orders) == list(range(1, 9))


async def test_failed_order_leaves_no_number_gap(manager):
    item = build_service()
    await manager.post("/orders", await build_order(manager, items=[item, item]))

    assert (await create_order(manager))["number"] == 1


async def test_failed_order_writes_no_equipment(manager):
    body = await build_order(manager, items=[build_service(1, -1)])

    await manager.post("/orders", body)

    assert read_json(await manager.get(f"/clients/{body['clientId']}"))["equipment"] == []


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"fault": " "}, "fault"),
        ({"fault": "a\x00b"}, "fault"),
        ({"dueAt": "2027-01-12T10:00:00"}, "dueAt"),
        ({"clientId": create_id()}, "clientId"),
        ({"technicianId": create_id()}, "technicianId"),
        ({"items": [build_service(qty=0)]}, "items.0.qty"),
        ({"items": [build_service(qty=1.0005)]}, "items.0.qty"),
        ({"items": [build_service(1, 10.5)]}, "items.0.unitPriceCents"),
        ({"items": [build_service(1, -1)]}, "items"),
    ],
)
async def test_invalid_input_names_field(manager, fields, expected_field):
    response = await manager.post("/orders", await build_order(manager, **fields))

    assert (response.status_code, read_error_fields(response)) == (422, [expected_field])


async def test_technician_order_is_assigned_to_self(technician):
    assert (await create_order(technician))["technicianId"] == technician.id


async def test_technician_cannot_assign_another_user(technician, manager):
    body = await build_order(technician, technicianId=manager.id)

    assert read_problem(await technician.post("/orders", body)) == (403, "not_permitted")


async def test_queued_order_keeps_phone_time(manager):
    order = await create_order(manager, occurredAt="2026-03-01T10:00:00Z")

    assert order["createdAt"] == "2026-03-01T10:00:00Z"


async def test_future_phone_time_is_replaced_by_server_time(manager):
    order = await create_order(manager, occurredAt="2099-01-01T00:00:00Z")

    assert order["createdAt"] < "2099"
