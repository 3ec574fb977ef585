"""Row locks. The order is always: the service order or counter sale, then its entries."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.core.errors import NotFoundError
from fixlane.finance.queries import select_visible_entries
from fixlane.models.finance import FinanceEntry
from fixlane.models.orders import ServiceOrder
from fixlane.models.sales import Sale


async def lock_source(session: AsyncSession, order_id: UUID | None, sale_id: UUID | None) -> None:
    """Serialize the writes that change the entries of one order or one counter sale."""
    if order_id is not None:
        statement = select(ServiceOrder.id).where(ServiceOrder.id == order_id)
    elif sale_id is not None:
        statement = select(Sale.id).where(Sale.id == sale_id)
    else:
        return
    await session.exec(statement.with_for_update(key_share=True))


async def lock_entry(session: AsyncSession, context: AuthContext, entry_id: UUID) -> FinanceEntry:
    """Lock the entry's source and then the entry, and return its state under those locks."""
    statement = select_visible_entries(context).where(FinanceEntry.id == entry_id)
    entry = (await session.exec(statement)).first()
    if entry is None:
        raise NotFoundError("Finance entry", entry_id)
    await lock_source(session, entry.order_id, entry.sale_id)
    await session.refresh(entry, with_for_update={"key_share": True})
    return entry
