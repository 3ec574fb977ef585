import asyncio

from fixlane.models.companies import Role
from tests.factories import (
    build_part,
    build_service,
    create_client,
    create_id,
    create_product,
    get_balance,
)
from tests.finance.factories import get_entry, list_outstanding, reverse_settlement, settle_entry
from tests.sales.factories import (
    create_sale,
    create_sale_at,
    list_sales,
    request_sale,
    request_sale_void,
    void_sale,
)
from tests.support import read_error_fields, read_ids, read_json, read_problem


async def test_sale_deducts_parts(manager, attendant):
    product = await create_product(manager, balance=5)

    sale = await create_sale(attendant, items=[build_part(product, 2)])

    assert [level["qty"] for level in sale["stockLevels"]] == [3]


async def test_sale_creates_receivable(manager):
    await create_sale(manager, 20000)

    assert await list_outstanding(manager) == [("receivable", "sale", 20000)]


async def test_line_is_rounded_half_away_from_zero(manager):
    assert (await create_sale(manager, items=[build_service(1.5, 1003)]))["totalCents"] == 1505


async def test_sale_requires_items(manager):
    assert read_error_fields(await request_sale(manager, items=[])) == ["items"]


async def test_negative_total_is_refused(manager):
    assert read_problem(await request_sale(manager, -1)) == (422, "total_out_of_range")


async def test_repeated_id_deducts_parts_once(manager):
    product = await create_product(manager, balance=5)
    fields = {"id": create_id(), "items": [build_part(product, 2)]}

    await asyncio.gather(*(request_sale(manager, **fields) for _ in range(2)))

    assert await get_balance(manager, product) == 3


async def test_technician_cannot_sell(technician):
    assert read_problem(await request_sale(technician)) == (403, "not_permitted")


async def test_attendant_lists_only_own_sales(manager, attendant):
    await create_sale(manager)
    sale = await create_sale(attendant)

    assert read_ids(await attendant.get("/sales")) == [sale["id"]]


async def test_sale_of_other_seller_is_not_found_for_attendant(manager, attendant):
    sale = await create_sale(manager)

    assert (await attendant.get(f"/sales/{sale['id']}")).status_code == 404


async def test_list_filters_by_client(manager):
    client = await create_client(manager)
    sale = await create_sale(manager, clientId=client["id"])
    await create_sale(manager)

    assert read_ids(await manager.get("/sales", clientId=client["id"])) == [sale["id"]]


async def test_list_filters_by_period(manager):
    sales = [await create_sale_at(manager, f"2025-03-0{day}T15:00Z") for day in (1, 2, 3)]

    response = await manager.get("/sales", dateFrom="2025-03-02", dateTo="2025-03-02")

    assert read_ids(response) == [sales[1]["id"]]


async def test_cursor_continues_with_older_sales(manager):
    older_sale = await create_sale(manager)
    await create_sale(manager)
    cursor = read_json(await manager.get("/sales", limit=1))["nextCursor"]

    assert read_ids(await manager.get("/sales", cursor=cursor)) == [older_sale["id"]]


async def test_void_is_negative_sale_with_original_seller_and_rate(company, manager):
    seller = await company.create_caller(Role.ATTENDANT, commission_pct=5)
    await void_sale(manager, (await create_sale(seller, 20000))["id"])

    [void, _sale] = await list_sales(manager)

    assert (void["totalCents"], void["sellerId"], void["commissionPct"]) == (-20000, seller.id, 5)


async def test_void_returns_parts(manager):
    product = await create_product(manager, balance=5)
    sale = await create_sale(manager, items=[build_part(product, 2)])

    await void_sale(manager, sale["id"])

    assert await get_balance(manager, product) == 5


async def test_void_voids_paid_receivable(manager):
    sale = await create_sale(manager, 20000)
    entry = await settle_entry(manager, sale["entries"][0]["id"], 20000)

    await void_sale(manager, sale["id"])

    assert (await get_entry(manager, entry["id"]))["status"] == "void"


async def test_void_refunds_paid_amount(manager):
    sale = await create_sale(manager, 20000)
    await settle_entry(manager, sale["entries"][0]["id"], 8000)

    await void_sale(manager, sale["id"])

    assert await list_outstanding(manager) == [("payable", "refund", 8000)]


async def test_reversal_after_void_cancels_refund(manager):
    sale = await create_sale(manager, 20000)
    entry = await settle_entry(manager, sale["entries"][0]["id"], 8000)
    await void_sale(manager, sale["id"])

    await reverse_settlement(manager, entry["id"])

    assert await list_outstanding(manager) == []


async def test_concurrent_voids_apply_once(manager):
    sale = await create_sale(manager)

    responses = await asyncio.gather(*(request_sale_void(manager, sale["id"]) for _ in range(2)))

    assert {read_problem(response) for response in responses} == {(200, None), (409, "sale_voided")}


async def test_void_cannot_be_voided(manager):
    await void_sale(manager, (await create_sale(manager))["id"])
    [void, _sale] = await list_sales(manager)

    assert read_problem(await request_sale_void(manager, void["id"])) == (409, "sale_voided")


async def test_attendant_cannot_void(attendant):
    sale = await create_sale(attendant)

    assert read_problem(await request_sale_void(attendant, sale["id"])) == (403, "not_permitted")


async def test_sale_cannot_be_backdated(manager):
    response = await request_sale(manager, occurredAt="2025-03-01T15:00Z")

    assert read_error_fields(response) == ["occurredAt"]
