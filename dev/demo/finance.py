"""Counter sales, payments, bills, goals and a deposit."""

from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from sqlmodel import col, select

from dev.demo.state import DemoState, get_local_time
from fixlane.analytics.goals import set_goal
from fixlane.analytics.schemas import GoalCreate
from fixlane.core.clock import get_current_time
from fixlane.core.periods import add_months, format_month
from fixlane.finance.schemas import CorrectionCreate, FinanceEntryCreate, SettlementCreate
from fixlane.finance.service import create_entry
from fixlane.finance.settlement_service import settle_entry
from fixlane.models.finance import EntryKind, FinanceEntry, PaymentMethod
from fixlane.models.orders import ItemKind, OrderStatus, ServiceOrder
from fixlane.orders.deposit_service import take_deposit
from fixlane.sales.schemas import SaleCreate
from fixlane.sales.service import create_counter_sale, void_sale
from fixlane.stock.line_items import LineItem

# Description, price in cents, and the SKU of a part sold with it.
COUNTER_SERVICES = [
    ("Screen protector, fitted", 2500, None),
    ("Data transfer", 4500, None),
    ("Hose cut to length", 500, "HSE-INL"),
    ("Laptop cleaning", 5500, None),
    ("Gasket fitting", 2000, "GSK-058"),
]

# Counterparty, description, amount in cents, first due day from today, installment count.
PAYABLES = [
    ("Fairhaven Properties", "Workshop rent", 540000, -26, 4),
    ("Apex Parts Supply", "Invoice 5521", 82000, 0, 1),
    ("Apex Parts Supply", "Invoice 5587", 126500, 8, 2),
    ("City Power", "Electricity", 21840, 3, 1),
    ("Benchmark Tools", "Rework station", 95000, -17, 3),
]

# The store's own goal has no user.
GOAL_TARGETS = {None: 700000, "diego": 300000, "lena": 300000, "sam": 120000}


async def load_finance(demo: DemoState) -> None:
    for store in demo.stores:
        await _load_counter_sales(demo, store.id)
        await _load_manual_entries(demo, store.id)
        await _load_settlements(demo, store.id)
        await _load_deposit(demo, store.id)
        await _load_goals(demo, store.id)


def _get_day(day_offset: int) -> date:
    return get_local_time(day_offset, 12).date()


def _build_settlement(demo: DemoState, amount_cents: int, at: date) -> SettlementCreate:
    method = demo.random.choice(list(PaymentMethod))
    return SettlementCreate(id=uuid4(), amount_cents=amount_cents, at=at, method=method)


def _list_client_ids(demo: DemoState, store_id: UUID) -> list[UUID]:
    return [client.id for client in demo.clients if client.store_id == store_id]


async def _load_counter_sales(demo: DemoState, store_id: UUID) -> None:
    for index, day_offset in enumerate([*range(-40, -7, 3), *range(-7, 1), 0, 0]):
        description, price_cents, sku = COUNTER_SERVICES[index % len(COUNTER_SERVICES)]
        items = [_build_item(description, price_cents)]
        if sku:
            product = demo.products_by_sku[sku]
            items.append(_build_item(product.name, product.price_cents, product.id))
        body = SaleCreate(
            id=uuid4(),
            client_id=demo.random.choice(
                [None, demo.random.choice(_list_client_ids(demo, store_id))]
            ),
            items=items,
        )
        sold_at = min(get_local_time(day_offset, 9 + index % 7), get_current_time())
        context = demo.create_context("marta" if index % 4 == 0 else "sam", store_id)
        sale = await create_counter_sale(demo.session, context, body, sold_at)
        if day_offset == -4 and store_id == demo.stores[-1].id:
            correction = CorrectionCreate(reason="Rung up twice")
            await void_sale(
                demo.session, demo.create_context("marta", store_id), sale.id, correction
            )


def _build_item(description: str, price_cents: int, product_id: UUID | None = None) -> LineItem:
    return LineItem(
        id=uuid4(),
        kind=ItemKind.PART if product_id else ItemKind.SERVICE,
        product_id=product_id,
        description=description,
        qty=Decimal(1),
        unit_price_cents=price_cents,
    )


async def _load_manual_entries(demo: DemoState, store_id: UUID) -> None:
    context = demo.create_context("marta", store_id)
    for counterparty, description, amount_cents, day_offset, installment_count in PAYABLES:
        payable = FinanceEntryCreate(
            id=uuid4(),
            kind=EntryKind.PAYABLE,
            counterparty=counterparty,
            description=description,
            amount_cents=amount_cents,
            due_date=_get_day(day_offset),
            installment_count=installment_count,
        )
        await create_entry(demo.session, context, payable)
    for index, client_id in enumerate(_list_client_ids(demo, store_id)[:3]):
        receivable = FinanceEntryCreate(
            id=uuid4(),
            kind=EntryKind.RECEIVABLE,
            client_id=client_id,
            description="Maintenance plan",
            amount_cents=60000 * (index + 1),
            due_date=_get_day(2 + index * 5),
            installment_count=3,
        )
        await create_entry(demo.session, context, receivable)


async def _load_settlements(demo: DemoState, store_id: UUID) -> None:
    """Settle what is due, except some of the last three weeks' receivables and today's entries."""
    context, today = demo.create_context("marta", store_id), _get_day(0)
    statement = (
        select(FinanceEntry)
        .where(
            FinanceEntry.store_id == store_id,
            FinanceEntry.due_date <= today,
            col(FinanceEntry.voided_at).is_(None),
        )
        .order_by(col(FinanceEntry.due_date), col(FinanceEntry.created_at))
    )
    for index, entry in enumerate((await demo.session.exec(statement)).all()):
        is_payable = entry.kind == EntryKind.PAYABLE
        is_recent = entry.due_date > today - timedelta(weeks=3)
        is_late_client = is_recent and not is_payable and entry.client_id and index % 7 == 0
        is_partial = is_late_client or (is_payable and entry.due_date == today)
        if (is_late_client and index % 2) or (entry.due_date == today and entry.order_id):
            continue
        amount_cents = entry.remaining_cents // 2 if is_partial else entry.remaining_cents
        settlement = _build_settlement(demo, amount_cents, entry.due_date)
        await settle_entry(demo.session, context, entry.id, settlement)


async def _load_deposit(demo: DemoState, store_id: UUID) -> None:
    statement = select(ServiceOrder).where(
        ServiceOrder.store_id == store_id,
        col(ServiceOrder.status).in_([OrderStatus.AWAITING_PART, OrderStatus.IN_REPAIR]),
    )
    order = (await demo.session.exec(statement.order_by(col(ServiceOrder.number)))).first()
    if order is not None:
        deposit = _build_settlement(demo, 5000, _get_day(0))
        await take_deposit(demo.session, demo.create_context("marta", store_id), order.id, deposit)


async def _load_goals(demo: DemoState, store_id: UUID) -> None:
    for month_offset in (-1, 0):
        for first_name, target_cents in GOAL_TARGETS.items():
            goal = GoalCreate(
                id=uuid4(),
                user_id=demo.users[first_name].id if first_name else None,
                month=format_month(add_months(_get_day(0), month_offset)),
                target_cents=target_cents,
            )
            await set_goal(demo.session, demo.create_context("marta", store_id), goal)
