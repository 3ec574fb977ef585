"""Registers calls, logs their contacts, and closes or converts them."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.calls.queries import get_call, lock_call, lock_referenced_call
from fixlane.calls.schemas import CallContactCreate, CallCreate, CallDetail
from fixlane.clients.queries import check_referenced_client
from fixlane.core.clock import resolve_occurred_at
from fixlane.core.errors import ConflictError, InvalidFieldError
from fixlane.core.events import EventKind, publish_event
from fixlane.core.record_limits import check_record_limit
from fixlane.core.search import build_search_text
from fixlane.models.calls import Call, CallContact, CallStatus

MAX_CONTACT_COUNT = 200


async def create_call(session: AsyncSession, context: AuthContext, body: CallCreate) -> CallDetail:
    context.require_permission(Permission.EDIT_CALLS)
    await check_referenced_client(session, context, body.client_id)
    call = Call(
        id=body.id,
        store_id=context.require_single_store().id,
        client_id=body.client_id,
        subject=body.subject,
        status=CallStatus.OPEN,
        search_text=build_search_text([body.subject]),
        created_at=resolve_occurred_at(body.occurred_at),
    )
    session.add(call)
    await session.flush()
    session.add(
        CallContact(
            call_id=call.id,
            user_id=context.user_id,
            channel=body.channel,
            note=body.note or "",
            at=call.created_at,
        )
    )
    publish_event(session, EventKind.CALLS, call.id)
    return await get_call(session, context, call.id)


async def add_contact(
    session: AsyncSession, context: AuthContext, call_id: UUID, body: CallContactCreate
) -> CallDetail:
    """Accepted in any status, since a client may follow up on a converted or closed call."""
    call = await lock_call(session, context, call_id)
    # The earliest contact holds the call's channel, so no later entry may precede it.
    if body.at is not None and body.at <= call.created_at:
        detail = f"at must be later than the call's createdAt, {call.created_at.isoformat()}."
        raise InvalidFieldError("at", "contact_before_call", detail)
    is_of_call = col(CallContact.call_id) == call_id
    await check_record_limit(session, is_of_call, MAX_CONTACT_COUNT, "callId")
    session.add(
        CallContact(
            **body.model_dump(exclude={"at"}),
            call_id=call_id,
            user_id=context.user_id,
            at=resolve_occurred_at(body.at),
        )
    )
    publish_event(session, EventKind.CALLS, call_id)
    return await get_call(session, context, call_id)


async def close_call(session: AsyncSession, context: AuthContext, call_id: UUID) -> CallDetail:
    call = await lock_call(session, context, call_id)
    await _finish_call(session, context, call, CallStatus.CLOSED)
    return await get_call(session, context, call_id)


async def convert_call(
    session: AsyncSession, context: AuthContext, call_id: UUID, client_id: UUID
) -> None:
    """Mark the call converted. The caller inserts its order in the same transaction."""
    call = await lock_referenced_call(session, context, call_id, client_id)
    await _finish_call(session, context, call, CallStatus.CONVERTED)


async def _finish_call(
    session: AsyncSession, context: AuthContext, call: Call, status: CallStatus
) -> None:
    if call.status != CallStatus.OPEN:
        detail = f"Call {call.id} is already {call.status}."
        raise ConflictError("call_not_open", detail, await get_call(session, context, call.id))
    call.status = status
    publish_event(session, EventKind.CALLS, call.id)
