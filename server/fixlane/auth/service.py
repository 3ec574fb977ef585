"""Two-step sign-in. A failure is returned, not raised, so that its count is committed."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.hashing import compute_keyed_hash, verify_password
from fixlane.auth.lockout import begin_attempt, record_failure, reset_lockout
from fixlane.auth.queries import get_account
from fixlane.auth.schemas import ChallengeAnswer, ChallengeReference, Credentials, SignInResult
from fixlane.auth.tokens import issue_tokens
from fixlane.core.clock import get_current_time
from fixlane.core.errors import ProblemError, RetryLaterError, UnauthorizedError
from fixlane.core.mail import Mail, Mailer
from fixlane.core.settings import Settings
from fixlane.core.translation import Locale, translate_text
from fixlane.models.auth import Challenge, Device
from fixlane.models.companies import User

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=30)
MAX_SEND_COUNT = 5


async def start_sign_in(
    session: AsyncSession,
    settings: Settings,
    mailer: Mailer,
    locale: Locale,
    credentials: Credentials,
) -> ChallengeReference | ProblemError:
    lockout = await begin_attempt(session, credentials.email)
    statement = select(User).where(User.email == credentials.email, col(User.is_active))
    user = (await session.exec(statement)).first()
    is_match = await verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_match:
        error = UnauthorizedError("invalid_credentials", "Invalid credentials")
        return record_failure(lockout, error)

    challenge = Challenge(user_id=user.id, code_hash="", sent_at=get_current_time(), send_count=0)
    session.add(challenge)
    await _send_new_code(settings, mailer, locale, challenge, user)
    return ChallengeReference(challenge_id=challenge.id)


async def resend_code(
    session: AsyncSession, settings: Settings, mailer: Mailer, locale: Locale, challenge_id: UUID
) -> None:
    """Replace the challenge's code. The previous code stops working."""
    challenge, user = await _lock_open_challenge(session, challenge_id)
    if challenge.send_count >= MAX_SEND_COUNT:
        detail = f"Challenge {challenge_id} reached its limit of {MAX_SEND_COUNT} codes."
        raise UnauthorizedError("challenge_expired", detail)
    retry_at = challenge.sent_at + RESEND_INTERVAL
    if retry_at > get_current_time():
        raise RetryLaterError("resend_too_soon", "The previous code was just sent.", retry_at)
    await _send_new_code(settings, mailer, locale, challenge, user)


async def verify_challenge(
    session: AsyncSession, settings: Settings, answer: ChallengeAnswer
) -> Device | ProblemError:
    """Consume the challenge and register the caller's device."""
    challenge, user = await _lock_open_challenge(session, answer.challenge_id)
    lockout = await begin_attempt(session, user.email)
    if not hmac.compare_digest(challenge.code_hash, _hash_code(settings, challenge, answer.code)):
        return record_failure(lockout, UnauthorizedError("invalid_code", "code does not match."))

    reset_lockout(lockout)
    await session.delete(challenge)
    device = Device(
        user_id=user.id,
        label=answer.device_label,
        platform=answer.platform,
        last_seen_at=get_current_time(),
    )
    session.add(device)
    await session.flush()
    return device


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


async def _lock_open_challenge(session: AsyncSession, challenge_id: UUID) -> tuple[Challenge, User]:
    statement = (
        select(Challenge, User)
        .join(User)
        .where(
            Challenge.id == challenge_id,
            Challenge.sent_at > get_current_time() - CODE_LIFETIME,
            col(User.is_active),
        )
        .with_for_update(of=Challenge)
    )
    row = (await session.exec(statement)).first()
    if row is None:
        raise UnauthorizedError("challenge_expired", f"Challenge {challenge_id} is not open.")
    return row


async def _send_new_code(
    settings: Settings, mailer: Mailer, locale: Locale, challenge: Challenge, user: User
) -> None:
    code = f"{secrets.randbelow(1_000_000):06}"
    challenge.code_hash = _hash_code(settings, challenge, code)
    challenge.sent_at = get_current_time()
    challenge.send_count += 1
    await mailer.send_mail(
        Mail(
            recipient=user.email,
            subject=translate_text(locale, "auth.code_subject", code=code),
            body=translate_text(locale, "auth.code_body", code=code, name=user.name),
        )
    )


def _hash_code(settings: Settings, challenge: Challenge, code: str) -> str:
    return compute_keyed_hash(settings, "sign-in-code", f"{challenge.id}:{code}")
