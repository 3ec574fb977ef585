import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest

from fixlane.jobs.scheduler import Job, run_exclusively, run_scheduler


async def test_running_job_is_skipped(app):
    url, name, concurrent_run = app.state.engine.url, uuid4().hex, AsyncMock()

    async def start_concurrent_run():
        await run_exclusively(url, Job(name, timedelta(hours=1), concurrent_run))

    await run_exclusively(url, Job(name, timedelta(hours=1), start_concurrent_run))

    concurrent_run.assert_not_awaited()


async def test_failed_job_releases_lock(app):
    run = AsyncMock(side_effect=[RuntimeError, None])
    job = Job(uuid4().hex, timedelta(hours=1), run)
    with pytest.raises(RuntimeError):
        await run_exclusively(app.state.engine.url, job)

    await run_exclusively(app.state.engine.url, job)

    assert run.await_count == 2


async def test_scheduler_repeats_job(app):
    run_queue = asyncio.Queue()
    job = Job(uuid4().hex, timedelta(milliseconds=200), lambda: run_queue.put("run"))

    async with run_scheduler(app.state.engine.url, [job]), asyncio.timeout(20):
        runs = [await run_queue.get(), await run_queue.get()]

    assert runs == ["run", "run"]
