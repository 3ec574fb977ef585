"""Sums of entries: the totals of a list, and the calendar of a month."""

from typing import Any

from sqlalchemy import Select, func
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.core.periods import get_month_end, parse_month
from fixlane.finance.queries import (
    IS_OUTSTANDING,
    UNPAID_CENTS,
    build_status_conditions,
    get_visible_kinds,
    select_filtered_entries,
)
from fixlane.finance.schemas import (
    EntryStatus,
    FinanceCalendar,
    FinanceCalendarDay,
    FinanceEntryFilter,
    FinanceKindTotals,
    FinanceTotals,
)
from fixlane.models.finance import EntryKind, FinanceEntry

_REMAINING_SUM = func.sum(UNPAID_CENTS)


async def get_totals(
    session: AsyncSession, context: AuthContext, entry_filter: FinanceEntryFilter
) -> FinanceTotals:
    is_overdue = build_status_conditions(context)[EntryStatus.OVERDUE]
    entries = await select_filtered_entries(session, context, entry_filter)
    statement: Select[*tuple[Any, ...]] = entries.with_only_columns(
        col(FinanceEntry.kind),
        func.count().filter(IS_OUTSTANDING).label("outstanding_count"),
        func.coalesce(_REMAINING_SUM.filter(IS_OUTSTANDING), 0).label("remaining_cents"),
        func.count().filter(is_overdue).label("overdue_count"),
        func.coalesce(_REMAINING_SUM.filter(is_overdue), 0).label("overdue_cents"),
        func.min(FinanceEntry.due_date).filter(is_overdue).label("oldest_overdue_date"),
    ).group_by(col(FinanceEntry.kind))
    # Without a bound, the paid total would read the store's whole history.
    is_bounded = entry_filter.client_id or (entry_filter.due_from and entry_filter.due_to)
    if is_bounded:
        statement = statement.add_columns(func.sum(FinanceEntry.paid_cents).label("paid_cents"))
    else:
        statement = statement.where(IS_OUTSTANDING)

    empty_totals = FinanceKindTotals(paid_cents=0 if is_bounded else None)
    totals = dict.fromkeys(get_visible_kinds(context), empty_totals)
    for row in await session.execute(statement):
        totals[row.kind] = FinanceKindTotals.model_validate(row)
    return FinanceTotals(
        receivable=totals[EntryKind.RECEIVABLE], payable=totals.get(EntryKind.PAYABLE)
    )


async def get_calendar(session: AsyncSession, context: AuthContext, month: str) -> FinanceCalendar:
    month_start = parse_month(month)
    entry_filter = FinanceEntryFilter(due_from=month_start, due_to=get_month_end(month_start))
    kind, due_date = col(FinanceEntry.kind), col(FinanceEntry.due_date)
    entries = await select_filtered_entries(session, context, entry_filter)
    statement = (
        entries.where(IS_OUTSTANDING)
        .with_only_columns(
            due_date,
            func.coalesce(_REMAINING_SUM.filter(kind == EntryKind.RECEIVABLE), 0),
            func.coalesce(_REMAINING_SUM.filter(kind == EntryKind.PAYABLE), 0),
            func.bool_or(build_status_conditions(context)[EntryStatus.OVERDUE]),
        )
        .group_by(due_date)
        .order_by(due_date)
    )
    includes_payables = EntryKind.PAYABLE in get_visible_kinds(context)
    days = [
        FinanceCalendarDay(
            date=day,
            receivable_cents=receivable_cents,
            payable_cents=payable_cents if includes_payables else None,
            has_overdue=has_overdue,
        )
        for day, receivable_cents, payable_cents, has_overdue in await session.execute(statement)
    ]
    return FinanceCalendar(
        month=month,
        receivable_cents=sum(day.receivable_cents for day in days),
        payable_cents=sum(day.payable_cents or 0 for day in days) if includes_payables else None,
        days=days,
    )
