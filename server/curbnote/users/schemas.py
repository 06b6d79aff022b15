from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from curbnote.schemas import ApiModel, Instant, Text

Discipline = Literal["PT", "OT", "SLP", "RN", "SW", "other"]
Role = Literal["admin", "member", "solo"]
Theme = Literal["system", "light", "dark"]
Units = Literal["mi", "km"]


class UserProfile(ApiModel):
    id: UUID
    email: str
    display_name: str
    credentials: str
    discipline: Discipline
    org_id: UUID | None
    role: Role
    billing_enabled: bool
    theme: Theme
    units: Units
    is_first_drive_commute: bool
    has_password: bool
    is_onboarded: bool
    created_at: Instant


class UserUpdate(ApiModel):
    """An omitted or null field keeps its value."""

    model_config = ConfigDict(str_strip_whitespace=True)

    display_name: Text | None = Field(default=None, min_length=1, max_length=100)
    credentials: Text | None = Field(default=None, max_length=40)
    discipline: Discipline | None = None
    billing_enabled: bool | None = None
    theme: Theme | None = None
    units: Units | None = None
    is_first_drive_commute: bool | None = None
    is_onboarded: bool | None = None
