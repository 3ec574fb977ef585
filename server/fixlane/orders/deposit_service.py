"""Takes deposits, and reports what has been paid on an order."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.core.clock import get_current_time
from fixlane.finance.billing import Account, add_account_entry
from fixlane.finance.queries import get_visible_kinds, list_matching_entries
from fixlane.finance.schemas import SettlementCreate
from fixlane.finance.settlement_service import add_settlement, is_settlement_stored
from fixlane.models.finance import EntryKind, EntrySource
from fixlane.models.orders import ACTIVE_STATUSES, ActivityKind
from fixlane.models.sales import Sale, SaleKind
from fixlane.orders.activity import record_activity
from fixlane.orders.deposit_schemas import OrderPayments
from fixlane.orders.queries import get_visible_order, lock_order
from fixlane.orders.service import lock_active_order
from fixlane.sales.queries import select_visible_sales


async def take_deposit(
    session: AsyncSession, context: AuthContext, order_id: UUID, body: SettlementCreate
) -> OrderPayments:
    """`body.id` becomes the id of both the receivable and its settlement."""
    context.require_permission(Permission.EDIT_FINANCE)
    # The retry check precedes the status check: the order may have closed since the first attempt.
    await lock_order(session, context, order_id)
    if await is_settlement_stored(session, body.id, body):
        return await get_payments(session, context, order_id)

    order = await lock_active_order(session, context, order_id)
    current_time = get_current_time()
    account = Account(order.client_id, order.id)
    entry = add_account_entry(
        session, context, account, EntrySource.DEPOSIT, body.amount_cents, current_time, body.id
    )
    entry.due_date = body.at
    await session.flush()
    add_settlement(session, context, entry, body)
    # The activity has no amount, since a technician can read it.
    record_activity(session, context, order.id, ActivityKind.DEPOSIT_TAKEN, current_time)
    return await get_payments(session, context, order_id)


async def get_payments(
    session: AsyncSession, context: AuthContext, order_id: UUID
) -> OrderPayments:
    context.require_permission(Permission.VIEW_RECEIVABLES)
    order = await get_visible_order(session, context, order_id)
    account = Account(order.client_id, order.id)
    entries = await list_matching_entries(session, context, account.build_condition())
    sale_statement = select_visible_sales(context).where(
        Sale.order_id == order_id, Sale.kind == SaleKind.ORDER
    )
    sale = (await session.exec(sale_statement)).first()

    receivables = [entry for entry in entries if entry.kind == EntryKind.RECEIVABLE]
    paid_cents = sum(entry.paid_cents for entry in receivables)
    if order.status in ACTIVE_STATUSES:
        remaining_cents = max(order.total_cents - paid_cents, 0)
    else:
        remaining_cents = sum(entry.remaining_cents for entry in receivables)
    refund_cents = sum(
        entry.remaining_cents for entry in entries if entry.kind == EntryKind.PAYABLE
    )
    return OrderPayments(
        order_id=order.id,
        total_cents=order.total_cents,
        paid_cents=paid_cents,
        deposit_cents=sum(
            entry.paid_cents for entry in receivables if entry.source == EntrySource.DEPOSIT
        ),
        remaining_cents=remaining_cents,
        receivable_id=next((entry.id for entry in receivables if entry.remaining_cents), None),
        refund_cents=refund_cents if EntryKind.PAYABLE in get_visible_kinds(context) else None,
        sale_id=sale.id if sale else None,
        entries=entries,
    )
