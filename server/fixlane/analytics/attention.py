"""The "Needs attention" rows of Home. Each count is the length of the list that it opens."""

from collections.abc import Collection

from sqlalchemy import func
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.analytics.dashboard_schemas import (
    DashboardAttention,
    LateOrders,
    LowStockProducts,
    OverdueEntries,
    UnassignedOrders,
    WaitingQuotes,
)
from fixlane.analytics.order_counts import OrderCounts
from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.finance.schemas import EntryStatus, FinanceEntryFilter, FinanceKindTotals
from fixlane.finance.totals import get_totals
from fixlane.models.quotes import Quote, QuoteStatus
from fixlane.models.stock import Product
from fixlane.quotes.queries import match_quote_status, select_visible_quotes
from fixlane.stock.queries import select_visible_products
from fixlane.stock.stocked_stores import match_low_stock


async def get_attention(
    session: AsyncSession, context: AuthContext, order_counts: Collection[OrderCounts]
) -> DashboardAttention:
    overdue_receivables, overdue_payables = await _summarize_overdue_entries(session, context)
    return DashboardAttention(
        late_orders=_summarize_late_orders(order_counts),
        unassigned_orders=_summarize_unassigned_orders(order_counts),
        waiting_quotes=await _summarize_waiting_quotes(session, context),
        overdue_receivables=overdue_receivables,
        overdue_payables=overdue_payables,
        low_stock=await _summarize_low_stock(session, context),
    )


def _summarize_late_orders(order_counts: Collection[OrderCounts]) -> LateOrders | None:
    times = [store.oldest_late_due_at for store in order_counts if store.oldest_late_due_at]
    if not times:
        return None
    return LateOrders(count=sum(store.late for store in order_counts), oldest_due_at=min(times))


def _summarize_unassigned_orders(order_counts: Collection[OrderCounts]) -> UnassignedOrders | None:
    times = [
        store.oldest_unassigned_created_at
        for store in order_counts
        if store.oldest_unassigned_created_at
    ]
    if not times:
        return None
    count = sum(store.unassigned for store in order_counts)
    return UnassignedOrders(count=count, oldest_created_at=min(times))


async def _summarize_waiting_quotes(
    session: AsyncSession, context: AuthContext
) -> WaitingQuotes | None:
    if not context.has_permission(Permission.EDIT_QUOTES):
        return None
    valid_until = col(Quote.valid_until)
    statement = (
        select_visible_quotes(context)
        .where(match_quote_status(context, QuoteStatus.SENT))
        .with_only_columns(
            valid_until,
            func.count().label("quote_count"),
            func.sum(Quote.total_cents).label("total_cents"),
        )
        .group_by(valid_until)
        .order_by(valid_until)
    )
    days = (await session.execute(statement)).all()
    if not days:
        return None
    return WaitingQuotes(
        count=sum(day.quote_count for day in days),
        total_cents=sum(day.total_cents for day in days),
        next_expiry_date=days[0].valid_until,
        next_expiry_count=days[0].quote_count,
    )


async def _summarize_overdue_entries(
    session: AsyncSession, context: AuthContext
) -> tuple[OverdueEntries | None, OverdueEntries | None]:
    """Return the receivables and the payables."""
    if not context.has_permission(Permission.VIEW_RECEIVABLES):
        return None, None
    totals = await get_totals(session, context, FinanceEntryFilter(status=[EntryStatus.OVERDUE]))
    return _build_overdue_entries(totals.receivable), _build_overdue_entries(totals.payable)


def _build_overdue_entries(totals: FinanceKindTotals | None) -> OverdueEntries | None:
    if totals is None or totals.oldest_overdue_date is None:
        return None
    return OverdueEntries(
        count=totals.overdue_count,
        remaining_cents=totals.overdue_cents,
        oldest_due_date=totals.oldest_overdue_date,
    )


async def _summarize_low_stock(
    session: AsyncSession, context: AuthContext
) -> LowStockProducts | None:
    if not context.has_permission(Permission.EDIT_PRODUCTS):
        return None
    statement = (
        select_visible_products(context)
        .where(await match_low_stock(session, context))
        .with_only_columns(func.count(col(Product.id)), func.min(Product.name))
    )
    product_count, name = (await session.execute(statement)).one()
    return LowStockProducts(count=product_count, first_product_name=name) if product_count else None
