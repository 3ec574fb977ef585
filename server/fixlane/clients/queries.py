from uuid import UUID

from sqlalchemy import ColumnElement, false
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.clients.schemas import ClientDetail, ClientRead, EquipmentRead
from fixlane.core.errors import InvalidFieldError, NotFoundError
from fixlane.core.json_rows import label_json_text, select_json_object
from fixlane.core.pagination import Keyset, Page, PageQuery
from fixlane.core.schema import DocumentText
from fixlane.core.search import match_search, match_term, normalize_identifier
from fixlane.models.clients import Client, Equipment

_BY_NAME = Keyset(tuple[DocumentText, UUID], col(Client.search_text), col(Client.id))
# The subquery lets a search scan only the sort index, and read the table for the page alone.
_CLIENT_JSON = label_json_text(select_json_object(ClientRead, aliased(Client), Client.id))


def select_visible_clients(context: AuthContext) -> SelectOfScalar[Client]:
    return select(Client).where(col(Client.store_id).in_(context.store_ids))


def select_visible_equipment(context: AuthContext) -> SelectOfScalar[Equipment]:
    return select(Equipment).join(Client).where(col(Client.store_id).in_(context.store_ids))


def match_serial(serial: str) -> ColumnElement[bool]:
    """Match a whole serial. Normalized, it is the last word of the indexed `search_text`."""
    normalized_serial = normalize_identifier(serial)
    if not normalized_serial:
        return false()
    return and_(
        col(Equipment.serial).is_not(None),
        col(Equipment.search_text).endswith(f" {normalized_serial}", autoescape=True),
    )


def select_matching_client_ids(context: AuthContext, term: str) -> SelectOfScalar[UUID]:
    return select(Client.id).where(
        col(Client.store_id).in_(context.store_ids), match_term(col(Client.search_text), term)
    )


async def list_clients(
    session: AsyncSession, context: AuthContext, query: PageQuery
) -> Page[ClientRead]:
    statement = (
        select_visible_clients(context)
        .with_only_columns(_CLIENT_JSON)
        .where(*match_search(col(Client.search_text), query.search))
    )
    rows, next_cursor = await _BY_NAME.fetch_page(session, statement, query)
    items = [ClientRead.model_validate_json(row.json_text) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_client(session: AsyncSession, context: AuthContext, client_id: UUID) -> ClientDetail:
    client = await _find_client(session, context, client_id)
    if client is None:
        raise NotFoundError("Client", client_id)
    equipment = await session.exec(
        select(Equipment).where(Equipment.client_id == client_id).order_by(Equipment.search_text)
    )
    return ClientDetail(
        **dict(ClientRead.model_validate(client)),
        equipment=[EquipmentRead.model_validate(item) for item in equipment],
    )


async def lock_client(session: AsyncSession, context: AuthContext, client_id: UUID) -> Client:
    """The lock also serializes the edits of the client's equipment."""
    statement = select_visible_clients(context).where(Client.id == client_id)
    client = (await session.exec(statement.with_for_update(key_share=True))).first()
    if client is None:
        raise NotFoundError("Client", client_id)
    return client


async def get_referenced_client(
    session: AsyncSession, context: AuthContext, client_id: UUID
) -> Client:
    """Load the client that a request body names in `clientId`."""
    client = await _find_client(session, context, client_id)
    if client is None:
        detail = f"clientId {client_id} is not a client of this store."
        raise InvalidFieldError("clientId", "unknown_reference", detail)
    return client


async def _find_client(
    session: AsyncSession, context: AuthContext, client_id: UUID
) -> Client | None:
    statement = select_visible_clients(context).where(Client.id == client_id)
    return (await session.exec(statement)).first()
