"""Creates and edits products, and receives and transfers their stock."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.core.clock import resolve_occurred_at
from fixlane.core.edits import resolve_changes
from fixlane.core.errors import InvalidFieldError
from fixlane.core.events import EventKind, publish_event
from fixlane.core.search import build_search_text
from fixlane.core.uniqueness import flush_unique
from fixlane.models.stock import MovementKind, Product, StockMovement
from fixlane.stock.alerts import close_alerts
from fixlane.stock.barcodes import normalize_barcode
from fixlane.stock.ledger import record_movements
from fixlane.stock.queries import check_referenced_products, get_product, lock_product
from fixlane.stock.schemas import (
    MovementCreate,
    ProductCreate,
    ProductEdit,
    ProductRead,
    StockResult,
)
from fixlane.stock.stocked_stores import recompute_stocked_stores


def build_product_search_text(name: str, sku: str, barcode: str | None) -> str:
    return build_search_text([name], [sku, barcode])


async def create_product(
    session: AsyncSession, context: AuthContext, body: ProductCreate
) -> ProductRead:
    context.require_permission(Permission.EDIT_PRODUCTS)
    await _save_product(session, Product(**body.model_dump(), company_id=context.company_id))
    return ProductRead(**body.model_dump(), balances=[])


async def edit_product(
    session: AsyncSession, context: AuthContext, product_id: UUID, edit: ProductEdit
) -> ProductRead:
    context.require_permission(Permission.EDIT_PRODUCTS)
    product = await lock_product(session, context, product_id)
    current = await get_product(session, context, product_id)
    changes = resolve_changes(edit, current)
    product.sqlmodel_update(changes)
    await _save_product(session, product, field_prefix="changes.")
    if "min_qty" in changes:
        await close_alerts(session, [product_id])
        await recompute_stocked_stores(session, [product_id])
    return current.model_copy(update=changes)


async def create_movement(
    session: AsyncSession, context: AuthContext, body: MovementCreate
) -> StockResult:
    context.require_permission(Permission.EDIT_PRODUCTS)
    await check_referenced_products(session, context, {"productId": body.product_id})
    movement = StockMovement(
        id=body.id,
        product_id=body.product_id,
        store_id=context.require_single_store().id,
        other_store_id=body.to_store_id,
        kind=MovementKind(body.kind),
        qty=-body.qty if body.kind == "transfer" else body.qty,
        user_id=context.user_id,
        occurred_at=resolve_occurred_at(body.occurred_at),
    )
    movements = [movement]
    if body.to_store_id is not None:
        _check_destination(context, body.to_store_id)
        movements.append(_build_incoming_transfer(movement, body.to_store_id))
    return StockResult(stock_levels=await record_movements(session, movements))


async def _save_product(session: AsyncSession, product: Product, field_prefix: str = "") -> None:
    product.barcode_key = product.barcode and normalize_barcode(product.barcode)
    product.search_text = build_product_search_text(product.name, product.sku, product.barcode)
    session.add(product)
    fields_by_constraint = {
        "uq_product_company_id_sku": f"{field_prefix}sku",
        "uq_product_company_id_barcode_key": f"{field_prefix}barcode",
    }
    await flush_unique(session, fields_by_constraint)
    publish_event(session, EventKind.PRODUCTS, product.id)


def _check_destination(context: AuthContext, to_store_id: UUID) -> None:
    if to_store_id not in context.accessible_store_ids:
        detail = f"toStoreId {to_store_id} is not one of the caller's stores."
        raise InvalidFieldError("toStoreId", "unknown_reference", detail)
    if to_store_id == context.require_single_store().id:
        detail = f"toStoreId {to_store_id} is the source store."
        raise InvalidFieldError("toStoreId", "same_store", detail)


def _build_incoming_transfer(outgoing: StockMovement, to_store_id: UUID) -> StockMovement:
    return StockMovement(
        product_id=outgoing.product_id,
        store_id=to_store_id,
        other_store_id=outgoing.store_id,
        kind=MovementKind.TRANSFER,
        qty=-outgoing.qty,
        user_id=outgoing.user_id,
        occurred_at=outgoing.occurred_at,
    )
