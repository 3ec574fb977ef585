from datetime import datetime
from uuid import UUID

from pydantic import Field

from fixlane.clients.schemas import ClientRead
from fixlane.core.pagination import PageQuery
from fixlane.core.schema import Instant, LongText, NamedReference, QueuedWrite, Schema, ShortText
from fixlane.models.calls import CallStatus, ContactChannel


class CallCreate(QueuedWrite):
    id: UUID
    client_id: UUID
    subject: ShortText
    # `channel` and `note` become the call's first contact.
    channel: ContactChannel
    note: LongText | None = None


class CallContactCreate(Schema):
    id: UUID
    channel: ContactChannel
    note: LongText
    at: Instant | None = None


class CallQuery(PageQuery):
    status: list[CallStatus] = Field(default_factory=list, max_length=len(CallStatus))
    client_id: UUID | None = None


class CallSummary(Schema):
    id: UUID
    store_id: UUID
    client_id: UUID
    client: ClientRead
    subject: str
    status: CallStatus
    channel: ContactChannel
    contact_count: int
    last_contact_at: datetime
    order_id: UUID | None
    order_number: int | None
    created_at: datetime


class CallContactRead(Schema):
    id: UUID
    call_id: UUID
    channel: ContactChannel
    note: str
    at: datetime
    user: NamedReference


class CallQuote(Schema):
    id: UUID
    number: int
    total_cents: int


class CallDetail(CallSummary):
    contacts: list[CallContactRead]
    quotes: list[CallQuote]
