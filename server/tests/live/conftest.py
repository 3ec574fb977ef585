import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import connect

from tests.live.factories import (
    RECEIVE_TIMEOUT_SECONDS,
    REFETCH,
    LiveSocket,
    build_credentials,
    list_listener_pids,
)
from tests.live.server import run_server


@pytest.fixture(scope="package")
async def server(app, settings):
    """A server process. The callers of the shared fixtures write through the test process."""
    async with run_server(settings) as client:
        # A listener that connected later would send the first test an extra `refetch`.
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while not await list_listener_pids(app):  # noqa: ASYNC110 (polls another process)
                await asyncio.sleep(0.05)
        yield client


@pytest.fixture
async def open_socket(server):
    """Return a function that connects and sends `first_message`."""
    url = str(server.base_url.copy_with(scheme="ws", path="/live"))
    async with AsyncExitStack() as stack:

        async def connect_socket(first_message):
            connection = await stack.enter_async_context(connect(url, proxy=None))
            await connection.send(first_message)
            return LiveSocket(connection)

        yield connect_socket


@pytest.fixture
def subscribe(open_socket):
    """Return a function that opens a socket as `caller` and waits until it is subscribed."""

    async def subscribe_caller(caller):
        socket = await open_socket(json.dumps(build_credentials(caller)))
        assert await socket.receive_message() == REFETCH
        return socket

    return subscribe_caller
