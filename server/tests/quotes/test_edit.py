from tests.factories import build_service
from tests.quotes.factories import (
    create_approved_quote,
    create_quote,
    create_sent_quote,
    get_quote,
    request_quote_edit,
)
from tests.support import read_json, read_problem


async def test_edit_replaces_items_in_given_order(attendant):
    quote = await create_quote(attendant, items=[build_service(1.5, 1003)])
    items = [build_service(1, 2000), *quote["items"]]

    edited = read_json(await request_quote_edit(attendant, quote, items=items))

    assert [item["id"] for item in edited["items"]] == [item["id"] for item in items]
    assert edited["totalCents"] == 3505


async def test_expected_items_may_omit_null_product_id(attendant):
    items = [build_service()]
    quote = await create_quote(attendant, items=items)

    response = await request_quote_edit(attendant, quote | {"items": items}, items=[])

    assert read_json(response)["items"] == []


async def test_edits_of_different_fields_merge(attendant, manager):
    quote = await create_quote(attendant)
    await request_quote_edit(manager, quote, discountCents=1000)

    response = await request_quote_edit(attendant, quote, items=[build_service(1, 5000)])

    assert read_json(response)["totalCents"] == 4000


async def test_stale_items_are_conflict(attendant, manager):
    quote = await create_quote(attendant)
    await request_quote_edit(manager, quote, items=[build_service(2)])

    response = await request_quote_edit(attendant, quote, items=[build_service(3)])

    assert read_problem(response) == (409, "edit_conflict")


async def test_items_below_discount_are_refused_and_nothing_changes(attendant):
    quote = await create_quote(attendant, discountCents=3000)

    response = await request_quote_edit(attendant, quote, items=[build_service(1, 2999)])

    assert read_problem(response) == (422, "discount_exceeds_subtotal")
    assert await get_quote(attendant, quote) == quote


async def test_edit_returns_sent_quote_to_draft(attendant):
    quote = await create_sent_quote(attendant)

    edited = read_json(await request_quote_edit(attendant, quote, discountCents=1000))

    assert edited["status"] == "draft"


async def test_edit_without_difference_keeps_quote_sent(attendant):
    quote = await create_sent_quote(attendant)

    assert read_json(await request_quote_edit(attendant, quote, items=quote["items"])) == quote


async def test_later_validity_renews_expired_quote(attendant):
    quote = await create_quote(attendant, validUntil="2020-01-01")

    renewed = read_json(await request_quote_edit(attendant, quote, validUntil="2099-01-01"))

    assert (quote["status"], renewed["status"]) == ("expired", "draft")


async def test_approved_quote_cannot_be_edited(attendant):
    quote = await create_approved_quote(attendant)

    response = await request_quote_edit(attendant, quote, discountCents=1000)

    assert read_problem(response) == (409, "quote_decided")
