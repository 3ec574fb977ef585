from typing import Annotated
from uuid import UUID

from fastapi import Query, Response

from fixlane.auth.dependencies import Context
from fixlane.clients import duplicates, queries, service
from fixlane.clients.schemas import (
    ClientCreate,
    ClientDetail,
    ClientDuplicate,
    ClientDuplicateQuery,
    ClientEdit,
    ClientRead,
    EquipmentCreate,
    EquipmentEdit,
)
from fixlane.core.database import Session
from fixlane.core.pagination import Page, PageQuery
from fixlane.idempotency.routing import create_store_router

router = create_store_router("clients")


@router.get("/clients", response_model=Page[ClientRead])
async def list_clients(
    session: Session, context: Context, query: Annotated[PageQuery, Query()]
) -> Response:
    page_json = await queries.list_clients_as_json(session, context, query)
    return Response(page_json, media_type="application/json")


@router.post("/clients", status_code=201)
async def create_client(session: Session, context: Context, body: ClientCreate) -> ClientDetail:
    return await service.create_client(session, context, body)


@router.get("/clients/duplicates")
async def list_duplicate_clients(
    session: Session, context: Context, query: Annotated[ClientDuplicateQuery, Query()]
) -> list[ClientDuplicate]:
    return await duplicates.list_duplicate_clients(session, context, query)


@router.get("/clients/{client_id}")
async def get_client(session: Session, context: Context, client_id: UUID) -> ClientDetail:
    return await queries.get_client(session, context, client_id)


@router.patch("/clients/{client_id}")
async def edit_client(
    session: Session, context: Context, client_id: UUID, body: ClientEdit
) -> ClientDetail:
    return await service.edit_client(session, context, client_id, body)


@router.post("/clients/{client_id}/equipment", status_code=201)
async def create_equipment(
    session: Session, context: Context, client_id: UUID, body: EquipmentCreate
) -> ClientDetail:
    return await service.create_equipment(session, context, client_id, body)


@router.patch("/clients/{client_id}/equipment/{equipment_id}")
async def edit_equipment(
    session: Session, context: Context, client_id: UUID, equipment_id: UUID, body: EquipmentEdit
) -> ClientDetail:
    return await service.edit_equipment(session, context, client_id, equipment_id, body)
