from uuid import UUID

from curbnote.sync.definition import Entity, EntityDefinition, RecordPayload
from curbnote.sync.models import Payload


class ReplacedEdit(RecordPayload):
    """An edit that lost to a concurrent one, kept in its author's scope."""

    entity: Entity
    record_id: UUID
    payload: Payload


REPLACED_EDIT = EntityDefinition("replacedEdit", ReplacedEdit, is_pushable=False)
