"""Turns every exception into a problem response."""

import logging
from datetime import UTC
from email.utils import format_datetime
from http import HTTPStatus

from asyncpg import DeadlockDetectedError, UniqueViolationError
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import DBAPIError, IntegrityError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from fixlane.core.errors import FieldError, Problem, ProblemError, create_problem_response
from fixlane.core.request_logging import REQUEST_ID_HEADER, request_id

DATABASE_ERRORS = (ConnectionError, DBAPIError, PoolTimeoutError)
MAX_FIELD_ERROR_COUNT = 20
# The path of an unknown field is the caller's own text.
MAX_FIELD_PATH_LENGTH = 200

logger = logging.getLogger(__name__)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ProblemError)(_handle_problem_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(IntegrityError)(_handle_integrity_error)
    for error_class in DATABASE_ERRORS:
        app.exception_handler(error_class)(handle_database_error)
    app.exception_handler(Exception)(handle_unexpected_error)


def _create_response(
    status: HTTPStatus, code: str, detail: str, errors: list[FieldError] | None = None
) -> Response:
    return create_problem_response(
        Problem(title=status.phrase, status=status, code=code, detail=detail, errors=errors)
    )


async def _handle_problem_error(_request: Request, error: ProblemError) -> Response:
    response = create_problem_response(error.problem)
    if retry_at := error.problem.retry_at:
        response.headers["Retry-After"] = format_datetime(retry_at.astimezone(UTC), usegmt=True)
    return response


async def _handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    errors = [
        FieldError(
            # The first part of `loc` is "body", "query" or "path".
            field=".".join(str(part) for part in issue["loc"][1:])[:MAX_FIELD_PATH_LENGTH]
            or "body",
            code=issue["type"],
            message=issue["msg"],
        )
        for issue in error.errors()[:MAX_FIELD_ERROR_COUNT]
    ]
    detail = "; ".join(f"{field_error.field}: {field_error.message}" for field_error in errors)
    return _create_response(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_input", detail, errors)


async def handle_http_error(_request: Request, error: HTTPException) -> Response:
    status = HTTPStatus(error.status_code)
    # The name of status 413 differs between Python versions.
    is_too_large = status == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "body_too_large" if is_too_large else status.name.lower()
    response = _create_response(status, code, error.detail)
    response.headers.update(error.headers or {})
    return response


async def _handle_integrity_error(_request: Request, error: IntegrityError) -> Response:
    if getattr(error.orig, "sqlstate", None) != UniqueViolationError.sqlstate:
        raise error
    detail = "A record with the same id or unique value already exists."
    return _create_response(HTTPStatus.CONFLICT, "already_exists", detail)


async def handle_database_error(_request: Request, error: Exception) -> Response:
    """Answer 503, which the phone retries without limit, when a retry can succeed."""
    if isinstance(error, DBAPIError):
        is_deadlock = getattr(error.orig, "sqlstate", None) == DeadlockDetectedError.sqlstate
        if not (error.connection_invalidated or is_deadlock):
            raise error
    # SQLAlchemy's own message can start with a note on autoflush instead of the cause.
    cause = getattr(error, "orig", error)
    logger.error("Database unavailable: %s", str(cause).partition("\n")[0])
    detail = "The database is unavailable."
    return _create_response(HTTPStatus.SERVICE_UNAVAILABLE, "unavailable", detail)


async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
    """Starlette calls this outside all middleware, and then lets uvicorn log the traceback."""
    detail = "The request failed with an unexpected error."
    response = _create_response(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", detail)
    response.headers[REQUEST_ID_HEADER] = request_id.get()
    return response
