from datetime import datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from fixlane.core.money import MAX_CENTS
from fixlane.finance.service import split_amount
from tests.factories import create_client
from tests.finance.factories import (
    create_entry,
    get_entry,
    list_entries,
    request_entry,
    request_entry_void,
    settle_entry,
)
from tests.sales.factories import create_sale
from tests.support import read_error_fields, read_ids, read_json, read_problem


async def test_installments_are_monthly_and_clamped_to_month_end(manager):
    entry = await create_entry(manager, amountCents=10000, dueDate="2027-12-31", installmentCount=4)

    assert [item["dueDate"] for item in entry["installments"]] == [
        "2027-12-31",
        "2028-01-31",
        "2028-02-29",
        "2028-03-31",
    ]


async def test_first_installment_takes_remainder(manager):
    entry = await create_entry(manager, amountCents=10000, installmentCount=3)

    assert [item["amountCents"] for item in entry["installments"]] == [3334, 3333, 3333]


@given(st.integers(60, MAX_CENTS), st.integers(1, 60))
def test_installments_add_up_to_amount(amount_cents, installment_count):
    amounts = split_amount(amount_cents, installment_count)

    assert (sum(amounts), len(amounts)) == (amount_cents, installment_count)


async def test_installment_below_one_cent_is_refused(manager):
    response = await request_entry(manager, amountCents=2, installmentCount=3)

    assert read_problem(response) == (422, "too_many_installments")


async def test_client_of_other_store_is_refused(company, owner):
    client = await create_client(owner.select_store(company.second_store.id))

    assert read_error_fields(await request_entry(owner, clientId=client["id"])) == ["clientId"]


@pytest.mark.parametrize(
    ("current_time", "expected_status"),
    [("2027-03-10T23:30-05:00", "open"), ("2027-03-11T00:00-05:00", "overdue")],
)
async def test_entry_is_overdue_after_local_due_day(
    manager, time_machine, current_time, expected_status
):
    entry = await create_entry(manager, dueDate="2027-03-10")
    time_machine.move_to(datetime.fromisoformat(current_time))

    entry = await get_entry(manager, entry["id"])

    assert (entry["dueDate"], entry["status"]) == ("2027-03-10", expected_status)


@pytest.mark.parametrize("status", ["open", "partial", "paid", "overdue", "void"])
async def test_list_filters_by_status(manager, status):
    ids = {
        name: (await create_entry(manager))["id"] for name in ("open", "partial", "paid", "void")
    }
    ids["overdue"] = (await create_entry(manager, dueDate="2025-01-01"))["id"]
    await settle_entry(manager, ids["partial"], 1)
    await settle_entry(manager, ids["overdue"], 1)
    await settle_entry(manager, ids["paid"], 20000)
    await request_entry_void(manager, ids["void"])

    entries = await list_entries(manager, status=status)

    assert [(entry["id"], entry["status"]) for entry in entries] == [(ids[status], status)]


async def test_list_filters_by_due_date_range(manager):
    installments = (await create_entry(manager, installmentCount=3))["installments"]

    response = await manager.get("/finance-entries", dueFrom="2090-04-10", dueTo="2090-04-10")

    assert read_ids(response) == [installments[1]["id"]]


async def test_list_filters_by_client(manager):
    client = await create_client(manager)
    entry = await create_entry(manager, clientId=client["id"])
    await create_entry(manager)

    assert read_ids(await manager.get("/finance-entries", clientId=client["id"])) == [entry["id"]]


@pytest.mark.parametrize("search", ["joao", "5521", "pecas"])
async def test_search_matches_client_description_and_counterparty(manager, search):
    client = await create_client(manager, name="João")
    entry = await create_entry(
        manager, clientId=client["id"], description="Invoice 5521", counterparty="Peças SA"
    )
    await create_entry(manager)

    assert read_ids(await manager.get("/finance-entries", search=search)) == [entry["id"]]


async def test_cursor_continues_list(manager):
    installments = (await create_entry(manager, installmentCount=3))["installments"]
    first_page = read_json(await manager.get("/finance-entries", sort="latest", limit=2))

    response = await manager.get("/finance-entries", sort="latest", cursor=first_page["nextCursor"])

    assert read_ids(response) == [installments[0]["id"]]


async def test_void_records_reason_and_user(manager):
    entry = await create_entry(manager)

    void = read_json(await request_entry_void(manager, entry["id"]))["void"]

    assert (void["reason"], void["user"]["id"]) == ("Entered by mistake", manager.id)


async def test_default_list_omits_void_entries(manager):
    await request_entry_void(manager, (await create_entry(manager))["id"])

    assert await list_entries(manager) == []


async def test_entry_with_payments_cannot_be_voided(manager):
    entry = await create_entry(manager)
    await settle_entry(manager, entry["id"], 1)

    response = await request_entry_void(manager, entry["id"])

    assert read_problem(response) == (409, "entry_has_payments")


async def test_receivable_of_sale_cannot_be_voided(manager):
    [receivable] = (await create_sale(manager))["entries"]

    response = await request_entry_void(manager, receivable["id"])

    assert read_problem(response) == (409, "entry_not_manual")
