import re
from datetime import timedelta

import pytest
import time_machine

from fixlane.core.clock import get_current_time
from fixlane.web.code_step import build_device_label
from tests.auth.factories import (
    NEW_PASSWORD,
    FailingMailer,
    fail_logins,
    get_wrong_code,
    override_state,
    request_login,
)
from tests.support import PASSWORD, read_json, read_problem
from tests.web.factories import read_field_errors, read_location


async def submit_credentials(browser, caller, password=PASSWORD):
    return await browser.submit_form("/sign-in", {"email": caller.user.email, "password": password})


async def sign_in(browser, mailer, caller):
    code_path = read_location(await submit_credentials(browser, caller))
    return await browser.submit_form(code_path, {"code": mailer.get_latest_code()})


async def test_password_and_code_start_session(anonymous_browser, mailer, owner):
    await sign_in(anonymous_browser, mailer, owner)

    assert owner.user.email in (await anonymous_browser.get("/company/settings")).text


async def test_password_alone_starts_no_session(anonymous_browser, owner):
    await submit_credentials(anonymous_browser, owner)

    assert read_location(await anonymous_browser.get("/company/settings")) == "/sign-in"


async def test_session_cookie_is_restricted(anonymous_browser, mailer, owner):
    cookie = (await sign_in(anonymous_browser, mailer, owner)).headers["Set-Cookie"]

    assert re.fullmatch(r"__Host-.*; HttpOnly; Max-Age=43200; Path=/; SameSite=lax; Secure", cookie)


async def test_browser_appears_in_device_list(anonymous_browser, mailer, owner):
    await sign_in(anonymous_browser, mailer, owner)

    assert read_json(await owner.get("/devices"))[0]["platform"] == "web"


async def test_wrong_password_shows_error(anonymous_browser, owner):
    assert "Invalid credentials" in (await submit_credentials(anonymous_browser, owner, "x")).text


async def test_password_is_not_sent_back(anonymous_browser, owner):
    response = await submit_credentials(anonymous_browser, owner, "mistyped secret")

    assert "mistyped secret" not in response.text


async def test_wrong_password_counts_toward_api_lockout(http, anonymous_browser, owner):
    await fail_logins(http, owner.user.email, 4)

    await submit_credentials(anonymous_browser, owner, "wrong")

    assert read_problem(await request_login(http, owner.user.email)) == (423, "locked_out")


async def test_fifth_wrong_code_locks(anonymous_browser, mailer, owner):
    code_path = read_location(await submit_credentials(anonymous_browser, owner))

    for _ in range(5):
        response = await anonymous_browser.submit_form(code_path, {"code": get_wrong_code(mailer)})

    assert "Try again in 15 minutes" in response.text


async def test_resent_code_signs_in(anonymous_browser, mailer, owner):
    code_path = read_location(await submit_credentials(anonymous_browser, owner))
    with time_machine.travel(get_current_time() + timedelta(seconds=31)):
        read_location(await anonymous_browser.submit_form(f"{code_path}/resend"))

    response = await anonymous_browser.submit_form(code_path, {"code": mailer.get_latest_code()})

    assert read_location(response) == "/company"


async def test_manager_is_directed_to_app(anonymous_browser, manager):
    assert "This site is for owners" in (await submit_credentials(anonymous_browser, manager)).text


async def test_mail_failure_is_shown(monkeypatch, app, anonymous_browser, owner):
    override_state(monkeypatch, app, mailer=FailingMailer())

    assert "could not be sent" in (await submit_credentials(anonymous_browser, owner)).text


async def test_sign_out_revokes_device(owner_browser, owner):
    await owner_browser.submit_form("/sign-out")

    assert read_problem(await owner.get("/me")) == (401, "session_revoked")


async def test_forgot_password_sets_new_password(http, anonymous_browser, mailer, manager):
    email = manager.user.email
    path = read_location(await anonymous_browser.submit_form("/forgot-password", {"email": email}))

    await anonymous_browser.submit_form(
        path, {"code": mailer.get_latest_code(), "new_password": NEW_PASSWORD}
    )

    assert (await request_login(http, email, NEW_PASSWORD)).status_code == 200


async def test_forgot_password_marks_malformed_email(anonymous_browser):
    response = await anonymous_browser.submit_form("/forgot-password", {"email": "helen"})

    assert read_field_errors(response) == ["email"]


@pytest.mark.parametrize(
    ("user_agent", "expected_label"),
    [
        ("Mozilla/5.0 (Windows NT 10.0) Chrome/140 Safari/537 Edg/140", "Edge (Windows)"),
        ("Mozilla/5.0 (iPhone; like Mac OS X) Version/18 Safari/604", "Safari (iPhone)"),
        ("", "Web"),
    ],
)
def test_device_label_names_browser_and_system(user_agent, expected_label):
    assert build_device_label(user_agent) == expected_label
