import asyncio

from tests.factories import build_order, build_part, create_product, get_balance
from tests.support import read_ids, read_problem


async def test_replay_returns_first_response(manager):
    body = await build_order(manager)
    first = await manager.post("/orders", body, idempotency_key="key")

    replay = await manager.post("/orders", body, idempotency_key="key")

    assert (replay.status_code, replay.json()) == (201, first.json())


async def test_double_tap_creates_one_order_and_one_reservation(manager):
    product = await create_product(manager, balance=5)
    body = await build_order(manager, items=[build_part(product, qty=2)])

    await asyncio.gather(*(manager.post("/orders", body, idempotency_key="key") for _ in range(2)))

    assert read_ids(await manager.get("/orders")) == [body["id"]]
    assert await get_balance(manager, product) == 3


async def test_refusal_is_not_stored(manager):
    body = await build_order(manager)
    await manager.post("/orders", body | {"fault": ""}, idempotency_key="key")

    assert (await manager.post("/orders", body, idempotency_key="key")).status_code == 201


async def test_key_with_different_body_is_refused(manager):
    await manager.post("/orders", await build_order(manager), idempotency_key="key")

    response = await manager.post("/orders", await build_order(manager), idempotency_key="key")

    assert read_problem(response) == (422, "idempotency_key_reused")


async def test_keys_are_per_user(manager, attendant):
    await manager.post("/orders", await build_order(manager), idempotency_key="key")

    response = await attendant.post("/orders", await build_order(manager), idempotency_key="key")

    assert response.status_code == 201


async def test_repeated_id_without_key_is_conflict(manager):
    body = await build_order(manager)
    await manager.post("/orders", body)

    assert read_problem(await manager.post("/orders", body)) == (409, "already_exists")


async def test_head_is_allowed_in_consolidated_view(owner):
    response = await owner.select_store("all").request("HEAD", "/orders")

    assert response.status_code == 200
