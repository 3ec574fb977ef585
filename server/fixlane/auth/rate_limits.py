"""The rate limits of routes that take credentials. The API and the web pages share the counts."""

from fastapi import Request

from fixlane.core.dependencies import get_settings
from fixlane.core.rate_limit import enforce_rate_limit, limit_by_address

SIGN_IN_LIMIT = limit_by_address("sign-in", lambda settings: settings.sign_in_rate_limit)
SIGN_UP_LIMIT = limit_by_address("sign-up", lambda settings: settings.sign_up_rate_limit)
INVITATION_LIMIT = limit_by_address("invitation", lambda settings: settings.sign_in_rate_limit)
PASSWORD_RESET_LIMIT = limit_by_address(
    "password-reset", lambda settings: settings.password_reset_rate_limit
)


async def enforce_code_mail_limit(request: Request, email: str) -> None:
    """Limit the mails that callers without a password can cause `email` to receive."""
    settings = await get_settings(request)
    await enforce_rate_limit(request, "code-mail", email, settings.code_mail_rate_limit)
