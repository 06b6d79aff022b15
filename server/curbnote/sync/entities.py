from uuid import UUID

from curbnote.sync.definition import Entity, EntityDefinition, RecordPayload
from curbnote.sync.models import Payload


class ReplacedEdit(RecordPayload):
    """An edit that lost to a concurrent one, kept in its author's scope."""

    entity: Entity
    record_id: UUID
    # The scope of the edited record. A user who loses access to it loses this copy too.
    scope_id: UUID
    payload: Payload


REPLACED_EDIT = EntityDefinition("replacedEdit", ReplacedEdit, is_pushable=False, is_deletable=True)
