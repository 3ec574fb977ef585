from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import insert, text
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


async def insert_json_rows(
    session: AsyncSession, model: type[SQLModel], rows: Sequence[Mapping[str, object]]
) -> None:
    """Insert many `rows` in one statement, without the cost of a model for each.

    The rows share their keys. Other columns get their SQL default, not the model's.
    """
    if not rows:
        return
    table_name, column_names = model.__tablename__, ", ".join(rows[0])
    statement = text(f"""
        INSERT INTO {table_name} ({column_names})
        SELECT {column_names} FROM json_populate_recordset(NULL::{table_name}, :rows)
    """)
    await (await session.connection()).execute(statement, {"rows": to_json(rows).decode()})
