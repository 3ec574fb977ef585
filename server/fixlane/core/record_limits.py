from sqlalchemy import ColumnElement, func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.core.errors import InvalidFieldError


async def check_record_limit(
    session: AsyncSession, condition: ColumnElement[bool], max_count: int, field: str
) -> None:
    """Refuse one more row that matches `condition`. This bounds the unpaginated lists."""
    if (await session.exec(select(func.count()).where(condition))).one() >= max_count:
        detail = f"{field} already has the maximum of {max_count} records of this type."
        raise InvalidFieldError(field, "too_many_records", detail)
