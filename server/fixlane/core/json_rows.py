"""Reads a response schema from one JSON column, which is several times faster than ORM entities."""

from typing import Any

from pydantic import BaseModel
from sqlalchemy import ColumnElement, Label, SQLColumnExpression, Text, func, literal_column

from fixlane.core.subqueries import select_by_id


def build_json_object(
    schema: type[BaseModel], table: Any, **expressions: SQLColumnExpression[Any] | None
) -> ColumnElement[Any]:
    """Return the SQL for `schema` as a JSON object.

    Each field is its entry in `expressions`, else the column of `table` that has its name.
    """
    arguments = []
    for name, field in schema.model_fields.items():
        value = expressions[name] if name in expressions else getattr(table, name)
        arguments += [literal_column(f"'{field.alias}'"), value]
    return func.json_build_object(*arguments)


def select_json_object(schema: type[BaseModel], table: Any, record_id: Any) -> ColumnElement[Any]:
    return select_by_id(build_json_object(schema, table), table, record_id)


def label_json_text(json_object: ColumnElement[Any]) -> Label[str]:
    """The column `json_text`, for `model_validate_json`. As text, the driver leaves it unparsed."""
    return json_object.cast(Text).label("json_text")
