import pytest
import time_machine

from fixlane.core.clock import get_current_time
from tests.factories import create_id, create_product, get_balance
from tests.stock.factories import (
    build_count,
    format_past_time,
    list_movements,
    receive_stock,
    reserve_stock,
    submit_count,
)
from tests.support import read_error_fields, read_ids, read_json, read_problem


@pytest.fixture
async def product(manager):
    """A product whose balance has been 10 for two hours."""
    product = await create_product(manager)
    await receive_stock(manager, product, 10, occurredAt=format_past_time(120))
    return product


@pytest.mark.parametrize("counted", [0, 8.125, 10, 12])
async def test_count_sets_balance(technician, product, counted):
    await submit_count(technician, product, counted)

    assert await get_balance(technician, product) == counted


async def test_usage_after_count_is_deducted(technician, product):
    await reserve_stock(technician, product, 2)

    count = await submit_count(technician, product, 9, format_past_time(30))

    assert (count["lines"][0]["expected"], await get_balance(technician, product)) == (10, 7)


async def test_late_usage_before_count_is_not_deducted_twice(technician, product):
    await submit_count(technician, product, 8, format_past_time(30))

    order = await reserve_stock(technician, product, 2, occurredAt=format_past_time(60))

    assert (order["stockLevels"][0]["qty"], await get_balance(technician, product)) == (8, 8)


async def test_late_usage_gets_compensating_movement(technician, product):
    await submit_count(technician, product, 8, format_past_time(30))

    await reserve_stock(technician, product, 2, occurredAt=format_past_time(60))

    movements = await list_movements(technician, product)
    compensations = [(item["kind"], item["qty"]) for item in movements if item["isCompensation"]]
    assert compensations == [("count", 2)]


async def test_count_without_difference_compensates_late_usage(technician, product):
    await submit_count(technician, product, 10)

    await reserve_stock(technician, product, 2, occurredAt=format_past_time(60))

    assert await get_balance(technician, product) == 10


async def test_compensated_usage_is_not_shortage(technician, product):
    await submit_count(technician, product, 0)

    order = await reserve_stock(technician, product, 10, occurredAt=format_past_time(60))

    assert order["hasShortage"] is False


async def test_older_line_changes_nothing(technician, product):
    await submit_count(technician, product, 8, format_past_time(30))

    count = await submit_count(technician, product, 5, format_past_time(60))

    assert (count["lines"][0]["isSuperseded"], count["differenceCount"]) == (True, 0)
    assert await get_balance(technician, product) == 8


async def test_equal_times_apply_in_arrival_order(manager, product):
    with time_machine.travel(get_current_time(), tick=False):
        await receive_stock(manager, product, 5)
        await submit_count(manager, product, 8)
        await submit_count(manager, product, 7)
        await reserve_stock(manager, product, 1)

    assert await get_balance(manager, product) == 6


async def test_future_count_time_does_not_compensate_later_usage(technician, product):
    await submit_count(technician, product, 8, format_past_time(-60))

    await reserve_stock(technician, product, 2)

    assert await get_balance(technician, product) == 6


async def test_uncounted_product_keeps_balance(manager, product):
    await submit_count(manager, await create_product(manager), 3)

    assert await get_balance(manager, product) == 10


async def test_count_applies_only_to_selected_store(company, owner, product):
    second_store_owner = owner.select_store(company.second_store.id)

    await submit_count(second_store_owner, product, 3)

    assert await get_balance(second_store_owner, product) == 3
    assert await get_balance(owner, product) == 10


async def test_replayed_count_is_stored_once(technician, product):
    body = build_count(product, 8)

    for _ in range(2):
        read_json(await technician.post("/count-sessions", body, idempotency_key=body["id"]))

    assert read_ids(await technician.get("/count-sessions")) == [body["id"]]


async def test_repeated_product_names_line(technician, product):
    body = build_count(product, 8)
    body["lines"] *= 2

    response = await technician.post("/count-sessions", body)

    assert read_error_fields(response) == ["lines.1.productId"]


async def test_unknown_product_refuses_whole_count(technician, product):
    body = build_count(product, 8)
    body["lines"].append({"productId": create_id(), "counted": 1})

    response = await technician.post("/count-sessions", body)

    assert read_error_fields(response) == ["lines.1.productId"]
    assert await get_balance(technician, product) == 10


@pytest.mark.parametrize("counted", [-1, 0.0001])
async def test_invalid_quantity_names_line(technician, product, counted):
    response = await technician.post("/count-sessions", build_count(product, counted))

    assert read_error_fields(response) == ["lines.0.counted"]


async def test_empty_count_is_refused(technician):
    response = await technician.post("/count-sessions", {"id": create_id(), "lines": []})

    assert read_error_fields(response) == ["lines"]


async def test_attendant_cannot_submit_count(attendant, product):
    response = await attendant.post("/count-sessions", build_count(product, 8))

    assert read_problem(response) == (403, "not_permitted")


async def test_attendant_cannot_list_counts(attendant):
    assert read_problem(await attendant.get("/count-sessions")) == (403, "not_permitted")


async def test_list_summarizes_counts_newest_first(manager, technician, product):
    await submit_count(technician, product, 10)
    await submit_count(manager, product, 8)

    counts = read_json(await manager.get("/count-sessions"))["items"]

    assert [(count["userName"], count["differenceCount"]) for count in counts] == [
        (manager.user.name, 1),
        (technician.user.name, 0),
    ]


async def test_detail_lists_lines_in_submitted_order(manager, product):
    body = build_count(product, 8)
    body["lines"] += build_count(await create_product(manager, name="Belt"), 1)["lines"]
    await manager.post("/count-sessions", body)

    lines = read_json(await manager.get(f"/count-sessions/{body['id']}"))["lines"]

    assert [(line["name"], line["counted"], line["expected"]) for line in lines] == [
        ("Drain pump", 8, 10),
        ("Belt", 1, 0),
    ]


async def test_count_of_other_store_is_not_found(company, owner, manager, product):
    count = await submit_count(owner.select_store(company.second_store.id), product, 3)

    assert (await manager.get(f"/count-sessions/{count['id']}")).status_code == 404
