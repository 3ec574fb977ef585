"""The protocol of one `/live` socket. `docs/live-updates.md` describes it for clients."""

import asyncio
import logging
from http import HTTPStatus

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from fixlane.auth.tokens import decode_access_token
from fixlane.core.errors import ProblemError
from fixlane.core.settings import Settings
from fixlane.live.buffer import EventBatch, EventBuffer
from fixlane.live.hub import EventHub
from fixlane.live.schemas import LiveCredentials
from fixlane.live.subscriber import Subscriber

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
# RFC 6455 leaves 4000 to 4999 to applications. A close code is this plus an HTTP status.
CLOSE_CODE_OFFSET = 4000

logger = logging.getLogger(__name__)


async def serve_socket(websocket: WebSocket, settings: Settings, hub: EventHub) -> None:
    try:
        credentials = await _receive_credentials(websocket)
        device_id = decode_access_token(settings, credentials.access_token)
        with hub.open_buffer() as buffer:
            subscriber = Subscriber(hub, buffer, device_id, str(credentials.store_id))
            await subscriber.subscribe()
            # The client missed whatever happened before this subscription.
            buffer.mark_gap()
            await _stream_until_disconnected(websocket, subscriber, buffer)
    except ProblemError as error:
        await websocket.close(CLOSE_CODE_OFFSET + error.problem.status, error.problem.code)
    except (SQLAlchemyError, OSError):
        logger.exception("A live socket was closed after a database error.")
        await websocket.close(CLOSE_CODE_OFFSET + HTTPStatus.SERVICE_UNAVAILABLE, "unavailable")


async def _receive_credentials(websocket: WebSocket) -> LiveCredentials:
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    except TimeoutError:
        raise ProblemError("authentication_timeout", "No first message arrived.") from None
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    try:
        return LiveCredentials.model_validate_json(message.get("text") or "")
    except ValidationError:
        detail = "The first message must be JSON text with accessToken and storeId."
        raise ProblemError("invalid_input", detail) from None


async def _stream_until_disconnected(
    websocket: WebSocket, subscriber: Subscriber, buffer: EventBuffer
) -> None:
    disconnect = asyncio.create_task(_wait_for_disconnect(websocket))
    # The wake-up ends the loop between batches, so no database query is cancelled halfway.
    disconnect.add_done_callback(lambda _task: buffer.mark_gap())
    loop = asyncio.get_running_loop()
    # Only a sent message postpones it: a batch may hold nothing that this device can see.
    heartbeat_at = loop.time() + HEARTBEAT_INTERVAL_SECONDS
    try:
        while not disconnect.done():
            try:
                async with asyncio.timeout_at(heartbeat_at):
                    batch = await buffer.take_batch()
            except TimeoutError:
                messages = [{"kind": "heartbeat"}]
            else:
                messages = [] if disconnect.done() else await _build_messages(subscriber, batch)
            for message in messages:
                await websocket.send_json(message)
                heartbeat_at = loop.time() + HEARTBEAT_INTERVAL_SECONDS
    finally:
        disconnect.cancel()


async def _build_messages(subscriber: Subscriber, batch: EventBatch) -> list[dict[str, str]]:
    if batch.has_gap:
        await subscriber.reload_tracked_records()
        return [{"kind": "refetch"}]
    events = await subscriber.filter_events(batch.events)
    return [{"kind": event.kind, "id": str(event.record_id)} for event in events]


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
