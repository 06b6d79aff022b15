from typing import Any, Literal
from uuid import UUID

from pydantic import Field, create_model

from curbnote.schemas import ApiModel, ErrorResponse, Text
from curbnote.sync.definition import Entity
from curbnote.sync.models import Payload
from curbnote.sync.registry import DEFINITIONS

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
    base_version: int | None = None


class PushRequest(ApiModel):
    items: list[PushItem] = Field(max_length=500)


class PushResult(ApiModel):
    id: UUID
    status: int
    version: int | None = None
    payload: Payload | None = None
    error: ErrorResponse | None = None


class PushResponse(ApiModel):
    results: list[PushResult]


class Change(ApiModel):
    entity: Entity
    record_id: UUID
    op: Operation
    version: int
    payload: Payload | None


class PullResponse(ApiModel):
    changes: list[Change]
    cursor: str
    has_more: bool
