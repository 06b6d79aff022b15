from functools import cache
from typing import Any
from uuid import UUID

import orjson
from pydantic import TypeAdapter, ValidationError, with_config
from typing_extensions import TypedDict

from curbnote.errors import PayloadTooLargeError, build_validation_error
from curbnote.sync.definition import EntityDefinition, RecordPayload
from curbnote.sync.models import Payload
from curbnote.sync.schemas import PushItem

# Android can store a SQLite row above 2 MB, but cannot read it back.
MAX_RECORD_BYTES = 1_500_000


def validate_payload(schema: type[RecordPayload], payload: Payload) -> Payload:
    try:
        return schema.model_validate(payload, by_name=False).model_dump(mode="json")
    except ValidationError as error:
        raise build_validation_error(error.errors()) from None


@cache
def build_fields_adapter(schema: type[RecordPayload]) -> TypeAdapter[Payload] | None:
    """Validates any subset of the fields. None if `schema` has a rule that spans fields."""
    if schema.__pydantic_decorators__.model_validators:
        return None
    annotations = {
        field.alias or name: field.rebuild_annotation()
        for name, field in schema.model_fields.items()
    }
    # mypy accepts only literal arguments in a direct call.
    create_type: Any = TypedDict
    fields_type = create_type(schema.__name__, annotations, total=False)
    return TypeAdapter(with_config(allow_inf_nan=False)(fields_type))


def validate_changes(schema: type[RecordPayload], stored: Payload, changes: Payload) -> Payload:
    """Lay `changes` over a valid payload, without validating a long note's other fields again."""
    adapter = build_fields_adapter(schema)
    if adapter is None:
        return validate_payload(schema, stored | changes)
    try:
        values = adapter.validate_python(changes, by_name=False)
    except ValidationError as error:
        raise build_validation_error(error.errors()) from None
    valid_changes: Payload = adapter.dump_python(values, mode="json")
    return stored | valid_changes


def merge_payload(
    definition: EntityDefinition,
    item: PushItem,
    stored_payload: Payload | None,
    *,
    owner_id: UUID | None,
    now: str,
) -> Payload:
    """Lay the pushed fields over the stored ones, validate, and clamp a future `updatedAt`."""
    stored = stored_payload or {}
    pushed = item.payload or {}
    # The stored stamp may come from a host whose clock is slightly ahead.
    latest_stamp = max(now, stored.get("updatedAt", now))
    changes: Payload = {}
    if item.op == "upsert":
        changes = {key: pushed[key] for key in pushed.keys() - definition.server_fields}
    changes["updatedAt"] = pushed.get("updatedAt") or latest_stamp
    # A shared record stays shared when a phone that has not seen the sharing edits it.
    if definition.org_field and not changes.get(definition.org_field):
        changes[definition.org_field] = stored.get(definition.org_field)
    changes["id"] = item.record_id
    if definition.owner_field:
        changes[definition.owner_field] = stored.get(definition.owner_field, owner_id)
    if item.is_partial:
        payload = validate_changes(definition.schema, stored, changes)
    else:
        payload = validate_payload(definition.schema, stored | changes)
    if len(orjson.dumps(payload)) > MAX_RECORD_BYTES:
        raise PayloadTooLargeError("payload_too_large", f"record exceeds {MAX_RECORD_BYTES} bytes")
    payload["updatedAt"] = min(payload["updatedAt"], latest_stamp)
    return payload


def has_same_content(first: Payload, second: Payload) -> bool:
    return first | {"updatedAt": None} == second | {"updatedAt": None}


def is_signed(payload: Payload) -> bool:
    return payload.get("status") == "signed"
