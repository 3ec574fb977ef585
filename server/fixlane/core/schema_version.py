"""Compares the database's revision with the migrations that ship inside the package."""

from importlib.resources import files

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy.ext.asyncio import AsyncEngine


class OutdatedSchemaError(Exception):
    pass


async def require_current_schema(engine: AsyncEngine) -> None:
    """Accept a revision from a later release, so that an old host can restart during a rollout."""
    async with engine.connect() as connection:
        revision = await connection.run_sync(
            lambda sync_connection: MigrationContext.configure(
                sync_connection
            ).get_current_revision()
        )
    scripts = ScriptDirectory(str(files("fixlane.migrations")))
    head, *older = (script.revision for script in scripts.walk_revisions())
    if revision is None or revision in older:
        raise OutdatedSchemaError(
            f"The database schema is at revision {revision}, not {head}. Run `fixlane migrate`."
        )
