"""Adds, captions and deletes the photos of an order."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.core.clock import resolve_occurred_at
from fixlane.core.edits import resolve_changes
from fixlane.core.errors import InvalidFieldError, NotFoundError
from fixlane.core.file_storage import delete_file_on_commit, write_file
from fixlane.core.record_limits import check_record_limit
from fixlane.core.settings import Settings
from fixlane.models.orders import ActivityKind
from fixlane.models.photos import Photo
from fixlane.orders.activity import record_activity
from fixlane.orders.field_work import match_visible_order
from fixlane.orders.queries import get_order_for_field_work
from fixlane.photos.files import build_photo_name, build_photo_path
from fixlane.photos.images import process_image
from fixlane.photos.limits import MAX_FILE_BYTES
from fixlane.photos.queries import describe_photo
from fixlane.photos.schemas import PhotoEdit, PhotoRead, PhotoSize, PhotoUpload

MAX_PHOTO_COUNT = 200


async def add_photo(
    session: AsyncSession,
    context: AuthContext,
    settings: Settings,
    order_id: UUID,
    upload: PhotoUpload,
) -> PhotoRead:
    order = await get_order_for_field_work(session, context, order_id)
    if (upload.file.size or 0) > MAX_FILE_BYTES:
        detail = f"file is larger than {MAX_FILE_BYTES} bytes."
        raise InvalidFieldError("file", "file_too_large", detail)
    await check_record_limit(session, col(Photo.order_id) == order_id, MAX_PHOTO_COUNT, "orderId")
    image = await process_image(upload.file.file)

    photo = Photo(
        id=upload.id,
        order_id=order_id,
        store_id=order.store_id,
        user_id=context.user_id,
        caption=upload.caption or None,
        width=image.width,
        height=image.height,
        taken_at=resolve_occurred_at(upload.taken_at),
    )
    session.add(photo)
    record_activity(session, context, order_id, ActivityKind.PHOTO_ADDED, photo.taken_at)
    await session.flush()
    contents = {PhotoSize.FULL: image.content, PhotoSize.THUMBNAIL: image.thumbnail_content}
    for size, content in contents.items():
        file_name = build_photo_name(photo.file_id, size)
        await write_file(session, settings.media_directory, file_name, content)
    return await describe_photo(session, photo)


async def edit_photo(
    session: AsyncSession, context: AuthContext, order_id: UUID, photo_id: UUID, edit: PhotoEdit
) -> PhotoRead:
    photo = await _lock_photo(session, context, order_id, photo_id)
    if changes := resolve_changes(edit, await describe_photo(session, photo)):
        photo.sqlmodel_update(changes)
        occurred_at = resolve_occurred_at(edit.occurred_at)
        record_activity(session, context, order_id, ActivityKind.PHOTO_CHANGED, occurred_at)
    return await describe_photo(session, photo)


async def delete_photo(
    session: AsyncSession,
    context: AuthContext,
    settings: Settings,
    order_id: UUID,
    photo_id: UUID,
    reported_at: datetime | None,
) -> None:
    photo = await _lock_photo(session, context, order_id, photo_id)
    await session.delete(photo)
    for size in PhotoSize:
        delete_file_on_commit(session, build_photo_path(settings, photo.file_id, size))
    occurred_at = resolve_occurred_at(reported_at)
    record_activity(session, context, order_id, ActivityKind.PHOTO_REMOVED, occurred_at)


async def _lock_photo(
    session: AsyncSession, context: AuthContext, order_id: UUID, photo_id: UUID
) -> Photo:
    """The author qualifies after a reassignment too, so that a queued caption is not lost."""
    statement = select(Photo).where(
        Photo.id == photo_id,
        Photo.order_id == order_id,
        col(Photo.store_id).in_(context.store_ids),
        or_(Photo.user_id == context.user_id, match_visible_order(context, col(Photo.order_id))),
    )
    photo = (await session.exec(statement.with_for_update())).first()
    if photo is None:
        raise NotFoundError("Photo", photo_id)
    return photo
