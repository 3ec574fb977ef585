"""Decides which events one signed-in device may receive."""

from collections.abc import Iterable
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import AuthContext
from fixlane.auth.dependencies import load_auth_context
from fixlane.core.events import Event, EventKind
from fixlane.live.buffer import EventBuffer
from fixlane.live.hub import EventHub
from fixlane.live.scopes import EVENT_SCOPES, group_record_ids


class Subscriber:
    """Each method reloads the device, role and stores, and raises if access has ended.

    A record that was reassigned or deleted fails the visibility check, yet it has to leave the
    device's lists. So the ids that can be lost are tracked, and each loss is reported once.
    """

    def __init__(
        self, hub: EventHub, buffer: EventBuffer, device_id: UUID, store_selection: str
    ) -> None:
        self._hub = hub
        self._buffer = buffer
        self._device_id = device_id
        self._store_selection = store_selection
        self._tracked_ids: dict[EventKind, set[UUID]] = {}

    async def subscribe(self) -> None:
        async with self._hub.open_session() as session:
            self._update_topics(await self._load_context(session))

    async def reload_tracked_records(self) -> None:
        async with self._hub.open_session() as session:
            await self._track_records(session, await self._load_context(session), EVENT_SCOPES)

    async def filter_events(self, events: set[Event]) -> list[Event]:
        """Return the visible `events`, and one for each tracked record that was lost."""
        ids_by_kind = group_record_ids(events)
        async with self._hub.open_session() as session:
            context = await self._load_context(session)
            outgoing_events = await self._track_records(session, context, ids_by_kind)
            for kind, record_ids in ids_by_kind.items():
                scope = EVENT_SCOPES[kind]
                visible_ids = await scope.load_visible_ids(session, context, record_ids)
                outgoing_events.update(Event(kind, record_id) for record_id in visible_ids)
        return sorted(outgoing_events)

    async def _load_context(self, session: AsyncSession) -> AuthContext:
        context = await load_auth_context(session, self._device_id, self._store_selection)
        # Resolving the stores raises if the selection is no longer accessible.
        _ = context.stores
        return context

    async def _track_records(
        self, session: AsyncSession, context: AuthContext, kinds: Iterable[EventKind]
    ) -> set[Event]:
        """Reload the tracked ids of `kinds`, and return an event for each that is gone."""
        loss_events: set[Event] = set()
        for kind in kinds:
            current_ids = await EVENT_SCOPES[kind].load_tracked_ids(session, context)
            lost_ids = self._tracked_ids.get(kind, set()) - current_ids
            loss_events.update(Event(kind, record_id) for record_id in lost_ids)
            self._tracked_ids[kind] = current_ids
        self._update_topics(context)
        return loss_events

    def _update_topics(self, context: AuthContext) -> None:
        # A deleted record has no company to route by, so a tracked id is a topic of its own.
        topics = {context.company_id, context.user_id}.union(*self._tracked_ids.values())
        self._hub.set_topics(self._buffer, topics)
