"""The records of one push: read with one query, changed in memory, and written in bulk."""

from collections.abc import Iterable, Sequence
from contextlib import suppress
from dataclasses import dataclass, field, fields
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.audit.events import AuditAction, Event
from curbnote.sync.definition import EntityDefinition, PushedWrite
from curbnote.sync.id_arrays import ANY_ID, format_id_array
from curbnote.sync.models import Payload, Record, Scope
from curbnote.sync.records import list_scope_ids, lock_scopes
from curbnote.sync.registry import DEFINITIONS
from curbnote.sync.schemas import PushItem
from curbnote.users.models import User

RecordKey = tuple[str, UUID]


@dataclass
class RecordState:
    """A row of `records`, without the ORM's cost per object."""

    id: UUID
    entity: str
    scope_id: UUID
    root_id: UUID
    owner_id: UUID | None
    payload: Payload
    is_deleted: bool = False
    version: int = 0
    edit_version: int = 0
    editor_id: UUID | None = None

    @property
    def key(self) -> RecordKey:
        return self.entity, self.id


SELECT_RECORDS = select(*(getattr(Record, column.name) for column in fields(RecordState))).where(
    Record.id == ANY_ID
)


@dataclass
class Batch:
    session: Session
    caller: User
    # The caller, unless an admin is accepting a former member's items.
    author: User
    writable_scope_ids: list[UUID]
    locked_scopes: dict[UUID, Scope]
    records: dict[RecordKey, RecordState]
    now: str
    accepts_recovery: bool = False
    created: dict[RecordKey, RecordState] = field(default_factory=dict)
    updated: dict[RecordKey, RecordState] = field(default_factory=dict)
    # Replaced edits and conflict addenda.
    generated: list[RecordState] = field(default_factory=list)
    evicted: list[RecordKey] = field(default_factory=list)
    shared_patient_ids: list[UUID] = field(default_factory=list)
    events: list[Event] = field(default_factory=list)
    # The counters of `locked_scopes`, which `write_batch` copies back to the slower ORM objects.
    counters: dict[UUID, int] = field(init=False)

    def __post_init__(self) -> None:
        self.counters = {key: scope.version for key, scope in self.locked_scopes.items()}

    def prepare_write(
        self, definition: EntityDefinition, stored_payload: Payload | None, payload: Payload
    ) -> None:
        if definition.prepare_write:
            write = PushedWrite(self.session, self.author, stored_payload, payload, self.now)
            definition.prepare_write(write)

    def assign_version(self, record: RecordState) -> None:
        record.version = self.counters[record.scope_id] = self.counters[record.scope_id] + 1

    def create(self, record: RecordState) -> None:
        if record.key in self.records:
            self.evicted.append(record.key)
        self.assign_version(record)
        self.records[record.key] = self.created[record.key] = record

    def update(self, record: RecordState) -> None:
        self.assign_version(record)
        if record.key not in self.created:
            self.updated[record.key] = record

    def generate(self, record: RecordState) -> None:
        self.assign_version(record)
        record.edit_version = record.version
        self.generated.append(record)

    def audit(self, action: AuditAction, record: RecordState) -> None:
        org_id = None if record.scope_id == self.author.id else record.scope_id
        self.events.append(Event(org_id, action, record.entity, record.id))

    def share_patient(self, patient_id: UUID, org_id: UUID) -> None:
        """Move a private patient and its loaded descendants. `write_batch` moves the others."""
        user_id = self.author.id
        # A record's version must never decrease.
        self.counters[org_id] = max(self.counters[org_id], self.counters[user_id])
        self.shared_patient_ids.append(patient_id)
        for record in self.records.values():
            is_in_chart = record.entity == "patient" or DEFINITIONS[record.entity].parent
            if is_in_chart and record.root_id == patient_id and record.scope_id == user_id:
                record.scope_id = org_id
                self.update(record)


def is_concurrent(item: PushItem, stored: RecordState) -> bool:
    """Whether `stored` has an edit that the author of `item` had not seen."""
    return item.base_version is not None and item.base_version < stored.edit_version


def read_id(payload: Payload | None, field_name: str) -> UUID | None:
    """Read an id from a payload that has not been validated."""
    if payload and isinstance(value := payload.get(field_name), str):
        with suppress(ValueError):
            return UUID(value)
    return None


def list_referenced_ids(item: PushItem) -> Iterable[UUID | None]:
    yield item.record_id
    if (definition := DEFINITIONS.get(item.entity)) and definition.parent:
        yield read_id(item.payload, definition.parent.field)
    elif item.entity == "trip":
        yield read_id(item.payload, "visitId")


def load_records(session: Session, items: Sequence[PushItem]) -> dict[RecordKey, RecordState]:
    ids = {record_id for item in items for record_id in list_referenced_ids(item) if record_id}
    rows = session.connection().execute(SELECT_RECORDS, {"ids": format_id_array(ids)}).all()
    records = (RecordState(*row) for row in rows)
    return {record.key: record for record in records}


def list_displaced_colleagues(
    session: Session, caller: User, items: Sequence[PushItem], records: dict[RecordKey, RecordState]
) -> Sequence[UUID]:
    """The colleagues whose edits `items` may replace, and whose scopes would keep those edits."""
    editor_ids = {
        stored.editor_id or stored.owner_id
        for item in items
        if (stored := records.get((item.entity, item.record_id))) and is_concurrent(item, stored)
    } - {caller.id, None}
    if not editor_ids or caller.org_id is None:
        return []
    query = select(User.id).where(User.id.in_(editor_ids), User.org_id == caller.org_id)
    return session.scalars(query).all()


def open_batch(session: Session, caller: User, items: Sequence[PushItem]) -> Batch:
    """Lock every scope that `items` can change, and load their records.

    Which scopes those are is known only under the locks. Adding a lock later could deadlock, so
    a rollback to a savepoint releases them all, and the larger set is locked in id order.
    """
    session.flush()
    scope_ids = set(list_scope_ids(caller))
    while True:
        savepoint = session.connection().begin_nested()
        scopes = lock_scopes(session, scope_ids)
        session.refresh(caller)
        records = load_records(session, items)
        writable_ids = list_scope_ids(caller)
        required_ids = {*writable_ids, *list_displaced_colleagues(session, caller, items, records)}
        if required_ids <= scope_ids:
            savepoint.commit()
            locked = {key: scope for key, scope in scopes.items() if key in required_ids}
            now = clock.format_instant(clock.get_current_time())
            return Batch(session, caller, caller, writable_ids, locked, records, now)
        savepoint.rollback()
        scope_ids |= required_ids
