"""The owner's session. Its cookie names a device, so revoking that device ends it."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends, Request, Response

from fixlane.auth.context import CONSOLIDATED_VIEW, AuthContext
from fixlane.auth.dependencies import load_auth_context
from fixlane.auth.permissions import Permission
from fixlane.auth.tokens import load_signing_key
from fixlane.core.clock import get_current_time
from fixlane.core.database import Session
from fixlane.core.dependencies import AppSettings
from fixlane.core.errors import UnauthorizedError
from fixlane.core.settings import Settings
from fixlane.web.cookies import get_cookie_name, write_cookie

SESSION_COOKIE = "fixlane_session"
SESSION_LIFETIME = timedelta(hours=12)

# The audience keeps a session cookie and an API access token from standing in for each other.
_AUDIENCE = "web"


def encode_session_token(settings: Settings, device_id: UUID) -> str:
    claims = {"sub": str(device_id), "aud": _AUDIENCE, "exp": get_current_time() + SESSION_LIFETIME}
    return jwt.encode(claims, load_signing_key(settings))


def write_session_cookie(response: Response, settings: Settings, device_id: UUID) -> None:
    token = encode_session_token(settings, device_id)
    write_cookie(response, settings, SESSION_COOKIE, token, SESSION_LIFETIME)


async def get_owner_context(
    request: Request, session: Session, settings: AppSettings
) -> AuthContext:
    """The context covers all stores. For one store, replace its `store_selection`."""
    token = request.cookies.get(get_cookie_name(settings, SESSION_COOKIE), "")
    try:
        claims = jwt.decode(token, load_signing_key(settings), audience=_AUDIENCE)
    except jwt.InvalidTokenError:
        raise UnauthorizedError("invalid_token", "The session cookie is invalid.") from None
    context = await load_auth_context(session, UUID(claims["sub"]), CONSOLIDATED_VIEW)
    if not context.has_permission(Permission.MANAGE_COMPANY):
        raise UnauthorizedError("not_permitted", f"Role {context.role} has no web session.")
    return context


OwnerContext = Annotated[AuthContext, Depends(get_owner_context)]
