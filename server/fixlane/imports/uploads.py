"""Keeps a previewed file in the database until it is confirmed or expires."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.core.clock import get_current_time
from fixlane.imports.columns import ImportKind
from fixlane.imports.numbers import DecimalSeparator
from fixlane.imports.service import ImportFile
from fixlane.models.imports import ImportUpload

UPLOAD_LIFETIME = timedelta(hours=1)


async def save_upload(
    session: AsyncSession, context: AuthContext, file: ImportFile, file_name: str
) -> UUID:
    """Store `file` in place of the user's previous upload of the same kind."""
    await session.exec(
        delete(ImportUpload).where(
            col(ImportUpload.user_id) == context.user_id, col(ImportUpload.kind) == file.kind
        )
    )
    upload = ImportUpload(
        user_id=context.user_id,
        store_id=context.require_single_store().id,
        kind=file.kind,
        decimal_separator=file.decimal_separator,
        file_name=file_name,
        content=file.content,
        created_at=get_current_time(),
    )
    session.add(upload)
    await session.flush()
    return upload.id


async def find_upload(
    session: AsyncSession, context: AuthContext, kind: ImportKind, upload_id: UUID
) -> ImportUpload | None:
    statement = select(ImportUpload).where(
        ImportUpload.id == upload_id,
        ImportUpload.user_id == context.user_id,
        ImportUpload.kind == kind,
        ImportUpload.created_at > get_current_time() - UPLOAD_LIFETIME,
    )
    return (await session.exec(statement)).first()


def get_upload_file(upload: ImportUpload) -> ImportFile:
    return ImportFile(
        ImportKind(upload.kind), upload.content, DecimalSeparator(upload.decimal_separator)
    )


async def delete_upload(session: AsyncSession, upload_id: UUID) -> None:
    await session.exec(delete(ImportUpload).where(col(ImportUpload.id) == upload_id))
