import re
from datetime import timedelta

import pytest
import time_machine

from fixlane.auth.tokens import encode_access_token
from fixlane.core.clock import get_current_time
from fixlane.web import device_pages, store_pages, team_pages
from fixlane.web.session import SESSION_COOKIE, encode_session_token
from tests.factories import create_id
from tests.support import read_problem
from tests.web.factories import create_browser, read_location

OWNER_ROUTES = [("GET", "/company/settings"), ("POST", "/company/settings")] + [
    (method, route.path)
    for module in (device_pages, store_pages, team_pages)
    for route in module.router.routes
    for method in route.methods
]


async def request_route(browser, method, path_template):
    path = re.sub(r"\{\w+\}", create_id(), path_template)
    return await (browser.get(path) if method == "GET" else browser.submit_form(path))


@pytest.mark.parametrize(("method", "path"), OWNER_ROUTES)
async def test_owner_route_requires_session(anonymous_browser, method, path):
    assert read_location(await request_route(anonymous_browser, method, path)) == "/sign-in"


async def test_manager_has_no_session(app, manager):
    assert read_location(await create_browser(app, manager).get("/company/team")) == "/sign-in"


async def test_session_expires_after_12_hours(owner_browser):
    with time_machine.travel(get_current_time() + timedelta(hours=12, seconds=1)):
        assert read_location(await owner_browser.get("/company/team")) == "/sign-in"


async def test_revoking_device_ends_session(owner_browser, owner):
    await owner.delete(f"/devices/{owner.device.id}")

    assert read_location(await owner_browser.get("/company/team")) == "/sign-in"


async def test_access_token_is_not_session_cookie(settings, anonymous_browser, owner):
    anonymous_browser.set_cookie(SESSION_COOKIE, encode_access_token(settings, owner.device.id))

    assert read_location(await anonymous_browser.get("/company/team")) == "/sign-in"


async def test_session_cookie_is_not_access_token(settings, http, owner):
    token = encode_session_token(settings, owner.device.id)

    response = await http.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert read_problem(response) == (401, "invalid_token")


@pytest.mark.parametrize("fields", [{}, {"csrf_token": "inválido"}])
async def test_post_without_csrf_token_is_refused(owner_browser, fields):
    assert (await owner_browser.http.post("/sign-out", data=fields)).status_code == 403


async def test_first_visit_gets_valid_csrf_token(http):
    token = re.search(r'name="csrf_token" value="(\w+)"', (await http.get("/sign-in")).text)[1]

    assert (await http.post("/sign-in", data={"csrf_token": token})).status_code == 422
