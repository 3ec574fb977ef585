from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, with_config
from typing_extensions import TypedDict

from fixlane.core.edits import Edit
from fixlane.core.schema import SCHEMA_CONFIG, Instant, OptionalShortText, Schema, ShortText
from fixlane.photos.limits import MAX_FILE_BYTES


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class PhotoUpload(Schema):
    id: UUID
    # `maxLength` counts bytes here. The service enforces it.
    file: Annotated[UploadFile, Field(json_schema_extra={"maxLength": MAX_FILE_BYTES})]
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
