from datetime import timedelta

from fastapi import Response

from fixlane.core.settings import Settings


def get_cookie_name(settings: Settings, name: str) -> str:
    """A browser accepts a `__Host-` cookie only over HTTPS and never from a sibling domain."""
    return f"__Host-{name}" if _is_https(settings) else name


def write_cookie(
    response: Response, settings: Settings, name: str, value: str, lifetime: timedelta | None = None
) -> None:
    """Without `lifetime`, the cookie lasts until the browser closes."""
    response.set_cookie(
        get_cookie_name(settings, name),
        value,
        max_age=None if lifetime is None else int(lifetime.total_seconds()),
        secure=_is_https(settings),
        httponly=True,
        samesite="lax",
    )


def delete_cookie(response: Response, settings: Settings, name: str) -> None:
    write_cookie(response, settings, name, "", timedelta(0))


def _is_https(settings: Settings) -> bool:
    return settings.public_url.scheme == "https"
