from typing import Annotated
from uuid import UUID

from fastapi import Query

from fixlane.auth.dependencies import Context
from fixlane.core.database import Session
from fixlane.core.pagination import Page, PageQuery
from fixlane.idempotency.routing import create_store_router
from fixlane.stock import service_prices
from fixlane.stock.service_price_schemas import (
    ServicePriceCreate,
    ServicePriceEdit,
    ServicePriceRead,
)

router = create_store_router("services")


@router.get("/services")
async def list_service_prices(
    session: Session, context: Context, query: Annotated[PageQuery, Query()]
) -> Page[ServicePriceRead]:
    return await service_prices.list_service_prices(session, context, query)


@router.post("/services", status_code=201)
async def create_service_price(
    session: Session, context: Context, body: ServicePriceCreate
) -> ServicePriceRead:
    return await service_prices.create_service_price(session, context, body)


@router.patch("/services/{service_id}")
async def edit_service_price(
    session: Session, context: Context, service_id: UUID, body: ServicePriceEdit
) -> ServicePriceRead:
    return await service_prices.edit_service_price(session, context, service_id, body)


@router.delete("/services/{service_id}", status_code=204)
async def delete_service_price(session: Session, context: Context, service_id: UUID) -> None:
    await service_prices.delete_service_price(session, context, service_id)
