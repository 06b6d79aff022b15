"""The threads and connections that serve pulls, which are most of the server's requests.

A write makes every connected colleague pull, and a restart makes every phone pull. Given a thread
each, they would contend for the GIL and hold every connection. A pull takes no lock, so a queue of
them keeps moving.
"""

from functools import cache

from anyio import CapacityLimiter, to_thread
from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError

from curbnote.database import create_database_engine
from curbnote.sync.pull import pull_changes

MAX_CONCURRENT_PULL_COUNT = 2

limiter = CapacityLimiter(MAX_CONCURRENT_PULL_COUNT)


@cache
def get_pull_engine() -> Engine:
    """No ping, BEGIN or COMMIT: they would be more round trips than the pull's own."""
    return create_database_engine(
        pool_size=MAX_CONCURRENT_PULL_COUNT,
        max_overflow=0,
        pool_pre_ping=False,
        isolation_level="AUTOCOMMIT",
    )


def run_pull(token: str, since: str) -> bytes:
    with get_pull_engine().connect() as connection:
        return pull_changes(connection, token, since)


async def serve_pull(token: str, since: str) -> bytes:
    try:
        return await to_thread.run_sync(run_pull, token, since, limiter=limiter)
    except OperationalError as error:
        if not error.connection_invalidated:
            raise
        # The connection was stale, and the pool has dropped every one as old.
        return await to_thread.run_sync(run_pull, token, since, limiter=limiter)
