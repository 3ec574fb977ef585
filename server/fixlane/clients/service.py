from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.clients.queries import get_client, lock_client
from fixlane.clients.schemas import (
    ClientCreate,
    ClientDetail,
    ClientEdit,
    ClientRead,
    EquipmentCreate,
    EquipmentEdit,
    EquipmentRead,
)
from fixlane.core.clock import resolve_occurred_at
from fixlane.core.edits import resolve_changes
from fixlane.core.errors import NotFoundError
from fixlane.core.events import EventKind, publish_event
from fixlane.core.inserts import insert_rows
from fixlane.core.record_limits import check_record_limit
from fixlane.core.search import build_search_text
from fixlane.models.clients import Client, Equipment

MAX_EQUIPMENT_COUNT = 2000


def build_client_search_text(name: str, tax_id: str | None, phone: str | None) -> str:
    return build_search_text([name], [tax_id, phone])


def build_equipment_search_text(equipment: Equipment | EquipmentCreate) -> str:
    return build_search_text([equipment.brand, equipment.model, equipment.type], [equipment.serial])


async def create_client(
    session: AsyncSession, context: AuthContext, body: ClientCreate
) -> ClientDetail:
    client = Client(
        **body.model_dump(exclude={"occurred_at"}),
        store_id=context.require_single_store().id,
        search_text=build_client_search_text(body.name, body.tax_id, body.phone),
        created_at=resolve_occurred_at(body.occurred_at),
    )
    session.add(client)
    await session.flush()
    publish_event(session, EventKind.CLIENTS, client.id)
    return ClientDetail(**dict(ClientRead.model_validate(client)), equipment=[])


async def edit_client(
    session: AsyncSession, context: AuthContext, client_id: UUID, edit: ClientEdit
) -> ClientDetail:
    context.require_permission(Permission.EDIT_CLIENTS)
    client = await lock_client(session, context, client_id)
    client.sqlmodel_update(resolve_changes(edit, ClientRead.model_validate(client)))
    client.search_text = build_client_search_text(client.name, client.tax_id, client.phone)
    publish_event(session, EventKind.CLIENTS, client_id)
    return await get_client(session, context, client_id)


async def add_equipment(session: AsyncSession, client_id: UUID, body: EquipmentCreate) -> Equipment:
    """The caller has checked that `client_id` is in scope."""
    is_of_client = col(Equipment.client_id) == client_id
    await check_record_limit(session, is_of_client, MAX_EQUIPMENT_COUNT, "clientId")
    equipment = Equipment(
        **body.model_dump(),
        client_id=client_id,
        search_text=build_equipment_search_text(body),
    )
    await insert_rows(session, [equipment])
    publish_event(session, EventKind.CLIENTS, client_id)
    return equipment


async def create_equipment(
    session: AsyncSession, context: AuthContext, client_id: UUID, body: EquipmentCreate
) -> ClientDetail:
    """Open to every role, as it is when the equipment arrives with a new order."""
    await lock_client(session, context, client_id)
    await add_equipment(session, client_id, body)
    return await get_client(session, context, client_id)


async def edit_equipment(
    session: AsyncSession,
    context: AuthContext,
    client_id: UUID,
    equipment_id: UUID,
    edit: EquipmentEdit,
) -> ClientDetail:
    context.require_permission(Permission.EDIT_CLIENTS)
    await lock_client(session, context, client_id)
    equipment = await session.get(Equipment, equipment_id)
    if equipment is None or equipment.client_id != client_id:
        raise NotFoundError("Equipment", equipment_id)
    equipment.sqlmodel_update(resolve_changes(edit, EquipmentRead.model_validate(equipment)))
    equipment.search_text = build_equipment_search_text(equipment)
    publish_event(session, EventKind.CLIENTS, client_id)
    return await get_client(session, context, client_id)
