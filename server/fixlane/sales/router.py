from typing import Annotated
from uuid import UUID

from fastapi import Query

from fixlane.auth.dependencies import Context
from fixlane.core.clock import get_current_time
from fixlane.core.database import Session
from fixlane.core.pagination import Page
from fixlane.finance.schemas import CorrectionCreate
from fixlane.idempotency.routing import create_store_router
from fixlane.sales import queries, service
from fixlane.sales.schemas import SaleCreate, SaleDetail, SaleQuery, SaleRead, SaleResult

router = create_store_router("sales")


@router.get("/sales")
async def list_sales(
    session: Session, context: Context, query: Annotated[SaleQuery, Query()]
) -> Page[SaleRead]:
    return await queries.list_sales(session, context, query)


@router.post("/sales", status_code=201)
async def create_sale(session: Session, context: Context, body: SaleCreate) -> SaleResult:
    return await service.create_counter_sale(session, context, body, get_current_time())


@router.get("/sales/{sale_id}")
async def get_sale(session: Session, context: Context, sale_id: UUID) -> SaleDetail:
    return await queries.get_sale(session, context, sale_id)


@router.post("/sales/{sale_id}/void")
async def void_sale(
    session: Session, context: Context, sale_id: UUID, body: CorrectionCreate
) -> SaleResult:
    return await service.void_sale(session, context, sale_id, body)
