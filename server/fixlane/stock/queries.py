from collections import defaultdict
from collections.abc import Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.core.errors import InvalidFieldError, NotFoundError
from fixlane.core.pagination import Keyset, Page
from fixlane.core.schema import DocumentText
from fixlane.core.search import match_search
from fixlane.models.orders import ACTIVE_STATUSES, OrderItem, ServiceOrder
from fixlane.models.stock import Product, StockBalance
from fixlane.stock.barcodes import normalize_barcode
from fixlane.stock.schemas import ProductQuery, ProductRead, StoreBalance
from fixlane.stock.stocked_stores import match_low_stock

_BY_NAME = Keyset(tuple[DocumentText, UUID], col(Product.search_text), col(Product.id))


def select_visible_products(context: AuthContext) -> SelectOfScalar[Product]:
    return select(Product).where(Product.company_id == context.company_id)


async def list_products(
    session: AsyncSession, context: AuthContext, query: ProductQuery
) -> Page[ProductRead]:
    statement = select_visible_products(context).where(*_build_conditions(query))
    if query.low_stock:
        statement = statement.where(await match_low_stock(session, context))
    rows, next_cursor = await _BY_NAME.fetch_page(session, statement, query)
    items = await _attach_balances(session, context, [row.Product for row in rows])
    return Page(items=items, next_cursor=next_cursor)


async def get_product(session: AsyncSession, context: AuthContext, product_id: UUID) -> ProductRead:
    product = await get_visible_product(session, context, product_id)
    return (await _attach_balances(session, context, [product]))[0]


async def get_visible_product(
    session: AsyncSession, context: AuthContext, product_id: UUID
) -> Product:
    return await _fetch_product(session, select_visible_products(context), product_id)


async def lock_product(session: AsyncSession, context: AuthContext, product_id: UUID) -> Product:
    """FOR UPDATE conflicts with the foreign-key lock of a movement, so the two serialize."""
    statement = select_visible_products(context).with_for_update()
    return await _fetch_product(session, statement, product_id)


async def get_referenced_products(
    session: AsyncSession, context: AuthContext, product_ids_by_field: Mapping[str, UUID]
) -> dict[UUID, Product]:
    """Load the products that a request body names. The keys are the JSON paths, for errors."""
    if not product_ids_by_field:
        return {}
    statement = select_visible_products(context).where(
        col(Product.id).in_(set(product_ids_by_field.values()))
    )
    products = {product.id: product for product in await session.exec(statement)}
    for field, product_id in product_ids_by_field.items():
        if product_id not in products:
            detail = f"{field} {product_id} is not a product of this company."
            raise InvalidFieldError(field, "unknown_reference", detail)
    return products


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


async def _attach_balances(
    session: AsyncSession, context: AuthContext, products: Sequence[Product]
) -> list[ProductRead]:
    product_ids = [product.id for product in products]
    reserved_quantities = await _sum_reservations(session, context, product_ids)
    statement = (
        select(col(StockBalance.product_id), col(StockBalance.store_id), col(StockBalance.qty))
        .where(
            col(StockBalance.product_id).in_(product_ids),
            col(StockBalance.store_id).in_(context.accessible_store_ids),
        )
        .order_by(col(StockBalance.store_id))
    )
    balances: defaultdict[UUID, list[StoreBalance]] = defaultdict(list)
    for product_id, store_id, qty in await session.exec(statement):
        reserved_qty = reserved_quantities.get((product_id, store_id), Decimal(0))
        balances[product_id].append(
            StoreBalance(store_id=store_id, qty=qty, reserved_qty=reserved_qty)
        )
    return [
        ProductRead(
            **product.model_dump(include=set(ProductRead.model_fields)),
            balances=balances[product.id],
        )
        for product in products
    ]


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
