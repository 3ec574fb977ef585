"""A route's number of SQL statements does not depend on its number of rows."""

from datetime import timedelta

import httpx
import pytest

from fixlane.core.clock import get_current_time
from tests.factories import build_order, build_part, create_id, create_product
from tests.performance.factories import GrowingStore
from tests.quotes.factories import build_quote
from tests.statements import capture_statements
from tests.support import CompanyFixture, read_json

TODAY = get_current_time().date()

READ_PATHS = [
    "/devices",
    "/members",
    "/dashboard",
    "/orders",
    "/orders?search=helen",
    "/orders/{order_id}",
    "/orders/{order_id}/activity",
    "/orders/{order_id}/photos",
    "/orders/{order_id}/time-entries",
    "/orders/{order_id}/signatures",
    "/orders/{order_id}/payments",
    "/equipment-history?equipmentId={equipment_id}",
    "/clients",
    "/clients/{client_id}",
    "/products",
    "/products?lowStock=true",
    "/products/{product_id}/movements",
    "/services",
    "/count-sessions",
    "/count-sessions/{count_id}",
    "/appointments",
    "/calls",
    "/calls/{call_id}",
    "/quotes",
    "/quotes/{quote_id}",
    "/finance-entries",
    "/finance-entries/totals",
    "/finance-entries/{entry_id}",
    "/sales",
    "/sales/{sale_id}",
    f"/reports/sales?dateFrom={TODAY - timedelta(days=1)}&dateTo={TODAY + timedelta(days=1)}",
    "/reports/commission?month=" + f"{TODAY:%Y-%m}",
    "/goals?month=2027-01",
    "/notifications",
]


@pytest.fixture(scope="module")
async def stores(app):
    """One store with the fewest rows, and one with more of everything."""
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="https://testserver") as http:
        small = await GrowingStore.create(await CompanyFixture.create(app, http))
        large = await GrowingStore.create(await CompanyFixture.create(app, http))
        await small.add_rows(1)
        await large.add_rows(2)
        await large.add_rows(3)
        yield small, large


async def count_statements(caller, method, path, **options):
    with capture_statements(caller.app) as statements:
        read_json(await caller.request(method, path, **options))
    return len(statements)


@pytest.mark.parametrize("path", READ_PATHS)
async def test_read_statement_count_is_independent_of_row_count(stores, path):
    small_count, large_count = [
        await count_statements(store.owner, "GET", store.format_path(path)) for store in stores
    ]

    assert small_count == large_count > 1


async def build_sale(_caller, items):
    return {"id": create_id(), "items": items}


async def build_count(_caller, items):
    lines = [{"productId": item["productId"], "counted": 7} for item in items]
    return {"id": create_id(), "lines": lines}


@pytest.mark.parametrize(
    ("path", "build_body"),
    [
        ("/orders", build_order),
        ("/quotes", build_quote),
        ("/sales", build_sale),
        ("/count-sessions", build_count),
    ],
)
async def test_write_statement_count_is_independent_of_line_count(owner, path, build_body):
    products = [await create_product(owner, balance=10) for _ in range(6)]
    bodies = [
        await build_body(owner, items=[build_part(product) for product in line_products])
        for line_products in (products[:1], products[1:])
    ]

    small_count, large_count = [
        await count_statements(owner, "POST", path, json=body) for body in bodies
    ]

    assert small_count == large_count > 1
