"""Finds the clients that already have a phone number or a tax ID."""

from sqlalchemy import false
from sqlmodel import col, or_
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.clients.queries import select_visible_clients
from fixlane.clients.schemas import ClientDuplicate, ClientDuplicateQuery, ClientRead
from fixlane.core.search import match_term, normalize_identifier
from fixlane.models.clients import Client

MAX_DUPLICATE_COUNT = 10


async def list_duplicate_clients(
    session: AsyncSession, context: AuthContext, query: ClientDuplicateQuery
) -> list[ClientDuplicate]:
    phone = normalize_identifier(query.phone)
    tax_id = normalize_identifier(query.tax_id)
    # `search_text` ends with the normalized tax ID and phone, so its index finds the candidates.
    search_text = col(Client.search_text)
    statement = select_visible_clients(context).where(
        or_(
            search_text.endswith(f" {phone}", autoescape=True) if phone else false(),
            search_text.endswith(f" {tax_id}", autoescape=True) if tax_id else false(),
            match_term(search_text, f" {tax_id} ") if tax_id else false(),
        )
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
