"""Reports a violated unique constraint as an error on the request field that caused it."""

from collections.abc import Mapping

from sqlalchemy.exc import IntegrityError
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.core.errors import InvalidFieldError


async def flush_unique(session: AsyncSession, fields_by_constraint: Mapping[str, str]) -> None:
    """Flush `session`. Unlike a prior SELECT, the constraint also catches a concurrent write."""
    try:
        await session.flush()
    except IntegrityError as error:
        field = fields_by_constraint.get(getattr(error.driver_exception, "constraint_name", ""))
        if field is None:
            raise
        detail = f"{field} has a value that another record already uses."
        raise InvalidFieldError(field, "duplicate_value", detail) from error
