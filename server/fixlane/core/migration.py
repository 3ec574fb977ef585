"""Runs the Alembic migrations that ship inside the package."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, text
from sqlalchemy.ext.asyncio import AsyncEngine


async def migrate_database(engine: AsyncEngine) -> None:
    async with engine.begin() as connection:
        # Hosts that deploy at the same time wait here instead of migrating twice.
        await connection.execute(text("SELECT pg_advisory_xact_lock(hashtext('migrations'))"))
        await connection.run_sync(_upgrade_schema)


def _upgrade_schema(connection: Connection) -> None:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "fixlane:migrations")
    command.upgrade(config, "head")
