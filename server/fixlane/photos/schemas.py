from datetime import datetime
from enum import StrEnum
from uuid import UUID

from fastapi import UploadFile
from pydantic import with_config
from typing_extensions import TypedDict

from fixlane.core.edits import Edit
from fixlane.core.schema import SCHEMA_CONFIG, Instant, OptionalShortText, Schema, ShortText


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class PhotoUpload(Schema):
    id: UUID
    file: UploadFile
    caption: OptionalShortText = ""
    taken_at: Instant | None = None


@with_config(SCHEMA_CONFIG)
class PhotoChanges(TypedDict, total=False):
    caption: ShortText | None


class PhotoEdit(Edit[PhotoChanges]):
    pass


class PhotoRead(Schema):
    id: UUID
    order_id: UUID
    store_id: UUID
    file_id: UUID
    caption: str | None
    width: int
    height: int
    taken_at: datetime
    user_id: UUID
    user_name: str
