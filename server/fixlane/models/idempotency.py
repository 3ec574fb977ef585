from uuid import UUID

from sqlmodel import Field, SQLModel

from fixlane.models.base import Timestamp


class IdempotencyKey(SQLModel, table=True):
    __tablename__ = "idempotency_key"

    user_id: UUID = Field(foreign_key="app_user.id", primary_key=True)
    key: str = Field(primary_key=True)
    request_hash: str
    created_at: Timestamp
    # Null only inside the transaction that inserted the row.
    response_status: int | None = None
    response_body: bytes | None = None
