"""Sets goals and reads figures through the API."""

from tests.factories import create_id
from tests.support import read_json


async def request_goal(caller, target_cents, **fields):
    body = {"id": create_id(), "month": "2027-01", "targetCents": target_cents}
    return await caller.post("/goals", body | fields)


async def set_goal(caller, target_cents, **fields):
    return read_json(await request_goal(caller, target_cents, **fields))


async def list_goals(caller, month="2027-01"):
    return read_json(await caller.get("/goals", month=month))


async def get_dashboard(caller):
    return read_json(await caller.get("/dashboard"))


async def get_commission(caller, month="2027-01"):
    return read_json(await caller.get("/reports/commission", month=month))


async def get_report(caller, date_from="2027-01-01", date_to="2027-01-31", **params):
    response = await caller.get("/reports/sales", dateFrom=date_from, dateTo=date_to, **params)
    return read_json(response)
