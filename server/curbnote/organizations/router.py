from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from curbnote.auth.dependencies import CurrentUser, OrgAdmin
from curbnote.database import DatabaseSession
from curbnote.organizations import review, service
from curbnote.organizations.entities import OrganizationRecord
from curbnote.organizations.schemas import (
    MemberUpdate,
    OrganizationCreate,
    OrganizationUpdate,
    QuarantineList,
)
from curbnote.sync import quarantine
from curbnote.users.schemas import UserProfile

UserId = Annotated[UUID, Path(alias="userId")]
ItemId = Annotated[UUID, Path(alias="itemId")]

router = APIRouter(tags=["organizations"])


@router.post("/organizations")
def create_organization(
    body: OrganizationCreate, session: DatabaseSession, user: CurrentUser
) -> OrganizationRecord:
    return service.create_organization(session, user, name=body.name, kind=body.kind)


@router.patch("/organizations/current")
def update_organization(
    body: OrganizationUpdate, session: DatabaseSession, admin: OrgAdmin
) -> OrganizationRecord:
    return service.update_organization(session, admin, body)


@router.post("/organizations/leave")
def leave_organization(session: DatabaseSession, user: CurrentUser) -> UserProfile:
    service.require_charts_stay_reachable(session, user)
    service.leave_organization(session, user)
    return UserProfile.model_validate(user)


@router.patch("/organizations/members/{userId}", status_code=204)
def change_member_role(
    user_id: UserId, body: MemberUpdate, session: DatabaseSession, admin: OrgAdmin
) -> None:
    service.change_role(session, admin, user_id=user_id, role=body.role)


@router.delete("/organizations/members/{userId}", status_code=204)
def remove_member(user_id: UserId, session: DatabaseSession, admin: OrgAdmin) -> None:
    service.remove_member(session, admin, user_id=user_id)


@router.get("/organizations/quarantine")
def list_quarantine(session: DatabaseSession, admin: OrgAdmin) -> QuarantineList:
    return review.list_entries(session, service.require_org_id(admin))


@router.post("/organizations/quarantine/{itemId}/accept", status_code=204)
def accept_quarantined_item(item_id: ItemId, session: DatabaseSession, admin: OrgAdmin) -> None:
    review.accept_item(session, admin, item_id)


@router.delete("/organizations/quarantine/{itemId}", status_code=204)
def discard_quarantined_item(item_id: ItemId, session: DatabaseSession, admin: OrgAdmin) -> None:
    review.require_no_held_children(session, quarantine.get_item(session, admin, item_id))
    quarantine.discard_item(session, admin, item_id)
