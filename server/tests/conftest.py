"""Tests run on real PostgreSQL. Each creates its own company, so none needs a clean-up."""

import os
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import create_async_engine

from fixlane.core.migration import migrate_database
from fixlane.core.settings import Settings
from fixlane.main import create_app
from fixlane.models.companies import Role
from tests.support import CompanyFixture, RecordingMailer


@pytest.fixture(scope="session")
async def database_url():
    """A new database on the server of `DATABASE_URL`, dropped after the run."""
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost"))
    name = f"fixlane_test_{uuid4().hex[:8]}"
    engine = create_async_engine(
        server_url.set(drivername="postgresql+asyncpg", database="postgres"),
        isolation_level="AUTOCOMMIT",
    )
    async with engine.connect() as connection:
        await connection.execute(text(f"CREATE DATABASE {name}"))
        yield server_url.set(database=name).render_as_string(hide_password=False)
        await connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
    await engine.dispose()


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        jwt_secret="a-test-secret-of-at-least-32-characters",
        public_url="https://fixlane.example.com",
        media_directory=tmp_path_factory.mktemp("media"),
        signup_token="test-signup-token",
        smtp_host="127.0.0.1",
        smtp_sender="Fixlane <no-reply@example.com>",
        sign_in_rate_limit=1_000_000,
        password_reset_rate_limit=1_000_000,
        sign_up_rate_limit=1_000_000,
        link_rate_limit=1_000_000,
    )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, RecordingMailer())
    await migrate_database(app.state.engine)
    yield app
    await app.state.engine.dispose()


@pytest.fixture
def mailer(app):
    app.state.mailer = RecordingMailer()
    return app.state.mailer


@pytest.fixture
async def http(app):
    """An HTTP client with no credentials."""
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="https://testserver") as client:
        yield client


@pytest.fixture
async def company(app, http):
    return await CompanyFixture.create(app, http)


@pytest.fixture
async def other_company(app, http):
    return await CompanyFixture.create(app, http)


@pytest.fixture
async def owner(company):
    return await company.create_caller(Role.OWNER)


@pytest.fixture
async def manager(company):
    return await company.create_caller(Role.MANAGER)


@pytest.fixture
async def attendant(company):
    return await company.create_caller(Role.ATTENDANT)


@pytest.fixture
async def technician(company):
    return await company.create_caller(Role.TECHNICIAN)
