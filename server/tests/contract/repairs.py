"""Changes a schema-valid case just enough to satisfy the rules that JSON Schema cannot state."""

import re
from datetime import date, datetime, timedelta

from fixlane.analytics.reports import MAX_REPORT_DAY_COUNT
from fixlane.core.money import MAX_CENTS
from tests import factories
from tests.access.scenario import REPORT_TEXT
from tests.appointments.factories import build_slot
from tests.photos.factories import encode_image

RECORD_NAMES_BY_FIELD = {
    "appointmentId": "appointment",
    "callId": "call",
    "clientId": "client",
    "equipmentId": "equipment",
    "orderId": "order",
    "productId": "product",
    "sellerId": "user",
    "sourceOrderId": "order",
    "technicianId": "user",
    "userId": "user",
}
# A value for these optional fields must match stored state, so a generated one is refused.
OMITTED_FIELDS = {"cursor", "expectedOrderTotalCents", "expectedTotalCents", "warrantyOrderId"}
QUANTITY_FIELDS = {"counted", "minQty", "qty"}
DATE_FIELD = re.compile(r"at|from|to|month|validUntil|\w+(At|Date|From|To)")
# These moves lead from a new order to one that can take the status of the key.
PRECEDING_STATUSES = {"ready": ["in_repair"], "delivered": ["in_repair", "ready"]}


async def repair_case(scenario, case, path_records):
    case.query = await repair_value(scenario, case.query)
    case.body = await repair_value(scenario, case.body)
    values = case.query if case.method == "GET" else case.body
    if case.method == "PATCH":
        values["expected"] = {name: path_records[-1][name] for name in values["changes"]}
    if repair_operation := OPERATION_REPAIRS.get(case.operation.label):
        await repair_operation(scenario, values)


async def repair_value(scenario, value, name=""):
    if isinstance(value, list):
        children = [await repair_value(scenario, child) for child in value]
        if name == "items":
            limit_total(children)
        return children
    if isinstance(value, dict):
        fields = {
            key: await repair_value(scenario, child, key)
            for key, child in value.items()
            if key not in OMITTED_FIELDS
        }
        if fields.get("kind") in ("part", "service"):
            await repair_line_item(scenario, fields)
        if fields.get("startAt") and fields.get("endAt"):
            fields["endAt"] = add_minutes(fields["startAt"], 1 + get_minute_of_day(fields["endAt"]))
        return fields
    if value is None:
        return None
    # JSON Schema counts 5.0 as an integer, and the API's integer fields do not.
    if isinstance(value, float) and value.is_integer():
        value = int(value)
    if name == "id":
        return factories.create_id()
    if name in RECORD_NAMES_BY_FIELD:
        return await scenario.get_id(RECORD_NAMES_BY_FIELD[name])
    if name in QUANTITY_FIELDS:
        return round(value, 3) or 1
    if DATE_FIELD.fullmatch(name):
        # A past year from 2000 on, which is a leap year if the generated one is.
        return f"{2000 + int(value[:4]) % 24}{value[4:]}"
    return value


def add_minutes(instant, minutes):
    return (datetime.fromisoformat(instant) + timedelta(minutes=minutes)).isoformat()


def get_minute_of_day(instant):
    return int(instant[11:13]) * 60 + int(instant[14:16])


async def repair_line_item(scenario, item):
    item["productId"] = None
    if item["kind"] == "part":
        item["productId"] = await scenario.get_id("product")
        item["unitPriceCents"] = abs(item["unitPriceCents"])


def limit_total(items):
    for item in items:
        max_price_cents = int(MAX_CENTS / len(items) / max(item["qty"], 1))
        item["unitPriceCents"] = min(abs(item["unitPriceCents"]), max_price_cents)


async def repair_equipment_query(scenario, query):
    query["equipmentId"] = None if query.get("serial") else await scenario.get_id("equipment")


async def repair_report_period(scenario, query):
    day_count = date.fromisoformat(query["dateTo"]).toordinal() % MAX_REPORT_DAY_COUNT
    query["dateTo"] = str(date.fromisoformat(query["dateFrom"]) + timedelta(days=day_count))


async def repair_movement(scenario, body):
    is_transfer = body["kind"] == "transfer"
    body["toStoreId"] = str(scenario.company.second_store.id) if is_transfer else None


async def repair_count(scenario, body):
    for line in body["lines"][1:]:
        line["productId"] = (await factories.create_product(scenario.owner))["id"]


async def repair_order(scenario, body):
    body["equipmentId"] = None if body.get("equipment") else await scenario.get_id("equipment")


async def repair_status_change(scenario, body):
    # No move leads to `open`.
    if body["status"] == "open":
        body["status"] = "in_repair"
    order = await factories.write_locked_report(scenario.owner, await scenario.get_record("order"))
    for status in PRECEDING_STATUSES.get(body["status"], []):
        order = await factories.change_status(scenario.owner, order, status)
    body.update(expectedStatus=order["status"], expectedTotalCents=order["totalCents"])


async def repair_report(scenario, body):
    body["expectedText"] = ""


async def repair_report_lock(scenario, body):
    body["expectedText"] = REPORT_TEXT


async def repair_upload(scenario, body):
    body["file"] = encode_image()


async def repair_signature(scenario, body):
    if body["kind"] != "check_out":
        body["appointmentId"] = None
    if body.get("orderId") or not body.get("appointmentId"):
        body.update(orderId=await scenario.get_id("order"), totalCents=body.get("totalCents") or 0)
    else:
        body["totalCents"] = None
    body["strokes"] = [
        [[min(x, body["width"]), min(y, body["height"])] for x, y in stroke]
        for stroke in body["strokes"]
    ]


async def repair_stopwatch_stop(scenario, body):
    started_at = (await scenario.get_record("stopwatch"))["startedAt"]
    body["endedAt"] = add_minutes(started_at, get_minute_of_day(body["endedAt"]))


async def repair_check_in(scenario, body):
    if body.get("lat") is None or body.get("lng") is None:
        body.update(lat=None, lng=None)


async def repair_check_out(scenario, body):
    if body.get("nextAppointment"):
        body["outcome"] = "rescheduled"
    elif body["outcome"] == "rescheduled":
        body["nextAppointment"] = build_slot()


async def repair_settlement(scenario, body):
    remaining_cents = (await scenario.get_record("receivable"))["remainingCents"]
    body["amountCents"] = min(body["amountCents"], remaining_cents)


OPERATION_REPAIRS = {
    "GET /equipment-history": repair_equipment_query,
    "GET /reports/sales": repair_report_period,
    "POST /stock-movements": repair_movement,
    "POST /count-sessions": repair_count,
    "POST /orders": repair_order,
    "POST /quotes/{quote_id}/order": repair_order,
    "POST /orders/{order_id}/status": repair_status_change,
    "PUT /orders/{order_id}/report": repair_report,
    "POST /orders/{order_id}/report/lock": repair_report_lock,
    "POST /orders/{order_id}/photos": repair_upload,
    "POST /signatures": repair_signature,
    "POST /time-entries/{entry_id}/stop": repair_stopwatch_stop,
    "POST /appointments/{appointment_id}/check-in": repair_check_in,
    "POST /appointments/{appointment_id}/check-out": repair_check_out,
    "POST /finance-entries/{entry_id}/settlements": repair_settlement,
}
