from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import JSONResponse

from curbnote.auth.dependencies import BearerCredentials, get_current_user
from curbnote.database import open_transaction, run_after_commit
from curbnote.drafting import jobs, service
from curbnote.drafting.schemas import DraftPendingResponse, DraftRequest, DraftResponse
from curbnote.drafting.settings import get_drafting_settings
from curbnote.drafting.tasks import run_draft_job
from curbnote.rate_limits.service import enforce_rate_limit

RATE_WINDOW = timedelta(hours=1)
RETRY_AFTER_SECONDS = 3

router = APIRouter(tags=["drafting"])


def authorize_drafting(credentials: BearerCredentials) -> UUID:
    """Unlike CurrentUser, this returns its connection to the pool before the draft is computed."""
    with open_transaction() as session:
        user_id = get_current_user(session, credentials).id
    limit = get_drafting_settings().draft_hourly_limit_per_user
    enforce_rate_limit(f"draft:{user_id}", limit=limit, window=RATE_WINDOW)
    return user_id


def collect_llm_draft(user_id: UUID, request: DraftRequest) -> DraftResponse | None:
    """Start the job on the first request. Return None until it has finished."""
    with open_transaction() as session:
        job, is_created = jobs.find_or_create_job(session, user_id=user_id, request=request)
        if is_created:
            run_after_commit(session, lambda: run_draft_job.delay(str(job.id)))
    if job.draft is not None:
        return DraftResponse.model_validate(job.draft)
    if not jobs.is_overdue(job):
        return None
    draft = service.create_builtin_draft(request.transcript)
    with open_transaction() as session:
        jobs.finish_job(session, job_id=job.id, draft=draft)
    return draft


@router.post(
    "/notes/draft", response_model=DraftResponse, responses={202: {"model": DraftPendingResponse}}
)
def draft_note(
    body: DraftRequest, user_id: Annotated[UUID, Depends(authorize_drafting)]
) -> DraftResponse | JSONResponse:
    if get_drafting_settings().llm_url is None or not body.transcript.strip():
        return service.create_builtin_draft(body.transcript)
    pending = DraftPendingResponse(retry_after_seconds=RETRY_AFTER_SECONDS)
    return collect_llm_draft(user_id, body) or JSONResponse(pending.model_dump(), status_code=202)
