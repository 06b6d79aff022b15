"""Reads and versioned writes of records, for push and for features that write on the server."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, literal_column, select, text
from sqlalchemy.orm import Session

from curbnote.errors import NotFoundError
from curbnote.sync.definition import Entity, RecordPayload
from curbnote.sync.id_arrays import ANY_ID, format_id_array
from curbnote.sync.models import Record, Scope
from curbnote.users.models import User

LOCK_SCOPES = (
    select(Scope)
    .where(Scope.id == ANY_ID)
    .order_by(Scope.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def create_scope(session: Session, scope_id: UUID) -> None:
    session.add(Scope(id=scope_id))
    session.flush()


def list_scope_ids(user: User) -> list[UUID]:
    return [user.id] if user.org_id is None else [user.id, user.org_id]


def select_joined_org_ids(user_id: ColumnElement[str] | str) -> Select[UUID]:
    # Literals, so that a prepared statement's plan can use ix_records_member_user_id.
    member_user_id = literal_column("payload ->> 'userId'", Text)
    return select(Record.scope_id).where(text("entity = 'member'"), member_user_id == user_id)


def list_former_org_ids(session: Session, user: User) -> set[UUID]:
    """The organizations that `user` left or was removed from."""
    org_ids = session.scalars(select_joined_org_ids(str(user.id)))
    return {org_id for org_id in org_ids if org_id != user.org_id}


def lock_scopes(session: Session, scope_ids: Iterable[UUID]) -> dict[UUID, Scope]:
    """Lock counters until commit, in id order. Call before reading a record to change it."""
    scopes = session.scalars(LOCK_SCOPES, {"ids": format_id_array(set(scope_ids))})
    return {scope.id: scope for scope in scopes}


def mark_scopes_changed(session: Session, scope_ids: Iterable[UUID]) -> None:
    """Name the scopes whose sockets are signalled after the commit."""
    session.info.setdefault("changed_scope_ids", set()).update(scope_ids)


def save_records(session: Session, records: Sequence[Record]) -> None:
    """Give each new or changed record the next version of its scope, and store it.

    This is an automatic write: a pushed edit with an earlier baseVersion is no conflict.
    """
    scopes = lock_scopes(session, (record.scope_id for record in records))
    for record in records:
        scope = scopes[record.scope_id]
        scope.version += 1
        record.version = scope.version
    mark_scopes_changed(session, scopes)
    session.add_all(records)
    session.flush()


def publish_record(
    session: Session,
    entity: Entity,
    payload: RecordPayload,
    *,
    scope_id: UUID,
    owner_id: UUID | None = None,
    root_id: UUID | None = None,
) -> Record:
    """Create or replace a record that the server writes."""
    lock_scopes(session, [scope_id])
    record = session.get(Record, (payload.id, entity)) or Record(id=payload.id, entity=entity)
    record.scope_id = scope_id
    record.owner_id = owner_id
    record.root_id = root_id or payload.id
    record.is_deleted = False
    record.payload = payload.model_dump(mode="json")
    save_records(session, [record])
    return record


def get_record_in_scope(session: Session, user: User, entity: Entity, record_id: UUID) -> Record:
    record = session.get(Record, (record_id, entity))
    if record is None or record.is_deleted or record.scope_id not in list_scope_ids(user):
        raise NotFoundError("record_not_found", f"entity={entity} id={record_id} not found")
    return record
