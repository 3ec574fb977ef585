import httpx
import pytest

from fixlane.models.companies import Role
from tests.access.scenario import Scenario


@pytest.fixture(scope="module")
async def http(app):
    """Outlives a test, because the module's scenarios hold it."""
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="https://testserver") as client:
        yield client


@pytest.fixture(scope="module")
async def scenarios(app, http):
    """One scenario per role of its assignee, shared by the requests that change nothing."""
    return {role: await Scenario.create(app, http, role) for role in Role}


@pytest.fixture(scope="module")
def scenario(scenarios):
    return scenarios[Role.TECHNICIAN]


@pytest.fixture(scope="module")
async def colleagues(scenario):
    return {role: await scenario.company.create_caller(role) for role in Role}


@pytest.fixture(scope="module")
async def other_store_manager(scenario):
    return await scenario.company.create_caller(Role.MANAGER, [scenario.company.second_store])


@pytest.fixture(scope="module")
async def other_company_owner(app, http):
    return (await Scenario.create(app, http, Role.TECHNICIAN)).owner
