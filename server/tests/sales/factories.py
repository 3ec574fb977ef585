"""Creates and voids sales through the API."""

from datetime import datetime

import time_machine

from tests.factories import build_service, create_id, create_order
from tests.finance.factories import REASON
from tests.support import read_json


async def request_sale(caller, total_cents=20000, **fields):
    body = {"id": create_id(), "items": [build_service(1, total_cents)]}
    return await caller.post("/sales", body | fields)


async def create_sale(caller, total_cents=20000, **fields):
    return read_json(await request_sale(caller, total_cents, **fields))


async def create_sale_at(caller, sold_at, total_cents=20000):
    """Create a counter sale while the server's clock is at the ISO 8601 time `sold_at`."""
    with time_machine.travel(datetime.fromisoformat(sold_at).timestamp()):
        return await create_sale(caller, total_cents)


async def create_priced_order(caller, total_cents=20000, **fields):
    return await create_order(caller, items=[build_service(1, total_cents)], **fields)


async def list_sales(caller, **params):
    return read_json(await caller.get("/sales", **params))["items"]


async def request_sale_void(caller, sale_id):
    return await caller.post(f"/sales/{sale_id}/void", REASON)


async def void_sale(caller, sale_id):
    return read_json(await request_sale_void(caller, sale_id))
