from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field, SQLModel

from fixlane.models.base import QuantityColumn, Record, Timestamp


class CountSession(Record, table=True):
    """A submitted inventory count. An open one exists only on the phone."""

    __tablename__ = "count_session"
    __table_args__ = (Index("ix_count_session_newest", "store_id", "submitted_at", "id"),)

    store_id: UUID = Field(foreign_key="store.id")
    user_id: UUID = Field(foreign_key="app_user.id")
    submitted_at: Timestamp
    line_count: int
    # The number of lines that changed a balance.
    difference_count: int


class CountLine(SQLModel, table=True):
    __tablename__ = "count_line"
    __table_args__ = (CheckConstraint("counted >= 0", name="counted_not_negative"),)

    count_session_id: UUID = Field(foreign_key="count_session.id", primary_key=True)
    product_id: UUID = Field(foreign_key="product.id", primary_key=True)
    position: int
    counted: QuantityColumn
    # The balance at `counted_at`, from the movements known when the count was submitted.
    expected: QuantityColumn
    counted_at: Timestamp
    # True if a later count of the product was already stored, so this line changed nothing.
    is_superseded: bool
