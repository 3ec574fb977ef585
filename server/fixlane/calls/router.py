from typing import Annotated
from uuid import UUID

from fastapi import Query

from fixlane.auth.dependencies import Context
from fixlane.calls import queries, service
from fixlane.calls.schemas import CallContactCreate, CallCreate, CallDetail, CallQuery, CallSummary
from fixlane.core.database import Session
from fixlane.core.pagination import Page
from fixlane.idempotency.routing import create_store_router

router = create_store_router("calls")


@router.get("/calls")
async def list_calls(
    session: Session, context: Context, query: Annotated[CallQuery, Query()]
) -> Page[CallSummary]:
    return await queries.list_calls(session, context, query)


@router.post("/calls", status_code=201)
async def create_call(session: Session, context: Context, body: CallCreate) -> CallDetail:
    return await service.create_call(session, context, body)


@router.get("/calls/{call_id}")
async def get_call(session: Session, context: Context, call_id: UUID) -> CallDetail:
    return await queries.get_call(session, context, call_id)


@router.post("/calls/{call_id}/contacts", status_code=201)
async def add_call_contact(
    session: Session, context: Context, call_id: UUID, body: CallContactCreate
) -> CallDetail:
    return await service.add_contact(session, context, call_id, body)


@router.post("/calls/{call_id}/close")
async def close_call(session: Session, context: Context, call_id: UUID) -> CallDetail:
    return await service.close_call(session, context, call_id)
