"""The team, its members and the owner's side of invitations."""

from uuid import UUID

from fastapi import Response

from fixlane.auth.queries import list_user_stores
from fixlane.auth.rate_limits import INVITATION_LIMIT
from fixlane.companies import invitations, team
from fixlane.companies.schemas import InvitationCreate, TeamMemberWrite
from fixlane.core.clock import get_current_time
from fixlane.core.database import Session
from fixlane.core.dependencies import AppMailer, AppSettings
from fixlane.core.mail import commit_and_send_mail
from fixlane.models.companies import Role
from fixlane.web.forms import PageForm
from fixlane.web.rendering import redirect_to
from fixlane.web.routing import create_form_router
from fixlane.web.session import OwnerContext

router = create_form_router("/company/team")


@router.get("")
async def show_team(session: Session, context: OwnerContext, form: PageForm) -> Response:
    return form.render_page(
        "company/team.html",
        members=await team.list_team(session, context),
        invitations=await invitations.list_invitations(session, context),
        stores=await list_user_stores(session, context.user_id),
        current_user_id=context.user_id,
        current_time=get_current_time(),
    )


@router.get("/invite")
async def show_invitation_form(session: Session, context: OwnerContext, form: PageForm) -> Response:
    stores = await list_user_stores(session, context.user_id)
    store_ids = context.store_ids if len(stores) == 1 else []
    form.set_initial_values(role=Role.TECHNICIAN, commission_pct=0, store_ids=store_ids)
    return form.render_page("company/member.html", member=None, stores=stores, roles=Role)


@router.post("/invite", dependencies=[INVITATION_LIMIT])
async def send_invitation(
    session: Session,
    settings: AppSettings,
    mailer: AppMailer,
    context: OwnerContext,
    form: PageForm,
) -> Response:
    async with form.capture_errors():
        body = form.parse_fields(InvitationCreate)
        mail = await invitations.create_invitation(session, settings, context, body)
        await commit_and_send_mail(session, mailer, mail)
        return redirect_to("/company/team?done=invitation_sent")
    return await show_invitation_form(session, context, form)


@router.post("/invitations/{invitation_id}/resend", dependencies=[INVITATION_LIMIT])
async def resend_invitation(
    session: Session,
    settings: AppSettings,
    mailer: AppMailer,
    context: OwnerContext,
    form: PageForm,
    invitation_id: UUID,
) -> Response:
    async with form.capture_errors():
        mail = await invitations.renew_invitation(session, settings, context, invitation_id)
        await commit_and_send_mail(session, mailer, mail)
        return redirect_to("/company/team?done=invitation_sent")
    return await show_team(session, context, form)


@router.get("/invitations/{invitation_id}/cancel")
async def confirm_cancellation(
    session: Session, context: OwnerContext, form: PageForm, invitation_id: UUID
) -> Response:
    invitation = await invitations.get_invitation(session, context, invitation_id)
    return form.render_page("company/cancel_invitation.html", invitation=invitation)


@router.post("/invitations/{invitation_id}/cancel")
async def cancel_invitation(
    session: Session, context: OwnerContext, invitation_id: UUID
) -> Response:
    await invitations.cancel_invitation(session, context, invitation_id)
    return redirect_to("/company/team?done=invitation_cancelled")


@router.get("/{user_id}")
async def show_member(
    session: Session, context: OwnerContext, form: PageForm, user_id: UUID
) -> Response:
    member = await team.get_member(session, context, user_id)
    form.set_initial_values(**member.model_dump())
    stores = await list_user_stores(session, context.user_id)
    return form.render_page("company/member.html", member=member, stores=stores, roles=Role)


@router.post("/{user_id}")
async def save_member(
    session: Session, context: OwnerContext, form: PageForm, user_id: UUID
) -> Response:
    async with form.capture_errors():
        await team.update_member(session, context, user_id, form.parse_fields(TeamMemberWrite))
        return redirect_to("/company/team?done=saved")
    return await show_member(session, context, form, user_id)


@router.get("/{user_id}/deactivate")
async def confirm_deactivation(
    session: Session, context: OwnerContext, form: PageForm, user_id: UUID
) -> Response:
    member = await team.get_member(session, context, user_id)
    return form.render_page("company/deactivate.html", member=member)


@router.post("/{user_id}/deactivate")
async def deactivate_member(
    session: Session, context: OwnerContext, form: PageForm, user_id: UUID
) -> Response:
    async with form.capture_errors():
        await team.deactivate_member(session, context, user_id)
        return redirect_to("/company/team?done=member_deactivated")
    return await confirm_deactivation(session, context, form, user_id)


@router.post("/{user_id}/reactivate")
async def reactivate_member(session: Session, context: OwnerContext, user_id: UUID) -> Response:
    await team.reactivate_member(session, context, user_id)
    return redirect_to("/company/team?done=member_reactivated")
