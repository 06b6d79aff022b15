from typing import Literal

from pydantic import ConfigDict, Field

from curbnote.organizations.entities import OrganizationKind
from curbnote.schemas import ApiModel, Text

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
