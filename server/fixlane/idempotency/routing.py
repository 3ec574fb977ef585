"""The router of store routes: authenticated, read-only when consolidated, and idempotent."""

from hashlib import sha256

from fastapi import APIRouter, Depends, Request, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.dependencies import Context
from fixlane.core.database import RouteHandler, SessionFactory, TransactionRoute, get_session
from fixlane.idempotency.service import claim_key, store_response

_READ_METHODS = ("GET", "HEAD")


class DuplicateRequestError(Exception):
    """Skips the route function of a write that was already applied."""

    def __init__(self, stored_response: Response) -> None:
        self.stored_response = stored_response


class IdempotentRoute(TransactionRoute):
    def get_route_handler(self) -> RouteHandler:
        handle_request = super().get_route_handler()

        async def handle_once(request: Request) -> Response:
            try:
                return await handle_request(request)
            except DuplicateRequestError as duplicate:
                return duplicate.stored_response

        return handle_once

    def create_session(self, request: Request) -> AsyncSession:
        """A read skips BEGIN and COMMIT, which change nothing for it under READ COMMITTED."""
        if request.method not in _READ_METHODS:
            return super().create_session(request)
        session_factory: SessionFactory = request.app.state.read_session_factory
        return session_factory()

    async def prepare_commit(self, request: Request, response: Response) -> None:
        if claim := getattr(request.state, "idempotency_claim", None):
            user_id, key = claim
            session = await get_session(request)
            await store_response(session, user_id, key, response.status_code, bytes(response.body))


def create_store_router(tag: str) -> APIRouter:
    return APIRouter(route_class=IdempotentRoute, dependencies=[Depends(_begin_write)], tags=[tag])


async def _begin_write(request: Request, context: Context) -> None:
    if request.method in _READ_METHODS:
        return
    store = context.require_single_store()
    key = request.headers.get("Idempotency-Key")
    if not key:
        return

    request_hash = sha256(f"{request.method} {request.url.path} {store.id}".encode())
    # A multipart body has a new boundary on each attempt, so only a JSON body is compared.
    if request.headers.get("Content-Type", "").startswith("application/json"):
        request_hash.update(await request.body())
    session = await get_session(request)
    stored_key = await claim_key(session, context.user_id, key, request_hash.hexdigest())
    if stored_key is not None and stored_key.response_status is not None:
        raise DuplicateRequestError(
            Response(
                stored_key.response_body, stored_key.response_status, media_type="application/json"
            )
        )
    request.state.idempotency_claim = (context.user_id, key)
