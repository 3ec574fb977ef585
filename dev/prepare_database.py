"""Creates the database at `DATABASE_URL` if it is missing, migrates it and loads the demo data.

With `--recreate`, an existing database is dropped first.
"""

import asyncio

import asyncpg
import typer
from sqlalchemy import make_url

from dev.demo.loader import load_demo_data
from fixlane.core.database import create_engine, create_session_factory
from fixlane.core.migration import migrate_database
from fixlane.core.settings import Settings, load_settings


async def create_database(database_url: str, recreate: bool) -> None:
    url = make_url(database_url)
    try:
        connection = await asyncpg.connect(
            url.set(database="postgres").render_as_string(hide_password=False), timeout=5
        )
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(
            f"Cannot reach PostgreSQL at {url} ({error}). Start it, or set DATABASE_URL."
        ) from None
    if recreate:
        await connection.execute(f'DROP DATABASE IF EXISTS "{url.database}" WITH (FORCE)')
    if not await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", url.database):
        await connection.execute(f'CREATE DATABASE "{url.database}"')
    await connection.close()


async def prepare_database(settings: Settings, recreate: bool) -> None:
    await create_database(str(settings.database_url), recreate)
    engine = create_engine(settings)
    await migrate_database(engine)
    async with create_session_factory(engine).begin() as session:
        await load_demo_data(session, settings)
    await engine.dispose()


def run_command(recreate: bool = False) -> None:
    asyncio.run(prepare_database(load_settings(Settings), recreate))


if __name__ == "__main__":
    typer.run(run_command)
