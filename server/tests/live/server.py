"""Real server processes on the test database. Their mail is only recorded."""

import asyncio
import os
import socket
import sys
from contextlib import asynccontextmanager

import httpx

from fixlane.core.settings import Settings
from fixlane.main import create_app
from tests.support import RecordingMailer

STARTUP_TIMEOUT_SECONDS = 60


def create_test_app():
    return create_app(Settings(), RecordingMailer())


def build_environment(settings):
    """Return the variables from which `create_test_app` reads `settings` in another process."""
    return os.environ | {
        "DATABASE_URL": str(settings.database_url),
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PUBLIC_URL": str(settings.public_url),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_SENDER": settings.smtp_sender,
        "SIGN_IN_RATE_LIMIT": str(settings.sign_in_rate_limit),
        "PASSWORD_RESET_RATE_LIMIT": str(settings.password_reset_rate_limit),
        "LINK_RATE_LIMIT": str(settings.link_rate_limit),
    }


@asynccontextmanager
async def run_server_process(settings):
    """Yield a new server process and its URL, on a free loopback port, once it is healthy."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "--factory", f"{__name__}:create_test_app"),
            *("--fd", str(listener.fileno()), "--log-level", "warning"),
            env=build_environment(settings),
            pass_fds=[listener.fileno()],
        )
    try:
        async with httpx.AsyncClient(base_url=base_url, trust_env=False) as client:
            (await client.get("/health", timeout=STARTUP_TIMEOUT_SECONDS)).raise_for_status()
        yield process, base_url
    finally:
        if process.returncode is None:
            process.terminate()
        await process.wait()


@asynccontextmanager
async def run_server(settings):
    """Yield an HTTP client of a new server process."""
    async with (
        run_server_process(settings) as (_, base_url),
        httpx.AsyncClient(base_url=base_url, trust_env=False) as client,
    ):
        yield client
