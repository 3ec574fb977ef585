"""The pages that a client opens from a link.

The token in the path is the only credential. No cookie is read, so the form needs no CSRF token.
"""

from enum import StrEnum
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response
from sse_starlette import EventSourceResponse

from fixlane.core.database import Session
from fixlane.core.dependencies import AppSettings
from fixlane.core.errors import ConflictError
from fixlane.core.rate_limit import limit_by_address
from fixlane.core.translation import get_request_locale
from fixlane.links.decision_service import decide_quote_as_client
from fixlane.links.queries import LinkView, load_link_view
from fixlane.links.stream import generate_page_events
from fixlane.links.tokens import PAGE_PATH
from fixlane.live.hub import AppEventHub
from fixlane.models.quotes import QuoteStatus
from fixlane.quotes.status_service import QuoteDecision
from fixlane.web.rendering import SECURITY_HEADERS, redirect_to, render_page
from fixlane.web.routing import PageRoute

# The policy of the other pages, except that it allows the script of the live updates.
LIVE_PAGE_POLICY = "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
SEND_TIMEOUT_SECONDS = 30


class QuoteAction(StrEnum):
    APPROVE = "approve"
    REFUSE = "refuse"


_DECISIONS: dict[QuoteAction, QuoteDecision] = {
    QuoteAction.APPROVE: QuoteStatus.APPROVED,
    QuoteAction.REFUSE: QuoteStatus.REFUSED,
}

router = APIRouter(
    prefix=PAGE_PATH,
    route_class=PageRoute,
    dependencies=[limit_by_address("link", lambda settings: settings.link_rate_limit)],
)


@router.get("/{token}")
async def show_link_page(
    request: Request, session: Session, settings: AppSettings, token: str, changed: bool = False
) -> Response:
    view = await load_link_view(session, settings, token)
    if view is None:
        return await _render_unavailable_page(request)
    response = _render_view(request, "links/status.html", view, token, has_changed=changed)
    response.headers["Content-Security-Policy"] = LIVE_PAGE_POLICY
    return response


@router.get("/{token}/events")
async def stream_link_events(
    request: Request, settings: AppSettings, hub: AppEventHub, token: str
) -> Response:
    def render_content(view: LinkView) -> str:
        return bytes(_render_view(request, "links/content.html", view, token).body).decode()

    events = generate_page_events(hub, settings, token, render_content)
    return EventSourceResponse(events, headers=SECURITY_HEADERS, send_timeout=SEND_TIMEOUT_SECONDS)


@router.get("/{token}/quotes/{quote_id}/{action}")
async def show_decision_form(
    request: Request,
    session: Session,
    settings: AppSettings,
    token: str,
    quote_id: UUID,
    action: QuoteAction,
    revision: str,
) -> Response:
    view = await load_link_view(session, settings, token)
    if view is None:
        return await _render_unavailable_page(request)
    quote = view.find_quote(quote_id)
    if quote is None or quote.status != QuoteStatus.SENT or quote.revision != revision:
        return _redirect_to_link_page(token, has_changed=True)
    return _render_view(request, "links/confirm.html", view, token, quote=quote, action=action)


@router.post("/{token}/quotes/{quote_id}/{action}")
async def submit_decision(
    request: Request,
    session: Session,
    settings: AppSettings,
    token: str,
    quote_id: UUID,
    action: QuoteAction,
    revision: Annotated[str, Form(max_length=40)],
) -> Response:
    view = await load_link_view(session, settings, token)
    if view is None:
        return await _render_unavailable_page(request)
    quote = view.find_quote(quote_id)
    if quote is None:
        return _redirect_to_link_page(token, has_changed=True)
    try:
        await decide_quote_as_client(session, quote.record, _DECISIONS[action], revision)
    except ConflictError:
        return _redirect_to_link_page(token, has_changed=True)
    return _redirect_to_link_page(token, has_changed=False)


def _render_view(
    request: Request, template_name: str, view: LinkView, token: str, **values: object
) -> Response:
    values |= {"view": view, "page_path": f"{PAGE_PATH}/{token}"}
    return render_page(request, view.company.locale, template_name, HTTPStatus.OK, **values)


async def _render_unavailable_page(request: Request) -> Response:
    """An invalid, a revoked and an expired link look the same, and name no company."""
    locale = await get_request_locale(request)
    return render_page(request, locale, "links/unavailable.html", HTTPStatus.NOT_FOUND)


def _redirect_to_link_page(token: str, has_changed: bool) -> Response:
    return redirect_to(f"{PAGE_PATH}/{token}?changed=1" if has_changed else f"{PAGE_PATH}/{token}")
