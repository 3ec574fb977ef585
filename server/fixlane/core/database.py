"""The connection pool, and the transaction that spans a request."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import Depends, Request, Response
from fastapi.routing import APIRoute
from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.core.events import send_pending_events
from fixlane.core.settings import DatabaseSettings

SessionFactory = async_sessionmaker[AsyncSession]
RouteHandler = Callable[[Request], Coroutine[Any, Any, Response]]


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    url = make_url(str(settings.database_url)).set(drivername="postgresql+asyncpg")
    return create_async_engine(
        url, pool_size=settings.database_pool_size, max_overflow=0, hide_parameters=True
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


class TransactionRoute(APIRoute):
    """Runs a request in one transaction, committed before the response is sent.

    A raised error rolls the transaction back. A returned response commits it, whatever its status.
    """

    def get_route_handler(self) -> RouteHandler:
        handle_request = super().get_route_handler()

        async def handle_in_transaction(request: Request) -> Response:
            session_factory: SessionFactory = request.app.state.session_factory
            async with session_factory() as session:
                request.state.session = session
                response = await handle_request(request)
                await self.prepare_commit(request, response)
                await send_pending_events(session)
                await session.commit()
            return response

        return handle_in_transaction

    async def prepare_commit(self, request: Request, response: Response) -> None:
        """Hook for a subclass that stores something about `response` in the same transaction."""


async def get_session(request: Request) -> AsyncSession:
    session: AsyncSession = request.state.session
    return session


Session = Annotated[AsyncSession, Depends(get_session)]
