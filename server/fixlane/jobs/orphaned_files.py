"""Deletes the files that a process wrote for a transaction that never committed."""

import asyncio
from pathlib import Path

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.core.database import SessionFactory
from fixlane.core.file_markers import Transaction, get_current_transaction, list_markers
from fixlane.core.file_storage import build_file_path

_SELECT_STATUS = text("SELECT pg_xact_status(CAST(:transaction_id AS xid8))")


async def delete_orphaned_files(session_factory: SessionFactory, media_directory: Path) -> None:
    """Delete a marked file only if PostgreSQL reports that its transaction aborted.

    A missing row proves nothing, since the database may be empty, wrong or restored from a backup.
    """
    for marker in await asyncio.to_thread(list_markers, media_directory):
        async with session_factory.begin() as session:
            status = await _get_status(session, marker.transaction)
        if status == "aborted":
            file_path = build_file_path(media_directory, marker.file_name)
            await asyncio.to_thread(file_path.unlink, missing_ok=True)
        if status != "in progress":
            await asyncio.to_thread(marker.path.unlink, missing_ok=True)


async def _get_status(session: AsyncSession, transaction: Transaction) -> str | None:
    """Return None if this cluster has no record of `transaction`."""
    current = await get_current_transaction(session)
    # A cluster that was restored to an earlier point has not reached `transaction.id`.
    if transaction.system_id != current.system_id or transaction.id >= current.id:
        return None
    status: str | None = await session.scalar(_SELECT_STATUS, {"transaction_id": transaction.id})
    return status
