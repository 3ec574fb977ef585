import pytest

from fixlane.models.companies import Role
from tests.finance.factories import (
    create_entry,
    list_entries,
    request_entry,
    request_entry_void,
    request_reversal,
    request_settlement,
    settle_entry,
)
from tests.support import read_ids, read_problem


async def test_attendant_lists_only_receivables(manager, attendant):
    receivable = await create_entry(manager)
    await create_entry(manager, kind="payable")

    assert read_ids(await attendant.get("/finance-entries")) == [receivable["id"]]


async def test_attendant_cannot_filter_by_payable(attendant):
    assert (await attendant.get("/finance-entries", kind="payable")).status_code == 403


async def test_payable_is_not_found_for_attendant(manager, attendant):
    payable = await create_entry(manager, kind="payable")

    assert (await attendant.get(f"/finance-entries/{payable['id']}")).status_code == 404


async def test_attendant_cannot_write(manager, attendant):
    entry = await create_entry(manager)
    await settle_entry(manager, entry["id"], 100)

    responses = [
        await request_entry(attendant),
        await request_settlement(attendant, entry["id"], 100),
        await request_reversal(attendant, entry["id"]),
        await request_entry_void(attendant, entry["id"]),
    ]

    assert {read_problem(response) for response in responses} == {(403, "not_permitted")}


@pytest.mark.parametrize("path", ["", "/totals", "/calendar?month=2027-01", "/{id}"])
async def test_technician_cannot_read(manager, technician, path):
    entry = await create_entry(manager)

    response = await technician.request("GET", "/finance-entries" + path.format(id=entry["id"]))

    assert read_problem(response) == (403, "not_permitted")


async def test_entry_of_other_company_is_not_found(manager, other_company):
    entry = await create_entry(manager)
    other_owner = await other_company.create_caller(Role.OWNER)

    assert (await request_settlement(other_owner, entry["id"], 100)).status_code == 404


async def test_consolidated_list_covers_every_store(company, owner):
    await create_entry(owner)
    await create_entry(owner.select_store(company.second_store.id))

    assert len(await list_entries(owner.select_store("all"))) == 2


async def test_consolidated_view_cannot_settle(owner):
    entry = await create_entry(owner)

    response = await request_settlement(owner.select_store("all"), entry["id"], 100)

    assert read_problem(response) == (403, "consolidated_read_only")
