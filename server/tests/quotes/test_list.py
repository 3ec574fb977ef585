from datetime import UTC, datetime

import pytest
import time_machine

from tests.factories import build_service, create_client, create_order
from tests.quotes.factories import (
    build_source_fields,
    create_approved_quote,
    create_quote,
    create_sent_quote,
)
from tests.support import insert_records, read_ids, read_json


@pytest.mark.parametrize("status", ["draft", "sent", "approved", "expired"])
async def test_list_filters_by_displayed_status(attendant, status):
    quotes_by_status = {
        "draft": await create_quote(attendant),
        "sent": await create_sent_quote(attendant),
        "approved": await create_approved_quote(attendant),
        "expired": await create_quote(attendant, validUntil="2020-01-01"),
    }

    response = await attendant.get("/quotes", status=status)

    assert read_ids(response) == [quotes_by_status[status]["id"]]


async def test_consolidated_expiry_uses_time_zone_of_each_store(app, company, owner):
    company.second_store.time_zone = "America/Sao_Paulo"
    await insert_records(app, company.second_store)
    await create_quote(owner, validUntil="2027-03-10")
    sao_paulo_owner = owner.select_store(company.second_store.id)
    sao_paulo_quote = await create_quote(sao_paulo_owner, validUntil="2027-03-10")

    with time_machine.travel(datetime(2027, 3, 11, 4, 30, tzinfo=UTC)):
        response = await owner.select_store("all").get("/quotes", status="expired")

    assert read_ids(response) == [sao_paulo_quote["id"]]


async def test_list_filters_by_client(attendant):
    quote, _ = await create_quote(attendant), await create_quote(attendant)

    assert read_ids(await attendant.get("/quotes", clientId=quote["clientId"])) == [quote["id"]]


async def test_list_filters_by_order(attendant):
    order = await create_order(attendant)
    quote = await create_quote(attendant, **build_source_fields(order))
    await create_quote(attendant)

    assert read_ids(await attendant.get("/quotes", orderId=order["id"])) == [quote["id"]]


@pytest.mark.parametrize("search", ["joao", "#2"])
async def test_search_covers_client_and_number(attendant, search):
    await create_quote(attendant)
    client = await create_client(attendant, name="João Silva")
    quote = await create_quote(attendant, clientId=client["id"])

    assert read_ids(await attendant.get("/quotes", search=search)) == [quote["id"]]


async def test_summary_describes_items(attendant):
    items = [build_service() | {"description": "Descaling"}, build_service()]
    await create_quote(attendant, items=items)

    [summary] = read_json(await attendant.get("/quotes"))["items"]

    assert (summary["firstItemDescription"], summary["itemCount"]) == ("Descaling", 2)


async def test_pages_run_newest_first(attendant):
    quote_ids = [(await create_quote(attendant))["id"] for _ in range(3)]

    first_page = await attendant.get("/quotes", limit=2)
    second_page = await attendant.get("/quotes", cursor=first_page.json()["nextCursor"])

    assert read_ids(first_page) + read_ids(second_page) == quote_ids[::-1]
