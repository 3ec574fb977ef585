import pytest

from tests.finance.factories import create_entry, request_entry_void, settle_entry
from tests.support import read_json


@pytest.fixture(autouse=True)
async def entries(manager):
    overdue = await create_entry(manager, amountCents=5000, dueDate="2025-01-05")
    partial = await create_entry(manager, amountCents=20000, dueDate="2090-03-01")
    paid = await create_entry(manager, amountCents=700, dueDate="2090-03-02")
    void = await create_entry(manager, amountCents=900, dueDate="2090-03-03")
    await create_entry(manager, kind="payable", amountCents=41000, dueDate="2090-03-31")
    await settle_entry(manager, overdue["id"], 1000)
    await settle_entry(manager, partial["id"], 8000)
    await settle_entry(manager, paid["id"], 700)
    await request_entry_void(manager, void["id"])


async def test_totals_add_up_outstanding_entries(manager):
    totals = read_json(await manager.get("/finance-entries/totals"))

    assert totals["receivable"] == {
        "outstandingCount": 2,
        "remainingCents": 16000,
        "overdueCount": 1,
        "overdueCents": 4000,
        "oldestOverdueDate": "2025-01-05",
        "paidCents": None,
    }


async def test_totals_of_date_range_include_paid_amount(manager):
    response = await manager.get(
        "/finance-entries/totals", dueFrom="2090-03-01", dueTo="2090-03-31"
    )

    assert read_json(response)["receivable"]["paidCents"] == 8700


async def test_attendant_totals_omit_payables(attendant):
    assert read_json(await attendant.get("/finance-entries/totals"))["payable"] is None


async def test_calendar_lists_days_with_remaining_amount(manager):
    calendar = read_json(await manager.get("/finance-entries/calendar", month="2090-03"))

    assert calendar == {
        "month": "2090-03",
        "receivableCents": 12000,
        "payableCents": 41000,
        "days": [
            {
                "date": "2090-03-01",
                "receivableCents": 12000,
                "payableCents": 0,
                "hasOverdue": False,
            },
            {
                "date": "2090-03-31",
                "receivableCents": 0,
                "payableCents": 41000,
                "hasOverdue": False,
            },
        ],
    }


async def test_calendar_flags_overdue_day(manager):
    [day] = read_json(await manager.get("/finance-entries/calendar", month="2025-01"))["days"]

    assert day["hasOverdue"] is True


async def test_attendant_calendar_omits_payables(attendant):
    calendar = read_json(await attendant.get("/finance-entries/calendar", month="2090-03"))

    assert calendar["payableCents"] is None
    assert [(day["date"], day["payableCents"]) for day in calendar["days"]] == [
        ("2090-03-01", None)
    ]
