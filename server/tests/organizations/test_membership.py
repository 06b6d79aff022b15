from concurrent.futures import ThreadPoolExecutor

import pytest


@pytest.fixture
def admin(factory):
    return factory.create_account(is_admin=True)


@pytest.fixture
def member(admin, factory):
    return factory.create_account(org_id=admin.org_id)


def change_role(client, admin, account, role):
    path = f"/organizations/members/{account.id}"
    return client.patch(path, json={"role": role}, headers=admin.headers)


def remove_member(client, admin, account):
    return client.delete(f"/organizations/members/{account.id}", headers=admin.headers)


def leave_organization(client, account):
    return client.post("/organizations/leave", headers=account.headers)


def get_role(client, account):
    return client.get("/me", headers=account.headers).json()["role"]


def pull_member(factory, reader, account):
    members = factory.pull_payloads(reader, "member").values()
    return next(member for member in members if member["userId"] == account.id)


def test_member_cannot_create_a_second_organization(client, member):
    body = {"name": "Harbor Clinic", "kind": "clinic"}

    response = client.post("/organizations", json=body, headers=member.headers)

    assert response.json()["code"] == "already_member"


def test_promotion_reaches_the_member_by_sync(admin, client, factory, member):
    change_role(client, admin, member, "admin")

    assert pull_member(factory, member, member)["role"] == "admin"


def test_removed_member_is_solo_and_keeps_only_their_own_records(admin, client, factory, member):
    factory.create_visit(member)
    trip_id = factory.create_record(member, "trip")

    remove_member(client, admin, member)

    assert get_role(client, member) == "solo"
    assert factory.pull_payloads(member, "patient") == {}
    assert list(factory.pull_payloads(member, "trip")) == [trip_id]


def test_organization_keeps_a_removed_members_work_and_name(admin, client, factory, member):
    visit_id = factory.create_visit(member)

    remove_member(client, admin, member)

    assert list(factory.pull_payloads(admin, "visit")) == [visit_id]
    former = pull_member(factory, admin, member)
    assert (former["displayName"], former["isActive"]) == ("Dana Whitfield", False)


@pytest.mark.parametrize(
    "give_up_role",
    [
        leave_organization,
        lambda client, admin: remove_member(client, admin, admin),
        lambda client, admin: change_role(client, admin, admin, "member"),
    ],
    ids=["leave", "remove", "demote"],
)
def test_last_admin_must_hand_over(admin, client, give_up_role, member):
    assert give_up_role(client, admin).json()["code"] == "last_admin"


def test_ownership_passes_to_the_next_admin(admin, client, factory, member):
    change_role(client, admin, member, "admin")

    assert leave_organization(client, admin).json()["role"] == "solo"
    assert factory.pull_payloads(member, "organization")[admin.org_id]["ownerId"] == member.id


def test_two_admins_cannot_remove_each_other_at_once(admin, client, member):
    change_role(client, admin, member, "admin")

    with ThreadPoolExecutor() as pool:
        pool.submit(remove_member, client, admin, member)
        pool.submit(remove_member, client, member, admin)

    assert sorted([get_role(client, admin), get_role(client, member)]) == ["admin", "solo"]


def test_only_member_cannot_abandon_patients(admin, client, factory):
    factory.create_record(admin, "patient", orgId=admin.org_id)

    assert leave_organization(client, admin).json()["code"] == "last_admin"


def test_leaving_an_empty_organization_revokes_its_invites(admin, client, factory):
    invitee = factory.create_account()
    code = client.post("/invites", json={"email": invitee.email}, headers=admin.headers).json()[
        "code"
    ]

    leave_organization(client, admin)

    response = client.post("/invites/accept", json={"code": code}, headers=invitee.headers)
    assert response.json()["code"] == "invite_revoked"
