import asyncio
import re
from datetime import timedelta

import pytest
import time_machine

from fixlane.core.clock import get_current_time
from tests.auth.factories import (
    NEW_PASSWORD,
    create_email,
    fail_logins,
    get_wrong_code,
    request_login,
    request_reset,
    reset_password,
    start_challenge,
    start_reset,
)
from tests.support import read_problem

pytestmark = pytest.mark.usefixtures("mailer")


async def test_reset_sets_new_password(http, mailer, technician):
    await reset_password(http, mailer, technician)

    assert (await request_login(http, technician.user.email, NEW_PASSWORD)).status_code == 200


async def test_reset_revokes_devices(http, mailer, technician):
    await reset_password(http, mailer, technician)

    assert read_problem(await technician.get("/me")) == (401, "session_revoked")


async def test_reset_ends_lockout(http, mailer, technician):
    await fail_logins(http, technician.user.email, 5)

    await reset_password(http, mailer, technician)

    assert (await request_login(http, technician.user.email, NEW_PASSWORD)).status_code == 200


async def test_code_is_single_use(http, mailer, technician):
    challenge_id = await start_reset(http, technician.user.email)
    await request_reset(http, challenge_id, mailer.get_latest_code())

    response = await request_reset(http, challenge_id, mailer.get_latest_code())

    assert read_problem(response) == (401, "challenge_expired")


async def test_code_expires_after_10_minutes(http, mailer, technician):
    challenge_id = await start_reset(http, technician.user.email)

    with time_machine.travel(get_current_time() + timedelta(minutes=10)):
        response = await request_reset(http, challenge_id, mailer.get_latest_code())

    assert read_problem(response) == (401, "challenge_expired")


async def test_sign_in_challenge_cannot_reset(http, mailer, technician):
    challenge_id = await start_challenge(http, technician)

    response = await request_reset(http, challenge_id, mailer.get_latest_code())

    assert read_problem(response) == (401, "challenge_expired")


async def test_parallel_guesses_stop_at_lock(http, mailer, technician):
    challenge_id = await start_reset(http, technician.user.email)
    guesses = [request_reset(http, challenge_id, get_wrong_code(mailer)) for _ in range(12)]

    responses = await asyncio.gather(*guesses)

    assert sorted(response.status_code for response in responses) == [401] * 4 + [423] * 8


async def test_wrong_code_counts_toward_sign_in_lockout(http, mailer, technician):
    await fail_logins(http, technician.user.email, 4)
    challenge_id = await start_reset(http, technician.user.email)

    await request_reset(http, challenge_id, get_wrong_code(mailer))

    assert read_problem(await request_login(http, technician.user.email)) == (423, "locked_out")


async def test_unknown_email_behaves_like_known_email(http):
    challenge_id = await start_reset(http, create_email())

    responses = [await request_reset(http, challenge_id, "000000") for _ in range(5)]

    assert [response.status_code for response in responses] == [401, 401, 401, 401, 423]


async def test_deactivated_user_gets_no_code(http, mailer, company):
    caller = await company.create_caller("technician", is_active=False)

    await start_reset(http, caller.user.email)

    assert re.search(r"\d{6}", mailer.mails[0].body) is None
