import asyncio
from datetime import datetime

import time_machine

from fixlane.models.companies import Role
from tests.factories import deliver_order, make_order_ready, request_status
from tests.finance.factories import list_entries
from tests.quotes.factories import create_approved_quote, request_quote_order
from tests.sales.factories import create_priced_order, list_sales
from tests.support import CompanyFixture, read_json, read_problem


async def test_delivery_creates_receivable_due_that_day(manager):
    order = await create_priced_order(manager, 27000, occurredAt="2025-03-01T15:00:00Z")

    await deliver_order(manager, order, occurredAt="2025-03-10T23:30:00-04:00")

    [entry] = await list_entries(manager)
    assert (entry["amountCents"], entry["dueDate"]) == (27000, "2025-03-10")


async def test_delivery_cannot_precede_order(manager):
    order = await create_priced_order(manager, occurredAt="2025-03-01T15:00:00Z")

    await deliver_order(manager, order, occurredAt="2025-01-01T15:00:00Z")

    [sale] = await list_sales(manager)
    assert sale["at"] == "2025-03-01T15:00:00Z"


async def test_receivable_names_order_instead_of_description(manager):
    order = await deliver_order(manager, await create_priced_order(manager))

    [entry] = await list_entries(manager)

    assert (entry["source"], entry["orderNumber"], entry["description"]) == (
        "order",
        order["number"],
        None,
    )


async def test_discounted_quote_is_sold_and_billed_after_discount(manager):
    quote = await create_approved_quote(manager, discountCents=3000)

    await deliver_order(manager, read_json(await request_quote_order(manager, quote)))

    [sale], [entry] = await list_sales(manager), await list_entries(manager)
    assert (sale["totalCents"], entry["amountCents"]) == (27000, 27000)


async def test_delivery_requires_expected_total(manager):
    order = await make_order_ready(manager, await create_priced_order(manager))

    response = await request_status(manager, order, "delivered")

    assert read_problem(response) == (422, "expected_total_required")


async def test_concurrent_deliveries_create_one_sale(manager):
    order = await make_order_ready(manager, await create_priced_order(manager, 20000))

    await asyncio.gather(
        *(request_status(manager, order, "delivered", expectedTotalCents=20000) for _ in range(2))
    )

    assert (len(await list_sales(manager)), len(await list_entries(manager))) == (1, 1)


async def test_free_order_creates_sale_without_receivable(manager):
    await deliver_order(manager, await create_priced_order(manager, 0))

    assert (len(await list_sales(manager)), await list_entries(manager)) == (1, [])


async def test_seller_is_technician(manager, technician):
    await deliver_order(manager, await create_priced_order(manager, technicianId=technician.id))

    assert [sale["sellerId"] for sale in await list_sales(manager)] == [technician.id]


async def test_seller_of_unassigned_order_is_creator(manager, attendant):
    await deliver_order(manager, await create_priced_order(attendant))

    assert [sale["sellerId"] for sale in await list_sales(manager)] == [attendant.id]


async def test_technician_sale_detail_has_items_and_no_entries(technician):
    await deliver_order(technician, await create_priced_order(technician))
    [sale] = await list_sales(technician)

    detail = read_json(await technician.get(f"/sales/{sale['id']}"))

    assert (len(detail["items"]), detail["entries"]) == (1, [])


async def test_sale_counts_on_store_local_date(app, http):
    company = await CompanyFixture.create(app, http, "America/Sao_Paulo")
    manager = await company.create_caller(Role.MANAGER)
    order = await create_priced_order(manager)

    with time_machine.travel(datetime.fromisoformat("2027-02-01T01:30Z")):
        await deliver_order(manager, order)

    assert [sale["localDate"] for sale in await list_sales(manager)] == ["2027-01-31"]


async def test_search_finds_sale_by_order_number(manager):
    await create_priced_order(manager)
    order = await deliver_order(manager, await create_priced_order(manager))

    sales = await list_sales(manager, search="#2")

    assert [sale["orderId"] for sale in sales] == [order["id"]]
