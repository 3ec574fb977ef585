"""The one place where sales are added up, so that every figure agrees with the others."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from typing import Any, Self

from sqlalchemy import Label, SQLColumnExpression, func
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.analytics.schemas import SalesFigures
from fixlane.auth.context import AuthContext
from fixlane.models.sales import DailySales
from fixlane.sales.daily_sales import select_visible_daily_sales


@dataclass(frozen=True)
class SalesSum:
    # Voids are subtracted.
    revenue_cents: int = 0
    # The sales that are not voids, which make the average ticket.
    ticket_cents: int = 0
    sale_count: int = 0
    # In cents, before rounding.
    exact_commission: Decimal = Decimal(0)

    @classmethod
    def combine(cls, sums: Iterable["SalesSum"]) -> Self:
        parts = list(sums)
        return cls(
            sum(part.revenue_cents for part in parts),
            sum(part.ticket_cents for part in parts),
            sum(part.sale_count for part in parts),
            sum((part.exact_commission for part in parts), Decimal(0)),
        )

    @property
    def commission_cents(self) -> int:
        return divide_rounded(self.exact_commission, 1)

    def build_figures(self) -> SalesFigures:
        average = divide_rounded(self.ticket_cents, self.sale_count) if self.sale_count else None
        return SalesFigures(
            revenue_cents=self.revenue_cents,
            sale_count=self.sale_count,
            average_ticket_cents=average,
        )


def divide_rounded(dividend: int | Decimal, divisor: int) -> int:
    """Round half away from zero."""
    return int((Decimal(dividend) / divisor).to_integral_value(ROUND_HALF_UP))


def select_period_sales(
    context: AuthContext, date_from: date, date_to: date
) -> SelectOfScalar[DailySales]:
    is_in_period = col(DailySales.local_date).between(date_from, date_to)
    return select_visible_daily_sales(context).where(is_in_period)


async def sum_sales(
    session: AsyncSession,
    sales: SelectOfScalar[DailySales],
    *group_columns: SQLColumnExpression[Any],
) -> dict[tuple[Any, ...], SalesSum]:
    """Return one sum per combination of `group_columns` that has sales."""
    keys: list[Label[Any]] = [
        column.label(f"key_{index}") for index, column in enumerate(group_columns)
    ]
    statement = sales.with_only_columns(
        func.sum(DailySales.revenue_cents),
        func.sum(DailySales.ticket_cents),
        func.sum(DailySales.sale_count),
        func.sum(col(DailySales.commission_pct) * DailySales.revenue_cents),
        *keys,
    ).group_by(*keys)
    return {
        tuple(key): SalesSum(int(revenue), int(tickets), sale_count, weighted_revenue / 100)
        for revenue, tickets, sale_count, weighted_revenue, *key in await session.execute(statement)
    }
