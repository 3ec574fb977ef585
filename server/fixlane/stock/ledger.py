"""The only code that changes a stock balance."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.core.events import EventKind, publish_event
from fixlane.models.stock import Product, StockBalance, StockMovement
from fixlane.stock.schemas import StockLevel


async def record_movements(
    session: AsyncSession, movements: Sequence[StockMovement]
) -> list[StockLevel]:
    """Append `movements` and return the balances that they leave.

    Call it once per transaction, with every movement: it locks the balances in primary-key order,
    and a second call could take them in another order and deadlock.
    """
    if not movements:
        return []
    deltas: defaultdict[tuple[UUID, UUID], Decimal] = defaultdict(Decimal)
    for movement in movements:
        deltas[movement.product_id, movement.store_id] += movement.qty
        publish_event(session, EventKind.PRODUCTS, movement.product_id)
    session.add_all(movements)

    new_balances = insert(StockBalance).values(
        [
            {"product_id": product_id, "store_id": store_id, "qty": delta}
            for (product_id, store_id), delta in sorted(deltas.items())
        ]
    )
    balances = (
        new_balances.on_conflict_do_update(
            index_elements=["product_id", "store_id"],
            set_={"qty": StockBalance.qty + new_balances.excluded.qty},
        )
        .returning(col(StockBalance.product_id), col(StockBalance.store_id), col(StockBalance.qty))
        .cte()
    )
    statement = select(Product, balances.c.store_id, balances.c.qty).join(
        balances, balances.c.product_id == Product.id
    )
    return [
        StockLevel(
            product_id=product.id,
            store_id=store_id,
            name=product.name,
            qty=qty,
            min_qty=product.min_qty,
            low_stock=qty <= product.min_qty,
        )
        for product, store_id, qty in await session.exec(statement)
    ]
