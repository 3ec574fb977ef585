import asyncio

import pytest

from tests.factories import (
    change_status,
    create_id,
    deliver_order,
    make_order_ready,
    request_status,
)
from tests.finance.factories import (
    get_payments,
    list_entries,
    list_outstanding,
    request_deposit,
    request_reversal,
    reverse_settlement,
    settle_entry,
    take_deposit,
)
from tests.sales.factories import create_priced_order, list_sales, void_sale
from tests.support import read_json, read_problem


@pytest.fixture
async def order(manager, technician):
    return await create_priced_order(manager, 20000, technicianId=technician.id)


async def test_order_shows_paid_and_remaining(manager, order):
    await take_deposit(manager, order, 5000)

    payments = await get_payments(manager, order)

    assert (payments["paidCents"], payments["remainingCents"]) == (5000, 15000)


async def test_deposit_is_paid_receivable_of_order(manager, order):
    await take_deposit(manager, order, 5000)

    [entry] = await list_entries(manager, kind="receivable", status="paid")

    assert (entry["source"], entry["orderNumber"]) == ("deposit", order["number"])


async def test_deposit_is_not_a_sale(manager, order):
    await take_deposit(manager, order, 5000)

    assert await list_sales(manager) == []


async def test_retry_takes_deposit_once(manager, order):
    deposit_id = create_id()
    await request_deposit(manager, order, 5000, id=deposit_id)

    response = await request_deposit(manager, order, 5000, id=deposit_id)

    assert read_json(response)["paidCents"] == 5000


async def test_delivery_by_technician_bills_only_remainder(manager, technician, order):
    await take_deposit(manager, order, 5000)

    await deliver_order(technician, order)

    assert await list_outstanding(manager) == [("receivable", "order", 15000)]


async def test_sale_is_full_total_despite_deposit(manager, order):
    await take_deposit(manager, order, 5000)

    await deliver_order(manager, order)

    assert [sale["totalCents"] for sale in await list_sales(manager)] == [20000]


async def test_fully_prepaid_delivery_bills_nothing(manager, order):
    await take_deposit(manager, order, 20000)

    await deliver_order(manager, order)

    assert await list_outstanding(manager) == []


async def test_deposit_above_final_total_is_refunded(manager, order):
    await take_deposit(manager, order, 23000)

    await deliver_order(manager, order)

    assert await list_outstanding(manager) == [("payable", "refund", 3000)]


async def test_cancellation_refunds_all_deposits(manager, attendant, order):
    await take_deposit(manager, order, 5000)
    await take_deposit(manager, order, 2000)

    await change_status(attendant, order, "cancelled")

    assert await list_outstanding(manager) == [("payable", "refund", 7000)]


async def test_closed_order_takes_no_deposit(manager, order):
    await change_status(manager, order, "cancelled")

    assert read_problem(await request_deposit(manager, order, 5000)) == (409, "order_closed")


async def test_deposit_reversed_before_delivery_is_billed_once(manager, order):
    await reverse_settlement(manager, await take_deposit(manager, order, 5000))

    await deliver_order(manager, order)

    assert await list_outstanding(manager) == [("receivable", "order", 20000)]


async def test_deposit_reversed_after_delivery_is_owed(manager, order):
    deposit_id = await take_deposit(manager, order, 5000)
    await deliver_order(manager, order)

    await reverse_settlement(manager, deposit_id)

    assert await list_outstanding(manager) == [
        ("receivable", "deposit", 5000),
        ("receivable", "order", 15000),
    ]


async def test_excess_deposit_reversed_after_delivery_leaves_only_total_owed(manager, order):
    deposit_id = await take_deposit(manager, order, 30000)
    await deliver_order(manager, order)

    await reverse_settlement(manager, deposit_id)

    assert await list_outstanding(manager) == [("receivable", "order", 20000)]
    payments = await get_payments(manager, order)
    assert (payments["remainingCents"], payments["refundCents"]) == (20000, 0)


async def test_deposit_reversed_after_delivery_reduces_refund(manager, order):
    deposit_id = await take_deposit(manager, order, 4000)
    await take_deposit(manager, order, 26000)
    await deliver_order(manager, order)

    await reverse_settlement(manager, deposit_id)

    assert await list_outstanding(manager) == [("payable", "refund", 6000)]


