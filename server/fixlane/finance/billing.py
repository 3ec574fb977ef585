"""The entries that orders and sales create. The caller holds the lock of `locks.lock_source`."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.core.clock import get_current_time, get_local_date
from fixlane.core.events import EventKind, publish_event
from fixlane.models.finance import EntryKind, EntrySource, FinanceEntry
from fixlane.models.sales import Sale


@dataclass(frozen=True)
class Account:
    """The entries of one order, or of one counter sale."""

    client_id: UUID | None
    order_id: UUID | None
    sale_id: UUID | None = None

    def build_condition(self) -> ColumnElement[bool]:
        if self.order_id is not None:
            return col(FinanceEntry.order_id) == self.order_id
        return col(FinanceEntry.sale_id) == self.sale_id


def add_account_entry(
    session: AsyncSession,
    context: AuthContext,
    account: Account,
    source: EntrySource,
    balance_cents: int,
    occurred_at: datetime,
    entry_id: UUID | None = None,
) -> FinanceEntry:
    """Add a receivable if `balance_cents` is positive, else a payable, due on `occurred_at`."""
    store = context.require_single_store()
    entry = FinanceEntry(
        id=entry_id or uuid4(),
        store_id=store.id,
        kind=EntryKind.RECEIVABLE if balance_cents > 0 else EntryKind.PAYABLE,
        source=source,
        client_id=account.client_id,
        order_id=account.order_id,
        sale_id=account.sale_id,
        amount_cents=abs(balance_cents),
        due_date=get_local_date(occurred_at, store.time_zone),
        created_by_id=context.user_id,
        created_at=get_current_time(),
    )
    session.add(entry)
    publish_event(session, EventKind.FINANCE, entry.id)
    return entry


async def bill_sale(session: AsyncSession, context: AuthContext, sale: Sale) -> None:
    """Bill what the deposits do not cover, or refund what they exceed."""
    account = Account(sale.client_id, sale.order_id, sale.id)
    balance_cents = sale.total_cents - _calculate_net_paid(await _list_entries(session, account))
    if balance_cents > 0:
        source = EntrySource.ORDER if sale.order_id else EntrySource.SALE
        add_account_entry(session, context, account, source, balance_cents, sale.at)
    elif balance_cents < 0:
        add_account_entry(session, context, account, EntrySource.REFUND, balance_cents, sale.at)


async def rebill_sale(session: AsyncSession, context: AuthContext, sale: Sale) -> None:
    """Replace the outstanding entries of `sale` with one entry for its balance."""
    account = Account(sale.client_id, sale.order_id, sale.id)
    for entry in await _list_outstanding_entries(session, account):
        mark_entry_void(session, context, entry)
    await bill_sale(session, context, sale)


async def has_opposing_entries(session: AsyncSession, account: Account) -> bool:
    """Return whether `account` has both an outstanding receivable and an outstanding payable."""
    return len({entry.kind for entry in await _list_outstanding_entries(session, account)}) > 1


async def refund_account(
    session: AsyncSession, context: AuthContext, account: Account, occurred_at: datetime
) -> None:
    """Void the bill and all that is outstanding, and leave one entry that undoes the payments.

    That entry is a receivable only if more was refunded than paid, which a reversal can cause.
    """
    entries = await _list_entries(session, account)
    for entry in entries:
        is_bill = entry.source in (EntrySource.ORDER, EntrySource.SALE)
        if entry.voided_at is None and (is_bill or entry.remaining_cents > 0):
            mark_entry_void(session, context, entry)
    if net_paid := _calculate_net_paid(entries):
        add_account_entry(session, context, account, EntrySource.REFUND, -net_paid, occurred_at)


def mark_entry_void(
    session: AsyncSession, context: AuthContext, entry: FinanceEntry, reason: str | None = None
) -> None:
    entry.voided_at = get_current_time()
    entry.voided_by_id = context.user_id
    entry.void_reason = reason
    publish_event(session, EventKind.FINANCE, entry.id)


async def _list_entries(session: AsyncSession, account: Account) -> list[FinanceEntry]:
    """Not scoped by role: a technician's delivery must count deposits that the role cannot view."""
    return list(await session.exec(select(FinanceEntry).where(account.build_condition())))


async def _list_outstanding_entries(session: AsyncSession, account: Account) -> list[FinanceEntry]:
    entries = await _list_entries(session, account)
    return [entry for entry in entries if entry.voided_at is None and entry.remaining_cents > 0]


def _calculate_net_paid(entries: list[FinanceEntry]) -> int:
    return sum(
        entry.paid_cents if entry.kind == EntryKind.RECEIVABLE else -entry.paid_cents
        for entry in entries
    )
