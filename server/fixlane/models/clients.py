from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from fixlane.models.base import Record, Timestamp, create_search_index


class Client(Record, table=True):
    __table_args__ = (
        Index("ix_client_store_sort", "store_id", "search_text", "id"),
        create_search_index("client"),
    )

    store_id: UUID = Field(foreign_key="store.id")
    name: str
    tax_id: str | None = None
    phone: str | None = None
    email: str | None = None
    address: str | None = None
    # Starts with the normalized name, so it is also the alphabetical sort key.
    search_text: str
    created_at: Timestamp


class Equipment(Record, table=True):
    __table_args__ = (create_search_index("equipment"),)

    client_id: UUID = Field(foreign_key="client.id", index=True)
    type: str
    brand: str
    model: str
    serial: str | None = None
    search_text: str
