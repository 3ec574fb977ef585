"""Files under `MEDIA_DIRECTORY`, whose writes and deletes follow the database transaction."""

import asyncio
import logging
import os
from collections.abc import Iterable
from pathlib import Path

import aiofiles
import aiofiles.os
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.core.file_markers import create_marker, get_current_transaction

_UNCOMMITTED_PATHS = "uncommitted_file_paths"
_OBSOLETE_PATHS = "obsolete_file_paths"

_logger = logging.getLogger(__name__)


def build_file_path(media_directory: Path, file_name: str) -> Path:
    """`file_name` starts with a UUID, whose first byte selects one of 256 subdirectories."""
    return media_directory / file_name[:2] / file_name


async def write_file(
    session: AsyncSession, media_directory: Path, file_name: str, content: bytes
) -> None:
    """Write a new file, which is deleted if the open transaction of `session` rolls back."""
    path = build_file_path(media_directory, file_name)
    transaction = await get_current_transaction(session)
    marker_path = await create_marker(media_directory, transaction, file_name)
    session.info.setdefault(_UNCOMMITTED_PATHS, []).extend([path, marker_path])
    delete_file_on_commit(session, marker_path)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
        await file.flush()
        # The phone deletes its copy on success, so the content must be on disk by then.
        await asyncio.to_thread(os.fsync, file.fileno())


async def read_file(path: Path) -> bytes:
    async with aiofiles.open(path, "rb") as file:
        return await file.read()


def delete_file_on_commit(session: AsyncSession, path: Path) -> None:
    session.info.setdefault(_OBSOLETE_PATHS, []).append(path)


@event.listens_for(Session, "before_commit")
def _keep_written_files(session: Session) -> None:
    """A COMMIT that loses its connection may still succeed, so files and markers stay."""
    session.info.pop(_UNCOMMITTED_PATHS, None)


@event.listens_for(Session, "after_commit")
def _delete_obsolete_files(session: Session) -> None:
    _delete_files(session.info.pop(_OBSOLETE_PATHS, ()))


@event.listens_for(Session, "after_transaction_end")
def _delete_uncommitted_files(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(_OBSOLETE_PATHS, None)
        _delete_files(session.info.pop(_UNCOMMITTED_PATHS, ()))


def _delete_files(paths: Iterable[Path]) -> None:
    for path in paths:
        try:
            path.unlink(missing_ok=True)
        except OSError:
            # The transaction has ended, so raising would misreport its result.
            _logger.exception("Cannot delete %s", path)
