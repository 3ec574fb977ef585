"""The protocol's timers, shortened, on a socket that is driven through its ASGI messages."""

import asyncio
import json

import pytest
from fastapi import WebSocket

from fixlane.live import protocol
from fixlane.live.hub import EventHub
from tests.live.factories import REFETCH, build_credentials


@pytest.fixture
async def queues(app, settings):
    """Return the queue of messages to the server, and the queue of its answers."""
    incoming, outgoing = asyncio.Queue(), asyncio.Queue()
    websocket = WebSocket({"type": "websocket"}, incoming.get, outgoing.put)
    incoming.put_nowait({"type": "websocket.connect"})
    await websocket.accept()
    outgoing.get_nowait()
    hub = EventHub(app.state.session_factory)
    task = asyncio.create_task(protocol.serve_socket(websocket, settings, hub))
    yield incoming, outgoing
    incoming.put_nowait({"type": "websocket.disconnect", "code": 1000})
    await task


@pytest.fixture(autouse=True)
def shorten_timers(monkeypatch):
    monkeypatch.setattr(protocol, "AUTHENTICATION_TIMEOUT_SECONDS", 0.5)
    monkeypatch.setattr(protocol, "HEARTBEAT_INTERVAL_SECONDS", 0.01)


async def test_socket_without_a_first_message_is_closed(queues):
    _incoming, outgoing = queues

    message = await outgoing.get()

    assert (message["code"], message["reason"]) == (4400, "authentication_timeout")


async def test_idle_socket_receives_a_heartbeat(manager, queues):
    incoming, outgoing = queues

    incoming.put_nowait(
        {"type": "websocket.receive", "text": json.dumps(build_credentials(manager))}
    )

    messages = [json.loads((await outgoing.get())["text"]) for _ in range(2)]
    assert messages == [REFETCH, {"kind": "heartbeat"}]
