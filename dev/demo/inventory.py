"""The service price list, recent receipts, a transfer, counts and the state of the inboxes."""

from decimal import Decimal
from uuid import UUID, uuid4

from sqlmodel import case, col, update

from dev.demo.state import DemoState, get_local_time
from fixlane.models.notifications import Notification
from fixlane.models.orders import OrderStatus, ServiceOrder
from fixlane.stock.count_schemas import CountLineCreate, CountSessionCreate
from fixlane.stock.count_service import submit_count
from fixlane.stock.queries import get_product
from fixlane.stock.schemas import MovementCreate
from fixlane.stock.service import create_movement
from fixlane.stock.service_price_schemas import ServicePriceCreate
from fixlane.stock.service_prices import create_service_price

PRICES_BY_SERVICE = {
    "Bench labor, per hour": 5000,
    "Battery replacement": 4000,
    "Data transfer": 4500,
    "Descaling and cleaning": 6500,
    "Diagnosis": 3500,
    "On-site visit": 7500,
    "Refrigerant recharge": 14000,
    "Screen replacement": 6000,
}
RECEIPTS_BY_SKU = {"PMP-045": 4, "SCR-I15": 3, "CAP-035": 6}
DIFFERENCES_BY_SKU = {"PMP-045": -1, "SCR-I15": 0, "CAP-035": 1, "SSD-1TB": 0, "HTR-DRY": 0}


async def load_inventory(demo: DemoState) -> None:
    await _load_service_prices(demo)
    await _transfer_stock(demo)
    for store in demo.stores:
        await _receive_stock(demo, store.id)
        await _count_stock(demo, store.id)
    await _backdate_assignments(demo)


async def _load_service_prices(demo: DemoState) -> None:
    context = demo.create_context("marta", demo.stores[0].id)
    for name, price_cents in PRICES_BY_SERVICE.items():
        service = ServicePriceCreate(id=uuid4(), name=name, price_cents=price_cents)
        await create_service_price(demo.session, context, service)


async def _transfer_stock(demo: DemoState) -> None:
    downtown, riverside = demo.stores
    transfer = MovementCreate(
        id=uuid4(),
        product_id=demo.products_by_sku["PMP-045"].id,
        kind="transfer",
        qty=Decimal(2),
        to_store_id=downtown.id,
        occurred_at=get_local_time(-3, 14),
    )
    await create_movement(demo.session, demo.create_context("marta", riverside.id), transfer)


async def _receive_stock(demo: DemoState, store_id: UUID) -> None:
    for sku, qty in RECEIPTS_BY_SKU.items():
        receipt = MovementCreate(
            id=uuid4(),
            product_id=demo.products_by_sku[sku].id,
            kind="receipt",
            qty=Decimal(qty),
            occurred_at=get_local_time(-8, 10),
        )
        await create_movement(demo.session, demo.create_context("marta", store_id), receipt)


async def _count_stock(demo: DemoState, store_id: UUID) -> None:
    context = demo.create_context("lena", store_id)
    lines = []
    for sku, difference in DIFFERENCES_BY_SKU.items():
        product = await get_product(demo.session, context, demo.products_by_sku[sku].id)
        qty = next(balance.qty for balance in product.balances if balance.store_id == store_id)
        counted = max(qty + difference, Decimal(0))
        lines.append(CountLineCreate(product_id=product.id, counted=counted))
    await submit_count(demo.session, context, CountSessionCreate(id=uuid4(), lines=lines))


async def _backdate_assignments(demo: DemoState) -> None:
    """Date each assignment notification at its order, and leave it unread only if that is open."""
    is_started = col(ServiceOrder.status) != OrderStatus.OPEN
    await demo.session.exec(
        update(Notification)
        .where(col(Notification.record_id) == ServiceOrder.id)
        .values(
            created_at=ServiceOrder.created_at,
            read_at=case((is_started, col(ServiceOrder.status_changed_at))),
        )
    )