async def test_refunded_part_of_reversed_deposit_is_owed(manager, order):
    deposit_id = await take_deposit(manager, order, 30000)
    await deliver_order(manager, order)
    [refund] = await list_entries(manager, kind="payable")
    await settle_entry(manager, refund["id"], 4000)

    await reverse_settlement(manager, deposit_id)

    assert await list_outstanding(manager) == [("receivable", "order", 24000)]


@pytest.mark.parametrize("refunded_cents", [4000, 10000])
async def test_reversed_deposit_and_refund_leave_total_owed(manager, order, refunded_cents):
    deposit_id = await take_deposit(manager, order, 30000)
    await deliver_order(manager, order)
    [refund] = await list_entries(manager, kind="payable")
    await settle_entry(manager, refund["id"], refunded_cents)
    await reverse_settlement(manager, deposit_id)

    await reverse_settlement(manager, refund["id"])

    assert await list_outstanding(manager) == [("receivable", "order", 20000)]


async def test_reversed_deposit_and_refund_of_cancelled_order_leave_nothing(manager, order):
    deposit_id = await take_deposit(manager, order, 5000)
    await change_status(manager, order, "cancelled")
    [refund] = await list_entries(manager, kind="payable")
    await settle_entry(manager, refund["id"], 5000)
    await reverse_settlement(manager, deposit_id)

    await reverse_settlement(manager, refund["id"])

    assert await list_outstanding(manager) == []


async def test_reversal_concurrent_with_delivery_leaves_total_owed(manager, order):
    deposit_id = await take_deposit(manager, order, 5000)
    order = await make_order_ready(manager, order)

    await asyncio.gather(
        request_reversal(manager, deposit_id),
        request_status(manager, order, "delivered", expectedTotalCents=20000),
    )

    assert sum(cents for _, _, cents in await list_outstanding(manager)) == 20000


async def test_deposit_reversed_after_cancellation_reduces_refund(manager, order):
    deposit_id = await take_deposit(manager, order, 5000)
    await take_deposit(manager, order, 2000)
    await change_status(manager, order, "cancelled")

    await reverse_settlement(manager, deposit_id)

    assert await list_outstanding(manager) == [("payable", "refund", 2000)]


async def test_deposit_reversed_after_paid_refund_is_owed(manager, order):
    deposit_id = await take_deposit(manager, order, 5000)
    await change_status(manager, order, "cancelled")
    [refund] = await list_entries(manager, kind="payable")
    await settle_entry(manager, refund["id"], 5000)

    await reverse_settlement(manager, deposit_id)

    assert await list_outstanding(manager) == [("receivable", "refund", 5000)]


async def test_void_refunds_deposit_and_settlement(manager, order):
    await take_deposit(manager, order, 5000)
    await deliver_order(manager, order)
    payments = await get_payments(manager, order)
    await settle_entry(manager, payments["receivableId"], 4000)

    await void_sale(manager, payments["saleId"])

    assert await list_outstanding(manager) == [("payable", "refund", 9000)]


async def test_void_does_not_refund_excess_deposit_twice(manager, order):
    await take_deposit(manager, order, 23000)
    await deliver_order(manager, order)

    await void_sale(manager, (await get_payments(manager, order))["saleId"])

    assert await list_outstanding(manager) == [("payable", "refund", 23000)]


async def test_attendant_cannot_take_deposit(attendant, order):
    assert read_problem(await request_deposit(attendant, order, 5000)) == (403, "not_permitted")


async def test_attendant_payments_omit_refund(manager, attendant, order):
    await take_deposit(manager, order, 5000)
    await change_status(manager, order, "cancelled")

    payments = await get_payments(attendant, order)

    assert payments["refundCents"] is None
    assert [entry["kind"] for entry in payments["entries"]] == ["receivable"]


async def test_technician_cannot_read_payments(technician, order):
    assert (await technician.get(f"/orders/{order['id']}/payments")).status_code == 403


async def test_deposit_activity_has_no_amount(manager, technician, order):
    await take_deposit(manager, order, 5000)

    latest = read_json(await technician.get(f"/orders/{order['id']}/activity"))[0]

    assert (latest["kind"], latest["details"]) == ("deposit_taken", {})
