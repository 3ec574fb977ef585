from uuid import UUID, uuid4

from sqlmodel import Field

from fixlane.models.base import Record, Timestamp


class Photo(Record, table=True):
    order_id: UUID = Field(foreign_key="service_order.id", index=True)
    store_id: UUID = Field(foreign_key="store.id")
    user_id: UUID = Field(foreign_key="app_user.id")
    # Chosen by the server, so that no request can name the file of another photo.
    file_id: UUID = Field(default_factory=uuid4, unique=True)
    caption: str | None = None
    width: int
    height: int
    taken_at: Timestamp
