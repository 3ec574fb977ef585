"""Gives the driver's many connection failures one type and a one-line message."""

from typing import Any

from asyncpg import PostgresError
from sqlalchemy import Dialect, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine

CONNECT_TIMEOUT_SECONDS = 10


class DatabaseUnreachableError(ConnectionError):
    pass


def translate_connect_errors(engine: AsyncEngine) -> None:
    """Make `engine` raise `DatabaseUnreachableError` when it cannot open a connection."""
    url = engine.url
    location = f"{url.host}:{url.port or 5432}/{url.database}"

    @event.listens_for(engine.sync_engine, "do_connect")
    def open_connection(
        dialect: Dialect, _record: object, arguments: list[Any], options: dict[str, Any]
    ) -> DBAPIConnection:
        try:
            return dialect.connect(*arguments, **({"timeout": CONNECT_TIMEOUT_SECONDS} | options))
        except (OSError, PostgresError, dialect.loaded_dbapi.Error) as error:
            cause = " ".join(str(error).split()) or type(error).__name__
            message = f"Cannot connect to the database {location} of DATABASE_URL: {cause}"
            raise DatabaseUnreachableError(message) from error
