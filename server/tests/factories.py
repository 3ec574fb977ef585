"""Creates clients, products and orders through the API."""

from uuid import uuid4

from tests.support import read_json


def create_id():
    return str(uuid4())


async def create_client(caller, **fields):
    body = {"id": create_id(), "name": "Helen Park"} | fields
    return read_json(await caller.post("/clients", body))


async def create_product(caller, balance=0, **fields):
    body = {"id": create_id(), "sku": uuid4().hex, "name": "Drain pump", "priceCents": 3000}
    product = read_json(await caller.post("/products", body | fields))
    if balance:
        receipt = {"id": create_id(), "productId": product["id"], "kind": "receipt", "qty": balance}
        read_json(await caller.post("/stock-movements", receipt))
    return product


async def get_balance(caller, product):
    balances = read_json(await caller.get(f"/products/{product['id']}"))["balances"]
    return sum(balance["qty"] for balance in balances if balance["storeId"] == caller.store_id)


def build_service(qty=1, unit_price_cents=5000):
    return {
        "id": create_id(),
        "kind": "service",
        "description": "Bench labor",
        "qty": qty,
        "unitPriceCents": unit_price_cents,
    }


def build_part(product, qty=1):
    part = {"kind": "part", "productId": product["id"], "description": product["name"]}
    return build_service(qty, product["priceCents"]) | part


async def build_order(caller, **fields):
    """Return the body of `POST /orders`, for a new client unless `clientId` is given."""
    return {
        "id": create_id(),
        "clientId": fields.get("clientId") or (await create_client(caller))["id"],
        "equipment": {"id": create_id(), "type": "Washer", "brand": "Bosch", "model": "Serie 6"},
        "fault": "Does not drain",
    } | fields


async def create_order(caller, **fields):
    return read_json(await caller.post("/orders", await build_order(caller, **fields)))


async def request_status(caller, order, status, **fields):
    body = {"status": status, "expectedStatus": order["status"]} | fields
    return await caller.post(f"/orders/{order['id']}/status", body)


async def change_status(caller, order, status, **fields):
    return read_json(await request_status(caller, order, status, **fields))


async def write_locked_report(caller, order, text="Replaced the pump."):
    path = f"/orders/{order['id']}/report"
    read_json(await caller.put(path, {"text": text, "expectedText": ""}))
    return read_json(await caller.post(f"{path}/lock", {"expectedText": text}))


async def make_order_ready(caller, order):
    await write_locked_report(caller, order)
    return await change_status(caller, await change_status(caller, order, "in_repair"), "ready")


async def deliver_order(caller, order, **fields):
    order = await make_order_ready(caller, order)
    return await change_status(
        caller, order, "delivered", expectedTotalCents=order["totalCents"], **fields
    )
