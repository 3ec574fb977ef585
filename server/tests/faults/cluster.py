"""Kills the server processes that the test started, and cuts their database connections."""

import asyncio
from collections import Counter
from contextlib import AsyncExitStack
from dataclasses import dataclass, field

from sqlalchemy import NullPool, text
from sqlalchemy.ext.asyncio import create_async_engine

from fixlane.core.settings import Settings
from tests.live.server import run_server_process

KILL_INTERVAL_SECONDS = 10
CUT_INTERVAL_SECONDS = 2
# `current_database()` is the database that the test run created.
CUT_CONNECTIONS = text("""
    WITH target AS MATERIALIZED (
        SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid()
            AND backend_type = 'client backend' AND random() < 0.5
    )
    SELECT count(*) FILTER (WHERE pg_terminate_backend(pid)) FROM target
""")


@dataclass
class Cluster:
    """`urls` lists the servers that are up, oldest first, as a load balancer would."""

    settings: Settings
    exit_stack: AsyncExitStack
    urls: list[str] = field(default_factory=list)
    processes: list[asyncio.subprocess.Process] = field(default_factory=list)
    counts: Counter = field(default_factory=Counter)
    # Held while a server starts, so that its health check is not cut.
    startup_lock: asyncio.Lock = field(default_factory=asyncio.Lock)

    async def start_server(self):
        async with self.startup_lock:
            process, url = await self.exit_stack.enter_async_context(
                run_server_process(self.settings)
            )
        self.processes.append(process)
        self.urls.append(url)

    async def kill_servers(self):
        """Replace the oldest server at each interval, until cancelled."""
        while True:
            await asyncio.sleep(KILL_INTERVAL_SECONDS)
            process = self.processes.pop(0)
            process.kill()
            await process.wait()
            self.urls.pop(0)
            self.counts["killed processes"] += 1
            await self.start_server()

    async def cut_connections(self, database_url):
        """Terminate about half of the connections at each interval, until cancelled."""
        engine = create_async_engine(database_url, poolclass=NullPool)
        while True:
            await asyncio.sleep(CUT_INTERVAL_SECONDS)
            async with self.startup_lock, engine.connect() as connection:
                self.counts["cut connections"] += await connection.scalar(CUT_CONNECTIONS)
