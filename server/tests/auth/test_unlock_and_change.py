import asyncio

import pytest

from tests.auth.factories import (
    NEW_PASSWORD,
    fail_logins,
    request_login,
    request_refresh,
    request_verify,
    sign_in,
    start_challenge,
)
from tests.support import PASSWORD, read_error_fields, read_problem

pytestmark = pytest.mark.usefixtures("mailer")


async def request_unlock(caller, password=PASSWORD):
    return await caller.post("/auth/unlock", {"password": password})


async def request_change(caller, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await caller.post("/auth/password", body)


async def test_unlock_accepts_password(technician):
    assert (await request_unlock(technician)).status_code == 204


async def test_wrong_unlock_password_is_field_error(technician):
    assert read_problem(await request_unlock(technician, "wrong")) == (422, "wrong_password")


async def test_unlock_failure_counts_toward_lockout(http, technician):
    await fail_logins(http, technician.user.email, 4)

    await request_unlock(technician, "wrong")

    assert read_problem(await request_login(http, technician.user.email)) == (423, "locked_out")


@pytest.mark.parametrize("request_guess", [request_unlock, request_change])
async def test_parallel_guesses_stop_at_lock(technician, request_guess):
    responses = await asyncio.gather(*(request_guess(technician, "wrong") for _ in range(12)))

    assert sorted(response.status_code for response in responses) == [422] * 4 + [423] * 8


async def test_unlock_resets_failure_count(http, technician):
    await fail_logins(http, technician.user.email, 4)

    await request_unlock(technician)

    assert (await fail_logins(http, technician.user.email, 4))[-1].status_code == 401


async def test_lockout_refuses_unlock(http, technician):
    await fail_logins(http, technician.user.email, 5)

    assert read_problem(await request_unlock(technician)) == (423, "locked_out")


async def test_changed_password_signs_in(http, technician):
    await request_change(technician)

    assert (await request_login(http, technician.user.email, NEW_PASSWORD)).status_code == 200


async def test_change_requires_current_password(technician):
    assert read_error_fields(await request_change(technician, "wrong")) == ["currentPassword"]


async def test_short_new_password_is_refused(technician):
    response = await request_change(technician, new_password="too short")

    assert read_error_fields(response) == ["newPassword"]


async def test_change_revokes_other_devices(http, mailer, technician):
    other_tokens = await sign_in(http, mailer, technician)

    await request_change(technician)

    assert (await request_refresh(http, other_tokens)).status_code == 401


async def test_change_keeps_calling_device(technician):
    await request_change(technician)

    assert (await technician.get("/me")).status_code == 200


async def test_change_cancels_sign_in_with_old_password(http, mailer, technician):
    challenge_id = await start_challenge(http, technician)

    await request_change(technician)

    response = await request_verify(http, challenge_id, mailer.get_latest_code())
    assert read_problem(response) == (401, "challenge_expired")
