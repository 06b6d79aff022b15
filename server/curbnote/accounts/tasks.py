from curbnote.documents.storage import delete_files
from curbnote.worker import celery_app


@celery_app.task(autoretry_for=(Exception,), retry_backoff=True, max_retries=200)
def delete_account_files(storage_ids: list[str]) -> None:
    """Retries for about a day, since nothing else refers to these files any more."""
    delete_files(storage_ids)
