from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.core.errors import NotFoundError
from fixlane.models.appointments import Appointment
from fixlane.models.companies import User
from fixlane.models.signatures import Signature
from fixlane.orders.appointment_scope import select_visible_appointments
from fixlane.orders.field_work import join_visible_order, match_visible_order, read_joined_order
from fixlane.orders.queries import get_visible_order
from fixlane.signatures.schemas import SignatureRead


def select_visible_signatures(context: AuthContext) -> SelectOfScalar[Signature]:
    """Select the signatures of visible orders and appointments, and those the caller collected."""
    appointments = select_visible_appointments(context)
    return select(Signature).where(
        col(Signature.store_id).in_(context.store_ids),
        or_(
            Signature.user_id == context.user_id,
            match_visible_order(context, col(Signature.order_id)),
            appointments.where(Appointment.id == Signature.appointment_id).exists(),
        ),
    )


async def list_order_signatures(
    session: AsyncSession, context: AuthContext, order_id: UUID
) -> list[SignatureRead]:
    await get_visible_order(session, context, order_id)
    return await _list_signatures(session, context, col(Signature.order_id) == order_id)


async def list_appointment_signatures(
    session: AsyncSession, context: AuthContext, appointment_id: UUID
) -> list[SignatureRead]:
    statement = select_visible_appointments(context).where(Appointment.id == appointment_id)
    if (await session.exec(statement)).first() is None:
        raise NotFoundError("Appointment", appointment_id)
    return await _list_signatures(session, context, col(Signature.appointment_id) == appointment_id)


async def describe_signature(
    session: AsyncSession, context: AuthContext, signature: Signature
) -> SignatureRead:
    [result] = await _list_signatures(session, context, col(Signature.id) == signature.id)
    return result


async def _list_signatures(
    session: AsyncSession, context: AuthContext, condition: ColumnElement[bool]
) -> list[SignatureRead]:
    statement = (
        select_visible_signatures(context)
        .add_columns(col(User.name).label("user_name"))
        .join(User, col(User.id) == Signature.user_id)
        .where(condition)
        .order_by(col(Signature.signed_at), col(Signature.id))
    )
    rows = await session.execute(join_visible_order(statement, context, col(Signature.order_id)))
    return [_build_signature(row) for row in rows]


def _build_signature(row: Row[*tuple[Any, ...]]) -> SignatureRead:
    signature: Signature = row.Signature
    order = read_joined_order(row)
    return SignatureRead(
        **signature.model_dump(exclude={"order_id", "total_cents"}),
        order_id=order.id if order else None,
        total_cents=signature.total_cents if order else None,
        total_changed=order is not None and order.total_cents != signature.total_cents,
        user_name=row.user_name,
    )
