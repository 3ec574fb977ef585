from datetime import UTC, datetime, timedelta

from tests.factories import create_id
from tests.support import read_json

BASE_TIME = datetime(2025, 6, 2, 9, tzinfo=UTC)


def format_time(minute_offset):
    """Return the JSON form of the instant `minute_offset` minutes after `BASE_TIME`."""
    return (BASE_TIME + timedelta(minutes=minute_offset)).strftime("%Y-%m-%dT%H:%M:%SZ")


async def request_start(caller, order, minute_offset=0, **fields):
    body = {"id": create_id(), "orderId": order["id"], "startedAt": format_time(minute_offset)}
    return await caller.post("/time-entries/start", body | fields)


async def start_stopwatch(caller, order, minute_offset=0, **fields):
    return read_json(await request_start(caller, order, minute_offset, **fields))


async def request_stop(caller, entry, minute_offset):
    body = {"endedAt": format_time(minute_offset)}
    return await caller.post(f"/time-entries/{entry['id']}/stop", body)


async def stop_stopwatch(caller, entry, minute_offset):
    return read_json(await request_stop(caller, entry, minute_offset))


async def request_manual_entry(caller, order, minutes=30, **fields):
    body = {"id": create_id(), "orderId": order["id"], "minutes": minutes}
    return await caller.post("/time-entries", body | fields)


async def create_manual_entry(caller, order, minutes=30, **fields):
    return read_json(await request_manual_entry(caller, order, minutes, **fields))


async def request_correction(caller, entry, **changes):
    body = {"changes": changes, "expected": {name: entry[name] for name in changes}}
    return await caller.patch(f"/time-entries/{entry['id']}", body)


async def list_entries(caller, order):
    return read_json(await caller.get(f"/orders/{order['id']}/time-entries"))["items"]


async def get_running_entry(caller):
    return read_json(await caller.get("/time-entries/running"))["entry"]
