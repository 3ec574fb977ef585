from typing import Annotated
from uuid import UUID

from fastapi import Query, Response

from fixlane.auth.dependencies import Context
from fixlane.core.database import Session
from fixlane.core.pagination import Page
from fixlane.core.schema import QueuedWrite
from fixlane.idempotency.routing import create_store_router
from fixlane.orders import activity, item_service, queries, report_service, service, status_service
from fixlane.orders.schemas import (
    ItemCreate,
    ItemEdit,
    OrderCount,
    OrderCreate,
    OrderDetail,
    OrderEdit,
    OrderQuery,
    OrderResult,
    OrderSummary,
    ReportLock,
    ReportUpdate,
    StatusChange,
)

router = create_store_router("orders")


@router.get("/orders", response_model=Page[OrderSummary])
async def list_orders(
    session: Session, context: Context, query: Annotated[OrderQuery, Query()]
) -> Response:
    page_json = await queries.list_orders_as_json(session, context, query)
    return Response(page_json, media_type="application/json")


@router.get("/orders/count")
async def count_orders(
    session: Session, context: Context, query: Annotated[OrderQuery, Query()]
) -> OrderCount:
    return await queries.count_orders(session, context, query)


@router.post("/orders", status_code=201)
async def create_order(session: Session, context: Context, body: OrderCreate) -> OrderResult:
    return await service.create_order(session, context, body)


@router.get("/orders/{order_id}")
async def get_order(session: Session, context: Context, order_id: UUID) -> OrderDetail:
    return await queries.get_order(session, context, order_id)


@router.patch("/orders/{order_id}")
async def edit_order(
    session: Session, context: Context, order_id: UUID, body: OrderEdit
) -> OrderResult:
    return await service.edit_order(session, context, order_id, body)


@router.post("/orders/{order_id}/status")
async def change_order_status(
    session: Session, context: Context, order_id: UUID, body: StatusChange
) -> OrderResult:
    return await status_service.change_status(session, context, order_id, body)


@router.get("/orders/{order_id}/activity")
async def list_order_activity(
    session: Session, context: Context, order_id: UUID
) -> list[activity.ActivityRead]:
    return await activity.list_activity(session, context, order_id)


@router.post("/orders/{order_id}/items", status_code=201)
async def add_order_item(
    session: Session, context: Context, order_id: UUID, body: ItemCreate
) -> OrderResult:
    return await item_service.add_item(session, context, order_id, body)


@router.patch("/orders/{order_id}/items/{item_id}")
async def edit_order_item(
    session: Session, context: Context, order_id: UUID, item_id: UUID, body: ItemEdit
) -> OrderResult:
    return await item_service.edit_item(session, context, order_id, item_id, body)


@router.delete("/orders/{order_id}/items/{item_id}")
async def remove_order_item(
    session: Session,
    context: Context,
    order_id: UUID,
    item_id: UUID,
    query: Annotated[QueuedWrite, Query()],
) -> OrderResult:
    return await item_service.remove_item(session, context, order_id, item_id, query.occurred_at)


@router.put("/orders/{order_id}/report")
async def save_report(
    session: Session, context: Context, order_id: UUID, body: ReportUpdate
) -> OrderResult:
    return await report_service.save_report(session, context, order_id, body)


@router.post("/orders/{order_id}/report/lock")
async def lock_report(
    session: Session, context: Context, order_id: UUID, body: ReportLock
) -> OrderResult:
    return await report_service.lock_report(session, context, order_id, body)
