from uuid import uuid4

from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.audit.events import Event, record_events
from curbnote.errors import InvalidInputError
from curbnote.geocoding.pins import locate_new_patients
from curbnote.imports.duplicates import load_caseload
from curbnote.imports.plan import ImportChoices, plan_import
from curbnote.imports.schemas import ImportPreview
from curbnote.imports.table import read_table
from curbnote.patients.entities import Patient
from curbnote.sync.models import Record
from curbnote.sync.records import list_scope_ids, lock_scopes, save_records
from curbnote.users.models import User


def preview_import(
    session: Session, user: User, content: bytes, choices: ImportChoices
) -> ImportPreview:
    today = clock.get_current_time().date()
    preview, _ = plan_import(read_table(content), choices, load_caseload(session, user), today)
    return preview


def import_patients(
    session: Session, user: User, content: bytes, choices: ImportChoices, *, is_shared: bool
) -> int:
    """Add the rows that the preview counts as new, and return their number."""
    table = read_table(content)
    # Held from the duplicate check to the commit, so that two requests cannot both add a row.
    lock_scopes(session, list_scope_ids(user))
    now = clock.get_current_time()
    preview, new_patients = plan_import(table, choices, load_caseload(session, user), now.date())
    if preview.missing_fields:
        raise InvalidInputError("columns_missing", f"no column for {preview.missing_fields}")
    if preview.ambiguous_date and preview.date_order is None:
        raise InvalidInputError("date_order_required", "dates are ambiguous and dateOrder is unset")

    org_id = user.org_id if is_shared else None
    patients = [
        Patient(**dict(details), id=uuid4(), org_id=org_id, owner_id=user.id, updated_at=now)
        for details in new_patients
    ]
    records = [
        Record(
            id=patient.id,
            entity="patient",
            scope_id=org_id or user.id,
            owner_id=user.id,
            root_id=patient.id,
            payload=patient.model_dump(mode="json"),
        )
        for patient in patients
    ]
    locate_new_patients(session, [record.payload for record in records])
    save_records(session, records)
    events = [Event(org_id, "record_written", "patient", record.id) for record in records]
    record_events(session, user.id, events)
    return len(records)
