"""Keyset pagination. A cursor is the sort key of the last row of the previous page."""

import json
from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Label, Row, Select, SQLColumnExpression, any_, func, literal, tuple_
from sqlalchemy.orm import Mapped
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.core.errors import InvalidFieldError
from fixlane.core.schema import DocumentText, OptionalShortText, Schema
from fixlane.core.search import build_search_text, match_prefix

ItemT = TypeVar("ItemT")
Statement = Select[*tuple[Any, ...]]
Rows = Sequence[Row[*tuple[Any, ...]]]

# A 200-character Hangul name is 1,800 bytes in NFKD, and Base64 adds a third. The rest is for the
# other fields of the sort key. A much higher limit would not fit a request line.
MAX_CURSOR_LENGTH = 5000


class CursorQuery(Schema):
    """The parameters of a list that has no search."""

    limit: int = Field(default=50, ge=1, le=500)
    cursor: str | None = Field(default=None, max_length=MAX_CURSOR_LENGTH)


class PageQuery(CursorQuery):
    search: OptionalShortText = ""


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_page(rows: Rows, next_cursor: str | None) -> str:
    """Return the JSON of a `Page` whose items are the first column of `rows`, already as JSON."""
    items = ",".join([row[0] for row in rows])
    return f'{{"items":[{items}],"nextCursor":{json.dumps(next_cursor)}}}'


class Keyset:
    """A total order over rows. `key_type` is the tuple type of `columns`; the last is unique."""

    def __init__(
        self, key_type: Any, *columns: SQLColumnExpression[Any], is_descending: bool = False
    ) -> None:
        self._key_adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(key_type)
        self._columns: list[Label[Any]] = [
            column.label(f"sort_key_{index}") for index, column in enumerate(columns)
        ]
        self._is_descending = is_descending

    async def fetch_page(
        self, session: AsyncSession, statement: Statement, query: CursorQuery
    ) -> tuple[Rows, str | None]:
        """Return the rows of one page and the next cursor. Each row ends with its sort key."""
        rows = await self._fetch_rows(session, statement, query.cursor, query.limit + 1)
        return self._split_page(rows, query.limit)

    async def fetch_matching_page(
        self, session: AsyncSession, statement: Statement, matches: Statement, query: CursorQuery
    ) -> tuple[Rows, str | None]:
        """Like `fetch_page`, for the rows of `statement` that `matches` selects.

        `matches` is sorted and cut to a page by itself. PostgreSQL can do that within an index,
        and then reads only the page's rows from the table.
        """
        page = self._limit_rows(matches, query.cursor, query.limit + 1)
        id_column = self._columns[-1].element
        page_ids = func.array(page.with_only_columns(id_column).correlate(None).scalar_subquery())
        return await self.fetch_page(session, statement.where(id_column == any_(page_ids)), query)

    async def _fetch_rows(
        self, session: AsyncSession, statement: Statement, cursor: str | None, row_count: int
    ) -> Rows:
        statement = self._limit_rows(statement.add_columns(*self._columns), cursor, row_count)
        # `exec` would reduce a one-entity statement to scalars and drop the sort key.
        return (await session.execute(statement)).all()

    def _limit_rows(self, statement: Statement, cursor: str | None, row_count: int) -> Statement:
        if cursor is not None:
            values = zip(self._decode_cursor(cursor), self._columns, strict=True)
            last_key = tuple_(*(literal(value, column.type) for value, column in values))
            key = tuple_(*self._columns)
            statement = statement.where(key < last_key if self._is_descending else key > last_key)
        ordering = [column.desc() if self._is_descending else column for column in self._columns]
        return statement.order_by(*ordering).limit(row_count)

    def _split_page(self, rows: Rows, limit: int) -> tuple[Rows, str | None]:
        """A row beyond `limit` shows that there is a next page."""
        if len(rows) <= limit:
            return rows, None
        last_row_key = tuple(rows[limit - 1][-len(self._columns) :])
        return rows[:limit], urlsafe_b64encode(self._key_adapter.dump_json(last_row_key)).decode()

    def _decode_cursor(self, cursor: str) -> list[Any]:
        try:
            key = self._key_adapter.validate_json(urlsafe_b64decode(cursor))
            # The driver converts to UTC too, where an overflow would be a server error.
            return [item.astimezone(UTC) if isinstance(item, datetime) else item for item in key]
        except (ValueError, OverflowError):
            detail = "cursor is not a nextCursor value of this list."
            raise InvalidFieldError("cursor", "invalid_cursor", detail) from None


class NameKeyset(Keyset):
    """Alphabetical order. In a search, the names that start with the search text come first."""

    def __init__(self, search_column: Mapped[str], id_column: Mapped[UUID]) -> None:
        super().__init__(tuple[DocumentText, UUID], search_column, id_column)
        self._search_column = search_column

    async def fetch_search_page(
        self, session: AsyncSession, statement: Statement, query: PageQuery
    ) -> tuple[Rows, str | None]:
        """Like `fetch_page`. `statement` already selects only the matches of `query.search`."""
        prefix = build_search_text([query.search])
        if not prefix:
            return await self.fetch_page(session, statement, query)
        has_prefix = match_prefix(self._search_column, prefix)
        cursor, row_count = query.cursor, query.limit + 1
        rows: Rows = []
        # Two statements, since one that sorts by `has_prefix` would have to read every match.
        if cursor is None or self._decode_cursor(cursor)[0].startswith(prefix):
            rows = await self._fetch_rows(session, statement.where(has_prefix), cursor, row_count)
            cursor = None
        if missing_count := row_count - len(rows):
            others = statement.where(~has_prefix)
            rows = [*rows, *await self._fetch_rows(session, others, cursor, missing_count)]
        return self._split_page(rows, query.limit)
