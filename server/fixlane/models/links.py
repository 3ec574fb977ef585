from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field, SQLModel

from fixlane.models.base import NullableTimestamp, Record, Timestamp, create_enum_type


class ClientLink(Record, table=True):
    """Opens one record's public page. The token is derived from `id` and is never stored."""

    __tablename__ = "client_link"
    __table_args__ = (
        CheckConstraint("(order_id IS NULL) <> (quote_id IS NULL)", name="one_record"),
        Index(
            "ix_client_link_active_order",
            "order_id",
            "includes_quotes",
            unique=True,
            postgresql_where=text("revoked_at IS NULL"),
        ),
        Index(
            "ix_client_link_active_quote",
            "quote_id",
            unique=True,
            postgresql_where=text("revoked_at IS NULL"),
        ),
    )

    order_id: UUID | None = Field(default=None, foreign_key="service_order.id")
    quote_id: UUID | None = Field(default=None, foreign_key="quote.id")
    # Whoever holds such a link can decide a quote, so only roles that edit quotes receive one.
    includes_quotes: bool
    created_at: Timestamp
    revoked_at: NullableTimestamp = None


class ReadyMailStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    CANCELLED = "cancelled"


class ReadyMail(SQLModel, table=True):
    """A "Your order is ready" mail. Its text holds a token, so it is built when it is sent."""

    __tablename__ = "ready_mail"
    __table_args__ = (
        CheckConstraint(
            "(status = 'pending') = (next_attempt_at IS NOT NULL)", name="pending_is_scheduled"
        ),
        Index("ix_ready_mail_next_attempt_at", "next_attempt_at"),
    )

    order_id: UUID = Field(foreign_key="service_order.id", primary_key=True)
    recipient: str
    status: ReadyMailStatus = Field(sa_type=create_enum_type(ReadyMailStatus))
    requested_by_id: UUID = Field(foreign_key="app_user.id")
    requested_at: Timestamp
    attempt_count: int = 0
    next_attempt_at: NullableTimestamp = None
    sent_at: NullableTimestamp = None
