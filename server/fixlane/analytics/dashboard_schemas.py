from datetime import date, datetime
from typing import Literal
from uuid import UUID

from fixlane.analytics.schemas import CommissionSummary, GoalProgress, SalesFigures
from fixlane.core.schema import Schema


class DayRevenue(Schema):
    date: date
    revenue_cents: int


class DashboardSales(SalesFigures):
    # The same weekday of last week.
    previous_revenue_cents: int
    # None unless `previousRevenueCents` is above zero.
    change_pct: int | None
    # Seven days, ending today.
    days: list[DayRevenue]
    month_revenue_cents: int


class DashboardStore(SalesFigures):
    store_id: UUID
    name: str
    order_count: int
    stalled_order_count: int
    goal: GoalProgress | None


class LateOrders(Schema):
    count: int
    oldest_due_at: datetime


class UnassignedOrders(Schema):
    count: int
    oldest_created_at: datetime


class WaitingQuotes(Schema):
    count: int
    total_cents: int
    next_expiry_date: date
    # How many of the quotes are valid until `nextExpiryDate`.
    next_expiry_count: int


class OverdueEntries(Schema):
    count: int
    remaining_cents: int
    oldest_due_date: date


class LowStockProducts(Schema):
    count: int
    first_product_name: str


class DashboardAttention(Schema):
    """A field is None when it has nothing to report, or the role may not act on it."""

    late_orders: LateOrders | None
    unassigned_orders: UnassignedOrders | None
    waiting_quotes: WaitingQuotes | None
    overdue_receivables: OverdueEntries | None
    overdue_payables: OverdueEntries | None
    low_stock: LowStockProducts | None


SetupStep = Literal["team", "products", "clients", "orders", "goal"]


class Dashboard(Schema):
    # Today. If the stores are on different dates, the latest.
    date: date
    # Whose sales `sales` and `goal` cover.
    scope: Literal["store", "own"]
    # None for a technician.
    sales: DashboardSales | None
    goal: GoalProgress | None
    # The caller's own, for the month.
    commission: CommissionSummary
    # The counts cover the orders that the caller may list. `orderCount` is those opened today.
    order_count: int
    active_order_count: int
    stalled_order_count: int
    attention: DashboardAttention
    # Empty outside the consolidated view.
    stores: list[DashboardStore]
    # What is still missing, of what the caller may create.
    setup_steps: list[SetupStep]
