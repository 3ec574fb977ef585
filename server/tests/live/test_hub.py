import asyncio
from uuid import UUID, uuid4

import pytest
from sqlalchemy import event as sqlalchemy_event

from fixlane.core.events import Event, EventKind
from fixlane.live.buffer import EventBatch, EventBuffer
from fixlane.live.hub import EventHub
from tests.factories import create_client


@pytest.fixture
async def hub(app):
    hub = EventHub(app.state.session_factory)
    dispatcher = asyncio.create_task(hub.dispatch_events())
    yield hub
    dispatcher.cancel()


def create_event():
    return Event(EventKind.ORDERS, uuid4())


async def create_client_event(caller):
    return Event(EventKind.CLIENTS, UUID((await create_client(caller))["id"]))


async def test_buffer_merges_repeated_events():
    buffer, event = EventBuffer(capacity=1), create_event()

    buffer.add_event(event)
    buffer.add_event(event)

    assert await buffer.take_batch() == EventBatch({event})


async def test_buffer_overflow_becomes_a_gap():
    buffer = EventBuffer(capacity=2)

    for _ in range(10):
        buffer.add_event(create_event())

    assert await buffer.take_batch() == EventBatch(has_gap=True)


async def test_event_does_not_wake_another_company(hub, company, other_company, manager):
    event = await create_client_event(manager)
    with hub.open_buffer() as own_buffer, hub.open_buffer() as other_buffer:
        hub.set_topics(own_buffer, {company.record.id})
        hub.set_topics(other_buffer, {other_company.record.id})

        hub.incoming.add_event(event)

        assert await own_buffer.take_batch() == EventBatch({event})
        with pytest.raises(TimeoutError):
            await asyncio.wait_for(other_buffer.take_batch(), 0.05)


async def test_batch_of_one_kind_is_routed_by_one_query(app, hub, company, manager):
    events = {await create_client_event(manager) for _ in range(3)}
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    listener = (app.state.engine.sync_engine, "before_cursor_execute", record_statement)
    sqlalchemy_event.listen(*listener)
    with hub.open_buffer() as buffer:
        hub.set_topics(buffer, {company.record.id})
        for event in events:
            hub.incoming.add_event(event)
        batch = await buffer.take_batch()
    sqlalchemy_event.remove(*listener)

    assert (batch.events, len(statements)) == (events, 1)


async def test_routing_failure_becomes_a_gap(hub, monkeypatch):
    async def raise_connection_error(_session, _events):
        raise ConnectionError

    monkeypatch.setattr("fixlane.live.hub.load_event_topics", raise_connection_error)
    with hub.open_buffer() as buffer:
        hub.set_topics(buffer, {uuid4()})

        hub.incoming.add_event(create_event())

        assert (await buffer.take_batch()).has_gap
