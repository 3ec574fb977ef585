"""Sends, approves and refuses quotes."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.core.clock import resolve_occurred_at
from fixlane.core.errors import ConflictError, InvalidFieldError
from fixlane.models.companies import Store
from fixlane.models.quotes import Quote, QuoteActivityKind, QuoteStatus
from fixlane.quotes.activity import record_quote_activity
from fixlane.quotes.queries import get_quote, list_quote_items, lock_quote
from fixlane.quotes.rules import UNDECIDED_STATUSES, get_quote_status
from fixlane.quotes.schemas import QuoteDetail, QuoteStatusChange

QuoteDecision = Literal[QuoteStatus.APPROVED, QuoteStatus.REFUSED]


async def send_quote(
    session: AsyncSession, context: AuthContext, quote_id: UUID, body: QuoteStatusChange
) -> QuoteDetail:
    """Record that the quote's PDF was shared. A sent quote can be sent again."""
    quote = await lock_quote(session, context, quote_id)
    await _check_undecided(session, quote)
    _check_expected_total(quote, body.expected_total_cents)
    if not await list_quote_items(session, quote_id):
        raise InvalidFieldError("items", "quote_empty", f"Quote {quote_id} has no items to send.")
    _set_status(session, quote, QuoteStatus.SENT, context.user_id, body.occurred_at)
    return await get_quote(session, context, quote_id)


async def decide_quote(
    session: AsyncSession,
    context: AuthContext,
    quote_id: UUID,
    decision: QuoteDecision,
    body: QuoteStatusChange,
) -> QuoteDetail:
    quote = await lock_quote(session, context, quote_id)
    await decide_locked_quote(
        session,
        quote,
        decision,
        user_id=context.user_id,
        expected_total_cents=body.expected_total_cents,
        occurred_at=body.occurred_at,
    )
    return await get_quote(session, context, quote_id)


async def decide_locked_quote(
    session: AsyncSession,
    quote: Quote,
    decision: QuoteDecision,
    *,
    user_id: UUID | None = None,
    expected_total_cents: int | None = None,
    occurred_at: datetime | None = None,
) -> None:
    """Approve or refuse `quote`. The caller holds its row lock and has authorized the request.

    `user_id` is None for the client's own decision. A raised `ConflictError` holds no record and
    leaves the session unchanged.
    """
    await _check_undecided(session, quote)
    if quote.status != QuoteStatus.SENT:
        raise ConflictError("quote_not_sent", f"Quote {quote.id} is {quote.status}, not sent.")
    _check_expected_total(quote, expected_total_cents)
    _set_status(session, quote, decision, user_id, occurred_at)


async def _check_undecided(session: AsyncSession, quote: Quote) -> None:
    store = await session.get_one(Store, quote.store_id)
    status = get_quote_status(quote, store.time_zone)
    if status == QuoteStatus.EXPIRED:
        raise ConflictError("quote_expired", f"Quote {quote.id} expired after {quote.valid_until}.")
    if status not in UNDECIDED_STATUSES:
        raise ConflictError("quote_decided", f"Quote {quote.id} is already {status}.")


def _check_expected_total(quote: Quote, expected_total_cents: int | None) -> None:
    if expected_total_cents is not None and expected_total_cents != quote.total_cents:
        detail = f"totalCents is {quote.total_cents}, not the expected {expected_total_cents}."
        raise ConflictError("total_conflict", detail)


def _set_status(
    session: AsyncSession,
    quote: Quote,
    status: QuoteStatus,
    user_id: UUID | None,
    reported_at: datetime | None,
) -> None:
    occurred_at = resolve_occurred_at(reported_at)
    quote.status = status
    quote.status_changed_at = occurred_at
    record_quote_activity(session, quote.id, user_id, QuoteActivityKind(status), occurred_at)
