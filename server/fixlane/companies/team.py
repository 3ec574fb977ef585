"""The owner's changes to users: role, stores, commission and deactivation."""

from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from fixlane.auth.context import AuthContext
from fixlane.auth.devices import revoke_user_sessions
from fixlane.auth.permissions import Permission
from fixlane.companies.schemas import TeamMemberRead, TeamMemberWrite
from fixlane.companies.service import lock_company
from fixlane.core.errors import ConflictError, InvalidFieldError, NotFoundError
from fixlane.models.companies import Role, StoreMembership, User


def select_visible_team(context: AuthContext) -> Select[User, list[UUID] | None]:
    """Select each user of the company, deactivated or not, with the ids of the user's stores."""
    context.require_permission(Permission.MANAGE_COMPANY)
    store_ids = select(func.array_agg(col(StoreMembership.store_id))).where(
        StoreMembership.user_id == User.id
    )
    return select(User, store_ids.scalar_subquery()).where(User.company_id == context.company_id)


async def list_team(session: AsyncSession, context: AuthContext) -> list[TeamMemberRead]:
    statement = select_visible_team(context).order_by(col(User.is_active).desc(), col(User.name))
    return [_build_member(user, store_ids) for user, store_ids in await session.exec(statement)]


async def get_member(session: AsyncSession, context: AuthContext, user_id: UUID) -> TeamMemberRead:
    return _build_member(*await _get_user_row(session, context, user_id))


async def update_member(
    session: AsyncSession, context: AuthContext, user_id: UUID, body: TeamMemberWrite
) -> None:
    await lock_company(session, context)
    user, _ = await _get_user_row(session, context, user_id)
    store_ids = resolve_store_ids(context, body)
    if body.role != Role.OWNER:
        await _require_other_owner(session, user)
    user.sqlmodel_update(body.model_dump(include={"name", "role", "commission_pct"}))
    await session.exec(delete(StoreMembership).where(col(StoreMembership.user_id) == user.id))
    session.add_all(StoreMembership(user_id=user.id, store_id=store_id) for store_id in store_ids)


async def deactivate_member(session: AsyncSession, context: AuthContext, user_id: UUID) -> None:
    await lock_company(session, context)
    user, _ = await _get_user_row(session, context, user_id)
    await _require_other_owner(session, user)
    user.is_active = False
    await revoke_user_sessions(session, user.id)


async def reactivate_member(session: AsyncSession, context: AuthContext, user_id: UUID) -> None:
    await lock_company(session, context)
    user, _ = await _get_user_row(session, context, user_id)
    user.is_active = True


def resolve_store_ids(context: AuthContext, body: TeamMemberWrite) -> list[UUID]:
    """Return the stores that need a membership. An owner has every store without one."""
    if body.role == Role.OWNER:
        return []
    if not body.store_ids:
        raise InvalidFieldError("storeIds", "store_required", "storeIds is empty.")
    if unknown_ids := set(body.store_ids) - set(context.accessible_store_ids):
        raise NotFoundError("Store", unknown_ids.pop())
    return sorted(set(body.store_ids))


async def _get_user_row(
    session: AsyncSession, context: AuthContext, user_id: UUID
) -> tuple[User, list[UUID] | None]:
    row = (await session.exec(select_visible_team(context).where(User.id == user_id))).first()
    if row is None:
        raise NotFoundError("User", user_id)
    return row


async def _require_other_owner(session: AsyncSession, user: User) -> None:
    statement = select(User.id).where(
        User.company_id == user.company_id,
        User.role == Role.OWNER,
        User.id != user.id,
        col(User.is_active),
    )
    if (await session.exec(statement)).first() is None:
        raise ConflictError("last_owner", f"User {user.id} is the company's last active owner.")


def _build_member(user: User, store_ids: list[UUID] | None) -> TeamMemberRead:
    return TeamMemberRead.model_validate(user).model_copy(update={"store_ids": store_ids or []})
