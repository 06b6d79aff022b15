import json
from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

import pytest

from curbnote.documents.storage import delete_files
from tests.account_support import (
    advance_clock,
    build_headers,
    get_profile_error,
    list_audit_actions,
)
from tests.factory import build_item
from tests.sockets import create_thread


def create_ticket(client, account):
    return client.post("/me/export", headers=account.headers).json()


def download_archive(client, account):
    response = client.get("/me/export", params=create_ticket(client, account))
    return ZipFile(BytesIO(response.content))


def list_ids(archive, name):
    return [payload["id"] for payload in json.loads(archive.read(name))]


def test_export_holds_the_profile_and_every_entity(client, factory):
    account = factory.create_account()
    note_id = factory.create_record(account, "note", visitId=factory.create_visit(account))
    factory.create_record(account, "trip")

    archive = download_archive(client, account)

    names = ["profile", "appointment", "note", "patient", "trip", "visit"]
    assert archive.namelist() == [f"{name}.json" for name in names]
    assert list_ids(archive, "note.json") == [note_id]


def test_export_holds_attached_files_under_safe_names(client, factory, attach_file):
    account = factory.create_account()
    document = attach_file(account, factory.create_record(account, "patient"), "../Día 1/2.pdf")

    archive = download_archive(client, account)

    assert archive.read(f"files/{document['id']}-.._Día 1_2.pdf").startswith(b"%PDF")


def test_export_lists_a_file_that_storage_has_lost(client, factory, attach_file):
    account = factory.create_account()
    document = attach_file(account, factory.create_record(account, "patient"))
    delete_files([document["storageId"]])

    assert list_ids(download_archive(client, account), "missing-files.json") == [document["id"]]


def test_members_export_has_their_own_work_and_not_a_colleagues(client, factory):
    admin = factory.create_account(is_admin=True)
    member = factory.create_account(org_id=admin.org_id)
    factory.create_visit(admin)
    patient_id = factory.create_record(admin, "patient", orgId=admin.org_id)
    appointment_id = factory.create_record(member, "appointment", patientId=patient_id)
    visit_id = factory.create_record(member, "visit", appointmentId=appointment_id)

    archive = download_archive(client, member)

    assert list_ids(archive, "visit.json") == [visit_id]
    assert list_ids(archive, "patient.json") == [patient_id]


@pytest.mark.parametrize("is_enabled", [False, True])
def test_payer_and_codes_are_exported_only_with_billing_on(client, factory, is_enabled):
    account = factory.create_account()
    client.patch("/me", json={"billingEnabled": is_enabled}, headers=account.headers)
    factory.create_record(account, "patient", payer="Medicare")
    visit_id = factory.create_visit(account)
    factory.create_record(account, "note", visitId=visit_id, cptCodes=["97110"], icdCodes=["I10"])

    archive = download_archive(client, account)

    content = archive.read("patient.json") + archive.read("note.json")
    assert {value in content for value in (b"Medicare", b'"97110"', b"I10")} == {is_enabled}


def test_last_member_does_not_get_the_threads_of_former_members(client, factory):
    admin = factory.create_account(is_admin=True)
    members = [factory.create_account(org_id=admin.org_id) for _ in range(2)]
    create_thread(client, *members)
    for member in members:
        client.delete(f"/organizations/members/{member.id}", headers=admin.headers)

    assert "thread.json" not in download_archive(client, admin).namelist()


def test_removed_member_does_not_get_a_replaced_edit_of_a_shared_chart(client, factory):
    admin = factory.create_account(is_admin=True)
    member = factory.create_account(org_id=admin.org_id)
    patient_id = factory.create_record(admin, "patient", orgId=admin.org_id)
    stale_edit = {"diagnosis": "Gout", "updatedAt": "2020-01-01T00:00:00Z"}
    factory.push_items(member, build_item("patient", stale_edit, patient_id))
    assert "replacedEdit.json" in download_archive(client, member).namelist()

    client.delete(f"/organizations/members/{member.id}", headers=admin.headers)

    assert download_archive(client, member).namelist() == ["profile.json"]


def test_ticket_expires_after_five_minutes(client, factory, monkeypatch):
    ticket = create_ticket(client, factory.create_account())
    advance_clock(monkeypatch, timedelta(minutes=5))

    assert client.get("/me/export", params=ticket).json()["code"] == "token_expired"


def test_ticket_is_not_a_session_token(client, factory):
    ticket = create_ticket(client, factory.create_account())

    assert get_profile_error(client, build_headers(ticket["token"])) == "token_invalid"


def test_export_is_audited(client, factory):
    account = factory.create_account()

    download_archive(client, account)

    assert list_audit_actions(account) == ["account_exported"]
