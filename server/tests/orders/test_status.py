import asyncio

from tests.factories import (
    build_part,
    build_service,
    change_status,
    create_order,
    create_product,
    deliver_order,
    get_balance,
    make_order_ready,
    request_status,
)
from tests.support import read_json, read_problem


async def test_order_reaches_delivered(manager):
    assert (await deliver_order(manager, await create_order(manager)))["status"] == "delivered"


async def test_move_outside_table_is_refused(manager):
    response = await request_status(manager, await create_order(manager), "delivered")

    assert read_problem(response) == (422, "invalid_status_move")


async def test_ready_requires_locked_report(manager):
    order = await change_status(manager, await create_order(manager), "in_repair")

    assert read_problem(await request_status(manager, order, "ready")) == (422, "report_not_locked")


async def test_stale_expected_status_returns_current_order(manager):
    order = await create_order(manager)
    await change_status(manager, order, "in_repair")

    response = await request_status(manager, order, "cancelled")

    assert (response.status_code, response.json()["current"]["status"]) == (409, "in_repair")


async def test_delivery_with_stale_total_is_conflict(manager):
    order = await make_order_ready(manager, await create_order(manager, items=[build_service()]))

    response = await request_status(manager, order, "delivered", expectedTotalCents=1)

    assert read_problem(response) == (409, "total_conflict")


async def test_cancel_order_returns_reserved_parts(manager):
    product = await create_product(manager, balance=5)
    order = await create_order(manager, items=[build_part(product, 2)])

    await change_status(manager, order, "cancelled")

    assert await get_balance(manager, product) == 5


async def test_concurrent_cancellations_return_parts_once(manager):
    product = await create_product(manager, balance=5)
    order = await create_order(manager, items=[build_part(product, 2)])

    await asyncio.gather(*(request_status(manager, order, "cancelled") for _ in range(2)))

    assert await get_balance(manager, product) == 5


async def test_resuming_repair_clears_shortage(manager):
    order = await create_order(manager, items=[build_part(await create_product(manager))])
    order = await change_status(manager, order, "awaiting_part")

    assert (await change_status(manager, order, "in_repair"))["hasShortage"] is False


async def test_status_change_is_logged(manager):
    order = await change_status(manager, await create_order(manager), "in_repair")

    [latest, _created] = read_json(await manager.get(f"/orders/{order['id']}/activity"))

    assert (latest["kind"], latest["details"]) == ("status_changed", {"status": "in_repair"})
