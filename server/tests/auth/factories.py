from tests.support import PASSWORD, read_json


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
