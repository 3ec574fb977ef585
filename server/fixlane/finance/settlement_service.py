"""Records and reverses settlements."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.core.clock import get_current_time
from fixlane.core.errors import ConflictError, InvalidFieldError, NotFoundError
from fixlane.core.events import EventKind, publish_event
from fixlane.finance.billing import (
    Account,
    has_opposing_entries,
    mark_entry_void,
    rebill_sale,
    refund_account,
)
from fixlane.finance.local_dates import get_current_dates
from fixlane.finance.locks import lock_entry
from fixlane.finance.queries import get_entry
from fixlane.finance.schemas import CorrectionCreate, FinanceEntryDetail, SettlementCreate
from fixlane.finance.service import check_entry_not_void
from fixlane.models.finance import EntrySource, FinanceEntry, Settlement
from fixlane.models.orders import OrderStatus, ServiceOrder
from fixlane.models.sales import Sale, SaleKind


async def settle_entry(
    session: AsyncSession, context: AuthContext, entry_id: UUID, body: SettlementCreate
) -> FinanceEntryDetail:
    context.require_permission(Permission.EDIT_FINANCE)
    entry = await lock_entry(session, context, entry_id)
    if not await is_settlement_stored(session, entry_id, body):
        await check_entry_not_void(session, context, entry)
        add_settlement(session, context, entry, body)
    return await get_entry(session, context, entry_id)


async def is_settlement_stored(
    session: AsyncSession, entry_id: UUID, body: SettlementCreate
) -> bool:
    """Detect a retry by the settlement's id, so it is safe without an `Idempotency-Key` too."""
    stored = await session.get(Settlement, body.id)
    if stored is None:
        return False
    if stored.entry_id != entry_id or SettlementCreate.model_validate(stored) != body:
        raise ConflictError("already_exists", f"id {body.id} belongs to a different settlement.")
    return True


def add_settlement(
    session: AsyncSession, context: AuthContext, entry: FinanceEntry, body: SettlementCreate
) -> None:
    """`entry` must be locked, or flushed by this transaction."""
    if body.amount_cents > entry.remaining_cents:
        detail = f"amountCents {body.amount_cents} exceeds remainingCents {entry.remaining_cents}."
        raise InvalidFieldError("amountCents", "amount_exceeds_remaining", detail)
    today = get_current_dates(context)[entry.store_id]
    if body.at > today:
        detail = f"at {body.at} is after the store's current date {today}."
        raise InvalidFieldError("at", "date_in_future", detail)
    session.add(
        Settlement(
            **body.model_dump(),
            entry_id=entry.id,
            created_by_id=context.user_id,
            created_at=get_current_time(),
        )
    )
    entry.paid_cents += body.amount_cents
    _publish_entry_change(session, entry)


async def reverse_settlement(
    session: AsyncSession,
    context: AuthContext,
    entry_id: UUID,
    settlement_id: UUID,
    body: CorrectionCreate,
) -> FinanceEntryDetail:
    context.require_permission(Permission.EDIT_FINANCE)
    entry = await lock_entry(session, context, entry_id)
    settlement = await session.get(Settlement, settlement_id)
    if settlement is None or settlement.entry_id != entry_id:
        raise NotFoundError("Settlement", settlement_id)
    if settlement.reversed_at is not None:
        detail = f"Settlement {settlement_id} is already reversed."
        current = await get_entry(session, context, entry_id)
        raise ConflictError("settlement_reversed", detail, current)

    settlement.reversed_at = get_current_time()
    settlement.reversed_by_id = context.user_id
    settlement.reversal_reason = body.reason
    entry.paid_cents -= settlement.amount_cents
    await _update_account(session, context, entry)
    _publish_entry_change(session, entry)
    return await get_entry(session, context, entry_id)


async def _update_account(session: AsyncSession, context: AuthContext, entry: FinanceEntry) -> None:
    """After a reversal the amount is outstanding again, except in the three cases handled here."""
    if entry.source == EntrySource.MANUAL:
        return
    account = Account(entry.client_id, entry.order_id, entry.sale_id)
    order = await session.get(ServiceOrder, entry.order_id) if entry.order_id else None
    is_cancelled = order is not None and order.status == OrderStatus.CANCELLED
    needs_new_balance = entry.voided_at is not None or await has_opposing_entries(session, account)
    if is_cancelled or await _is_sale_voided(session, entry):
        # The refund included the reversed amount, so it is replaced.
        if needs_new_balance or entry.source != EntrySource.REFUND:
            await refund_account(session, context, account, get_current_time())
    elif order is not None and order.status != OrderStatus.DELIVERED:
        # Delivery will bill this amount, so the deposit must not be owed as well.
        mark_entry_void(session, context, entry)
    elif order is not None and needs_new_balance:
        # The refund of an excess deposit included the reversed amount.
        sale = (await session.exec(select(Sale).where(Sale.order_id == order.id))).one()
        await rebill_sale(session, context, sale)


async def _is_sale_voided(session: AsyncSession, entry: FinanceEntry) -> bool:
    if entry.order_id is not None:
        statement = select(Sale.id).where(
            Sale.order_id == entry.order_id, Sale.kind == SaleKind.VOID
        )
    else:
        statement = select(Sale.id).where(col(Sale.voided_sale_id) == entry.sale_id)
    return (await session.exec(statement)).first() is not None


def _publish_entry_change(session: AsyncSession, entry: FinanceEntry) -> None:
    publish_event(session, EventKind.FINANCE, entry.id)
    if entry.order_id is not None:
        publish_event(session, EventKind.ORDERS, entry.order_id)
    if entry.sale_id is not None:
        publish_event(session, EventKind.SALES, entry.sale_id)
