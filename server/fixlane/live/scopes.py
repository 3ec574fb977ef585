"""For each event kind: whom an event concerns, and who may see its record."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.analytics.goals import select_visible_goals
from fixlane.auth.context import AuthContext
from fixlane.auth.devices import select_visible_devices
from fixlane.auth.permissions import Permission
from fixlane.calls.queries import select_visible_calls
from fixlane.clients.queries import select_visible_clients
from fixlane.core.events import Event, EventKind
from fixlane.finance.queries import select_visible_entries
from fixlane.live.event_scope import AnySelect, EventScope, TopicColumn
from fixlane.models.appointments import Appointment, AppointmentStatus
from fixlane.models.auth import Device
from fixlane.models.calls import Call
from fixlane.models.clients import Client
from fixlane.models.companies import Store, User
from fixlane.models.counts import CountSession
from fixlane.models.finance import FinanceEntry
from fixlane.models.goals import Goal
from fixlane.models.notifications import Notification
from fixlane.models.orders import ACTIVE_STATUSES, ServiceOrder
from fixlane.models.quotes import Quote
from fixlane.models.sales import Sale
from fixlane.models.stock import Product, ServicePrice
from fixlane.notifications.queries import select_visible_notifications
from fixlane.orders.appointment_scope import select_visible_appointments
from fixlane.orders.queries import select_visible_orders
from fixlane.quotes.queries import select_visible_quotes
from fixlane.sales.queries import select_visible_sales
from fixlane.stock.count_queries import select_visible_counts
from fixlane.stock.queries import select_visible_products
from fixlane.stock.service_prices import select_visible_service_prices


def _select_store_company(store_id: UUID) -> TopicColumn:
    return select(col(Store.company_id)).where(col(Store.id) == store_id).scalar_subquery()


def _select_user_company(user_id: UUID) -> TopicColumn:
    return select(col(User.company_id)).where(col(User.id) == user_id).scalar_subquery()


def _select_reassignable_orders(context: AuthContext) -> AnySelect | None:
    if context.has_permission(Permission.VIEW_ALL_ORDERS):
        return None
    return select_visible_orders(context).where(col(ServiceOrder.status).in_(ACTIVE_STATUSES))


def _select_reassignable_appointments(context: AuthContext) -> AnySelect | None:
    if context.has_permission(Permission.EDIT_APPOINTMENTS):
        return None
    open_statuses = (AppointmentStatus.SCHEDULED, AppointmentStatus.CHECKED_IN)
    return select_visible_appointments(context).where(col(Appointment.status).in_(open_statuses))


def _select_newest_goals(context: AuthContext) -> AnySelect:
    return select_visible_goals(context).order_by(col(Goal.month).desc(), col(Goal.id))


EVENT_SCOPES = {
    EventKind.APPOINTMENTS: EventScope(
        Appointment,
        select_visible_appointments,
        (_select_store_company(Appointment.store_id),),
        select_tracked=_select_reassignable_appointments,
    ),
    EventKind.CALLS: EventScope(
        Call, select_visible_calls, (_select_store_company(Call.store_id),)
    ),
    EventKind.CLIENTS: EventScope(
        Client, select_visible_clients, (_select_store_company(Client.store_id),)
    ),
    EventKind.COUNTS: EventScope(
        CountSession, select_visible_counts, (_select_store_company(CountSession.store_id),)
    ),
    EventKind.DEVICES: EventScope(
        Device,
        select_visible_devices,
        (_select_user_company(Device.user_id),),
        select_tracked=select_visible_devices,
    ),
    EventKind.FINANCE: EventScope(
        FinanceEntry, select_visible_entries, (_select_store_company(FinanceEntry.store_id),)
    ),
    EventKind.GOALS: EventScope(
        Goal,
        select_visible_goals,
        (_select_store_company(Goal.store_id),),
        select_tracked=_select_newest_goals,
    ),
    EventKind.NOTIFICATIONS: EventScope(
        Notification, select_visible_notifications, (col(Notification.user_id),)
    ),
    EventKind.ORDERS: EventScope(
        ServiceOrder,
        select_visible_orders,
        (_select_store_company(ServiceOrder.store_id),),
        select_tracked=_select_reassignable_orders,
    ),
    EventKind.PRODUCTS: EventScope(Product, select_visible_products, (col(Product.company_id),)),
    EventKind.QUOTES: EventScope(
        Quote,
        select_visible_quotes,
        # The client's page of an order also shows the order's quotes.
        (_select_store_company(Quote.store_id), col(Quote.source_order_id), col(Quote.order_id)),
    ),
    EventKind.SALES: EventScope(
        Sale, select_visible_sales, (_select_store_company(Sale.store_id),)
    ),
    EventKind.SERVICES: EventScope(
        ServicePrice,
        select_visible_service_prices,
        (col(ServicePrice.company_id),),
        select_tracked=select_visible_service_prices,
    ),
}


def group_record_ids(events: Iterable[Event]) -> dict[EventKind, list[UUID]]:
    ids_by_kind = defaultdict(list)
    for event in events:
        ids_by_kind[event.kind].append(event.record_id)
    return ids_by_kind


async def load_event_topics(session: AsyncSession, events: set[Event]) -> list[tuple[Event, UUID]]:
    """Pair each event with each of its topics, in one query per kind."""
    event_topics = [(event, event.record_id) for event in events]
    for kind, record_ids in group_record_ids(events).items():
        scope = EVENT_SCOPES[kind]
        id_column = col(scope.model.id)
        statement = select(id_column, *scope.topic_columns).where(id_column.in_(record_ids))
        for record_id, *topics in await session.execute(statement):
            event_topics += [(Event(kind, record_id), topic) for topic in topics if topic]
    return event_topics
