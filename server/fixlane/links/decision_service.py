"""Applies a client's decision on a quote, and reports it to the store's inbox."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import USER_HAS_STORE_ACCESS
from fixlane.auth.permissions import ROLE_PERMISSIONS, Permission
from fixlane.core.errors import ConflictError
from fixlane.links.queries import get_quote_revision
from fixlane.models.clients import Client
from fixlane.models.companies import Role, Store, User
from fixlane.models.notifications import NotificationKind
from fixlane.models.quotes import Quote, QuoteStatus
from fixlane.notifications.schemas import NotificationDetails
from fixlane.notifications.service import notify_users
from fixlane.quotes.status_service import QuoteDecision, decide_locked_quote

_NOTIFIED_ROLES = [role for role in Role if Permission.EDIT_QUOTES in ROLE_PERMISSIONS[role]]
_NOTIFICATION_KINDS = {
    QuoteStatus.APPROVED: NotificationKind.QUOTE_APPROVED,
    QuoteStatus.REFUSED: NotificationKind.QUOTE_REFUSED,
}


async def decide_quote_as_client(
    session: AsyncSession, quote: Quote, decision: QuoteDecision, expected_revision: str
) -> None:
    """Repeating a decision changes nothing. A `ConflictError` leaves the session unchanged."""
    await session.refresh(quote, with_for_update={"key_share": True})
    if quote.status == decision:
        return
    if get_quote_revision(quote) != expected_revision:
        detail = f"Quote {quote.id} changed after revision {expected_revision}."
        raise ConflictError("quote_changed", detail)
    await decide_locked_quote(session, quote, decision)

    client = await session.get_one(Client, quote.client_id)
    notify_users(
        session,
        await _list_recipient_ids(session, quote.store_id),
        _NOTIFICATION_KINDS[decision],
        store_id=quote.store_id,
        record_id=quote.id,
        details=NotificationDetails(
            quote_number=quote.number, client_name=client.name, total_cents=quote.total_cents
        ),
    )


async def _list_recipient_ids(session: AsyncSession, store_id: UUID) -> list[UUID]:
    statement = (
        select(User.id)
        .join(Store, USER_HAS_STORE_ACCESS)
        .where(Store.id == store_id, col(User.is_active), col(User.role).in_(_NOTIFIED_ROLES))
    )
    return list(await session.exec(statement))
