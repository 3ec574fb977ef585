"""Two requests on two connections, both held at a row lock and then released together."""

import asyncio

import pytest
from sqlalchemy import text

from tests.factories import build_part, create_order, create_product, get_balance, request_status
from tests.stock.factories import (
    format_past_time,
    list_low_stock_notifications,
    receive_stock,
    request_product_edit,
    reserve_stock,
    submit_count,
    transfer_stock,
)
from tests.support import read_json

LOCK_BALANCES = text("SELECT FROM stock_balance WHERE product_id = :product_id FOR UPDATE")
COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until_blocked(engine, connection_count):
    async with asyncio.timeout(10):
        while True:
            async with engine.connect() as connection:
                if await connection.scalar(COUNT_BLOCKED_CONNECTIONS) >= connection_count:
                    return


async def run_race(app, product, *requests):
    """Start `requests` in order while the balances of `product` are locked, then unlock them."""
    tasks = []
    async with app.state.engine.begin() as connection:
        await connection.execute(LOCK_BALANCES, {"product_id": product["id"]})
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_until_blocked(app.state.engine, len(tasks))
    return await asyncio.gather(*tasks)


async def add_part(caller, order, product, qty):
    return read_json(await caller.post(f"/orders/{order['id']}/items", build_part(product, qty)))


@pytest.fixture
async def product(manager):
    product = await create_product(manager)
    await receive_stock(manager, product, 5, occurredAt=format_past_time(120))
    return product


@pytest.fixture
async def orders(manager):
    return [await create_order(manager), await create_order(manager)]


async def test_concurrent_reservations_flag_one_order(app, manager, product, orders):
    requests = [add_part(manager, order, product, 5) for order in orders]

    results = await run_race(app, product, *requests)

    assert sorted(result["hasShortage"] for result in results) == [False, True]
    assert await get_balance(manager, product) == -5


async def test_concurrent_reservations_open_one_alert(app, manager, product, orders):
    await run_race(app, product, *(add_part(manager, order, product, 5) for order in orders))

    assert len(await list_low_stock_notifications(manager)) == 1


async def test_concurrent_cancellations_return_parts_once(app, manager, product):
    order = await reserve_stock(manager, product, 2)
    requests = [request_status(manager, order, "cancelled") for _ in range(2)]

    responses = await run_race(app, product, *requests)

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert await get_balance(manager, product) == 5


async def test_cancellation_returns_concurrently_added_part(app, manager, product):
    order = await reserve_stock(manager, product, 2)
    requests = [add_part(manager, order, product, 1), request_status(manager, order, "cancelled")]

    await run_race(app, product, *requests)

    assert await get_balance(manager, product) == 5


async def test_opposite_transfers_do_not_deadlock(app, company, owner, product):
    second_store_owner = owner.select_store(company.second_store.id)
    await receive_stock(second_store_owner, product, 5)

    await run_race(
        app,
        product,
        transfer_stock(owner, product, 2, company.second_store.id),
        transfer_stock(second_store_owner, product, 1, company.store.id),
    )

    assert await get_balance(owner, product) == 4
    assert await get_balance(second_store_owner, product) == 6


@pytest.mark.parametrize("is_count_first", [True, False])
async def test_count_includes_concurrent_earlier_usage(app, manager, product, is_count_first):
    count = submit_count(manager, product, 3, format_past_time(30))
    usage = reserve_stock(manager, product, 2, occurredAt=format_past_time(60))

    await run_race(app, product, *([count, usage] if is_count_first else [usage, count]))

    assert await get_balance(manager, product) == 3


async def test_newer_of_concurrent_counts_sets_balance(app, manager, product):
    await run_race(
        app,
        product,
        submit_count(manager, product, 3, format_past_time(30)),
        submit_count(manager, product, 4, format_past_time(60)),
    )

    assert await get_balance(manager, product) == 3


async def test_reservation_uses_concurrently_changed_minimum(app, manager, product):
    edit = request_product_edit(manager, product, minQty=4)

    _, order = await run_race(app, product, edit, reserve_stock(manager, product, 1))

    assert order["stockLevels"][0]["lowStock"] is True


async def test_count_and_product_edit_do_not_deadlock(app, manager, product):
    edit = request_product_edit(manager, product, minQty=4)

    _, response = await run_race(app, product, submit_count(manager, product, 3), edit)

    assert read_json(response)["balances"][0]["qty"] == 3
