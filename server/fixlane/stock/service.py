from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.core.clock import resolve_occurred_at
from fixlane.core.events import EventKind, publish_event
from fixlane.core.search import build_search_text
from fixlane.models.stock import MovementKind, Product, StockMovement
from fixlane.stock.barcodes import normalize_barcode
from fixlane.stock.ledger import record_movements
from fixlane.stock.queries import get_referenced_products
from fixlane.stock.schemas import MovementCreate, ProductCreate, ProductRead, StockResult


def build_product_search_text(name: str, sku: str, barcode: str | None) -> str:
    return build_search_text([name], [sku, barcode])


async def create_product(
    session: AsyncSession, context: AuthContext, body: ProductCreate
) -> ProductRead:
    context.require_permission(Permission.EDIT_PRODUCTS)
    session.add(
        Product(
            **body.model_dump(),
            company_id=context.company_id,
            barcode_key=body.barcode and normalize_barcode(body.barcode),
            search_text=build_product_search_text(body.name, body.sku, body.barcode),
        )
    )
    await session.flush()
    publish_event(session, EventKind.PRODUCTS, body.id)
    return ProductRead(**body.model_dump(), balances=[])


async def create_movement(
    session: AsyncSession, context: AuthContext, body: MovementCreate
) -> StockResult:
    context.require_permission(Permission.EDIT_PRODUCTS)
    await get_referenced_products(session, context, {"productId": body.product_id})
    movement = StockMovement(
        id=body.id,
        product_id=body.product_id,
        store_id=context.require_single_store().id,
        kind=MovementKind.RECEIPT,
        qty=body.qty,
        user_id=context.user_id,
        occurred_at=resolve_occurred_at(body.occurred_at),
    )
    return StockResult(stock_levels=await record_movements(session, [movement]))
