from pathlib import Path
from uuid import UUID

from fixlane.core.file_storage import build_file_path
from fixlane.core.settings import Settings
from fixlane.photos.schemas import PhotoSize


def build_photo_name(file_id: UUID, size: PhotoSize) -> str:
    return f"{file_id}.{size}.jpg"


def build_photo_path(settings: Settings, file_id: UUID, size: PhotoSize) -> Path:
    return build_file_path(settings.media_directory, build_photo_name(file_id, size))
