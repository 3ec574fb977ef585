from tests.factories import create_client, create_id
from tests.support import read_json


def format_hour(hour, day=2):
    return f"2025-06-{day:02}T{hour:02}:00:00Z"


def build_slot(start_hour=9, end_hour=10, day=2):
    start_at, end_at = format_hour(start_hour, day), format_hour(end_hour, day)
    return {"id": create_id(), "startAt": start_at, "endAt": end_at}


async def request_booking(caller, assignee, order=None, **fields):
    """Book 09:00 to 10:00 for `assignee`, with the client of `order` or a new client."""
    if order is None:
        references = {"clientId": (await create_client(caller))["id"]}
    else:
        references = {"clientId": order["clientId"], "orderId": order["id"]}
    body = build_slot() | references | {"userId": assignee.id} | fields
    return await caller.post("/appointments", body)


async def book_appointment(caller, assignee, order=None, **fields):
    return read_json(await request_booking(caller, assignee, order, **fields))


async def request_edit(caller, appointment, **changes):
    body = {"changes": changes, "expected": {name: appointment[name] for name in changes}}
    return await caller.patch(f"/appointments/{appointment['id']}", body)


async def request_cancel(caller, appointment):
    return await caller.post(f"/appointments/{appointment['id']}/cancel")


async def request_check_in(caller, appointment, **fields):
    return await caller.post(f"/appointments/{appointment['id']}/check-in", fields)


async def request_check_out(caller, appointment, outcome="done", **fields):
    body = {"outcome": outcome} | fields
    return await caller.post(f"/appointments/{appointment['id']}/check-out", body)
