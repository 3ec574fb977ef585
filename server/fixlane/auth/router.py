"""Routes on the caller's own account. They take no store and no idempotency key."""

from typing import TypeVar
from uuid import UUID

from fastapi import APIRouter, Response

from fixlane.auth import devices, queries, service, tokens
from fixlane.auth.dependencies import Context
from fixlane.auth.schemas import (
    Account,
    ChallengeAnswer,
    ChallengeReference,
    Credentials,
    DeviceRead,
    RefreshRequest,
    SignInResult,
    StoreRead,
    TokenPair,
)
from fixlane.core.database import Session, TransactionRoute
from fixlane.core.dependencies import AppMailer, AppSettings
from fixlane.core.errors import ProblemError, create_problem_response
from fixlane.core.translation import RequestLocale

router = APIRouter(route_class=TransactionRoute, tags=["auth"])

ResultT = TypeVar("ResultT")


def convert_failure(result: ResultT | ProblemError) -> ResultT | Response:
    """Answer a returned failure with its problem response, which still commits the request."""
    return create_problem_response(result.problem) if isinstance(result, ProblemError) else result


@router.post("/auth/login", response_model=ChallengeReference)
async def start_sign_in(
    session: Session,
    settings: AppSettings,
    mailer: AppMailer,
    locale: RequestLocale,
    body: Credentials,
) -> ChallengeReference | Response:
    return convert_failure(await service.start_sign_in(session, settings, mailer, locale, body))


@router.post("/auth/resend", status_code=204)
async def resend_code(
    session: Session,
    settings: AppSettings,
    mailer: AppMailer,
    locale: RequestLocale,
    body: ChallengeReference,
) -> None:
    await service.resend_code(session, settings, mailer, locale, body.challenge_id)


@router.post("/auth/verify", response_model=SignInResult)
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
