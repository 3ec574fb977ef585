"""Random sequences of stock operations, dated out of order as offline phones send them."""

import asyncio
from collections import defaultdict
from datetime import timedelta
from decimal import Decimal

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    consumes,
    invariant,
    rule,
    run_state_machine_as_test,
)
from sqlmodel import col, func, select

from fixlane.core.clock import get_current_time
from fixlane.models.stock import StockBalance, StockMovement
from tests.factories import change_status, create_product
from tests.stock.factories import receive_stock, reserve_stock, submit_count, transfer_stock
from tests.support import read_json

MIN_QTY = 3
STORE_INDEXES = st.sampled_from([0, 1])
QUANTITIES = st.integers(1, 8000).map(lambda thousandths: Decimal(thousandths) / 1000)
# Few distinct values, so that equal times are frequent.
MINUTES = st.integers(0, 8)


class BalanceModel:
    """The rule itself: the latest count plus the movements that occurred after it."""

    def __init__(self):
        self.events = []

    def add_movement(self, minute, qty):
        self.events.append((minute, False, qty))

    def add_count(self, minute, counted):
        self.events.append((minute, True, counted))

    def calculate_qty(self):
        balance = 0
        # The sort is stable, so equal times stay in arrival order.
        for _, is_count, qty in sorted(self.events, key=lambda event: event[0]):
            balance = qty if is_count else balance + qty
        return balance


class StockMachine(RuleBasedStateMachine):
    orders = Bundle("orders")

    def __init__(self, event_loop, callers):
        super().__init__()
        self.event_loop = event_loop
        self.callers = callers
        self.start_time = get_current_time() - timedelta(hours=1)
        self.product = self.run_coroutine(create_product(callers[0], minQty=MIN_QTY))
        self.models = defaultdict(BalanceModel)

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.event_loop).result(timeout=30)

    def format_time(self, minute):
        return (self.start_time + timedelta(minutes=minute)).isoformat()

    def get_caller(self, order):
        return self.callers[0].select_store(order["storeId"])

    def model_return(self, order, minute):
        self.models[order["storeId"]].add_movement(minute, get_item_qty(order))

    @rule(target=orders, store_index=STORE_INDEXES, qty=QUANTITIES, minute=MINUTES)
    def reserve_part(self, store_index, qty, minute):
        caller = self.callers[store_index]
        self.models[caller.store_id].add_movement(minute, -qty)
        return self.run_coroutine(
            reserve_stock(caller, self.product, float(qty), occurredAt=self.format_time(minute))
        )

    @rule(target=orders, order=consumes(orders), qty=QUANTITIES, minute=MINUTES)
    def change_quantity(self, order, qty, minute):
        self.models[order["storeId"]].add_movement(minute, get_item_qty(order) - qty)
        edit = {
            "changes": {"qty": float(qty)},
            "expected": {"qty": order["items"][0]["qty"]},
            "occurredAt": self.format_time(minute),
        }
        request = self.get_caller(order).patch(get_item_path(order), edit)
        return read_json(self.run_coroutine(request))

    @rule(order=consumes(orders), minute=MINUTES)
    def remove_part(self, order, minute):
        self.model_return(order, minute)
        params = {"occurredAt": self.format_time(minute)}
        request = self.get_caller(order).delete(get_item_path(order), params=params)
        read_json(self.run_coroutine(request))

    @rule(order=consumes(orders), minute=MINUTES)
    def cancel_order(self, order, minute):
        self.model_return(order, minute)
        caller = self.get_caller(order)
        self.run_coroutine(
            change_status(caller, order, "cancelled", occurredAt=self.format_time(minute))
        )

    @rule(store_index=STORE_INDEXES, qty=QUANTITIES, minute=MINUTES)
    def receive_product(self, store_index, qty, minute):
        caller = self.callers[store_index]
        self.models[caller.store_id].add_movement(minute, qty)
        self.run_coroutine(
            receive_stock(caller, self.product, float(qty), occurredAt=self.format_time(minute))
        )

    @rule(store_index=STORE_INDEXES, qty=QUANTITIES, minute=MINUTES)
    def transfer_product(self, store_index, qty, minute):
        caller, to_store_id = self.callers[store_index], self.callers[1 - store_index].store_id
        self.models[caller.store_id].add_movement(minute, -qty)
        self.models[to_store_id].add_movement(minute, qty)
        occurred_at = self.format_time(minute)
        self.run_coroutine(
            transfer_stock(caller, self.product, float(qty), to_store_id, occurredAt=occurred_at)
        )

    @rule(store_index=STORE_INDEXES, counted=st.just(Decimal(0)) | QUANTITIES, minute=MINUTES)
    def count_product(self, store_index, counted, minute):
        caller = self.callers[store_index]
        self.models[caller.store_id].add_count(minute, counted)
        self.run_coroutine(
            submit_count(caller, self.product, float(counted), self.format_time(minute))
        )

    @invariant()
    def check_balances(self):
        rows = self.run_coroutine(self.fetch_balances())
        assert {str(balance.store_id) for balance, _ in rows} == set(self.models)
        for balance, movement_sum in rows:
            assert balance.qty == movement_sum
            assert balance.qty == self.models[str(balance.store_id)].calculate_qty()
            assert (balance.alert_opened_at is not None) == (balance.qty <= MIN_QTY)

    async def fetch_balances(self):
        movement_sum = select(func.sum(StockMovement.qty)).where(
            StockMovement.product_id == StockBalance.product_id,
            StockMovement.store_id == StockBalance.store_id,
        )
        statement = select(StockBalance, movement_sum.scalar_subquery()).where(
            col(StockBalance.product_id) == self.product["id"]
        )
        async with self.callers[0].app.state.session_factory() as session:
            return (await session.exec(statement)).all()


def get_item_qty(order):
    return Decimal(str(order["items"][0]["qty"]))


def get_item_path(order):
    return f"/orders/{order['id']}/items/{order['items'][0]['id']}"


async def test_balances_match_movements_and_model(company, owner):
    event_loop = asyncio.get_running_loop()
    callers = [owner, owner.select_store(company.second_store.id)]
    machine_settings = settings(
        max_examples=25,
        stateful_step_count=25,
        deadline=None,
        database=None,
        suppress_health_check=[HealthCheck.too_slow],
    )

    # Hypothesis is synchronous, and the connection pool belongs to this event loop.
    await asyncio.to_thread(
        run_state_machine_as_test,
        lambda: StockMachine(event_loop, callers),
        settings=machine_settings,
    )
