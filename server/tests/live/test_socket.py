import json
import statistics
import time
from dataclasses import replace

import pytest
from sqlmodel import delete

from fixlane.core.events import EVENT_CHANNEL
from fixlane.models.companies import StoreMembership
from tests.factories import create_client, create_id
from tests.live.factories import (
    REFETCH,
    build_credentials,
    build_event,
    execute_sql,
    list_listener_pids,
)
from tests.live.server import run_server


async def test_write_on_one_server_reaches_a_socket_on_another_within_a_second(
    settings, subscribe, manager, attendant
):
    socket = await subscribe(manager)
    delays = []

    async with run_server(settings) as second_server:
        for _ in range(9):
            started_at = time.monotonic()
            client = await create_client(replace(attendant, http=second_server))
            await socket.receive_until(build_event("clients", client))
            delays.append(time.monotonic() - started_at)

    # The median, so that one stall of a busy host does not fail the test.
    assert statistics.median(delays) < 1


@pytest.mark.parametrize("first_message", ["hello", "{}", '{"accessToken": 1}', b"\x00"])
async def test_malformed_first_message_closes_the_socket(open_socket, first_message):
    socket = await open_socket(first_message)

    assert await socket.wait_for_close() == (4400, "invalid_input")


async def test_invalid_token_closes_the_socket(open_socket, manager):
    socket = await open_socket(json.dumps(build_credentials(manager) | {"accessToken": "wrong"}))

    assert await socket.wait_for_close() == (4401, "invalid_token")


async def test_inaccessible_store_closes_the_socket(open_socket, manager):
    socket = await open_socket(json.dumps(build_credentials(manager.select_store(create_id()))))

    assert await socket.wait_for_close() == (4404, "not_found")


async def test_technician_cannot_subscribe_to_all_stores(open_socket, technician):
    socket = await open_socket(json.dumps(build_credentials(technician.select_store("all"))))

    assert await socket.wait_for_close() == (4403, "not_permitted")


async def test_revoking_a_device_closes_its_socket(subscribe, owner, technician):
    socket = await subscribe(technician)

    await owner.delete(f"/devices/{technician.device.id}")

    assert await socket.wait_for_close() == (4401, "session_revoked")


async def test_event_after_a_lost_membership_closes_the_socket(app, subscribe, manager, attendant):
    socket = await subscribe(attendant)
    async with app.state.session_factory.begin() as session:
        await session.exec(delete(StoreMembership).where(StoreMembership.user_id == attendant.id))

    await create_client(manager)

    assert await socket.wait_for_close() == (4404, "not_found")


async def test_sockets_share_one_listening_connection(app, subscribe, manager, attendant):
    await subscribe(manager)
    await subscribe(attendant)

    assert len(await list_listener_pids(app)) == 1


async def test_more_sockets_than_pooled_connections_all_receive(settings, subscribe, manager):
    sockets = [await subscribe(manager) for _ in range(settings.database_pool_size * 2)]

    client = await create_client(manager)

    for socket in sockets:
        assert await socket.receive_message() == build_event("clients", client)


async def test_listener_reconnects_and_requests_a_refetch(app, subscribe, manager):
    socket = await subscribe(manager)
    [listener_pid] = await list_listener_pids(app)

    await execute_sql(app, "SELECT pg_terminate_backend(:pid)", pid=listener_pid)

    assert await socket.receive_message() == REFETCH
    client = await create_client(manager)
    assert await socket.receive_message() == build_event("clients", client)


async def test_unknown_payload_is_ignored(app, subscribe, manager):
    socket = await subscribe(manager)

    await execute_sql(app, "SELECT pg_notify(:channel, 'unknown:1')", channel=EVENT_CHANNEL)

    assert await socket.drain_messages(manager) == []
