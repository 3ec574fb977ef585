import pytest

from fixlane.core.settings import Settings, load_settings


def test_missing_setting_is_named(monkeypatch):
    monkeypatch.delenv("JWT_SECRET", raising=False)

    with pytest.raises(SystemExit, match="JWT_SECRET: Field required"):
        load_settings(Settings)
