from sqlalchemy import text

from curbnote.database import open_transaction
from curbnote.settings import get_settings
from curbnote.worker import celery_app


@celery_app.task
def delete_consumed_messages() -> None:
    """The PostgreSQL broker hides a message once it is delivered, and never deletes it."""
    if get_settings().redis_url is None:
        with open_transaction() as session:
            session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
