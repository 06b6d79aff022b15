from curbnote.worker import HOURLY_TASKS, celery_app


def test_every_scheduled_task_exists():
    celery_app.loader.import_default_modules()

    assert set(HOURLY_TASKS) <= set(celery_app.tasks)
