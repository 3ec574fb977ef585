import asyncio

import pytest

from tests.calls.factories import create_call, get_call
from tests.factories import (
    build_part,
    build_service,
    change_status,
    create_id,
    create_order,
    create_product,
    get_balance,
)
from tests.quotes.factories import build_quote, build_source_fields, create_quote
from tests.support import read_error_fields, read_problem

UNKNOWN_PRODUCT = {"id": create_id(), "name": "Drain pump", "priceCents": 3000}


async def test_total_is_subtotal_less_discount(attendant):
    quote = await create_quote(attendant, items=[build_service(2, 15000)], discountCents=3000)

    assert (quote["subtotalCents"], quote["totalCents"]) == (30000, 27000)


async def test_fractional_line_is_rounded_half_up(attendant):
    assert (await create_quote(attendant, items=[build_service(1.5, 1003)]))["totalCents"] == 1505


async def test_discount_can_equal_subtotal(attendant):
    assert (await create_quote(attendant, discountCents=30000))["totalCents"] == 0


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"items": [build_service(1, 10000)], "discountCents": 10001}, "discountCents"),
        ({"discountCents": -1}, "discountCents"),
        ({"validUntil": "2027-02-30"}, "validUntil"),
        ({"clientId": create_id()}, "clientId"),
        ({"callId": create_id()}, "callId"),
        ({"sourceOrderId": create_id()}, "sourceOrderId"),
        ({"items": [build_part(UNKNOWN_PRODUCT)]}, "items.0.productId"),
        ({"items": [build_service()] * 2}, "items"),
        ({"items": [build_service() for _ in range(200)]}, "items"),
    ],
)
async def test_invalid_input_names_field(attendant, fields, expected_field):
    response = await attendant.post("/quotes", await build_quote(attendant, **fields))

    assert (response.status_code, read_error_fields(response)) == (422, [expected_field])


async def test_quote_reserves_no_stock(manager):
    product = await create_product(manager, balance=5)

    await create_quote(manager, items=[build_part(product, 2)])

    assert await get_balance(manager, product) == 5


async def test_concurrent_quotes_get_consecutive_numbers(attendant):
    quotes = await asyncio.gather(*(create_quote(attendant) for _ in range(6)))

    assert sorted(quote["number"] for quote in quotes) == list(range(1, 7))


async def test_numbers_are_per_store(company, owner):
    await create_quote(owner)

    assert (await create_quote(owner.select_store(company.second_store.id)))["number"] == 1


async def test_items_of_existing_quote_make_new_draft(attendant):
    original = await create_quote(attendant, items=[build_service(1.5, 1003), build_service()])

    duplicate = await create_quote(attendant, items=original["items"])

    assert (duplicate["status"], duplicate["items"]) == ("draft", original["items"])


async def test_quote_from_call_is_listed_on_open_call(attendant):
    call = await create_call(attendant)

    quote = await create_quote(attendant, clientId=call["clientId"], callId=call["id"])

    call = await get_call(attendant, call)
    assert (call["status"], call["quotes"][0]["id"]) == ("open", quote["id"])


async def test_quote_from_order_shows_its_number_and_equipment(attendant):
    order = await create_order(attendant)

    quote = await create_quote(attendant, **build_source_fields(order))

    assert (quote["sourceOrderNumber"], quote["equipment"]) == (order["number"], order["equipment"])


async def test_source_order_must_belong_to_client(attendant):
    body = await build_quote(attendant, sourceOrderId=(await create_order(attendant))["id"])

    assert read_error_fields(await attendant.post("/quotes", body)) == ["sourceOrderId"]


async def test_source_order_must_be_active(attendant):
    order = await change_status(attendant, await create_order(attendant), "cancelled")
    body = await build_quote(attendant, **build_source_fields(order))

    assert read_problem(await attendant.post("/quotes", body)) == (422, "order_closed")
