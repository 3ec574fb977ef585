"""CSRF protection by signed double submit: a form carries the HMAC of a random cookie."""

import hmac
import secrets

from fastapi import Request, Response

from fixlane.auth.hashing import compute_keyed_hash
from fixlane.core.errors import ForbiddenError
from fixlane.core.settings import Settings
from fixlane.web.cookies import get_cookie_name, write_cookie

CSRF_COOKIE = "fixlane_csrf"
CSRF_FIELD = "csrf_token"


def get_csrf_token(request: Request) -> str:
    """Return the value of the forms' hidden field. `write_csrf_cookie` must follow."""
    settings: Settings = request.app.state.settings
    secret = request.cookies.get(get_cookie_name(settings, CSRF_COOKIE))
    if not secret:
        secret = request.scope["state"].setdefault("new_csrf_secret", secrets.token_urlsafe())
    return compute_keyed_hash(settings, "csrf", secret)


def write_csrf_cookie(request: Request, response: Response) -> None:
    """Set the cookie if the page has a form and the browser sent none."""
    if secret := getattr(request.state, "new_csrf_secret", None):
        write_cookie(response, request.app.state.settings, CSRF_COOKIE, secret)


async def verify_csrf_token(request: Request) -> None:
    if request.method in ("GET", "HEAD"):
        return
    submitted_token = str((await request.form()).get(CSRF_FIELD))
    if not hmac.compare_digest(submitted_token.encode(), get_csrf_token(request).encode()):
        raise ForbiddenError("csrf_failed", f"{CSRF_FIELD} does not match the CSRF cookie.")
