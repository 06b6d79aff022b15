from collections.abc import Sequence
from typing import Literal, NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from curbnote import clock

AuditAction = Literal[
    "signed_in",
    "device_revoked",
    "password_changed",
    "account_exported",
    "account_deleted",
    "organization_created",
    "organization_updated",
    "invite_created",
    "invite_revoked",
    "member_joined",
    "member_left",
    "member_removed",
    "member_role_changed",
    "quarantine_accepted",
    "quarantine_discarded",
    "record_written",
    "record_signed",
    "record_deleted",
    "document_downloaded",
    "audit_exported",
]

INSERT_EVENTS = text("""
    INSERT INTO audit_events (occurred_at, actor_id, org_id, action, entity, record_id)
    SELECT :occurred_at, :actor_id, * FROM unnest(
        CAST(:org_ids AS uuid[]), CAST(:actions AS text[]),
        CAST(:entities AS text[]), CAST(:record_ids AS uuid[])
    )
""")


class Event(NamedTuple):
    # The organization whose admins may read the event: None for a user's private records.
    org_id: UUID | None
    action: AuditAction
    # A sync entity, or "user" or "invite".
    entity: str | None = None
    record_id: UUID | None = None


def record_events(session: Session, actor_id: UUID, events: Sequence[Event]) -> None:
    """Append to the audit log with one statement, in the caller's transaction."""
    if events:
        columns = (list(column) for column in zip(*events, strict=True))
        arrays = dict(zip(("org_ids", "actions", "entities", "record_ids"), columns, strict=True))
        parameters = {"occurred_at": clock.get_current_time(), "actor_id": actor_id, **arrays}
        session.execute(INSERT_EVENTS, parameters)
