from uuid import UUID, uuid4

import pytest

from curbnote.messaging.service import derive_direct_thread_id
from tests.factory import build_item
from tests.sockets import create_thread


@pytest.fixture
def admin(factory):
    return factory.create_account(is_admin=True)


@pytest.fixture
def member(admin, factory):
    return factory.create_account(org_id=admin.org_id)


def derive_id(first, second):
    return str(derive_direct_thread_id(UUID(first.org_id), [UUID(first.id), UUID(second.id)]))


def post_thread(client, account, member_ids, thread_id=None):
    body = {"id": thread_id or str(uuid4()), "memberIds": member_ids}
    return client.post("/threads", json=body, headers=account.headers)


def test_creator_is_a_member_of_the_thread(admin, client, factory, member):
    thread_id = create_thread(client, admin, member, title=" Okafor care team ")

    thread = factory.pull_payloads(member, "thread")[thread_id]
    assert (thread["title"], set(thread["memberIds"])) == (
        "Okafor care team",
        {admin.id, member.id},
    )


def test_both_colleagues_get_the_same_direct_thread(admin, client, factory, member):
    create_thread(client, admin, member, id=derive_id(admin, member))
    create_thread(client, member, admin, id=derive_id(member, admin))

    assert len(factory.pull_payloads(member, "thread")) == 1


def test_third_person_cannot_take_a_direct_thread_id(admin, client, factory, member):
    other = factory.create_account(org_id=admin.org_id)

    response = post_thread(client, admin, [member.id, other.id], derive_id(member, other))

    assert response.json()["code"] == "thread_id_invalid"


def test_thread_with_someone_outside_the_organization_is_refused(admin, client, factory):
    response = post_thread(client, admin, [factory.create_account(is_admin=True).id])

    assert response.json()["code"] == "members_invalid"


def test_thread_with_only_the_caller_is_refused(admin, client):
    assert post_thread(client, admin, [admin.id]).json()["code"] == "members_invalid"


def test_read_time_never_moves_back(factory, member):
    thread_id = str(uuid4())
    read_id = factory.create_record(
        member, "threadRead", threadId=thread_id, lastReadAt="2026-10-20T10:00:00.000Z"
    )

    payload = {"threadId": thread_id, "lastReadAt": "2026-10-20T09:00:00.000Z"}
    factory.push_items(member, build_item("threadRead", payload, read_id))

    stored = factory.pull_payloads(member, "threadRead")[read_id]
    assert stored["lastReadAt"] == "2026-10-20T10:00:00.000Z"
