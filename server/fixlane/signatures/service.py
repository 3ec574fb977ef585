"""Stores the signatures that clients draw on the phone."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.core.clock import resolve_occurred_at
from fixlane.core.errors import InvalidFieldError
from fixlane.core.events import EventKind, publish_event
from fixlane.core.record_limits import check_record_limit
from fixlane.models.appointments import Appointment
from fixlane.models.orders import ActivityKind
from fixlane.models.signatures import Signature
from fixlane.orders.activity import ActivityDetails, record_activity
from fixlane.orders.appointment_scope import select_visible_appointments
from fixlane.orders.queries import get_order_for_field_work
from fixlane.signatures.queries import describe_signature
from fixlane.signatures.schemas import SignatureCreate, SignatureRead

MAX_SIGNATURE_COUNT = 50


async def add_signature(
    session: AsyncSession, context: AuthContext, body: SignatureCreate
) -> SignatureRead:
    signed_at = resolve_occurred_at(body.occurred_at)
    if body.order_id is not None:
        await get_order_for_field_work(session, context, body.order_id)
        is_of_order = col(Signature.order_id) == body.order_id
        await check_record_limit(session, is_of_order, MAX_SIGNATURE_COUNT, "orderId")
        details: ActivityDetails = {"description": body.signer_name}
        record_activity(session, context, body.order_id, ActivityKind.SIGNED, signed_at, details)
    if body.appointment_id is not None:
        await _check_appointment(session, context, body.appointment_id, body.order_id)
        is_of_appointment = col(Signature.appointment_id) == body.appointment_id
        await check_record_limit(session, is_of_appointment, MAX_SIGNATURE_COUNT, "appointmentId")
        publish_event(session, EventKind.APPOINTMENTS, body.appointment_id)

    signature = Signature(
        **body.model_dump(exclude={"occurred_at", "strokes"}),
        strokes=[[list(point) for point in stroke] for stroke in body.strokes],
        store_id=context.require_single_store().id,
        user_id=context.user_id,
        signed_at=signed_at,
    )
    session.add(signature)
    return await describe_signature(session, context, signature)


async def _check_appointment(
    session: AsyncSession, context: AuthContext, appointment_id: UUID, order_id: UUID | None
) -> None:
    """Access to `order_id` suffices for its appointments, so a reassignment loses no signature."""
    if order_id is None:
        candidates = select_visible_appointments(context)
    else:
        candidates = select(Appointment).where(Appointment.order_id == order_id)
    if (await session.exec(candidates.where(Appointment.id == appointment_id))).first() is None:
        detail = f"appointmentId {appointment_id} is unknown or does not belong to orderId."
        raise InvalidFieldError("appointmentId", "unknown_reference", detail)
