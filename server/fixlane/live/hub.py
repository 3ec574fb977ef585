"""Distributes the events that a worker receives to that worker's open streams."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import HTTPConnection

from fixlane.core.database import SessionFactory
from fixlane.core.events import Event
from fixlane.live.buffer import EventBuffer
from fixlane.live.scopes import load_event_topics

HUB_BUFFER_CAPACITY = 10_000
STREAM_BUFFER_CAPACITY = 200
# One event wakes every stream of a company. This leaves most of the pool to the requests.
MAX_SESSION_COUNT = 3

logger = logging.getLogger(__name__)


class EventHub:
    """A stream subscribes to topics. A topic is the id of a company, a user or a record."""

    def __init__(self, session_factory: SessionFactory) -> None:
        self.incoming = EventBuffer(HUB_BUFFER_CAPACITY)
        self._session_factory = session_factory
        self._session_limit = asyncio.Semaphore(MAX_SESSION_COUNT)
        self._topics_by_buffer: dict[EventBuffer, set[UUID]] = {}
        self._buffers_by_topic: dict[UUID, set[EventBuffer]] = defaultdict(set)

    @contextmanager
    def open_buffer(self) -> Iterator[EventBuffer]:
        """Register a stream's buffer. It receives every gap, and the events of its topics."""
        buffer = EventBuffer(STREAM_BUFFER_CAPACITY)
        self._topics_by_buffer[buffer] = set()
        try:
            yield buffer
        finally:
            self.set_topics(buffer, set())
            del self._topics_by_buffer[buffer]

    def set_topics(self, buffer: EventBuffer, topics: set[UUID]) -> None:
        old_topics = self._topics_by_buffer[buffer]
        for topic in topics - old_topics:
            self._buffers_by_topic[topic].add(buffer)
        for topic in old_topics - topics:
            self._buffers_by_topic[topic].remove(buffer)
            if not self._buffers_by_topic[topic]:
                del self._buffers_by_topic[topic]
        self._topics_by_buffer[buffer] = topics

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[AsyncSession]:
        """Lend a stream a pooled connection. Close it before sending to the client."""
        async with self._session_limit, self._session_factory.begin() as session:
            yield session

    async def dispatch_events(self) -> None:
        """Run until cancelled."""
        while True:
            batch = await self.incoming.take_batch()
            if batch.has_gap:
                self._mark_gap()
            if not (batch.events and self._buffers_by_topic):
                continue
            try:
                await self._route_events(batch.events)
            except Exception:
                # An error that escaped would end live updates for the life of the worker.
                logger.exception("Routing of %d events failed.", len(batch.events))
                self._mark_gap()

    async def _route_events(self, events: set[Event]) -> None:
        async with self._session_factory() as session:
            event_topics = await load_event_topics(session, events)
        for event, topic in event_topics:
            for buffer in self._buffers_by_topic.get(topic, ()):
                buffer.add_event(event)

    def _mark_gap(self) -> None:
        for buffer in self._topics_by_buffer:
            buffer.mark_gap()


async def get_event_hub(connection: HTTPConnection) -> EventHub:
    hub: EventHub = connection.app.state.event_hub
    return hub


AppEventHub = Annotated[EventHub, Depends(get_event_hub)]
