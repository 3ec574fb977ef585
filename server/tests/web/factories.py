"""A browser stand-in that keeps cookies and submits forms with their CSRF token."""

import re
from dataclasses import dataclass

import httpx

from fixlane.auth.hashing import compute_keyed_hash
from fixlane.core.settings import Settings
from fixlane.web.cookies import get_cookie_name
from fixlane.web.csrf import CSRF_COOKIE, CSRF_FIELD
from fixlane.web.session import SESSION_COOKIE, encode_session_token

CSRF_SECRET = "test-csrf-secret"


@dataclass
class Browser:
    http: httpx.AsyncClient
    settings: Settings

    def set_cookie(self, name, value):
        self.http.cookies.set(get_cookie_name(self.settings, name), value, "testserver.local")

    async def get(self, path, **options):
        return await self.http.get(path, **options)

    async def submit_form(self, path, fields=None, **options):
        token = compute_keyed_hash(self.settings, "csrf", CSRF_SECRET)
        return await self.http.post(path, data={CSRF_FIELD: token} | (fields or {}), **options)


def create_browser(app, caller=None, address="127.0.0.1"):
    """Return a browser with no session, or with the session of `caller`."""
    transport = httpx.ASGITransport(app, client=(str(address), 50000))
    http = httpx.AsyncClient(transport=transport, base_url="https://testserver")
    browser = Browser(http, app.state.settings)
    browser.set_cookie(CSRF_COOKIE, CSRF_SECRET)
    if caller:
        browser.set_cookie(SESSION_COOKIE, encode_session_token(browser.settings, caller.device.id))
    return browser


def read_field_errors(response):
    """Return the names of the fields that the page marks with an error."""
    return re.findall(r'class="field-error" id="(\w+)-note"', response.text)


def read_location(response):
    assert response.status_code == 303, response.text
    return response.headers["Location"]


def build_member_fields(company, **fields):
    defaults = {"name": "Diego Ruiz", "role": "technician", "commission_pct": "5.5"}
    return defaults | {"store_ids": [str(company.store.id)]} | fields
