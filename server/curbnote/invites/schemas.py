from typing import Literal
from uuid import UUID

from pydantic import Field, computed_field

from curbnote.invites.settings import get_invite_settings
from curbnote.schemas import ApiModel, Email, Instant, Text


class InviteCreate(ApiModel):
    email: Email


class InviteAccept(ApiModel):
    code: Text = Field(max_length=64)


class InviteDetails(ApiModel):
    id: UUID
    org_id: UUID
    email: str
    code: str
    status: Literal["pending", "accepted", "revoked", "expired"]
    expires_at: Instant

    @computed_field  # type: ignore[prop-decorator]
    @property
    def link(self) -> str:
        """The code is the fragment, which browsers do not send, so no access log has it."""
        return f"{str(get_invite_settings().public_url).rstrip('/')}/invite#{self.code}"


class InviteList(ApiModel):
    invites: list[InviteDetails]
