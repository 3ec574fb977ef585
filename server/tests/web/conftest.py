import pytest

from tests.web.factories import create_browser


@pytest.fixture
def anonymous_browser(app, mailer):
    return create_browser(app)


@pytest.fixture
def owner_browser(app, mailer, owner):
    return create_browser(app, owner)
