import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from urllib.parse import urlsplit

import pytest

from curbnote.invites.router import ACCEPT_LIMIT
from tests.account_support import advance_clock


@pytest.fixture
def admin(factory):
    return factory.create_account(is_admin=True)


@pytest.fixture
def invitee(factory):
    return factory.create_account()


@pytest.fixture
def invite(admin, client, invitee):
    return create_invite(client, admin, invitee.email.upper()).json()


def create_invite(client, admin, email):
    return client.post("/invites", json={"email": email}, headers=admin.headers)


def accept_invite(client, account, code):
    return client.post("/invites/accept", json={"code": code}, headers=account.headers)


def list_invites(client, admin):
    return client.get("/invites", headers=admin.headers).json()["invites"]


def test_mail_has_the_code_and_the_link(invite, invitee, mailbox):
    body = mailbox.get_latest_body(invitee.email)

    assert re.fullmatch(r"[A-Z2-9]{8}", invite["code"])
    assert f"code {invite['code']}" in body
    assert invite["link"] in body


def test_organization_name_with_a_line_break_stays_in_the_subject(admin, client, invitee, mailbox):
    name = "Cedar\r\nBcc: x@curbnote.example"
    client.patch("/organizations/current", json={"name": name}, headers=admin.headers)

    create_invite(client, admin, invitee.email)

    assert mailbox.messages[-1]["Subject"] == "Join Cedar Bcc: x@curbnote.example on Curbnote"


def test_link_has_the_code_only_in_its_fragment(client, invite):
    link = urlsplit(invite["link"])

    assert (link.path, link.query, link.fragment) == ("/invite", "", invite["code"])
    assert "curbnote://invite/" in client.get(link.path).text


@pytest.mark.parametrize("template", ["{}{}", " {} {} ", "{}-{}", "{}\u00a0{}\n"])
def test_code_is_accepted_in_lower_case_and_with_spaces(admin, client, invite, invitee, template):
    code = template.format(invite["code"][:4], invite["code"][4:]).lower()

    user = accept_invite(client, invitee, code).json()

    assert (user["orgId"], user["role"]) == (admin.org_id, "member")


def test_joining_brings_shared_history_but_no_private_patient(
    admin, client, factory, invite, invitee
):
    visit_id = factory.create_visit(admin)
    private_id = factory.create_record(admin, "patient")

    accept_invite(client, invitee, invite["code"])

    assert list(factory.pull_payloads(invitee, "visit")) == [visit_id]
    assert private_id not in factory.pull_payloads(invitee, "patient")


def test_joining_keeps_the_invitees_patients_private(admin, client, factory, invite, invitee):
    factory.create_record(invitee, "patient")

    accept_invite(client, invitee, invite["code"])

    assert factory.pull_payloads(admin, "patient") == {}


def test_joining_applies_the_billing_default(admin, client, invite, invitee):
    client.patch("/organizations/current", json={"billingDefault": True}, headers=admin.headers)

    assert accept_invite(client, invitee, invite["code"]).json()["billingEnabled"] is True


def test_wrong_code_is_not_found(client, invitee):
    assert accept_invite(client, invitee, "00000000").json()["code"] == "invite_not_found"


def test_code_works_until_14_days_have_passed(client, invite, invitee, monkeypatch):
    advance_clock(monkeypatch, timedelta(days=14, minutes=-5))

    assert accept_invite(client, invitee, invite["code"]).status_code == 200


def test_code_expires_after_14_days(admin, client, invite, invitee, monkeypatch):
    advance_clock(monkeypatch, timedelta(days=14))

    assert accept_invite(client, invitee, invite["code"]).json()["code"] == "invite_expired"
    assert list_invites(client, admin) == []


def test_revoked_code_is_refused(admin, client, invite, invitee):
    client.post(f"/invites/{invite['id']}/revoke", headers=admin.headers)

    assert accept_invite(client, invitee, invite["code"]).json()["code"] == "invite_revoked"
    assert list_invites(client, admin) == []


def test_removed_member_cannot_reuse_the_code(admin, client, invite, invitee):
    accept_invite(client, invitee, invite["code"])
    client.delete(f"/organizations/members/{invitee.id}", headers=admin.headers)

    assert accept_invite(client, invitee, invite["code"]).json()["code"] == "invite_used"


def test_code_works_only_for_its_address(admin, client, factory, invite):
    response = accept_invite(client, factory.create_account(), invite["code"])

    assert response.json()["code"] == "invite_email_mismatch"
    assert list_invites(client, admin) == [invite]


def test_simultaneous_invites_from_two_organizations_admit_to_one(client, factory, invite, invitee):
    other_invite = create_invite(client, factory.create_account(is_admin=True), invitee.email)

    with ThreadPoolExecutor() as pool:
        codes = [invite["code"], other_invite.json()["code"]]
        responses = list(pool.map(lambda code: accept_invite(client, invitee, code), codes))

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_guessing_is_rate_limited(client, invite, invitee):
    for _ in range(ACCEPT_LIMIT):
        accept_invite(client, invitee, "00000000")

    assert accept_invite(client, invitee, invite["code"]).status_code == 429


def test_inviting_an_address_again_renews_its_invite(admin, client, invite, invitee, monkeypatch):
    advance_clock(monkeypatch, timedelta(days=10))

    create_invite(client, admin, invitee.email)

    [renewed] = list_invites(client, admin)
    assert renewed["code"] == invite["code"]
    assert renewed["expiresAt"] > invite["expiresAt"]


def test_member_cannot_be_invited(admin, client):
    assert create_invite(client, admin, admin.email).json()["code"] == "already_member"
