from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, bindparam, false
from sqlalchemy.orm import Mapped, aliased
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.clients.schemas import ClientDetail, ClientRead, EquipmentRead
from fixlane.core.errors import InvalidFieldError, NotFoundError
from fixlane.core.json_rows import label_json_text, select_json_object, select_json_text
from fixlane.core.pagination import NameKeyset, PageQuery, encode_page
from fixlane.core.search import match_prefix, match_search, match_term, normalize_identifier
from fixlane.core.subqueries import match_selected_ids
from fixlane.models.clients import Client, Equipment

_BY_NAME = NameKeyset(col(Client.search_text), col(Client.id))
# The subquery lets a search scan only the sort index, and read the table for the page alone.
_CLIENT_JSON = label_json_text(select_json_object(ClientRead, aliased(Client), Client.id))


def _match_scope(store_ids: list[UUID] | BindParameter[Any]) -> ColumnElement[bool]:
    return col(Client.store_id).in_(store_ids)


_SELECT_CLIENT_ID = select(Client.id).where(
    Client.id == bindparam("client_id"), _match_scope(bindparam("store_ids"))
)


def select_visible_clients(context: AuthContext) -> SelectOfScalar[Client]:
    return select(Client).where(_match_scope(context.store_ids))


def select_visible_equipment(context: AuthContext) -> SelectOfScalar[Equipment]:
    return select(Equipment).join(Client).where(_match_scope(context.store_ids))


def match_serial(serial: str) -> ColumnElement[bool]:
    """Match a whole serial. Normalized, it is the last word of the indexed `search_text`."""
    normalized_serial = normalize_identifier(serial)
    if not normalized_serial:
        return false()
    return and_(
        col(Equipment.serial).is_not(None),
        col(Equipment.search_text).endswith(f" {normalized_serial}", autoescape=True),
    )


async def match_client_term(
    session: AsyncSession, context: AuthContext, client_id_column: Mapped[Any], term: str
) -> ColumnElement[bool]:
    """Match the records whose `client_id_column` refers to a client that `term` finds."""
    search_text = col(Client.search_text)
    client_ids = select(Client.id).where(
        _match_scope(context.store_ids), match_term(search_text, term)
    )
    return await match_selected_ids(
        session, client_id_column, client_ids, read_first=match_prefix(search_text, term)
    )


async def list_clients_as_json(
    session: AsyncSession, context: AuthContext, query: PageQuery
) -> str:
    """Return the JSON of a `Page[ClientRead]`."""
    matches = select_visible_clients(context).where(
        *match_search(col(Client.search_text), query.search)
    )
    statement = select_json_text(matches, lambda: _CLIENT_JSON)
    return encode_page(*await _BY_NAME.fetch_search_page(session, statement, query))


async def get_client(session: AsyncSession, context: AuthContext, client_id: UUID) -> ClientDetail:
    statement = select_visible_clients(context).where(Client.id == client_id)
    client = (await session.exec(statement)).first()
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


async def check_referenced_client(
    session: AsyncSession, context: AuthContext, client_id: UUID
) -> None:
    """Check the client that a request body names in `clientId`."""
    parameters = {"client_id": client_id, "store_ids": context.store_ids}
    connection = await session.connection()
    if await connection.scalar(_SELECT_CLIENT_ID, parameters) is None:
        detail = f"clientId {client_id} is not a client of this store."
        raise InvalidFieldError("clientId", "unknown_reference", detail)
