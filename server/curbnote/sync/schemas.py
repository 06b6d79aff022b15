from typing import Any, Literal
from uuid import UUID

from pydantic import Field, create_model

from curbnote.schemas import ApiModel, ErrorResponse, Text
from curbnote.sync.definition import Entity
from curbnote.sync.models import Payload
from curbnote.sync.registry import DEFINITIONS

MAX_PUSH_ITEM_COUNT = 500
MAX_VERSION = 2**53

Operation = Literal["upsert", "delete"]

_payload_fields: dict[str, Any] = {
    name: (definition.schema, ...) for name, definition in DEFINITIONS.items()
}
# Never sent: publishes each entity's payload schema in the OpenAPI document.
EntityPayloads = create_model("EntityPayloads", __base__=ApiModel, **_payload_fields)


class PushItem(ApiModel):
    id: UUID
    entity: Text = Field(max_length=40)
    record_id: UUID
    op: Operation
    payload: Payload | None = None
    base_version: int | None = Field(
        default=None, ge=0, le=MAX_VERSION, description="The edited version; 0 for a new record."
    )
    is_partial: bool | None = Field(
        default=None,
        description="The payload holds only the fields changed since baseVersion. If the record "
        "has been edited since, the result is 412 and the client sends the whole payload.",
    )
    is_recovery: bool | None = Field(
        default=None, description="A copy of a record acknowledged in an earlier epoch."
    )
    org_id: UUID | None = Field(
        default=None, description="The revoked organization that the record belongs to."
    )


class PushRequest(ApiModel):
    items: list[PushItem] = Field(max_length=MAX_PUSH_ITEM_COUNT)
    epoch: UUID | None = Field(default=None, description="The epoch of the base versions.")


class PushResult(ApiModel):
    """An item that lost has the current `payload`, or `deletedAt` if the record is deleted."""

    id: UUID
    status: int
    version: int | None = None
    scope_id: UUID | None = None
    payload: Payload | None = None
    deleted_at: str | None = None
    error: ErrorResponse | None = None


class PushResponse(ApiModel):
    results: list[PushResult]


class Change(ApiModel):
    entity: Entity
    record_id: UUID
    op: Operation
    version: int
    scope_id: UUID
    payload: Payload | None
    deleted_at: str | None


class PullResponse(ApiModel):
    changes: list[Change]
    cursor: str
    has_more: bool
    epoch: UUID
    revoked_scopes: list[UUID]
    remaining_count: int = Field(description="An upper bound on the changes after this page.")
