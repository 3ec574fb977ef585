import pytest

from tests.factories import create_order


@pytest.fixture
async def order(technician):
    return await create_order(technician)


@pytest.fixture
def list_stored_files(app, tmp_path, monkeypatch):
    """Give the test an empty media directory, and return a function that lists its files."""
    monkeypatch.setattr(app.state.settings, "media_directory", tmp_path)
    return lambda: [path for path in tmp_path.rglob("*") if path.is_file()]
