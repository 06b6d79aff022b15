"""What a feature declares to have an entity synchronized."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Literal, NamedTuple
from uuid import UUID

from sqlalchemy.orm import Session

from curbnote.schemas import ApiModel, Instant
from curbnote.sync.models import Payload
from curbnote.users.models import User

Entity = Literal[
    "organization",
    "member",
    "patient",
    "appointment",
    "visit",
    "note",
    "addendum",
    "document",
    "trip",
    "mileageRate",
    "thread",
    "message",
    "threadRead",
    "replacedEdit",
]


class RecordPayload(ApiModel):
    id: UUID
    updated_at: Instant


class PushedWrite(NamedTuple):
    """A validated write that is about to be stored. Payload keys are camelCase.

    Earlier items of the same push are not yet visible to queries on `session`.
    """

    session: Session
    user: User
    stored_payload: Payload | None
    payload: Payload
    # The time of the push, formatted as a payload's instants are.
    now: str


@dataclass(frozen=True)
class ParentLink:
    entity: Entity
    field: str


@dataclass(frozen=True)
class EntityDefinition:
    """Field names are camelCase. A child takes its parent's scope; a record with `org_field`
    takes that organization's; any other takes its owner's."""

    name: Entity
    schema: type[RecordPayload]
    # Whether push accepts an upsert. `is_deletable` decides for a delete.
    is_pushable: bool = True
    parent: ParentLink | None = None
    org_field: str | None = None
    # Set to the creator's id, and never changed.
    owner_field: str | None = None
    is_owner_only: bool = False
    is_deletable: bool = False
    # Ignored in a pushed payload.
    server_fields: frozenset[str] = frozenset()
    # May change `write.payload`, or raise ApiError to reject the item.
    prepare_write: Callable[[PushedWrite], None] | None = None
    # Receives the stored payload when push deletes a record or an admin discards a held one.
    on_delete: Callable[[Session, Payload], None] | None = None
