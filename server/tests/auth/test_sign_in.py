import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from fixlane.core.clock import get_current_time
from tests.auth.factories import (
    fail_logins,
    get_wrong_code,
    request_login,
    request_verify,
    sign_in,
    start_challenge,
)
from tests.support import read_problem

pytestmark = pytest.mark.usefixtures("mailer")


async def test_password_and_mailed_code_return_user(http, mailer, manager):
    result = await sign_in(http, mailer, manager)

    assert result["user"]["id"] == manager.id


async def test_email_is_case_insensitive(http, manager):
    assert (await request_login(http, manager.user.email.upper())).status_code == 200


async def test_wrong_password_is_refused(http, manager):
    response = await request_login(http, manager.user.email, "wrong password")

    assert read_problem(response) == (401, "invalid_credentials")


async def test_fifth_failure_locks(http, manager):
    responses = await fail_logins(http, manager.user.email, 5)

    assert [response.status_code for response in responses] == [401, 401, 401, 401, 423]


async def test_unknown_email_locks_like_known_email(http):
    responses = await fail_logins(http, f"{uuid4().hex}@example.com", 5)

    assert [response.status_code for response in responses] == [401, 401, 401, 401, 423]


async def test_lock_refuses_right_password(http, manager):
    await fail_logins(http, manager.user.email, 5)

    assert read_problem(await request_login(http, manager.user.email)) == (423, "locked_out")


async def test_lock_ends_after_15_minutes(http, manager):
    await fail_logins(http, manager.user.email, 5)

    with time_machine.travel(get_current_time() + timedelta(minutes=15)):
        assert (await request_login(http, manager.user.email)).status_code == 200


async def test_parallel_guesses_stop_at_lock(http, manager):
    guesses = [request_login(http, manager.user.email, f"guess {index}") for index in range(12)]

    responses = await asyncio.gather(*guesses)

    assert [response.status_code for response in responses].count(401) == 4


async def test_parallel_code_guesses_on_several_challenges_stop_at_lock(http, mailer, manager):
    guesses = []
    for _ in range(3):
        challenge_id = await start_challenge(http, manager)
        guesses += [request_verify(http, challenge_id, get_wrong_code(mailer)) for _ in range(4)]

    responses = await asyncio.gather(*guesses)

    assert sorted(response.status_code for response in responses) == [401] * 4 + [423] * 8


async def test_wrong_code_adds_to_password_failures(http, mailer, manager):
    await fail_logins(http, manager.user.email, 4)
    challenge_id = await start_challenge(http, manager)

    response = await request_verify(http, challenge_id, get_wrong_code(mailer))

    assert read_problem(response) == (423, "locked_out")


async def test_completed_sign_in_resets_failure_count(http, mailer, manager):
    await fail_logins(http, manager.user.email, 4)
    await sign_in(http, mailer, manager)

    [response] = await fail_logins(http, manager.user.email, 1)

    assert response.status_code == 401


async def test_code_is_single_use(http, mailer, manager):
    challenge_id = await start_challenge(http, manager)
    await request_verify(http, challenge_id, mailer.get_latest_code())

    response = await request_verify(http, challenge_id, mailer.get_latest_code())

    assert read_problem(response) == (401, "challenge_expired")


async def test_code_expires_after_10_minutes(http, mailer, manager):
    challenge_id = await start_challenge(http, manager)

    with time_machine.travel(get_current_time() + timedelta(minutes=10)):
        response = await request_verify(http, challenge_id, mailer.get_latest_code())

    assert read_problem(response) == (401, "challenge_expired")


async def test_resend_mails_working_code(http, mailer, manager):
    challenge_id = await start_challenge(http, manager)
    mailer.mails.clear()

    with time_machine.travel(get_current_time() + timedelta(seconds=30)):
        await http.post("/auth/resend", json={"challengeId": challenge_id})

    assert (await request_verify(http, challenge_id, mailer.get_latest_code())).status_code == 200


async def test_immediate_resend_is_refused(http, manager):
    challenge_id = await start_challenge(http, manager)

    response = await http.post("/auth/resend", json={"challengeId": challenge_id})

    assert read_problem(response) == (429, "resend_too_soon")
