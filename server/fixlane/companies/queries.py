from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fixlane.auth.context import USER_HAS_STORE_ACCESS, AuthContext
from fixlane.companies.schemas import MemberRead
from fixlane.models.companies import Store, User


def select_visible_members(context: AuthContext) -> SelectOfScalar[User]:
    """Select the active users who have access to one of the request's stores."""
    return (
        select(User)
        .join(Store, USER_HAS_STORE_ACCESS)
        .where(col(Store.id).in_(context.store_ids), col(User.is_active))
        .distinct()
    )


async def list_members(session: AsyncSession, context: AuthContext) -> list[MemberRead]:
    users = await session.exec(select_visible_members(context).order_by(col(User.name)))
    return [MemberRead.model_validate(user) for user in users]
