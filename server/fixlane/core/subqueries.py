"""Subqueries in the forms that PostgreSQL runs quickly under a LIMIT."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    GenerativeSelect,
    SQLColumnExpression,
    Uuid,
    any_,
    false,
    func,
    literal,
    select,
    union_all,
)
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

MAX_INLINE_ID_COUNT = 1000


def select_by_id(value: SQLColumnExpression[Any], table: Any, record_id: Any) -> ColumnElement[Any]:
    """Unlike a join, a subquery runs only for the rows of the page, and is quick to plan."""
    return select(value).where(table.id == record_id).correlate_except(table).scalar_subquery()


async def match_selected_ids(
    session: AsyncSession,
    id_column: SQLColumnExpression[Any],
    id_statement: SelectOfScalar[UUID],
    read_first: ColumnElement[bool] | None = None,
) -> ColumnElement[bool]:
    """Return `id_column IN id_statement`, in a form that stays fast inside an `OR`.

    There, PostgreSQL uses an index for an array of values, but reads a subquery's whole result. So
    a few ids are sent as an array. With many, each row looks up its own id, and a page fills early.

    `read_first` selects rows that an index finds quickly. If they are many, no other row is read.
    """
    candidates: GenerativeSelect = id_statement
    if read_first is not None:
        candidates = union_all(id_statement.where(read_first), id_statement.where(~read_first))
    found_ids = candidates.limit(MAX_INLINE_ID_COUNT + 1).subquery().c[0]
    ids = await session.scalar(select(func.array_agg(found_ids))) or []
    if len(ids) <= MAX_INLINE_ID_COUNT:
        return id_column == any_(literal(ids, ARRAY(Uuid))) if ids else false()
    selected_id = id_statement.selected_columns[0]
    lookup = id_statement.where(selected_id == id_column).correlate_except(selected_id.table)
    return lookup.scalar_subquery().is_not(None)
