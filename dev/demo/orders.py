"""Two months of orders: the older ones delivered, the recent ones at every stage."""

from datetime import datetime, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID, uuid4

from dev.demo.state import DemoState, get_local_time
from fixlane.clients.schemas import EquipmentCreate
from fixlane.core.clock import get_current_time
from fixlane.models.orders import ItemKind, OrderStatus, Priority
from fixlane.orders.report_service import lock_report, save_report
from fixlane.orders.schemas import OrderCreate, OrderDetail, ReportLock, ReportUpdate, StatusChange
from fixlane.orders.service import create_order
from fixlane.orders.status_service import change_status
from fixlane.stock.line_items import LineItem


class Repair(NamedTuple):
    equipment_type: str
    brand: str
    model: str
    fault: str
    labor_cents: int
    part_sku: str


REPAIRS = [
    Repair("Washer", "Bosch", "Serie 6", "Does not drain, error E18", 10000, "PMP-045"),
    Repair("Phone", "Apple", "iPhone 15", "Cracked screen", 6000, "SCR-I15"),
    Repair("Refrigerator", "LG", "InstaView", "Not cooling", 14000, "CMP-RLY"),
    Repair("Espresso machine", "Gaggia", "Classic", "Leaks at the boiler", 12000, "GSK-058"),
    Repair("Laptop", "Lenovo", "ThinkPad T14", "No power", 9000, "USB-T14"),
    Repair("Phone", "Samsung", "Galaxy S23", "Battery lasts two hours", 4000, "BAT-S23"),
    Repair("Dryer", "Whirlpool", "WED5000", "Runs but does not heat", 9500, "HTR-DRY"),
    Repair("Air conditioner", "Daikin", "FTX12", "Outdoor fan will not start", 13000, "CAP-035"),
    Repair("Laptop", "Dell", "XPS 13", "Does not boot", 7500, "SSD-1TB"),
]

DELIVERED_PATH = [OrderStatus.IN_REPAIR, OrderStatus.READY, OrderStatus.DELIVERED]
RECENT_PATHS = [
    [OrderStatus.IN_REPAIR],
    DELIVERED_PATH,
    [OrderStatus.IN_REPAIR, OrderStatus.AWAITING_PART],
    DELIVERED_PATH,
    [OrderStatus.IN_REPAIR, OrderStatus.READY],
    [],
    DELIVERED_PATH,
]
RECENT_DAY_COUNT = 6


async def load_orders(demo: DemoState) -> None:
    equipment_ids: dict[tuple[UUID, Repair], UUID] = {}
    for day_offset in range(-60, 1):
        is_recent = day_offset > -RECENT_DAY_COUNT
        for index in range(5 if is_recent else demo.random.randint(1, 3)):
            opened_at = min(
                get_local_time(day_offset, 8.5 + index * 1.25),
                get_current_time() - timedelta(minutes=200 - index * 20),
            )
            order_index = len(demo.orders)
            if is_recent:
                path = RECENT_PATHS[order_index % len(RECENT_PATHS)]
            else:
                path = [OrderStatus.CANCELLED] if order_index % 23 == 9 else DELIVERED_PATH
            due_at = get_local_time(day_offset + demo.random.randint(3, 7), 17)
            technician = ["diego", "lena"][order_index % 2] if path or index % 2 else None
            order = await _open_order(demo, equipment_ids, technician, opened_at, due_at)
            demo.orders.append(await _advance_order(demo, order, technician or "marta", path))


async def _open_order(
    demo: DemoState,
    equipment_ids: dict[tuple[UUID, Repair], UUID],
    technician: str | None,
    opened_at: datetime,
    due_at: datetime,
) -> OrderDetail:
    client, repair = demo.random.choice(demo.clients), demo.random.choice(REPAIRS)
    product = demo.products_by_sku[repair.part_sku]
    known_equipment_id = equipment_ids.get((client.id, repair))
    new_equipment = EquipmentCreate(
        id=uuid4(),
        type=repair.equipment_type,
        brand=repair.brand,
        model=repair.model,
        serial=f"{repair.brand[:2].upper()}{demo.random.randint(100, 999)}-{len(demo.orders):05}",
    )
    body = OrderCreate(
        id=uuid4(),
        client_id=client.id,
        equipment_id=known_equipment_id,
        equipment=None if known_equipment_id else new_equipment,
        fault=repair.fault,
        priority=demo.random.choices(list(Priority), weights=[2, 6, 2, 1])[0],
        technician_id=demo.users[technician].id if technician else None,
        due_at=due_at,
        items=[
            LineItem(
                id=uuid4(),
                kind=ItemKind.SERVICE,
                description="Diagnosis and repair",
                qty=Decimal(1),
                unit_price_cents=repair.labor_cents,
            ),
            LineItem(
                id=uuid4(),
                kind=ItemKind.PART,
                product_id=product.id,
                description=product.name,
                qty=Decimal(1),
                unit_price_cents=product.price_cents,
            ),
        ],
        occurred_at=opened_at,
    )
    order = await create_order(demo.session, demo.create_context("sam", client.store_id), body)
    equipment_ids[client.id, repair] = order.equipment_id
    return order


async def _advance_order(
    demo: DemoState, order: OrderDetail, technician: str, path: list[OrderStatus]
) -> OrderDetail:
    context = demo.create_context(technician, order.store_id)
    for step, status in enumerate(path, start=1):
        occurred_at = order.created_at + timedelta(minutes=35 * step)
        if status == OrderStatus.READY:
            text = f"Confirmed the fault. Fitted: {order.items[-1].description}. Tested, no errors."
            update = ReportUpdate(text=text, expected_text="", occurred_at=occurred_at)
            await save_report(demo.session, context, order.id, update)
            lock = ReportLock(expected_text=text, occurred_at=occurred_at)
            await lock_report(demo.session, context, order.id, lock)
        change = StatusChange(
            status=status,
            expected_status=order.status,
            expected_total_cents=order.total_cents,
            occurred_at=occurred_at,
        )
        order = await change_status(demo.session, context, order.id, change)
    return order
