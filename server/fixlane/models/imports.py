from uuid import UUID

from sqlmodel import Field

from fixlane.models.base import Record, Timestamp


class ImportUpload(Record, table=True):
    """A file between its preview and its confirmation, which another process may handle."""

    __tablename__ = "import_upload"

    user_id: UUID = Field(foreign_key="app_user.id", index=True)
    store_id: UUID = Field(foreign_key="store.id")
    kind: str
    decimal_separator: str
    file_name: str
    content: bytes
    created_at: Timestamp
