from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.core.errors import NotFoundError
from fixlane.core.pagination import CursorQuery, Keyset, Page
from fixlane.models.companies import User
from fixlane.models.counts import CountLine, CountSession
from fixlane.models.stock import Product
from fixlane.stock.count_schemas import CountLineRead, CountSessionDetail, CountSessionSummary

_NEWEST_FIRST = Keyset(
    tuple[datetime, UUID], col(CountSession.submitted_at), col(CountSession.id), is_descending=True
)


def select_visible_counts(context: AuthContext) -> SelectOfScalar[CountSession]:
    context.require_permission(Permission.COUNT_STOCK)
    return select(CountSession).where(col(CountSession.store_id).in_(context.store_ids))


async def list_counts(
    session: AsyncSession, context: AuthContext, query: CursorQuery
) -> Page[CountSessionSummary]:
    rows, next_cursor = await _NEWEST_FIRST.fetch_page(session, _select_summaries(context), query)
    return Page(items=[_build_summary(row) for row in rows], next_cursor=next_cursor)


async def get_count(
    session: AsyncSession, context: AuthContext, count_session_id: UUID
) -> CountSessionDetail:
    statement = _select_summaries(context).where(col(CountSession.id) == count_session_id)
    row = (await session.execute(statement)).first()
    if row is None:
        raise NotFoundError("Count session", count_session_id)
    lines = await _list_lines(session, count_session_id)
    return CountSessionDetail(**dict(_build_summary(row)), lines=lines)


async def _list_lines(session: AsyncSession, count_session_id: UUID) -> list[CountLineRead]:
    statement = (
        select(CountLine, Product.name, Product.sku)
        .join(Product)
        .where(CountLine.count_session_id == count_session_id)
        .order_by(col(CountLine.position))
    )
    return [
        CountLineRead(
            **line.model_dump(exclude={"count_session_id", "position"}), name=name, sku=sku
        )
        for line, name, sku in await session.exec(statement)
    ]


def _select_summaries(context: AuthContext) -> Select[*tuple[Any, ...]]:
    return (
        select_visible_counts(context)
        .add_columns(col(User.name).label("user_name"))
        .join(User, col(User.id) == CountSession.user_id)
    )


def _build_summary(row: Row[*tuple[Any, ...]]) -> CountSessionSummary:
    return CountSessionSummary(**row.CountSession.model_dump(), user_name=row.user_name)
