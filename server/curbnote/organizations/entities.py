from typing import Literal
from uuid import UUID

from curbnote.schemas import Instant
from curbnote.sync.definition import EntityDefinition, RecordPayload
from curbnote.users.schemas import Discipline, Role

OrganizationKind = Literal["agency", "clinic", "staffing", "practice"]


class OrganizationRecord(RecordPayload):
    name: str
    kind: OrganizationKind
    owner_id: UUID
    billing_default: bool
    created_at: Instant


class Member(RecordPayload):
    """What colleagues see of a user. It outlives the membership, so past work keeps its name."""

    org_id: UUID
    user_id: UUID
    email: str
    display_name: str
    discipline: Discipline
    role: Role
    is_active: bool


ORGANIZATION = EntityDefinition("organization", OrganizationRecord, is_pushable=False)
MEMBER = EntityDefinition("member", Member, is_pushable=False)
