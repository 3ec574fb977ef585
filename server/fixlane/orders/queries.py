from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, DateTime, Row, Select, exists, false, func, literal_column
from sqlalchemy.orm import Mapped, aliased
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.clients.queries import select_matching_client_ids
from fixlane.core.clock import get_current_time
from fixlane.core.errors import NotFoundError
from fixlane.core.pagination import Keyset, Page
from fixlane.core.search import match_term, split_search_terms
from fixlane.core.subqueries import match_selected_ids
from fixlane.models.clients import Client, Equipment
from fixlane.models.companies import Store, User
from fixlane.models.orders import UNDATED_SORT_KEY, OrderAssignment, OrderItem, ServiceOrder
from fixlane.models.quotes import Quote
from fixlane.orders.rules import ACTIVE_STATUSES, STALLED_AFTER, UNFINISHED_STATUSES
from fixlane.orders.schemas import (
    ItemRead,
    OrderCount,
    OrderDetail,
    OrderQuery,
    OrderResult,
    OrderSummary,
)
from fixlane.orders.warranty_rules import calculate_warranty_until
from fixlane.stock.schemas import StockLevel

_technician, _creator, _locker = aliased(User), aliased(User), aliased(User)

_KEYSETS = {
    "due": Keyset(
        tuple[datetime, Annotated[int, Field(ge=0, lt=2**31)], UUID],
        func.coalesce(
            ServiceOrder.due_at, literal_column(UNDATED_SORT_KEY), type_=DateTime(timezone=True)
        ),
        col(ServiceOrder.number),
        col(ServiceOrder.id),
    ),
    "newest": Keyset(
        tuple[datetime, UUID],
        col(ServiceOrder.created_at),
        col(ServiceOrder.id),
        is_descending=True,
    ),
}


def select_visible_orders(context: AuthContext) -> SelectOfScalar[ServiceOrder]:
    statement = select(ServiceOrder).where(col(ServiceOrder.store_id).in_(context.store_ids))
    if context.has_permission(Permission.VIEW_ALL_ORDERS):
        return statement
    return statement.where(ServiceOrder.technician_id == context.user_id)


async def get_visible_order(
    session: AsyncSession, context: AuthContext, order_id: UUID
) -> ServiceOrder:
    return await _fetch_order(session, select_visible_orders(context), order_id)


async def lock_order(session: AsyncSession, context: AuthContext, order_id: UUID) -> ServiceOrder:
    """Every write to an order takes this lock first, so its checks hold until the commit."""
    statement = select_visible_orders(context).with_for_update(key_share=True)
    return await _fetch_order(session, statement, order_id)


async def get_order_for_field_work(
    session: AsyncSession, context: AuthContext, order_id: UUID
) -> ServiceOrder:
    """Load an order to attach time, a photo or a signature to. It grants no read access.

    A technician who was assigned earlier qualifies, so a reassignment loses no offline work.
    """
    statement = select(ServiceOrder).where(col(ServiceOrder.store_id).in_(context.store_ids))
    if not context.has_permission(Permission.VIEW_ALL_ORDERS):
        statement = statement.where(
            exists().where(
                col(OrderAssignment.order_id) == ServiceOrder.id,
                col(OrderAssignment.technician_id) == context.user_id,
            )
        )
    return await _fetch_order(session, statement, order_id)


