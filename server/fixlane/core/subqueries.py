"""Conditions on the ids that a search of another table finds."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

MAX_INLINE_ID_COUNT = 300


async def match_selected_ids(
    session: AsyncSession, id_column: Mapped[UUID], id_statement: SelectOfScalar[UUID]
) -> ColumnElement[bool]:
    """Return `id_column IN id_statement`, in a form that stays fast inside an `OR`.

    There, PostgreSQL uses an index for a list of values but tests a subquery against every row. So
    a few ids are inlined. Many ids stay a subquery, since the scan then fills a page early.
    """
    ids = (await session.exec(id_statement.limit(MAX_INLINE_ID_COUNT + 1))).all()
    return id_column.in_(ids if len(ids) <= MAX_INLINE_ID_COUNT else id_statement)
