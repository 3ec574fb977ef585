from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, any_, func
from sqlalchemy.orm import aliased
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.clients.queries import match_client_term
from fixlane.core.errors import NotFoundError
from fixlane.core.json_rows import build_json_object, label_json_text, select_json_text
from fixlane.core.pagination import Keyset, Page
from fixlane.core.schema import NamedReference
from fixlane.core.search import is_document_number, split_search_terms
from fixlane.core.subqueries import select_by_id
from fixlane.finance.billing import Account
from fixlane.finance.queries import list_matching_entries
from fixlane.finance.schemas import CorrectionRead
from fixlane.models.clients import Client
from fixlane.models.companies import User
from fixlane.models.orders import OrderItem, ServiceOrder
from fixlane.models.sales import Sale, SaleItem
from fixlane.sales.schemas import SaleDetail, SaleItemRead, SaleQuery, SaleRead

_void = aliased(Sale)
_VOID_ID = select(_void.id).where(_void.voided_sale_id == Sale.id).scalar_subquery()

_BY_NEWEST = Keyset(
    tuple[date, datetime, UUID],
    *(col(Sale.local_date), col(Sale.at), col(Sale.id)),
    is_descending=True,
)
_SALE_JSON = label_json_text(
    build_json_object(
        SaleRead,
        Sale,
        client_name=select_by_id(col(Client.name), Client, Sale.client_id),
        seller_name=select_by_id(col(User.name), User, Sale.seller_id),
        order_number=select_by_id(col(ServiceOrder.number), ServiceOrder, Sale.order_id),
        # For EXISTS, PostgreSQL can choose to read every void first.
        is_voided=_VOID_ID.is_not(None),
    )
)


def select_visible_sales(context: AuthContext) -> SelectOfScalar[Sale]:
    statement = select(Sale).where(col(Sale.store_id).in_(context.store_ids))
    if context.has_permission(Permission.VIEW_ALL_SALES):
        return statement
    return statement.where(Sale.seller_id == context.user_id)


async def list_sales(
    session: AsyncSession, context: AuthContext, query: SaleQuery
) -> Page[SaleRead]:
    sales = select_visible_sales(context)
    matches = sales.where(*await _build_conditions(session, context, query))
    rows, next_cursor = await _BY_NEWEST.fetch_matching_page(
        session, select_json_text(sales, lambda: _SALE_JSON), matches, query
    )
    items = [SaleRead.model_validate_json(row.json_text) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_sale(session: AsyncSession, context: AuthContext, sale_id: UUID) -> SaleDetail:
    statement = select_visible_sales(context).where(Sale.id == sale_id)
    sale_json = await session.scalar(select_json_text(statement, lambda: _SALE_JSON))
    if sale_json is None:
        raise NotFoundError("Sale", sale_id)
    sale = SaleRead.model_validate_json(sale_json)
    original_id = sale.voided_sale_id or sale.id

    items: Sequence[OrderItem | SaleItem]
    if sale.order_id is None:
        items = await list_counter_items(session, original_id)
    else:
        order_items = select(OrderItem).where(OrderItem.order_id == sale.order_id)
        items = (await session.exec(order_items.order_by(col(OrderItem.position)))).all()
    account = Account(sale.client_id, sale.order_id, original_id)
    return SaleDetail(
        **dict(sale),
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
    return await match_client_term(session, context, col(Sale.client_id), term)
