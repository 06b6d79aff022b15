from types import SimpleNamespace

import pytest

from curbnote.realtime.signals import local_publisher
from tests.sockets import create_thread, open_socket_factory, serve_in_thread


@pytest.fixture
def connect_socket(api, client):
    with serve_in_thread(api) as url, open_socket_factory(url) as connect:
        yield connect
    local_publisher.target = None


@pytest.fixture
def team(client, factory):
    """An organization in which `sender` and `recipient`, but not `admin`, share a thread."""
    admin = factory.create_account(is_admin=True)
    sender = factory.create_account(org_id=admin.org_id)
    recipient = factory.create_account(org_id=admin.org_id)
    thread_id = create_thread(client, sender, recipient)
    return SimpleNamespace(admin=admin, sender=sender, recipient=recipient, thread_id=thread_id)
