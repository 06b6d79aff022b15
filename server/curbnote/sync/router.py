from fastapi import APIRouter, Response

from curbnote.auth.dependencies import BearerCredentials, CurrentUser, require_token
from curbnote.database import DatabaseSession
from curbnote.sync.pull_pool import serve_pull
from curbnote.sync.push import push_items
from curbnote.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(tags=["sync"])


@router.post("/sync/push", response_model=PushResponse)
def push_outbox(body: PushRequest, session: DatabaseSession, user: CurrentUser) -> Response:
    return Response(push_items(session, user, body), media_type="application/json")


@router.get("/sync/pull", response_model=PullResponse)
async def pull_records(credentials: BearerCredentials, since: str = "") -> Response:
    page = await serve_pull(require_token(credentials), since)
    return Response(page, media_type="application/json")
