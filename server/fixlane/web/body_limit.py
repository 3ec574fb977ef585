"""Refuses an oversized request body without reading it to the end."""

import re
from http import HTTPStatus

from fastapi import Request
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from fixlane.web.error_pages import handle_http_error

MAX_BODY_BYTES = 1024 * 1024
# A file of 10 MB, its multipart framing and the form's other fields.
MAX_UPLOAD_BODY_BYTES = 10 * 1024 * 1024 + 64 * 1024

_UPLOAD_PATH = re.compile(r"/data(/.*)?|/orders/[^/]+/photos")


class BodyLimitMiddleware:
    """Chooses the limit by path. Starlette's middleware counts a body of unknown length."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)

        request = Request(scope)
        limit = MAX_UPLOAD_BODY_BYTES if _UPLOAD_PATH.fullmatch(scope["path"]) else MAX_BODY_BYTES
        if int(request.headers.get("Content-Length", 0)) <= limit:
            return await RequestBodyLimitMiddleware(self._app, limit)(scope, receive, send)
        detail = f"The request body is larger than {limit} bytes."
        error = HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, detail)
        response = await handle_http_error(request, error)
        await response(scope, receive, send)
