"""The activity log of an order: who changed what, and when."""

from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter, with_config
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from typing_extensions import TypedDict

from fixlane.auth.context import AuthContext
from fixlane.core.events import EventKind, publish_event
from fixlane.core.schema import SCHEMA_CONFIG, JsonDecimal, NamedReference, Schema
from fixlane.models.companies import User
from fixlane.models.orders import ActivityKind, OrderActivity, OrderStatus
from fixlane.orders.queries import get_visible_order

MAX_ACTIVITY_COUNT = 200


@with_config(SCHEMA_CONFIG)
class ActivityDetails(TypedDict, total=False):
    """The values that the app puts into an activity's text. Every role can read them."""

    description: str
    qty: JsonDecimal
    status: OrderStatus
    fields: list[str]
    minutes: int
    number: int


class ActivityRead(Schema):
    id: int
    kind: ActivityKind
    details: ActivityDetails
    user: NamedReference
    occurred_at: datetime


_details_adapter = TypeAdapter(ActivityDetails)


def record_activity(
    session: AsyncSession,
    context: AuthContext,
    order_id: UUID,
    kind: ActivityKind,
    occurred_at: datetime,
    details: ActivityDetails | None = None,
) -> None:
    """Log a change and publish it as a live event."""
    session.add(
        OrderActivity(
            order_id=order_id,
            user_id=context.user_id,
            kind=kind,
            details=_details_adapter.dump_python(details or {}, mode="json"),
            occurred_at=occurred_at,
        )
    )
    publish_event(session, EventKind.ORDERS, order_id)


async def list_activity(
    session: AsyncSession, context: AuthContext, order_id: UUID
) -> list[ActivityRead]:
    """Return the latest `MAX_ACTIVITY_COUNT` rows, newest first."""
    await get_visible_order(session, context, order_id)
    statement = (
        select(OrderActivity, User)
        .join(User)
        .where(OrderActivity.order_id == order_id)
        .order_by(col(OrderActivity.occurred_at).desc(), col(OrderActivity.id).desc())
        .limit(MAX_ACTIVITY_COUNT)
    )
    return [
        ActivityRead(
            **activity.model_dump(exclude={"order_id", "user_id"}),
            user=NamedReference.model_validate(user),
        )
        for activity, user in await session.exec(statement)
    ]
