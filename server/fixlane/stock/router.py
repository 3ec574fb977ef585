from typing import Annotated
from uuid import UUID

from fastapi import Query

from fixlane.auth.dependencies import Context
from fixlane.core.database import Session
from fixlane.core.pagination import CursorQuery, Page
from fixlane.idempotency.routing import create_store_router
from fixlane.stock import movement_queries, queries, service
from fixlane.stock.schemas import (
    MovementCreate,
    MovementRead,
    ProductCreate,
    ProductEdit,
    ProductQuery,
    ProductRead,
    StockResult,
)

router = create_store_router("stock")


@router.get("/products")
async def list_products(
    session: Session, context: Context, query: Annotated[ProductQuery, Query()]
) -> Page[ProductRead]:
    return await queries.list_products(session, context, query)


@router.post("/products", status_code=201)
async def create_product(session: Session, context: Context, body: ProductCreate) -> ProductRead:
    return await service.create_product(session, context, body)


@router.get("/products/{product_id}")
async def get_product(session: Session, context: Context, product_id: UUID) -> ProductRead:
    return await queries.get_product(session, context, product_id)


@router.patch("/products/{product_id}")
async def edit_product(
    session: Session, context: Context, product_id: UUID, body: ProductEdit
) -> ProductRead:
    return await service.edit_product(session, context, product_id, body)


@router.get("/products/{product_id}/movements")
async def list_product_movements(
    session: Session, context: Context, product_id: UUID, query: Annotated[CursorQuery, Query()]
) -> Page[MovementRead]:
    return await movement_queries.list_movements(session, context, product_id, query)


@router.post("/stock-movements", status_code=201)
async def create_movement(session: Session, context: Context, body: MovementCreate) -> StockResult:
    return await service.create_movement(session, context, body)
