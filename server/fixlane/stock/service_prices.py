"""The company's price list of services, which the item editor offers."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.core.edits import resolve_changes
from fixlane.core.errors import NotFoundError
from fixlane.core.events import EventKind, publish_event
from fixlane.core.pagination import NameKeyset, Page, PageQuery
from fixlane.core.search import build_search_text, match_search
from fixlane.core.uniqueness import flush_unique
from fixlane.models.stock import ServicePrice
from fixlane.stock.service_price_schemas import (
    ServicePriceCreate,
    ServicePriceEdit,
    ServicePriceRead,
)

_BY_NAME = NameKeyset(col(ServicePrice.search_text), col(ServicePrice.id))


def select_visible_service_prices(context: AuthContext) -> SelectOfScalar[ServicePrice]:
    return select(ServicePrice).where(ServicePrice.company_id == context.company_id)


async def list_service_prices(
    session: AsyncSession, context: AuthContext, query: PageQuery
) -> Page[ServicePriceRead]:
    statement = select_visible_service_prices(context).where(
        *match_search(col(ServicePrice.search_text), query.search)
    )
    rows, next_cursor = await _BY_NAME.fetch_search_page(session, statement, query)
    items = [ServicePriceRead.model_validate(row.ServicePrice) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def create_service_price(
    session: AsyncSession, context: AuthContext, body: ServicePriceCreate
) -> ServicePriceRead:
    context.require_permission(Permission.EDIT_PRODUCTS)
    price = ServicePrice(**body.model_dump(), company_id=context.company_id)
    return await _save_service_price(session, price, name_field="name")


async def edit_service_price(
    session: AsyncSession, context: AuthContext, service_id: UUID, edit: ServicePriceEdit
) -> ServicePriceRead:
    context.require_permission(Permission.EDIT_PRODUCTS)
    price = await _lock_service_price(session, context, service_id)
    price.sqlmodel_update(resolve_changes(edit, ServicePriceRead.model_validate(price)))
    return await _save_service_price(session, price, name_field="changes.name")


async def delete_service_price(
    session: AsyncSession, context: AuthContext, service_id: UUID
) -> None:
    context.require_permission(Permission.EDIT_PRODUCTS)
    await session.delete(await _lock_service_price(session, context, service_id))
    publish_event(session, EventKind.SERVICES, service_id)


async def _lock_service_price(
    session: AsyncSession, context: AuthContext, service_id: UUID
) -> ServicePrice:
    statement = select_visible_service_prices(context).where(ServicePrice.id == service_id)
    price = (await session.exec(statement.with_for_update())).first()
    if price is None:
        raise NotFoundError("Service", service_id)
    return price


async def _save_service_price(
    session: AsyncSession, price: ServicePrice, name_field: str
) -> ServicePriceRead:
    price.search_text = build_search_text([price.name])
    session.add(price)
    await flush_unique(session, {"uq_service_price_company_id_name": name_field})
    publish_event(session, EventKind.SERVICES, price.id)
    return ServicePriceRead.model_validate(price)
