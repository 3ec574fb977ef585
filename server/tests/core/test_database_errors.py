import socket
import subprocess
import sys
from pathlib import Path

import httpx
import pytest
from sqlalchemy import make_url, text

from fixlane.core.database import create_engine
from fixlane.core.schema_version import OutdatedSchemaError, require_current_schema
from fixlane.main import create_app
from tests.support import RecordingMailer, read_problem


@pytest.fixture
def unreachable_url():
    """The address of a socket that this test owns and that accepts no connection."""
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        yield f"postgresql://user:db-secret@127.0.0.1:{closed_socket.getsockname()[1]}/fixlane"


def run_command(database_url, *arguments):
    command = [Path(sys.executable).with_name("fixlane"), *arguments]
    return subprocess.run(
        command, env={"DATABASE_URL": database_url}, capture_output=True, text=True
    )


async def test_request_gets_503(settings, unreachable_url):
    app = create_app(
        settings.model_copy(update={"database_url": unreachable_url}), RecordingMailer()
    )

    response = await httpx.AsyncClient(transport=httpx.ASGITransport(app)).get(
        "https://testserver/health"
    )

    assert read_problem(response) == (503, "unavailable")


@pytest.mark.parametrize(
    "arguments", [["migrate"], ["import", "clients", __file__, "--user", "owner@example.com"]]
)
def test_command_prints_one_line_without_password(unreachable_url, arguments):
    [line] = run_command(unreachable_url, *arguments).stderr.splitlines()

    assert line.startswith(f"Cannot connect to the database {unreachable_url.partition('@')[2]} ")


def test_command_names_missing_database(database_url):
    url = (
        make_url(database_url).set(database="fixlane_missing").render_as_string(hide_password=False)
    )

    [line] = run_command(url, "migrate").stderr.splitlines()

    assert line.startswith("Cannot connect to the database")


async def test_unmigrated_database_is_refused(app, settings):
    engine = create_engine(settings)
    async with engine.connect() as connection:
        # The pool reuses this connection, on which no table is visible.
        await connection.execute(text("SET search_path = pg_catalog"))
        await connection.commit()

    with pytest.raises(OutdatedSchemaError, match="fixlane migrate"):
        await require_current_schema(engine)
    await engine.dispose()
