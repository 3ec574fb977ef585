from dataclasses import replace

import pytest
from sqlalchemy import event, make_url
from sqlalchemy.exc import DBAPIError

from fixlane.core.database import create_engine, create_session_factory
from fixlane.core.file_markers import create_marker, get_current_transaction
from fixlane.core.file_storage import build_file_path, write_file
from fixlane.core.settings import DatabaseSettings
from fixlane.jobs.orphaned_files import delete_orphaned_files

FILE_NAME = "0a.full.jpg"


@pytest.fixture
async def session(app):
    async with app.state.session_factory() as session:
        yield session


@pytest.fixture
def run_job(app, tmp_path):
    """Return a function that runs the job and lists the names of the remaining files."""

    async def list_remaining_files(session_factory=app.state.session_factory):
        await delete_orphaned_files(session_factory, tmp_path)
        return [path.name for path in tmp_path.rglob("*") if path.is_file()]

    return list_remaining_files


@pytest.fixture
async def empty_session_factory(database_url):
    """Sessions on another database of the same cluster, which has no tables."""
    url = make_url(database_url).set(database="postgres").render_as_string(hide_password=False)
    engine = create_engine(DatabaseSettings(database_url=url))
    yield create_session_factory(engine)
    await engine.dispose()


async def write_marked_file(session, media_directory):
    """Leave the file and its marker behind, as a killed process does."""
    await write_file(session, media_directory, FILE_NAME, b"photo")
    session.info.clear()


def write_unmarked_file(media_directory):
    path = build_file_path(media_directory, FILE_NAME)
    path.parent.mkdir()
    path.write_bytes(b"photo")


async def test_file_of_aborted_transaction_is_deleted(session, tmp_path, run_job):
    await write_marked_file(session, tmp_path)
    await session.rollback()

    assert await run_job() == []


async def test_file_of_failed_commit_is_deleted(session, tmp_path, run_job):
    await write_file(session, tmp_path, FILE_NAME, b"photo")
    connection = await session.connection()

    @event.listens_for(connection.sync_connection, "commit")
    def terminate_backend(sync_connection):
        sync_connection.exec_driver_sql("SELECT pg_terminate_backend(pg_backend_pid())")

    with pytest.raises(DBAPIError):
        await session.commit()

    assert await run_job() == []


async def test_file_of_committed_transaction_loses_only_marker(session, tmp_path, run_job):
    await write_marked_file(session, tmp_path)
    await session.commit()

    assert await run_job() == [FILE_NAME]


async def test_file_of_open_transaction_is_kept(session, tmp_path, run_job):
    await write_marked_file(session, tmp_path)

    assert FILE_NAME in await run_job()


async def test_file_is_deleted_by_first_run_after_abort(session, tmp_path, run_job):
    await write_marked_file(session, tmp_path)
    await run_job()
    await session.rollback()

    assert await run_job() == []


async def test_unmarked_file_is_kept(tmp_path, run_job):
    write_unmarked_file(tmp_path)

    assert await run_job() == [FILE_NAME]


async def test_empty_database_keeps_committed_file(
    session, tmp_path, run_job, empty_session_factory
):
    await write_marked_file(session, tmp_path)
    await session.commit()

    assert await run_job(empty_session_factory) == [FILE_NAME]


async def test_file_of_other_cluster_is_kept(session, tmp_path, run_job):
    aborted_transaction = await get_current_transaction(session)
    await session.rollback()
    write_unmarked_file(tmp_path)
    await create_marker(tmp_path, replace(aborted_transaction, system_id=1), FILE_NAME)

    assert await run_job() == [FILE_NAME]


async def test_file_newer_than_restored_cluster_is_kept(session, tmp_path, run_job):
    transaction = await get_current_transaction(session)
    write_unmarked_file(tmp_path)
    await create_marker(tmp_path, replace(transaction, id=transaction.id + 10**9), FILE_NAME)

    assert await run_job() == [FILE_NAME]
