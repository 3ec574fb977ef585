import asyncio

import pytest

from tests.factories import create_id
from tests.finance.factories import (
    create_entry,
    get_entry,
    request_entry_void,
    request_reversal,
    request_settlement,
    reverse_settlement,
    settle_entry,
)
from tests.support import read_error_fields, read_problem


@pytest.fixture
async def entry_id(manager):
    return (await create_entry(manager, amountCents=20000))["id"]


async def test_partial_settlement_leaves_remainder(manager, entry_id):
    entry = await settle_entry(manager, entry_id, 8000)

    assert (entry["status"], entry["remainingCents"]) == ("partial", 12000)


async def test_settlement_above_remainder_is_refused(manager, entry_id):
    await settle_entry(manager, entry_id, 8000)

    response = await request_settlement(manager, entry_id, 15000)

    assert read_problem(response) == (422, "amount_exceeds_remaining")


async def test_settling_remainder_sets_paid(manager, entry_id):
    await settle_entry(manager, entry_id, 8000)

    assert (await settle_entry(manager, entry_id, 12000))["status"] == "paid"


@pytest.mark.parametrize("amount_cents", [0, -1, 1.5, "100"])
async def test_amount_must_be_positive_integer(manager, entry_id, amount_cents):
    response = await request_settlement(manager, entry_id, amount_cents)

    assert read_error_fields(response) == ["amountCents"]


async def test_future_date_is_refused(manager, entry_id):
    response = await request_settlement(manager, entry_id, 100, at="2090-01-01")

    assert read_problem(response) == (422, "date_in_future")


async def test_concurrent_settlements_cannot_overpay(manager, owner, entry_id):
    responses = await asyncio.gather(
        *(request_settlement(caller, entry_id, 15000) for caller in (manager, owner))
    )

    assert sorted(response.status_code for response in responses) == [201, 422]
    assert (await get_entry(manager, entry_id))["paidCents"] == 15000


async def test_retry_with_same_id_pays_once(manager, entry_id):
    settlement_id = create_id()

    entries = await asyncio.gather(
        *(settle_entry(manager, entry_id, 8000, id=settlement_id) for _ in range(3))
    )

    assert [entry["paidCents"] for entry in entries] == [8000] * 3


async def test_same_id_with_other_amount_is_conflict(manager, entry_id):
    settlement_id = create_id()
    await settle_entry(manager, entry_id, 8000, id=settlement_id)

    response = await request_settlement(manager, entry_id, 9000, id=settlement_id)

    assert read_problem(response) == (409, "already_exists")


async def test_void_entry_cannot_be_settled(manager, entry_id):
    await request_entry_void(manager, entry_id)

    assert read_problem(await request_settlement(manager, entry_id, 100)) == (409, "entry_void")


async def test_reversal_reopens_entry(manager, entry_id):
    await settle_entry(manager, entry_id, 20000)

    entry = await reverse_settlement(manager, entry_id)

    assert (entry["status"], entry["remainingCents"]) == ("open", 20000)


async def test_reversed_settlement_stays_listed_with_reason(manager, entry_id):
    await settle_entry(manager, entry_id, 20000)

    [settlement] = (await reverse_settlement(manager, entry_id))["settlements"]

    assert settlement["reversal"]["reason"] == "Entered by mistake"


async def test_concurrent_reversals_apply_once(manager, entry_id):
    await settle_entry(manager, entry_id, 5000)
    await settle_entry(manager, entry_id, 5000)

    responses = await asyncio.gather(*(request_reversal(manager, entry_id) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert (await get_entry(manager, entry_id))["paidCents"] == 5000
