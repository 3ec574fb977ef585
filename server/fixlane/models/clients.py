from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from fixlane.models.base import NameColumn, Record, Timestamp, create_search_index


class Client(Record, table=True):
    __table_args__ = (
        Index("ix_client_store_sort", "store_id", "search_text", "id"),
        # Orders the consolidated list, which spans several stores.
        Index("ix_client_all_sort", "search_text", "id"),
        create_search_index("client", "store_id"),
        # Finds a whole phone number or tax ID. Their trigrams are too common to find one quickly.
        Index(
            "ix_client_search_words",
            text("string_to_array(search_text, ' ')"),
            postgresql_using="gin",
        ),
    )

    store_id: UUID = Field(foreign_key="store.id")
    name: str
    tax_id: str | None = None
    phone: str | None = None
    email: str | None = None
    address: str | None = None
    search_text: NameColumn
    created_at: Timestamp


class Equipment(Record, table=True):
    __table_args__ = (create_search_index("equipment"),)

    client_id: UUID = Field(foreign_key="client.id", index=True)
    type: str
    brand: str
    model: str
    serial: str | None = None
    search_text: str
