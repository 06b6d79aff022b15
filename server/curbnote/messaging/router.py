from fastapi import APIRouter

from curbnote.auth.dependencies import CurrentUser
from curbnote.database import DatabaseSession
from curbnote.messaging import service
from curbnote.messaging.schemas import ThreadCreate, VersionedThread

router = APIRouter(tags=["messaging"])


@router.post("/threads")
def create_thread(
    body: ThreadCreate, session: DatabaseSession, user: CurrentUser
) -> VersionedThread:
    return service.create_thread(session, user, body)
