import json
from base64 import urlsafe_b64encode

import pytest

from tests.factories import create_client, create_id, create_order, create_product
from tests.support import read_error_fields, read_ids, read_json, read_problem


@pytest.mark.parametrize("instant", ["0001-01-01T00:00:00+23:00", "9999-12-31T23:00:00-23:00"])
async def test_cursor_outside_datetime_range_is_invalid(manager, instant):
    cursor = urlsafe_b64encode(json.dumps([instant, create_id()]).encode()).decode()

    response = await manager.get("/orders", sort="newest", cursor=cursor)

    assert read_problem(response) == (422, "invalid_cursor")


async def test_cursor_of_longest_hangul_name_is_accepted(manager):
    clients = [await create_client(manager, name="\ud55c" * 200) for _ in range(2)]
    cursor = read_json(await manager.get("/clients", limit=1))["nextCursor"]

    response = await manager.get("/clients", cursor=cursor)

    assert read_ids(response) == [max(client["id"] for client in clients)]


@pytest.mark.parametrize("path", ["/count-sessions", "/notifications", "/products/{id}/movements"])
async def test_list_without_search_rejects_search(manager, path):
    product = await create_product(manager)

    response = await manager.get(path.format(id=product["id"]), search="pump")

    assert read_error_fields(response) == ["search"]


async def test_cursor_continues_order_search(manager):
    client = await create_client(manager, name="Rosa Almeida")
    orders = [await create_order(manager, clientId=client["id"]) for _ in range(3)]
    await create_order(manager)
    cursor = read_json(await manager.get("/orders", search="rosa", limit=2))["nextCursor"]

    response = await manager.get("/orders", search="rosa", limit=2, cursor=cursor)

    assert read_ids(response) == [orders[2]["id"]]
