"""Checks the token, the device and the user on every request."""

from datetime import timedelta
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPBearer
from sqlalchemy import Select, bindparam, select, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.context import USER_HAS_STORE_ACCESS, AuthContext, StoreScope
from fixlane.auth.tokens import decode_access_token
from fixlane.core.clock import get_current_time
from fixlane.core.database import get_session
from fixlane.core.dependencies import get_settings
from fixlane.core.errors import UnauthorizedError
from fixlane.models.auth import Device
from fixlane.models.companies import Store, User

# `last_seen_at` is written at most this often, so that most reads write nothing.
LAST_SEEN_RESOLUTION = timedelta(minutes=5)

# One row per accessible store.
_SELECT_CALLER: Select[*tuple[Any, ...]] = (
    select(
        col(Device.user_id),
        col(Device.last_seen_at),
        col(User.company_id),
        col(User.role),
        col(Store.id).label("store_id"),
        col(Store.time_zone),
    )
    .join_from(Device, User)
    .outerjoin(Store, USER_HAS_STORE_ACCESS)
    .where(
        col(Device.id) == bindparam("device_id"),
        col(Device.revoked_at).is_(None),
        col(User.is_active),
    )
)


async def load_auth_context(
    session: AsyncSession, device_id: UUID, store_selection: str | None
) -> AuthContext:
    connection = await session.connection()
    rows = (await connection.execute(_SELECT_CALLER, {"device_id": device_id})).all()
    if not rows:
        raise UnauthorizedError("session_revoked", f"Device {device_id} is revoked.")
    caller = rows[0]
    current_time = get_current_time()
    if current_time - caller.last_seen_at > LAST_SEEN_RESOLUTION:
        await connection.execute(
            update(Device).where(col(Device.id) == device_id).values(last_seen_at=current_time)
        )
    return AuthContext(
        user_id=caller.user_id,
        company_id=caller.company_id,
        role=caller.role,
        accessible_stores=tuple(
            StoreScope(row.store_id, row.time_zone) for row in rows if row.store_id
        ),
        store_selection=store_selection,
        device_id=device_id,
    )


class _Authenticator(HTTPBearer):
    """One dependency rather than two, since FastAPI resolves a nested one again for each use."""

    async def __call__(self, request: Request) -> AuthContext:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            detail = "The Authorization header has no bearer token."
            raise UnauthorizedError("invalid_token", detail)
        device_id = decode_access_token(await get_settings(request), credentials.credentials)
        session = await get_session(request)
        return await load_auth_context(session, device_id, request.headers.get("X-Store-Id"))


Context = Annotated[
    AuthContext, Depends(_Authenticator(scheme_name="HTTPBearer", auto_error=False))
]
