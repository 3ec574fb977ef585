from collections.abc import Sequence

from sqlalchemy import insert
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession


async def insert_rows(session: AsyncSession, rows: Sequence[SQLModel]) -> None:
    """Insert `rows` of one table at half the cost of `add_all`. A later change is not saved."""
    if not rows:
        return
    # A row can refer to a record that the session has not written yet.
    await session.flush()
    connection = await session.connection()
    await connection.execute(insert(type(rows[0])), [row.model_dump() for row in rows])
