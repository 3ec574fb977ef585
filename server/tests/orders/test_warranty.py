from datetime import UTC, datetime

import pytest
import time_machine

from fixlane.models.companies import Role
from tests.factories import (
    build_order,
    build_service,
    change_status,
    create_id,
    create_order,
    deliver_order,
)
from tests.support import insert_records, read_json, read_problem

SERIAL = "WGG244-88213"
# January 1 in New York, so the 90 days end with April 1.
DELIVERED_AT = "2026-01-02T03:00:00Z"
LAST_COVERED_MINUTE = datetime(2026, 4, 2, 3, 59, tzinfo=UTC)
FIRST_UNCOVERED_MINUTE = datetime(2026, 4, 2, 4, 0, tzinfo=UTC)


def build_equipment(serial=SERIAL):
    return {"id": create_id(), "type": "Washer", "serial": serial}


def build_repeat_fields(order):
    return {"clientId": order["clientId"], "equipmentId": order["equipmentId"], "equipment": None}


async def create_delivered_order(caller, **time_fields):
    order = await create_order(caller, equipment=build_equipment(), **time_fields)
    return await deliver_order(caller, order, **time_fields)


async def get_history(caller, **params):
    return read_json(await caller.get("/equipment-history", **params))


async def request_return(caller, order, **fields):
    return_fields = build_repeat_fields(order) | {"warrantyOrderId": order["id"]} | fields
    return await caller.post("/orders", await build_order(caller, **return_fields))


async def test_warranty_counts_from_local_delivery_date(manager):
    order = await create_delivered_order(manager, occurredAt=DELIVERED_AT)

    assert order["warrantyUntil"] == "2026-04-01"


@pytest.mark.parametrize(("warranty_days", "expected_date"), [(30, "2026-01-31"), (0, None)])
async def test_store_sets_warranty_days(app, company, manager, warranty_days, expected_date):
    company.store.warranty_days = warranty_days
    await insert_records(app, company.store)

    order = await create_delivered_order(manager, occurredAt=DELIVERED_AT)

    assert order["warrantyUntil"] == expected_date


@pytest.mark.parametrize(
    ("instant", "is_covered"), [(LAST_COVERED_MINUTE, True), (FIRST_UNCOVERED_MINUTE, False)]
)
async def test_coverage_ends_at_store_midnight(manager, instant, is_covered):
    await create_delivered_order(manager, occurredAt=DELIVERED_AT)

    with time_machine.travel(instant):
        history = await get_history(manager, serial=SERIAL)

    assert (history["coveringRepair"] is not None) is is_covered


async def test_latest_delivery_is_covering_repair(manager):
    first_order = await create_delivered_order(manager)
    second_order = await create_order(manager, **build_repeat_fields(first_order))
    await deliver_order(manager, second_order)

    history = await get_history(manager, equipmentId=first_order["equipmentId"])

    assert history["coveringRepair"]["id"] == second_order["id"]


async def test_history_lists_newest_first_without_cancelled_orders(manager):
    delivered_order = await create_delivered_order(manager)
    repeat_fields = build_repeat_fields(delivered_order)
    await change_status(manager, await create_order(manager, **repeat_fields), "cancelled")
    open_order = await create_order(manager, **repeat_fields)

    history = await get_history(manager, equipmentId=open_order["equipmentId"])

    assert [row["id"] for row in history["repairs"]] == [open_order["id"], delivered_order["id"]]


async def test_serial_ignores_case_and_punctuation(manager):
    order = await create_order(manager, equipment=build_equipment())

    [equipment] = (await get_history(manager, serial="wgg244 88213"))["equipment"]

    assert (equipment["id"], equipment["client"]["id"]) == (order["equipmentId"], order["clientId"])


@pytest.mark.parametrize("serial", ["88213", "WGG244", "%", "--", "washer"])
async def test_partial_serial_has_no_history(manager, serial):
    await create_order(manager, equipment=build_equipment())
    await create_order(manager)

    history = await get_history(manager, serial=serial)

    assert history == {"equipment": [], "repairs": [], "coveringRepair": None}


async def test_history_requires_one_identifier(manager):
    assert read_problem(await manager.get("/equipment-history")) == (422, "invalid_input")


async def test_history_hides_orders_of_another_technician(manager, technician):
    await create_delivered_order(manager)

    history = await get_history(technician, serial=SERIAL)

    assert (history["repairs"], history["coveringRepair"]) == ([], None)


async def test_serial_of_other_company_is_unknown(manager, other_company):
    await create_delivered_order(await other_company.create_caller(Role.OWNER))

    assert (await get_history(manager, serial=SERIAL))["equipment"] == []


async def test_equipment_of_other_store_is_not_found(company, owner):
    order = await create_order(owner.select_store(company.second_store.id))

    response = await owner.get("/equipment-history", equipmentId=order["equipmentId"])

    assert read_problem(response) == (404, "not_found")


async def test_return_links_original_order_at_no_charge(manager):
    original = await create_delivered_order(manager)

    order = read_json(await request_return(manager, original, items=[build_service(1, 0)]))

    assert (order["warrantyOrderId"], order["warrantyOrderNumber"]) == (original["id"], 1)
    assert order["totalCents"] == 0


async def test_return_cannot_start_with_charge(manager):
    original = await create_delivered_order(manager)

    response = await request_return(manager, original, items=[build_service()])

    assert read_problem(response) == (422, "warranty_return_charged")


@pytest.mark.parametrize(
    ("opened_at", "expected_result"),
    [(LAST_COVERED_MINUTE, (201, None)), (FIRST_UNCOVERED_MINUTE, (422, "not_under_warranty"))],
)
async def test_queued_return_is_checked_at_phone_time(manager, opened_at, expected_result):
    original = await create_delivered_order(manager, occurredAt=DELIVERED_AT)

    response = await request_return(manager, original, occurredAt=opened_at.isoformat())

    assert read_problem(response) == expected_result


async def test_undelivered_order_has_no_warranty(manager):
    response = await request_return(manager, await create_order(manager))

    assert read_problem(response) == (422, "not_under_warranty")


@pytest.mark.parametrize(
    ("serial", "expected_result"),
    [("wgg24488213", (201, None)), ("OTHER-1", (422, "equipment_mismatch"))],
)
async def test_return_on_new_record_requires_same_serial(manager, serial, expected_result):
    original = await create_delivered_order(manager)

    response = await request_return(
        manager, original, equipmentId=None, equipment=build_equipment(serial)
    )

    assert read_problem(response) == expected_result


async def test_technician_cannot_link_order_of_another(manager, technician):
    response = await request_return(technician, await create_delivered_order(manager))

    assert read_problem(response) == (422, "unknown_reference")


async def test_return_hides_original_number_from_another_technician(manager, technician):
    original = await create_delivered_order(manager)
    order = read_json(await request_return(manager, original, technicianId=technician.id))

    assert read_json(await technician.get(f"/orders/{order['id']}"))["warrantyOrderNumber"] is None


async def test_new_warranty_days_leave_delivered_order_unchanged(app, company, manager):
    order = await create_delivered_order(manager, occurredAt=DELIVERED_AT)

    company.store.warranty_days = 0
    await insert_records(app, company.store)

    assert read_json(await manager.get(f"/orders/{order['id']}"))["warrantyUntil"] == "2026-04-01"
