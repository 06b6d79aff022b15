from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.orm import Session, aliased

from curbnote.audit.models import AuditEvent
from curbnote.audit.schemas import AuditEntry, AuditPage
from curbnote.sync.models import Record
from curbnote.users.models import User


def list_entries(
    session: Session,
    *,
    org_id: UUID,
    limit: int,
    before: int | None = None,
    period: tuple[datetime, datetime] | None = None,
) -> AuditPage:
    """Return the organization's events, newest first. The end of `period` is exclusive."""
    patient = aliased(Record)
    query = (
        select(
            *AuditEvent.__table__.columns,
            User.display_name.label("actor_name"),
            patient.id.label("patient_id"),
        )
        .outerjoin(User, User.id == AuditEvent.actor_id)
        .outerjoin(
            Record, and_(Record.id == AuditEvent.record_id, Record.entity == AuditEvent.entity)
        )
        .outerjoin(patient, and_(patient.id == Record.root_id, patient.entity == "patient"))
        .where(AuditEvent.org_id == org_id)
        .order_by(AuditEvent.id.desc())
        .limit(limit + 1)
    )
    if before is not None:
        query = query.where(AuditEvent.id < before)
    if period is not None:
        query = query.where(AuditEvent.occurred_at >= period[0], AuditEvent.occurred_at < period[1])
    rows = session.execute(query).all()
    entries = [AuditEntry.model_validate(row) for row in rows[:limit]]
    return AuditPage(entries=entries, next_before=entries[-1].id if len(rows) > limit else None)
