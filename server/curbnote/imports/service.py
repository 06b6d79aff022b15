from itertools import compress
from uuid import UUID, uuid4

import orjson
from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.audit.events import Event, record_events
from curbnote.errors import InvalidInputError
from curbnote.geocoding.pins import locate_new_patients
from curbnote.imports.duplicates import build_payload_identity, load_caseload
from curbnote.imports.plan import ImportChoices, plan_import
from curbnote.imports.schemas import ImportPreview
from curbnote.imports.table import read_table
from curbnote.organizations.members import lock_user
from curbnote.patients.entities import Patient, PatientDetails
from curbnote.sync.batch import RecordState
from curbnote.sync.batch_writer import INSERT_RECORDS
from curbnote.sync.records import list_scope_ids, lock_scopes, mark_scopes_changed
from curbnote.users.models import User


def plan_file_import(
    session: Session, user: User, content: bytes, choices: ImportChoices
) -> tuple[ImportPreview, list[PatientDetails]]:
    today = clock.get_current_time().date()
    return plan_import(read_table(content), choices, load_caseload(session, user), today)


def build_record(details: PatientDetails, user: User, org_id: UUID | None) -> RecordState:
    now = clock.get_current_time()
    patient = Patient(**dict(details), id=uuid4(), org_id=org_id, owner_id=user.id, updated_at=now)
    return RecordState(
        id=patient.id,
        entity="patient",
        scope_id=org_id or user.id,
        owner_id=user.id,
        root_id=patient.id,
        payload=patient.model_dump(mode="json"),
    )


def store_new_records(session: Session, user: User, records: list[RecordState]) -> list[UUID]:
    """Store the records that are still no duplicates under the scope locks, and return the ids."""
    identities = [build_payload_identity(record.payload) for record in records]
    # Held from the duplicate check to the commit, so that two requests cannot both add a row.
    scopes = lock_scopes(session, list_scope_ids(user))
    caseload = load_caseload(session, user)
    new_records = list(compress(records, map(caseload.is_new, identities)))
    for record in new_records:
        scope = scopes[record.scope_id]
        record.version = scope.version = scope.version + 1
    mark_scopes_changed(session, {record.scope_id for record in new_records})
    session.execute(INSERT_RECORDS, {"rows": orjson.dumps(new_records).decode()})
    return [record.id for record in new_records]


def import_patients(
    session: Session, user: User, content: bytes, choices: ImportChoices, *, is_shared: bool
) -> int:
    """Add the rows that the preview counts as new, and return their number.

    Parsing and geocoding come before the scope locks, for which colleagues' pushes wait.
    """
    preview, new_patients = plan_file_import(session, user, content, choices)
    if preview.missing_fields:
        raise InvalidInputError("columns_missing", f"no column for {preview.missing_fields}")
    if preview.ambiguous_date and preview.date_order is None:
        raise InvalidInputError("date_order_required", "dates are ambiguous and dateOrder is unset")

    # A removal waits for this lock, so the membership stays as it is read here.
    lock_user(session, user)
    org_id = user.org_id if is_shared else None
    records = [build_record(details, user, org_id) for details in new_patients]
    locate_new_patients(session, [record.payload for record in records])
    added_ids = store_new_records(session, user, records)
    events = [Event(org_id, "record_written", "patient", added_id) for added_id in added_ids]
    record_events(session, user.id, events)
    return len(added_ids)
