"""Two-step sign-in. A failure is returned, not raised, so that its count is committed."""

import asyncio
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.codes import (
    ChallengeExpiredError,
    InvalidCodeError,
    IssuedChallenge,
    get_open_record,
    issue_code,
    verify_code,
)
from fixlane.auth.hashing import verify_password
from fixlane.auth.lockout import begin_attempt, record_failure, reset_lockout
from fixlane.auth.permissions import ROLE_PERMISSIONS, Permission
from fixlane.auth.queries import find_active_user, get_account
from fixlane.auth.schemas import ChallengeAnswer, Credentials, SignInResult
from fixlane.auth.tokens import issue_tokens
from fixlane.core.clock import get_current_time
from fixlane.core.errors import ForbiddenError, ProblemError, UnauthorizedError
from fixlane.core.mail import Mail, compose_mail
from fixlane.core.settings import Settings
from fixlane.core.translation import Locale
from fixlane.models.auth import Challenge, Device
from fixlane.models.companies import User

# A password check holds a pooled connection while it waits for the one Argon2 thread. Further
# sign-ins wait here, before their first query, so that a burst cannot exhaust the pool.
_password_check_limit = asyncio.Semaphore(2)


async def start_sign_in(
    session: AsyncSession,
    settings: Settings,
    locale: Locale,
    credentials: Credentials,
    required_permission: Permission | None = None,
) -> IssuedChallenge | ProblemError:
    async with _password_check_limit:
        lockout = await begin_attempt(session, credentials.email)
        user = await find_active_user(session, credentials.email)
        is_match = await verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_match:
        error = UnauthorizedError("invalid_credentials", "Invalid credentials")
        return record_failure(lockout, error)
    if required_permission and required_permission not in ROLE_PERMISSIONS[user.role]:
        return ForbiddenError("not_permitted", f"Role {user.role} lacks {required_permission}.")

    challenge = Challenge(user_id=user.id, sent_at=get_current_time())
    session.add(challenge)
    return IssuedChallenge(challenge.id, _issue_code_mail(settings, locale, challenge, user))


async def renew_code(
    session: AsyncSession, settings: Settings, locale: Locale, challenge_id: UUID
) -> Mail:
    challenge = await get_open_record(session, Challenge, challenge_id, for_update=True)
    user = await _get_challenged_user(session, challenge)
    return _issue_code_mail(settings, locale, challenge, user)


async def verify_challenge(
    session: AsyncSession, settings: Settings, answer: ChallengeAnswer
) -> Device | ProblemError:
    """Consume the challenge and register the caller's device."""
    challenge = await get_open_record(session, Challenge, answer.challenge_id)
    user = await _get_challenged_user(session, challenge)
    lockout = await begin_attempt(session, user.email)
    challenge = await get_open_record(session, Challenge, challenge.id, for_update=True)
    if not verify_code(settings, challenge, answer.code):
        return record_failure(lockout, InvalidCodeError())

    reset_lockout(lockout)
    await session.delete(challenge)
    return await register_device(session, user.id, answer.device_label, answer.platform)


async def complete_sign_in(
    session: AsyncSession, settings: Settings, answer: ChallengeAnswer
) -> SignInResult | ProblemError:
    device = await verify_challenge(session, settings, answer)
    if isinstance(device, ProblemError):
        return device
    tokens = issue_tokens(session, settings, device.id)
    return SignInResult(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=await get_account(session, device.user_id),
    )


async def register_device(
    session: AsyncSession, user_id: UUID, label: str, platform: str
) -> Device:
    device = Device(
        user_id=user_id, label=label, platform=platform, last_seen_at=get_current_time()
    )
    session.add(device)
    await session.flush()
    return device


async def _get_challenged_user(session: AsyncSession, challenge: Challenge) -> User:
    user = await session.get_one(User, challenge.user_id)
    if not user.is_active:
        raise ChallengeExpiredError(challenge.id)
    return user


def _issue_code_mail(settings: Settings, locale: Locale, challenge: Challenge, user: User) -> Mail:
    code = issue_code(settings, challenge)
    return compose_mail(locale, user.email, "auth.code", code=code, name=user.name)
