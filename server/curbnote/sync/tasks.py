from curbnote.database import open_transaction
from curbnote.sync.quarantine import delete_unused_parents
from curbnote.sync.receipts import delete_expired_receipts
from curbnote.worker import celery_app


@celery_app.task
def remove_expired_sync_data() -> None:
    with open_transaction() as session:
        delete_expired_receipts(session)
        delete_unused_parents(session)
