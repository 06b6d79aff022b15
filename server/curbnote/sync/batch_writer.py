"""Writes a batch with a fixed number of statements."""

from collections.abc import Iterable

import orjson
from sqlalchemy import TextClause, delete, func, select, text, tuple_, update

from curbnote.audit.events import record_events
from curbnote.errors import ConflictError
from curbnote.sync.batch import Batch, RecordState
from curbnote.sync.models import Record
from curbnote.sync.records import mark_scopes_changed
from curbnote.sync.registry import DEFINITIONS

CHILD_ENTITIES = [name for name, definition in DEFINITIONS.items() if definition.parent]

INSERT_RECORDS = text("""
    INSERT INTO records SELECT * FROM jsonb_populate_recordset(NULL::records, CAST(:rows AS jsonb))
    ON CONFLICT DO NOTHING
""")
UPDATE_RECORDS = text("""
    UPDATE records
    SET scope_id = new.scope_id, version = new.version, edit_version = new.edit_version,
        editor_id = new.editor_id, is_deleted = new.is_deleted, payload = new.payload
    FROM jsonb_populate_recordset(NULL::records, CAST(:rows AS jsonb)) AS new
    WHERE records.id = new.id AND records.entity = new.entity
""")


def write_batch(batch: Batch) -> None:
    session = batch.session
    for scope_id, counter in batch.counters.items():
        batch.locked_scopes[scope_id].version = counter
    if batch.evicted:
        session.execute(delete(Record).where(tuple_(Record.entity, Record.id).in_(batch.evicted)))
    if write_rows(batch, INSERT_RECORDS, batch.created.values()) != len(batch.created):
        raise ConflictError("concurrent_creation", "a recordId was taken during the push; retry")
    write_rows(batch, UPDATE_RECORDS, batch.updated.values())
    # Their ids derive from item ids, so an existing row is from an earlier run of the same item.
    write_rows(batch, INSERT_RECORDS, batch.generated)
    if batch.shared_patient_ids and batch.author.org_id:
        move_descendants(batch)
    written = (*batch.created.values(), *batch.updated.values(), *batch.generated)
    mark_scopes_changed(session, {record.scope_id for record in written})
    record_events(session, batch.author.id, batch.events)
    session.flush()


def write_rows(batch: Batch, statement: TextClause, records: Iterable[RecordState]) -> int:
    rows = list(records)
    if not rows:
        return 0
    parameters = {"rows": orjson.dumps(rows).decode()}
    return batch.session.connection().execute(statement, parameters).rowcount


def move_descendants(batch: Batch) -> None:
    """Re-version the records under newly shared patients in the organization's scope."""
    assert batch.author.org_id is not None
    target = batch.locked_scopes[batch.author.org_id]
    moved = (
        select(Record.id, Record.entity, func.row_number().over(order_by=Record.version).label("n"))
        .where(Record.root_id.in_(batch.shared_patient_ids), Record.scope_id == batch.author.id)
        .where(Record.entity.in_(CHILD_ENTITIES))
        .subquery()
    )
    result = batch.session.connection().execute(
        update(Record)
        .where(Record.id == moved.c.id, Record.entity == moved.c.entity)
        .values(scope_id=target.id, version=target.version + moved.c.n)
    )
    target.version += result.rowcount
