"""Password unlock, change and reset. A failure is returned, so that its count is committed."""

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.codes import (
    InvalidCodeError,
    IssuedChallenge,
    get_open_record,
    issue_code,
    verify_code,
)
from fixlane.auth.context import AuthContext
from fixlane.auth.devices import revoke_user_sessions
from fixlane.auth.hashing import hash_password, verify_password
from fixlane.auth.lockout import begin_attempt, lock_counter, record_failure, reset_lockout
from fixlane.auth.queries import find_active_user
from fixlane.auth.schemas import PasswordChange, PasswordResetAnswer
from fixlane.core.clock import get_current_time
from fixlane.core.errors import InvalidFieldError, ProblemError
from fixlane.core.mail import compose_mail
from fixlane.core.settings import Settings
from fixlane.core.translation import Locale
from fixlane.models.auth import PasswordReset
from fixlane.models.companies import User


async def confirm_password(
    session: AsyncSession, context: AuthContext, password: str, field: str = "password"
) -> ProblemError | None:
    """A wrong `password` is a 422: on a 401 the app would refresh, resend and count it twice."""
    user = await session.get_one(User, context.user_id)
    lockout = await begin_attempt(session, user.email)
    # The password may have changed while this request waited for the lockout row.
    await session.refresh(user)
    if not await verify_password(password, user.password_hash):
        error = InvalidFieldError(field, "wrong_password", f"{field} does not match.")
        return record_failure(lockout, error)
    reset_lockout(lockout)
    return None


async def change_password(
    session: AsyncSession, context: AuthContext, change: PasswordChange
) -> ProblemError | None:
    """Also sign out every device of the user except the calling one."""
    failure = await confirm_password(session, context, change.current_password, "currentPassword")
    if failure:
        return failure
    user = await session.get_one(User, context.user_id)
    await _replace_password(session, user, change.new_password)
    await revoke_user_sessions(session, user.id, kept_device_id=context.device_id)
    return None


async def start_password_reset(
    session: AsyncSession, settings: Settings, locale: Locale, email: str
) -> IssuedChallenge:
    """An unknown `email` also gets a challenge and a mail, so the response reveals nothing."""
    user = await find_active_user(session, email)
    reset = PasswordReset(email=email, sent_at=get_current_time())
    code = issue_code(settings, reset)
    session.add(reset)
    if user is None:
        return IssuedChallenge(reset.id, compose_mail(locale, email, "auth.reset_unknown"))
    mail = compose_mail(locale, email, "auth.reset", code=code, name=user.name)
    return IssuedChallenge(reset.id, mail)


async def complete_password_reset(
    session: AsyncSession, settings: Settings, answer: PasswordResetAnswer
) -> ProblemError | None:
    """Set the password, end the sign-in lock and sign out every device of the user.

    A user whom wrong passwords locked out can still reset, so reset codes have a lockout of their
    own. A wrong code counts toward both.
    """
    reset = await get_open_record(session, PasswordReset, answer.challenge_id)
    code_lockout = await begin_attempt(session, f"password-reset:{reset.email}")
    sign_in_lockout = await lock_counter(session, reset.email)
    reset = await get_open_record(session, PasswordReset, reset.id, for_update=True)
    user = await find_active_user(session, reset.email)
    if user is None or not verify_code(settings, reset, answer.code):
        record_failure(sign_in_lockout, InvalidCodeError())
        return record_failure(code_lockout, InvalidCodeError())

    reset_lockout(code_lockout)
    reset_lockout(sign_in_lockout)
    await _replace_password(session, user, answer.new_password)
    await revoke_user_sessions(session, user.id)
    return None


async def _replace_password(session: AsyncSession, user: User, password: str) -> None:
    user.password_hash = await hash_password(password)
    await session.exec(delete(PasswordReset).where(col(PasswordReset.email) == user.email))
