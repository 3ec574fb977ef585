import pytest

from fixlane.core import subqueries
from tests.factories import create_client, create_id, create_order
from tests.finance.factories import create_entry
from tests.support import read_ids


@pytest.mark.parametrize("max_inline_id_count", [1, 2])
async def test_search_result_is_same_inlined_or_not(monkeypatch, attendant, max_inline_id_count):
    monkeypatch.setattr(subqueries, "MAX_INLINE_ID_COUNT", max_inline_id_count)
    name = create_id()
    clients = [await create_client(attendant, name=name) for _ in range(2)]
    orders = [await create_order(attendant, clientId=client["id"]) for client in clients]
    await create_order(attendant)

    response = await attendant.get("/orders", search=name)

    assert read_ids(response) == [order["id"] for order in orders]


@pytest.mark.parametrize("max_inline_id_count", [0, 1, 2])
async def test_search_finds_term_at_start_and_inside_of_name(
    monkeypatch, attendant, max_inline_id_count
):
    monkeypatch.setattr(subqueries, "MAX_INLINE_ID_COUNT", max_inline_id_count)
    clients = [await create_client(attendant, name=name) for name in ("Ana", "Joana", "Zoe")]
    orders = [await create_order(attendant, clientId=client["id"]) for client in clients]

    response = await attendant.get("/orders", search="ana")

    assert read_ids(response) == [order["id"] for order in orders[:2]]


@pytest.mark.parametrize("max_inline_id_count", [0, 1])
async def test_search_finds_record_by_its_own_text(monkeypatch, manager, max_inline_id_count):
    monkeypatch.setattr(subqueries, "MAX_INLINE_ID_COUNT", max_inline_id_count)
    entry = await create_entry(manager, description="Invoice 5521")
    await create_entry(manager)

    response = await manager.get("/finance-entries", search="5521")

    assert read_ids(response) == [entry["id"]]
