"""Which records the author of a batch may write, whatever ids a payload names."""

from uuid import UUID, uuid5

from curbnote.errors import ForbiddenError, InvalidInputError, NotFoundError
from curbnote.sync.batch import Batch, RecordState, read_id
from curbnote.sync.definition import EntityDefinition
from curbnote.sync.models import Payload
from curbnote.sync.registry import DEFINITIONS
from curbnote.sync.schemas import PushItem


def get_definition(item: PushItem) -> EntityDefinition:
    definition = DEFINITIONS.get(item.entity)
    if definition and item.op == "delete":
        if not definition.is_deletable:
            raise ForbiddenError("delete_forbidden", f"entity={item.entity} is not deletable")
    elif definition is None or not definition.is_pushable:
        raise InvalidInputError("entity_not_pushable", "entity is not accepted by push")
    return definition


def find_stored_record(
    batch: Batch, definition: EntityDefinition, item: PushItem
) -> RecordState | None:
    stored = batch.records.get((item.entity, item.record_id))
    if stored is None:
        return None
    is_owner = stored.owner_id == batch.author.id
    # Anyone can compute a derived id. Its rightful owner replaces a record that took it first.
    if not is_owner and item.record_id == derive_id(batch, item):
        return None
    if stored.scope_id not in batch.writable_scope_ids or (
        definition.is_owner_only and not is_owner
    ):
        raise ForbiddenError("record_forbidden", f"recordId={item.record_id} is not writable")
    return stored


def derive_id(batch: Batch, item: PushItem) -> UUID | None:
    """The id that the author's phones compute for this record, as in src/domain/ids.ts."""
    payload = item.payload or {}
    match item.entity:
        case "visit":
            key = read_id(payload, "appointmentId") or ""
        case "note" | "trip":
            visit_id = read_id(payload, "visitId")
            visit = batch.records.get(("visit", visit_id)) if visit_id else None
            key = visit.payload["appointmentId"] if visit else ""
        case "mileageRate":
            key = ascii(payload.get("effectiveDate") or f"{payload.get('year')}-01-01").strip("'")
        case "threadRead":
            key = read_id(payload, "threadId") or ""
        case _:
            return None
    return uuid5(batch.author.id, f"{item.entity}:{key}")


def get_parent(batch: Batch, definition: EntityDefinition, payload: Payload) -> RecordState | None:
    """Return the parent of a new record, or None if its entity has no parent."""
    link = definition.parent
    if link is None:
        return None
    parent = batch.records.get((link.entity, UUID(payload[link.field])))
    if parent is None or parent.scope_id not in batch.writable_scope_ids:
        raise NotFoundError("parent_not_found", f"{link.field}={payload[link.field]} not found")
    if (definition.name == "note" or parent.is_deleted) and parent.owner_id != batch.author.id:
        raise ForbiddenError("parent_forbidden", f"{link.field}={parent.id} is another user's")
    return parent


def check_parent_unchanged(
    definition: EntityDefinition, payload: Payload, stored: RecordState
) -> None:
    if (link := definition.parent) and payload[link.field] != stored.payload[link.field]:
        raise InvalidInputError("parent_immutable", f"{link.field} cannot change")


def get_org_id(batch: Batch, definition: EntityDefinition, payload: Payload) -> UUID | None:
    org_id = read_id(payload, definition.org_field) if definition.org_field else None
    if org_id and org_id != batch.author.org_id:
        raise ForbiddenError("organization_forbidden", f"orgId={org_id} is not the caller's")
    return org_id
