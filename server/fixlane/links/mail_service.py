"""Queues the "Your order is ready" mail in the request's transaction."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.core.clock import get_current_time
from fixlane.core.errors import ConflictError, InvalidFieldError
from fixlane.core.events import EventKind, publish_event
from fixlane.links.schemas import ReadyMailRead, ReadyMailState
from fixlane.models.clients import Client
from fixlane.models.links import ReadyMail, ReadyMailStatus
from fixlane.models.orders import OrderStatus
from fixlane.orders.queries import get_order, get_visible_order, lock_order

_EFFECTIVE_STATUSES = (ReadyMailStatus.PENDING, ReadyMailStatus.SENT)


async def queue_ready_mail(
    session: AsyncSession, context: AuthContext, order_id: UUID
) -> ReadyMailRead:
    """A repeated request queues nothing, unless the mail failed or the client's email changed."""
    order = await lock_order(session, context, order_id)
    if order.status != OrderStatus.READY:
        detail = f"Order {order_id} is {order.status}, not ready."
        raise ConflictError("order_not_ready", detail, await get_order(session, context, order_id))
    client = await session.get_one(Client, order.client_id)
    if client.email is None:
        raise InvalidFieldError("email", "client_has_no_email", f"Client {client.id} has no email.")

    mail = await session.get(ReadyMail, order_id, with_for_update=True)
    if mail is None or mail.status not in _EFFECTIVE_STATUSES or mail.recipient != client.email:
        current_time = get_current_time()
        mail = await session.merge(
            ReadyMail(
                order_id=order_id,
                recipient=client.email,
                status=ReadyMailStatus.PENDING,
                requested_by_id=context.user_id,
                requested_at=current_time,
                attempt_count=0,
                next_attempt_at=current_time,
                sent_at=None,
            )
        )
        publish_event(session, EventKind.ORDERS, order_id)
    return ReadyMailRead.model_validate(mail)


async def get_ready_mail(
    session: AsyncSession, context: AuthContext, order_id: UUID
) -> ReadyMailState:
    await get_visible_order(session, context, order_id)
    return ReadyMailState.model_validate({"mail": await session.get(ReadyMail, order_id)})
