from typing import Literal

from curbnote.auth.schemas import Code
from curbnote.schemas import ApiModel

# What deleting the account does to the user's organization.
OrganizationOutcome = Literal["none", "kept", "deleted", "needs_admin"]


class DeletionPreview(ApiModel):
    organization_outcome: OrganizationOutcome


class DeletionRequest(ApiModel):
    code: Code


class ExportTicket(ApiModel):
    """A short-lived `token` for GET /me/export, which the phone opens in its browser."""

    token: str
