from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from curbnote.organizations.entities import OrganizationKind
from curbnote.schemas import ApiModel, Instant, Text
from curbnote.sync.models import Payload

MemberRole = Literal["admin", "member"]


class OrganizationCreate(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    name: Text = Field(min_length=1, max_length=100)
    kind: OrganizationKind


class OrganizationUpdate(ApiModel):
    """An omitted or null field keeps its value."""

    model_config = ConfigDict(str_strip_whitespace=True)

    name: Text | None = Field(default=None, min_length=1, max_length=100)
    kind: OrganizationKind | None = None
    billing_default: bool | None = None


class MemberUpdate(ApiModel):
    role: MemberRole


class QuarantineEntry(ApiModel):
    id: UUID
    entity: str
    author_name: str
    patient_name: str | None
    payload: Payload
    created_at: Instant


class QuarantineList(ApiModel):
    """The oldest entries. Later ones appear as these are reviewed."""

    entries: list[QuarantineEntry]
    total_count: int
