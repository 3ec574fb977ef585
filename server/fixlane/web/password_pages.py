"""Password reset by mailed code, for every role."""

from uuid import UUID

from fastapi import Request, Response

from fixlane.auth import passwords
from fixlane.auth.rate_limits import PASSWORD_RESET_LIMIT, enforce_code_mail_limit
from fixlane.auth.schemas import PasswordResetAnswer, PasswordResetRequest
from fixlane.core.database import Session
from fixlane.core.dependencies import AppMailer, AppSettings
from fixlane.core.mail import commit_and_send_mail
from fixlane.web.forms import PageForm
from fixlane.web.rendering import redirect_to
from fixlane.web.routing import create_form_router

router = create_form_router("/forgot-password")


@router.get("")
async def show_email_form(form: PageForm) -> Response:
    return form.render_page("account/forgot_password.html")


@router.post("", dependencies=[PASSWORD_RESET_LIMIT])
async def submit_email(
    request: Request, session: Session, settings: AppSettings, mailer: AppMailer, form: PageForm
) -> Response:
    async with form.capture_errors():
        email = form.parse_fields(PasswordResetRequest).email
        await enforce_code_mail_limit(request, email)
        challenge = await passwords.start_password_reset(session, settings, form.locale, email)
        await commit_and_send_mail(session, mailer, challenge.mail)
        return redirect_to(f"/forgot-password/{challenge.id}")
    return await show_email_form(form)


@router.get("/{challenge_id}")
async def show_password_form(form: PageForm, challenge_id: UUID) -> Response:
    return form.render_page("account/reset_password.html", challenge_id=challenge_id)


@router.post("/{challenge_id}", dependencies=[PASSWORD_RESET_LIMIT])
async def submit_password(
    session: Session, settings: AppSettings, form: PageForm, challenge_id: UUID
) -> Response:
    async with form.capture_errors():
        answer = form.parse_fields(PasswordResetAnswer, challenge_id=challenge_id)
        failure = await passwords.complete_password_reset(session, settings, answer)
        if failure is None:
            return redirect_to("/sign-in?done=password_changed")
        form.add_problem(failure.problem)
    return await show_password_form(form, challenge_id)
