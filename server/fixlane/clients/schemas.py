from datetime import datetime
from uuid import UUID

from pydantic import with_config
from typing_extensions import TypedDict

from fixlane.core.edits import Edit
from fixlane.core.schema import (
    SCHEMA_CONFIG,
    Email,
    OptionalShortText,
    QueuedWrite,
    Schema,
    ShortText,
)


class ClientCreate(QueuedWrite):
    id: UUID
    name: ShortText
    tax_id: ShortText | None = None
    phone: ShortText | None = None
    email: Email | None = None
    address: ShortText | None = None


@with_config(SCHEMA_CONFIG)
class ClientChanges(TypedDict, total=False):
    name: ShortText
    tax_id: ShortText | None
    phone: ShortText | None
    email: Email | None
    address: ShortText | None


class ClientEdit(Edit[ClientChanges]):
    pass


class ClientRead(Schema):
    id: UUID
    store_id: UUID
    name: str
    tax_id: str | None
    phone: str | None
    email: str | None
    address: str | None
    created_at: datetime


class ClientDuplicateQuery(Schema):
    phone: OptionalShortText = ""
    tax_id: OptionalShortText = ""
    # The client being edited.
    exclude_id: UUID | None = None


class ClientDuplicate(ClientRead):
    has_same_phone: bool
    has_same_tax_id: bool


class EquipmentCreate(Schema):
    id: UUID
    type: ShortText
    brand: OptionalShortText = ""
    model: OptionalShortText = ""
    serial: ShortText | None = None


@with_config(SCHEMA_CONFIG)
class EquipmentChanges(TypedDict, total=False):
    type: ShortText
    brand: OptionalShortText
    model: OptionalShortText
    serial: ShortText | None


class EquipmentEdit(Edit[EquipmentChanges]):
    pass


class EquipmentRead(Schema):
    id: UUID
    client_id: UUID
    type: str
    brand: str
    model: str
    serial: str | None


class ClientDetail(ClientRead):
    equipment: list[EquipmentRead]
