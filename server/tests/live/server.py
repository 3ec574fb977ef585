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


@asynccontextmanager
async def run_server(settings):
    """Yield an HTTP client of a new server process, which listens on a free loopback port."""
    environment = os.environ | {
        "DATABASE_URL": str(settings.database_url),
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PUBLIC_URL": str(settings.public_url),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_SENDER": settings.smtp_sender,
        "LINK_RATE_LIMIT": str(settings.link_rate_limit),
    }
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "--factory", f"{__name__}:create_test_app"),
            *("--fd", str(listener.fileno()), "--log-level", "warning"),
            env=environment,
            pass_fds=[listener.fileno()],
        )
    try:
        async with httpx.AsyncClient(base_url=base_url, trust_env=False) as client:
            (await client.get("/health", timeout=STARTUP_TIMEOUT_SECONDS)).raise_for_status()
            yield client
    finally:
        process.terminate()
        await process.wait()
