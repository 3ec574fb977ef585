"""Deletes the rows that have expired."""

from datetime import timedelta

from sqlmodel import col, delete, exists, or_, select, update

from fixlane.auth.codes import CODE_LIFETIME
from fixlane.core.clock import get_current_time
from fixlane.core.database import SessionFactory
from fixlane.imports.uploads import UPLOAD_LIFETIME
from fixlane.models.auth import Challenge, Device, Lockout, PasswordReset, RefreshToken
from fixlane.models.companies import Invitation, SignUp
from fixlane.models.idempotency import IdempotencyKey
from fixlane.models.imports import ImportUpload
from fixlane.models.rate_limits import RateLimitCounter
from fixlane.web.session import SESSION_LIFETIME

IDEMPOTENCY_KEY_RETENTION = timedelta(days=90)
FAILURE_COUNT_RETENTION = timedelta(days=30)
# The team page lists an expired invitation for this long, so that the owner can resend it.
EXPIRED_INVITATION_RETENTION = timedelta(days=30)


async def prune_expired_rows(session_factory: SessionFactory) -> None:
    current_time = get_current_time()
    revoked_device_ids = select(Device.id).where(col(Device.revoked_at).is_not(None))
    expiry_conditions = {
        Challenge: col(Challenge.sent_at) < current_time - CODE_LIFETIME,
        PasswordReset: col(PasswordReset.sent_at) < current_time - CODE_LIFETIME,
        SignUp: col(SignUp.sent_at) < current_time - CODE_LIFETIME,
        Invitation: col(Invitation.expires_at) < current_time - EXPIRED_INVITATION_RETENTION,
        RateLimitCounter: col(RateLimitCounter.expires_at) < current_time,
        IdempotencyKey: col(IdempotencyKey.created_at) < current_time - IDEMPOTENCY_KEY_RETENTION,
        ImportUpload: col(ImportUpload.created_at) <= current_time - UPLOAD_LIFETIME,
        RefreshToken: or_(
            col(RefreshToken.expires_at) < current_time,
            col(RefreshToken.device_id).in_(revoked_device_ids),
        ),
        Lockout: or_(
            col(Lockout.failure_count) == 0,
            col(Lockout.locked_until) < current_time,
            col(Lockout.last_failure_at) < current_time - FAILURE_COUNT_RETENTION,
        ),
    }
    for model, condition in expiry_conditions.items():
        # One transaction per table, so that no request waits on a lock for the whole run.
        async with session_factory.begin() as session:
            await session.exec(delete(model).where(condition))


async def revoke_expired_devices(session_factory: SessionFactory) -> None:
    """Remove from the device list each browser or phone that can no longer authenticate."""
    current_time = get_current_time()
    has_refresh_token = exists().where(
        col(RefreshToken.device_id) == Device.id, col(RefreshToken.expires_at) > current_time
    )
    statement = update(Device).where(
        col(Device.revoked_at).is_(None),
        col(Device.last_seen_at) < current_time - SESSION_LIFETIME,
        ~has_refresh_token,
    )
    async with session_factory.begin() as session:
        await session.exec(statement.values(revoked_at=current_time))
