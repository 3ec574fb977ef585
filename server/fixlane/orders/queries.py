from datetime import datetime
from functools import lru_cache
from typing import Annotated, Any, NamedTuple
from uuid import UUID

from pydantic import Field
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Select,
    bindparam,
    exists,
    func,
    literal_column,
)
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.clients.queries import match_client_term
from fixlane.core.clock import get_current_time
from fixlane.core.errors import NotFoundError
from fixlane.core.json_rows import select_json_text
from fixlane.core.pagination import Keyset, encode_page
from fixlane.core.search import match_document_number, match_term, split_search_terms
from fixlane.core.subqueries import match_selected_ids
from fixlane.models.clients import Equipment
from fixlane.models.orders import (
    ACTIVE_STATUSES,
    UNDATED_SORT_KEY,
    OrderAssignment,
    OrderItem,
    ServiceOrder,
)
from fixlane.orders.columns import DETAIL_JSON, IS_STALLED, IS_UNFINISHED, ORDER_SUMMARY_JSON
from fixlane.orders.schemas import (
    OrderCount,
    OrderDetail,
    OrderQuery,
    OrderResult,
)
from fixlane.stock.schemas import StockLevel

# Nearly every request starts from its scope's statement, which is therefore built once.
_CACHED_SCOPE_COUNT = 256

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


class _Scope(NamedTuple):
    store_ids: tuple[UUID, ...]
    # None if the caller may see the orders of every technician.
    technician_id: UUID | None


def select_visible_orders(context: AuthContext) -> SelectOfScalar[ServiceOrder]:
    return _select_orders(_get_scope(context))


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
        was_assigned = exists().where(
            col(OrderAssignment.order_id) == ServiceOrder.id,
            col(OrderAssignment.technician_id) == context.user_id,
        )
        statement = statement.where(
            or_(ServiceOrder.technician_id == context.user_id, was_assigned)
        )
    return await _fetch_order(session, statement, order_id)


async def list_orders_as_json(
    session: AsyncSession, context: AuthContext, query: OrderQuery
) -> str:
    """Return the JSON of a `Page[OrderSummary]`."""
    conditions = await _build_conditions(session, context, query)
    orders, keyset = select_visible_orders(context), _KEYSETS[query.sort]
    summaries = select_json_text(orders, lambda: ORDER_SUMMARY_JSON)
    if query.search:
        page = await keyset.fetch_matching_page(
            session, summaries, orders.where(*conditions), query
        )
    else:
        page = await keyset.fetch_page(session, summaries.where(*conditions), query)
    return encode_page(*page)


async def count_orders(
    session: AsyncSession, context: AuthContext, query: OrderQuery
) -> OrderCount:
    conditions = await _build_conditions(session, context, query)
    orders = select_visible_orders(context).where(*conditions).subquery()
    return OrderCount(count=(await session.exec(select(func.count()).select_from(orders))).one())


async def get_order(session: AsyncSession, context: AuthContext, order_id: UUID) -> OrderDetail:
    statement = _select_detail(_get_scope(context))
    row = (await session.execute(statement, {"order_id": order_id})).first()
    if row is None:
        raise NotFoundError("Order", order_id)
    order = OrderDetail.model_validate_json(row.json_text)
    order.warranty_order_number = await _find_warranty_order_number(session, context, order)
    return order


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
    if attention == "stalled":
        return IS_STALLED
    if attention == "late":
        return and_(IS_UNFINISHED, col(ServiceOrder.due_at) < get_current_time())
    return and_(
        col(ServiceOrder.status).in_(ACTIVE_STATUSES), col(ServiceOrder.technician_id).is_(None)
    )


async def _fetch_order(
    session: AsyncSession, statement: SelectOfScalar[ServiceOrder], order_id: UUID
) -> ServiceOrder:
    order = (await session.exec(statement.where(ServiceOrder.id == order_id))).first()
    if order is None:
        raise NotFoundError("Order", order_id)
    return order


async def _find_warranty_order_number(
    session: AsyncSession, context: AuthContext, order: OrderDetail
) -> int | None:
    if order.warranty_order_id is None:
        return None
    statement = select_visible_orders(context).where(ServiceOrder.id == order.warranty_order_id)
    original_order = (await session.exec(statement)).first()
    return original_order.number if original_order else None


def _get_scope(context: AuthContext) -> _Scope:
    can_view_all = context.has_permission(Permission.VIEW_ALL_ORDERS)
    return _Scope(tuple(context.store_ids), None if can_view_all else context.user_id)


@lru_cache(_CACHED_SCOPE_COUNT)
def _select_orders(scope: _Scope) -> SelectOfScalar[ServiceOrder]:
    statement = select(ServiceOrder).where(col(ServiceOrder.store_id).in_(scope.store_ids))
    if scope.technician_id is None:
        return statement
    return statement.where(ServiceOrder.technician_id == scope.technician_id)


@lru_cache(_CACHED_SCOPE_COUNT)
def _select_detail(scope: _Scope) -> Select[*tuple[Any, ...]]:
    orders = _select_orders(scope).where(ServiceOrder.id == bindparam("order_id"))
    return orders.with_only_columns(DETAIL_JSON)


async def _build_conditions(
    session: AsyncSession, context: AuthContext, query: OrderQuery
) -> list[ColumnElement[bool]]:
    conditions = [
        await _match_order_term(session, context, term) for term in split_search_terms(query.search)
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


async def _match_order_term(
    session: AsyncSession, context: AuthContext, term: str
) -> ColumnElement[bool]:
    equipment_ids = select(Equipment.id).where(match_term(col(Equipment.search_text), term))
    return or_(
        await match_client_term(session, context, col(ServiceOrder.client_id), term),
        await match_selected_ids(session, col(ServiceOrder.equipment_id), equipment_ids),
        match_document_number(col(ServiceOrder.number), term),
    )
