"""One log line per request, and a request id on every line and response."""

import logging
import time
from contextvars import ContextVar
from typing import Any
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_ID_HEADER = "X-Request-Id"

request_id: ContextVar[str] = ContextVar("request_id", default="-")

logger = logging.getLogger("fixlane.request")


class RequestIdFilter(logging.Filter):
    def filter(self, record: logging.LogRecord) -> bool:
        record.request_id = request_id.get()
        return True


class RequestLoggingMiddleware:
    """Logs the route's template, since a path can hold a token and a query holds search text."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)

        # Not reset: each request has its own task, and uvicorn logs an exception after this call.
        request_id.set(uuid4().hex)
        start_time = time.perf_counter()
        status = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id.get()
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            route_path = getattr(scope.get("route"), "path", "-")
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info("%s %s %d %.0f ms", scope["method"], route_path, status, duration_ms)


def build_logging_config(level: str) -> dict[str, Any]:
    """Libraries log warnings only: at INFO, uvicorn logs the full address of a WebSocket."""
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "filters": {"request_id": {"()": RequestIdFilter}},
        "formatters": {
            "line": {"format": "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s"}
        },
        "handlers": {
            "stderr": {
                "class": "logging.StreamHandler",
                "formatter": "line",
                "filters": ["request_id"],
            }
        },
        "root": {"level": "WARNING", "handlers": ["stderr"]},
        "loggers": {"fixlane": {"level": level}},
    }
