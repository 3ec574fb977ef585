"""Fixed-window rate limits, counted in PostgreSQL so that all server processes share them."""

from collections.abc import Callable
from datetime import timedelta
from hashlib import sha256
from ipaddress import ip_network

from fastapi import Request, params
from sqlalchemy import text

from fixlane.core.clock import get_current_time
from fixlane.core.dependencies import AppSettings
from fixlane.core.errors import RetryLaterError
from fixlane.core.settings import Settings

RATE_LIMIT_WINDOW = timedelta(minutes=15)

_COUNT_REQUEST = text("""
    INSERT INTO rate_limit_counter AS counter (key, request_count, expires_at)
    VALUES (:key, 1, :expires_at)
    ON CONFLICT (key) DO UPDATE SET
        request_count = CASE WHEN counter.expires_at > :current_time
            THEN counter.request_count + 1 ELSE 1 END,
        expires_at = CASE WHEN counter.expires_at > :current_time
            THEN counter.expires_at ELSE :expires_at END
    RETURNING request_count, expires_at
""")


async def enforce_rate_limit(request: Request, scope: str, subject: str, limit: int) -> None:
    """Count a request of `subject` in `scope`. Raise `RetryLaterError` past `limit` per window.

    The count commits on its own connection, so a refusal does not undo it. Call this before the
    request's first query: requests that hold one connection and wait for another can deadlock
    the pool.
    """
    current_time = get_current_time()
    parameters = {
        "key": f"{scope}:{sha256(subject.encode()).hexdigest()}",
        "current_time": current_time,
        "expires_at": current_time + RATE_LIMIT_WINDOW,
    }
    async with request.app.state.engine.begin() as connection:
        counter = (await connection.execute(_COUNT_REQUEST, parameters)).one()
    if counter.request_count > limit:
        detail = f"The limit of {limit} {scope} requests per window is reached."
        raise RetryLaterError("rate_limited", detail, counter.expires_at)


def limit_by_address(scope: str, get_limit: Callable[[Settings], int]) -> params.Depends:
    """Return an entry for a route's `dependencies` that limits requests per client address."""

    async def enforce_address_limit(request: Request, settings: AppSettings) -> None:
        await enforce_rate_limit(request, scope, _get_client_network(request), get_limit(settings))

    return params.Depends(enforce_address_limit)


def _get_client_network(request: Request) -> str:
    """An IPv6 subscriber controls a whole /64 network, which therefore counts as one client."""
    host = request.client.host if request.client else ""
    is_ipv6 = ":" in host and "." not in host
    return str(ip_network((host, 64), strict=False)) if is_ipv6 else host
