"""Order helpers that the tests of photos, time entries, appointments and signatures share."""

from tests.support import read_json


async def reassign_order(manager, order):
    """Assign `order` to `manager`, which hides it from its technician."""
    body = {
        "changes": {"technicianId": manager.id},
        "expected": {"technicianId": order["technicianId"]},
    }
    read_json(await manager.patch(f"/orders/{order['id']}", body))


async def list_activity(caller, order, kind):
    activity = read_json(await caller.get(f"/orders/{order['id']}/activity"))
    return [row for row in activity if row["kind"] == kind]
