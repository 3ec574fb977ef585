from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import text
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession


async def insert_rows(
    session: AsyncSession, model: type[SQLModel], rows: Sequence[Mapping[str, object]]
) -> None:
    """Insert `rows` in one statement. They share their keys, and other columns get SQL defaults."""
    if not rows:
        return
    table_name, column_names = model.__tablename__, ", ".join(rows[0])
    statement = text(f"""
        INSERT INTO {table_name} ({column_names})
        SELECT {column_names} FROM json_populate_recordset(NULL::{table_name}, :rows)
    """)
    await (await session.connection()).execute(statement, {"rows": to_json(rows).decode()})
