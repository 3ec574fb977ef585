from typing import Annotated
from uuid import UUID

from fastapi import Query

from fixlane.appointments import queries, service
from fixlane.appointments.schemas import (
    AppointmentCreate,
    AppointmentEdit,
    AppointmentOverlap,
    AppointmentQuery,
    AppointmentRead,
    OverlapQuery,
    VisitCheckIn,
    VisitCheckOut,
    VisitCheckOutResult,
)
from fixlane.auth.dependencies import Context
from fixlane.core.database import Session
from fixlane.core.pagination import Page
from fixlane.idempotency.routing import create_store_router

router = create_store_router("appointments")


@router.get("/appointments")
async def list_appointments(
    session: Session, context: Context, query: Annotated[AppointmentQuery, Query()]
) -> Page[AppointmentRead]:
    return await queries.list_appointments(session, context, query)


@router.get("/appointments/overlaps")
async def list_appointment_overlaps(
    session: Session, context: Context, query: Annotated[OverlapQuery, Query()]
) -> list[AppointmentOverlap]:
    return await queries.list_overlaps(session, context, query)


@router.post("/appointments", status_code=201)
async def create_appointment(
    session: Session, context: Context, body: AppointmentCreate
) -> AppointmentRead:
    return await service.create_appointment(session, context, body)


@router.get("/appointments/{appointment_id}")
async def get_appointment(
    session: Session, context: Context, appointment_id: UUID
) -> AppointmentRead:
    return await queries.get_appointment(session, context, appointment_id)


@router.patch("/appointments/{appointment_id}")
async def edit_appointment(
    session: Session, context: Context, appointment_id: UUID, body: AppointmentEdit
) -> AppointmentRead:
    return await service.edit_appointment(session, context, appointment_id, body)


@router.post("/appointments/{appointment_id}/cancel")
async def cancel_appointment(
    session: Session, context: Context, appointment_id: UUID
) -> AppointmentRead:
    return await service.cancel_appointment(session, context, appointment_id)


@router.post("/appointments/{appointment_id}/check-in")
async def check_in_visit(
    session: Session, context: Context, appointment_id: UUID, body: VisitCheckIn
) -> AppointmentRead:
    return await service.check_in_visit(session, context, appointment_id, body)


@router.post("/appointments/{appointment_id}/check-out")
async def check_out_visit(
    session: Session, context: Context, appointment_id: UUID, body: VisitCheckOut
) -> VisitCheckOutResult:
    return await service.check_out_visit(session, context, appointment_id, body)
