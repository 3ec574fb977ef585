"""For any sales, every figure equals an independent calculation from the inputs."""

from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from fractions import Fraction
from math import floor
from typing import NamedTuple
from zoneinfo import ZoneInfo

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from fixlane.models.companies import Role
from tests.analytics.factories import (
    get_commission,
    get_dashboard,
    get_report,
    list_goals,
    set_goal,
)
from tests.factories import deliver_order
from tests.sales.factories import (
    create_priced_order,
    create_sale_at,
    list_sales,
    void_sale,
)
from tests.support import CompanyFixture

# January 12 in each generated time zone, as is the clock of `conftest.py`.
LATEST_SALE_TIME = datetime(2027, 1, 12, 20, tzinfo=UTC)
TODAY = date(2027, 1, 12)
# Hours around today's midnight, around the month's start, and anywhere in between.
HOURS_AGO = st.integers(0, 24) | st.integers(270, 290) | st.integers(0, 400)


class SaleInput(NamedTuple):
    seller_index: int
    store_index: int
    total_cents: int
    hours_ago: int
    is_order: bool
    is_voided: bool


class LedgerRow(NamedTuple):
    seller_index: int
    day: date
    total_cents: int


SALE_INPUTS = st.builds(
    SaleInput,
    seller_index=st.integers(0, 1),
    store_index=st.integers(0, 1),
    total_cents=st.integers(0, 10_000_000),
    hours_ago=HOURS_AGO,
    is_order=st.booleans(),
    is_voided=st.booleans(),
)
RATES = st.decimals(Decimal(0), Decimal(100), places=2)


def round_half_away_from_zero(value):
    magnitude = floor(abs(value) + Fraction(1, 2))
    return magnitude if value >= 0 else -magnitude


async def record_sale(seller, sale_input, time_zone):
    """Return the ledger rows that the sale and its void are expected to add."""
    at = LATEST_SALE_TIME - timedelta(hours=sale_input.hours_ago)
    if sale_input.is_order:
        order = await create_priced_order(seller, sale_input.total_cents, occurredAt=at.isoformat())
        await deliver_order(seller, order, occurredAt=at.isoformat())
        [sale] = [sale for sale in await list_sales(seller) if sale["orderId"] == order["id"]]
    else:
        sale = await create_sale_at(seller, at.isoformat(), sale_input.total_cents)
    day = at.astimezone(ZoneInfo(time_zone)).date()
    rows = [LedgerRow(sale_input.seller_index, day, sale_input.total_cents)]
    if sale_input.is_voided:
        await void_sale(seller, sale["id"])
        rows.append(LedgerRow(sale_input.seller_index, TODAY, -sale_input.total_cents))
    return rows


# Each example creates its own company, so sharing the fixtures is safe.
@settings(
    max_examples=20, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(
    time_zone=st.sampled_from(["America/Sao_Paulo", "America/Los_Angeles", "Europe/Berlin"]),
    rates=st.tuples(RATES, RATES),
    sale_inputs=st.lists(SALE_INPUTS, min_size=1, max_size=8),
)
async def test_figures_agree_with_sales(app, http, time_zone, rates, sale_inputs):
    company = await CompanyFixture.create(app, http, time_zone)
    stores = [company.store, company.second_store]
    sellers = [await company.create_caller(Role.OWNER, commission_pct=rate) for rate in rates]
    for store in stores:
        for user_id in (None, *(seller.id for seller in sellers)):
            await set_goal(sellers[0].select_store(store.id), 100_000, userId=user_id)
    ledger = []
    for sale_input in sale_inputs:
        seller = sellers[sale_input.seller_index].select_store(stores[sale_input.store_index].id)
        ledger += await record_sale(seller, sale_input, time_zone)

    month_rows = [row for row in ledger if row.day.month == TODAY.month]
    for index, seller in enumerate(sellers):
        viewer = seller.select_store("all")
        dashboard, report = await get_dashboard(viewer), await get_report(viewer)
        goals, commission = await list_goals(viewer), await get_commission(viewer)
        own_report_rows = [row for row in report["sellers"] if row["sellerId"] == seller.id]
        own_cents = sum(row.total_cents for row in month_rows if row.seller_index == index)

        assert {
            dashboard["sales"]["revenueCents"],
            dashboard["sales"]["days"][-1]["revenueCents"],
            sum(store["revenueCents"] for store in dashboard["stores"]),
            report["periods"][TODAY.day - 1]["revenueCents"],
        } == {sum(row.total_cents for row in ledger if row.day == TODAY)}
        assert {
            dashboard["sales"]["monthRevenueCents"],
            dashboard["goal"]["achievedCents"],
            report["revenueCents"],
            sum(period["revenueCents"] for period in report["periods"]),
            sum(row["revenueCents"] for row in report["sellers"]),
            sum(goal["achievedCents"] for goal in goals if goal["userId"] is None),
        } == {sum(row.total_cents for row in month_rows)}
        assert {
            commission["salesCents"],
            sum(sale["totalCents"] for sale in commission["sales"]["items"]),
            sum(goal["achievedCents"] for goal in goals if goal["userId"] == seller.id),
        } == {own_cents}
        assert {
            commission["commissionCents"],
            dashboard["commission"]["commissionCents"],
            sum(row["commissionCents"] for row in own_report_rows),
        } == {round_half_away_from_zero(own_cents * Fraction(rates[index]) / 100)}
