"""The Celery application. Task arguments are ids, never patient text."""

from celery import Celery

from curbnote.database import get_database_url
from curbnote.features import list_feature_packages
from curbnote.settings import get_settings


def build_configuration() -> dict[str, object]:
    database_broker_url = f"sqla+{get_database_url().render_as_string(hide_password=False)}"
    return {
        "broker_url": get_settings().redis_url or database_broker_url,
        "broker_connection_retry_on_startup": True,
        "task_ignore_result": True,
        "task_acks_late": True,
    }


celery_app = Celery("curbnote")
celery_app.add_defaults(build_configuration)
celery_app.autodiscover_tasks(list_feature_packages)
