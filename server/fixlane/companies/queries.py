from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import USER_HAS_STORE_ACCESS, AuthContext
from fixlane.companies.schemas import MemberRead
from fixlane.models.companies import Store, User

# The active users who have access to one of the stores.
_SELECT_MEMBERS = (
    select(User)
    .join(Store, USER_HAS_STORE_ACCESS)
    .where(col(Store.id).in_(bindparam("store_ids")), col(User.is_active))
    .distinct()
)
_SELECT_MEMBER_ID = _SELECT_MEMBERS.with_only_columns(col(User.id)).where(
    col(User.id) == bindparam("user_id")
)


async def is_visible_member(session: AsyncSession, context: AuthContext, user_id: UUID) -> bool:
    parameters = {"store_ids": context.store_ids, "user_id": user_id}
    connection = await session.connection()
    return await connection.scalar(_SELECT_MEMBER_ID, parameters) is not None


async def list_members(session: AsyncSession, context: AuthContext) -> list[MemberRead]:
    users = await session.exec(
        _SELECT_MEMBERS.order_by(col(User.name)), params={"store_ids": context.store_ids}
    )
    return [MemberRead.model_validate(user) for user in users]
