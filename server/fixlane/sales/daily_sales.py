"""Keeps the daily sums, so that a report's cost depends on its days and not on its sales."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.models.sales import DailySales, Sale, SaleKind

_KEY_NAMES = ("store_id", "local_date", "seller_id", "commission_pct")
_SUM_NAMES = ("revenue_cents", "ticket_cents", "sale_count")

_INSERT = insert(DailySales)
_ADD_TO_SUMS = _INSERT.on_conflict_do_update(
    index_elements=_KEY_NAMES,
    set_={name: getattr(DailySales, name) + _INSERT.excluded[name] for name in _SUM_NAMES},
)


def select_visible_daily_sales(context: AuthContext) -> SelectOfScalar[DailySales]:
    """Select the sums of exactly the sales of `select_visible_sales`."""
    statement = select(DailySales).where(col(DailySales.store_id).in_(context.store_ids))
    if context.has_permission(Permission.VIEW_ALL_SALES):
        return statement
    return statement.where(DailySales.seller_id == context.user_id)


async def insert_sale(session: AsyncSession, sale: Sale) -> None:
    """Store `sale` and add it to its day. Call it after the store counter and before balances."""
    session.add(sale)
    await session.flush()
    is_ticket = sale.kind != SaleKind.VOID
    row = {
        **sale.model_dump(include=set(_KEY_NAMES)),
        "revenue_cents": sale.total_cents,
        "ticket_cents": sale.total_cents if is_ticket else 0,
        "sale_count": int(is_ticket),
    }
    connection = await session.connection()
    await connection.execute(_ADD_TO_SUMS, row)
