import pytest
from sqlalchemy import text

from curbnote.database import Base, open_transaction
from curbnote.documents.storage import open_file
from tests.account_support import get_profile_error, list_audit_actions, request_code, sign_in

ROOT_TABLES = {"users", "scopes", "organizations"}
OWNER_COLUMN_SUFFIXES = ("user_id", "scope_id", "org_id")


@pytest.fixture
def delete_account(client, mailbox):
    def send_request(account):
        body = {"code": request_code(client, mailbox, account.email)}
        return client.post("/me/deletion", json=body, headers=account.headers)

    return send_request


def list_tables_containing(value):
    with open_transaction() as session:
        return {
            name
            for name in Base.metadata.tables
            if session.scalar(
                text(f"SELECT count(*) FROM {name} AS t WHERE strpos(CAST(t AS text), :value) > 0"),
                {"value": value},
            )
        }


def test_every_table_that_names_an_owner_follows_its_deletion(api):
    tables = [
        table
        for name, table in Base.metadata.tables.items()
        if name not in {*ROOT_TABLES, "audit_events"}
    ]

    unhandled_columns = [
        str(column)
        for table in tables
        for column in table.columns
        if column.name.endswith(OWNER_COLUMN_SUFFIXES)
        or any(key.column.table.name in ROOT_TABLES for key in column.foreign_keys)
        if not any(key.ondelete in ("CASCADE", "SET NULL") for key in column.foreign_keys)
    ]

    assert unhandled_columns == []


@pytest.mark.parametrize("is_admin", [False, True])
def test_only_the_audit_log_keeps_a_lone_users_ids(factory, delete_account, is_admin):
    account = factory.create_account(is_admin=is_admin)
    visit_id = factory.create_visit(account)
    note_id = factory.create_record(account, "note", visitId=visit_id, status="signed")
    trip_id = factory.create_record(account, "trip")

    assert delete_account(account).status_code == 204

    values = [account.id, account.email, account.org_id or account.id, note_id, trip_id]
    assert set().union(*map(list_tables_containing, values)) == {"audit_events"}


def test_deletion_removes_stored_files(factory, attach_file, delete_account):
    account = factory.create_account()
    storage_id = attach_file(account, factory.create_record(account, "patient"))["storageId"]
    open_file(storage_id, "rb").close()

    delete_account(account)

    with pytest.raises(FileNotFoundError):
        open_file(storage_id, "rb")


def test_organization_keeps_its_notes_files_and_the_signers_name(
    factory, attach_file, delete_account
):
    admin = factory.create_account(is_admin=True)
    member = factory.create_account(org_id=admin.org_id)
    visit_id = factory.create_visit(member)
    note_id = factory.create_record(member, "note", visitId=visit_id, status="signed")
    [patient_id] = factory.pull_payloads(member, "patient")
    storage_id = attach_file(member, patient_id)["storageId"]

    assert delete_account(member).status_code == 204

    assert factory.pull_payloads(admin, "note")[note_id]["signerName"] == "Dana Whitfield"
    open_file(storage_id, "rb").close()


@pytest.mark.parametrize("is_removed_first", [False, True])
def test_organization_does_not_keep_the_address(client, factory, delete_account, is_removed_first):
    admin = factory.create_account(is_admin=True)
    member = factory.create_account()
    invite = client.post("/invites", json={"email": member.email}, headers=admin.headers).json()
    client.post("/invites/accept", json={"code": invite["code"]}, headers=member.headers)
    if is_removed_first:
        client.delete(f"/organizations/members/{member.id}", headers=admin.headers)

    delete_account(member)

    assert list_tables_containing(member.email) == set()


def test_last_admin_must_hand_over_first(client, factory, delete_account):
    admin = factory.create_account(is_admin=True)
    factory.create_account(org_id=admin.org_id)

    preview = client.get("/me/deletion", headers=admin.headers).json()

    assert preview == {"organizationOutcome": "needs_admin"}
    assert delete_account(admin).json()["code"] == "last_admin"
    assert get_profile_error(client, admin.headers) is None


def test_deletion_needs_a_fresh_code(client, factory):
    account = factory.create_account()

    response = client.post("/me/deletion", json={"code": "12345678"}, headers=account.headers)

    assert response.json()["code"] == "code_expired"
    assert get_profile_error(client, account.headers) is None


def test_other_devices_are_told_to_erase_their_data(client, mailbox, factory, delete_account):
    account = factory.create_account()
    other_headers = sign_in(client, mailbox, account.email)

    delete_account(account)

    assert get_profile_error(client, other_headers) == "account_deleted"


def test_deletion_is_audited(factory, delete_account):
    account = factory.create_account()

    delete_account(account)

    assert "account_deleted" in list_audit_actions(account)


def test_former_member_still_syncs_after_the_organization_is_deleted(
    client, factory, delete_account
):
    admin = factory.create_account(is_admin=True)
    member = factory.create_account(org_id=admin.org_id)
    cursor = client.get("/sync/pull", headers=member.headers).json()["cursor"]
    client.delete(f"/organizations/members/{member.id}", headers=admin.headers)
    delete_account(admin)

    page = client.get("/sync/pull", params={"since": cursor}, headers=member.headers).json()

    assert page["revokedScopes"] == [admin.org_id]
