"""The routes of the JSON API and its OpenAPI document."""

from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from fixlane.analytics.router import router as analytics_router
from fixlane.appointments.router import router as appointments_router
from fixlane.auth.router import router as auth_router
from fixlane.calls.router import router as calls_router
from fixlane.clients.router import router as clients_router
from fixlane.companies.router import router as companies_router
from fixlane.core.errors import PROBLEM_MEDIA_TYPE, Problem
from fixlane.core.health import router as health_router
from fixlane.finance.router import router as finance_router
from fixlane.idempotency.service import MAX_KEY_LENGTH
from fixlane.links.router import router as links_router
from fixlane.live.router import router as live_router
from fixlane.notifications.router import router as notifications_router
from fixlane.orders.deposit_router import router as deposits_router
from fixlane.orders.router import router as orders_router
from fixlane.orders.warranty_router import router as warranty_router
from fixlane.photos.router import router as photos_router
from fixlane.quotes.router import router as quotes_router
from fixlane.sales.router import router as sales_router
from fixlane.signatures.router import router as signatures_router
from fixlane.stock.count_router import router as counts_router
from fixlane.stock.router import router as stock_router
from fixlane.stock.service_price_router import router as service_prices_router
from fixlane.time_entries.router import router as time_entries_router
from fixlane.web.body_limit import MAX_BODY_BYTES, MAX_UPLOAD_BODY_BYTES

ROUTERS = (
    health_router,
    auth_router,
    companies_router,
    clients_router,
    stock_router,
    orders_router,
    appointments_router,
    photos_router,
    time_entries_router,
    signatures_router,
    calls_router,
    quotes_router,
    finance_router,
    sales_router,
    analytics_router,
    notifications_router,
    live_router,
    links_router,
    counts_router,
    service_prices_router,
    deposits_router,
    warranty_router,
)

DESCRIPTION = f"""
Routes on store data take an `X-Store-Id` header: a store id, or `all` for the read-only
consolidated view. Their writes take an optional `Idempotency-Key` header of up to
{MAX_KEY_LENGTH} characters. A body can have {MAX_BODY_BYTES:,} bytes, or {MAX_UPLOAD_BODY_BYTES:,}
in an upload. Errors are RFC 9457 problems with a stable `code`.
"""

_PROBLEM_RESPONSE: dict[str, Any] = {
    "model": Problem,
    "description": "A problem",
    "content": {PROBLEM_MEDIA_TYPE: {"schema": {"$ref": "#/components/schemas/Problem"}}},
}


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Build the routes alone. `create_app` adds the settings and connections that they need."""
    api = FastAPI(
        title="Fixlane",
        lifespan=lifespan,
        version=version("fixlane"),
        description=DESCRIPTION.strip(),
        responses={"4XX": _PROBLEM_RESPONSE},
        generate_unique_id_function=_get_operation_id,
        # Both pages load their scripts from a third-party host.
        docs=None,
    )
    for router in ROUTERS:
        api.include_router(router)
    return api


def _get_operation_id(route: APIRoute) -> str:
    """The route function's name becomes the name of the app's generated function."""
    return to_camel(route.name)
