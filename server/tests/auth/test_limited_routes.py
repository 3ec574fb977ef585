"""Each route that takes a password, a mailed code or a link's token has a rate limit."""

import pytest

from tests.auth.factories import create_address, override_settings
from tests.factories import create_id
from tests.web.factories import create_browser

LIMIT_SETTINGS = [
    "sign_in_rate_limit",
    "password_reset_rate_limit",
    "sign_up_rate_limit",
    "link_rate_limit",
]
REQUEST_LINES_BY_COUNT = {
    "sign-in": [
        "POST /auth/login",
        "POST /auth/resend",
        "POST /auth/verify",
        "POST /auth/unlock",
        "POST /auth/password",
        "POST /sign-in",
        "POST /sign-in/{id}",
        "POST /sign-in/{id}/resend",
    ],
    "invitation": ["GET /invitations/{id}", "POST /invitations/{id}"],
    "password-reset": [
        "POST /auth/password-reset",
        "POST /auth/password-reset/verify",
        "POST /forgot-password",
        "POST /forgot-password/{id}",
    ],
    "sign-up": ["POST /sign-up", "POST /sign-up/{id}", "POST /sign-up/{id}/resend"],
    "link": [
        "GET /track/{id}",
        "GET /track/{id}/events",
        "GET /track/{id}/quotes/{id}/approve",
        "POST /track/{id}/quotes/{id}/approve",
    ],
}


async def send_request(browser, request_line):
    method, path = request_line.format(id=create_id()).split()
    return await (browser.get(path) if method == "GET" else browser.submit_form(path))


@pytest.mark.parametrize("count_name", REQUEST_LINES_BY_COUNT)
async def test_routes_share_count(monkeypatch, app, count_name):
    override_settings(monkeypatch, app, **dict.fromkeys(LIMIT_SETTINGS, 1))
    browser = create_browser(app, address=create_address())
    request_lines = REQUEST_LINES_BY_COUNT[count_name]
    assert (await send_request(browser, request_lines[0])).status_code != 429

    statuses = {line: (await send_request(browser, line)).status_code for line in request_lines}

    assert statuses == dict.fromkeys(request_lines, 429)
