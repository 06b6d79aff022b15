"""Presents the quarantine to an admin."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from curbnote.appointments.service import close_appointment
from curbnote.errors import ConflictError
from curbnote.organizations.schemas import QuarantineEntry, QuarantineList
from curbnote.sync import quarantine
from curbnote.sync.batch import RecordKey
from curbnote.sync.models import QuarantinedItem, Record
from curbnote.sync.quarantine_intake import get_parent_key
from curbnote.users.models import User

PAGE_SIZE = 100


def find_top_key(key: RecordKey, held_items: Mapping[RecordKey, QuarantinedItem]) -> RecordKey:
    """Follow held parents up to a held patient, or to the first record that is not held."""
    held = held_items.get(key)
    parent_key = held and get_parent_key(held.entity, held.payload)
    return find_top_key(parent_key, held_items) if parent_key else key


def load_patient_names(
    session: Session, org_id: UUID, items: list[QuarantinedItem]
) -> dict[UUID, str]:
    """Return the name of each item's patient, by item id."""
    held_query = select(QuarantinedItem).where(QuarantinedItem.org_id == org_id)
    held_items = {(row.entity, row.record_id): row for row in session.scalars(held_query)}
    top_keys = {item.id: find_top_key((item.entity, item.record_id), held_items) for item in items}
    in_scope = Record.scope_id == org_id
    top_ids = [record_id for _, record_id in top_keys.values()]
    root_query = select(Record.id, Record.root_id).where(in_scope, Record.id.in_(top_ids))
    root_ids = dict(session.execute(root_query).all())
    patient_query = select(Record.id, Record.payload).where(
        in_scope, Record.entity == "patient", Record.id.in_(root_ids.values())
    )
    patients = {
        row.record_id: row.payload for row in held_items.values() if row.entity == "patient"
    }
    patients |= dict(session.execute(patient_query).all())
    return {
        item_id: f"{patient['firstName']} {patient['lastName']}"
        for item_id, (_, top_id) in top_keys.items()
        if (patient := patients.get(root_ids.get(top_id, top_id)))
    }


def list_entries(session: Session, org_id: UUID) -> QuarantineList:
    items = quarantine.list_items(session, org_id)
    page = items[:PAGE_SIZE]
    names = load_patient_names(session, org_id, page) if page else {}
    entries = [
        QuarantineEntry(
            id=item.id,
            entity=item.entity,
            author_name=item.author_name,
            patient_name=names.get(item.id),
            payload=item.payload,
            created_at=item.created_at,
        )
        for item in page
    ]
    return QuarantineList(entries=entries, total_count=len(items))


def accept_item(session: Session, admin: User, item_id: UUID) -> None:
    held_items = quarantine.list_with_ancestors(
        session, quarantine.get_item(session, admin, item_id)
    )
    visit_ids = [held.record_id for held in held_items if held.entity == "visit"]
    quarantine.accept_item(session, admin, item_id)
    for visit_id in visit_ids:
        visit = session.get_one(Record, (visit_id, "visit"), populate_existing=True)
        close_appointment(session, visit)


def require_no_held_children(session: Session, item: QuarantinedItem) -> None:
    """Discarding the only copy of a visit would leave its note impossible to accept."""
    key = (item.entity, item.record_id)
    has_child = any(
        get_parent_key(other.entity, other.payload) == key
        for other in quarantine.list_items(session, item.org_id)
    )
    if has_child and session.get(Record, (item.record_id, item.entity)) is None:
        raise ConflictError("has_held_children", f"itemId={item.id} is a held item's parent")
