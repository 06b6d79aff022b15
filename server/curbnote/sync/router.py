from fastapi import APIRouter, Response

from curbnote.auth.dependencies import CurrentUser
from curbnote.database import DatabaseSession
from curbnote.sync.pull import pull_changes
from curbnote.sync.push import push_items
from curbnote.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(tags=["sync"])


@router.post("/sync/push", response_model=PushResponse)
def push_outbox(body: PushRequest, session: DatabaseSession, user: CurrentUser) -> Response:
    return Response(push_items(session, user, body), media_type="application/json")


@router.get("/sync/pull", response_model=PullResponse)
def pull_records(session: DatabaseSession, user: CurrentUser, since: str = "") -> Response:
    return Response(pull_changes(session, user, since), media_type="application/json")
