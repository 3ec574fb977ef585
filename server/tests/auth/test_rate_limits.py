import asyncio
from datetime import timedelta

import httpx
import pytest
import time_machine

from fixlane.core.clock import get_current_time
from tests.auth.factories import (
    create_address,
    create_email,
    override_settings,
    request_login,
    request_verify,
)
from tests.factories import create_id
from tests.support import read_problem

pytestmark = pytest.mark.usefixtures("mailer")


def create_client(app, address):
    """`address` is only reported to the application as the caller's. No socket is opened."""
    transport = httpx.ASGITransport(app, client=(str(address), 50000))
    return httpx.AsyncClient(transport=transport, base_url="https://testserver")


async def request_refused_verify(client):
    return await request_verify(client, create_id(), "000000")


async def request_reset_mail(client, email):
    return await client.post("/auth/password-reset", json={"email": email})


@pytest.fixture(autouse=True)
def lower_limits(monkeypatch, app):
    override_settings(monkeypatch, app, sign_in_rate_limit=1, password_reset_rate_limit=1)


@pytest.fixture
async def limited_address(app):
    """An address that has spent its limit on a request that was rolled back."""
    address = create_address()
    await request_refused_verify(create_client(app, address))
    return address


async def test_refused_request_counts(app, limited_address):
    response = await request_login(create_client(app, limited_address), create_email())

    assert read_problem(response) == (429, "rate_limited")


async def test_refusal_has_retry_after_header(app, limited_address):
    response = await request_refused_verify(create_client(app, limited_address))

    assert response.headers["Retry-After"].endswith("GMT")


async def test_limit_ends_with_its_window(app, limited_address):
    with time_machine.travel(get_current_time() + timedelta(minutes=15)):
        response = await request_refused_verify(create_client(app, limited_address))

    assert response.status_code == 401


async def test_ipv6_network_shares_limit(app, limited_address):
    response = await request_refused_verify(create_client(app, limited_address + 1))

    assert response.status_code == 429


@pytest.mark.usefixtures("limited_address")
async def test_other_address_has_own_limit(app):
    assert (await request_refused_verify(create_client(app, create_address()))).status_code == 401


async def test_parallel_requests_stop_at_limit(app):
    client = create_client(app, create_address())

    responses = await asyncio.gather(*(request_refused_verify(client) for _ in range(30)))

    assert [response.status_code for response in responses].count(429) == 29


async def test_reset_is_limited_per_address(app):
    client = create_client(app, create_address())
    await request_reset_mail(client, create_email())

    assert (await request_reset_mail(client, create_email())).status_code == 429


async def test_reset_mails_are_limited_per_email(app, mailer):
    email = create_email()

    for _ in range(7):
        await request_reset_mail(create_client(app, create_address()), email)

    assert len(mailer.mails) == 5
