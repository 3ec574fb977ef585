"""The server-sent events that keep a link's page current."""

import asyncio
from collections.abc import AsyncIterator, Callable
from uuid import UUID

from sse_starlette import ServerSentEvent

from fixlane.core.settings import Settings
from fixlane.links.queries import LinkView, load_link_view
from fixlane.live.hub import EventHub

# The browser then reconnects. That bounds the streams per address through the rate limit, and
# shows changes that come from the clock alone, such as an expiry.
STREAM_LIFETIME_SECONDS = 600


async def generate_page_events(
    hub: EventHub, settings: Settings, token: str, render_content: Callable[[LinkView], str]
) -> AsyncIterator[ServerSentEvent]:
    """Yield `content` with the page's HTML whenever it differs, and `closed` if the link ends."""
    deadline = asyncio.get_running_loop().time() + STREAM_LIFETIME_SECONDS
    topics: set[UUID] = set()
    sent_html = None
    with hub.open_buffer() as buffer:
        # A disconnect cancels this generator. The shield lets a query release its connection.
        while view := await asyncio.shield(_load_view(hub, settings, token)):
            if view.record_ids != topics:
                topics = view.record_ids
                hub.set_topics(buffer, topics)
                # Read again, since a change may have committed before the subscription.
                continue
            if (html := render_content(view)) != sent_html:
                sent_html = html
                yield ServerSentEvent(html, event="content")
            try:
                async with asyncio.timeout_at(deadline):
                    await buffer.take_batch()
            except TimeoutError:
                return
    yield ServerSentEvent("closed", event="closed")


async def _load_view(hub: EventHub, settings: Settings, token: str) -> LinkView | None:
    async with hub.open_session() as session:
        return await load_link_view(session, settings, token)
