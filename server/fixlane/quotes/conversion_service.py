"""Moves the items of an approved quote to a new order, or to the quote's source order."""

from decimal import Decimal
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.calls.queries import lock_call
from fixlane.core.clock import resolve_occurred_at
from fixlane.core.errors import ConflictError, InvalidFieldError
from fixlane.core.translation import translate_text
from fixlane.models.calls import CallStatus
from fixlane.models.companies import Company
from fixlane.models.orders import ACTIVE_STATUSES, ActivityKind, ItemKind
from fixlane.models.quotes import Quote, QuoteActivityKind, QuoteStatus
from fixlane.orders.activity import record_activity
from fixlane.orders.item_service import replace_items
from fixlane.orders.queries import get_order, get_order_result, get_visible_order
from fixlane.orders.schemas import OrderResult
from fixlane.orders.service import create_order, lock_active_order
from fixlane.quotes.activity import record_quote_activity
from fixlane.quotes.queries import get_quote, list_quote_items, lock_quote
from fixlane.quotes.schemas import QuoteApplication, QuoteOrderCreate
from fixlane.stock.line_items import LineItem


async def create_order_from_quote(
    session: AsyncSession, context: AuthContext, quote_id: UUID, body: QuoteOrderCreate
) -> OrderResult:
    quote = await _lock_convertible_quote(session, context, quote_id)
    if body.client_id != quote.client_id:
        detail = f"clientId {body.client_id} is not the client of quote {quote_id}."
        raise InvalidFieldError("clientId", "unknown_reference", detail)
    await _check_no_active_source_order(session, context, quote)

    items = body.items or await _copy_items(session, quote)
    discount_items = await _build_discount_items(session, context, quote, body.discount_description)
    call_id = body.call_id or await _find_open_call_id(session, context, quote)
    order_body = body.model_copy(update={"items": items + discount_items, "call_id": call_id})
    order = await create_order(session, context, order_body, quote_id=quote_id)
    quote.order_id = order.id
    record_quote_activity(
        session, quote_id, context.user_id, QuoteActivityKind.ORDER_CREATED, order.created_at
    )
    return order


async def apply_quote(
    session: AsyncSession, context: AuthContext, quote_id: UUID, body: QuoteApplication
) -> OrderResult:
    """Replace the items of the quote's source order with the quote's."""
    quote = await _lock_convertible_quote(session, context, quote_id)
    if quote.source_order_id is None:
        raise ConflictError("quote_has_no_source_order", f"Quote {quote_id} has no sourceOrderId.")
    order = await lock_active_order(session, context, quote.source_order_id)
    expected_total = body.expected_order_total_cents
    if expected_total is not None and expected_total != order.total_cents:
        detail = f"totalCents is {order.total_cents}, not expectedOrderTotalCents {expected_total}."
        raise ConflictError("total_conflict", detail, await get_order(session, context, order.id))

    occurred_at = resolve_occurred_at(body.occurred_at)
    items = await _copy_items(session, quote)
    items += await _build_discount_items(session, context, quote, body.discount_description)
    stock_levels = await replace_items(session, context, order, items, occurred_at)
    order.quote_id = quote_id
    quote.order_id = order.id
    record_activity(
        session,
        context,
        order.id,
        ActivityKind.QUOTE_APPLIED,
        occurred_at,
        {"number": quote.number},
    )
    record_quote_activity(
        session, quote_id, context.user_id, QuoteActivityKind.APPLIED, occurred_at
    )
    return await get_order_result(session, context, order.id, stock_levels)


async def _lock_convertible_quote(
    session: AsyncSession, context: AuthContext, quote_id: UUID
) -> Quote:
    quote = await lock_quote(session, context, quote_id)
    if quote.status != QuoteStatus.APPROVED:
        detail = f"Quote {quote_id} is not approved."
        raise ConflictError(
            "quote_not_approved", detail, await get_quote(session, context, quote_id)
        )
    if quote.order_id is not None:
        detail = f"The items of quote {quote_id} are already on order {quote.order_id}."
        raise ConflictError("quote_converted", detail, await get_quote(session, context, quote_id))
    return quote


async def _check_no_active_source_order(
    session: AsyncSession, context: AuthContext, quote: Quote
) -> None:
    """A second order for the same repair would reserve its parts twice."""
    if quote.source_order_id is None:
        return
    order = await get_visible_order(session, context, quote.source_order_id)
    if order.status in ACTIVE_STATUSES:
        detail = f"Source order {order.id} is {order.status}. Apply quote {quote.id} to it."
        raise ConflictError("quote_has_source_order", detail)


async def _find_open_call_id(
    session: AsyncSession, context: AuthContext, quote: Quote
) -> UUID | None:
    if quote.call_id is None:
        return None
    call = await lock_call(session, context, quote.call_id)
    return call.id if call.status == CallStatus.OPEN else None


async def _copy_items(session: AsyncSession, quote: Quote) -> list[LineItem]:
    items = await list_quote_items(session, quote.id)
    return [item.model_copy(update={"id": uuid4()}) for item in items]


async def _build_discount_items(
    session: AsyncSession, context: AuthContext, quote: Quote, description: str | None
) -> list[LineItem]:
    """Return the discount as one negative service line, or no line if it is zero."""
    if quote.discount_cents == 0:
        return []
    if description is None:
        company = await session.get_one(Company, context.company_id)
        description = translate_text(company.locale, "quotes.discount_item", number=quote.number)
    return [
        LineItem(
            id=uuid4(),
            kind=ItemKind.SERVICE,
            description=description,
            qty=Decimal(1),
            unit_price_cents=-quote.discount_cents,
        )
    ]
