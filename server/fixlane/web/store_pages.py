"""The list of stores and the form of one store."""

from uuid import UUID

from fastapi import Response

from fixlane.auth.queries import list_user_stores
from fixlane.companies import service
from fixlane.companies.schemas import StoreWrite
from fixlane.core.database import Session
from fixlane.models.companies import DEFAULT_WARRANTY_DAYS
from fixlane.web.choices import format_time_zone, list_time_zone_options
from fixlane.web.forms import PageForm
from fixlane.web.rendering import redirect_to
from fixlane.web.routing import create_form_router
from fixlane.web.session import OwnerContext

router = create_form_router("/company/stores")


@router.get("")
async def show_stores(session: Session, context: OwnerContext, form: PageForm) -> Response:
    stores = await list_user_stores(session, context.user_id)
    return form.render_page("company/stores.html", stores=stores, format_time_zone=format_time_zone)


@router.get("/new")
async def show_new_store(context: OwnerContext, form: PageForm) -> Response:
    form.set_initial_values(
        time_zone=context.stores[0].time_zone, warranty_days=DEFAULT_WARRANTY_DAYS
    )
    return form.render_page("company/store.html", store=None, time_zones=list_time_zone_options())


@router.post("/new")
async def create_store(session: Session, context: OwnerContext, form: PageForm) -> Response:
    async with form.capture_errors():
        await service.create_store(session, context, form.parse_fields(StoreWrite))
        return redirect_to("/company/stores?done=store_created")
    return await show_new_store(context, form)


@router.get("/{store_id}")
async def show_store(
    session: Session, context: OwnerContext, form: PageForm, store_id: UUID
) -> Response:
    store = await service.get_store(session, context, store_id)
    form.set_initial_values(**store.model_dump())
    return form.render_page("company/store.html", store=store, time_zones=list_time_zone_options())


@router.post("/{store_id}")
async def save_store(
    session: Session, context: OwnerContext, form: PageForm, store_id: UUID
) -> Response:
    async with form.capture_errors():
        await service.update_store(session, context, store_id, form.parse_fields(StoreWrite))
        return redirect_to("/company/stores?done=saved")
    return await show_store(session, context, form, store_id)
