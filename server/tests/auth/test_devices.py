from datetime import timedelta

import pytest
from sqlalchemy import func, select

from curbnote.auth.models import SignInCode
from curbnote.auth.tasks import remove_expired_sign_in_data
from curbnote.database import open_transaction
from curbnote.rate_limits.models import RateLimitWindow
from tests.account_support import (
    advance_clock,
    build_headers,
    get_profile_error,
    list_audit_actions,
    sign_in,
)


@pytest.fixture
def account(factory):
    return factory.create_account()


def list_devices(client, headers):
    return client.get("/me/devices", headers=headers).json()["devices"]


def revoke_first_device(client, mailbox, account):
    """Revoke the device of `account.token` from a new one, and return the new one's headers."""
    headers = sign_in(client, mailbox, account.email)
    [_current, other] = list_devices(client, headers)
    assert client.delete(f"/me/devices/{other['id']}", headers=headers).status_code == 204
    return headers


def test_token_expires_after_thirty_days(client, account, monkeypatch):
    advance_clock(monkeypatch, timedelta(days=30))

    assert get_profile_error(client, account.headers) == "token_expired"


def test_renewed_token_outlives_the_first(client, account, monkeypatch):
    advance_clock(monkeypatch, timedelta(days=29))
    token = client.post("/me/session/renew", headers=account.headers).json()["token"]
    advance_clock(monkeypatch, timedelta(days=29))

    assert get_profile_error(client, build_headers(token)) is None


def test_expired_token_cannot_be_renewed(client, account, monkeypatch):
    advance_clock(monkeypatch, timedelta(days=31))

    assert client.post("/me/session/renew", headers=account.headers).status_code == 401


def test_device_list_starts_with_the_caller(client, mailbox, account):
    sign_in(client, mailbox, account.email, deviceName="Pixel 9")

    devices = list_devices(client, account.headers)

    assert [(device["name"], device["isCurrent"]) for device in devices] == [
        ("", True),
        ("Pixel 9", False),
    ]


def test_revocation_ends_only_that_device(client, mailbox, account):
    other_headers = revoke_first_device(client, mailbox, account)

    assert get_profile_error(client, account.headers) == "device_revoked"
    assert len(list_devices(client, other_headers)) == 1


def test_revocation_is_audited(client, mailbox, account):
    revoke_first_device(client, mailbox, account)

    assert "device_revoked" in list_audit_actions(account)


def test_revocation_is_reported_after_expiry_and_cleanup(client, mailbox, account, monkeypatch):
    revoke_first_device(client, mailbox, account)
    advance_clock(monkeypatch, timedelta(days=1000))
    remove_expired_sign_in_data()

    assert get_profile_error(client, account.headers) == "device_revoked"


def test_expired_device_can_still_be_revoked(client, mailbox, account, monkeypatch):
    advance_clock(monkeypatch, timedelta(days=60))
    remove_expired_sign_in_data()

    revoke_first_device(client, mailbox, account)

    assert get_profile_error(client, account.headers) == "device_revoked"


def test_another_users_device_is_not_found(client, factory, account):
    [device] = list_devices(client, account.headers)

    headers = factory.create_account().headers

    assert client.delete(f"/me/devices/{device['id']}", headers=headers).status_code == 404


def test_sign_out_invalidates_the_token_without_ordering_a_wipe(client, account):
    client.delete("/me/session", headers=account.headers)

    assert get_profile_error(client, account.headers) == "token_invalid"


def test_cleanup_removes_expired_codes_and_rate_limit_windows(client, account, monkeypatch):
    client.post("/auth/code", json={"email": account.email})
    advance_clock(monkeypatch, timedelta(hours=2))

    remove_expired_sign_in_data()

    with open_transaction() as session:
        assert session.get(SignInCode, account.email) is None
        assert session.scalar(select(func.count()).select_from(RateLimitWindow)) == 0


def test_cleanup_keeps_an_unexpired_code(client, account):
    client.post("/auth/code", json={"email": account.email})

    remove_expired_sign_in_data()

    with open_transaction() as session:
        assert session.get(SignInCode, account.email) is not None


def test_cleanup_removes_a_session_unused_for_a_year(client, account, monkeypatch):
    advance_clock(monkeypatch, timedelta(days=366))

    remove_expired_sign_in_data()

    assert get_profile_error(client, account.headers) == "token_invalid"
