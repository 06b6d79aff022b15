from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

import orjson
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
    SELECT :occurred_at, :actor_id, * FROM json_to_recordset(CAST(:events AS json))
        AS event(org_id uuid, action text, entity text, record_id uuid)
""")


@dataclass
class Event:
    # The organization whose admins may read the event: None for a user's private records.
    org_id: UUID | None
    action: AuditAction
    # A sync entity, or "user" or "invite".
    entity: str | None = None
    record_id: UUID | None = None


def record_events(session: Session, actor_id: UUID, events: Sequence[Event]) -> None:
    """Append to the audit log with one statement, in the caller's transaction."""
    if events:
        parameters = {
            "occurred_at": clock.get_current_time(),
            "actor_id": actor_id,
            "events": orjson.dumps(events).decode(),
        }
        session.execute(INSERT_EVENTS, parameters)
