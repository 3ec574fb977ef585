from tests.factories import build_order, build_service, create_client, create_id
from tests.support import read_json


async def build_quote(caller, **fields):
    """Return the body of `POST /quotes`: 300.00 for a new client, unless `fields` differ."""
    return {
        "id": create_id(),
        "clientId": fields.get("clientId") or (await create_client(caller))["id"],
        "items": [build_service(1, 30000)],
        "validUntil": "2099-12-31",
    } | fields


async def create_quote(caller, **fields):
    return read_json(await caller.post("/quotes", await build_quote(caller, **fields)))


async def get_quote(caller, quote):
    return read_json(await caller.get(f"/quotes/{quote['id']}"))


async def request_quote_action(caller, quote, action, body=None):
    return await caller.post(f"/quotes/{quote['id']}/{action}", body)


async def create_sent_quote(caller, **fields):
    quote = await create_quote(caller, **fields)
    return read_json(await request_quote_action(caller, quote, "send"))


async def create_approved_quote(caller, **fields):
    quote = await create_sent_quote(caller, **fields)
    return read_json(await request_quote_action(caller, quote, "approve"))


async def request_quote_edit(caller, quote, **changes):
    body = {"changes": changes, "expected": {name: quote[name] for name in changes}}
    return await caller.patch(f"/quotes/{quote['id']}", body)


async def request_quote_order(caller, quote, **fields):
    body = await build_order(caller, **{"clientId": quote["clientId"]} | fields)
    return await request_quote_action(caller, quote, "order", body)


def build_source_fields(order):
    return {"clientId": order["clientId"], "sourceOrderId": order["id"]}
