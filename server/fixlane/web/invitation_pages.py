"""The pages that the recipient of an invitation opens."""

from fastapi import Response

from fixlane.auth.rate_limits import INVITATION_LIMIT
from fixlane.companies import invitations
from fixlane.companies.schemas import InvitationAcceptance
from fixlane.core.database import Session
from fixlane.core.dependencies import AppSettings
from fixlane.models.companies import Role
from fixlane.web.forms import PageForm
from fixlane.web.rendering import redirect_to
from fixlane.web.routing import create_form_router

router = create_form_router("/invitations")


@router.get("/accepted")
async def show_next_steps(form: PageForm) -> Response:
    return form.render_page("account/invitation_accepted.html")


@router.get("/{token}", dependencies=[INVITATION_LIMIT])
async def show_invitation(
    session: Session, settings: AppSettings, form: PageForm, token: str
) -> Response:
    invitation, company = await invitations.lock_open_invitation(session, settings, token)
    form.set_initial_values(name=invitation.name)
    return form.render_page("account/invitation.html", invitation=invitation, company=company)


@router.post("/{token}", dependencies=[INVITATION_LIMIT])
async def accept_invitation(
    session: Session, settings: AppSettings, form: PageForm, token: str
) -> Response:
    async with form.capture_errors():
        body = form.parse_fields(InvitationAcceptance)
        user = await invitations.accept_invitation(session, settings, token, body)
        is_owner = user.role == Role.OWNER
        return redirect_to("/sign-in?done=account_created" if is_owner else "/invitations/accepted")
    return await show_invitation(session, settings, form, token)
