"""Reads what a link's page shows: the record of its token, and nothing about the client."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.core.money import calculate_line_total
from fixlane.core.settings import Settings
from fixlane.links.expiry import (
    calculate_order_link_expiry,
    calculate_quote_link_expiry,
    is_expired,
)
from fixlane.links.tokens import decode_link_token
from fixlane.models.clients import Equipment
from fixlane.models.companies import Company, Store
from fixlane.models.links import ClientLink
from fixlane.models.orders import ServiceOrder
from fixlane.models.quotes import Quote, QuoteItem, QuoteStatus
from fixlane.quotes.rules import get_quote_status

MAX_QUOTE_COUNT = 5


@dataclass(frozen=True)
class QuoteLine:
    item: QuoteItem
    total_cents: int


@dataclass(frozen=True)
class QuoteView:
    record: Quote
    status: QuoteStatus
    lines: list[QuoteLine]

    @property
    def revision(self) -> str:
        return get_quote_revision(self.record)


@dataclass(frozen=True)
class LinkView:
    link: ClientLink
    company: Company
    store: Store
    order: ServiceOrder | None
    equipment: Equipment | None
    quotes: list[QuoteView]

    @property
    def record_ids(self) -> set[UUID]:
        quote_ids = {quote.record.id for quote in self.quotes}
        return quote_ids | {self.order.id} if self.order else quote_ids

    def find_quote(self, quote_id: UUID) -> QuoteView | None:
        return next((quote for quote in self.quotes if quote.record.id == quote_id), None)


def get_quote_revision(quote: Quote) -> str:
    """Identifies the terms that a client saw: an edit to a sent quote changes its status."""
    return f"{quote.status_changed_at.timestamp():.6f}"


async def load_link_view(session: AsyncSession, settings: Settings, token: str) -> LinkView | None:
    """Return None if `token` is invalid, revoked or expired."""
    link_id = decode_link_token(settings, token)
    link = await session.get(ClientLink, link_id) if link_id else None
    if link is None or link.revoked_at is not None:
        return None

    if link.quote_id is None:
        order = await session.get_one(ServiceOrder, link.order_id)
        store = await session.get_one(Store, order.store_id)
        if is_expired(calculate_order_link_expiry(order)):
            return None
        quotes = await _list_order_quotes(session, order.id) if link.includes_quotes else []
        return await _build_view(session, link, store, order, quotes)

    quote = await session.get_one(Quote, link.quote_id)
    store = await session.get_one(Store, quote.store_id)
    order_id = quote.order_id or quote.source_order_id
    related_order = await session.get(ServiceOrder, order_id) if order_id else None
    receiving_order = related_order if quote.order_id else None
    if is_expired(calculate_quote_link_expiry(quote, receiving_order, store.time_zone)):
        return None
    return await _build_view(session, link, store, related_order, [quote])


async def _list_order_quotes(session: AsyncSession, order_id: UUID) -> list[Quote]:
    statement = (
        select(Quote)
        .where(
            or_(Quote.source_order_id == order_id, Quote.order_id == order_id),
            Quote.status != QuoteStatus.DRAFT,
        )
        .order_by(col(Quote.status) != QuoteStatus.SENT, col(Quote.number).desc())
        .limit(MAX_QUOTE_COUNT)
    )
    return list(await session.exec(statement))


async def _build_view(
    session: AsyncSession,
    link: ClientLink,
    store: Store,
    order: ServiceOrder | None,
    quotes: list[Quote],
) -> LinkView:
    views = {
        quote.id: QuoteView(quote, get_quote_status(quote, store.time_zone), []) for quote in quotes
    }
    statement = select(QuoteItem).where(col(QuoteItem.quote_id).in_(views))
    for item in await session.exec(statement.order_by(col(QuoteItem.position))):
        total_cents = calculate_line_total(item.qty, item.unit_price_cents)
        views[item.quote_id].lines.append(QuoteLine(item, total_cents))
    return LinkView(
        link=link,
        company=await session.get_one(Company, store.company_id),
        store=store,
        order=order,
        equipment=await session.get(Equipment, order.equipment_id) if order else None,
        quotes=list(views.values()),
    )
