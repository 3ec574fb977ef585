"""Keeps `Product.stocked_store_ids`, so that finding low stock needs no join with the balances."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, text
from sqlmodel import and_, col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.models.companies import Store
from fixlane.models.stock import Product, StockBalance
from fixlane.stock.balances import LockedBalance

# It changes one element, so that a concurrent movement in another store is not overwritten.
_SET_STORE = text("""
    UPDATE product
    SET stocked_store_ids = array_remove(stocked_store_ids, :store_id) || CAST(:added_ids AS uuid[])
    WHERE id = :product_id
""")


async def match_low_stock(session: AsyncSession, context: AuthContext) -> ColumnElement[bool]:
    """Match a product that is low in any store of the request. One with no balance there is low."""
    store_count = await session.scalar(
        select(func.count()).where(Store.company_id == context.company_id)
    )
    return and_(
        ~col(Product.stocked_store_ids).contains(context.store_ids),
        # Redundant, but it lets an index skip the products that every store has in stock.
        func.cardinality(Product.stocked_store_ids) < store_count,
    )


async def update_stocked_stores(session: AsyncSession, balances: Sequence[LockedBalance]) -> None:
    """Call with the `balances` that crossed `min_qty`. Products are locked in primary-key order."""
    rows = [
        {
            "product_id": balance.product_id,
            "store_id": balance.store_id,
            "added_ids": [] if balance.is_low else [balance.store_id],
        }
        for balance in sorted(balances, key=lambda balance: balance.product_id)
    ]
    if rows:
        connection = await session.connection()
        await connection.execute(_SET_STORE, rows)


async def recompute_stocked_stores(session: AsyncSession, product_ids: Collection[UUID]) -> None:
    """Call when `min_qty` changes, with the products locked FOR UPDATE."""
    store_ids = select(StockBalance.store_id).where(
        StockBalance.product_id == Product.id, StockBalance.qty > Product.min_qty
    )
    await session.exec(
        update(Product)
        .where(col(Product.id).in_(product_ids))
        .values(stocked_store_ids=func.array(store_ids.scalar_subquery()))
        .execution_options(synchronize_session=False)
    )
