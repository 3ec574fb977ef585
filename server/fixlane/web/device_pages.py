"""The devices of the whole team."""

from uuid import UUID

from fastapi import Response

from fixlane.auth import devices
from fixlane.core.clock import get_current_time
from fixlane.core.database import Session
from fixlane.web.forms import PageForm
from fixlane.web.rendering import redirect_to
from fixlane.web.routing import create_form_router
from fixlane.web.session import OwnerContext

router = create_form_router("/company/devices")


@router.get("")
async def show_devices(session: Session, context: OwnerContext, form: PageForm) -> Response:
    device_list = await devices.list_devices(session, context)
    return form.render_page(
        "company/devices.html", devices=device_list, current_time=get_current_time()
    )


@router.get("/{device_id}/revoke")
async def confirm_revocation(
    session: Session, context: OwnerContext, form: PageForm, device_id: UUID
) -> Response:
    device, user = await devices.get_device(session, context, device_id)
    return form.render_page("company/revoke.html", device=device, user=user)


@router.post("/{device_id}/revoke")
async def revoke_device(session: Session, context: OwnerContext, device_id: UUID) -> Response:
    await devices.revoke_device(session, context, device_id)
    return redirect_to("/company/devices?done=device_revoked")
