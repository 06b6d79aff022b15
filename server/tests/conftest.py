"""Tests run against a temporary database on the PostgreSQL server named by DATABASE_URL."""

import os
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings
from sqlalchemy import create_engine, make_url, text

from curbnote.app import create_api
from curbnote.database import Base, get_engine
from curbnote.features import import_feature_modules
from curbnote.schema_migrations import upgrade_database
from curbnote.worker import celery_app
from tests.factory import Factory
from tests.mailbox import Mailbox

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost/curbnote_dev"))
DATABASE_NAME = f"curbnote_test_{uuid4().hex}"

os.environ["DATABASE_URL"] = SERVER_URL.set(database=DATABASE_NAME).render_as_string(False)
os.environ["SECRET_KEY"] = uuid4().hex
os.environ["SMTP_HOST"] = "127.0.0.1"
os.environ["SMTP_PORT"] = str(Mailbox.port)
os.environ["SMTP_STARTTLS"] = "false"
os.environ["STORAGE_URL"] = "memory://curbnote"
os.environ.pop("REDIS_URL", None)

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_database():
    url = SERVER_URL.set(drivername="postgresql+psycopg", database="postgres")
    with create_engine(url, isolation_level="AUTOCOMMIT").connect() as connection:
        connection.execute(text(f"CREATE DATABASE {DATABASE_NAME}"))
        connection.execute(text(f"ALTER DATABASE {DATABASE_NAME} SET synchronous_commit = off"))
        upgrade_database()
        yield
        connection.execute(text(f"DROP DATABASE {DATABASE_NAME} WITH (FORCE)"))


@pytest.fixture
def database(migrated_database):
    """Tests commit for real: each creates its own users and starts with no rate-limit counts."""
    with get_engine().begin() as connection:
        connection.execute(Base.metadata.tables["rate_limit_windows"].delete())


@pytest.fixture(scope="session")
def api():
    import_feature_modules("models")
    celery_app.conf.update(task_always_eager=True, task_eager_propagates=True)
    return create_api()


@pytest.fixture(scope="session")
def mailbox():
    with Mailbox() as running_mailbox:
        yield running_mailbox


@pytest.fixture
def client(api, database, mailbox):
    with TestClient(api) as test_client:
        yield test_client


@pytest.fixture
def factory(client):
    return Factory(client)
