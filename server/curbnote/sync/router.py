from fastapi import APIRouter

from curbnote.auth.dependencies import CurrentUser
from curbnote.database import DatabaseSession
from curbnote.sync.pull import pull_changes
from curbnote.sync.push import push_items
from curbnote.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(tags=["sync"])


@router.post("/sync/push")
def push_outbox(body: PushRequest, session: DatabaseSession, user: CurrentUser) -> PushResponse:
    return PushResponse(results=push_items(session, user, body.items))


@router.get("/sync/pull")
def pull_records(session: DatabaseSession, user: CurrentUser, since: str = "") -> PullResponse:
    return pull_changes(session, user, since)
