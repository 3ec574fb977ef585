"""Calls every route of the OpenAPI document as each kind of caller."""

import pytest

from fixlane.models.companies import Role
from tests.access.routes import (
    EVERYONE,
    PUBLIC_ROUTES,
    ROUTES,
    STORE_ROUTES,
    normalize_request_line,
)
from tests.access.scenario import PLACEHOLDER, Scenario
from tests.factories import create_id
from tests.support import read_problem

COMPANY_RECORD_NAMES = {"product", "service"}
# A record that the URL names is not found. One that the body names is an unknown reference.
HIDDEN_RECORD_PROBLEMS = [(404, "not_found"), (422, "unknown_reference")]


def parametrize_routes(routes):
    return pytest.mark.parametrize("route", list(routes), ids=lambda route: route.request_line)


def parametrize_roles(get_roles):
    cases = [
        pytest.param(route, role, id=f"{role} {route.request_line}")
        for route in ROUTES
        for role in sorted(get_roles(route))
    ]
    return pytest.mark.parametrize(("route", "role"), cases)


def list_operations(app):
    return {
        f"{method.upper()} {path}": operation
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
    }


def test_every_route_has_one_row(app):
    request_lines = PUBLIC_ROUTES + [route.request_line for route in ROUTES]

    assert sorted(map(normalize_request_line, request_lines)) == sorted(
        map(normalize_request_line, list_operations(app))
    )


def test_only_public_routes_are_documented_without_token(app):
    operations = list_operations(app)

    assert {line for line in operations if "security" not in operations[line]} == {*PUBLIC_ROUTES}


@pytest.mark.parametrize("request_line", PUBLIC_ROUTES)
async def test_public_route_needs_no_token(http, request_line):
    method, path = request_line.split()

    response = await http.request(method, path)

    # A POST without a body fails validation, which follows authentication.
    assert response.status_code == (200 if method == "GET" else 422)


@parametrize_routes(ROUTES)
async def test_request_without_token_is_refused(http, scenario, route):
    headers = {"X-Store-Id": scenario.owner.store_id}

    response = await http.request(
        route.method, PLACEHOLDER.sub(create_id(), route.url), headers=headers
    )

    assert read_problem(response) == (401, "invalid_token")


@pytest.fixture(scope="module")
async def revoked_owner(scenario):
    caller = await scenario.company.create_caller(Role.OWNER)
    await caller.post("/auth/logout")
    return caller


@parametrize_routes(ROUTES)
async def test_revoked_device_is_refused(scenario, revoked_owner, route):
    response = await scenario.send_request(revoked_owner, route)

    assert read_problem(response) == (401, "session_revoked")


@parametrize_roles(lambda route: route.roles)
async def test_permitted_role_is_accepted(app, http, scenarios, route, role):
    scenario = scenarios[role] if route.method == "GET" else await Scenario.create(app, http, role)

    response = await scenario.send_request(scenario.assignee, route)

    assert response.is_success, response.text


@parametrize_roles(lambda route: EVERYONE - route.roles)
async def test_other_role_is_refused(scenarios, route, role):
    response = await scenarios[role].send_request(scenarios[role].assignee, route)

    assert read_problem(response) == (403, "not_permitted")


@parametrize_roles(lambda route: route.roles - route.supervisors if route.record_names else [])
async def test_record_of_colleague_is_refused(scenario, colleagues, route, role):
    response = await scenario.send_request(colleagues[role], route)

    assert read_problem(response) in [(404, "not_found"), (403, "not_permitted")]


@parametrize_roles(
    lambda route: (
        route.supervisors if route.record_names and route.supervisors != route.roles else []
    )
)
async def test_supervisor_reaches_record_of_technician(app, http, scenario, route, role):
    if route.method != "GET":
        scenario = await Scenario.create(app, http, Role.TECHNICIAN)

    response = await scenario.send_request(await scenario.company.create_caller(role), route)

    assert response.is_success, response.text


@parametrize_routes(route for route in ROUTES if route.record_names - COMPANY_RECORD_NAMES)
async def test_record_of_other_store_is_hidden(scenario, other_store_manager, route):
    response = await scenario.send_request(other_store_manager, route)

    assert read_problem(response) in HIDDEN_RECORD_PROBLEMS


@parametrize_routes(route for route in ROUTES if route.record_names)
async def test_record_of_other_company_is_hidden(scenario, other_company_owner, route):
    response = await scenario.send_request(other_company_owner, route)

    assert read_problem(response) in HIDDEN_RECORD_PROBLEMS


@parametrize_routes(route for route in STORE_ROUTES if not route.is_catalog_read)
async def test_store_without_membership_cannot_be_selected(scenario, other_store_manager, route):
    caller = other_store_manager.select_store(scenario.company.store.id)

    assert read_problem(await scenario.send_request(caller, route)) == (404, "not_found")


@parametrize_routes(route for route in STORE_ROUTES if not route.is_catalog_read)
async def test_store_of_other_company_cannot_be_selected(scenario, other_company_owner, route):
    caller = other_company_owner.select_store(scenario.company.store.id)

    assert read_problem(await scenario.send_request(caller, route)) == (404, "not_found")


@parametrize_routes(route for route in STORE_ROUTES if route.method != "GET")
async def test_consolidated_view_refuses_write(scenario, route):
    response = await scenario.send_request(scenario.owner.select_store("all"), route)

    assert read_problem(response) == (403, "consolidated_read_only")
