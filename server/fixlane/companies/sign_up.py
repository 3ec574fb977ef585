"""Creates a company, its first store and its owner, once the owner confirms the mailed code."""

import hmac
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fixlane.auth.codes import (
    InvalidCodeError,
    IssuedChallenge,
    get_open_record,
    issue_code,
    verify_code,
)
from fixlane.auth.hashing import hash_password
from fixlane.auth.lockout import begin_attempt, record_failure, reset_lockout
from fixlane.auth.queries import find_user
from fixlane.auth.schemas import ChallengeAnswer
from fixlane.auth.service import register_device
from fixlane.companies.schemas import SignUpRequest
from fixlane.core.clock import get_current_time
from fixlane.core.errors import ForbiddenError, InvalidFieldError, ProblemError
from fixlane.core.mail import Mail, compose_mail
from fixlane.core.settings import Settings
from fixlane.models.auth import Device
from fixlane.models.companies import Company, Role, SignUp, Store, User


async def start_sign_up(
    session: AsyncSession, settings: Settings, body: SignUpRequest
) -> IssuedChallenge:
    if not hmac.compare_digest(body.signup_token.encode(), _require_signup_token(settings)):
        raise InvalidFieldError("signupToken", "wrong_signup_token", "signupToken does not match.")
    sign_up = SignUp(
        **body.model_dump(exclude={"signup_token", "password"}),
        password_hash=await hash_password(body.password),
        sent_at=get_current_time(),
    )
    session.add(sign_up)
    return IssuedChallenge(sign_up.id, await _issue_code_mail(session, settings, sign_up))


async def renew_code(session: AsyncSession, settings: Settings, sign_up_id: UUID) -> Mail:
    sign_up = await get_open_record(session, SignUp, sign_up_id, for_update=True)
    return await _issue_code_mail(session, settings, sign_up)


async def complete_sign_up(
    session: AsyncSession, settings: Settings, answer: ChallengeAnswer
) -> Device | ProblemError:
    """Return the owner's first device. A failure is returned, so that its count is committed."""
    _require_signup_token(settings)
    sign_up = await get_open_record(session, SignUp, answer.challenge_id, for_update=True)
    lockout = await begin_attempt(session, f"sign-up:{sign_up.email}")
    if not verify_code(settings, sign_up, answer.code) or await find_user(session, sign_up.email):
        return record_failure(lockout, InvalidCodeError())

    reset_lockout(lockout)
    owner = await _create_company(session, sign_up)
    await session.delete(sign_up)
    return await register_device(session, owner.id, answer.device_label, answer.platform)


def _require_signup_token(settings: Settings) -> bytes:
    if settings.signup_token is None:
        raise ForbiddenError("sign_up_closed", "SIGNUP_TOKEN is not set.")
    return settings.signup_token.get_secret_value().encode()


async def _issue_code_mail(session: AsyncSession, settings: Settings, sign_up: SignUp) -> Mail:
    """Only the mail tells that an address has an account. That mail has no code."""
    code = issue_code(settings, sign_up)
    if await find_user(session, sign_up.email):
        return compose_mail(sign_up.locale, sign_up.email, "companies.sign_up_taken")
    return compose_mail(sign_up.locale, sign_up.email, "companies.sign_up", code=code)


async def _create_company(session: AsyncSession, sign_up: SignUp) -> User:
    company = Company(name=sign_up.company_name, currency=sign_up.currency, locale=sign_up.locale)
    session.add(company)
    await session.flush()
    store = Store(company_id=company.id, name=sign_up.store_name, time_zone=sign_up.time_zone)
    owner = User(
        company_id=company.id,
        name=sign_up.owner_name,
        email=sign_up.email,
        password_hash=sign_up.password_hash,
        role=Role.OWNER,
    )
    session.add_all([store, owner])
    await session.flush()
    return owner
