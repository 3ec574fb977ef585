"""Moves and counts stock through the API."""

from datetime import timedelta

from fixlane.core.clock import get_current_time
from tests.factories import build_part, create_id, create_order
from tests.support import read_json


def format_past_time(minutes):
    return (get_current_time() - timedelta(minutes=minutes)).isoformat()


def build_receipt(product, qty, **fields):
    return {"id": create_id(), "productId": product["id"], "kind": "receipt", "qty": qty} | fields


def build_transfer(product, qty, to_store_id, **fields):
    return build_receipt(product, qty, kind="transfer", toStoreId=str(to_store_id), **fields)


def build_count(product, counted, counted_at=None):
    line = {"productId": product["id"], "counted": counted, "countedAt": counted_at}
    return {"id": create_id(), "lines": [line]}


async def receive_stock(caller, product, qty, **fields):
    return read_json(await caller.post("/stock-movements", build_receipt(product, qty, **fields)))


async def transfer_stock(caller, product, qty, to_store_id, **fields):
    body = build_transfer(product, qty, to_store_id, **fields)
    return read_json(await caller.post("/stock-movements", body))


async def reserve_stock(caller, product, qty, **fields):
    return await create_order(caller, items=[build_part(product, qty)], **fields)


async def submit_count(caller, product, counted, counted_at=None):
    body = build_count(product, counted, counted_at)
    return read_json(await caller.post("/count-sessions", body))


async def request_product_edit(caller, product, **changes):
    body = {"changes": changes, "expected": {name: product[name] for name in changes}}
    return await caller.patch(f"/products/{product['id']}", body)


async def list_movements(caller, product):
    return read_json(await caller.get(f"/products/{product['id']}/movements", limit=500))["items"]


async def list_low_stock_notifications(caller):
    notifications = read_json(await caller.get("/notifications"))["items"]
    return [notification for notification in notifications if notification["kind"] == "low_stock"]
