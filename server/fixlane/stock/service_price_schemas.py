from uuid import UUID

from pydantic import with_config
from typing_extensions import TypedDict

from fixlane.core.edits import Edit
from fixlane.core.schema import SCHEMA_CONFIG, Cents, Schema, ShortText


class ServicePriceCreate(Schema):
    id: UUID
    name: ShortText
    price_cents: Cents


@with_config(SCHEMA_CONFIG)
class ServicePriceChanges(TypedDict, total=False):
    name: ShortText
    price_cents: Cents


class ServicePriceEdit(Edit[ServicePriceChanges]):
    pass


class ServicePriceRead(Schema):
    id: UUID
    name: str
    price_cents: int
