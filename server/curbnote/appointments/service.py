"""The appointments of a member who has left the organization."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from curbnote.audit.events import Event, record_events
from curbnote.errors import ForbiddenError
from curbnote.organizations.members import get_member
from curbnote.organizations.service import lock_own_organization
from curbnote.sync.models import Record
from curbnote.sync.records import lock_scopes, save_records
from curbnote.users.models import User


def reassign_appointments(
    session: Session, user: User, *, appointment_ids: list[UUID], clinician_id: UUID
) -> int:
    """An admin may name any member as `clinician_id`; a member only themselves."""
    org_id = lock_own_organization(session, user).id
    if clinician_id != user.id and user.role != "admin":
        raise ForbiddenError("admin_required", f"role={user.role} is not admin")
    get_member(session, org_id=org_id, user_id=clinician_id)
    lock_scopes(session, [org_id])
    query = select(Record).where(
        Record.id.in_(appointment_ids),
        Record.entity == "appointment",
        Record.scope_id == org_id,
        Record.payload["status"].astext == "scheduled",
        Record.owner_id.not_in(select(User.id).where(User.org_id == org_id)),
    )
    records = session.scalars(query).all()
    for record in records:
        record.owner_id = clinician_id
        record.payload = record.payload | {"clinicianId": str(clinician_id)}
    save_records(session, records)
    events = [Event(org_id, "record_written", "appointment", record.id) for record in records]
    record_events(session, user.id, events)
    return len(records)


def close_appointment(session: Session, visit: Record) -> None:
    """Set the status that the finished visit's author was no longer allowed to push."""
    appointment_key = (UUID(visit.payload["appointmentId"]), "appointment")
    appointment = session.get_one(Record, appointment_key, populate_existing=True)
    is_open = appointment.payload["status"] in ("scheduled", "in_progress")
    if is_open and visit.payload["phase"] == "done" and appointment.owner_id == visit.owner_id:
        status = "missed" if visit.payload["notSeenReason"] else "completed"
        appointment.payload = appointment.payload | {"status": status}
        save_records(session, [appointment])
