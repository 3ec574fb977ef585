from datetime import datetime
from uuid import UUID

from fixlane.core.schema import Email, OptionalShortText, QueuedWrite, Schema, ShortText


class ClientCreate(QueuedWrite):
    id: UUID
    name: ShortText
    tax_id: ShortText | None = None
    phone: ShortText | None = None
    email: Email | None = None
    address: ShortText | None = None


class ClientRead(Schema):
    id: UUID
    store_id: UUID
    name: str
    tax_id: str | None
    phone: str | None
    email: str | None
    address: str | None
    created_at: datetime


class EquipmentCreate(Schema):
    id: UUID
    type: ShortText
    brand: OptionalShortText = ""
    model: OptionalShortText = ""
    serial: ShortText | None = None


class EquipmentRead(Schema):
    id: UUID
    client_id: UUID
    type: str
    brand: str
    model: str
    serial: str | None


class ClientDetail(ClientRead):
    equipment: list[EquipmentRead]
