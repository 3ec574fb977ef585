from collections.abc import Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, func
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.core.errors import InvalidFieldError, NotFoundError
from fixlane.core.json_rows import label_json_text, select_json_object, select_json_text
from fixlane.core.pagination import NameKeyset, Page
from fixlane.core.search import match_search
from fixlane.models.orders import ACTIVE_STATUSES, OrderItem, ServiceOrder
from fixlane.models.stock import Product, StockBalance
from fixlane.stock.barcodes import normalize_barcode
from fixlane.stock.schemas import ProductQuery, ProductRead, StoreBalance
from fixlane.stock.stocked_stores import match_low_stock

_BY_NAME = NameKeyset(col(Product.search_text), col(Product.id))
# The subquery lets a search scan only the sort index, and read the table for the page alone.
_PRODUCT_JSON = label_json_text(
    select_json_object(ProductRead, aliased(Product), Product.id, balances=func.json_build_array())
)
_SELECT_PRODUCT_IDS = select(Product.id).where(
    Product.company_id == bindparam("company_id"), Product.id == any_(bindparam("ids"))
)


def select_visible_products(context: AuthContext) -> SelectOfScalar[Product]:
    return select(Product).where(Product.company_id == context.company_id)


async def list_products(
    session: AsyncSession, context: AuthContext, query: ProductQuery
) -> Page[ProductRead]:
    matches = select_visible_products(context).where(*_build_conditions(query))
    if query.low_stock:
        matches = matches.where(await match_low_stock(session, context))
    rows, next_cursor = await _BY_NAME.fetch_search_page(
        session, select_json_text(matches, lambda: _PRODUCT_JSON), query
    )
    items = await _read_products(session, context, [row.json_text for row in rows])
    return Page(items=items, next_cursor=next_cursor)


async def get_product(session: AsyncSession, context: AuthContext, product_id: UUID) -> ProductRead:
    statement = select_visible_products(context).where(Product.id == product_id)
    product_json = await session.scalar(select_json_text(statement, lambda: _PRODUCT_JSON))
    if product_json is None:
        raise NotFoundError("Product", product_id)
    return (await _read_products(session, context, [product_json]))[0]


async def get_visible_product(
    session: AsyncSession, context: AuthContext, product_id: UUID
) -> Product:
    return await _fetch_product(session, select_visible_products(context), product_id)


async def lock_product(session: AsyncSession, context: AuthContext, product_id: UUID) -> Product:
    """FOR UPDATE conflicts with the foreign-key lock of a movement, so the two serialize."""
    statement = select_visible_products(context).with_for_update()
    return await _fetch_product(session, statement, product_id)


async def check_referenced_products(
    session: AsyncSession, context: AuthContext, product_ids_by_field: Mapping[str, UUID]
) -> None:
    """Check the products that a request body names. The keys are the JSON paths, for errors."""
    if not product_ids_by_field:
        return
    parameters = {"company_id": context.company_id, "ids": list(product_ids_by_field.values())}
    connection = await session.connection()
    known_ids = set(await connection.scalars(_SELECT_PRODUCT_IDS, parameters))
    for field, product_id in product_ids_by_field.items():
        if product_id not in known_ids:
            detail = f"{field} {product_id} is not a product of this company."
            raise InvalidFieldError(field, "unknown_reference", detail)


async def _fetch_product(
    session: AsyncSession, statement: SelectOfScalar[Product], product_id: UUID
) -> Product:
    product = (await session.exec(statement.where(Product.id == product_id))).first()
    if product is None:
        raise NotFoundError("Product", product_id)
    return product


def _build_conditions(query: ProductQuery) -> list[ColumnElement[bool]]:
    conditions = []
    if term_conditions := match_search(col(Product.search_text), query.search):
        conditions.append(or_(and_(*term_conditions), _match_barcode(query.search)))
    if query.barcode is not None:
        conditions.append(_match_barcode(query.barcode))
    return conditions


def _match_barcode(barcode: str) -> ColumnElement[bool]:
    return col(Product.barcode_key) == normalize_barcode(barcode)


async def _read_products(
    session: AsyncSession, context: AuthContext, json_texts: Sequence[str]
) -> list[ProductRead]:
    """Parse values of `_PRODUCT_JSON`, and add each product's balances."""
    products = {product.id: product for product in map(ProductRead.model_validate_json, json_texts)}
    product_ids = list(products)
    reserved_quantities = await _sum_reservations(session, context, product_ids)
    statement = (
        select(col(StockBalance.product_id), col(StockBalance.store_id), col(StockBalance.qty))
        .where(
            col(StockBalance.product_id).in_(product_ids),
            col(StockBalance.store_id).in_(context.accessible_store_ids),
        )
        .order_by(col(StockBalance.store_id))
    )
    for product_id, store_id, qty in await session.exec(statement):
        reserved_qty = reserved_quantities.get((product_id, store_id), Decimal(0))
        products[product_id].balances.append(
            StoreBalance(store_id=store_id, qty=qty, reserved_qty=reserved_qty)
        )
    return list(products.values())


async def _sum_reservations(
    session: AsyncSession, context: AuthContext, product_ids: Sequence[UUID]
) -> dict[tuple[UUID | None, UUID], Decimal]:
    """Return the reserved quantity by product id and store id."""
    statement = (
        select(col(OrderItem.product_id), col(ServiceOrder.store_id), func.sum(col(OrderItem.qty)))
        .join_from(OrderItem, ServiceOrder)
        .where(
            col(OrderItem.product_id).in_(product_ids),
            col(ServiceOrder.store_id).in_(context.accessible_store_ids),
            col(ServiceOrder.status).in_(ACTIVE_STATUSES),
        )
        .group_by(col(OrderItem.product_id), col(ServiceOrder.store_id))
    )
    rows = await session.exec(statement)
    return {(product_id, store_id): qty for product_id, store_id, qty in rows}
