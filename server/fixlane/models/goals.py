from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlmodel import Field

from fixlane.models.base import CentsColumn, Record


class Goal(Record, table=True):
    """A month's sales target: the store's, or one user's in that store."""

    __table_args__ = (
        UniqueConstraint("store_id", "month", "user_id", postgresql_nulls_not_distinct=True),
        CheckConstraint("target_cents > 0", name="target_positive"),
        CheckConstraint("EXTRACT(DAY FROM month) = 1", name="month_start"),
    )

    store_id: UUID = Field(foreign_key="store.id")
    user_id: UUID | None = Field(default=None, foreign_key="app_user.id")
    # The first day of the month.
    month: date
    target_cents: CentsColumn
