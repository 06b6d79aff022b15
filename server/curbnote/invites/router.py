from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse

from curbnote.auth.dependencies import CurrentUser, OrgAdmin
from curbnote.database import DatabaseSession, run_after_commit
from curbnote.invites import service
from curbnote.invites.page import build_invite_page
from curbnote.invites.schemas import InviteAccept, InviteCreate, InviteDetails, InviteList
from curbnote.invites.tasks import send_invite_mail
from curbnote.rate_limits.service import enforce_rate_limit
from curbnote.users.schemas import UserProfile

CREATE_LIMIT = 200
CREATE_WINDOW = timedelta(hours=1)
ACCEPT_LIMIT = 10
ACCEPT_WINDOW = timedelta(minutes=15)

router = APIRouter(tags=["invites"])


@router.get("/invite", response_class=HTMLResponse)
def get_invite_page() -> HTMLResponse:
    return build_invite_page()


@router.get("/invites")
def list_invites(session: DatabaseSession, admin: OrgAdmin) -> InviteList:
    invites = service.list_pending_invites(session, admin)
    return InviteList(invites=[InviteDetails.model_validate(invite) for invite in invites])


@router.post("/invites")
def create_invite(body: InviteCreate, session: DatabaseSession, admin: OrgAdmin) -> InviteDetails:
    enforce_rate_limit(f"invite-create:{admin.id}", limit=CREATE_LIMIT, window=CREATE_WINDOW)
    invite = service.create_invite(session, admin, email=body.email)
    run_after_commit(session, lambda: send_invite_mail.delay(str(invite.id)))
    return InviteDetails.model_validate(invite)


@router.post("/invites/accept")
def accept_invite(body: InviteAccept, session: DatabaseSession, user: CurrentUser) -> UserProfile:
    enforce_rate_limit(f"invite-accept:{user.id}", limit=ACCEPT_LIMIT, window=ACCEPT_WINDOW)
    service.accept_invite(session, user, code=body.code)
    return UserProfile.model_validate(user)


@router.post("/invites/{inviteId}/revoke", status_code=204)
def revoke_invite(
    invite_id: Annotated[UUID, Path(alias="inviteId")], session: DatabaseSession, admin: OrgAdmin
) -> None:
    service.revoke_invite(session, admin, invite_id=invite_id)
