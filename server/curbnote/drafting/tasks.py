from uuid import UUID

import structlog
from sqlalchemy.exc import OperationalError

from curbnote.database import open_transaction
from curbnote.drafting import jobs, service
from curbnote.drafting.llm.client import LlmError
from curbnote.drafting.models import DraftJob
from curbnote.worker import celery_app

logger = structlog.get_logger()


@celery_app.task(autoretry_for=(OperationalError,), retry_backoff=True, max_retries=8)
def run_draft_job(job_id: str, retry_count: int = 0) -> None:
    """Draft through the LLM. When the retries run out, store the built-in draft."""
    with open_transaction() as session:
        job = session.get(DraftJob, UUID(job_id))
    if job is None or job.transcript is None:
        return
    try:
        draft = service.create_llm_draft(job.transcript, job.discipline)
    except LlmError as error:
        logger.warning("llm_draft_failed", job_id=job_id, retry_count=retry_count, cause=str(error))
        if retry_count < len(jobs.RETRY_DELAYS_SECONDS):
            countdown = jobs.RETRY_DELAYS_SECONDS[retry_count]
            run_draft_job.apply_async((job_id, retry_count + 1), countdown=countdown)
            return
        draft = service.create_builtin_draft(job.transcript)
    with open_transaction() as session:
        jobs.finish_job(session, job_id=job.id, draft=draft)


@celery_app.task
def delete_expired_draft_jobs() -> None:
    with open_transaction() as session:
        jobs.delete_expired_jobs(session)
