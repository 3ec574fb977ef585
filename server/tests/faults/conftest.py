"""Runs the simulation once. The tests then compare the database with the phones' journal."""

import asyncio
from collections import Counter
from contextlib import AsyncExitStack
from dataclasses import dataclass, replace
from random import Random

import httpx
import pytest

from fixlane.models.companies import Role
from tests.factories import create_product
from tests.faults.cluster import Cluster
from tests.faults.network import FaultyTransport
from tests.faults.phone import Journal, Phone
from tests.finance.factories import create_entry
from tests.support import CompanyFixture

SERVER_COUNT = 2
PHONE_COUNT = 20
PRODUCT_COUNT = 8
WRITE_COUNT = 10_000


@dataclass
class SimulationResult:
    journal: Journal
    counts: Counter
    counted_product_id: str


async def create_phones(app, phone_http, journal):
    """Create the starting records without faults, and return phones that use `phone_http`."""
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="https://testserver") as http:
        company = await CompanyFixture.create(app, http)
        stores = [company.store, company.second_store]
        owner = await company.create_caller(Role.OWNER)
        products = [await create_product(owner) for _ in range(PRODUCT_COUNT)]
        for store in stores:
            entry = await create_entry(owner.select_store(store.id))
            journal.open_entry_ids[str(store.id)] = entry["id"]
    phones = []
    for index in range(PHONE_COUNT):
        store, other_store = stores if index % 2 else reversed(stores)
        caller = await company.create_caller(Role.MANAGER, [store, other_store])
        caller = replace(caller, http=phone_http)
        phones.append(
            Phone(caller, str(other_store.id), products, products[0], journal, Random(index))
        )
    return phones


async def run_phone(phone, transport):
    while transport.counts["acknowledged"] <= WRITE_COUNT:
        await phone.run_task()


@pytest.fixture(scope="package")
async def simulation(app, settings):
    journal = Journal()
    async with AsyncExitStack() as exit_stack:
        cluster = Cluster(settings, exit_stack)
        transport = FaultyTransport(cluster.urls, Random(0))
        http = httpx.AsyncClient(transport=transport, base_url="http://127.0.0.1", trust_env=False)
        phones = await create_phones(app, await exit_stack.enter_async_context(http), journal)
        # The test's own pooled connections would be cut too.
        await app.state.engine.dispose()
        for _ in range(SERVER_COUNT):
            await cluster.start_server()
        async with asyncio.TaskGroup() as group:
            fault_tasks = [
                group.create_task(cluster.kill_servers()),
                group.create_task(cluster.cut_connections(app.state.engine.url)),
            ]
            await asyncio.wait([group.create_task(run_phone(phone, transport)) for phone in phones])
            for task in fault_tasks:
                task.cancel()
    counts = transport.counts + cluster.counts
    print(f"Simulation counts: {dict(counts)}")
    return SimulationResult(journal, counts, phones[0].counted_product["id"])
