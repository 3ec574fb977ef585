from tests.factories import create_id
from tests.support import read_json

STROKES = [[[10, 80], [40, 20], [70, 90]], [[300, 100]]]


async def request_signature(caller, order=None, appointment=None, **fields):
    body = {
        "id": create_id(),
        "kind": "intake",
        "signerName": "Helen Park",
        "width": 300,
        "height": 100,
        "strokes": STROKES,
    }
    if order is not None:
        body |= {"orderId": order["id"], "totalCents": order["totalCents"]}
    if appointment is not None:
        body |= {"appointmentId": appointment["id"], "kind": "check_out"}
    return await caller.post("/signatures", body | fields)


async def create_signature(caller, order=None, appointment=None, **fields):
    return read_json(await request_signature(caller, order, appointment, **fields))
