from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from curbnote.auth.dependencies import BearerCredentials, get_current_user
from curbnote.database import open_transaction
from curbnote.drafting import service
from curbnote.drafting.schemas import DraftPendingResponse, DraftRequest, DraftResponse
from curbnote.drafting.settings import get_drafting_settings
from curbnote.rate_limits.service import enforce_rate_limit

RATE_WINDOW = timedelta(hours=1)

router = APIRouter(tags=["drafting"])


def authorize_drafting(credentials: BearerCredentials) -> UUID:
    """Unlike CurrentUser, this returns its connection to the pool before the draft is computed."""
    with open_transaction() as session:
        user_id = get_current_user(session, credentials).id
    limit = get_drafting_settings().draft_hourly_limit_per_user
    enforce_rate_limit(f"draft:{user_id}", limit=limit, window=RATE_WINDOW)
    return user_id


@router.post("/notes/draft", responses={202: {"model": DraftPendingResponse}})
def draft_note(
    body: DraftRequest, user_id: Annotated[UUID, Depends(authorize_drafting)]
) -> DraftResponse:
    return service.create_builtin_draft(body.transcript)
