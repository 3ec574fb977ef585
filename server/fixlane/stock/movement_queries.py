"""The movement history of a product."""

from datetime import datetime
from uuid import UUID

from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.core.pagination import CursorQuery, Keyset, Page
from fixlane.core.schema import NamedReference
from fixlane.models.companies import Store, User
from fixlane.models.orders import ServiceOrder
from fixlane.models.stock import StockMovement
from fixlane.stock.queries import get_visible_product
from fixlane.stock.schemas import MovementRead

_NEWEST_FIRST = Keyset(
    tuple[datetime, UUID], col(StockMovement.occurred_at), col(StockMovement.id), is_descending=True
)


def select_visible_movements(context: AuthContext) -> SelectOfScalar[StockMovement]:
    return select(StockMovement).where(col(StockMovement.store_id).in_(context.store_ids))


async def list_movements(
    session: AsyncSession, context: AuthContext, product_id: UUID, query: CursorQuery
) -> Page[MovementRead]:
    await get_visible_product(session, context, product_id)
    is_visible_order = col(ServiceOrder.id) == StockMovement.order_id
    if not context.has_permission(Permission.VIEW_ALL_ORDERS):
        is_visible_order = and_(is_visible_order, ServiceOrder.technician_id == context.user_id)
    statement = (
        select_visible_movements(context)
        .add_columns(
            col(User.name).label("user_name"),
            col(ServiceOrder.id).label("order_id"),
            col(ServiceOrder.number).label("order_number"),
            col(Store.name).label("other_store_name"),
        )
        .join(User, col(User.id) == StockMovement.user_id)
        .outerjoin(ServiceOrder, is_visible_order)
        .outerjoin(Store, col(Store.id) == StockMovement.other_store_id)
        .where(col(StockMovement.product_id) == product_id)
    )
    rows, next_cursor = await _NEWEST_FIRST.fetch_page(session, statement, query)
    items = [
        MovementRead(
            **row.StockMovement.model_dump(include=set(MovementRead.model_fields) - {"order_id"}),
            user=NamedReference(id=row.StockMovement.user_id, name=row.user_name),
            order_id=row.order_id,
            order_number=row.order_number,
            other_store_name=row.other_store_name,
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
