from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, false
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.calls.columns import CALL_SUMMARY_JSON
from fixlane.calls.schemas import CallContactRead, CallDetail, CallQuery, CallQuote, CallSummary
from fixlane.clients.queries import match_client_term
from fixlane.core.errors import InvalidFieldError, NotFoundError
from fixlane.core.json_rows import select_json_text
from fixlane.core.pagination import Keyset, Page
from fixlane.core.schema import NamedReference
from fixlane.core.search import match_term, split_search_terms
from fixlane.models.calls import Call, CallContact
from fixlane.models.companies import User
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
    calls = select_visible_calls(context)
    matches = calls.where(*await _build_conditions(session, context, query))
    rows, next_cursor = await _NEWEST_FIRST.fetch_matching_page(
        session, select_json_text(calls, lambda: CALL_SUMMARY_JSON), matches, query
    )
    items = [CallSummary.model_validate_json(row.json_text) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_call(session: AsyncSession, context: AuthContext, call_id: UUID) -> CallDetail:
    context.require_permission(Permission.EDIT_CALLS)
    statement = select_visible_calls(context).where(Call.id == call_id)
    summary_json = await session.scalar(select_json_text(statement, lambda: CALL_SUMMARY_JSON))
    if summary_json is None:
        raise NotFoundError("Call", call_id)
    quotes = await session.exec(
        select(Quote).where(Quote.call_id == call_id).order_by(col(Quote.number).desc())
    )
    return CallDetail(
        **dict(CallSummary.model_validate_json(summary_json)),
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


async def _build_conditions(
    session: AsyncSession, context: AuthContext, query: CallQuery
) -> list[ColumnElement[bool]]:
    conditions = [
        or_(
            match_term(col(Call.search_text), term),
            await match_client_term(session, context, col(Call.client_id), term),
        )
        for term in split_search_terms(query.search)
    ]
    if query.status:
        conditions.append(col(Call.status).in_(query.status))
    if query.client_id:
        conditions.append(col(Call.client_id) == query.client_id)
    return conditions
