from datetime import timedelta

import pytest

from curbnote.auth.models import SignInCode
from curbnote.database import open_transaction
from tests.account_support import advance_clock, list_audit_actions, sign_in
from tests.factory import build_email


@pytest.fixture
def email(client):
    address = build_email()
    client.post("/auth/code", json={"email": address})
    return address


def verify_code(client, email, code):
    return client.post("/auth/verify", json={"email": email, "code": code})


def test_mailed_code_signs_up_a_solo_user(client, mailbox, email):
    token = verify_code(client, email, mailbox.get_latest_code(email)).json()["token"]

    profile = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (profile["email"], profile["role"]) == (email, "solo")


def test_address_matches_in_any_case_and_code_may_have_spaces(client, mailbox, email):
    code = mailbox.get_latest_code(email)

    response = verify_code(client, f" {email.upper()} ", f"{code[:4]} {code[4:]} ")

    assert response.json()["user"]["email"] == email


def test_code_is_stored_hashed(mailbox, email):
    with open_transaction() as session:
        assert mailbox.get_latest_code(email) not in session.get(SignInCode, email).code_hash


def test_code_works_once(client, mailbox, email):
    verify_code(client, email, mailbox.get_latest_code(email))

    assert (
        verify_code(client, email, mailbox.get_latest_code(email)).json()["code"] == "code_expired"
    )


def test_code_expires_after_ten_minutes(client, mailbox, email, monkeypatch):
    advance_clock(monkeypatch, timedelta(minutes=10))

    assert (
        verify_code(client, email, mailbox.get_latest_code(email)).json()["code"] == "code_expired"
    )


def test_code_locks_after_five_failed_attempts(client, mailbox, email):
    for _ in range(5):
        assert verify_code(client, email, "0").json()["code"] == "code_invalid"

    assert (
        verify_code(client, email, mailbox.get_latest_code(email)).json()["code"] == "code_locked"
    )


def test_known_and_unknown_addresses_get_the_same_reply(client, factory):
    known = client.post("/auth/code", json={"email": factory.create_account().email})
    unknown = client.post("/auth/code", json={"email": build_email()})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_code_requests_are_rate_limited_per_address(client, email):
    responses = [client.post("/auth/code", json={"email": email}) for _ in range(10)]

    assert [response.status_code for response in responses] == [204] * 9 + [429]


def test_invalid_address_names_the_field(client):
    response = client.post("/auth/code", json={"email": "dana@"})

    assert response.json()["fields"] == [{"field": "email", "code": "value_error"}]


@pytest.mark.parametrize("is_code_requested", [True, False])
def test_verify_fails_alike_for_known_and_unknown_addresses(client, factory, is_code_requested):
    def collect_replies(address):
        if is_code_requested:
            client.post("/auth/code", json={"email": address})
        responses = [verify_code(client, address, "0") for _ in range(6)]
        return [(response.status_code, response.content) for response in responses]

    assert collect_replies(factory.create_account().email) == collect_replies(build_email())


def test_new_code_replaces_the_previous_one(client, mailbox, email):
    previous_code = mailbox.get_latest_code(email)
    client.post("/auth/code", json={"email": email})

    assert verify_code(client, email, previous_code).json()["code"] == "code_invalid"


def test_sign_in_is_audited(client, mailbox, factory):
    account = factory.create_account()

    sign_in(client, mailbox, account.email)

    assert list_audit_actions(account) == ["signed_in"]
