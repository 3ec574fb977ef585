"""The second step of sign-in and sign-up, which registers the browser as a device."""

from uuid import UUID

from fastapi import Response

from fixlane.auth.schemas import ChallengeAnswer
from fixlane.core.settings import Settings
from fixlane.models.auth import Device
from fixlane.web.forms import Form
from fixlane.web.rendering import redirect_to
from fixlane.web.session import write_session_cookie

# The first match wins: a User-Agent header also names the browsers and systems it derives from.
_BROWSER_NAMES = {
    "Edg": "Edge",
    "OPR": "Opera",
    "Firefox": "Firefox",
    "Chrome": "Chrome",
    "Safari": "Safari",
}
_SYSTEM_NAMES = {
    "Android": "Android",
    "iPhone": "iPhone",
    "iPad": "iPad",
    "Windows": "Windows",
    "Mac": "macOS",
    "Linux": "Linux",
}


def parse_answer(form: Form, challenge_id: UUID) -> ChallengeAnswer:
    label = build_device_label(form.request.headers.get("User-Agent", ""))
    return form.parse_fields(
        ChallengeAnswer, challenge_id=challenge_id, device_label=label, platform="web"
    )


def build_device_label(user_agent: str) -> str:
    browser = next((name for token, name in _BROWSER_NAMES.items() if token in user_agent), "Web")
    system = next((name for token, name in _SYSTEM_NAMES.items() if token in user_agent), None)
    return f"{browser} ({system})" if system else browser


def start_session(settings: Settings, device: Device) -> Response:
    response = redirect_to("/company")
    write_session_cookie(response, settings, device.id)
    return response


def render_code_page(form: Form, flow_path: str, challenge_id: UUID) -> Response:
    return form.render_page("account/code.html", flow_path=flow_path, challenge_id=challenge_id)
