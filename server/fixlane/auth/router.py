"""Routes on the caller's own account. They take no store and no idempotency key."""

from typing import TypeVar
from uuid import UUID

from fastapi import APIRouter, Request, Response

from fixlane.auth import devices, passwords, queries, service, tokens
from fixlane.auth.dependencies import Context
from fixlane.auth.rate_limits import PASSWORD_RESET_LIMIT, SIGN_IN_LIMIT, enforce_code_mail_limit
from fixlane.auth.schemas import (
    Account,
    ChallengeAnswer,
    ChallengeReference,
    Credentials,
    DeviceRead,
    PasswordChange,
    PasswordResetAnswer,
    PasswordResetRequest,
    RefreshRequest,
    SignInResult,
    StoreRead,
    TokenPair,
    UnlockRequest,
)
from fixlane.core.database import Session, TransactionRoute
from fixlane.core.dependencies import AppMailer, AppSettings
from fixlane.core.errors import ProblemError, create_problem_response
from fixlane.core.mail import commit_and_send_mail
from fixlane.core.translation import RequestLocale

router = APIRouter(route_class=TransactionRoute, tags=["auth"])

ResultT = TypeVar("ResultT")


def convert_failure(result: ResultT | ProblemError) -> ResultT | Response:
    """Answer a returned failure with its problem response, which still commits the request."""
    return create_problem_response(result.problem) if isinstance(result, ProblemError) else result


@router.post("/auth/login", response_model=ChallengeReference, dependencies=[SIGN_IN_LIMIT])
async def start_sign_in(
    session: Session,
    settings: AppSettings,
    mailer: AppMailer,
    locale: RequestLocale,
    body: Credentials,
) -> ChallengeReference | Response:
    challenge = await service.start_sign_in(session, settings, locale, body)
    if isinstance(challenge, ProblemError):
        return create_problem_response(challenge.problem)
    await commit_and_send_mail(session, mailer, challenge.mail)
    return ChallengeReference(challenge_id=challenge.id)


@router.post("/auth/resend", status_code=204, dependencies=[SIGN_IN_LIMIT])
async def resend_code(
    session: Session,
    settings: AppSettings,
    mailer: AppMailer,
    locale: RequestLocale,
    body: ChallengeReference,
) -> None:
    mail = await service.renew_code(session, settings, locale, body.challenge_id)
    await commit_and_send_mail(session, mailer, mail)


@router.post("/auth/verify", response_model=SignInResult, dependencies=[SIGN_IN_LIMIT])
async def complete_sign_in(
    session: Session, settings: AppSettings, body: ChallengeAnswer
) -> SignInResult | Response:
    return convert_failure(await service.complete_sign_in(session, settings, body))


@router.post("/auth/refresh", response_model=TokenPair)
async def refresh_tokens(
    session: Session, settings: AppSettings, body: RefreshRequest
) -> TokenPair | Response:
    return convert_failure(await tokens.rotate_tokens(session, settings, body.refresh_token))


@router.post("/auth/logout", status_code=204)
async def sign_out(session: Session, context: Context) -> None:
    await devices.revoke_current_device(session, context)


@router.post("/auth/unlock", status_code=204, response_model=None, dependencies=[SIGN_IN_LIMIT])
async def unlock_with_password(
    session: Session, context: Context, body: UnlockRequest
) -> Response | None:
    return convert_failure(await passwords.confirm_password(session, context, body.password))


@router.post("/auth/password", status_code=204, response_model=None, dependencies=[SIGN_IN_LIMIT])
async def change_password(
    session: Session, context: Context, body: PasswordChange
) -> Response | None:
    return convert_failure(await passwords.change_password(session, context, body))


@router.post("/auth/password-reset", dependencies=[PASSWORD_RESET_LIMIT])
async def start_password_reset(
    request: Request,
    session: Session,
    settings: AppSettings,
    mailer: AppMailer,
    locale: RequestLocale,
    body: PasswordResetRequest,
) -> ChallengeReference:
    await enforce_code_mail_limit(request, body.email)
    challenge = await passwords.start_password_reset(session, settings, locale, body.email)
    await commit_and_send_mail(session, mailer, challenge.mail)
    return ChallengeReference(challenge_id=challenge.id)


@router.post(
    "/auth/password-reset/verify",
    status_code=204,
    response_model=None,
    dependencies=[PASSWORD_RESET_LIMIT],
)
async def complete_password_reset(
    session: Session, settings: AppSettings, body: PasswordResetAnswer
) -> Response | None:
    return convert_failure(await passwords.complete_password_reset(session, settings, body))


@router.get("/me")
async def get_account(session: Session, context: Context) -> Account:
    return await queries.get_account(session, context.user_id)


@router.get("/stores")
async def list_stores(session: Session, context: Context) -> list[StoreRead]:
    return await queries.list_user_stores(session, context.user_id)


@router.get("/devices")
async def list_devices(session: Session, context: Context) -> list[DeviceRead]:
    return await devices.list_devices(session, context)


@router.delete("/devices/{device_id}", status_code=204)
async def revoke_device(session: Session, context: Context, device_id: UUID) -> None:
    await devices.revoke_device(session, context, device_id)
