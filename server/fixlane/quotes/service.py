"""Creates and edits quotes."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.calls.queries import lock_referenced_call
from fixlane.clients.queries import check_referenced_client
from fixlane.companies.numbering import allocate_number
from fixlane.core.clock import resolve_occurred_at
from fixlane.core.edits import resolve_changes
from fixlane.core.errors import ConflictError, InvalidFieldError
from fixlane.core.events import EventKind, publish_event
from fixlane.models.orders import ACTIVE_STATUSES, ServiceOrder
from fixlane.models.quotes import Quote, QuoteActivityKind, QuoteItem, QuoteStatus
from fixlane.orders.queries import select_visible_orders
from fixlane.quotes.activity import record_quote_activity
from fixlane.quotes.queries import get_quote, lock_quote
from fixlane.quotes.rules import UNDECIDED_STATUSES, calculate_quote_total
from fixlane.quotes.schemas import QuoteCreate, QuoteDetail, QuoteEdit
from fixlane.stock.line_items import LineItem, check_item_products


async def create_quote(
    session: AsyncSession, context: AuthContext, body: QuoteCreate
) -> QuoteDetail:
    context.require_permission(Permission.EDIT_QUOTES)
    store = context.require_single_store()
    occurred_at = resolve_occurred_at(body.occurred_at)
    await check_referenced_client(session, context, body.client_id)
    await check_item_products(session, context, body.items)
    if body.source_order_id is not None:
        await _check_source_order(session, context, body.source_order_id, body.client_id)
    if body.call_id is not None:
        await lock_referenced_call(session, context, body.call_id, body.client_id)
        publish_event(session, EventKind.CALLS, body.call_id)

    quote = Quote(
        **body.model_dump(exclude={"items", "occurred_at"}),
        store_id=store.id,
        total_cents=calculate_quote_total(body.items, body.discount_cents),
        number=await allocate_number(session, store.id, "quote"),
        status=QuoteStatus.DRAFT,
        status_changed_at=occurred_at,
        created_by_id=context.user_id,
        created_at=occurred_at,
    )
    session.add(quote)
    await session.flush()
    _add_items(session, quote.id, body.items)
    record_quote_activity(
        session, quote.id, context.user_id, QuoteActivityKind.CREATED, occurred_at
    )
    return await get_quote(session, context, quote.id)


async def edit_quote(
    session: AsyncSession, context: AuthContext, quote_id: UUID, edit: QuoteEdit
) -> QuoteDetail:
    """A changed quote becomes a draft again, so nobody approves terms that were never sent."""
    quote = await lock_quote(session, context, quote_id)
    current = await get_quote(session, context, quote_id)
    if quote.status not in UNDECIDED_STATUSES:
        detail = f"Quote {quote_id} is {quote.status} and cannot change."
        raise ConflictError("quote_decided", detail, current)
    changes = resolve_changes(edit, current)
    if not changes:
        return current

    edited = current.model_copy(update=changes)
    if "items" in changes:
        await check_item_products(session, context, edited.items)
        await session.exec(delete(QuoteItem).where(col(QuoteItem.quote_id) == quote_id))
        _add_items(session, quote_id, edited.items)
    quote.total_cents = calculate_quote_total(edited.items, edited.discount_cents)
    quote.discount_cents = edited.discount_cents
    quote.valid_until = edited.valid_until

    occurred_at = resolve_occurred_at(edit.occurred_at)
    if quote.status == QuoteStatus.SENT:
        quote.status = QuoteStatus.DRAFT
        quote.status_changed_at = occurred_at
    record_quote_activity(session, quote_id, context.user_id, QuoteActivityKind.EDITED, occurred_at)
    return await get_quote(session, context, quote_id)


def _add_items(session: AsyncSession, quote_id: UUID, items: Sequence[LineItem]) -> None:
    session.add_all(
        QuoteItem(**item.model_dump(), quote_id=quote_id, position=index)
        for index, item in enumerate(items)
    )


async def _check_source_order(
    session: AsyncSession, context: AuthContext, order_id: UUID, client_id: UUID
) -> None:
    statement = select_visible_orders(context).where(ServiceOrder.id == order_id)
    order = (await session.exec(statement)).first()
    if order is None or order.client_id != client_id:
        detail = f"sourceOrderId {order_id} is not an order of client {client_id}."
        raise InvalidFieldError("sourceOrderId", "unknown_reference", detail)
    if order.status not in ACTIVE_STATUSES:
        detail = f"sourceOrderId {order_id} is {order.status} and cannot change."
        raise InvalidFieldError("sourceOrderId", "order_closed", detail)
