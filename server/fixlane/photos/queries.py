from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import AuthContext
from fixlane.core.errors import NotFoundError
from fixlane.core.file_storage import read_file
from fixlane.core.settings import Settings
from fixlane.models.companies import User
from fixlane.models.photos import Photo
from fixlane.orders.field_work import match_visible_order
from fixlane.orders.queries import get_visible_order
from fixlane.photos.files import build_photo_path
from fixlane.photos.schemas import PhotoRead, PhotoSize


def select_visible_photos(context: AuthContext) -> SelectOfScalar[Photo]:
    return select(Photo).where(match_visible_order(context, col(Photo.order_id)))


async def list_photos(
    session: AsyncSession, context: AuthContext, order_id: UUID
) -> list[PhotoRead]:
    await get_visible_order(session, context, order_id)
    statement = (
        select_visible_photos(context)
        .add_columns(User)
        .join(User, col(User.id) == Photo.user_id)
        .where(col(Photo.order_id) == order_id)
        .order_by(col(Photo.taken_at), col(Photo.id))
    )
    return [_build_photo(photo, user) for photo, user in await session.execute(statement)]


async def describe_photo(session: AsyncSession, photo: Photo) -> PhotoRead:
    return _build_photo(photo, await session.get_one(User, photo.user_id))


async def read_photo_file(
    session: AsyncSession, context: AuthContext, settings: Settings, file_id: UUID, size: PhotoSize
) -> bytes:
    statement = select_visible_photos(context).where(Photo.file_id == file_id)
    if (await session.exec(statement)).first() is None:
        raise NotFoundError("File", file_id)
    try:
        return await read_file(build_photo_path(settings, file_id, size))
    except FileNotFoundError:
        # A concurrent request deleted the photo.
        raise NotFoundError("File", file_id) from None


def _build_photo(photo: Photo, user: User) -> PhotoRead:
    return PhotoRead(**photo.model_dump(), user_name=user.name)
