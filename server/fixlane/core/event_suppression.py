from collections.abc import Iterator
from contextlib import contextmanager

from sqlmodel.ext.asyncio.session import AsyncSession


@contextmanager
def suppress_events(session: AsyncSession) -> Iterator[None]:
    """Discard what the block publishes, for a bulk write that publishes one event of its own."""
    earlier_payloads = session.info.pop("event_payloads", set())
    try:
        yield
    finally:
        session.info["event_payloads"] = earlier_payloads
