"""Reads a response schema from one JSON column, which is several times faster than ORM entities."""

from collections.abc import Callable
from datetime import datetime
from decimal import Decimal
from typing import Any

from pydantic import BaseModel
from sqlalchemy import (
    ColumnElement,
    Label,
    Select,
    SQLColumnExpression,
    Text,
    cast,
    func,
    literal_column,
)

from fixlane.core.subqueries import select_by_id

_TIMESTAMP_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'""", Text)


def build_json_object(
    schema: type[BaseModel], table: Any, **expressions: SQLColumnExpression[Any] | None
) -> ColumnElement[Any]:
    """Return the SQL for `schema` as a JSON object.

    Each field is its entry in `expressions`, else the column of `table` that has its name.
    """
    arguments = []
    for name, field in schema.model_fields.items():
        value = expressions[name] if name in expressions else getattr(table, name)
        if field.annotation in (datetime, datetime | None):
            value = _format_timestamp(value)
        elif field.annotation is Decimal:
            # Pydantic would read a JSON number as a float.
            value = cast(value, Text)
        arguments += [literal_column(f"'{field.alias}'"), value]
    return func.json_build_object(*arguments)


def select_json_object(
    schema: type[BaseModel], table: Any, record_id: Any, **expressions: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    return select_by_id(build_json_object(schema, table, **expressions), table, record_id)


def label_json_text(json_object: ColumnElement[Any]) -> Label[str]:
    """Return the column `json_text`. As text, the driver leaves it unparsed."""
    return json_object.cast(Text).label("json_text")


def select_json_text(
    records: Select[*tuple[Any, ...]], get_column: Callable[[], Label[str]]
) -> Select[*tuple[Any, ...]]:
    """Select one column of `records`. `get_column` is a lambda that returns a module constant.

    SQLAlchemy identifies a lambda by its code, where it would traverse the whole JSON expression
    for each request's cache key. Code compares equal across files, so the constant's name must be
    unique in the package.
    """
    # The annotations of `with_only_columns` leave out lambdas.
    return records.with_only_columns(get_column)  # type: ignore[call-overload, no-any-return]


def _format_timestamp(timestamp: Any) -> ColumnElement[str]:
    """Match Pydantic's format: a `Z` suffix, and six decimals or none. The connection is in UTC."""
    formatted = func.to_char(timestamp, _TIMESTAMP_FORMAT)
    return func.replace(formatted, literal_column("'.000000'"), literal_column("''"))
