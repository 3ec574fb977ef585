import asyncio
import re
from datetime import timedelta

import pytest
import time_machine

from fixlane.core.clock import get_current_time
from tests.auth.factories import (
    create_email,
    get_wrong_code,
    override_settings,
    request_login,
    request_verify,
)
from tests.support import PASSWORD, read_json
from tests.web.factories import read_field_errors, read_location


async def submit_sign_up(browser, **fields):
    defaults = {
        "signup_token": "test-signup-token",
        "company_name": "Oficina Azul",
        "currency": "BRL",
        "locale": "pt-BR",
        "store_name": "Centro",
        "time_zone": "America/Sao_Paulo",
        "owner_name": "Ana Lima",
        "email": create_email(),
        "password": PASSWORD,
    }
    return await browser.submit_form("/sign-up", defaults | fields)


async def complete_sign_up(browser, mailer, email):
    code_path = read_location(await submit_sign_up(browser, email=email))
    await browser.submit_form(code_path, {"code": mailer.get_latest_code()})


async def test_confirmed_owner_signs_in_to_app(http, anonymous_browser, mailer):
    email = create_email()
    await complete_sign_up(anonymous_browser, mailer, email)

    challenge_id = read_json(await request_login(http, email))["challengeId"]
    user = read_json(await request_verify(http, challenge_id, mailer.get_latest_code()))["user"]

    assert (user["role"], user["company"]["currency"], user["stores"][0]["timeZone"]) == (
        "owner",
        "BRL",
        "America/Sao_Paulo",
    )


async def test_confirmation_starts_session(anonymous_browser, mailer):
    await complete_sign_up(anonymous_browser, mailer, create_email())

    assert "Oficina Azul" in (await anonymous_browser.get("/company/settings")).text


async def test_wrong_code_creates_no_account(http, anonymous_browser, mailer):
    email = create_email()
    code_path = read_location(await submit_sign_up(anonymous_browser, email=email))

    await anonymous_browser.submit_form(code_path, {"code": get_wrong_code(mailer)})

    assert (await request_login(http, email)).status_code == 401


async def test_five_wrong_codes_lock_confirmation(anonymous_browser, mailer):
    code_path = read_location(await submit_sign_up(anonymous_browser))
    for _ in range(5):
        await anonymous_browser.submit_form(code_path, {"code": get_wrong_code(mailer)})

    response = await anonymous_browser.submit_form(code_path, {"code": mailer.get_latest_code()})

    assert response.status_code == 423


async def test_parallel_guesses_stop_at_lock(anonymous_browser, mailer):
    code_path = read_location(await submit_sign_up(anonymous_browser))
    fields = {"code": get_wrong_code(mailer)}

    responses = await asyncio.gather(
        *(anonymous_browser.submit_form(code_path, fields) for _ in range(12))
    )

    assert [response.status_code for response in responses].count(423) == 8


async def test_resend_mails_another_code(anonymous_browser, mailer):
    code_path = read_location(await submit_sign_up(anonymous_browser))

    with time_machine.travel(get_current_time() + timedelta(seconds=31)):
        await anonymous_browser.submit_form(f"{code_path}/resend")

    assert len(mailer.mails) == 2


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("signup_token", "chave errada é"),
        ("company_name", "  "),
        ("store_name", "a\x00b"),
        ("currency", "XYZ"),
        ("locale", "fr"),
        ("time_zone", "America/Nowhere"),
        ("owner_name", "a" * 201),
        ("email", "ana"),
        ("password", "too short"),
    ],
)
async def test_invalid_field_is_marked(anonymous_browser, name, value):
    assert read_field_errors(await submit_sign_up(anonymous_browser, **{name: value})) == [name]


async def test_refused_form_keeps_typed_values(anonymous_browser):
    assert 'value="Oficina Azul"' in (await submit_sign_up(anonymous_browser, email="ana")).text


async def test_existing_email_gets_mail_without_code(anonymous_browser, mailer, owner):
    read_location(await submit_sign_up(anonymous_browser, email=owner.user.email))

    assert re.search(r"\d{6}", mailer.mails[0].body) is None


async def test_sign_up_is_closed_without_token(monkeypatch, app, anonymous_browser, mailer):
    override_settings(monkeypatch, app, signup_token=None)

    response = await submit_sign_up(anonymous_browser)

    assert (response.status_code, mailer.mails) == (403, [])


async def test_closing_sign_up_refuses_pending_code(monkeypatch, app, anonymous_browser, mailer):
    code_path = read_location(await submit_sign_up(anonymous_browser))
    override_settings(monkeypatch, app, signup_token=None)

    response = await anonymous_browser.submit_form(code_path, {"code": mailer.get_latest_code()})

    assert response.status_code == 403


async def test_sign_up_is_rate_limited(monkeypatch, app, anonymous_browser):
    override_settings(monkeypatch, app, sign_up_rate_limit=1)
    await submit_sign_up(anonymous_browser, signup_token="wrong")

    assert (await submit_sign_up(anonymous_browser)).status_code == 429
