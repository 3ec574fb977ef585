from datetime import datetime

from tests.analytics.factories import get_dashboard
from tests.factories import create_order, create_product
from tests.finance.factories import create_entry, settle_entry
from tests.quotes.factories import create_sent_quote
from tests.support import read_ids


async def get_attention(caller):
    return (await get_dashboard(caller))["attention"]


async def test_late_orders_name_oldest_due_time(manager):
    for due_at in ("2027-01-08T22:00Z", "2027-01-11T22:00Z", "2027-01-13T22:00Z"):
        await create_order(manager, dueAt=due_at)

    late_orders = (await get_attention(manager))["lateOrders"]

    assert late_orders == {"count": 2, "oldestDueAt": "2027-01-08T22:00:00Z"}


async def test_consolidated_late_orders_cover_every_store(company, owner):
    await create_order(owner, dueAt="2027-01-11T22:00Z")
    await create_order(owner.select_store(company.second_store.id), dueAt="2027-01-08T22:00Z")

    late_orders = (await get_attention(owner.select_store("all")))["lateOrders"]

    assert late_orders == {"count": 2, "oldestDueAt": "2027-01-08T22:00:00Z"}


async def test_unassigned_orders_are_counted(manager, technician):
    await create_order(manager)
    await create_order(manager, technicianId=technician.id)

    assert (await get_attention(manager))["unassignedOrders"]["count"] == 1


async def test_waiting_quotes_omit_expired_ones(manager, time_machine):
    for valid_until in ("2027-01-12", "2027-01-13", "2027-01-20"):
        await create_sent_quote(manager, validUntil=valid_until)
    time_machine.move_to(datetime.fromisoformat("2027-01-13T23:30-05:00"))

    assert (await get_attention(manager))["waitingQuotes"] == {
        "count": 2,
        "totalCents": 60000,
        "nextExpiryDate": "2027-01-13",
        "nextExpiryCount": 1,
    }


async def test_overdue_receivables_add_up_remaining_amounts(manager):
    entry = await create_entry(manager, amountCents=20000, dueDate="2027-01-04")
    await settle_entry(manager, entry["id"], 8000)
    await create_entry(manager, dueDate="2027-01-12")

    overdue = (await get_attention(manager))["overdueReceivables"]

    assert overdue == {"count": 1, "remainingCents": 12000, "oldestDueDate": "2027-01-04"}


async def test_low_stock_count_matches_product_list(manager):
    await create_product(manager, balance=3, minQty=3, name="Drain pump")
    await create_product(manager, balance=4, minQty=3, name="Belt")
    await create_product(manager, name="Gasket")

    low_stock = (await get_attention(manager))["lowStock"]

    listed_count = len(read_ids(await manager.get("/products", lowStock=True)))
    assert low_stock == {"count": listed_count, "firstProductName": "Drain pump"}


async def test_attendant_sees_no_overdue_payables(manager, attendant):
    await create_entry(manager, kind="payable", dueDate="2027-01-04")

    assert (await get_attention(attendant))["overduePayables"] is None


async def test_technician_sees_nothing_of_other_users(manager, technician):
    await create_order(manager, dueAt="2027-01-08T22:00Z")
    await create_entry(manager, dueDate="2027-01-04")
    await create_sent_quote(manager)

    assert set((await get_attention(technician)).values()) == {None}
