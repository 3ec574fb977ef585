"""The `/live` WebSocket, and the background tasks that feed it."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect

from fixlane.core.dependencies import AppSettings
from fixlane.live.hub import AppEventHub, EventHub
from fixlane.live.listener import EventListener
from fixlane.live.protocol import serve_socket


@asynccontextmanager
async def run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    hub = app.state.event_hub = EventHub(app.state.session_factory)
    listener = EventListener(app.state.engine.url, hub.incoming)
    tasks = [
        asyncio.create_task(listener.receive_events()),
        asyncio.create_task(hub.dispatch_events()),
    ]
    try:
        yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)


router = APIRouter(lifespan=run_event_hub)


@router.websocket("/live")
async def stream_live_events(websocket: WebSocket, settings: AppSettings, hub: AppEventHub) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        await serve_socket(websocket, settings, hub)
