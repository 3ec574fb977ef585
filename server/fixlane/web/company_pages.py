"""The company's overview and settings."""

from fastapi import Response

from fixlane.auth.queries import get_account
from fixlane.companies import service, team
from fixlane.companies.schemas import CompanyUpdate
from fixlane.core.database import Session
from fixlane.web.choices import LANGUAGE_OPTIONS
from fixlane.web.forms import PageForm
from fixlane.web.rendering import redirect_to
from fixlane.web.routing import create_form_router
from fixlane.web.session import OwnerContext

router = create_form_router()


@router.get("/")
@router.get("/company")
async def redirect_to_settings() -> Response:
    return redirect_to("/company/settings")


@router.get("/company/settings")
async def show_company(session: Session, context: OwnerContext, form: PageForm) -> Response:
    account = await get_account(session, context.user_id)
    form.set_initial_values(name=account.company.name, locale=account.company.locale)
    return form.render_page(
        "company/settings.html",
        account=account,
        member_count=sum(member.is_active for member in await team.list_team(session, context)),
        languages=LANGUAGE_OPTIONS,
    )


@router.post("/company/settings")
async def save_company(session: Session, context: OwnerContext, form: PageForm) -> Response:
    async with form.capture_errors():
        await service.update_company(session, context, form.parse_fields(CompanyUpdate))
        return redirect_to("/company/settings?done=saved")
    return await show_company(session, context, form)
