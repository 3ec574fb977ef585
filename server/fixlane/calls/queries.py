from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, false, func
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.calls.schemas import CallContactRead, CallDetail, CallQuery, CallQuote, CallSummary
from fixlane.clients.queries import select_matching_client_ids
from fixlane.core.errors import InvalidFieldError, NotFoundError
from fixlane.core.pagination import Keyset, Page
from fixlane.core.schema import NamedReference
from fixlane.core.search import match_term, split_search_terms
from fixlane.core.subqueries import match_selected_ids
from fixlane.models.calls import Call, CallContact
from fixlane.models.clients import Client
from fixlane.models.companies import User
from fixlane.models.orders import ServiceOrder
from fixlane.models.quotes import Quote

_NEWEST_FIRST = Keyset(
    tuple[datetime, UUID], col(Call.created_at), col(Call.id), is_descending=True
)


def select_visible_calls(context: AuthContext) -> SelectOfScalar[Call]:
    statement = select(Call).where(col(Call.store_id).in_(context.store_ids))
    return statement if context.has_permission(Permission.EDIT_CALLS) else statement.where(false())


async def lock_call(session: AsyncSession, context: AuthContext, call_id: UUID) -> Call:
    call = await _find_locked_call(session, context, call_id)
    if call is None:
        raise NotFoundError("Call", call_id)
    return call


async def lock_referenced_call(
    session: AsyncSession, context: AuthContext, call_id: UUID, client_id: UUID
) -> Call:
    """Lock the call that a request body for client `client_id` names in `callId`."""
    call = await _find_locked_call(session, context, call_id)
    if call is None or call.client_id != client_id:
        detail = f"callId {call_id} is not a call of client {client_id}."
        raise InvalidFieldError("callId", "unknown_reference", detail)
    return call


async def list_calls(
    session: AsyncSession, context: AuthContext, query: CallQuery
) -> Page[CallSummary]:
    context.require_permission(Permission.EDIT_CALLS)
    statement = _select_summaries(context).where(*await _build_conditions(session, context, query))
    rows, next_cursor = await _NEWEST_FIRST.fetch_page(session, statement, query)
    return Page(items=[_build_summary(row) for row in rows], next_cursor=next_cursor)


async def get_call(session: AsyncSession, context: AuthContext, call_id: UUID) -> CallDetail:
    context.require_permission(Permission.EDIT_CALLS)
    statement = _select_summaries(context).where(col(Call.id) == call_id)
    row = (await session.execute(statement)).first()
    if row is None:
        raise NotFoundError("Call", call_id)
    quotes = await session.exec(
        select(Quote).where(Quote.call_id == call_id).order_by(col(Quote.number).desc())
    )
    return CallDetail(
        **dict(_build_summary(row)),
        quotes=[CallQuote.model_validate(quote) for quote in quotes],
        contacts=await _list_contacts(session, call_id),
    )


async def _find_locked_call(
    session: AsyncSession, context: AuthContext, call_id: UUID
) -> Call | None:
    context.require_permission(Permission.EDIT_CALLS)
    statement = select_visible_calls(context).where(Call.id == call_id)
    return (await session.exec(statement.with_for_update(key_share=True))).first()


async def _list_contacts(session: AsyncSession, call_id: UUID) -> list[CallContactRead]:
    statement = (
        select(CallContact, User)
        .join(User)
        .where(CallContact.call_id == call_id)
        .order_by(col(CallContact.at).desc(), col(CallContact.id))
    )
    return [
        CallContactRead(
            **contact.model_dump(exclude={"user_id"}), user=NamedReference.model_validate(user)
        )
        for contact, user in await session.exec(statement)
    ]


def _select_summaries(context: AuthContext) -> Select[*tuple[Any, ...]]:
    is_own_contact = col(CallContact.call_id) == Call.id
    first_channel = (
        select(CallContact.channel).where(is_own_contact).order_by(col(CallContact.at)).limit(1)
    )
    return (
        select_visible_calls(context)
        .add_columns(
            Client,
            col(ServiceOrder.id).label("order_id"),
            col(ServiceOrder.number).label("order_number"),
            first_channel.label("channel"),
            select(func.count()).where(is_own_contact).label("contact_count"),
            select(func.max(CallContact.at)).where(is_own_contact).label("last_contact_at"),
        )
        .join(Client, col(Client.id) == Call.client_id)
        .outerjoin(ServiceOrder, col(ServiceOrder.call_id) == Call.id)
    )


def _build_summary(row: Row[*tuple[Any, ...]]) -> CallSummary:
    return CallSummary(
        **row.Call.model_dump(exclude={"search_text"}),
        client=row.Client,
        channel=row.channel,
        contact_count=row.contact_count,
        last_contact_at=row.last_contact_at,
        order_id=row.order_id,
        order_number=row.order_number,
    )


async def _build_conditions(
    session: AsyncSession, context: AuthContext, query: CallQuery
) -> list[ColumnElement[bool]]:
    conditions = [
        or_(
            match_term(col(Call.search_text), term),
            await match_selected_ids(
                session, col(Call.client_id), select_matching_client_ids(context, term)
            ),
        )
        for term in split_search_terms(query.search)
    ]
    if query.status:
        conditions.append(col(Call.status).in_(query.status))
    if query.client_id:
        conditions.append(col(Call.client_id) == query.client_id)
    return conditions
