from sqlmodel import Field, SQLModel

from fixlane.models.base import Timestamp


class RateLimitCounter(SQLModel, table=True):
    """The requests that one caller made in the current window. `core.rate_limit` writes it."""

    __tablename__ = "rate_limit_counter"

    key: str = Field(primary_key=True)
    request_count: int
    expires_at: Timestamp
