"""Routers of web pages, whose errors are pages rather than problem responses."""

import re
from http import HTTPStatus

from fastapi import APIRouter, Depends, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from fixlane.core.database import RouteHandler, TransactionRoute
from fixlane.core.errors import ProblemError, UnauthorizedError
from fixlane.core.translation import get_request_locale
from fixlane.web.csrf import verify_csrf_token
from fixlane.web.rendering import redirect_to, render_page

_ERROR_TEXT_NAMES: dict[int, str] = {
    HTTPStatus.FORBIDDEN: "forbidden",
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "too_large",
    HTTPStatus.TOO_MANY_REQUESTS: "rate_limited",
    HTTPStatus.INTERNAL_SERVER_ERROR: "unavailable",
    HTTPStatus.SERVICE_UNAVAILABLE: "unavailable",
}
# The flows that have a first page of their own. A client's link must not lead to Sign-in.
_FLOW_START_PATH = re.compile(r"(/track/[\w-]+|/data|/sign-up|/forgot-password)(?=/|$)")


class PageRoute(TransactionRoute):
    """A raised error rolls back and shows an error page, or Sign-in if there is no session."""

    def get_route_handler(self) -> RouteHandler:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except UnauthorizedError:
                return redirect_to("/sign-in")
            except ProblemError as error:
                return await render_error_page(request, error.problem.status)
            except HTTPException as error:
                return await render_error_page(request, error.status_code)
            except RequestValidationError:
                return await render_error_page(request, HTTPStatus.UNPROCESSABLE_ENTITY)

        return handle_page_request


def create_form_router(prefix: str = "") -> APIRouter:
    """Each POST to this router needs the field that the `csrf_field` macro renders."""
    return APIRouter(
        prefix=prefix, route_class=PageRoute, dependencies=[Depends(verify_csrf_token)]
    )


async def render_error_page(request: Request, status_code: int) -> Response:
    locale = await get_request_locale(request)
    text_name = _ERROR_TEXT_NAMES.get(status_code, "invalid")
    flow_start = _FLOW_START_PATH.match(request.url.path)
    back_path = flow_start[0] if flow_start else "/"
    return render_page(
        request, locale, "error.html", status_code, text_name=text_name, back_path=back_path
    )
