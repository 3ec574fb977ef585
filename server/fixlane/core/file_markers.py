"""Markers: empty files that name a written file and the transaction that it waits for.

A marker outlives its request only if the process dies, or if the result of COMMIT is unknown.
"""

import re
from dataclasses import dataclass
from pathlib import Path

import aiofiles.os
from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

_MARKER_DIRECTORY_NAME = "pending"
_MARKER_NAME = re.compile(r"(-?\d+)_(\d+)_(.+)")

_SELECT_TRANSACTION = text("""
    SELECT system_identifier, CAST(CAST(pg_current_xact_id() AS text) AS bigint)
    FROM pg_control_system()
""")


@dataclass(frozen=True)
class Transaction:
    # Identifies the PostgreSQL cluster, since each cluster numbers its own transactions.
    system_id: int
    id: int


@dataclass(frozen=True)
class Marker:
    path: Path
    transaction: Transaction
    file_name: str


async def get_current_transaction(session: AsyncSession) -> Transaction:
    return Transaction(*(await session.execute(_SELECT_TRANSACTION)).one())


async def create_marker(media_directory: Path, transaction: Transaction, file_name: str) -> Path:
    name = f"{transaction.system_id}_{transaction.id}_{file_name}"
    path = media_directory / _MARKER_DIRECTORY_NAME / name
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb"):
        return path


def list_markers(media_directory: Path) -> list[Marker]:
    return [
        Marker(path, Transaction(int(match[1]), int(match[2])), match[3])
        for path in (media_directory / _MARKER_DIRECTORY_NAME).glob("*")
        if (match := _MARKER_NAME.fullmatch(path.name))
    ]
