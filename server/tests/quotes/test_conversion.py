import asyncio

import pytest

from fixlane.core.translation import Locale
from tests.calls.factories import create_call, get_call
from tests.factories import (
    build_part,
    build_service,
    change_status,
    create_client,
    create_order,
    create_product,
    deliver_order,
    get_balance,
)
from tests.quotes.factories import (
    build_source_fields,
    create_approved_quote,
    create_sent_quote,
    get_quote,
    request_quote_action,
    request_quote_order,
)
from tests.support import insert_records, read_error_fields, read_json, read_problem


async def test_discount_becomes_negative_service_item(attendant):
    quote = await create_approved_quote(attendant, discountCents=3000)

    order = read_json(await request_quote_order(attendant, quote))

    assert [(item["kind"], item["unitPriceCents"]) for item in order["items"]] == [
        ("service", 30000),
        ("service", -3000),
    ]


async def test_order_sale_and_receivable_have_discounted_total(manager):
    quote = await create_approved_quote(manager, discountCents=3000)
    order = read_json(await request_quote_order(manager, quote))

    order = await deliver_order(manager, order)

    [sale] = read_json(await manager.get("/sales"))["items"]
    [receivable] = read_json(await manager.get("/finance-entries"))["items"]
    assert order["totalCents"] == sale["totalCents"] == receivable["amountCents"] == 27000


async def test_zero_discount_adds_no_item(attendant):
    order = read_json(await request_quote_order(attendant, await create_approved_quote(attendant)))

    assert len(order["items"]) == 1


@pytest.mark.parametrize(
    ("locale", "expected_description"),
    [
        (Locale.ENGLISH, "Discount (quote #1)"),
        (Locale.BRAZILIAN_PORTUGUESE, "Desconto (orçamento nº 1)"),
    ],
)
async def test_discount_description_uses_company_locale(
    app, company, attendant, locale, expected_description
):
    company.record.locale = locale
    await insert_records(app, company.record)
    quote = await create_approved_quote(attendant, discountCents=3000)

    order = read_json(await request_quote_order(attendant, quote))

    assert order["items"][-1]["description"] == expected_description


async def test_request_can_supply_discount_description(attendant):
    quote = await create_approved_quote(attendant, discountCents=3000)

    order = read_json(await request_quote_order(attendant, quote, discountDescription="Loyalty"))

    assert order["items"][-1]["description"] == "Loyalty"


async def test_request_items_replace_quote_items_and_keep_discount(attendant):
    quote = await create_approved_quote(attendant, discountCents=3000)

    order = read_json(await request_quote_order(attendant, quote, items=[build_service(1, 10000)]))

    assert order["totalCents"] == 7000


async def test_largest_quote_fits_order_with_discount(attendant):
    items = [build_service() for _ in range(199)]
    quote = await create_approved_quote(attendant, items=items, discountCents=1)

    assert len(read_json(await request_quote_order(attendant, quote))["items"]) == 200


async def test_order_and_quote_reference_each_other(attendant):
    quote = await create_approved_quote(attendant)

    order = read_json(await request_quote_order(attendant, quote))

    assert order["quoteId"] == quote["id"]
    assert (await get_quote(attendant, quote))["orderId"] == order["id"]


async def test_concurrent_conversions_create_one_order(manager):
    product = await create_product(manager, balance=5)
    quote = await create_approved_quote(manager, items=[build_part(product, 2)])

    responses = await asyncio.gather(*(request_quote_order(manager, quote) for _ in range(2)))

    assert sorted(map(read_problem, responses)) == [(201, None), (409, "quote_converted")]
    assert await get_balance(manager, product) == 3


async def test_unapproved_quote_cannot_be_converted(attendant):
    response = await request_quote_order(attendant, await create_sent_quote(attendant))

    assert read_problem(response) == (409, "quote_not_approved")


async def test_order_must_be_for_quote_client(attendant):
    quote, other_client = await create_approved_quote(attendant), await create_client(attendant)

    response = await request_quote_order(attendant, quote, clientId=other_client["id"])

    assert read_error_fields(response) == ["clientId"]


async def test_order_converts_open_call_of_quote(attendant):
    call = await create_call(attendant)
    quote = await create_approved_quote(attendant, clientId=call["clientId"], callId=call["id"])

    order = read_json(await request_quote_order(attendant, quote))

    call = await get_call(attendant, call)
    assert (call["status"], call["orderId"]) == ("converted", order["id"])


