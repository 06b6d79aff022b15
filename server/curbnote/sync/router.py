from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Response

from curbnote.auth.dependencies import BearerCredentials, CurrentUser, get_current_user
from curbnote.database import DatabaseSession, open_read_session
from curbnote.sync.pull import pull_changes
from curbnote.sync.push import push_items
from curbnote.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(tags=["sync"])

# A write makes every colleague pull, and a restart makes every phone pull. Given a thread each,
# they would contend for the GIL and hold every connection. A pull takes no lock, so none is slow.
pull_limiter = CapacityLimiter(2)


@router.post("/sync/push", response_model=PushResponse)
def push_outbox(body: PushRequest, session: DatabaseSession, user: CurrentUser) -> Response:
    return Response(push_items(session, user, body), media_type="application/json")


@router.get("/sync/pull", response_model=PullResponse)
async def pull_records(credentials: BearerCredentials, since: str = "") -> Response:
    # Not the usual dependencies: each would add a hop to the thread pool.
    def read_page() -> bytes:
        with open_read_session() as session:
            return pull_changes(session, get_current_user(session, credentials), since)

    page = await to_thread.run_sync(read_page, limiter=pull_limiter)
    return Response(page, media_type="application/json")
