"""20 phones write through two servers while processes, connections and responses fail.

The checks read whole tables, so no other test may share the run: use `pytest -m faults`.
"""

from collections import Counter

import pytest
from sqlalchemy import text

pytestmark = pytest.mark.faults


@pytest.fixture
def fetch_rows(app, simulation):
    async def execute_query(query):
        async with app.state.engine.connect() as connection:
            return [tuple(row) for row in await connection.execute(text(query))]

    return execute_query


@pytest.mark.parametrize(
    "fault",
    ["killed processes", "disconnected", "cut connections", "status 503", "dropped", "abandoned"],
)
def test_fault_occurred(simulation, fault):
    assert simulation.counts[fault] > 0


def test_no_request_gets_500(simulation):
    """The phone retries a 503 without limit, but rejects a mutation after five 500s."""
    assert simulation.counts["status 500"] == 0


@pytest.mark.parametrize(
    "table",
    ["client", "order_item", "time_entry", "count_session", "sale_item", "quote", "settlement"],
)
async def test_stored_records_are_those_acknowledged(simulation, fetch_rows, table):
    rows = await fetch_rows(f"SELECT id::text FROM {table}")

    assert {record_id for (record_id,) in rows} == simulation.journal.ids[table]


async def test_orders_have_acknowledged_number(simulation, fetch_rows):
    rows = await fetch_rows("SELECT id::text, number FROM service_order")

    assert dict(rows) == simulation.journal.order_numbers


async def test_orders_have_acknowledged_status(simulation, fetch_rows):
    rows = await fetch_rows("SELECT id::text, status FROM service_order")

    assert dict(rows) == simulation.journal.order_statuses


async def test_each_order_write_is_applied_once(simulation, fetch_rows):
    rows = await fetch_rows("SELECT order_id::text, count(*) FROM order_activity GROUP BY 1")

    assert dict(rows) == simulation.journal.order_write_counts


async def test_each_delivery_has_one_sale_and_one_receivable(simulation, fetch_rows):
    rows = await fetch_rows("""
        SELECT sale.order_id::text FROM sale JOIN finance_entry entry USING (order_id)
        WHERE entry.amount_cents = sale.total_cents
    """)

    statuses = simulation.journal.order_statuses
    delivered_ids = [order_id for order_id in statuses if statuses[order_id] == "delivered"]
    assert Counter(order_id for (order_id,) in rows) == Counter(delivered_ids)


@pytest.mark.parametrize("table", ["service_order", "quote", "sale"])
async def test_numbers_have_no_gap_or_duplicate(fetch_rows, table):
    rows = await fetch_rows(
        f"SELECT array_agg(number ORDER BY number) FROM {table} GROUP BY store_id"
    )

    assert [numbers == list(range(1, len(numbers) + 1)) for (numbers,) in rows] == [True, True]


async def test_balances_equal_sum_of_movements(fetch_rows):
    balances = await fetch_rows("SELECT product_id, store_id, qty FROM stock_balance")
    sums = await fetch_rows(
        "SELECT product_id, store_id, sum(qty) FROM stock_movement GROUP BY 1, 2"
    )

    assert sorted(balances) == sorted(sums)


async def test_balances_equal_sum_of_acknowledged_writes(simulation, fetch_rows):
    rows = await fetch_rows("SELECT product_id::text, store_id::text, qty FROM stock_balance")

    differences = {
        product_id
        for product_id, store_id, qty in rows
        if qty != simulation.journal.balances[product_id, store_id]
    }
    assert differences == {simulation.counted_product_id}


async def test_no_entry_is_overpaid(fetch_rows):
    rows = await fetch_rows("""
        SELECT entry.id FROM finance_entry entry
        LEFT JOIN settlement ON settlement.entry_id = entry.id
        GROUP BY entry.id
        HAVING coalesce(sum(settlement.amount_cents), 0) <> entry.paid_cents
            OR entry.paid_cents > entry.amount_cents
    """)

    assert rows == []
