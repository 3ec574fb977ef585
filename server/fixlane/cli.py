"""The `fixlane` command."""

import asyncio
import json
from pathlib import Path

import typer
import uvicorn

from fixlane.api import create_api
from fixlane.core.database import create_engine
from fixlane.core.migration import migrate_database
from fixlane.core.settings import DatabaseSettings, Settings, load_settings
from fixlane.imports.cli import cli as imports_cli

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(imports_cli)


@cli.command("migrate")
def run_migrations() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    asyncio.run(_migrate_and_disconnect(load_settings(DatabaseSettings)))
    typer.echo("The database schema is up to date.")


@cli.command("serve")
def run_server(
    host: str = "127.0.0.1", port: int = 8000, workers: int = 1, reload: bool = False
) -> None:
    """Serve the API."""
    # Fails here, once, rather than in each worker.
    load_settings(Settings)
    uvicorn.run(
        "fixlane.main:create_app_from_environment",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        reload=reload,
        reload_dirs=[str(Path(__file__).parent)] if reload else None,
        # The access log would hold search text.
        access_log=False,
    )


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))


async def _migrate_and_disconnect(settings: DatabaseSettings) -> None:
    engine = create_engine(settings)
    try:
        await migrate_database(engine)
    finally:
        await engine.dispose()
