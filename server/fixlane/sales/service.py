"""Records sales, from a delivery or the counter, and voids them."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.clients.queries import check_referenced_client
from fixlane.companies.numbering import allocate_number
from fixlane.core.clock import get_current_time, get_local_date
from fixlane.core.errors import ConflictError, NotFoundError
from fixlane.core.events import EventKind, publish_event
from fixlane.finance.billing import Account, bill_sale, refund_account
from fixlane.finance.locks import lock_source
from fixlane.finance.schemas import CorrectionCreate
from fixlane.models.companies import User
from fixlane.models.orders import ServiceOrder
from fixlane.models.sales import Sale, SaleItem, SaleKind
from fixlane.models.stock import MovementKind, StockMovement
from fixlane.sales.daily_sales import insert_sale
from fixlane.sales.queries import find_void, get_sale, list_counter_items, select_visible_sales
from fixlane.sales.schemas import SaleCreate, SaleResult
from fixlane.stock.ledger import record_movements
from fixlane.stock.line_items import calculate_valid_total, check_item_products
from fixlane.stock.schemas import StockLevel


async def record_order_sale(
    session: AsyncSession, context: AuthContext, order: ServiceOrder, occurred_at: datetime
) -> None:
    """`order` must be locked. Its parts left the stock when they were reserved."""
    await _record_sale(
        session,
        context,
        seller_id=order.technician_id or order.created_by_id,
        occurred_at=occurred_at,
        kind=SaleKind.ORDER,
        order_id=order.id,
        client_id=order.client_id,
        total_cents=order.total_cents,
    )


async def create_counter_sale(
    session: AsyncSession, context: AuthContext, body: SaleCreate, sold_at: datetime
) -> SaleResult:
    context.require_permission(Permission.CREATE_SALES)
    if body.client_id is not None:
        await check_referenced_client(session, context, body.client_id)
    await check_item_products(session, context, body.items)

    sale = await _record_sale(
        session,
        context,
        seller_id=context.user_id,
        occurred_at=sold_at,
        id=body.id,
        kind=SaleKind.COUNTER,
        client_id=body.client_id,
        total_cents=calculate_valid_total(body.items),
    )
    items = [
        SaleItem(**item.model_dump(), sale_id=sale.id, position=index)
        for index, item in enumerate(body.items)
    ]
    session.add_all(items)
    stock_levels = await _move_parts(session, context, sale, items)
    return SaleResult(**dict(await get_sale(session, context, sale.id)), stock_levels=stock_levels)


async def void_sale(
    session: AsyncSession, context: AuthContext, sale_id: UUID, body: CorrectionCreate
) -> SaleResult:
    context.require_permission(Permission.EDIT_FINANCE)
    sale = (await session.exec(select_visible_sales(context).where(Sale.id == sale_id))).first()
    if sale is None:
        raise NotFoundError("Sale", sale_id)
    await lock_source(session, sale.order_id, sale.id)
    if sale.kind == SaleKind.VOID or await find_void(session, sale_id):
        detail = f"Sale {sale_id} is a void or is already voided."
        raise ConflictError("sale_voided", detail, await get_sale(session, context, sale_id))

    current_time = get_current_time()
    void = Sale(
        **sale.model_dump(
            include={"store_id", "number", "order_id", "client_id", "seller_id", "commission_pct"}
        ),
        kind=SaleKind.VOID,
        total_cents=-sale.total_cents,
        at=current_time,
        local_date=get_local_date(current_time, context.require_single_store().time_zone),
        voided_sale_id=sale.id,
        void_reason=body.reason,
        created_by_id=context.user_id,
    )
    await insert_sale(session, void)
    account = Account(sale.client_id, sale.order_id, sale.id)
    await refund_account(session, context, account, current_time)
    items = await list_counter_items(session, sale.id)
    stock_levels = await _move_parts(session, context, void, items)
    publish_event(session, EventKind.SALES, sale.id)
    return SaleResult(**dict(await get_sale(session, context, sale.id)), stock_levels=stock_levels)


async def _record_sale(
    session: AsyncSession,
    context: AuthContext,
    seller_id: UUID,
    occurred_at: datetime,
    **sale_fields: Any,
) -> Sale:
    """Number, date and bill a sale, at the seller's current commission rate."""
    store = context.require_single_store()
    rate_statement = select(col(User.commission_pct)).where(User.id == seller_id)
    sale = Sale(
        **sale_fields,
        store_id=store.id,
        seller_id=seller_id,
        commission_pct=(await session.exec(rate_statement)).one(),
        number=await allocate_number(session, store.id, "sale"),
        at=occurred_at,
        local_date=get_local_date(occurred_at, store.time_zone),
        created_by_id=context.user_id,
    )
    await insert_sale(session, sale)
    await bill_sale(session, context, sale)
    publish_event(session, EventKind.SALES, sale.id)
    return sale


async def _move_parts(
    session: AsyncSession, context: AuthContext, sale: Sale, items: Sequence[SaleItem]
) -> list[StockLevel]:
    """Deduct the parts of a sale, or return them for a void."""
    is_return = sale.kind == SaleKind.VOID
    movements = [
        StockMovement(
            product_id=item.product_id,
            store_id=sale.store_id,
            kind=MovementKind.RETURN if is_return else MovementKind.SALE,
            qty=item.qty if is_return else -item.qty,
            user_id=context.user_id,
            occurred_at=sale.at,
        )
        for item in items
        if item.product_id is not None
    ]
    return await record_movements(session, movements)
