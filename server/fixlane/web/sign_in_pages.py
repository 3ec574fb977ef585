"""The owner's two-step sign-in, and sign-out."""

from uuid import UUID

from fastapi import Response

from fixlane.auth import devices, service
from fixlane.auth.permissions import Permission
from fixlane.auth.rate_limits import SIGN_IN_LIMIT
from fixlane.auth.schemas import Credentials
from fixlane.core.database import Session
from fixlane.core.dependencies import AppMailer, AppSettings
from fixlane.core.errors import ProblemError
from fixlane.core.mail import commit_and_send_mail
from fixlane.web.code_step import parse_answer, render_code_page, start_session
from fixlane.web.cookies import delete_cookie
from fixlane.web.forms import PageForm
from fixlane.web.rendering import redirect_to
from fixlane.web.routing import create_form_router
from fixlane.web.session import SESSION_COOKIE, OwnerContext

router = create_form_router()


@router.get("/sign-in")
async def show_sign_in(settings: AppSettings, form: PageForm) -> Response:
    is_sign_up_open = settings.signup_token is not None
    return form.render_page("account/sign_in.html", is_sign_up_open=is_sign_up_open)


@router.post("/sign-in", dependencies=[SIGN_IN_LIMIT])
async def submit_credentials(
    session: Session, settings: AppSettings, mailer: AppMailer, form: PageForm
) -> Response:
    async with form.capture_errors():
        challenge = await service.start_sign_in(
            session,
            settings,
            form.locale,
            form.parse_fields(Credentials),
            Permission.MANAGE_COMPANY,
        )
        if not isinstance(challenge, ProblemError):
            await commit_and_send_mail(session, mailer, challenge.mail)
            return redirect_to(f"/sign-in/{challenge.id}")
        form.add_problem(challenge.problem)
    return await show_sign_in(settings, form)


@router.get("/sign-in/{challenge_id}")
async def show_code_form(form: PageForm, challenge_id: UUID) -> Response:
    return render_code_page(form, "/sign-in", challenge_id)


@router.post("/sign-in/{challenge_id}", dependencies=[SIGN_IN_LIMIT])
async def submit_code(
    session: Session, settings: AppSettings, form: PageForm, challenge_id: UUID
) -> Response:
    async with form.capture_errors():
        device = await service.verify_challenge(session, settings, parse_answer(form, challenge_id))
        if not isinstance(device, ProblemError):
            return start_session(settings, device)
        form.add_problem(device.problem)
    return await show_code_form(form, challenge_id)


@router.post("/sign-in/{challenge_id}/resend", dependencies=[SIGN_IN_LIMIT])
async def resend_code(
    session: Session, settings: AppSettings, mailer: AppMailer, form: PageForm, challenge_id: UUID
) -> Response:
    async with form.capture_errors():
        mail = await service.renew_code(session, settings, form.locale, challenge_id)
        await commit_and_send_mail(session, mailer, mail)
        return redirect_to(f"/sign-in/{challenge_id}?done=code_sent")
    return await show_code_form(form, challenge_id)


@router.post("/sign-out")
async def sign_out(session: Session, settings: AppSettings, context: OwnerContext) -> Response:
    await devices.revoke_current_device(session, context)
    response = redirect_to("/sign-in?done=signed_out")
    delete_cookie(response, settings, SESSION_COOKIE)
    return response
