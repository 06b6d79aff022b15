"""What the contract suite, which also runs against the in-memory server, cannot check."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID, uuid4, uuid5

import pytest
from sqlalchemy import event, select, update
from sqlalchemy.exc import DBAPIError

from curbnote import clock
from curbnote.audit.models import AuditEvent
from curbnote.database import get_engine, open_transaction
from curbnote.sync.models import PushReceipt, Record
from curbnote.sync.records import save_records
from curbnote.sync.tasks import remove_expired_sync_data
from tests.factory import DEFAULT_PAYLOADS, build_item

TRIP = DEFAULT_PAYLOADS["trip"]


@pytest.fixture
def account(factory):
    return factory.create_account(is_admin=True)


def test_trigger_refuses_a_change_to_signed_text(factory, account):
    visit_id = factory.create_visit(account)
    note_id = factory.create_record(account, "note", visitId=visit_id, status="signed")
    statement = update(Record).where(Record.id == UUID(note_id)).values(payload={"plan": "X"})

    with pytest.raises(DBAPIError, match="is signed"), open_transaction() as session:
        session.execute(statement)


def test_signed_note_moves_with_its_shared_patient(factory, account):
    colleague = factory.create_account(org_id=account.org_id)
    patient_id = factory.create_record(account, "patient")
    appointment_id = factory.create_record(account, "appointment", patientId=patient_id)
    visit_id = factory.create_record(account, "visit", appointmentId=appointment_id)
    note_id = factory.create_record(account, "note", visitId=visit_id, status="signed")

    factory.push_items(account, build_item("patient", {"orgId": account.org_id}, patient_id))

    assert list(factory.pull_payloads(colleague, "note")) == [note_id]


def test_sharing_never_lowers_a_version(factory, account):
    factory.push_items(account, *(build_item("trip", TRIP) for _ in range(20)))
    patient = build_item("patient", DEFAULT_PAYLOADS["patient"])
    [created] = factory.push_items(account, patient)

    share = build_item("patient", {"orgId": account.org_id}, patient["recordId"])
    [shared] = factory.push_items(account, share)

    assert shared["version"] > created["version"]


def test_sharing_leaves_a_trip_with_the_patients_id_private(factory, account):
    colleague = factory.create_account(org_id=account.org_id)
    patient_id = factory.create_record(account, "patient")
    factory.push_items(account, build_item("trip", TRIP, patient_id))

    factory.push_items(account, build_item("patient", {"orgId": account.org_id}, patient_id))

    assert factory.pull_payloads(colleague, "trip") == {}


def test_automatic_write_is_no_conflict(factory, account):
    trip = build_item("trip", TRIP)
    [created] = factory.push_items(account, trip)
    with open_transaction() as session:
        save_records(session, [session.get(Record, (UUID(trip["recordId"]), "trip"))])

    edit = build_item("trip", {"miles": 9}, trip["recordId"], baseVersion=created["version"])
    [result] = factory.push_items(account, edit)

    assert (result["status"], result["payload"]) == (200, None)
    assert factory.pull_payloads(account, "replacedEdit") == {}


def test_owner_of_a_derived_id_replaces_the_record_that_took_it(factory, account):
    rate_id = str(uuid5(UUID(account.id), "mileageRate:2026-01-01"))
    stranger = factory.create_account()
    factory.push_items(
        stranger, build_item("mileageRate", {"year": 2026, "centsPerMile": 1}, rate_id)
    )

    rate = build_item("mileageRate", {"year": 2026, "centsPerMile": 72.5}, rate_id)
    factory.push_items(account, rate)

    assert factory.pull_payloads(account, "mileageRate")[rate_id]["centsPerMile"] == 72.5
    assert factory.pull_payloads(stranger, "mileageRate") == {}


def test_item_id_of_another_user_reveals_nothing(factory, account):
    item = build_item("trip", TRIP)
    factory.push_items(account, item)

    [result] = factory.push_items(factory.create_account(), item)

    assert (result["status"], result["version"]) == (403, None)


def test_note_revives_its_deleted_visit(factory, account):
    visit_id = factory.create_visit(account)
    factory.push_items(account, build_item("visit", None, visit_id, op="delete"))

    factory.create_record(account, "note", visitId=visit_id)

    assert visit_id in factory.pull_payloads(account, "visit")


def test_recovery_flag_cannot_set_an_owner_without_a_restore(factory, account):
    payload = {**DEFAULT_PAYLOADS["patient"], "ownerId": str(uuid4())}

    factory.push_items(account, build_item("patient", payload, isRecovery=True))

    [patient] = factory.pull_payloads(account, "patient").values()
    assert patient["ownerId"] == account.id


@pytest.mark.parametrize(
    "payload",
    [None, {}, {"visitId": 7}, {"updatedAt": [1]}, {"visitId": "x", "plan": "\x00"}],
)
def test_malformed_payload_fails_its_item(factory, account, payload):
    [result] = factory.push_items(account, build_item("note", payload))

    assert result["status"] == 422


def test_simultaneous_copies_of_a_request_apply_once(factory, account):
    item = build_item("trip", TRIP)

    with ThreadPoolExecutor(6) as pool:
        results = list(pool.map(lambda _: factory.push_items(account, item), range(6)))

    assert results == [results[0]] * 6


def test_colleagues_in_conflict_never_deadlock(factory, account):
    accounts = [account, *(factory.create_account(org_id=account.org_id) for _ in range(3))]
    patient_id = factory.create_record(account, "patient", orgId=account.org_id)

    def push_edit(index):
        edit = build_item("patient", {"mrn": str(index)}, patient_id, baseVersion=0)
        return factory.push_items(accounts[index % 4], edit)[0]["status"]

    with ThreadPoolExecutor(4) as pool:
        assert set(pool.map(push_edit, range(40))) == {200}

    assert sum(len(factory.pull_payloads(each, "replacedEdit")) for each in accounts) == 40


def test_push_records_audit_events(factory, account):
    visit_id = factory.create_visit(account)
    note_id = factory.create_record(account, "note", visitId=visit_id)
    factory.push_items(account, build_item("note", {"status": "signed"}, note_id))

    with open_transaction() as session:
        query = select(AuditEvent.action).where(AuditEvent.record_id == UUID(note_id))
        actions = session.scalars(query.order_by(AuditEvent.id)).all()

    assert actions == ["record_written", "record_signed"]


def test_query_count_does_not_grow_with_the_batch(factory, account):
    statements = []

    def count_statements(item_count):
        statements.clear()
        factory.push_items(account, *(build_item("trip", TRIP) for _ in range(item_count)))
        return len(statements)

    def add_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", add_statement)
    counts = [count_statements(1), count_statements(200)]
    event.remove(get_engine(), "before_cursor_execute", add_statement)

    assert counts[0] == counts[1]


def test_receipts_expire_after_90_days(factory, account):
    factory.create_record(account, "trip")
    is_own = PushReceipt.user_id == UUID(account.id)
    with open_transaction() as session:
        created_at = clock.get_current_time() - timedelta(days=91)
        session.execute(update(PushReceipt).where(is_own).values(created_at=created_at))
    factory.create_record(account, "trip")

    remove_expired_sync_data()

    with open_transaction() as session:
        assert len(session.scalars(select(PushReceipt).where(is_own)).all()) == 1
