from uuid import UUID

from pydantic import ValidationError
from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.errors import ApiError, ForbiddenError, InvalidInputError, build_validation_error
from curbnote.sync.definition import EntityDefinition, PushedWrite
from curbnote.sync.models import Payload, Record
from curbnote.sync.records import get_record_in_scope, list_scope_ids, lock_scopes, save_records
from curbnote.sync.registry import DEFINITIONS
from curbnote.sync.schemas import PushItem, PushResult
from curbnote.users.models import User


def push_items(session: Session, user: User, items: list[PushItem]) -> list[PushResult]:
    lock_scopes(session, list_scope_ids(user))
    results = []
    for item in items:
        try:
            results.append(apply_item(session, user, item))
        except ApiError as error:
            results.append(PushResult(id=item.id, status=error.status_code, error=error.body))
    return results


def apply_item(session: Session, user: User, item: PushItem) -> PushResult:
    definition = DEFINITIONS.get(item.entity)
    if definition is None or not definition.is_pushable:
        raise InvalidInputError("entity_not_pushable", "entity is not accepted by push")
    stored = session.get(Record, (item.record_id, item.entity))
    if stored and (
        stored.scope_id not in list_scope_ids(user)
        or (definition.is_owner_only and stored.owner_id != user.id)
    ):
        raise ForbiddenError("record_forbidden", f"recordId={item.record_id} is not writable")
    if item.op == "delete":
        if not definition.is_deletable:
            raise ForbiddenError("delete_forbidden", f"entity={item.entity} is not deletable")
        if stored:
            stored.is_deleted = True
            save_records(session, [stored])
        return PushResult(id=item.id, status=200, version=stored.version if stored else None)

    payload = merge_payload(definition, user, item, stored)
    if stored and payload["updatedAt"] < stored.payload["updatedAt"]:
        return PushResult(id=item.id, status=200, version=stored.version, payload=stored.payload)
    scope_id, root_id = resolve_scope(session, definition, user, payload)
    if definition.prepare_write:
        stored_payload = stored.payload if stored else None
        definition.prepare_write(PushedWrite(session, user, stored_payload, payload))
    record = stored or Record(id=item.record_id, entity=item.entity, owner_id=user.id)
    record.scope_id, record.root_id, record.payload = scope_id, root_id, payload
    record.is_deleted = False
    save_records(session, [record])
    return PushResult(id=item.id, status=200, version=record.version)


def merge_payload(
    definition: EntityDefinition, user: User, item: PushItem, stored: Record | None
) -> Payload:
    now = clock.format_instant(clock.get_current_time())
    pushed = {
        key: value
        for key, value in (item.payload or {}).items()
        if key not in definition.server_fields
    }
    merged = {**(stored.payload if stored else {}), "updatedAt": now, **pushed}
    merged["id"] = item.record_id
    if definition.owner_field:
        merged[definition.owner_field] = stored.owner_id if stored else user.id
    try:
        payload = definition.schema.model_validate(merged, by_name=False).model_dump(mode="json")
    except ValidationError as error:
        raise build_validation_error(error.errors()) from None
    payload["updatedAt"] = min(payload["updatedAt"], now)
    return payload


def resolve_scope(
    session: Session, definition: EntityDefinition, user: User, payload: Payload
) -> tuple[UUID, UUID]:
    """Return the record's scope id and root id."""
    if link := definition.parent:
        parent = get_record_in_scope(session, user, link.entity, UUID(payload[link.field]))
        return parent.scope_id, parent.root_id
    if definition.org_field and (org_id := payload[definition.org_field]):
        if UUID(org_id) != user.org_id:
            raise ForbiddenError("organization_forbidden", f"orgId={org_id} is not the caller's")
        return UUID(org_id), UUID(payload["id"])
    return user.id, UUID(payload["id"])
