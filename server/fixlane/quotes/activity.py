"""The activity log of a quote."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.core.events import EventKind, publish_event
from fixlane.core.schema import NamedReference
from fixlane.models.companies import User
from fixlane.models.quotes import QuoteActivity, QuoteActivityKind
from fixlane.orders.activity import MAX_ACTIVITY_COUNT
from fixlane.quotes.schemas import QuoteActivityRead


def record_quote_activity(
    session: AsyncSession,
    quote_id: UUID,
    user_id: UUID | None,
    kind: QuoteActivityKind,
    occurred_at: datetime,
) -> None:
    """Log a change and publish it as a live event."""
    session.add(
        QuoteActivity(quote_id=quote_id, user_id=user_id, kind=kind, occurred_at=occurred_at)
    )
    publish_event(session, EventKind.QUOTES, quote_id)


async def list_quote_activity(session: AsyncSession, quote_id: UUID) -> list[QuoteActivityRead]:
    """Return the latest `MAX_ACTIVITY_COUNT` rows, newest first."""
    statement = (
        select(QuoteActivity, User)
        .outerjoin(User)
        .where(QuoteActivity.quote_id == quote_id)
        .order_by(col(QuoteActivity.id).desc())
        .limit(MAX_ACTIVITY_COUNT)
    )
    return [
        QuoteActivityRead(
            **activity.model_dump(exclude={"quote_id", "user_id"}),
            user=NamedReference.model_validate(user) if user else None,
        )
        for activity, user in await session.exec(statement)
    ]
