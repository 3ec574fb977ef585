"""The low-stock list reads `Product.stocked_store_ids`, which must follow every stock change."""

import asyncio
from datetime import timedelta

import pytest

from fixlane.core.clock import get_current_time
from tests.factories import create_product
from tests.stock.factories import (
    receive_stock,
    request_product_edit,
    reserve_stock,
    submit_count,
    transfer_stock,
)
from tests.support import read_ids, read_json


async def is_listed_as_low(caller, product):
    return product["id"] in read_ids(await caller.get("/products", lowStock=True))


async def test_product_becomes_low_at_its_minimum(owner):
    product = await create_product(owner, balance=5, minQty=3)

    await reserve_stock(owner, product, 2)

    assert await is_listed_as_low(owner, product)


@pytest.mark.parametrize(("old_minimum", "new_minimum", "expected"), [(3, 5, True), (5, 3, False)])
async def test_minimum_edit_changes_low_stock(owner, old_minimum, new_minimum, expected):
    product = await create_product(owner, balance=5, minQty=old_minimum)

    read_json(await request_product_edit(owner, product, minQty=new_minimum))

    assert await is_listed_as_low(owner, product) is expected


async def test_transfer_moves_low_stock_to_source_store(company, owner):
    product = await create_product(owner, balance=5)

    await transfer_stock(owner, product, 5, str(company.second_store.id))

    assert await is_listed_as_low(owner, product)
    assert not await is_listed_as_low(owner.select_store(company.second_store.id), product)


async def test_compensated_movement_leaves_product_stocked(owner):
    product = await create_product(owner, minQty=3)
    await submit_count(owner, product, 5)
    before_count = get_current_time() - timedelta(hours=1)

    await reserve_stock(owner, product, 4, occurredAt=before_count.isoformat())

    assert not await is_listed_as_low(owner, product)


async def test_concurrent_receipts_in_two_stores_both_count(company, owner):
    products = [await create_product(owner) for _ in range(4)]
    callers = (owner, owner.select_store(company.second_store.id))

    await asyncio.gather(
        *(receive_stock(caller, product, 5) for product in products for caller in callers)
    )

    assert read_ids(await owner.select_store("all").get("/products", lowStock=True)) == []
