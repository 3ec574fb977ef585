from datetime import timedelta

import pytest
import time_machine

from fixlane.core.clock import get_current_time
from fixlane.core.pagination import Page
from fixlane.models.companies import Role
from fixlane.orders.schemas import OrderSummary
from tests.factories import build_order, change_status, create_client, create_id, create_order
from tests.support import read_ids, read_json, read_problem


async def test_technician_lists_only_assigned_orders(manager, technician):
    await create_order(manager)
    assigned = await create_order(manager, technicianId=technician.id)

    assert read_ids(await technician.get("/orders")) == [assigned["id"]]


async def test_technician_cannot_read_unassigned_order(manager, technician):
    order = await create_order(manager)

    assert (await technician.get(f"/orders/{order['id']}")).status_code == 404


async def test_other_company_cannot_read_order(manager, other_company):
    order = await create_order(manager)
    outsider = await other_company.create_caller(Role.OWNER)

    assert (await outsider.get(f"/orders/{order['id']}")).status_code == 404


async def test_store_without_membership_is_not_found(company, manager):
    response = await manager.select_store(company.second_store.id).get("/orders")

    assert response.status_code == 404


async def test_consolidated_view_lists_every_store(company, owner):
    await create_order(owner)
    await create_order(owner.select_store(company.second_store.id))

    assert len(read_ids(await owner.select_store("all").get("/orders"))) == 2


async def test_consolidated_view_refuses_writes(owner):
    response = await owner.select_store("all").post("/orders", await build_order(owner))

    assert read_problem(response) == (403, "consolidated_read_only")


async def test_attendant_has_no_consolidated_view(attendant):
    assert (await attendant.select_store("all").get("/orders")).status_code == 403


async def test_pages_follow_due_date_with_undated_last(manager):
    undated = await create_order(manager)
    later = await create_order(manager, dueAt="2027-02-02T12:00:00Z")
    sooner = await create_order(manager, dueAt="2027-02-01T12:00:00Z")

    first_page = await manager.get("/orders", limit=2)
    second_page = await manager.get("/orders", limit=2, cursor=first_page.json()["nextCursor"])

    assert read_ids(first_page) == [sooner["id"], later["id"]]
    assert read_ids(second_page) == [undated["id"]]


async def test_malformed_cursor_is_refused(manager):
    assert read_problem(await manager.get("/orders", cursor="abc")) == (422, "invalid_cursor")


@pytest.mark.parametrize("search", ["#2", "joao", "gaggia", "wgg-x", "joao gaggia"])
async def test_search_matches_number_client_equipment_and_serial(manager, search):
    await create_order(manager)
    client = await create_client(manager, name="João")
    equipment = {"id": create_id(), "type": "Espresso", "brand": "Gaggia", "serial": "WGG-X"}
    order = await create_order(manager, clientId=client["id"], equipment=equipment)

    assert read_ids(await manager.get("/orders", search=search)) == [order["id"]]


async def test_status_filter_selects_orders(manager):
    await create_order(manager)
    order = await change_status(manager, await create_order(manager), "in_repair")

    assert read_ids(await manager.get("/orders", status="in_repair")) == [order["id"]]


async def test_count_applies_priority_filter(manager):
    await create_order(manager)
    await create_order(manager, priority="urgent")

    assert read_json(await manager.get("/orders/count", priority="urgent")) == {"count": 1}


@pytest.mark.parametrize(("age_hours", "expected_stalled"), [(71, False), (72, True)])
async def test_order_is_stalled_after_72_hours(manager, age_hours, expected_stalled):
    occurred_at = get_current_time() - timedelta(hours=age_hours)

    order = await create_order(manager, occurredAt=occurred_at.isoformat())

    assert order["stalled"] is expected_stalled


@pytest.mark.parametrize("parameters", [{}, {"search": "1"}, {"attention": "stalled"}])
async def test_cached_list_statement_reads_current_time(manager, parameters):
    await create_order(manager)
    read_json(await manager.get("/orders", **parameters))

    with time_machine.travel(get_current_time() + timedelta(hours=72)):
        page = read_json(await manager.get("/orders", **parameters))

    assert [order["stalled"] for order in page["items"]] == [True]


@pytest.mark.parametrize("due_at", [None, "2026-03-01T10:00:00-03:00", "2026-03-01T10:00:00.12Z"])
async def test_list_json_equals_serialized_schema(manager, due_at):
    await create_order(manager, dueAt=due_at, fault='Shows "E18"\n\\ at 90 \u00b0C')

    page = read_json(await manager.get("/orders"))

    assert page == Page[OrderSummary].model_validate(page).model_dump(mode="json", by_alias=True)
