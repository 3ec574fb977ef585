"""A bounded buffer of events between one producer and one consumer."""

import asyncio
from dataclasses import dataclass, field

from fixlane.core.events import Event


@dataclass
class EventBatch:
    events: set[Event] = field(default_factory=set)
    # True if events were lost, so the consumer has to read everything again.
    has_gap: bool = False


class EventBuffer:
    """Repeated events merge. Beyond `capacity` distinct ones, a gap replaces them all."""

    def __init__(self, capacity: int) -> None:
        self._capacity = capacity
        self._batch = EventBatch()
        self._is_ready = asyncio.Event()

    def add_event(self, event: Event) -> None:
        # The read that follows a gap covers every event that arrives before it.
        if self._batch.has_gap:
            return
        self._batch.events.add(event)
        if len(self._batch.events) > self._capacity:
            self.mark_gap()
        self._is_ready.set()

    def mark_gap(self) -> None:
        self._batch = EventBatch(has_gap=True)
        self._is_ready.set()

    async def take_batch(self) -> EventBatch:
        """Wait for an event or a gap, then empty the buffer."""
        await self._is_ready.wait()
        self._is_ready.clear()
        batch, self._batch = self._batch, EventBatch()
        return batch
