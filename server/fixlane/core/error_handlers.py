"""Turns every exception into a problem response."""

from http import HTTPStatus

from asyncpg import UniqueViolationError
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import DBAPIError, IntegrityError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from fixlane.core.errors import FieldError, Problem, ProblemError, create_problem_response


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ProblemError)(_handle_problem_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(IntegrityError)(_handle_integrity_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


def _create_response(
    status: HTTPStatus, code: str, detail: str, errors: list[FieldError] | None = None
) -> Response:
    return create_problem_response(
        Problem(title=status.phrase, status=status, code=code, detail=detail, errors=errors)
    )


async def _handle_problem_error(_request: Request, error: ProblemError) -> Response:
    return create_problem_response(error.problem)


async def _handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    errors = [
        FieldError(
            # The first part of `loc` is "body", "query" or "path".
            field=".".join(str(part) for part in issue["loc"][1:]) or "body",
            code=issue["type"],
            message=issue["msg"],
        )
        for issue in error.errors()[:20]
    ]
    detail = "; ".join(f"{field_error.field}: {field_error.message}" for field_error in errors)
    return _create_response(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_input", detail, errors)


async def _handle_http_error(_request: Request, error: HTTPException) -> Response:
    status = HTTPStatus(error.status_code)
    response = _create_response(status, status.name.lower(), error.detail)
    response.headers.update(error.headers or {})
    return response


async def _handle_integrity_error(_request: Request, error: IntegrityError) -> Response:
    if getattr(error.orig, "sqlstate", None) != UniqueViolationError.sqlstate:
        raise error
    detail = "A record with the same id or unique value already exists."
    return _create_response(HTTPStatus.CONFLICT, "already_exists", detail)


async def _handle_unexpected_error(_request: Request, error: Exception) -> Response:
    """Answer 503, which the phone retries without limit, when the database is unreachable."""
    is_disconnect = isinstance(error, DBAPIError) and error.connection_invalidated
    if is_disconnect or isinstance(error, ConnectionError | PoolTimeoutError):
        detail = "The database is unavailable."
        return _create_response(HTTPStatus.SERVICE_UNAVAILABLE, "unavailable", detail)
    detail = "The request failed with an unexpected error."
    return _create_response(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", detail)
