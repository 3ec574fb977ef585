from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, exists
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.appointments.rules import MAX_DURATION, PENDING_STATUSES, check_duration
from fixlane.appointments.schemas import (
    AppointmentOverlap,
    AppointmentQuery,
    AppointmentRead,
    OverlapQuery,
)
from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.clients.queries import match_client_term
from fixlane.companies.queries import is_visible_member
from fixlane.core.errors import InvalidFieldError, NotFoundError
from fixlane.core.pagination import Keyset, Page
from fixlane.core.search import split_search_terms
from fixlane.models.appointments import Appointment, AppointmentStatus
from fixlane.models.clients import Client
from fixlane.models.companies import User
from fixlane.models.orders import ServiceOrder
from fixlane.orders.appointment_scope import select_visible_appointments
from fixlane.orders.field_work import join_visible_order, read_joined_order

MAX_OVERLAP_COUNT = 20

_BY_START = Keyset(tuple[datetime, UUID], col(Appointment.start_at), col(Appointment.id))

_other = aliased(Appointment)
_HAS_OVERLAP = and_(
    col(Appointment.status).in_(PENDING_STATUSES),
    exists().where(
        col(_other.user_id) == Appointment.user_id,
        col(_other.id) != Appointment.id,
        col(_other.status).in_(PENDING_STATUSES),
        col(_other.start_at) > col(Appointment.start_at) - MAX_DURATION,
        col(_other.start_at) < Appointment.end_at,
        col(_other.end_at) > Appointment.start_at,
    ),
)


async def lock_appointment(
    session: AsyncSession, context: AuthContext, appointment_id: UUID
) -> Appointment:
    statement = select_visible_appointments(context).where(Appointment.id == appointment_id)
    appointment = (await session.exec(statement.with_for_update(key_share=True))).first()
    if appointment is None:
        raise NotFoundError("Appointment", appointment_id)
    return appointment


async def list_appointments(
    session: AsyncSession, context: AuthContext, query: AppointmentQuery
) -> Page[AppointmentRead]:
    statement = _select_details(context).where(*await _build_conditions(session, context, query))
    rows, next_cursor = await _BY_START.fetch_page(session, statement, query)
    return Page(items=[_build_appointment(row) for row in rows], next_cursor=next_cursor)


async def get_appointment(
    session: AsyncSession, context: AuthContext, appointment_id: UUID
) -> AppointmentRead:
    statement = _select_details(context).where(col(Appointment.id) == appointment_id)
    row = (await session.execute(statement)).first()
    if row is None:
        raise NotFoundError("Appointment", appointment_id)
    return _build_appointment(row)


async def list_overlaps(
    session: AsyncSession, context: AuthContext, query: OverlapQuery
) -> list[AppointmentOverlap]:
    """Search every store, because a user cannot attend two stores' clients at once."""
    await check_appointment_user(session, context, query.user_id, "userId")
    check_duration(query.start_at, query.end_at, "endAt")
    statement = (
        select(Appointment, Client.name)
        .join(Client, col(Client.id) == Appointment.client_id)
        .where(
            Appointment.user_id == query.user_id,
            Appointment.id != query.exclude_id,
            col(Appointment.status).in_(PENDING_STATUSES),
            Appointment.start_at < query.end_at,
            _match_end_after(query.start_at),
        )
        .order_by(col(Appointment.start_at), col(Appointment.id))
        .limit(MAX_OVERLAP_COUNT)
    )
    overlaps = []
    for appointment, client_name in await session.exec(statement):
        is_accessible = appointment.store_id in context.accessible_store_ids
        overlaps.append(
            AppointmentOverlap(
                id=appointment.id if is_accessible else None,
                client_name=client_name if is_accessible else None,
                start_at=appointment.start_at,
                end_at=appointment.end_at,
            )
        )
    return overlaps


async def check_appointment_user(
    session: AsyncSession, context: AuthContext, user_id: UUID, field: str
) -> None:
    """Require that the caller may manage the agenda of `user_id` in the selected store."""
    if user_id == context.user_id:
        return
    context.require_permission(Permission.EDIT_APPOINTMENTS)
    if not await is_visible_member(session, context, user_id):
        detail = f"userId {user_id} is not an active member of this store."
        raise InvalidFieldError(field, "unknown_reference", detail)


def _select_details(context: AuthContext) -> Select[*tuple[Any, ...]]:
    statement = (
        select_visible_appointments(context)
        .add_columns(Client, col(User.name).label("user_name"), _HAS_OVERLAP.label("has_overlap"))
        .join(Client, col(Client.id) == Appointment.client_id)
        .join(User, col(User.id) == Appointment.user_id)
    )
    return join_visible_order(statement, context, col(Appointment.order_id))


def _build_appointment(row: Row[*tuple[Any, ...]]) -> AppointmentRead:
    appointment: Appointment = row.Appointment
    order = read_joined_order(row)
    return AppointmentRead(
        **appointment.model_dump(exclude={"order_id"}),
        user_name=row.user_name,
        client=row.Client,
        order_id=order.id if order else None,
        order=order,
        has_overlap=row.has_overlap,
        without_location=appointment.check_in_at is not None and appointment.check_in_lat is None,
    )


async def _build_conditions(
    session: AsyncSession, context: AuthContext, query: AppointmentQuery
) -> list[ColumnElement[bool]]:
    conditions = [
        await match_client_term(session, context, col(Appointment.client_id), term)
        for term in split_search_terms(query.search)
    ]
    if query.range_start:
        conditions.append(_match_end_after(query.range_start))
    if query.range_end:
        conditions.append(col(Appointment.start_at) < query.range_end)
    if query.user_id:
        conditions.append(col(Appointment.user_id) == query.user_id)
    if query.client_id:
        conditions.append(col(Appointment.client_id) == query.client_id)
    if query.order_id:
        # The joined order is null unless visible, so the filter cannot reveal a hidden link.
        conditions.append(col(ServiceOrder.id) == query.order_id)
    if not query.include_cancelled:
        conditions.append(col(Appointment.status) != AppointmentStatus.CANCELLED)
    return conditions


def _match_end_after(instant: datetime) -> ColumnElement[bool]:
    """The condition on `start_at` is redundant, but it lets the indexes bound the scan."""
    return and_(Appointment.end_at > instant, Appointment.start_at > instant - MAX_DURATION)
