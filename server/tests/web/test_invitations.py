import re
from datetime import timedelta

import pytest
import time_machine

from fixlane.core.clock import get_current_time
from tests.auth.factories import (
    FailingMailer,
    create_email,
    override_state,
    request_login,
    request_verify,
)
from tests.support import PASSWORD, read_json
from tests.web.factories import build_member_fields, create_browser, read_field_errors


async def send_invitation(browser, company, email):
    return await browser.submit_form(
        "/company/team/invite", build_member_fields(company, email=email)
    )


async def accept_invitation(browser, path):
    return await browser.submit_form(path, {"name": "Diego Ruiz", "password": PASSWORD})


async def find_action_path(browser, action):
    page = await browser.get("/company/team")
    return re.search(rf"/company/team/invitations/[\w-]+/{action}", page.text)[0]


def get_latest_link(mailer):
    return re.search(r"https://fixlane.example.com(/invitations/\S+)", mailer.mails[-1].body)[1]


@pytest.fixture
async def link(owner_browser, company, mailer):
    await send_invitation(owner_browser, company, create_email())
    return get_latest_link(mailer)


async def test_invited_user_signs_in_to_app(http, anonymous_browser, mailer, company, link):
    await accept_invitation(anonymous_browser, link)

    challenge_id = read_json(await request_login(http, mailer.mails[0].recipient))["challengeId"]
    user = read_json(await request_verify(http, challenge_id, mailer.get_latest_code()))["user"]

    assert (user["role"], user["storeIds"], user["commissionPct"]) == (
        "technician",
        [str(company.store.id)],
        5.5,
    )


async def test_link_names_company(anonymous_browser, link):
    assert "Join Test Repairs" in (await anonymous_browser.get(link)).text


async def test_link_is_single_use(anonymous_browser, link):
    await accept_invitation(anonymous_browser, link)

    assert (await accept_invitation(anonymous_browser, link)).status_code == 404


async def test_link_expires_after_7_days(anonymous_browser, link):
    with time_machine.travel(get_current_time() + timedelta(days=7)):
        assert (await accept_invitation(anonymous_browser, link)).status_code == 404


async def test_resend_replaces_link(anonymous_browser, owner_browser, mailer, link):
    await owner_browser.submit_form(await find_action_path(owner_browser, "resend"))

    responses = [await anonymous_browser.get(path) for path in (link, get_latest_link(mailer))]

    assert [response.status_code for response in responses] == [404, 200]


@pytest.mark.usefixtures("link")
async def test_cancel_asks_for_confirmation(owner_browser):
    response = await owner_browser.get(await find_action_path(owner_browser, "cancel"))

    assert "Cancel the invitation for Diego Ruiz?" in response.text


async def test_cancel_invalidates_link(anonymous_browser, owner_browser, link):
    await owner_browser.submit_form(await find_action_path(owner_browser, "cancel"))

    assert (await anonymous_browser.get(link)).status_code == 404


@pytest.mark.usefixtures("link")
async def test_other_company_cannot_cancel(app, owner_browser, other_company):
    other_browser = create_browser(app, await other_company.create_caller("owner"))

    response = await other_browser.submit_form(await find_action_path(owner_browser, "cancel"))

    assert response.status_code == 404


async def test_member_cannot_be_invited(owner_browser, company, technician):
    response = await send_invitation(owner_browser, company, technician.user.email.upper())

    assert read_field_errors(response) == ["email"]


async def test_account_in_other_company_is_reported_to_recipient(
    anonymous_browser, owner_browser, mailer, company, other_company
):
    other_user = (await other_company.create_caller("technician")).user
    await send_invitation(owner_browser, company, other_user.email)

    response = await accept_invitation(anonymous_browser, get_latest_link(mailer))

    assert "already has a Fixlane account" in response.text


async def test_mail_uses_company_language(owner_browser, company, mailer):
    await owner_browser.submit_form("/company/settings", {"name": "Azul", "locale": "pt-BR"})

    await send_invitation(owner_browser, company, create_email())

    assert mailer.mails[0].subject == "Convite de Azul para o Fixlane"


async def test_mail_failure_is_shown(monkeypatch, app, owner_browser, company):
    override_state(monkeypatch, app, mailer=FailingMailer())

    assert (
        "could not be sent" in (await send_invitation(owner_browser, company, create_email())).text
    )
