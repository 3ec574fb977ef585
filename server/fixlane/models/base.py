"""Column types and the base class that the tables share."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Enum, Index, Numeric, String
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

Timestamp = Annotated[datetime, Field(sa_type=DateTime(timezone=True))]
NullableTimestamp = Annotated[datetime | None, Field(sa_type=DateTime(timezone=True))]
CentsColumn = Annotated[int, Field(sa_type=BigInteger)]
QuantityColumn = Annotated[Decimal, Field(sa_type=Numeric(15, 3))]
# A `search_text` that starts with the normalized name, so it is also the alphabetical sort key.
# The collation matches the app's order, and lets a sort index find a prefix.
NameColumn = Annotated[str, Field(sa_type=String(collation="C"))]


class Record(SQLModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)


def create_enum_type(enum_class: type[StrEnum]) -> Any:
    """Store the enum's values as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def create_search_index(table_name: str, *scope_columns: str) -> Index:
    """Index the table's `search_text` column for `LIKE '%term%'`."""
    return Index(
        f"ix_{table_name}_search_text",
        *scope_columns,
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


def create_client_index(table_name: str, *list_columns: str) -> Index:
    """Index `client_id` with the columns that the table's list filters and sorts by.

    A search for a client's name then finds its page without reading the table.
    """
    return Index(
        f"ix_{table_name}_client_id",
        "client_id",
        postgresql_include=["id", "store_id", *list_columns],
    )
