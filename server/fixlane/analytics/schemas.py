from datetime import date
from typing import Literal
from uuid import UUID

from fixlane.core.pagination import Page, PageQuery
from fixlane.core.periods import Month
from fixlane.core.schema import CalendarDate, JsonDecimal, PositiveCents, Schema
from fixlane.sales.schemas import SaleRead

ReportInterval = Literal["day", "week", "month"]


class SalesFigures(Schema):
    revenue_cents: int
    # Voids are not counted.
    sale_count: int
    # None when `saleCount` is 0.
    average_ticket_cents: int | None


class SalesReportQuery(Schema):
    date_from: CalendarDate
    date_to: CalendarDate
    interval: ReportInterval = "day"
    seller_id: UUID | None = None


class PeriodFigures(SalesFigures):
    date_from: date
    date_to: date


class SellerFigures(SalesFigures):
    seller_id: UUID
    seller_name: str
    commission_cents: int


class SalesReport(PeriodFigures):
    # Every interval of the range in order, including those without sales.
    periods: list[PeriodFigures]
    # Highest revenue first.
    sellers: list[SellerFigures]


class CommissionQuery(PageQuery):
    month: Month


class CommissionSummary(Schema):
    month: str
    sales_cents: int
    sale_count: int
    commission_cents: int


class CommissionRate(Schema):
    commission_pct: JsonDecimal
    sales_cents: int


class CommissionReport(CommissionSummary):
    # The rate of the caller's next sale.
    current_pct: JsonDecimal
    # The rates stored on the month's sales.
    rates: list[CommissionRate]
    # The commission in all of the caller's stores, whichever one is selected.
    all_stores_commission_cents: int
    sales: Page[SaleRead]


class GoalCreate(Schema):
    id: UUID
    # None sets the store's goal.
    user_id: UUID | None = None
    month: Month
    target_cents: PositiveCents


class GoalQuery(Schema):
    month: Month


class GoalProgress(Schema):
    target_cents: int
    achieved_cents: int
    # Rounded down, so it is 100 only when the target is reached.
    progress_pct: int
    # The target's share of the days elapsed, today included.
    expected_cents: int


class GoalRead(GoalProgress):
    id: UUID
    store_id: UUID
    user_id: UUID | None
    user_name: str | None
    month: str
    # The month's total at the pace so far. None before the month starts.
    projected_cents: int | None
    # What each remaining day, today included, must sell. None after the month ends.
    required_daily_cents: int | None
