import logging

import httpx
import pytest

from fixlane.core.request_logging import RequestIdFilter
from tests.auth.factories import override_state, request_refresh, sign_in
from tests.support import PASSWORD


@pytest.fixture(autouse=True)
def capture_request_log(caplog):
    caplog.set_level(logging.INFO, "fixlane")
    caplog.handler.addFilter(RequestIdFilter())


async def test_log_line_has_request_id_of_response(caplog, http):
    response = await http.get("/health")

    assert caplog.records[-1].request_id == response.headers["X-Request-Id"]


async def test_log_omits_search_text(caplog, manager):
    await manager.get("/clients", search="Helen")

    assert caplog.messages[-1].startswith("GET /clients 200 ")


async def test_log_omits_token_in_path(caplog, http):
    await http.get("/invitations/secret-token")

    assert caplog.messages[-1].startswith("GET /invitations/{token} 404 ")


async def test_log_omits_secrets_of_sign_in(caplog, http, mailer, manager):
    tokens = await sign_in(http, mailer, manager)
    await http.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})
    await request_refresh(http, tokens)

    secrets = [PASSWORD, mailer.get_latest_code(), tokens["accessToken"], tokens["refreshToken"]]
    assert (len(caplog.records), [secret for secret in secrets if secret in caplog.text]) == (4, [])


async def test_unexpected_error_response_has_request_id(caplog, monkeypatch, app):
    override_state(monkeypatch, app, session_factory=None)
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)

    response = await httpx.AsyncClient(transport=transport).get("https://testserver/health")

    assert (response.status_code, response.headers["X-Request-Id"]) == (
        500,
        caplog.records[-1].request_id,
    )
