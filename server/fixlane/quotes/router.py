from typing import Annotated
from uuid import UUID

from fastapi import Body, Query

from fixlane.auth.dependencies import Context
from fixlane.core.database import Session
from fixlane.core.pagination import Page
from fixlane.idempotency.routing import create_store_router
from fixlane.models.quotes import QuoteStatus
from fixlane.orders.schemas import OrderResult
from fixlane.quotes import conversion_service, queries, service, status_service
from fixlane.quotes.schemas import (
    QuoteApplication,
    QuoteCreate,
    QuoteDetail,
    QuoteEdit,
    QuoteOrderCreate,
    QuoteQuery,
    QuoteStatusChange,
    QuoteSummary,
)

router = create_store_router("quotes")

OptionalStatusChange = Annotated[QuoteStatusChange, Body(default_factory=QuoteStatusChange)]
OptionalApplication = Annotated[QuoteApplication, Body(default_factory=QuoteApplication)]


@router.get("/quotes")
async def list_quotes(
    session: Session, context: Context, query: Annotated[QuoteQuery, Query()]
) -> Page[QuoteSummary]:
    return await queries.list_quotes(session, context, query)


@router.post("/quotes", status_code=201)
async def create_quote(session: Session, context: Context, body: QuoteCreate) -> QuoteDetail:
    return await service.create_quote(session, context, body)


@router.get("/quotes/{quote_id}")
async def get_quote(session: Session, context: Context, quote_id: UUID) -> QuoteDetail:
    return await queries.get_quote(session, context, quote_id)


@router.patch("/quotes/{quote_id}")
async def edit_quote(
    session: Session, context: Context, quote_id: UUID, body: QuoteEdit
) -> QuoteDetail:
    return await service.edit_quote(session, context, quote_id, body)


@router.post("/quotes/{quote_id}/send")
async def send_quote(
    session: Session, context: Context, quote_id: UUID, body: OptionalStatusChange
) -> QuoteDetail:
    return await status_service.send_quote(session, context, quote_id, body)


@router.post("/quotes/{quote_id}/approve")
async def approve_quote(
    session: Session, context: Context, quote_id: UUID, body: OptionalStatusChange
) -> QuoteDetail:
    return await status_service.decide_quote(session, context, quote_id, QuoteStatus.APPROVED, body)


@router.post("/quotes/{quote_id}/refuse")
async def refuse_quote(
    session: Session, context: Context, quote_id: UUID, body: OptionalStatusChange
) -> QuoteDetail:
    return await status_service.decide_quote(session, context, quote_id, QuoteStatus.REFUSED, body)


@router.post("/quotes/{quote_id}/order", status_code=201)
async def create_order_from_quote(
    session: Session, context: Context, quote_id: UUID, body: QuoteOrderCreate
) -> OrderResult:
    return await conversion_service.create_order_from_quote(session, context, quote_id, body)


@router.post("/quotes/{quote_id}/apply")
async def apply_quote(
    session: Session, context: Context, quote_id: UUID, body: OptionalApplication
) -> OrderResult:
    return await conversion_service.apply_quote(session, context, quote_id, body)
