import asyncio
from contextlib import AsyncExitStack

import pytest

from tests.factories import change_status, create_order
from tests.links.factories import find_action_url, share_link, submit_decision
from tests.live.factories import RECEIVE_TIMEOUT_SECONDS, build_event
from tests.quotes.factories import (
    build_source_fields,
    create_approved_quote,
    create_sent_quote,
    request_quote_order,
)
from tests.support import read_json


async def read_event(lines):
    """Return the text of the next server-sent event."""
    event_lines = []
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        while line := await anext(lines):
            event_lines.append(line)
    return "\n".join(event_lines)


@pytest.fixture
async def open_stream(server):
    """Return a function that opens a page's stream and skips its initial content."""
    async with AsyncExitStack() as stack:

        async def open_page_stream(page_path):
            response = await stack.enter_async_context(server.stream("GET", f"{page_path}/events"))
            lines = response.aiter_lines()
            assert (await read_event(lines)).startswith("event: content")
            return lines

        yield open_page_stream


async def test_status_change_reaches_the_page(open_stream, manager):
    order = await create_order(manager)
    lines = await open_stream(await share_link(manager, "orders", order))

    await change_status(manager, order, "in_repair")

    assert "We are working on it" in await read_event(lines)


async def test_new_quote_reaches_the_order_page(open_stream, manager):
    order = await create_order(manager)
    lines = await open_stream(await share_link(manager, "orders", order))

    await create_sent_quote(manager, **build_source_fields(order))

    assert "Awaiting your answer" in await read_event(lines)


async def test_quote_page_follows_the_order_made_from_it(open_stream, manager):
    quote = await create_approved_quote(manager)
    lines = await open_stream(await share_link(manager, "quotes", quote))
    order = read_json(await request_quote_order(manager, quote))
    await read_event(lines)

    await change_status(manager, order, "in_repair")

    assert "We are working on it" in await read_event(lines)


async def test_revoking_the_link_closes_the_stream(open_stream, manager):
    order = await create_order(manager)
    lines = await open_stream(await share_link(manager, "orders", order))

    await manager.delete(f"/orders/{order['id']}/link")

    assert (await read_event(lines)).startswith("event: closed")


async def test_streams_hold_no_pooled_connection(settings, server, open_stream, manager):
    page_path = await share_link(manager, "orders", await create_order(manager))

    for _ in range(settings.database_pool_size + 1):
        await open_stream(page_path)

    assert (await server.get(page_path)).status_code == 200


async def test_client_approval_reaches_the_attendant(http, subscribe, manager, attendant):
    quote = await create_sent_quote(attendant)
    approve_url = await find_action_url(
        http, await share_link(attendant, "quotes", quote), "approve"
    )
    socket = await subscribe(attendant)
    await socket.drain_messages(manager)

    await submit_decision(http, approve_url)

    messages = await socket.drain_messages(manager)
    assert build_event("quotes", quote) in messages
    assert "notifications" in [message["kind"] for message in messages]
