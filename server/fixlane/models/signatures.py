from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from fixlane.models.base import Record, Timestamp, create_enum_type


class SignatureKind(StrEnum):
    INTAKE = "intake"
    DELIVERY = "delivery"
    CHECK_OUT = "check_out"


class Signature(Record, table=True):
    """Append-only: a signature is never edited or deleted."""

    __table_args__ = (
        CheckConstraint("order_id IS NOT NULL OR appointment_id IS NOT NULL", name="has_subject"),
        CheckConstraint("(order_id IS NULL) = (total_cents IS NULL)", name="order_has_total"),
    )

    store_id: UUID = Field(foreign_key="store.id")
    order_id: UUID | None = Field(default=None, foreign_key="service_order.id", index=True)
    appointment_id: UUID | None = Field(default=None, foreign_key="appointment.id", index=True)
    user_id: UUID = Field(foreign_key="app_user.id")
    kind: SignatureKind = Field(sa_type=create_enum_type(SignatureKind))
    signer_name: str
    # The order total that the phone showed to the signer.
    total_cents: int | None = Field(default=None, sa_type=BigInteger)
    width: int
    height: int
    strokes: list[list[list[int]]] = Field(sa_type=JSONB)
    signed_at: Timestamp
