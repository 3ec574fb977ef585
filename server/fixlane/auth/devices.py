"""Lists and revokes signed-in devices."""

from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from fixlane.auth.context import AuthContext
from fixlane.auth.permissions import Permission
from fixlane.auth.schemas import DeviceRead
from fixlane.auth.tokens import mark_device_revoked
from fixlane.core.errors import NotFoundError
from fixlane.core.schema import NamedReference
from fixlane.models.auth import Challenge, Device
from fixlane.models.companies import User


def select_visible_devices(context: AuthContext) -> Select[Device, User]:
    statement = select(Device, User).join(User).where(col(Device.revoked_at).is_(None))
    if context.has_permission(Permission.MANAGE_ALL_DEVICES):
        return statement.where(User.company_id == context.company_id)
    return statement.where(User.id == context.user_id)


async def list_devices(session: AsyncSession, context: AuthContext) -> list[DeviceRead]:
    statement = select_visible_devices(context).order_by(col(Device.last_seen_at).desc())
    return [
        DeviceRead(
            id=device.id,
            user=NamedReference.model_validate(user),
            label=device.label,
            platform=device.platform,
            last_seen_at=device.last_seen_at,
            is_current=device.id == context.device_id,
        )
        for device, user in await session.exec(statement)
    ]


async def get_device(
    session: AsyncSession, context: AuthContext, device_id: UUID
) -> tuple[Device, User]:
    statement = select_visible_devices(context).where(Device.id == device_id)
    row = (await session.exec(statement)).first()
    if row is None:
        raise NotFoundError("Device", device_id)
    return row


async def revoke_device(session: AsyncSession, context: AuthContext, device_id: UUID) -> None:
    device, _ = await get_device(session, context, device_id)
    mark_device_revoked(session, device)


async def revoke_current_device(session: AsyncSession, context: AuthContext) -> None:
    mark_device_revoked(session, await session.get_one(Device, context.device_id))


async def revoke_user_sessions(
    session: AsyncSession, user_id: UUID, kept_device_id: UUID | None = None
) -> None:
    """Revoke the user's devices, and cancel the sign-ins that wait for their code."""
    await session.exec(delete(Challenge).where(col(Challenge.user_id) == user_id))
    statement = select(Device).where(Device.user_id == user_id, col(Device.revoked_at).is_(None))
    for device in await session.exec(statement):
        if device.id != kept_device_id:
            mark_device_revoked(session, device)
