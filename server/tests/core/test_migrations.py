from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from fixlane.models.metadata import load_metadata


def compare_schema_to_models(connection):
    return compare_metadata(MigrationContext.configure(connection), load_metadata())


async def test_migrations_from_empty_match_models(app):
    async with app.state.engine.connect() as connection:
        assert await connection.run_sync(compare_schema_to_models) == []
