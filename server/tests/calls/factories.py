from tests.factories import build_order, create_client, create_id
from tests.support import read_json


async def build_call(caller, **fields):
    return {
        "id": create_id(),
        "clientId": fields.get("clientId") or (await create_client(caller))["id"],
        "subject": "Washer does not drain",
        "channel": "phone",
    } | fields


async def create_call(caller, **fields):
    return read_json(await caller.post("/calls", await build_call(caller, **fields)))


async def get_call(caller, call):
    return read_json(await caller.get(f"/calls/{call['id']}"))


async def request_call_conversion(caller, call, **fields):
    prefilled_fields = {
        "clientId": call["clientId"],
        "callId": call["id"],
        "fault": call["subject"],
    }
    return await caller.post("/orders", await build_order(caller, **prefilled_fields | fields))
