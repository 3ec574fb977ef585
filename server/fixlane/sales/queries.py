from collections.abc import Sequence
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, any_, func
from sqlalchemy.orm import aliased
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.clients.queries import select_matching_client_ids
from fixlane.core.errors import NotFoundError
from fixlane.core.pagination import Keyset, Page
from fixlane.core.schema import NamedReference
from fixlane.core.search import is_document_number, split_search_terms
from fixlane.core.subqueries import match_selected_ids, select_by_id
from fixlane.finance.billing import Account
from fixlane.finance.queries import list_matching_entries
from fixlane.finance.schemas import CorrectionRead
from fixlane.models.clients import Client
from fixlane.models.companies import User
from fixlane.models.orders import OrderItem, ServiceOrder
from fixlane.models.sales import Sale, SaleItem
from fixlane.sales.schemas import SaleDetail, SaleItemRead, SaleQuery, SaleRead

_void = aliased(Sale)

_BY_NEWEST = Keyset(
    tuple[date, datetime, UUID],
    *(col(Sale.local_date), col(Sale.at), col(Sale.id)),
    is_descending=True,
)
_RELATED_COLUMNS = (
    select_by_id(col(Client.name), Client, Sale.client_id).label("client_name"),
    select_by_id(col(User.name), User, Sale.seller_id).label("seller_name"),
    select_by_id(col(ServiceOrder.number), ServiceOrder, Sale.order_id).label("order_number"),
    select(_void.id).where(_void.voided_sale_id == Sale.id).label("void_id"),
)


def select_visible_sales(context: AuthContext) -> SelectOfScalar[Sale]:
    statement = select(Sale).where(col(Sale.store_id).in_(context.store_ids))
    if context.has_permission(Permission.VIEW_ALL_SALES):
        return statement
    return statement.where(Sale.seller_id == context.user_id)


async def list_sales(
    session: AsyncSession, context: AuthContext, query: SaleQuery
) -> Page[SaleRead]:
    statement = _select_sale_reads(context).where(*await _build_conditions(session, context, query))
    rows, next_cursor = await _BY_NEWEST.fetch_page(session, statement, query)
    return Page(items=[_build_sale_read(row) for row in rows], next_cursor=next_cursor)


async def get_sale(session: AsyncSession, context: AuthContext, sale_id: UUID) -> SaleDetail:
    statement = _select_sale_reads(context).where(col(Sale.id) == sale_id)
    row = (await session.execute(statement)).first()
    if row is None:
        raise NotFoundError("Sale", sale_id)
    sale: Sale = row.Sale
    original_id = sale.voided_sale_id or sale.id

    items: Sequence[OrderItem | SaleItem]
    if sale.order_id is None:
        items = await list_counter_items(session, original_id)
    else:
        order_items = select(OrderItem).where(OrderItem.order_id == sale.order_id)
        items = (await session.exec(order_items.order_by(col(OrderItem.position)))).all()
    account = Account(sale.client_id, sale.order_id, original_id)
    return SaleDetail(
        **dict(_build_sale_read(row)),
        items=[SaleItemRead.model_validate(item) for item in items],
        void=await find_void(session, original_id),
        entries=await list_matching_entries(session, context, account.build_condition()),
    )


async def list_counter_items(session: AsyncSession, sale_id: UUID) -> list[SaleItem]:
    statement = select(SaleItem).where(SaleItem.sale_id == sale_id)
    return list(await session.exec(statement.order_by(col(SaleItem.position))))


async def find_void(session: AsyncSession, sale_id: UUID) -> CorrectionRead | None:
    statement = (
        select(Sale, User)
        .join(User, col(User.id) == Sale.created_by_id)
        .where(Sale.voided_sale_id == sale_id)
    )
    row = (await session.exec(statement)).first()
    if row is None:
        return None
    void, user = row
    return CorrectionRead(
        at=void.at, user=NamedReference.model_validate(user), reason=void.void_reason
    )


def _select_sale_reads(context: AuthContext) -> Select[*tuple[Any, ...]]:
    return select_visible_sales(context).add_columns(*_RELATED_COLUMNS)


def _build_sale_read(row: Row[*tuple[Any, ...]]) -> SaleRead:
    return SaleRead(
        **row.Sale.model_dump(include=set(SaleRead.model_fields)),
        client_name=row.client_name,
        seller_name=row.seller_name,
        order_number=row.order_number,
        is_voided=row.void_id is not None,
    )


async def _build_conditions(
    session: AsyncSession, context: AuthContext, query: SaleQuery
) -> list[ColumnElement[bool]]:
    conditions = [
        await _match_sale_term(session, context, term) for term in split_search_terms(query.search)
    ]
    if query.client_id:
        conditions.append(col(Sale.client_id) == query.client_id)
    if query.seller_id:
        conditions.append(col(Sale.seller_id) == query.seller_id)
    if query.date_from:
        conditions.append(col(Sale.local_date) >= query.date_from)
    if query.date_to:
        conditions.append(col(Sale.local_date) <= query.date_to)
    return conditions


async def _match_sale_term(
    session: AsyncSession, context: AuthContext, term: str
) -> ColumnElement[bool]:
    """A term of digits is a sale or order number. Any other term is part of a client's text."""
    if is_document_number(term):
        order_ids = select(ServiceOrder.id).where(
            col(ServiceOrder.store_id).in_(context.store_ids), ServiceOrder.number == int(term)
        )
        # Comparing with an array, unlike IN, lets PostgreSQL combine both indexes under the OR.
        order_id_array = func.array(order_ids.correlate(None).scalar_subquery())
        return or_(col(Sale.number) == int(term), col(Sale.order_id) == any_(order_id_array))
    client_ids = select_matching_client_ids(context, term)
    return await match_selected_ids(session, col(Sale.client_id), client_ids)
