"""The rules that decide what one pushed item does to its record."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from curbnote.errors import ApiError, ConflictError
from curbnote.sync import access
from curbnote.sync.batch import Batch, RecordState, is_concurrent, read_id
from curbnote.sync.conflicts import UNTRACKED_ENTITIES, keep_lost_edit
from curbnote.sync.definition import EntityDefinition
from curbnote.sync.models import Payload, Record
from curbnote.sync.payloads import has_same_content, is_signed, merge_payload
from curbnote.sync.registry import DEFINITIONS
from curbnote.sync.schemas import PushItem, PushResult


class FullPayloadRequiredError(ApiError):
    status_code = 412

    def __init__(self) -> None:
        super().__init__("full_payload_required", "record differs from baseVersion")


def apply_item(batch: Batch, item: PushItem) -> PushResult:
    """Raises ApiError, with the batch unchanged, if the item is refused."""
    definition = access.get_definition(item)
    stored = access.find_stored_record(batch, definition, item)
    if item.is_partial and (stored is None or stored.is_deleted or is_concurrent(item, stored)):
        raise FullPayloadRequiredError
    if stored:
        return change_record(batch, definition, item, stored)
    if item.op == "delete":
        return PushResult(id=item.id, status=200)
    return create_record(batch, definition, item)


def create_record(batch: Batch, definition: EntityDefinition, item: PushItem) -> PushResult:
    owner_id = choose_owner(batch, definition, item)
    payload = merge_payload(definition, item, None, owner_id=owner_id, now=batch.now)
    parent = access.get_parent(batch, definition, payload)
    org_id = access.get_org_id(batch, definition, payload)
    batch.prepare_write(definition, None, payload)
    if parent and parent.is_deleted:
        # A note written on one phone outweighs the deletion of its visit on another.
        parent.is_deleted = False
        batch.update(parent)
    record = RecordState(
        id=item.record_id,
        entity=item.entity,
        scope_id=parent.scope_id if parent else org_id or batch.author.id,
        root_id=parent.root_id if parent else item.record_id,
        owner_id=owner_id,
        payload=payload,
    )
    batch.create(record)
    return finish_edit(batch, item, record)


def choose_owner(batch: Batch, definition: EntityDefinition, item: PushItem) -> UUID:
    """A colleague's patient, appointment or document keeps its owner when a phone recovers it."""
    is_shareable = (definition.parent or definition.org_field) and not definition.is_owner_only
    if is_recovery(batch, item) and is_shareable and definition.owner_field:
        return read_id(item.payload, definition.owner_field) or batch.author.id
    return batch.author.id


def change_record(
    batch: Batch, definition: EntityDefinition, item: PushItem, stored: RecordState
) -> PushResult:
    is_delete = item.op == "delete"
    previous = stored.payload
    if stored.is_deleted:
        previous = {key: previous[key] for key in previous.keys() - definition.server_fields}
    payload = merge_payload(definition, item, previous, owner_id=stored.owner_id, now=batch.now)
    access.check_parent_unchanged(definition, payload, stored)
    org_id = access.get_org_id(batch, definition, payload)
    if is_repetition(item, stored, payload):
        return build_result(item, stored)
    # Between two states from before a restore, the older one was already superseded.
    keeps_loser = not (is_recovery(batch, item) and stored.editor_id is None)

    conflict = find_conflict(batch, item, stored)
    if conflict or loses_by_time(item, stored, payload):
        if keeps_loser and not is_delete:
            keep_lost_edit(
                batch, item_id=item.id, winner=stored, payload=payload, author_id=batch.author.id
            )
        return build_lost_result(item, stored, conflict)

    payload["updatedAt"] = max(payload["updatedAt"], stored.payload["updatedAt"])
    if not is_delete:
        batch.prepare_write(definition, stored.payload, payload)
    if definition.on_delete and is_delete:
        definition.on_delete(batch.session, stored.payload)
    displaced = replace(stored) if is_concurrent(item, stored) and not stored.is_deleted else None
    if org_id and org_id != stored.scope_id:
        batch.share_patient(stored.id, org_id)
    stored.payload, stored.is_deleted = payload, is_delete
    batch.update(stored)
    if displaced and keeps_loser:
        author_id = displaced.editor_id or displaced.owner_id
        keep_lost_edit(
            batch, item_id=item.id, winner=stored, payload=displaced.payload, author_id=author_id
        )
    return finish_edit(batch, item, stored)


def is_recovery(batch: Batch, item: PushItem) -> bool:
    return bool(item.is_recovery) and batch.accepts_recovery


def is_repetition(item: PushItem, stored: RecordState, payload: Payload) -> bool:
    if item.op == "delete" or stored.is_deleted:
        return item.op == "delete" and stored.is_deleted
    is_newer = payload["updatedAt"] > stored.payload["updatedAt"]
    return (not is_newer or is_signed(payload)) and has_same_content(payload, stored.payload)


def find_conflict(batch: Batch, item: PushItem, stored: RecordState) -> ConflictError | None:
    """The reason that `item` loses whatever its `updatedAt`."""
    if is_signed(stored.payload):
        return ConflictError("record_signed", f"recordId={stored.id} is signed")
    if item.op == "delete" and has_children(batch, stored):
        return ConflictError("has_children", f"recordId={stored.id} has child records")
    return None


def loses_by_time(item: PushItem, stored: RecordState, payload: Payload) -> bool:
    """The last `updatedAt` wins, except that a signature beats every draft."""
    if is_signed(payload):
        return False
    if item.is_recovery:
        return bool(payload["updatedAt"] <= stored.payload["updatedAt"])
    return bool(payload["updatedAt"] < stored.payload["updatedAt"])


def has_children(batch: Batch, parent: RecordState) -> bool:
    for definition in DEFINITIONS.values():
        if (link := definition.parent) and link.entity == parent.entity:
            query = select(Record.id).where(
                Record.root_id == parent.root_id,
                Record.entity == definition.name,
                Record.payload[link.field].astext == str(parent.id),
                ~Record.is_deleted,
            )
            unwritten = (
                row.payload for row in batch.created.values() if row.entity == definition.name
            )
            if any(child[link.field] == str(parent.id) for child in unwritten):
                return True
            if batch.session.scalar(query.limit(1)):
                return True
    return False


def finish_edit(batch: Batch, item: PushItem, record: RecordState) -> PushResult:
    record.edit_version = record.version
    record.editor_id = None if is_recovery(batch, item) else batch.author.id
    if record.entity not in UNTRACKED_ENTITIES:
        if record.is_deleted or record.payload.get("deletedAt"):
            batch.audit("record_deleted", record)
        else:
            batch.audit("record_signed" if is_signed(record.payload) else "record_written", record)
    return build_result(item, record)


def build_result(item: PushItem, record: RecordState) -> PushResult:
    return PushResult(id=item.id, status=200, version=record.version, scope_id=record.scope_id)


def build_lost_result(
    item: PushItem, winner: RecordState, conflict: ConflictError | None
) -> PushResult:
    return PushResult(
        id=item.id,
        status=conflict.status_code if conflict else 200,
        version=winner.version,
        scope_id=winner.scope_id,
        payload=None if winner.is_deleted else winner.payload,
        deleted_at=winner.payload["updatedAt"] if winner.is_deleted else None,
        error=conflict.body if conflict else None,
    )
