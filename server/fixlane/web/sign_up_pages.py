"""Sign-up of a new company."""

from http import HTTPStatus
from uuid import UUID

from fastapi import Request, Response

from fixlane.auth.rate_limits import SIGN_UP_LIMIT, enforce_code_mail_limit
from fixlane.companies import sign_up
from fixlane.companies.schemas import SignUpRequest
from fixlane.core.database import Session
from fixlane.core.dependencies import AppMailer, AppSettings
from fixlane.core.errors import ProblemError
from fixlane.core.mail import commit_and_send_mail
from fixlane.web.choices import LANGUAGE_OPTIONS, list_currency_options, list_time_zone_options
from fixlane.web.code_step import parse_answer, render_code_page, start_session
from fixlane.web.forms import PageForm
from fixlane.web.rendering import redirect_to
from fixlane.web.routing import create_form_router

router = create_form_router("/sign-up")


@router.get("")
async def show_sign_up(settings: AppSettings, form: PageForm) -> Response:
    if settings.signup_token is None:
        form.status_code = HTTPStatus.FORBIDDEN
        return form.render_page("account/sign_up_closed.html")
    form.set_initial_values(locale=form.locale)
    return form.render_page(
        "account/sign_up.html",
        currencies=list_currency_options(form.locale),
        languages=LANGUAGE_OPTIONS,
        time_zones=list_time_zone_options(),
    )


@router.post("", dependencies=[SIGN_UP_LIMIT])
async def submit_sign_up(
    request: Request, session: Session, settings: AppSettings, mailer: AppMailer, form: PageForm
) -> Response:
    async with form.capture_errors():
        body = form.parse_fields(SignUpRequest)
        await enforce_code_mail_limit(request, body.email)
        challenge = await sign_up.start_sign_up(session, settings, body)
        await commit_and_send_mail(session, mailer, challenge.mail)
        return redirect_to(f"/sign-up/{challenge.id}")
    return await show_sign_up(settings, form)


@router.get("/{challenge_id}")
async def show_code_form(form: PageForm, challenge_id: UUID) -> Response:
    return render_code_page(form, "/sign-up", challenge_id)


@router.post("/{challenge_id}", dependencies=[SIGN_UP_LIMIT])
async def submit_code(
    session: Session, settings: AppSettings, form: PageForm, challenge_id: UUID
) -> Response:
    async with form.capture_errors():
        device = await sign_up.complete_sign_up(session, settings, parse_answer(form, challenge_id))
        if not isinstance(device, ProblemError):
            return start_session(settings, device)
        form.add_problem(device.problem)
    return await show_code_form(form, challenge_id)


@router.post("/{challenge_id}/resend", dependencies=[SIGN_UP_LIMIT])
async def resend_code(
    session: Session, settings: AppSettings, mailer: AppMailer, form: PageForm, challenge_id: UUID
) -> Response:
    async with form.capture_errors():
        mail = await sign_up.renew_code(session, settings, challenge_id)
        await commit_and_send_mail(session, mailer, mail)
        return redirect_to(f"/sign-up/{challenge_id}?done=code_sent")
    return await show_code_form(form, challenge_id)
