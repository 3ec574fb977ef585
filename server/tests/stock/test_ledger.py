from decimal import Decimal
from uuid import UUID

import pytest

from fixlane.core.clock import get_current_time
from fixlane.models.stock import MovementKind, Product, StockMovement
from fixlane.stock.count_schemas import MAX_LINE_COUNT
from fixlane.stock.ledger import record_movements
from tests.factories import create_id
from tests.statements import capture_statements
from tests.stock.factories import list_low_stock_notifications
from tests.support import read_json


async def insert_products(caller, product_count, min_qty=0):
    products = [
        Product(
            company_id=caller.user.company_id,
            sku=create_id(),
            name="Belt",
            search_text="belt",
            price_cents=900,
            min_qty=min_qty,
        )
        for _ in range(product_count)
    ]
    async with caller.app.state.session_factory.begin() as session:
        session.add_all(products)
    return products


async def record_receipts(caller, products, **options):
    movements = [
        StockMovement(
            product_id=product.id,
            store_id=UUID(caller.store_id),
            kind=MovementKind.RECEIPT,
            qty=Decimal(1),
            user_id=caller.user.id,
            occurred_at=get_current_time(),
        )
        for product in products
    ]
    async with caller.app.state.session_factory.begin() as session:
        return await record_movements(session, movements, **options)


@pytest.mark.parametrize("product_count", [1, 3000])
@pytest.mark.parametrize(("min_qty", "expected_statement_count"), [(0, 3), (1, 5)])
async def test_statement_count_is_independent_of_movement_count(
    app, manager, product_count, min_qty, expected_statement_count
):
    products = await insert_products(manager, product_count, min_qty)

    with capture_statements(app) as statements:
        levels = await record_receipts(manager, products)

    assert (len(levels), len(statements)) == (product_count, expected_statement_count)


async def test_bulk_load_can_skip_notifications(manager):
    products = await insert_products(manager, 1, min_qty=1)

    await record_receipts(manager, products, should_notify=False)

    assert await list_low_stock_notifications(manager) == []


async def test_count_accepts_maximum_line_count(manager):
    products = await insert_products(manager, MAX_LINE_COUNT)
    lines = [{"productId": str(product.id), "counted": 1} for product in products]

    response = await manager.post("/count-sessions", {"id": create_id(), "lines": lines})

    assert read_json(response)["differenceCount"] == MAX_LINE_COUNT
