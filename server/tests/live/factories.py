import asyncio
import json
from dataclasses import dataclass

from sqlalchemy import text
from websockets.asyncio.client import ClientConnection

from fixlane.auth.tokens import encode_access_token
from fixlane.live.listener import APPLICATION_NAME
from tests.factories import create_product

RECEIVE_TIMEOUT_SECONDS = 10
REFETCH = {"kind": "refetch"}


@dataclass
class LiveSocket:
    connection: ClientConnection

    async def receive_message(self):
        return json.loads(await asyncio.wait_for(self.connection.recv(), RECEIVE_TIMEOUT_SECONDS))

    async def receive_until(self, expected_message):
        """Return the messages that precede `expected_message`."""
        messages = []
        while (message := await self.receive_message()) != expected_message:
            messages.append(message)
        return messages

    async def drain_messages(self, manager):
        """Return the messages of every earlier commit, delimited by two later product events.

        The first product can share a batch with the earlier events. The second cannot.
        """
        messages = []
        for _ in range(2):
            messages += await self.receive_until(
                build_event("products", await create_product(manager))
            )
        return messages

    async def wait_for_close(self):
        await asyncio.wait_for(self.connection.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
        return self.connection.close_code, self.connection.close_reason


def build_event(kind, record):
    return {"kind": kind, "id": record["id"]}


def build_credentials(caller):
    access_token = encode_access_token(caller.app.state.settings, caller.device.id)
    return {"accessToken": access_token, "storeId": caller.store_id}


async def execute_sql(app, statement, **parameters):
    async with app.state.engine.begin() as connection:
        return (await connection.execute(text(statement), parameters)).scalars().all()


async def list_listener_pids(app):
    """Return the PostgreSQL process ids of the listeners that are ready for events."""
    statement = """
        SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = :name
            AND state = 'idle' AND (query LIKE 'LISTEN%' OR query = 'SELECT 1')
    """
    return await execute_sql(app, statement, name=APPLICATION_NAME)
