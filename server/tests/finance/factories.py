"""Creates entries, settlements and deposits through the API."""

from tests.factories import create_id
from tests.support import read_json

REASON = {"reason": "Entered by mistake"}


async def request_entry(caller, **fields):
    body = {
        "id": create_id(),
        "kind": "receivable",
        "description": "Maintenance plan",
        "amountCents": 20000,
        "dueDate": "2090-03-10",
    }
    return await caller.post("/finance-entries", body | fields)


async def create_entry(caller, **fields):
    return read_json(await request_entry(caller, **fields))


async def get_entry(caller, entry_id):
    return read_json(await caller.get(f"/finance-entries/{entry_id}"))


async def list_entries(caller, **params):
    return read_json(await caller.get("/finance-entries", **params))["items"]


async def list_outstanding(caller):
    """Return the kind, source and remaining amount of each entry that is left to settle."""
    entries = await list_entries(caller, status=["open", "partial", "overdue"])
    return sorted((entry["kind"], entry["source"], entry["remainingCents"]) for entry in entries)


def build_settlement(amount_cents, **fields):
    body = {"id": create_id(), "amountCents": amount_cents, "at": "2025-01-10", "method": "card"}
    return body | fields


async def request_settlement(caller, entry_id, amount_cents, **fields):
    body = build_settlement(amount_cents, **fields)
    return await caller.post(f"/finance-entries/{entry_id}/settlements", body)


async def settle_entry(caller, entry_id, amount_cents, **fields):
    return read_json(await request_settlement(caller, entry_id, amount_cents, **fields))


async def request_reversal(caller, entry_id):
    """Reverse the entry's first settlement."""
    settlement_id = (await get_entry(caller, entry_id))["settlements"][0]["id"]
    path = f"/finance-entries/{entry_id}/settlements/{settlement_id}/reversal"
    return await caller.post(path, REASON)


async def reverse_settlement(caller, entry_id):
    return read_json(await request_reversal(caller, entry_id))


async def request_entry_void(caller, entry_id):
    return await caller.post(f"/finance-entries/{entry_id}/void", REASON)


async def request_deposit(caller, order, amount_cents, **fields):
    body = build_settlement(amount_cents, **fields)
    return await caller.post(f"/orders/{order['id']}/deposits", body)


async def take_deposit(caller, order, amount_cents):
    """Return the id of the deposit's entry."""
    deposit_id = create_id()
    read_json(await request_deposit(caller, order, amount_cents, id=deposit_id))
    return deposit_id


async def get_payments(caller, order):
    return read_json(await caller.get(f"/orders/{order['id']}/payments"))
