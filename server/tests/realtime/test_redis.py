"""Two server processes that share a database and a redis-server started here."""

import os
import socket
import subprocess
import sys
from contextlib import ExitStack, contextmanager

import httpx2
import pytest
import redis

from tests.factory import DEFAULT_PAYLOADS, build_item
from tests.ports import find_free_port
from tests.sockets import open_socket_factory, wait_until


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_listener(command, **options):
    """Run `command`, which takes a --port option, and yield the port."""
    port = find_free_port()
    with subprocess.Popen(
        [*command, "--port", str(port)], stdout=subprocess.DEVNULL, **options
    ) as process:
        try:
            wait_until(lambda: is_listening(port))
            yield port
        finally:
            process.kill()


@pytest.fixture(scope="module")
def cluster(migrated_database, tmp_path_factory):
    redis_command = ["redis-server", "--bind", "127.0.0.1", "--save", ""]
    api_command = [sys.executable, "-m", "uvicorn", "curbnote.app:create_app", "--factory"]
    with ExitStack() as stack:
        directory = tmp_path_factory.mktemp("redis")
        redis_port = stack.enter_context(run_listener(redis_command, cwd=directory))
        redis_url = f"redis://127.0.0.1:{redis_port}"
        environment = {**os.environ, "REDIS_URL": redis_url}
        ports = [stack.enter_context(run_listener(api_command, env=environment)) for _ in range(2)]
        yield redis_url, *(f"http://127.0.0.1:{port}" for port in ports)


@pytest.fixture
def sockets(cluster, team):
    """The sender's socket on the first process, and the recipient's on the second."""
    redis_url, first_url, second_url = cluster
    with open_socket_factory(first_url) as connect, redis.Redis.from_url(redis_url) as broker:
        pair = connect(team.sender), connect(team.recipient, url=second_url)
        wait_until(lambda: broker.pubsub_numsub("socketio")[0][1] == 2)
        yield pair


@pytest.fixture
def first_api(cluster):
    with httpx2.Client(base_url=cluster[1], trust_env=False, timeout=60) as http_client:
        yield http_client


def test_messages_reach_the_other_process_once_each_in_order(sockets, team):
    sender, recipient = sockets

    for body in "abc":
        sender.send_message(team.thread_id, body)

    assert [recipient.wait_for_event("message:new")["body"] for _ in "abc"] == list("abc")
    assert recipient.drain_event_names() == []


def test_push_signals_a_socket_on_the_other_process(first_api, sockets, team):
    item = build_item("patient", {**DEFAULT_PAYLOADS["patient"], "orgId": team.sender.org_id})

    first_api.post("/sync/push", json={"items": [item]}, headers=team.sender.headers)

    assert sockets[1].collect_events_until("sync:changed") == [("sync:changed", {})]


def test_removal_closes_a_socket_on_the_other_process(first_api, sockets, team):
    sender, recipient = sockets

    first_api.delete(f"/organizations/members/{team.recipient.id}", headers=team.admin.headers)
    sender.send_message(team.thread_id)

    names = [name for name, _ in recipient.collect_events_until("disconnect")]
    assert names == ["sync:changed", "disconnect"]
