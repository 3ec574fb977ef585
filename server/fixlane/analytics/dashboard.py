"""The figures of Home. Each store contributes its own local day and month."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.analytics.attention import get_attention
from fixlane.analytics.dashboard_schemas import (
    Dashboard,
    DashboardSales,
    DashboardStore,
    DayRevenue,
)
from fixlane.analytics.goals import calculate_progress, combine_progress, select_visible_goals
from fixlane.analytics.order_counts import OrderCounts, count_orders_by_store
from fixlane.analytics.schemas import CommissionSummary, GoalProgress
from fixlane.analytics.setup import list_setup_steps
from fixlane.analytics.sums import SalesSum, divide_rounded, select_period_sales, sum_sales
from fixlane.auth.context import CONSOLIDATED_VIEW, AuthContext
from fixlane.auth.permissions import Permission
from fixlane.core.clock import get_current_time
from fixlane.core.periods import format_month
from fixlane.finance.local_dates import get_current_dates
from fixlane.models.companies import Store
from fixlane.models.goals import Goal
from fixlane.models.sales import DailySales

WEEK_DAY_COUNT = 7


@dataclass
class StoreFigures:
    """One store's part of the dashboard, filled in by the `_load_*` functions."""

    today: date
    orders: OrderCounts
    # Keyed by the local date, and whether the caller is the seller.
    sums: dict[tuple[date, bool], SalesSum] = field(default_factory=dict)
    goal: GoalProgress | None = None

    @property
    def month_start(self) -> date:
        return self.today.replace(day=1)

    def sum_day(self, days_ago: int) -> SalesSum:
        target_day = self.today - timedelta(days=days_ago)
        return SalesSum.combine(part for (day, _), part in self.sums.items() if day == target_day)

    def sum_month(self, is_own_only: bool = False) -> SalesSum:
        return SalesSum.combine(
            part
            for (day, is_own), part in self.sums.items()
            if day >= self.month_start and (is_own or not is_own_only)
        )


FiguresByStore = dict[UUID, StoreFigures]


async def get_dashboard(session: AsyncSession, context: AuthContext) -> Dashboard:
    order_counts = await count_orders_by_store(session, context)
    figures = {
        store_id: StoreFigures(today, order_counts[store_id])
        for store_id, today in get_current_dates(context).items()
    }
    stores = list(figures.values())
    # A manager who belongs to no store can still open the consolidated view.
    today = max((store.today for store in stores), default=get_current_time().date())
    await _load_sales(session, context, figures, today)
    await _load_goals(session, context, figures)

    own_sales = SalesSum.combine(store.sum_month(is_own_only=True) for store in stores)
    shows_sales = context.has_permission(Permission.CREATE_SALES)
    is_consolidated = context.store_selection == CONSOLIDATED_VIEW
    return Dashboard(
        date=today,
        scope="store" if context.has_permission(Permission.VIEW_ALL_SALES) else "own",
        sales=_build_sales(stores, today) if shows_sales else None,
        goal=combine_progress([store.goal for store in stores if store.goal]),
        commission=CommissionSummary(
            month=format_month(today),
            sales_cents=own_sales.revenue_cents,
            sale_count=own_sales.sale_count,
            commission_cents=own_sales.commission_cents,
        ),
        order_count=sum(store.orders.opened_today for store in stores),
        active_order_count=sum(store.orders.active for store in stores),
        stalled_order_count=sum(store.orders.stalled for store in stores),
        attention=await get_attention(session, context, order_counts.values()),
        stores=await _list_stores(session, figures) if is_consolidated else [],
        setup_steps=await list_setup_steps(session, context),
    )


async def _load_sales(
    session: AsyncSession, context: AuthContext, figures: FiguresByStore, latest_date: date
) -> None:
    earliest_date = min((store.today for store in figures.values()), default=latest_date)
    date_from = min(earliest_date.replace(day=1), earliest_date - timedelta(days=WEEK_DAY_COUNT))
    sums = await sum_sales(
        session,
        select_period_sales(context, date_from, latest_date),
        *(
            col(DailySales.store_id),
            col(DailySales.local_date),
            col(DailySales.seller_id) == context.user_id,
        ),
    )
    for (store_id, day, is_own), sales_sum in sums.items():
        figures[store_id].sums[day, is_own] = sales_sum


async def _load_goals(session: AsyncSession, context: AuthContext, figures: FiguresByStore) -> None:
    statement = select_visible_goals(context).where(
        col(Goal.month).in_({store.month_start for store in figures.values()})
    )
    if context.has_permission(Permission.VIEW_ALL_SALES):
        statement = statement.where(col(Goal.user_id).is_(None))
    for goal in await session.exec(statement):
        store = figures[goal.store_id]
        if goal.month == store.month_start:
            store.goal = calculate_progress(goal, store.sum_month().revenue_cents, store.today)


def _build_sales(stores: Sequence[StoreFigures], today: date) -> DashboardSales:
    sums_by_days_ago = [
        SalesSum.combine(store.sum_day(days_ago) for store in stores)
        for days_ago in range(WEEK_DAY_COUNT + 1)
    ]
    current, previous_cents = sums_by_days_ago[0], sums_by_days_ago[-1].revenue_cents
    change_pct = None
    if previous_cents > 0:
        change_pct = divide_rounded((current.revenue_cents - previous_cents) * 100, previous_cents)
    return DashboardSales(
        **dict(current.build_figures()),
        previous_revenue_cents=previous_cents,
        change_pct=change_pct,
        days=[
            DayRevenue(
                date=today - timedelta(days=days_ago),
                revenue_cents=sums_by_days_ago[days_ago].revenue_cents,
            )
            for days_ago in reversed(range(WEEK_DAY_COUNT))
        ],
        month_revenue_cents=sum(store.sum_month().revenue_cents for store in stores),
    )


async def _list_stores(session: AsyncSession, figures: FiguresByStore) -> list[DashboardStore]:
    names = select(Store.id, Store.name).where(col(Store.id).in_(figures)).order_by(Store.name)
    return [
        DashboardStore(
            **dict(figures[store_id].sum_day(0).build_figures()),
            store_id=store_id,
            name=name,
            order_count=figures[store_id].orders.opened_today,
            stalled_order_count=figures[store_id].orders.stalled,
            goal=figures[store_id].goal,
        )
        for store_id, name in await session.exec(names)
    ]
