from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.core.errors import InvalidFieldError, NotFoundError
from fixlane.core.pagination import Keyset, Page, PageQuery
from fixlane.core.schema import DocumentText
from fixlane.core.search import match_search
from fixlane.models.stock import Product, StockBalance
from fixlane.stock.schemas import ProductRead, StoreBalance

_BY_NAME = Keyset(tuple[DocumentText, UUID], col(Product.search_text), col(Product.id))


def select_visible_products(context: AuthContext) -> SelectOfScalar[Product]:
    return select(Product).where(Product.company_id == context.company_id)


async def list_products(
    session: AsyncSession, context: AuthContext, query: PageQuery
) -> Page[ProductRead]:
    statement = select_visible_products(context).where(
        *match_search(col(Product.search_text), query.search)
    )
    rows, next_cursor = await _BY_NAME.fetch_page(session, statement, query)
    items = await _attach_balances(session, context, [row.Product for row in rows])
    return Page(items=items, next_cursor=next_cursor)


async def get_product(session: AsyncSession, context: AuthContext, product_id: UUID) -> ProductRead:
    statement = select_visible_products(context).where(Product.id == product_id)
    product = (await session.exec(statement)).first()
    if product is None:
        raise NotFoundError("Product", product_id)
    return (await _attach_balances(session, context, [product]))[0]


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


async def _attach_balances(
    session: AsyncSession, context: AuthContext, products: Sequence[Product]
) -> list[ProductRead]:
    statement = select(
        col(StockBalance.product_id), col(StockBalance.store_id), col(StockBalance.qty)
    ).where(
        col(StockBalance.product_id).in_([product.id for product in products]),
        col(StockBalance.store_id).in_(context.accessible_store_ids),
    )
    balances: defaultdict[UUID, list[StoreBalance]] = defaultdict(list)
    for product_id, store_id, qty in await session.exec(statement):
        balances[product_id].append(StoreBalance(store_id=store_id, qty=qty))
    return [
        ProductRead(
            **product.model_dump(exclude={"company_id", "barcode_key", "search_text"}),
            balances=balances[product.id],
        )
        for product in products
    ]
