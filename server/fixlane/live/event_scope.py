"""How the events of one kind are routed, and checked against a caller's scope."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select
from sqlalchemy.orm import Mapped
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.core.errors import ForbiddenError
from fixlane.models.base import Record

MAX_TRACKED_COUNT = 2000

AnySelect = Select[*tuple[Any, ...]]
TopicColumn = ColumnElement[Any] | Mapped[Any]


@dataclass(frozen=True)
class EventScope:
    model: type[Record]
    select_visible: Callable[[AuthContext], AnySelect]
    # The topics of an event besides its record's id: usually the id of the record's company.
    topic_columns: tuple[TopicColumn, ...]
    # The visible records that a reassignment or a deletion can take from a caller, if any.
    select_tracked: Callable[[AuthContext], AnySelect | None] = lambda _context: None

    async def load_visible_ids(
        self, session: AsyncSession, context: AuthContext, record_ids: list[UUID]
    ) -> set[UUID]:
        try:
            statement = self.select_visible(context)
        except ForbiddenError:
            return set()
        return await self._load_ids(session, statement.where(col(self.model.id).in_(record_ids)))

    async def load_tracked_ids(self, session: AsyncSession, context: AuthContext) -> set[UUID]:
        statement = self.select_tracked(context)
        if statement is None:
            return set()
        return await self._load_ids(session, statement.limit(MAX_TRACKED_COUNT))

    async def _load_ids(self, session: AsyncSession, statement: AnySelect) -> set[UUID]:
        return set(await session.scalars(statement.with_only_columns(col(self.model.id))))
