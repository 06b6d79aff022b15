import unicodedata

import pytest

from curbnote.database import open_transaction
from curbnote.users.service import find_user_by_email
from tests.account_support import get_profile_error, list_audit_actions, request_code, sign_in
from tests.factory import build_email

PASSWORD = "café au lait 42"


@pytest.fixture
def account(client, factory, mailbox):
    created = factory.create_account()
    code = request_code(client, mailbox, created.email)
    client.put("/me/password", json={"code": code, "password": PASSWORD}, headers=created.headers)
    return created


def verify_password(client, email, password):
    return client.post("/auth/password", json={"email": email, "password": password})


def test_password_signs_in(client, account):
    user = verify_password(client, account.email.upper(), PASSWORD).json()["user"]

    assert (user["id"], user["hasPassword"]) == (account.id, True)


def test_password_matches_in_any_unicode_normal_form(client, account):
    decomposed = unicodedata.normalize("NFD", PASSWORD)

    assert verify_password(client, account.email, decomposed).status_code == 200


def test_password_is_stored_as_an_argon2id_hash(account):
    with open_transaction() as session:
        assert find_user_by_email(session, account.email).password_hash.startswith("$argon2id$")


def test_wrong_password_missing_password_and_unknown_address_fail_alike(client, factory, account):
    emails = [account.email, factory.create_account().email, build_email()]

    responses = [verify_password(client, email, "not the password") for email in emails]

    assert len({(response.status_code, response.content) for response in responses}) == 1
    assert responses[0].json()["code"] == "password_invalid"


def test_eleventh_attempt_in_an_hour_is_refused_but_a_code_still_works(client, mailbox, account):
    for _ in range(10):
        verify_password(client, account.email, "wrong")

    assert verify_password(client, account.email, PASSWORD).status_code == 429
    assert get_profile_error(client, sign_in(client, mailbox, account.email)) is None


def test_setting_a_password_needs_a_fresh_code(client, account):
    body = {"code": "12345678", "password": "another password"}

    response = client.put("/me/password", json=body, headers=account.headers)

    assert response.json()["code"] == "code_expired"


def test_short_password_names_the_field(client, account):
    body = {"code": "12345678", "password": "too short"}

    response = client.put("/me/password", json=body, headers=account.headers)

    assert response.json()["fields"] == [{"field": "password", "code": "string_too_short"}]


def test_removed_password_no_longer_signs_in(client, account):
    client.delete("/me/password", headers=account.headers)

    assert verify_password(client, account.email, PASSWORD).status_code == 400


def test_password_change_is_audited(account):
    assert list_audit_actions(account) == ["password_changed"]
