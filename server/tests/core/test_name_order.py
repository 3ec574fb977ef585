"""The alphabetical lists, whose search puts the names that start with the text first."""

import pytest

from tests.factories import create_client, create_id, create_product
from tests.rule_cases import RULE_CASES
from tests.support import read_json

NAMES = ["Ana Lima", "Anabel", "Adriana", "Bruno Santana"]


async def create_service_price(caller, name):
    read_json(await caller.post("/services", {"id": create_id(), "name": name, "priceCents": 100}))


async def list_names(caller, path, **parameters):
    """Return the names of every page."""
    page = read_json(await caller.get(path, **parameters))
    names = [item["name"] for item in page["items"]]
    if page["nextCursor"] is None:
        return names
    return names + await list_names(caller, path, **parameters | {"cursor": page["nextCursor"]})


@pytest.mark.parametrize("case", RULE_CASES["searchOrders"])
async def test_search_order_follows_rule_case(manager, case):
    for name in reversed(case["names"]):
        await create_client(manager, name=name)

    assert await list_names(manager, "/clients", search=case["search"]) == case["names"]


@pytest.mark.parametrize("limit", [1, 2, 3, 4])
async def test_pages_hold_each_match_once_in_order(manager, limit):
    for name in [*NAMES, "Zoe"]:
        await create_client(manager, name=name)

    assert await list_names(manager, "/clients", search="ana", limit=limit) == NAMES


@pytest.mark.parametrize(
    ("path", "create_record"), [("/products", create_product), ("/services", create_service_price)]
)
async def test_catalog_search_lists_prefix_matches_first(manager, path, create_record):
    for name in ["Drain pump", "Pump seal"]:
        await create_record(manager, name=name)

    assert await list_names(manager, path, search="pump") == ["Pump seal", "Drain pump"]
