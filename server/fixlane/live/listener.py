"""The worker's one LISTEN connection, outside the pool."""

import asyncio
import logging
from contextlib import suppress
from typing import cast

import asyncpg
from sqlalchemy import URL, NullPool
from sqlalchemy.ext.asyncio import create_async_engine

from fixlane.core.events import EVENT_CHANNEL, Event
from fixlane.live.buffer import EventBuffer

APPLICATION_NAME = "fixlane-listener"
FIRST_RECONNECT_DELAY_SECONDS = 0.25
MAX_RECONNECT_DELAY_SECONDS = 5.0
PROBE_INTERVAL_SECONDS = 15
DATABASE_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)


class EventListener:
    def __init__(self, database_url: URL, buffer: EventBuffer) -> None:
        self._engine = create_async_engine(
            database_url,
            poolclass=NullPool,
            connect_args={
                "timeout": DATABASE_TIMEOUT_SECONDS,
                "command_timeout": DATABASE_TIMEOUT_SECONDS,
                "server_settings": {"application_name": APPLICATION_NAME},
            },
        )
        self._buffer = buffer
        self._reconnect_delay = FIRST_RECONNECT_DELAY_SECONDS

    async def receive_events(self) -> None:
        """Fill the buffer until cancelled, reconnecting with backoff after any failure."""
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                logger.warning("LISTEN failed, retrying in %s s: %r", self._reconnect_delay, error)
            await asyncio.sleep(self._reconnect_delay)
            self._reconnect_delay = min(self._reconnect_delay * 2, MAX_RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with self._engine.connect() as connection:
            raw_connection = await connection.get_raw_connection()
            driver = cast("asyncpg.Connection[asyncpg.Record]", raw_connection.driver_connection)
            is_terminated = asyncio.Event()
            driver.add_termination_listener(lambda _connection: is_terminated.set())
            try:
                await driver.add_listener(EVENT_CHANNEL, self._handle_notification)
                self._reconnect_delay = FIRST_RECONNECT_DELAY_SECONDS
                # PostgreSQL keeps no notification for a session that was not listening.
                self._buffer.mark_gap()
                while True:
                    with suppress(TimeoutError):
                        await asyncio.wait_for(is_terminated.wait(), PROBE_INTERVAL_SECONDS)
                    # Raises once the connection is closed, and also when it is half open.
                    await driver.execute("SELECT 1")
            finally:
                # A graceful close would wait for an answer from a half-open connection.
                driver.terminate()

    def _handle_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: object
    ) -> None:
        try:
            self._buffer.add_event(Event.parse_payload(str(payload)))
        except ValueError:
            # During a rolling update, a newer worker can publish a kind that this one lacks.
            logger.warning("Ignored the unknown event payload %r.", payload)
