from datetime import UTC, datetime

import pytest

from fixlane.core.translation import Locale
from fixlane.web.rendering import format_date, format_money

PAGE_PATHS = [
    "/sign-in",
    "/sign-in/{user_id}",
    "/sign-up",
    "/forgot-password",
    "/forgot-password/{user_id}",
    "/invitations/accepted",
    "/company/settings",
    "/company/stores",
    "/company/stores/new",
    "/company/stores/{store_id}",
    "/company/team",
    "/company/team/invite",
    "/company/team/{user_id}",
    "/company/team/{user_id}/deactivate",
    "/company/devices",
    "/company/devices/{device_id}/revoke",
]


@pytest.mark.parametrize("locale", Locale)
@pytest.mark.parametrize("path_template", PAGE_PATHS)
async def test_page_renders_in_browser_language(owner_browser, technician, path_template, locale):
    path = path_template.format(
        user_id=technician.id, store_id=technician.store_id, device_id=technician.device.id
    )

    response = await owner_browser.get(path, headers={"Accept-Language": locale})

    assert (response.status_code, f'<html lang="{locale}">' in response.text) == (200, True)


async def test_page_forbids_scripts(http):
    assert "script-src 'none'" in (await http.get("/sign-in")).headers["Content-Security-Policy"]


async def test_unknown_notice_is_not_shown(http):
    assert "Call us" not in (await http.get("/sign-in", params={"done": "Call us"})).text


async def test_unknown_address_shows_page_to_browser(http):
    assert "Page not found" in (await http.get("/missing", headers={"Accept": "text/html"})).text


def test_pages_are_absent_from_openapi(app):
    assert app.openapi()["paths"].keys().isdisjoint(PAGE_PATHS)


@pytest.mark.parametrize(
    ("currency", "locale", "expected"),
    [
        ("USD", Locale.ENGLISH, "$1,543.00"),
        ("BRL", Locale.BRAZILIAN_PORTUGUESE, "R$\xa01.543,00"),
        ("JPY", Locale.ENGLISH, "¥154,300"),
    ],
)
def test_money_uses_minor_unit_and_locale(currency, locale, expected):
    assert format_money(154300, currency, locale) == expected


def test_date_of_instant_uses_time_zone():
    instant = datetime(2027, 2, 1, 1, 30, tzinfo=UTC)

    assert format_date(instant, "America/Sao_Paulo", locale=Locale.ENGLISH) == "Jan 31, 2027"
