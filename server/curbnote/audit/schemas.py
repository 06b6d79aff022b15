from uuid import UUID

from curbnote.audit.events import AuditAction
from curbnote.schemas import ApiModel, Instant


class AuditEntry(ApiModel):
    id: int
    occurred_at: Instant
    actor_id: UUID
    # Null when the account has been deleted.
    actor_name: str | None
    action: AuditAction
    entity: str | None
    record_id: UUID | None
    # The patient that the record belongs to, if it has one.
    patient_id: UUID | None


class AuditPage(ApiModel):
    entries: list[AuditEntry]
    # The `before` value of the next page, or null on the last.
    next_before: int | None
