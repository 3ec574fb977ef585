from typing import Annotated
from uuid import UUID

from fastapi import Form, Query, Response

from fixlane.auth.dependencies import Context
from fixlane.core.database import Session
from fixlane.core.dependencies import AppSettings
from fixlane.core.schema import QueuedWrite
from fixlane.idempotency.routing import create_store_router
from fixlane.photos import queries, service
from fixlane.photos.schemas import PhotoEdit, PhotoRead, PhotoSize, PhotoUpload

# The content of a file id never changes.
_FILE_HEADERS = {
    "Cache-Control": "private, max-age=604800, immutable",
    "X-Content-Type-Options": "nosniff",
}

_MEDIA_TYPE = "image/jpeg"
# A response class with this media type would also document the problem responses as images.
_FILE_RESPONSE = {"content": {_MEDIA_TYPE: {"schema": {"type": "string"}}}}

router = create_store_router("photos")


@router.get("/orders/{order_id}/photos")
async def list_photos(session: Session, context: Context, order_id: UUID) -> list[PhotoRead]:
    return await queries.list_photos(session, context, order_id)


@router.post("/orders/{order_id}/photos", status_code=201)
async def upload_photo(
    session: Session,
    context: Context,
    settings: AppSettings,
    order_id: UUID,
    upload: Annotated[PhotoUpload, Form(media_type="multipart/form-data")],
) -> PhotoRead:
    return await service.add_photo(session, context, settings, order_id, upload)


@router.patch("/orders/{order_id}/photos/{photo_id}")
async def edit_photo(
    session: Session, context: Context, order_id: UUID, photo_id: UUID, body: PhotoEdit
) -> PhotoRead:
    return await service.edit_photo(session, context, order_id, photo_id, body)


@router.delete("/orders/{order_id}/photos/{photo_id}", status_code=204)
async def delete_photo(
    session: Session,
    context: Context,
    settings: AppSettings,
    order_id: UUID,
    photo_id: UUID,
    query: Annotated[QueuedWrite, Query()],
) -> None:
    await service.delete_photo(session, context, settings, order_id, photo_id, query.occurred_at)


@router.get("/files/{file_id}", response_class=Response, responses={200: _FILE_RESPONSE})
async def get_file(
    session: Session,
    context: Context,
    settings: AppSettings,
    file_id: UUID,
    size: PhotoSize = PhotoSize.FULL,
) -> Response:
    content = await queries.read_photo_file(session, context, settings, file_id, size)
    return Response(content, headers=_FILE_HEADERS, media_type=_MEDIA_TYPE)
