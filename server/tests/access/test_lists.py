"""A list or a total must not change when records that its caller may not see are created."""

import pytest

from tests.access.routes import ROUTES
from tests.support import read_json

LIST_ROUTES = [route for route in ROUTES if route.method == "GET" and not route.record_names]
CASES = [
    (caller_name, route.url)
    for route in LIST_ROUTES
    for caller_name in ["other company", "other store", *sorted(route.roles - route.supervisors)]
]


async def read_lists(callers):
    return {
        (name, url): read_json(await callers[name].request("GET", url))
        for name, url in CASES
        if name in callers
    }


@pytest.fixture(scope="module")
async def snapshots(scenario, colleagues, other_store_manager, other_company_owner):
    """Return the responses before and after the scenario's records are created."""
    outside_callers = {"other company": other_company_owner}
    inside_callers = colleagues | {"other store": other_store_manager}
    before = await read_lists(outside_callers)
    # The whole company sees the catalog.
    await scenario.get_record("product")
    await scenario.get_record("service")
    before |= await read_lists(inside_callers)
    await scenario.create_all_records()
    return before, await read_lists(outside_callers | inside_callers)


@pytest.mark.parametrize(("caller_name", "url"), CASES)
def test_hidden_records_do_not_change_response(snapshots, caller_name, url):
    before, after = snapshots

    assert after[caller_name, url] == before[caller_name, url]
