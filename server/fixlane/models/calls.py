from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from fixlane.models.base import Record, Timestamp, create_enum_type, create_search_index


class CallStatus(StrEnum):
    OPEN = "open"
    CONVERTED = "converted"
    CLOSED = "closed"


class ContactChannel(StrEnum):
    PHONE = "phone"
    MESSAGE = "message"
    VISIT = "visit"
    EMAIL = "email"


class Call(Record, table=True):
    """A client's request for service. `ServiceOrder.call_id` links a converted call's order."""

    __tablename__ = "service_call"
    __table_args__ = (
        Index("ix_service_call_newest", "store_id", "created_at", "id"),
        Index("ix_service_call_status", "store_id", "status", "created_at", "id"),
        # Orders the consolidated list, which spans several stores.
        Index("ix_service_call_all_newest", "created_at", "id"),
        create_search_index("service_call"),
    )

    store_id: UUID = Field(foreign_key="store.id")
    client_id: UUID = Field(foreign_key="client.id", index=True)
    subject: str
    status: CallStatus = Field(sa_type=create_enum_type(CallStatus))
    search_text: str
    created_at: Timestamp


class CallContact(Record, table=True):
    __tablename__ = "call_contact"

    call_id: UUID = Field(foreign_key="service_call.id", index=True)
    user_id: UUID = Field(foreign_key="app_user.id")
    channel: ContactChannel = Field(sa_type=create_enum_type(ContactChannel))
    note: str
    at: Timestamp
