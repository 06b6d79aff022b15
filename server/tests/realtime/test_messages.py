from datetime import UTC, datetime
from uuid import UUID

import pytest

from curbnote import clock
from curbnote.database import get_engine, open_transaction
from curbnote.sync.records import lock_scopes
from tests.sockets import wait_until


def list_bodies(factory, account):
    messages = factory.pull_payloads(account, "message").values()
    return [message["body"] for message in sorted(messages, key=lambda item: item["sentAt"])]


def test_recipient_gets_the_acknowledged_message(connect_socket, team):
    recipient = connect_socket(team.recipient)

    ack = connect_socket(team.sender).send_message(team.thread_id, "Flexion is 98°", "client-1")

    message = recipient.wait_for_event("message:new")
    assert ack == {"clientId": "client-1", "status": "sent", "message": message, "error": None}
    assert (message["threadId"], message["senderId"]) == (team.thread_id, team.sender.id)
    assert message["body"] == "Flexion is 98°"


def test_offline_recipient_pulls_the_message(connect_socket, factory, team):
    connect_socket(team.sender).send_message(team.thread_id, "On my way")

    assert list_bodies(factory, team.recipient) == ["On my way"]


def test_repeated_client_id_is_stored_and_delivered_once(connect_socket, factory, team):
    recipient = connect_socket(team.recipient)
    first_ack = connect_socket(team.sender).send_message(team.thread_id, "Once", "client-1")

    second_ack = connect_socket(team.sender).send_message(team.thread_id, "Once", "client-1")

    assert second_ack == first_ack
    assert recipient.drain_event_names() == ["message:new"]
    assert list_bodies(factory, team.recipient) == ["Once"]


def test_two_senders_can_use_the_same_client_id(connect_socket, factory, team):
    connect_socket(team.sender).send_message(team.thread_id, "First", "1")
    connect_socket(team.recipient).send_message(team.thread_id, "Second", "1")

    assert list_bodies(factory, team.sender) == ["First", "Second"]


def test_burst_keeps_its_order_while_the_clock_stands_still(
    connect_socket, factory, monkeypatch, team
):
    sender = connect_socket(team.sender)
    frozen_time = datetime.now(UTC)
    monkeypatch.setattr(clock, "get_current_time", lambda: frozen_time)
    bodies = [str(index) for index in range(12)]

    for body in bodies:
        sender.emit("message:send", {"threadId": team.thread_id, "body": body, "clientId": body})
    times = [sender.wait_for_event("message:ack")["message"]["sentAt"] for _ in bodies]

    assert list_bodies(factory, team.recipient) == bodies
    assert len(set(times)) == len(bodies)


def test_thread_has_the_time_of_its_last_message(connect_socket, factory, team):
    ack = connect_socket(team.sender).send_message(team.thread_id)

    thread = factory.pull_payloads(team.recipient, "thread")[team.thread_id]
    assert thread["lastMessageAt"] == ack["message"]["sentAt"]


def test_body_of_4000_code_points_is_accepted(connect_socket, team):
    assert connect_socket(team.sender).send_message(team.thread_id, "🩺" * 4000)["status"] == "sent"


@pytest.mark.parametrize(
    "body",
    ["", " \n ", "x" * 4001, "a\x00b", "\ud83d", None, 5],
    ids=["empty", "blank", "long", "nul", "surrogate", "null", "number"],
)
def test_invalid_body_is_refused_by_name(connect_socket, team, body):
    ack = connect_socket(team.sender).send_message(team.thread_id, body, "client-1")

    assert (ack["clientId"], ack["status"]) == ("client-1", "failed")
    assert [field["field"] for field in ack["error"]["fields"]] == ["body"]


@pytest.mark.parametrize("data", [None, "text", [], {"clientId": 5}])
def test_malformed_event_is_refused(connect_socket, team, data):
    sender = connect_socket(team.sender)

    sender.emit("message:send", data)

    assert sender.wait_for_event("message:ack")["error"]["code"] == "invalid_input"


def test_waiting_sends_of_one_organization_share_one_database_connection(
    connect_socket, factory, team
):
    sockets = [connect_socket(team.sender) for _ in range(5)]
    other_socket = connect_socket(factory.create_account())

    with open_transaction() as session:
        lock_scopes(session, [UUID(team.sender.org_id)])
        for index, socket in enumerate(sockets):
            data = {"threadId": team.thread_id, "body": "Hi", "clientId": str(index)}
            socket.emit("message:send", data)
        wait_until(lambda: get_engine().pool.checkedout() > 1)
        other_socket.drain_event_names()
        assert get_engine().pool.checkedout() == 2

    assert {socket.wait_for_event("message:ack")["status"] for socket in sockets} == {"sent"}
