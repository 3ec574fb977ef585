"""Every server process schedules the jobs. An advisory lock lets one at a time run each."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, timedelta
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import URL, NullPool, func, select
from sqlalchemy.ext.asyncio import create_async_engine

from fixlane.core.clock import get_current_time
from fixlane.core.database import SessionFactory
from fixlane.core.database_errors import DatabaseUnreachableError, translate_connect_errors
from fixlane.core.mail import Mailer
from fixlane.core.settings import Settings
from fixlane.jobs.orphaned_files import delete_orphaned_files
from fixlane.jobs.pruning import prune_expired_rows, revoke_expired_devices
from fixlane.links.mail_delivery import send_due_mails

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    run: Callable[[], Awaitable[object]]


def list_jobs(session_factory: SessionFactory, settings: Settings, mailer: Mailer) -> list[Job]:
    hour = timedelta(hours=1)
    return [
        Job("prune_expired_rows", hour, partial(prune_expired_rows, session_factory)),
        Job("revoke_expired_devices", hour, partial(revoke_expired_devices, session_factory)),
        Job(
            "delete_orphaned_files",
            hour,
            partial(delete_orphaned_files, session_factory, settings.media_directory),
        ),
        Job(
            "send_due_mails",
            timedelta(seconds=30),
            partial(send_due_mails, session_factory, settings, mailer),
        ),
    ]


@asynccontextmanager
async def run_scheduler(database_url: URL, jobs: list[Job]) -> AsyncIterator[None]:
    """Run each job at the start, so that frequent restarts skip none, and then at its interval."""
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            run_exclusively,
            "interval",
            args=[database_url, job],
            name=job.name,
            seconds=job.interval.total_seconds(),
            next_run_time=get_current_time(),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()


async def run_exclusively(database_url: URL, job: Job) -> None:
    """Skip `job` if another process is running it.

    The lock has a connection outside the pool, and closing that connection releases it.
    """
    engine = create_async_engine(database_url, poolclass=NullPool, isolation_level="AUTOCOMMIT")
    translate_connect_errors(engine)
    acquire_lock = select(func.pg_try_advisory_lock(func.hashtext(f"job:{job.name}")))
    try:
        async with engine.connect() as connection:
            if await connection.scalar(acquire_lock):
                await job.run()
    except DatabaseUnreachableError as error:
        logger.error("Job %s did not run. %s", job.name, error)
