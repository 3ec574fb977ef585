"""The `fixlane` command.

Each worker imports this module, so the modules that load Alembic (8 MB) are imported on use.
"""

import asyncio
import json
from collections.abc import Awaitable, Callable
from pathlib import Path

import typer
import uvicorn
from sqlalchemy.ext.asyncio import AsyncEngine

from fixlane.api import create_api
from fixlane.core.database import create_engine
from fixlane.core.database_errors import DatabaseUnreachableError, translate_connect_errors
from fixlane.core.request_logging import build_logging_config
from fixlane.core.settings import DatabaseSettings, Settings, load_settings
from fixlane.imports.cli import cli as imports_cli

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(imports_cli)


@cli.command("migrate")
def run_migrations() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    from fixlane.core.migration import migrate_database

    asyncio.run(_run_on_database(load_settings(DatabaseSettings), migrate_database))
    typer.echo("The database schema is up to date.")


@cli.command("serve")
def run_server(
    host: str = "127.0.0.1", port: int = 8000, workers: int = 1, reload: bool = False
) -> None:
    """Serve the API and the web pages, and run the scheduled jobs."""
    from fixlane.core.schema_version import require_current_schema

    # Both fail here, once, rather than in each worker.
    settings = load_settings(Settings)
    asyncio.run(_run_on_database(settings, require_current_schema))
    typer.echo(f"Starting Fixlane on http://{host}:{port}")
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
        log_config=build_logging_config(settings.log_level),
        server_header=False,
        # The app sends only its credentials over the socket. The default is 16 MB per message.
        ws_max_size=4096,
        # A live stream never ends by itself.
        timeout_graceful_shutdown=10,
        # On an overloaded host, the default of 5 seconds kills workers that are only slow.
        timeout_worker_healthcheck=60,
    )


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))


async def _run_on_database(
    settings: DatabaseSettings, operation: Callable[[AsyncEngine], Awaitable[None]]
) -> None:
    from fixlane.core.schema_version import OutdatedSchemaError

    engine = create_engine(settings)
    translate_connect_errors(engine)
    try:
        await operation(engine)
    except (DatabaseUnreachableError, OutdatedSchemaError) as error:
        raise SystemExit(str(error)) from None
    finally:
        await engine.dispose()
