from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Request

from fixlane.auth.dependencies import Context
from fixlane.core.database import Session, TransactionRoute
from fixlane.core.dependencies import AppMailer, AppSettings
from fixlane.idempotency.routing import create_store_router
from fixlane.links import mail_service, service
from fixlane.links.mail_delivery import send_ready_mail
from fixlane.links.schemas import ClientLinkRead, ClientLinkState, ReadyMailRead, ReadyMailState

store_router = create_store_router("links")
# A store router saves each response for replay, and these responses hold a token. The routes
# need no replay: repeating one returns the same link.
token_router = APIRouter(route_class=TransactionRoute, tags=["links"])


@token_router.post("/orders/{order_id}/link")
async def share_order_link(
    session: Session, context: Context, settings: AppSettings, order_id: UUID
) -> ClientLinkRead:
    target = await service.resolve_order_target(session, context, order_id)
    return await service.share_link(session, context, settings, target)


@store_router.get("/orders/{order_id}/link")
async def get_order_link(
    session: Session, context: Context, settings: AppSettings, order_id: UUID
) -> ClientLinkState:
    target = await service.resolve_order_target(session, context, order_id)
    return await service.get_link(session, settings, target)


@store_router.delete("/orders/{order_id}/link", status_code=204)
async def revoke_order_link(session: Session, context: Context, order_id: UUID) -> None:
    target = await service.resolve_order_target(session, context, order_id)
    await service.revoke_links(session, target)


@token_router.post("/quotes/{quote_id}/link")
async def share_quote_link(
    session: Session, context: Context, settings: AppSettings, quote_id: UUID
) -> ClientLinkRead:
    target = await service.resolve_quote_target(session, context, quote_id)
    return await service.share_link(session, context, settings, target)


@store_router.get("/quotes/{quote_id}/link")
async def get_quote_link(
    session: Session, context: Context, settings: AppSettings, quote_id: UUID
) -> ClientLinkState:
    target = await service.resolve_quote_target(session, context, quote_id)
    return await service.get_link(session, settings, target)


@store_router.delete("/quotes/{quote_id}/link", status_code=204)
async def revoke_quote_link(session: Session, context: Context, quote_id: UUID) -> None:
    target = await service.resolve_quote_target(session, context, quote_id)
    await service.revoke_links(session, target)


@store_router.post("/orders/{order_id}/ready-mail", status_code=202)
async def queue_ready_mail(
    request: Request,
    session: Session,
    context: Context,
    settings: AppSettings,
    mailer: AppMailer,
    background_tasks: BackgroundTasks,
    order_id: UUID,
) -> ReadyMailRead:
    # A background task starts after the response, and therefore after the commit.
    session_factory = request.app.state.session_factory
    background_tasks.add_task(send_ready_mail, session_factory, settings, mailer, order_id)
    return await mail_service.queue_ready_mail(session, context, order_id)


@store_router.get("/orders/{order_id}/ready-mail")
async def get_ready_mail(session: Session, context: Context, order_id: UUID) -> ReadyMailState:
    return await mail_service.get_ready_mail(session, context, order_id)


router = APIRouter()
router.include_router(store_router)
router.include_router(token_router)
