"""Keyset pagination. A cursor is the sort key of the last row of the previous page."""

import json
from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from sqlalchemy import Label, Row, Select, SQLColumnExpression, literal, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.core.errors import InvalidFieldError
from fixlane.core.schema import OptionalShortText, Schema

ItemT = TypeVar("ItemT")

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


def encode_page(item_json_texts: Iterable[str], next_cursor: str | None) -> str:
    """Return the JSON of a `Page` whose items are already JSON, without building their models."""
    return f'{{"items":[{",".join(item_json_texts)}],"nextCursor":{json.dumps(next_cursor)}}}'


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
        self, session: AsyncSession, statement: Select[*tuple[Any, ...]], query: CursorQuery
    ) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
        """Return the rows of one page and the next cursor. Each row ends with its sort key."""
        if query.cursor is not None:
            key, last_key = tuple_(*self._columns), tuple_(*self._decode_cursor(query.cursor))
            statement = statement.where(key < last_key if self._is_descending else key > last_key)
        ordering = [column.desc() if self._is_descending else column for column in self._columns]
        statement = statement.add_columns(*self._columns).order_by(*ordering)
        # `exec` would reduce a one-entity statement to scalars and drop the sort key.
        rows = (await session.execute(statement.limit(query.limit + 1))).all()
        if len(rows) <= query.limit:
            return rows, None
        last_row_key = tuple(rows[query.limit - 1][-len(self._columns) :])
        cursor = urlsafe_b64encode(self._key_adapter.dump_json(last_row_key)).decode()
        return rows[: query.limit], cursor

    def _decode_cursor(self, cursor: str) -> list[SQLColumnExpression[Any]]:
        try:
            key = self._key_adapter.validate_json(urlsafe_b64decode(cursor))
            # The driver converts to UTC too, where an overflow would be a server error.
            values = [item.astimezone(UTC) if isinstance(item, datetime) else item for item in key]
        except (ValueError, OverflowError):
            detail = "cursor is not a nextCursor value of this list."
            raise InvalidFieldError("cursor", "invalid_cursor", detail) from None
        return [
            literal(value, column.type) for value, column in zip(values, self._columns, strict=True)
        ]
