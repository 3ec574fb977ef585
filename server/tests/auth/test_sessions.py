from fixlane.models.companies import Role
from tests.auth.factories import request_refresh, sign_in
from tests.support import read_json, read_problem


async def test_refresh_rotates_token(http, mailer, manager):
    tokens = await sign_in(http, mailer, manager)

    rotated = read_json(await request_refresh(http, tokens))

    assert rotated["refreshToken"] != tokens["refreshToken"]


async def test_refresh_retry_after_lost_response_returns_same_successor(http, mailer, manager):
    tokens = await sign_in(http, mailer, manager)
    lost = read_json(await request_refresh(http, tokens))

    retried = read_json(await request_refresh(http, tokens))

    assert retried["refreshToken"] == lost["refreshToken"]


async def test_refresh_token_reuse_revokes_device(http, mailer, manager):
    first = await sign_in(http, mailer, manager)
    second = read_json(await request_refresh(http, first))
    third = read_json(await request_refresh(http, second))

    await request_refresh(http, first)

    assert read_problem(await request_refresh(http, third)) == (401, "session_revoked")


async def test_request_without_token_is_refused(http):
    assert read_problem(await http.get("/me")) == (401, "invalid_token")


async def test_revoked_device_is_refused_on_next_request(owner, technician):
    await owner.delete(f"/devices/{technician.device.id}")

    assert read_problem(await technician.get("/me")) == (401, "session_revoked")


async def test_sign_out_revokes_device(manager):
    await manager.post("/auth/logout")

    assert (await manager.get("/me")).status_code == 401


async def test_manager_lists_only_own_devices(manager, technician):
    devices = read_json(await manager.get("/devices"))

    assert [device["id"] for device in devices] == [str(manager.device.id)]


async def test_owner_cannot_revoke_device_of_other_company(owner, other_company):
    outsider = await other_company.create_caller(Role.TECHNICIAN)

    assert (await owner.delete(f"/devices/{outsider.device.id}")).status_code == 404


async def test_owner_has_every_store(owner):
    stores = read_json(await owner.get("/stores"))

    assert [store["name"] for store in stores] == ["Downtown", "Riverside"]
