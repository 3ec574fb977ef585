"""Sales by period and by seller, and the caller's own commission."""

from collections import defaultdict
from datetime import date, timedelta
from itertools import groupby
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, cast, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.analytics.schemas import (
    CommissionQuery,
    CommissionRate,
    CommissionReport,
    PeriodFigures,
    ReportInterval,
    SalesReport,
    SalesReportQuery,
    SellerFigures,
)
from fixlane.analytics.sums import SalesSum, select_period_sales, sum_sales
from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.core.errors import InvalidFieldError
from fixlane.core.periods import get_month_end, parse_month
from fixlane.models.companies import User
from fixlane.models.sales import DailySales
from fixlane.sales.queries import list_sales
from fixlane.sales.schemas import SaleQuery

MAX_REPORT_DAY_COUNT = 366


async def get_sales_report(
    session: AsyncSession, context: AuthContext, query: SalesReportQuery
) -> SalesReport:
    context.require_permission(Permission.CREATE_SALES)
    day_count = (query.date_to - query.date_from).days + 1
    if not 1 <= day_count <= MAX_REPORT_DAY_COUNT:
        detail = f"dateFrom to dateTo spans {day_count} days, outside 1 to {MAX_REPORT_DAY_COUNT}."
        raise InvalidFieldError("dateTo", "invalid_period", detail)
    sales = select_period_sales(context, query.date_from, query.date_to)
    if query.seller_id:
        sales = sales.where(DailySales.seller_id == query.seller_id)
    sums_by_day = await sum_sales(session, sales, col(DailySales.local_date))

    days = [query.date_from + timedelta(days=offset) for offset in range(day_count)]
    periods = [
        _build_period(list(period_days), sums_by_day)
        for _, period_days in groupby(days, lambda day: _get_period_start(day, query.interval))
    ]
    return SalesReport(
        **dict(_build_period(days, sums_by_day)),
        periods=periods,
        sellers=await _list_sellers(session, sales),
    )


async def get_commission_report(
    session: AsyncSession, context: AuthContext, query: CommissionQuery
) -> CommissionReport:
    month_start = parse_month(query.month)
    month_end = get_month_end(month_start)
    own_sales = select(DailySales).where(
        DailySales.seller_id == context.user_id,
        col(DailySales.store_id).in_(context.accessible_store_ids),
        col(DailySales.local_date).between(month_start, month_end),
    )
    is_selected = col(DailySales.store_id).in_(context.store_ids)
    sums = await sum_sales(session, own_sales, is_selected, col(DailySales.commission_pct))
    sums_by_rate = {rate: sales_sum for (selected, rate), sales_sum in sums.items() if selected}
    total = SalesSum.combine(sums_by_rate.values())

    sale_query = SaleQuery(
        **query.model_dump(exclude={"month"}),
        seller_id=context.user_id,
        date_from=month_start,
        date_to=month_end,
    )
    return CommissionReport(
        month=query.month,
        sales_cents=total.revenue_cents,
        sale_count=total.sale_count,
        commission_cents=total.commission_cents,
        current_pct=(await session.get_one(User, context.user_id)).commission_pct,
        rates=[
            CommissionRate(commission_pct=rate, sales_cents=sums_by_rate[rate].revenue_cents)
            for rate in sorted(sums_by_rate)
        ],
        all_stores_commission_cents=SalesSum.combine(sums.values()).commission_cents,
        sales=await list_sales(session, context, sale_query),
    )


def _get_period_start(day: date, interval: ReportInterval) -> date:
    if interval == "month":
        return day.replace(day=1)
    return day - timedelta(days=day.weekday()) if interval == "week" else day


def _build_period(days: list[date], sums_by_day: dict[tuple[Any, ...], SalesSum]) -> PeriodFigures:
    total = SalesSum.combine(sums_by_day.get((day,), SalesSum()) for day in days)
    return PeriodFigures(**dict(total.build_figures()), date_from=days[0], date_to=days[-1])


async def _list_sellers(
    session: AsyncSession, sales: SelectOfScalar[DailySales]
) -> list[SellerFigures]:
    month = func.date_trunc("month", cast(col(DailySales.local_date), DateTime))
    sums = await sum_sales(session, sales, col(DailySales.seller_id), month)
    sums_by_seller: defaultdict[UUID, list[SalesSum]] = defaultdict(list)
    for (seller_id, _), month_sum in sums.items():
        sums_by_seller[seller_id].append(month_sum)

    sellers = []
    names = select(User.id, User.name).where(col(User.id).in_(sums_by_seller))
    for seller_id, name in await session.exec(names):
        months = sums_by_seller[seller_id]
        sellers.append(
            SellerFigures(
                **dict(SalesSum.combine(months).build_figures()),
                seller_id=seller_id,
                seller_name=name,
                # Each month is rounded separately, as on the seller's own commission report.
                commission_cents=sum(month.commission_cents for month in months),
            )
        )
    return sorted(sellers, key=lambda seller: (-seller.revenue_cents, seller.seller_name))
