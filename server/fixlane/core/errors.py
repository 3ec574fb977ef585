"""The errors that services raise, and the RFC 9457 problem that each becomes."""

from datetime import datetime
from http import HTTPStatus
from typing import Any, ClassVar

from fastapi import Response
from pydantic import BaseModel

from fixlane.core.schema import Schema

PROBLEM_MEDIA_TYPE = "application/problem+json"


class FieldError(Schema):
    field: str
    code: str
    message: str


class Problem(Schema):
    title: str
    status: int
    code: str
    detail: str
    errors: list[FieldError] | None = None
    current: dict[str, Any] | None = None
    retry_at: datetime | None = None


class ProblemError(Exception):
    """`code` is part of the API: the app chooses its translated text by it."""

    status: ClassVar[HTTPStatus] = HTTPStatus.BAD_REQUEST

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.problem = Problem(
            title=self.status.phrase, status=self.status, code=code, detail=detail
        )


class UnauthorizedError(ProblemError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ProblemError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ProblemError):
    """Also raised for a record outside the caller's scope, so that its existence stays private."""

    status = HTTPStatus.NOT_FOUND

    def __init__(self, resource: str, record_id: object) -> None:
        super().__init__("not_found", f"{resource} {record_id} was not found.")


class ConflictError(ProblemError):
    """The record is not in the state that the caller expected. `current` is its stored state."""

    status = HTTPStatus.CONFLICT

    def __init__(self, code: str, detail: str, current: BaseModel | None = None) -> None:
        super().__init__(code, detail)
        if current is not None:
            self.problem.current = current.model_dump(mode="json", by_alias=True)


class InvalidFieldError(ProblemError):
    """A value breaks a business rule. `field` is its JSON path, such as `items.0.productId`."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, field: str, code: str, detail: str) -> None:
        super().__init__(code, detail)
        self.problem.errors = [FieldError(field=field, code=code, message=detail)]


class RetryLaterError(ProblemError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, code: str, detail: str, retry_at: datetime) -> None:
        super().__init__(code, detail)
        self.problem.retry_at = retry_at


class LockedError(RetryLaterError):
    status = HTTPStatus.LOCKED


class UnavailableError(ProblemError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


def create_problem_response(problem: Problem) -> Response:
    return Response(
        problem.model_dump_json(by_alias=True, exclude_none=True),
        status_code=problem.status,
        media_type=PROBLEM_MEDIA_TYPE,
        headers={"WWW-Authenticate": "Bearer"} if problem.status == 401 else None,
    )