async def list_orders(
    session: AsyncSession, context: AuthContext, query: OrderQuery
) -> Page[OrderSummary]:
    statement = _select_summaries(context).where(*await _build_conditions(session, query))
    rows, next_cursor = await _KEYSETS[query.sort].fetch_page(session, statement, query)
    items = [OrderSummary(**_get_summary_fields(row)) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def count_orders(
    session: AsyncSession, context: AuthContext, query: OrderQuery
) -> OrderCount:
    conditions = await _build_conditions(session, query)
    orders = select_visible_orders(context).where(*conditions).subquery()
    return OrderCount(count=(await session.exec(select(func.count()).select_from(orders))).one())


async def get_order(session: AsyncSession, context: AuthContext, order_id: UUID) -> OrderDetail:
    statement = (
        _select_summaries(context)
        .add_columns(
            Store,
            col(_creator.name).label("creator_name"),
            col(_locker.name).label("locker_name"),
            col(Quote.number).label("quote_number"),
        )
        .join(Store, col(Store.id) == ServiceOrder.store_id)
        .outerjoin(Quote, col(Quote.id) == ServiceOrder.quote_id)
        .join(_creator, col(_creator.id) == ServiceOrder.created_by_id)
        .outerjoin(_locker, col(_locker.id) == ServiceOrder.report_locked_by_id)
        .where(col(ServiceOrder.id) == order_id)
    )
    row = (await session.execute(statement)).first()
    if row is None:
        raise NotFoundError("Order", order_id)
    order: ServiceOrder = row.ServiceOrder
    is_locked = order.report_locked_at is not None
    locked_by = {"id": order.report_locked_by_id, "name": row.locker_name} if is_locked else None
    return OrderDetail.model_validate(
        {
            **_get_summary_fields(row),
            "client_email": row.Client.email,
            "client_address": row.Client.address,
            "created_by": {"id": order.created_by_id, "name": row.creator_name},
            "quote_number": row.quote_number,
            "warranty_order_number": await _find_warranty_order_number(session, context, order),
            "warranty_until": calculate_warranty_until(order, row.Store),
            "items": [
                ItemRead.model_validate(item) for item in await list_items(session, order_id)
            ],
            "report": {
                "text": order.report_text,
                "locked": is_locked,
                "locked_at": order.report_locked_at,
                "locked_by": locked_by,
            },
        }
    )


async def get_order_result(
    session: AsyncSession,
    context: AuthContext,
    order_id: UUID,
    stock_levels: list[StockLevel] | None = None,
) -> OrderResult:
    order = await get_order(session, context, order_id)
    return OrderResult(**dict(order), stock_levels=stock_levels or [])


async def list_items(session: AsyncSession, order_id: UUID) -> list[OrderItem]:
    statement = select(OrderItem).where(OrderItem.order_id == order_id)
    return list(await session.exec(statement.order_by(col(OrderItem.position))))


def build_attention_condition(attention: str) -> ColumnElement[bool]:
    """`attention` is `stalled`, `late` or `unassigned`."""
    current_time = get_current_time()
    is_unfinished = col(ServiceOrder.status).in_(UNFINISHED_STATUSES)
    if attention == "stalled":
        return and_(is_unfinished, ServiceOrder.status_changed_at <= current_time - STALLED_AFTER)
    if attention == "late":
        return and_(is_unfinished, col(ServiceOrder.due_at) < current_time)
    return and_(
        col(ServiceOrder.status).in_(ACTIVE_STATUSES), col(ServiceOrder.technician_id).is_(None)
    )


def match_document_number(number_column: Mapped[int], term: str) -> ColumnElement[bool]:
    # Nine digits always fit the 32-bit column.
    return number_column == int(term) if term.isdecimal() and len(term) <= 9 else false()


async def _fetch_order(
    session: AsyncSession, statement: SelectOfScalar[ServiceOrder], order_id: UUID
) -> ServiceOrder:
    order = (await session.exec(statement.where(ServiceOrder.id == order_id))).first()
    if order is None:
        raise NotFoundError("Order", order_id)
    return order


async def _find_warranty_order_number(
    session: AsyncSession, context: AuthContext, order: ServiceOrder
) -> int | None:
    if order.warranty_order_id is None:
        return None
    statement = select_visible_orders(context).where(ServiceOrder.id == order.warranty_order_id)
    original_order = (await session.exec(statement)).first()
    return original_order.number if original_order else None


def _select_summaries(context: AuthContext) -> Select[*tuple[Any, ...]]:
    return (
        select_visible_orders(context)
        .add_columns(
            Client,
            Equipment,
            col(_technician.name).label("technician_name"),
            build_attention_condition("stalled").label("stalled"),
        )
        .join(Client, col(Client.id) == ServiceOrder.client_id)
        .join(Equipment, col(Equipment.id) == ServiceOrder.equipment_id)
        .outerjoin(_technician, col(_technician.id) == ServiceOrder.technician_id)
    )


def _get_summary_fields(row: Row[*tuple[Any, ...]]) -> dict[str, Any]:
    return {
        **row.ServiceOrder.model_dump(include=set(OrderSummary.model_fields)),
        "client": row.Client,
        "equipment": row.Equipment,
        "technician_name": row.technician_name,
        "stalled": row.stalled,
    }


async def _build_conditions(session: AsyncSession, query: OrderQuery) -> list[ColumnElement[bool]]:
    conditions = [
        await _match_order_term(session, term) for term in split_search_terms(query.search)
    ]
    if query.status:
        conditions.append(col(ServiceOrder.status).in_(query.status))
    if query.priority:
        conditions.append(col(ServiceOrder.priority).in_(query.priority))
    if query.technician_id:
        conditions.append(col(ServiceOrder.technician_id) == query.technician_id)
    if query.client_id:
        conditions.append(col(ServiceOrder.client_id) == query.client_id)
    if query.attention:
        conditions.append(build_attention_condition(query.attention))
    return conditions


async def _match_order_term(session: AsyncSession, term: str) -> ColumnElement[bool]:
    equipment_ids = select(Equipment.id).where(match_term(col(Equipment.search_text), term))
    return or_(
        await match_selected_ids(
            session, col(ServiceOrder.client_id), select_matching_client_ids(term)
        ),
        await match_selected_ids(
            session, col(ServiceOrder.equipment_id), equipment_ids.correlate(None)
        ),
        match_document_number(col(ServiceOrder.number), term),
    )
