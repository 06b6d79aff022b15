from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import cache
from typing import Annotated, Any

import orjson
from fastapi import Depends
from sqlalchemy import URL, DateTime, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, Session

from curbnote.settings import get_settings

MAX_CONNECTION_COUNT = 20
POOL_TIMEOUT_SECONDS = 10


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {datetime: DateTime(timezone=True), str: Text()}


def get_database_url() -> URL:
    return make_url(get_settings().database_url).set(drivername="postgresql+psycopg")


def create_database_engine(
    *, pool_size: int, max_overflow: int, pool_pre_ping: bool = True, **options: Any
) -> Engine:
    return create_engine(
        get_database_url(),
        pool_size=pool_size,
        max_overflow=max_overflow,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=pool_pre_ping,
        hide_parameters=True,
        json_serializer=orjson.dumps,
        json_deserializer=orjson.loads,
        **options,
    )


@cache
def get_engine() -> Engine:
    # No overflow: those connections would be reopened for each request when the load is highest.
    return create_database_engine(pool_size=MAX_CONNECTION_COUNT, max_overflow=0)


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` once the transaction of `open_transaction` has committed."""
    session.info.setdefault("after_commit_callbacks", []).append(callback)


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Commit on success and roll back on an exception. Services never commit."""
    with Session(get_engine(), expire_on_commit=False) as session, session.begin():
        yield session
    for callback in session.info.get("after_commit_callbacks", []):
        callback()


def provide_session() -> Iterator[Session]:
    with open_transaction() as session:
        yield session


# scope="function" commits before the response is sent.
DatabaseSession = Annotated[Session, Depends(provide_session, scope="function")]
