"""Finds the clients that already have a phone number or a tax ID."""

from sqlalchemy import Text, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.clients.queries import select_visible_clients
from fixlane.clients.schemas import ClientDuplicate, ClientDuplicateQuery, ClientRead
from fixlane.core.search import normalize_identifier
from fixlane.models.clients import Client

MAX_DUPLICATE_COUNT = 10


async def list_duplicate_clients(
    session: AsyncSession, context: AuthContext, query: ClientDuplicateQuery
) -> list[ClientDuplicate]:
    phone = normalize_identifier(query.phone)
    tax_id = normalize_identifier(query.tax_id)
    # The normalized tax ID and phone are words of `search_text`, so its index finds the candidates.
    search_text = col(Client.search_text)
    words = func.string_to_array(search_text, " ", type_=ARRAY(Text))
    statement = select_visible_clients(context).where(
        words.overlap([value for value in (phone, tax_id) if value])
    )
    if query.exclude_id is not None:
        statement = statement.where(Client.id != query.exclude_id)
    candidates = [
        ClientDuplicate(
            **dict(ClientRead.model_validate(client)),
            has_same_phone=_is_same_identifier(client.phone, phone),
            has_same_tax_id=_is_same_identifier(client.tax_id, tax_id),
        )
        for client in await session.exec(statement.order_by(search_text).limit(MAX_DUPLICATE_COUNT))
    ]
    return [client for client in candidates if client.has_same_phone or client.has_same_tax_id]


def _is_same_identifier(stored_value: str | None, normalized_value: str) -> bool:
    return normalized_value != "" and normalize_identifier(stored_value or "") == normalized_value
