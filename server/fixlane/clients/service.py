from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.clients.schemas import ClientCreate, ClientDetail, ClientRead, EquipmentCreate
from fixlane.core.clock import resolve_occurred_at
from fixlane.core.events import EventKind, publish_event
from fixlane.core.search import build_search_text
from fixlane.models.clients import Client, Equipment


def build_client_search_text(name: str, tax_id: str | None, phone: str | None) -> str:
    return build_search_text([name], [tax_id, phone])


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


async def add_equipment(session: AsyncSession, client_id: UUID, body: EquipmentCreate) -> Equipment:
    """The caller has checked that `client_id` is in scope."""
    equipment = Equipment(
        **body.model_dump(),
        client_id=client_id,
        search_text=build_search_text([body.brand, body.model, body.type], [body.serial]),
    )
    session.add(equipment)
    await session.flush()
    publish_event(session, EventKind.CLIENTS, client_id)
    return equipment
