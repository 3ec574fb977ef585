"""The ledger's bulk statements on `stock_balance`. Each takes any number of rows."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel import update
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.models.stock import StockBalance
from fixlane.stock.schemas import StockLevel

# Array parameters keep this one prepared statement, whatever the row count.
_ADD_TO_BALANCES = text("""
    WITH balance AS (
        INSERT INTO stock_balance (product_id, store_id, qty)
        SELECT * FROM unnest(
            CAST(:product_ids AS uuid[]), CAST(:store_ids AS uuid[]), CAST(:deltas AS numeric[])
        ) AS delta (product_id, store_id, qty)
        ORDER BY product_id, store_id
        ON CONFLICT (product_id, store_id) DO UPDATE SET qty = stock_balance.qty + excluded.qty
        RETURNING product_id, store_id, qty, counted_at, alert_opened_at
    )
    SELECT balance.*, product.name, product.min_qty
    FROM balance JOIN product ON product.id = balance.product_id
""")


class BalanceKey(NamedTuple):
    product_id: UUID
    store_id: UUID


@dataclass
class LockedBalance:
    """A `stock_balance` row that this transaction has locked, with its product's fields."""

    product_id: UUID
    store_id: UUID
    qty: Decimal
    counted_at: datetime | None
    alert_opened_at: datetime | None
    name: str
    min_qty: Decimal
    # True if a field differs from the stored row.
    is_modified: bool = False

    @property
    def is_low(self) -> bool:
        return self.qty <= self.min_qty

    def build_level(self) -> StockLevel:
        return StockLevel(
            product_id=self.product_id,
            store_id=self.store_id,
            name=self.name,
            qty=self.qty,
            min_qty=self.min_qty,
            low_stock=self.is_low,
        )


async def add_to_balances(
    session: AsyncSession, deltas: Mapping[BalanceKey, Decimal]
) -> dict[BalanceKey, LockedBalance]:
    """Create or lock each balance in primary-key order, add its delta and return it."""
    parameters = {
        "product_ids": [key.product_id for key in deltas],
        "store_ids": [key.store_id for key in deltas],
        "deltas": list(deltas.values()),
    }
    connection = await session.connection()
    rows = await connection.execute(_ADD_TO_BALANCES, parameters)
    return {BalanceKey(row.product_id, row.store_id): LockedBalance(**row._mapping) for row in rows}


async def save_balances(session: AsyncSession, balances: Sequence[LockedBalance]) -> None:
    if not balances:
        return
    rows = [
        {name: getattr(balance, name) for name in StockBalance.model_fields} for balance in balances
    ]
    await session.exec(update(StockBalance), params=rows)
