"""The Celery application. Task arguments are ids, never patient text."""

from datetime import timedelta

from celery import Celery, signals

from curbnote.database import get_database_url
from curbnote.features import list_feature_packages
from curbnote.logs import configure_logging
from curbnote.settings import get_settings

HOURLY_TASKS = [
    "curbnote.auth.tasks.remove_expired_sign_in_data",
    "curbnote.drafting.tasks.delete_expired_draft_jobs",
    "curbnote.health.tasks.delete_consumed_messages",
    "curbnote.sync.tasks.remove_expired_sync_data",
]


def build_configuration() -> dict[str, object]:
    redis_url = get_settings().redis_url
    return {
        "broker_url": redis_url or f"sqla+{get_database_url().render_as_string(False)}",
        # The SQLAlchemy transport passes these options to create_engine.
        "broker_transport_options": {} if redis_url else {"pool_pre_ping": True},
        "broker_connection_retry_on_startup": True,
        "broker_connection_max_retries": None,
        "imports": ["curbnote.realtime.signals"],
        "task_ignore_result": True,
        "task_acks_late": True,
        "beat_schedule": {
            name: {"task": name, "schedule": timedelta(hours=1)} for name in HOURLY_TASKS
        },
    }


celery_app = Celery("curbnote")
celery_app.add_defaults(build_configuration)
celery_app.autodiscover_tasks(list_feature_packages)


@signals.setup_logging.connect
def configure_worker_logging(**_arguments: object) -> None:
    configure_logging()


def declare_task_queue() -> None:
    """Create the broker's tables ahead of time: processes that start together would race to."""
    with celery_app.connection_for_write() as connection:
        connection.SimpleQueue(celery_app.conf.task_default_queue).close()
