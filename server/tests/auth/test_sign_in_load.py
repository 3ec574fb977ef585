import asyncio

from fixlane.auth import service
from tests.auth.factories import create_email, request_login

HEALTH_TIMEOUT_SECONDS = 5


async def test_queued_sign_ins_leave_connections_to_other_requests(http, settings, monkeypatch):
    is_hashing_done = asyncio.Event()

    async def verify_password_slowly(_password, _password_hash):
        await is_hashing_done.wait()
        return False

    monkeypatch.setattr(service, "verify_password", verify_password_slowly)
    login_count = settings.database_pool_size * 2
    logins = asyncio.gather(*(request_login(http, create_email()) for _ in range(login_count)))
    try:
        await asyncio.sleep(1)
        response = await asyncio.wait_for(http.get("/health"), HEALTH_TIMEOUT_SECONDS)
    finally:
        is_hashing_done.set()
        await logins

    assert response.status_code == 200
