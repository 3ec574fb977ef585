"""Puts the valid password, code or token of `caller` into a generated body."""

from datetime import timedelta

import time_machine

from fixlane.core.clock import get_current_time
from tests.auth.factories import sign_in, start_challenge, start_reset
from tests.support import PASSWORD


async def keep_body(caller, body):
    pass


async def set_email(caller, body):
    body["email"] = caller.user.email


async def set_email_and_password(caller, body):
    body.update(email=caller.user.email, password=PASSWORD)


async def set_password(caller, body):
    body["password"] = PASSWORD


async def set_current_password(caller, body):
    body["currentPassword"] = PASSWORD


async def set_resendable_challenge(caller, body):
    with time_machine.travel(get_current_time() - timedelta(minutes=1)):
        body["challengeId"] = await start_challenge(caller.http, caller)


async def set_sign_in_code(caller, body):
    body["challengeId"] = await start_challenge(caller.http, caller)
    body["code"] = caller.app.state.mailer.get_latest_code()


async def set_reset_code(caller, body):
    body["challengeId"] = await start_reset(caller.http, caller.user.email)
    body["code"] = caller.app.state.mailer.get_latest_code()


async def set_refresh_token(caller, body):
    tokens = await sign_in(caller.http, caller.app.state.mailer, caller)
    body["refreshToken"] = tokens["refreshToken"]


CREDENTIAL_SETTERS = {
    "POST /auth/login": set_email_and_password,
    "POST /auth/resend": set_resendable_challenge,
    "POST /auth/verify": set_sign_in_code,
    "POST /auth/refresh": set_refresh_token,
    "POST /auth/logout": keep_body,
    "POST /auth/unlock": set_password,
    "POST /auth/password": set_current_password,
    "POST /auth/password-reset": set_email,
    "POST /auth/password-reset/verify": set_reset_code,
}
