from datetime import datetime

import pytest

from fixlane.models.companies import Role, User
from tests.analytics.factories import get_commission, get_report
from tests.factories import deliver_order
from tests.finance.factories import settle_entry
from tests.sales.factories import create_priced_order, create_sale, create_sale_at, void_sale
from tests.support import CompanyFixture, read_problem


@pytest.fixture
async def seller(company):
    stores = [company.store, company.second_store]
    return await company.create_caller(Role.ATTENDANT, stores, commission_pct=5, name="Sam")


async def change_commission_rate(app, caller, commission_pct):
    async with app.state.session_factory.begin() as session:
        (await session.get(User, caller.user.id)).commission_pct = commission_pct


async def test_seller_earns_commission_and_settler_does_not(company, seller):
    settler = await company.create_caller(Role.MANAGER, commission_pct=5)
    sale = await create_sale(seller, 20000)

    await settle_entry(settler, sale["entries"][0]["id"], 20000)

    assert (await get_commission(seller))["commissionCents"] == 1000
    assert (await get_commission(settler))["commissionCents"] == 0


async def test_commission_is_rounded_once_per_month(seller):
    for _ in range(3):
        await create_sale(seller, 10)

    assert (await get_commission(seller))["commissionCents"] == 2


async def test_rate_change_leaves_earlier_sales_alone(app, seller):
    await create_sale(seller, 20000)
    await change_commission_rate(app, seller, 10)
    await create_sale(seller, 1000)

    commission = await get_commission(seller)

    assert commission["commissionCents"] == 1100
    assert commission["rates"] == [
        {"commissionPct": 5, "salesCents": 20000},
        {"commissionPct": 10, "salesCents": 1000},
    ]


async def test_void_is_charged_to_its_own_month_at_original_rate(app, manager, seller):
    sale = await create_sale_at(seller, "2026-12-20T15:00Z", 20000)
    await change_commission_rate(app, seller, 10)

    await void_sale(manager, sale["id"])

    assert (await get_commission(seller, "2026-12"))["commissionCents"] == 1000
    assert (await get_commission(seller, "2027-01"))["commissionCents"] == -1000


async def test_offline_delivery_counts_in_month_when_it_occurred(company, manager, time_machine):
    technician = await company.create_caller(Role.TECHNICIAN, commission_pct=5)
    order = await create_priced_order(technician, 20000)
    time_machine.move_to(datetime.fromisoformat("2027-02-01T09:00-05:00"))

    await deliver_order(technician, order, occurredAt="2027-01-31T18:00-05:00")

    assert (await get_report(manager))["revenueCents"] == 20000
    assert (await get_commission(technician))["commissionCents"] == 1000


async def test_sao_paulo_sale_counts_on_january_31(app, http, time_machine):
    company = await CompanyFixture.create(app, http, "America/Sao_Paulo")
    manager = await company.create_caller(Role.MANAGER)
    time_machine.move_to(datetime.fromisoformat("2027-02-01T01:30Z"))
    await create_sale(manager, 20000)

    report = await get_report(manager, "2027-01-31", "2027-02-01")

    assert [period["revenueCents"] for period in report["periods"]] == [20000, 0]


async def test_commission_lists_only_own_sales_of_month(manager, seller):
    sale = await create_sale(manager)
    await create_sale_at(manager, "2026-12-20T15:00Z")
    await create_sale(seller)

    sales = (await get_commission(manager))["sales"]["items"]

    assert [item["id"] for item in sales] == [sale["id"]]


async def test_commission_has_total_of_all_stores(company, seller):
    await create_sale(seller, 20000)
    await create_sale(seller.select_store(company.second_store.id), 10000)

    commission = await get_commission(seller)

    assert (commission["commissionCents"], commission["allStoresCommissionCents"]) == (1000, 1500)


async def test_weeks_start_on_monday_and_are_clipped_to_range(manager):
    report = await get_report(manager, "2027-01-01", "2027-01-12", interval="week")

    assert [(period["dateFrom"], period["dateTo"]) for period in report["periods"]] == [
        ("2027-01-01", "2027-01-03"),
        ("2027-01-04", "2027-01-10"),
        ("2027-01-11", "2027-01-12"),
    ]


async def test_sellers_are_ordered_by_revenue(manager, seller):
    await create_sale(manager, 100)
    await create_sale(seller, 20000)

    sellers = (await get_report(manager))["sellers"]

    assert [row["sellerId"] for row in sellers] == [seller.id, manager.id]


async def test_attendant_cannot_report_on_other_seller(manager, seller):
    await create_sale(manager)

    report = await get_report(seller, sellerId=manager.id)

    assert (report["revenueCents"], report["sellers"]) == (0, [])


async def test_technician_cannot_read_sales_report(technician):
    response = await technician.get("/reports/sales", dateFrom="2027-01-01", dateTo="2027-01-31")

    assert read_problem(response) == (403, "not_permitted")


@pytest.mark.parametrize("date_to", ["2026-12-31", "2028-01-02"])
async def test_reversed_or_oversized_period_is_refused(manager, date_to):
    response = await manager.get("/reports/sales", dateFrom="2027-01-01", dateTo=date_to)

    assert read_problem(response) == (422, "invalid_period")
