from uuid import UUID

import pytest

from curbnote.database import open_transaction
from curbnote.errors import NotFoundError
from curbnote.sync import quarantine
from curbnote.users.models import User
from tests.factory import DEFAULT_PAYLOADS, build_item


@pytest.fixture
def admin(factory):
    return factory.create_account(is_admin=True)


@pytest.fixture
def member(factory, admin):
    return factory.create_account(org_id=admin.org_id)


def remove_member(client, admin, member):
    client.delete(f"/organizations/members/{member.id}", headers=admin.headers).raise_for_status()


def build_default_item(entity, **payload):
    return build_item(entity, {**DEFAULT_PAYLOADS[entity], **payload})


def accept_last_item(reviewer, org_id):
    with open_transaction() as session:
        item = quarantine.list_items(session, UUID(org_id))[-1]
        quarantine.accept_item(session, session.get(User, UUID(reviewer.id)), item.id)


def test_accepted_note_brings_the_chart_that_was_made_offline(client, factory, admin, member):
    remove_member(client, admin, member)
    patient = build_default_item("patient", orgId=admin.org_id)
    appointment = build_default_item("appointment", patientId=patient["recordId"])
    visit = build_default_item("visit", appointmentId=appointment["recordId"])
    note = build_default_item("note", visitId=visit["recordId"], status="signed")
    for item in (patient, appointment, visit, note):
        factory.push_items(member, item)
    assert factory.pull_payloads(admin, "patient") == {}

    accept_last_item(admin, admin.org_id)

    accepted = factory.pull_payloads(admin, "note")[note["recordId"]]
    assert (accepted["authorId"], accepted["signerName"]) == (member.id, "Dana Whitfield")
    assert list(factory.pull_payloads(admin, "patient")) == [patient["recordId"]]


def test_admin_of_another_organization_cannot_accept(client, factory, admin, member):
    visit_id = factory.create_visit(member)
    remove_member(client, admin, member)
    factory.push_items(member, build_default_item("note", visitId=visit_id))

    with pytest.raises(NotFoundError):
        accept_last_item(factory.create_account(is_admin=True), admin.org_id)


def test_stranger_cannot_put_work_in_quarantine(factory, admin):
    note = build_default_item("note", visitId=factory.create_visit(admin))

    [result] = factory.push_items(factory.create_account(), note | {"orgId": admin.org_id})

    assert result["status"] == 404


def test_former_member_cannot_edit_a_colleagues_visit(client, factory, admin, member):
    visit_id = factory.create_visit(admin)
    remove_member(client, admin, member)

    [result] = factory.push_items(member, build_item("visit", {"phase": "done"}, visit_id))

    assert (result["status"], result["payload"], result["version"]) == (403, None, None)


def test_former_member_loses_replaced_edits_of_shared_patients(client, factory, admin, member):
    patient_id = factory.create_record(member, "patient", orgId=admin.org_id)
    factory.push_items(admin, build_item("patient", {"mrn": "7"}, patient_id, baseVersion=0))
    assert len(factory.pull_payloads(member, "replacedEdit")) == 1

    remove_member(client, admin, member)

    assert factory.pull_payloads(member, "replacedEdit") == {}


def test_former_members_replaced_edit_goes_to_the_colleague(client, factory, admin, member):
    patient_id = factory.create_record(member, "patient", orgId=admin.org_id)
    remove_member(client, admin, member)

    factory.push_items(admin, build_item("patient", {"mrn": "7"}, patient_id, baseVersion=0))

    assert len(factory.pull_payloads(admin, "replacedEdit")) == 1
