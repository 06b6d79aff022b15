from uuid import UUID

import orjson
from pydantic import ValidationError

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
    merged = stored | {"updatedAt": latest_stamp}
    if item.op == "upsert":
        merged |= {key: pushed[key] for key in pushed.keys() - definition.server_fields}
    merged |= {"id": item.record_id, "updatedAt": pushed.get("updatedAt") or latest_stamp}
    if definition.owner_field:
        merged[definition.owner_field] = stored.get(definition.owner_field, owner_id)
    # A shared record stays shared when a phone that has not seen the sharing edits it.
    if definition.org_field and not merged.get(definition.org_field):
        merged[definition.org_field] = stored.get(definition.org_field)
    payload = validate_payload(definition.schema, merged)
    if len(orjson.dumps(payload)) > MAX_RECORD_BYTES:
        raise PayloadTooLargeError("payload_too_large", f"record exceeds {MAX_RECORD_BYTES} bytes")
    payload["updatedAt"] = min(payload["updatedAt"], latest_stamp)
    return payload


def has_same_content(first: Payload, second: Payload) -> bool:
    return first | {"updatedAt": None} == second | {"updatedAt": None}


def is_signed(payload: Payload) -> bool:
    return payload.get("status") == "signed"
