from collections.abc import Callable
from datetime import date, datetime
from operator import ge, lt
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, false
from sqlalchemy.orm import Mapped, aliased
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.clients.queries import match_client_term
from fixlane.core.errors import NotFoundError
from fixlane.core.json_rows import select_json_text
from fixlane.core.pagination import Keyset, Page
from fixlane.core.search import match_document_number, split_search_terms
from fixlane.core.subqueries import select_by_id
from fixlane.finance.local_dates import get_current_dates
from fixlane.models.clients import Equipment
from fixlane.models.orders import ServiceOrder
from fixlane.models.quotes import Quote, QuoteItem, QuoteStatus
from fixlane.quotes.activity import list_quote_activity
from fixlane.quotes.columns import QUOTE_SUMMARY_JSON
from fixlane.quotes.rules import UNDECIDED_STATUSES, get_quote_status
from fixlane.quotes.schemas import QuoteDetail, QuoteQuery, QuoteSummary
from fixlane.stock.line_items import LineItem

_source_order = aliased(ServiceOrder)

_NEWEST_FIRST = Keyset(
    tuple[datetime, UUID], col(Quote.created_at), col(Quote.id), is_descending=True
)


def select_visible_quotes(context: AuthContext) -> SelectOfScalar[Quote]:
    """A quote shows the contents of its orders, so it is visible only where they are."""
    statement = select(Quote).where(col(Quote.store_id).in_(context.store_ids))
    if context.has_permission(Permission.VIEW_ALL_ORDERS):
        return statement
    return statement.where(
        _match_absent_or_assigned(col(Quote.source_order_id), context.user_id),
        _match_absent_or_assigned(col(Quote.order_id), context.user_id),
    )


async def lock_quote(session: AsyncSession, context: AuthContext, quote_id: UUID) -> Quote:
    """Check the caller's permission to write, and take the lock that every write starts with."""
    context.require_permission(Permission.EDIT_QUOTES)
    statement = select_visible_quotes(context).where(Quote.id == quote_id)
    quote = (await session.exec(statement.with_for_update(key_share=True))).first()
    if quote is None:
        raise NotFoundError("Quote", quote_id)
    return quote


async def list_quotes(
    session: AsyncSession, context: AuthContext, query: QuoteQuery
) -> Page[QuoteSummary]:
    quotes = select_visible_quotes(context)
    matches = quotes.where(*await _build_conditions(session, context, query))
    rows, next_cursor = await _NEWEST_FIRST.fetch_matching_page(
        session, select_json_text(quotes, lambda: QUOTE_SUMMARY_JSON), matches, query
    )
    items = [_parse_summary(context, row.json_text) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_quote(session: AsyncSession, context: AuthContext, quote_id: UUID) -> QuoteDetail:
    quotes = select_visible_quotes(context).where(Quote.id == quote_id)
    statement = (
        quotes.with_only_columns(QUOTE_SUMMARY_JSON, Equipment)
        .select_from(Quote)
        .outerjoin(_source_order, col(_source_order.id) == Quote.source_order_id)
        .outerjoin(Equipment, col(Equipment.id) == _source_order.equipment_id)
    )
    row = (await session.execute(statement)).first()
    if row is None:
        raise NotFoundError("Quote", quote_id)
    return QuoteDetail(
        **dict(_parse_summary(context, row.json_text)),
        equipment=row.Equipment,
        items=await list_quote_items(session, quote_id),
        activity=await list_quote_activity(session, quote_id),
    )


async def list_quote_items(session: AsyncSession, quote_id: UUID) -> list[LineItem]:
    statement = select(QuoteItem).where(QuoteItem.quote_id == quote_id)
    items = await session.exec(statement.order_by(col(QuoteItem.position)))
    return [LineItem.model_validate(item) for item in items]


def _match_absent_or_assigned(
    order_id_column: Mapped[UUID | None], technician_id: UUID
) -> ColumnElement[bool]:
    order = aliased(ServiceOrder)
    # For EXISTS, PostgreSQL would first read every order of the technician.
    is_assigned = select_by_id(col(order.technician_id), order, order_id_column) == technician_id
    return or_(order_id_column.is_(None), is_assigned)


def _parse_summary(context: AuthContext, json_text: str) -> QuoteSummary:
    quote = QuoteSummary.model_validate_json(json_text)
    time_zone = next(store.time_zone for store in context.stores if store.id == quote.store_id)
    quote.status = get_quote_status(quote, time_zone)
    return quote


async def _build_conditions(
    session: AsyncSession, context: AuthContext, query: QuoteQuery
) -> list[ColumnElement[bool]]:
    conditions = [
        or_(
            await match_client_term(session, context, col(Quote.client_id), term),
            match_document_number(col(Quote.number), term),
        )
        for term in split_search_terms(query.search)
    ]
    if query.status:
        conditions.append(or_(*(match_quote_status(context, status) for status in query.status)))
    if query.client_id:
        conditions.append(col(Quote.client_id) == query.client_id)
    if query.order_id:
        conditions.append(
            or_(Quote.source_order_id == query.order_id, Quote.order_id == query.order_id)
        )
    return conditions


def match_quote_status(context: AuthContext, status: QuoteStatus) -> ColumnElement[bool]:
    """The SQL counterpart of `get_quote_status`."""
    if status == QuoteStatus.EXPIRED:
        return and_(col(Quote.status).in_(UNDECIDED_STATUSES), _compare_validity(context, lt))
    if status in UNDECIDED_STATUSES:
        return and_(Quote.status == status, _compare_validity(context, ge))
    return col(Quote.status) == status


def _compare_validity(
    context: AuthContext, compare: Callable[[Any, date], Any]
) -> ColumnElement[bool]:
    """Compare `valid_until` with today in the quote's store. An index cannot serve a negation."""
    return or_(
        false(),
        *(
            and_(Quote.store_id == store_id, compare(Quote.valid_until, today))
            for store_id, today in get_current_dates(context).items()
        ),
    )
