from importlib import import_module
from uuid import uuid4

import pytest
from sqlalchemy.exc import OperationalError

from curbnote.database import open_transaction
from curbnote.worker import HOURLY_TASKS, celery_app


def test_every_scheduled_task_exists():
    celery_app.loader.import_default_modules()

    assert set(HOURLY_TASKS) <= set(celery_app.tasks)


@pytest.mark.parametrize(
    ("feature", "name"),
    [("auth", "send_sign_in_code"), ("invites", "send_invite_mail"), ("drafting", "run_draft_job")],
)
def test_task_is_retried_after_a_lost_connection(database, monkeypatch, feature, name):
    tasks = import_module(f"curbnote.{feature}.tasks")
    errors = [OperationalError(None, None, Exception("server closed the connection"))]

    def fail_once():
        if errors:
            raise errors.pop()
        return open_transaction()

    monkeypatch.setattr(tasks, "open_transaction", fail_once)

    assert getattr(tasks, name).apply([str(uuid4())], throw=False).successful()
