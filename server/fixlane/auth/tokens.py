"""Short-lived access tokens and rotating refresh tokens."""

import secrets
from datetime import timedelta
from uuid import UUID

import jwt
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.hashing import compute_keyed_hash
from fixlane.auth.schemas import TokenPair
from fixlane.core.clock import get_current_time
from fixlane.core.errors import UnauthorizedError
from fixlane.core.events import EventKind, publish_event
from fixlane.core.settings import Settings
from fixlane.models.auth import Device, RefreshToken
from fixlane.models.companies import User

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=60)


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.jwt_secret.get_secret_value(), "HS256")


def encode_access_token(settings: Settings, device_id: UUID) -> str:
    claims = {"sub": str(device_id), "exp": get_current_time() + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, load_signing_key(settings))


def decode_access_token(settings: Settings, access_token: str) -> UUID:
    """Return the id of the device that the token was issued to."""
    try:
        claims = jwt.decode(access_token, load_signing_key(settings))
    except jwt.InvalidTokenError:
        raise UnauthorizedError(
            "invalid_token", "The access token is invalid or expired."
        ) from None
    return UUID(claims["sub"])


def issue_tokens(session: AsyncSession, settings: Settings, device_id: UUID) -> TokenPair:
    refresh_token = secrets.token_hex(32)
    _store_refresh_token(session, settings, device_id, refresh_token)
    access_token = encode_access_token(settings, device_id)
    return TokenPair(access_token=access_token, refresh_token=refresh_token)


async def rotate_tokens(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> TokenPair | UnauthorizedError:
    """Exchange `refresh_token` for its successor. Reuse of an older token revokes the device."""
    current_time = get_current_time()
    statement = (
        select(RefreshToken, Device)
        .join(Device)
        .join(User)
        .where(
            RefreshToken.token_hash == _hash_refresh_token(settings, refresh_token),
            RefreshToken.expires_at > current_time,
            col(Device.revoked_at).is_(None),
            col(User.is_active),
        )
        .with_for_update(of=[RefreshToken, Device], key_share=True)
    )
    row = (await session.exec(statement)).first()
    if row is None:
        return UnauthorizedError("session_revoked", "refreshToken is unknown, expired or revoked.")
    stored_token, device = row

    # The successor is derived, not random, so a retry after a lost response gets the same one.
    successor = compute_keyed_hash(settings, "refresh-successor", refresh_token)
    if stored_token.used_at is None:
        stored_token.used_at = current_time
        _store_refresh_token(session, settings, device.id, successor)
    else:
        stored_successor = await session.get(RefreshToken, _hash_refresh_token(settings, successor))
        if stored_successor is None or stored_successor.used_at is not None:
            mark_device_revoked(session, device)
            return UnauthorizedError("session_revoked", "refreshToken was already used.")
    return TokenPair(access_token=encode_access_token(settings, device.id), refresh_token=successor)


def mark_device_revoked(session: AsyncSession, device: Device) -> None:
    device.revoked_at = get_current_time()
    publish_event(session, EventKind.DEVICES, device.id)


def _hash_refresh_token(settings: Settings, refresh_token: str) -> str:
    return compute_keyed_hash(settings, "refresh-token", refresh_token)


def _store_refresh_token(
    session: AsyncSession, settings: Settings, device_id: UUID, refresh_token: str
) -> None:
    session.add(
        RefreshToken(
            token_hash=_hash_refresh_token(settings, refresh_token),
            device_id=device_id,
            expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME,
        )
    )
