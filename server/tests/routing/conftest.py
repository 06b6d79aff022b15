import pytest

from curbnote.routing.settings import get_routing_settings


@pytest.fixture(autouse=True)
def routing_settings(monkeypatch):
    settings = get_routing_settings()
    monkeypatch.setattr(settings, "valhalla_url", None)
    return settings


@pytest.fixture
def post_route(factory):
    headers = factory.create_account().headers
    return lambda name, body: factory.client.post(f"/routes/{name}", json=body, headers=headers)
