import secrets
from ipaddress import IPv6Address
from uuid import uuid4

from starlette.datastructures import State

from fixlane.core.errors import UnavailableError
from tests.support import PASSWORD, read_json

NEW_PASSWORD = "a different passphrase"


async def request_login(http, email, password=PASSWORD):
    return await http.post("/auth/login", json={"email": email, "password": password})


async def start_challenge(http, caller):
    return read_json(await request_login(http, caller.user.email))["challengeId"]


async def request_verify(http, challenge_id, code):
    body = {"challengeId": challenge_id, "code": code, "deviceLabel": "iPhone", "platform": "ios"}
    return await http.post("/auth/verify", json=body)


async def sign_in(http, mailer, caller):
    challenge_id = await start_challenge(http, caller)
    return read_json(await request_verify(http, challenge_id, mailer.get_latest_code()))


async def request_refresh(http, tokens):
    return await http.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def fail_logins(http, email, count):
    return [await request_login(http, email, "wrong password") for _ in range(count)]


def get_wrong_code(mailer):
    return f"{(int(mailer.get_latest_code()) + 1) % 1_000_000:06}"


async def start_reset(http, email):
    return read_json(await http.post("/auth/password-reset", json={"email": email}))["challengeId"]


async def request_reset(http, challenge_id, code, new_password=NEW_PASSWORD):
    body = {"challengeId": challenge_id, "code": code, "newPassword": new_password}
    return await http.post("/auth/password-reset/verify", json=body)


async def reset_password(http, mailer, caller):
    challenge_id = await start_reset(http, caller.user.email)
    return await request_reset(http, challenge_id, mailer.get_latest_code())


def create_email():
    return f"{uuid4().hex}@example.com"


def create_address():
    return IPv6Address("2001:db8::") + (secrets.randbits(32) << 64)


def override_state(monkeypatch, app, **values):
    monkeypatch.setattr(app, "state", State({name: app.state[name] for name in app.state} | values))


def override_settings(monkeypatch, app, **values):
    override_state(monkeypatch, app, settings=app.state.settings.model_copy(update=values))


class FailingMailer:
    async def send_mail(self, mail):
        raise UnavailableError("mail_unavailable", "The mail could not be sent.")
