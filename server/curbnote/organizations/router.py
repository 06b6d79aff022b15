from fastapi import APIRouter

from curbnote.auth.dependencies import CurrentUser
from curbnote.database import DatabaseSession
from curbnote.organizations import service
from curbnote.organizations.entities import OrganizationRecord
from curbnote.organizations.schemas import OrganizationCreate

router = APIRouter(tags=["organizations"])


@router.post("/organizations")
def create_organization(
    body: OrganizationCreate, session: DatabaseSession, user: CurrentUser
) -> OrganizationRecord:
    return service.create_organization(session, user, name=body.name, kind=body.kind)
