from uuid import UUID

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from curbnote.audit.events import Event, record_events
from curbnote.database import open_transaction

ALL_TIME = {"start": "2000-01-01T00:00:00Z", "end": "2100-01-01T00:00:00Z"}


@pytest.fixture
def admin(factory):
    return factory.create_account(is_admin=True)


def record_sign_ins(account, count):
    with open_transaction() as session:
        record_events(session, UUID(account.id), [Event(UUID(account.org_id), "signed_in")] * count)


def list_entries(client, account):
    return client.get("/audit", headers=account.headers).json()["entries"]


def test_entry_names_the_writer_and_the_patient(client, factory, admin):
    visit_id = factory.create_visit(admin)
    [patient_id] = factory.pull_payloads(admin, "patient")

    [entry] = [entry for entry in list_entries(client, admin) if entry["recordId"] == visit_id]

    assert (entry["actorName"], entry["action"], entry["patientId"]) == (
        "Dana Whitfield",
        "record_written",
        patient_id,
    )


def test_private_records_are_not_in_the_organization_log(client, factory, admin):
    patient_id = factory.create_record(factory.create_account(org_id=admin.org_id), "patient")

    assert patient_id not in [entry["recordId"] for entry in list_entries(client, admin)]


def test_other_organizations_events_are_not_listed(client, factory, admin):
    record_sign_ins(factory.create_account(is_admin=True), 1)

    assert {entry["actorId"] for entry in list_entries(client, admin)} == {admin.id}


def test_pages_do_not_overlap(client, admin):
    record_sign_ins(admin, 150)

    first = client.get("/audit", headers=admin.headers).json()
    second = client.get(f"/audit?before={first['nextBefore']}", headers=admin.headers).json()

    assert second["entries"][0]["id"] < first["entries"][-1]["id"]
    assert second["nextBefore"] is None


def test_export_is_limited_to_its_period(client, admin):
    period = {**ALL_TIME, "end": "2001-01-01T00:00:00Z"}

    assert client.post("/audit/export", json=period, headers=admin.headers).json()["entries"] == []


def test_export_is_itself_recorded(client, admin):
    client.post("/audit/export", json=ALL_TIME, headers=admin.headers)

    assert list_entries(client, admin)[0]["action"] == "audit_exported"


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_events SET action = ''", "DELETE FROM audit_events", "TRUNCATE audit_events"],
)
def test_log_is_append_only(database, statement):
    with pytest.raises(DBAPIError, match="append-only"), open_transaction() as session:
        session.execute(text(statement))
