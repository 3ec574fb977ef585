"""Books, moves and cancels appointments, and records their visits."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.appointments.queries import check_appointment_user, get_appointment, lock_appointment
from fixlane.appointments.rules import check_duration
from fixlane.appointments.schemas import (
    AppointmentCreate,
    AppointmentEdit,
    AppointmentRead,
    VisitCheckIn,
    VisitCheckOut,
    VisitCheckOutResult,
)
from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.clients.queries import check_referenced_client
from fixlane.core.clock import resolve_occurred_at
from fixlane.core.edits import resolve_changes
from fixlane.core.errors import ConflictError, InvalidFieldError
from fixlane.core.events import EventKind, publish_event
from fixlane.models.appointments import Appointment, AppointmentStatus
from fixlane.models.orders import ActivityKind, ServiceOrder
from fixlane.orders.activity import record_activity
from fixlane.orders.queries import select_visible_orders

# The error code of a write that the appointment's current status does not allow.
_STATUS_CONFLICT_CODES = {
    AppointmentStatus.SCHEDULED: "check_in_required",
    AppointmentStatus.CHECKED_IN: "already_checked_in",
    AppointmentStatus.CHECKED_OUT: "already_checked_out",
    AppointmentStatus.CANCELLED: "appointment_cancelled",
}


async def create_appointment(
    session: AsyncSession, context: AuthContext, body: AppointmentCreate
) -> AppointmentRead:
    context.require_permission(Permission.EDIT_APPOINTMENTS)
    check_duration(body.start_at, body.end_at, "endAt")
    await check_appointment_user(session, context, body.user_id, "userId")
    await check_referenced_client(session, context, body.client_id)
    if body.order_id is not None:
        await _check_client_order(session, context, body.client_id, body.order_id)
    appointment = Appointment(
        **body.model_dump(exclude={"occurred_at"}), store_id=context.require_single_store().id
    )
    return await _add_appointment(
        session, context, appointment, resolve_occurred_at(body.occurred_at)
    )


async def edit_appointment(
    session: AsyncSession, context: AuthContext, appointment_id: UUID, edit: AppointmentEdit
) -> AppointmentRead:
    """A technician may change only the times of their own appointment."""
    appointment = await lock_appointment(session, context, appointment_id)
    current = await get_appointment(session, context, appointment_id)
    changes = resolve_changes(edit, current)
    if not changes:
        return current
    if changes.keys() - {"start_at", "end_at"}:
        context.require_permission(Permission.EDIT_APPOINTMENTS)
    await _require_status(session, context, appointment, AppointmentStatus.SCHEDULED)
    if "user_id" in changes:
        await check_appointment_user(session, context, edit.changes["user_id"], "changes.userId")
    appointment.sqlmodel_update(changes)
    check_duration(appointment.start_at, appointment.end_at, "changes.endAt")
    return await _publish_appointment(session, context, appointment)


async def cancel_appointment(
    session: AsyncSession, context: AuthContext, appointment_id: UUID
) -> AppointmentRead:
    """Cancelling a cancelled appointment changes nothing."""
    appointment = await lock_appointment(session, context, appointment_id)
    context.require_permission(Permission.EDIT_APPOINTMENTS)
    if appointment.status != AppointmentStatus.CANCELLED:
        await _require_status(session, context, appointment, AppointmentStatus.SCHEDULED)
        appointment.status = AppointmentStatus.CANCELLED
    return await _publish_appointment(session, context, appointment)


async def check_in_visit(
    session: AsyncSession, context: AuthContext, appointment_id: UUID, body: VisitCheckIn
) -> AppointmentRead:
    appointment = await lock_appointment(session, context, appointment_id)
    await _require_status(session, context, appointment, AppointmentStatus.SCHEDULED)
    appointment.status = AppointmentStatus.CHECKED_IN
    appointment.check_in_at = resolve_occurred_at(body.occurred_at)
    appointment.check_in_lat = body.lat
    appointment.check_in_lng = body.lng
    return await _publish_appointment(session, context, appointment)


async def check_out_visit(
    session: AsyncSession, context: AuthContext, appointment_id: UUID, body: VisitCheckOut
) -> VisitCheckOutResult:
    appointment = await lock_appointment(session, context, appointment_id)
    await _require_status(session, context, appointment, AppointmentStatus.CHECKED_IN)
    assert appointment.check_in_at is not None
    # The check-in may come from another phone, whose clock can be ahead.
    occurred_at = max(resolve_occurred_at(body.occurred_at), appointment.check_in_at)
    appointment.status = AppointmentStatus.CHECKED_OUT
    appointment.check_out_at = occurred_at
    appointment.outcome = body.outcome
    appointment.note = body.note
    if appointment.order_id is not None:
        kind = ActivityKind.VISIT_FINISHED
        record_activity(session, context, appointment.order_id, kind, occurred_at)

    next_appointment = None
    if (slot := body.next_appointment) is not None:
        check_duration(slot.start_at, slot.end_at, "nextAppointment.endAt")
        copied_fields = {"store_id", "user_id", "client_id", "order_id", "instructions"}
        successor = Appointment(
            **appointment.model_dump(include=copied_fields), **slot.model_dump()
        )
        next_appointment = await _add_appointment(session, context, successor, occurred_at)
        appointment.next_appointment_id = successor.id
    result = await _publish_appointment(session, context, appointment)
    return VisitCheckOutResult(**dict(result), next_appointment=next_appointment)


async def _check_client_order(
    session: AsyncSession, context: AuthContext, client_id: UUID, order_id: UUID
) -> None:
    statement = select_visible_orders(context).where(
        ServiceOrder.id == order_id, ServiceOrder.client_id == client_id
    )
    if (await session.exec(statement)).first() is None:
        detail = f"orderId {order_id} is not an order of client {client_id}."
        raise InvalidFieldError("orderId", "unknown_reference", detail)


async def _require_status(
    session: AsyncSession,
    context: AuthContext,
    appointment: Appointment,
    expected_status: AppointmentStatus,
) -> None:
    if appointment.status != expected_status:
        detail = f"Appointment {appointment.id} is {appointment.status}, not {expected_status}."
        current = await get_appointment(session, context, appointment.id)
        raise ConflictError(_STATUS_CONFLICT_CODES[appointment.status], detail, current)


async def _add_appointment(
    session: AsyncSession, context: AuthContext, appointment: Appointment, occurred_at: datetime
) -> AppointmentRead:
    session.add(appointment)
    if appointment.order_id is not None:
        kind = ActivityKind.VISIT_BOOKED
        record_activity(session, context, appointment.order_id, kind, occurred_at)
    return await _publish_appointment(session, context, appointment)


async def _publish_appointment(
    session: AsyncSession, context: AuthContext, appointment: Appointment
) -> AppointmentRead:
    publish_event(session, EventKind.APPOINTMENTS, appointment.id)
    return await get_appointment(session, context, appointment.id)
