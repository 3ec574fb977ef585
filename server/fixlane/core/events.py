"""Change events, published to every server process through PostgreSQL NOTIFY."""

from enum import StrEnum
from typing import NamedTuple, Self
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

EVENT_CHANNEL = "fixlane_events"

_NOTIFY = text("SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) payload")


class EventKind(StrEnum):
    """The type of the changed record. Each value is also the app's cache key for that type."""

    APPOINTMENTS = "appointments"
    CALLS = "calls"
    CLIENTS = "clients"
    COUNTS = "counts"
    DEVICES = "devices"
    FINANCE = "finance"
    GOALS = "goals"
    NOTIFICATIONS = "notifications"
    ORDERS = "orders"
    PRODUCTS = "products"
    QUOTES = "quotes"
    SALES = "sales"
    SERVICES = "services"


class Event(NamedTuple):
    kind: EventKind
    record_id: UUID

    def format_payload(self) -> str:
        return f"{self.kind}:{self.record_id}"

    @classmethod
    def parse_payload(cls, payload: str) -> Self:
        """Raise `ValueError` if `payload` is malformed or has an unknown kind."""
        kind, record_id = payload.split(":")
        return cls(EventKind(kind), UUID(record_id))


def publish_event(session: AsyncSession, kind: EventKind, record_id: UUID) -> None:
    """Announce that `record_id` changed. Listeners receive it only if `session` commits."""
    session.info.setdefault("event_payloads", set()).add(Event(kind, record_id).format_payload())


async def send_pending_events(session: AsyncSession) -> None:
    """Send the published events in one statement. Call it immediately before the commit."""
    if payloads := session.info.pop("event_payloads", None):
        connection = await session.connection()
        await connection.execute(_NOTIFY, {"channel": EVENT_CHANNEL, "payloads": sorted(payloads)})
