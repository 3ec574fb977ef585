from datetime import datetime

from fixlane.models.companies import Role, Store
from tests.analytics.factories import get_dashboard, set_goal
from tests.factories import create_order, create_product, deliver_order
from tests.finance.factories import take_deposit
from tests.sales.factories import create_priced_order, create_sale, create_sale_at, void_sale
from tests.support import insert_records


async def test_fresh_company_shows_zeros(owner):
    dashboard = await get_dashboard(owner)

    sales = dashboard["sales"]
    assert (sales["revenueCents"], sales["averageTicketCents"], sales["changePct"]) == (
        0,
        None,
        None,
    )
    assert (dashboard["orderCount"], dashboard["stalledOrderCount"]) == (0, 0)
    assert set(dashboard["attention"].values()) == {None}


async def test_fresh_company_lists_every_setup_step(owner):
    steps = (await get_dashboard(owner))["setupSteps"]

    assert steps == ["team", "products", "clients", "orders", "goal"]


async def test_completed_setup_steps_are_omitted(owner, technician):
    await create_product(owner)
    await create_order(owner)

    assert (await get_dashboard(owner))["setupSteps"] == ["goal"]


async def test_delivered_order_counts_once_in_average_ticket(manager):
    await deliver_order(manager, await create_priced_order(manager, 20000))
    await create_sale(manager, 10001)

    sales = (await get_dashboard(manager))["sales"]

    assert (sales["revenueCents"], sales["averageTicketCents"]) == (30001, 15001)


async def test_void_reduces_revenue_but_not_average_ticket(manager):
    old_sale = await create_sale_at(manager, "2027-01-11T15:00Z", 5000)
    await create_sale(manager, 20000)
    await void_sale(manager, old_sale["id"])

    sales = (await get_dashboard(manager))["sales"]

    assert (sales["revenueCents"], sales["averageTicketCents"]) == (15000, 20000)


async def test_deposit_is_not_revenue(manager):
    await take_deposit(manager, await create_priced_order(manager), 5000)

    assert (await get_dashboard(manager))["sales"]["revenueCents"] == 0


async def test_change_compares_with_same_weekday_last_week(manager):
    await create_sale_at(manager, "2027-01-05T15:00Z", 10000)
    await create_sale(manager, 11800)

    assert (await get_dashboard(manager))["sales"]["changePct"] == 18


async def test_last_seven_days_cross_month_start(manager, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-02T15:00Z"))
    await create_sale_at(manager, "2026-12-27T15:00Z", 700)
    await create_sale(manager, 100)

    sales = (await get_dashboard(manager))["sales"]

    assert [day["revenueCents"] for day in sales["days"]] == [700, 0, 0, 0, 0, 0, 100]
    assert sales["monthRevenueCents"] == 100


async def test_order_count_starts_at_local_midnight(manager):
    await create_order(manager, occurredAt="2027-01-11T23:59-05:00")
    await deliver_order(manager, await create_order(manager, occurredAt="2027-01-12T00:00-05:00"))

    assert (await get_dashboard(manager))["orderCount"] == 1


async def test_order_is_locked_after_72_hours(manager):
    await create_order(manager, occurredAt="2027-01-09T15:00-05:00")
    await create_order(manager, occurredAt="2027-01-09T15:05-05:00")

    assert (await get_dashboard(manager))["stalledOrderCount"] == 1


async def test_manager_goal_is_store_goal(manager):
    await set_goal(manager, 40000)
    await set_goal(manager, 999, userId=manager.id)
    await create_sale(manager, 18400)

    goal = (await get_dashboard(manager))["goal"]

    assert (goal["targetCents"], goal["progressPct"]) == (40000, 46)


async def test_attendant_sees_own_sales_and_no_store_goal(manager, attendant):
    await set_goal(manager, 40000)
    await create_sale(manager, 20000)
    await create_sale(attendant, 3000)

    dashboard = await get_dashboard(attendant)

    assert dashboard["scope"] == "own"
    assert (dashboard["sales"]["monthRevenueCents"], dashboard["goal"]) == (3000, None)


async def test_technician_sees_only_own_commission_and_orders(company, manager):
    technician = await company.create_caller(Role.TECHNICIAN, commission_pct=5)
    await deliver_order(technician, await create_priced_order(technician, 20000))
    await deliver_order(manager, await create_priced_order(manager, 90000))

    dashboard = await get_dashboard(technician)

    assert dashboard["sales"] is None
    assert (dashboard["commission"]["commissionCents"], dashboard["orderCount"]) == (1000, 1)


async def test_consolidated_view_adds_each_store_local_day(app, company, owner):
    tokyo_store = Store(company_id=company.record.id, name="Tokyo", time_zone="Asia/Tokyo")
    await insert_records(app, tokyo_store)
    tokyo_owner = owner.select_store(tokyo_store.id)
    await create_sale_at(owner, "2027-01-12T09:00-05:00", 100)
    await create_sale_at(tokyo_owner, "2027-01-12T23:00+09:00", 20)
    await create_sale_at(tokyo_owner, "2027-01-13T01:00+09:00", 3)

    dashboard = await get_dashboard(owner.select_store("all"))

    assert dashboard["sales"]["revenueCents"] == 103
    assert [(store["name"], store["revenueCents"]) for store in dashboard["stores"]] == [
        ("Downtown", 100),
        ("Riverside", 0),
        ("Tokyo", 3),
    ]


async def test_consolidated_goal_ignores_store_without_goal(company, owner):
    await set_goal(owner, 10000)
    await create_sale(owner, 2500)
    await create_sale(owner.select_store(company.second_store.id), 9000)

    assert (await get_dashboard(owner.select_store("all")))["goal"]["progressPct"] == 25


async def test_consolidated_view_omits_inaccessible_store(company, owner, manager):
    await create_sale(owner.select_store(company.second_store.id))

    assert (await get_dashboard(manager.select_store("all")))["sales"]["revenueCents"] == 0
