import pytest

from curbnote.geocoding.settings import get_geocoding_settings


@pytest.fixture(autouse=True)
def geocoding_settings(monkeypatch):
    settings = get_geocoding_settings()
    monkeypatch.setattr(settings, "nominatim_url", None)
    return settings
