from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import pytest
import socketio
from sqlalchemy import update

from curbnote import clock
from curbnote.auth import tokens
from curbnote.auth.models import DeviceSession
from curbnote.database import open_transaction
from curbnote.realtime.server import create_socket_server
from curbnote.realtime.signals import disconnect_user
from curbnote.users.models import User
from tests.sockets import create_thread

OUTSIDERS = ["stranger", "other_organization", "removed_member", "non_admin", "admin"]


def remove_member(client, team, account):
    response = client.delete(f"/organizations/members/{account.id}", headers=team.admin.headers)
    assert response.status_code == 204


def revoke_devices(account):
    with open_transaction() as session:
        session.execute(
            update(DeviceSession)
            .where(DeviceSession.user_id == UUID(account.id))
            .values(revoked_at=clock.get_current_time())
        )


@pytest.fixture(params=OUTSIDERS)
def outsider(request, client, factory, team):
    """An account that is not, or is no longer, in the team's thread."""
    if request.param == "removed_member":
        remove_member(client, team, team.recipient)
    return {
        "stranger": factory.create_account(),
        "other_organization": factory.create_account(is_admin=True),
        "removed_member": team.recipient,
        "non_admin": factory.create_account(org_id=team.admin.org_id),
        "admin": team.admin,
    }[request.param]


def test_every_client_event_is_covered_here(database):
    assert set(create_socket_server().handlers["/"]) == {"connect", "disconnect", "message:send"}


def test_outsider_cannot_send(connect_socket, factory, outsider, team):
    ack = connect_socket(outsider).send_message(team.thread_id)

    assert ack["error"]["code"] in {"thread_not_found", "membership_required"}
    assert factory.pull_payloads(team.sender, "message") == {}


def test_outsider_gets_no_event_for_a_message(connect_socket, outsider, team):
    socket = connect_socket(outsider)

    connect_socket(team.sender).send_message(team.thread_id)

    assert socket.drain_event_names() == []


def test_outsider_pulls_neither_thread_nor_message(connect_socket, factory, outsider, team):
    connect_socket(team.sender).send_message(team.thread_id)

    assert factory.pull_payloads(outsider, "thread") == {}
    assert factory.pull_payloads(outsider, "message") == {}


@pytest.mark.parametrize("auth", [None, {}, "text", {"token": "x.y.z"}, {"token": 5}])
def test_connection_without_a_valid_token_is_refused(connect_socket, auth):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(None, auth=auth)


def test_removal_signals_and_closes_the_open_socket(client, connect_socket, team):
    socket = connect_socket(team.recipient)

    remove_member(client, team, team.recipient)

    names = [name for name, _ in socket.collect_events_until("disconnect")]
    assert names == ["sync:changed", "disconnect"]


def test_revoked_device_gets_no_message_even_before_its_socket_closes(connect_socket, team):
    socket = connect_socket(team.recipient)
    revoke_devices(team.recipient)

    connect_socket(team.sender).send_message(team.thread_id)
    disconnect_user(UUID(team.recipient.id))

    assert socket.collect_events_until("disconnect") == [("disconnect", None)]


def test_revoked_device_is_disconnected_when_it_sends(connect_socket, team):
    socket = connect_socket(team.sender)
    revoke_devices(team.sender)

    socket.emit("message:send", {"threadId": team.thread_id, "body": "Hi", "clientId": "1"})

    assert socket.collect_events_until("disconnect") == [("disconnect", None)]


def test_revoked_device_cannot_connect(connect_socket, team):
    revoke_devices(team.recipient)

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(team.recipient)


def test_socket_closes_when_its_token_expires(connect_socket, monkeypatch, team):
    frozen_time = clock.get_current_time().replace(microsecond=0)
    monkeypatch.setattr(clock, "get_current_time", lambda: frozen_time)
    monkeypatch.setitem(tokens.TOKEN_LIFETIMES, "api", timedelta(seconds=1))
    with open_transaction() as session:
        token = tokens.start_device_session(session, session.get(User, UUID(team.sender.id)))

    socket = connect_socket(replace(team.sender, token=token))

    assert socket.collect_events_until("disconnect") == [("disconnect", None)]


def test_shared_record_signals_colleagues(connect_socket, factory, team):
    socket = connect_socket(team.recipient)

    factory.create_record(team.sender, "patient", orgId=team.sender.org_id)

    assert socket.drain_event_names() == ["sync:changed"]


def test_private_record_signals_only_its_owner(connect_socket, factory, team):
    owner, colleague = connect_socket(team.sender), connect_socket(team.recipient)

    factory.create_record(team.sender, "patient")

    assert owner.drain_event_names() == ["sync:changed"]
    assert colleague.drain_event_names() == []


def test_new_thread_signals_only_its_members(client, connect_socket, team):
    recipient, admin = connect_socket(team.recipient), connect_socket(team.admin)

    create_thread(client, team.sender, team.recipient)

    assert recipient.drain_event_names() == ["sync:changed"]
    assert admin.drain_event_names() == []
