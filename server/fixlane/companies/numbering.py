from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.models.companies import StoreCounter

_INCREMENT_COUNTER = (
    insert(StoreCounter)
    .on_conflict_do_update(
        index_elements=["store_id", "name"], set_={"value": StoreCounter.value + 1}
    )
    .returning(col(StoreCounter.value))
)


async def allocate_number(session: AsyncSession, store_id: UUID, counter_name: str) -> int:
    """Return the store's next document number.

    The counter is a row, not a sequence: it stays locked until the commit and is restored by a
    rollback, so the numbers have no duplicate and no gap.
    """
    first_row = {"store_id": store_id, "name": counter_name, "value": 1}
    connection = await session.connection()
    return (await connection.scalars(_INCREMENT_COUNTER, first_row)).one()
