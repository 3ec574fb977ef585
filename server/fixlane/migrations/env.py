"""Alembic's entry point, for `fixlane migrate` and for the `alembic` command."""

import asyncio
from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection, Enum
from sqlmodel import AutoString

from fixlane.core.database import create_engine
from fixlane.core.settings import DatabaseSettings, load_settings
from fixlane.models.metadata import load_metadata


def render_item(kind: str, item: Any, _context: AutogenContext) -> str | Literal[False]:
    """Write text and enum columns as plain strings, so that a revision imports no model code."""
    if kind == "type" and isinstance(item, Enum):
        return f"sa.String(length={item.length})"
    if kind == "type" and isinstance(item, AutoString):
        return "sa.String()"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=load_metadata(), render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    engine = create_engine(load_settings(DatabaseSettings))
    async with engine.begin() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    asyncio.run(connect_and_run_migrations())
