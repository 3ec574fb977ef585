"""Shows a browser a page for an error that no page route handled, such as an unknown address."""

from fastapi import FastAPI, Request, Response
from starlette.exceptions import HTTPException

from fixlane.core import error_handlers
from fixlane.web.routing import render_error_page


def register_error_pages(app: FastAPI) -> None:
    """Call after `register_error_handlers`, whose handlers these wrap."""
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(Exception)(_handle_unexpected_error)
    for error_class in error_handlers.DATABASE_ERRORS:
        app.exception_handler(error_class)(_handle_database_error)


async def handle_http_error(request: Request, error: HTTPException) -> Response:
    return await _choose_format(request, await error_handlers.handle_http_error(request, error))


async def _handle_database_error(request: Request, error: Exception) -> Response:
    return await _choose_format(request, await error_handlers.handle_database_error(request, error))


async def _handle_unexpected_error(request: Request, error: Exception) -> Response:
    response = await error_handlers.handle_unexpected_error(request, error)
    return await _choose_format(request, response)


async def _choose_format(request: Request, problem_response: Response) -> Response:
    if "text/html" in request.headers.get("Accept", ""):
        return await render_error_page(request, problem_response.status_code)
    return problem_response
