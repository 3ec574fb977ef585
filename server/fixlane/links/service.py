"""Creates, reads and revokes the client's links."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import and_, col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.core.clock import get_current_time
from fixlane.core.errors import ConflictError, NotFoundError
from fixlane.core.events import EventKind, publish_event
from fixlane.core.settings import Settings
from fixlane.links.expiry import (
    calculate_order_link_expiry,
    calculate_quote_link_expiry,
    is_expired,
)
from fixlane.links.schemas import ClientLinkRead, ClientLinkState
from fixlane.links.tokens import build_link_url
from fixlane.models.companies import Store
from fixlane.models.links import ClientLink
from fixlane.models.orders import ServiceOrder
from fixlane.models.quotes import Quote
from fixlane.orders.queries import get_visible_order
from fixlane.quotes.queries import select_visible_quotes


@dataclass(frozen=True)
class LinkTarget:
    """The order or the quote that a link opens."""

    kind: EventKind
    record_id: UUID
    includes_quotes: bool
    expires_at: datetime | None = None

    @property
    def column_name(self) -> str:
        return "order_id" if self.kind == EventKind.ORDERS else "quote_id"

    def match_active_links(self) -> ColumnElement[bool]:
        record_column = getattr(ClientLink, self.column_name)
        return and_(record_column == self.record_id, col(ClientLink.revoked_at).is_(None))


async def resolve_order_target(
    session: AsyncSession, context: AuthContext, order_id: UUID
) -> LinkTarget:
    order = await get_visible_order(session, context, order_id)
    includes_quotes = context.has_permission(Permission.EDIT_QUOTES)
    expires_at = calculate_order_link_expiry(order)
    return LinkTarget(EventKind.ORDERS, order_id, includes_quotes, expires_at)


async def resolve_quote_target(
    session: AsyncSession, context: AuthContext, quote_id: UUID
) -> LinkTarget:
    context.require_permission(Permission.EDIT_QUOTES)
    statement = select_visible_quotes(context).where(Quote.id == quote_id)
    quote = (await session.exec(statement)).first()
    if quote is None:
        raise NotFoundError("Quote", quote_id)
    store = await session.get_one(Store, quote.store_id)
    order = await session.get(ServiceOrder, quote.order_id) if quote.order_id else None
    expires_at = calculate_quote_link_expiry(quote, order, store.time_zone)
    return LinkTarget(EventKind.QUOTES, quote_id, includes_quotes=True, expires_at=expires_at)


async def get_link(
    session: AsyncSession, settings: Settings, target: LinkTarget
) -> ClientLinkState:
    link = await _find_active_link(session, target)
    if link is None or is_expired(target.expires_at):
        return ClientLinkState(link=None)
    return ClientLinkState(link=_build_link_read(settings, link, target))


async def share_link(
    session: AsyncSession, context: AuthContext, settings: Settings, target: LinkTarget
) -> ClientLinkRead:
    context.require_single_store()
    if is_expired(target.expires_at):
        detail = f"The link of {target.record_id} expired at {target.expires_at}."
        raise ConflictError("link_expired", detail)
    return _build_link_read(settings, await get_or_create_link(session, target), target)


async def revoke_links(session: AsyncSession, target: LinkTarget) -> None:
    """Revoke every link of the record, including those that other roles shared."""
    await session.exec(
        update(ClientLink).where(target.match_active_links()).values(revoked_at=get_current_time())
    )
    publish_event(session, target.kind, target.record_id)


async def get_or_create_link(session: AsyncSession, target: LinkTarget) -> ClientLink:
    """The unique indexes on active links make concurrent calls return the same link."""
    while (link := await _find_active_link(session, target)) is None:
        values = {
            "id": uuid4(),
            target.column_name: target.record_id,
            "includes_quotes": target.includes_quotes,
            "created_at": get_current_time(),
        }
        await session.exec(insert(ClientLink).values(values).on_conflict_do_nothing())
    return link


async def _find_active_link(session: AsyncSession, target: LinkTarget) -> ClientLink | None:
    statement = select(ClientLink).where(
        target.match_active_links(), ClientLink.includes_quotes == target.includes_quotes
    )
    return (await session.exec(statement)).first()


def _build_link_read(settings: Settings, link: ClientLink, target: LinkTarget) -> ClientLinkRead:
    return ClientLinkRead(
        url=build_link_url(settings, link.id),
        created_at=link.created_at,
        expires_at=target.expires_at,
    )
