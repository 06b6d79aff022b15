"""LLM drafting jobs, keyed by user and request hash."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.drafting.models import DraftJob
from curbnote.drafting.schemas import DraftRequest, DraftResponse
from curbnote.drafting.settings import get_drafting_settings
from curbnote.hashing import compute_keyed_hash

JOB_LIFETIME = timedelta(hours=24)
RETRY_DELAYS_SECONDS = (2, 6, 18)
QUEUE_ALLOWANCE_SECONDS = 60


def find_or_create_job(
    session: Session, *, user_id: UUID, request: DraftRequest
) -> tuple[DraftJob, bool]:
    """Return the job, and whether this call created it."""
    key = {"user_id": user_id, "request_hash": compute_keyed_hash(request.model_dump_json())}
    created_job = session.scalar(
        insert(DraftJob)
        .values(
            **key,
            discipline=request.discipline,
            transcript=request.transcript,
            created_at=clock.get_current_time(),
        )
        .on_conflict_do_nothing()
        .returning(DraftJob)
    )
    job = created_job or session.scalars(select(DraftJob).filter_by(**key)).one()
    return job, created_job is not None


def is_overdue(job: DraftJob) -> bool:
    """Whether every attempt has had time to finish, so that no worker can be running the job."""
    request_seconds = (len(RETRY_DELAYS_SECONDS) + 1) * get_drafting_settings().llm_timeout_seconds
    total_seconds = request_seconds + sum(RETRY_DELAYS_SECONDS) + QUEUE_ALLOWANCE_SECONDS
    return clock.get_current_time() - job.created_at > timedelta(seconds=total_seconds)


def finish_job(session: Session, *, job_id: UUID, draft: DraftResponse) -> None:
    """The first draft stands, so a repeated request always collects the same one."""
    session.execute(
        update(DraftJob)
        .where(DraftJob.id == job_id, DraftJob.draft.is_(None))
        .values(draft=draft.model_dump(), transcript=None)
    )


def delete_expired_jobs(session: Session) -> None:
    cutoff = clock.get_current_time() - JOB_LIFETIME
    session.execute(delete(DraftJob).where(DraftJob.created_at <= cutoff))