async def test_closed_call_does_not_block_order(attendant):
    call = await create_call(attendant)
    quote = await create_approved_quote(attendant, clientId=call["clientId"], callId=call["id"])
    await attendant.post(f"/calls/{call['id']}/close")

    assert read_json(await request_quote_order(attendant, quote))["callId"] is None


async def test_active_source_order_blocks_second_order(attendant):
    order = await create_order(attendant)
    quote = await create_approved_quote(attendant, **build_source_fields(order))

    response = await request_quote_order(attendant, quote)

    assert read_problem(response) == (409, "quote_has_source_order")


async def test_cancelled_source_order_allows_new_order(attendant):
    order = await create_order(attendant)
    quote = await create_approved_quote(attendant, **build_source_fields(order))
    await change_status(attendant, order, "cancelled")

    assert read_json(await request_quote_order(attendant, quote))["quoteId"] == quote["id"]


async def apply_items(caller, order, items, **fields):
    quote = await create_approved_quote(caller, items=items, **build_source_fields(order), **fields)
    return read_json(await request_quote_action(caller, quote, "apply"))


async def test_apply_replaces_order_items(attendant):
    order = await create_order(attendant, items=[build_service(1, 4000)])

    applied = await apply_items(attendant, order, [build_service(1, 30000)], discountCents=3000)

    assert [item["unitPriceCents"] for item in applied["items"]] == [30000, -3000]
    assert applied["totalCents"] == 27000


async def test_apply_moves_net_difference_of_each_product(manager):
    removed, kept, added = [await create_product(manager, balance=5) for _ in range(3)]
    order = await create_order(manager, items=[build_part(removed, 2), build_part(kept, 1)])

    await apply_items(manager, order, [build_part(kept, 2), build_part(added), build_part(kept, 1)])

    assert [await get_balance(manager, product) for product in (removed, kept, added)] == [5, 2, 4]


async def test_apply_keeps_reservation_of_unchanged_part(manager):
    product = await create_product(manager, balance=1)
    part = build_part(product)
    order = await create_order(manager, items=[part])
    await create_order(manager, items=[build_part(product)])

    applied = await apply_items(manager, order, [part])

    assert (applied["hasShortage"], applied["stockLevels"]) == (False, [])


@pytest.mark.parametrize(
    ("old_qty", "new_qty", "expected_shortage"), [(1, 2, True), (2, 2, True), (2, 1, False)]
)
async def test_apply_updates_shortage_flag(manager, old_qty, new_qty, expected_shortage):
    product = await create_product(manager, balance=1)
    order = await create_order(manager, items=[build_part(product, old_qty)])

    applied = await apply_items(manager, order, [build_part(product, new_qty)])

    assert applied["hasShortage"] is expected_shortage


async def test_apply_is_logged_on_order(attendant):
    order = await create_order(attendant)

    await apply_items(attendant, order, [build_service()])

    latest_activity = read_json(await attendant.get(f"/orders/{order['id']}/activity"))[0]
    assert (latest_activity["kind"], latest_activity["details"]) == ("quote_applied", {"number": 1})


async def test_quote_is_applied_once(attendant):
    order = await create_order(attendant)
    quote = await create_approved_quote(attendant, **build_source_fields(order))
    await request_quote_action(attendant, quote, "apply")

    response = await request_quote_action(attendant, quote, "apply")

    assert read_problem(response) == (409, "quote_converted")


async def test_apply_refuses_unseen_order_total(attendant):
    order = await create_order(attendant, items=[build_service()])
    quote = await create_approved_quote(attendant, **build_source_fields(order))

    response = await request_quote_action(attendant, quote, "apply", {"expectedOrderTotalCents": 0})

    assert read_problem(response) == (409, "total_conflict")


async def test_apply_refuses_cancelled_order(attendant):
    order = await create_order(attendant)
    quote = await create_approved_quote(attendant, **build_source_fields(order))
    await change_status(attendant, order, "cancelled")

    response = await request_quote_action(attendant, quote, "apply")

    assert read_problem(response) == (409, "order_closed")


async def test_apply_requires_source_order(attendant):
    quote = await create_approved_quote(attendant)

    response = await request_quote_action(attendant, quote, "apply")

    assert read_problem(response) == (409, "quote_has_no_source_order")
