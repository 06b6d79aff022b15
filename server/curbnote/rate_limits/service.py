"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import math
from datetime import timedelta
from functools import cache

from sqlalchemy import Engine, case
from sqlalchemy.dialects.postgresql import insert

from curbnote import clock
from curbnote.database import create_database_engine
from curbnote.errors import RateLimitError
from curbnote.hashing import compute_keyed_hash
from curbnote.rate_limits.models import RateLimitWindow


@cache
def get_counter_engine() -> Engine:
    """A separate pool: a count must commit even when the request's transaction rolls back."""
    return create_database_engine(pool_size=2, max_overflow=2)


def enforce_rate_limit(key: str, *, limit: int, window: timedelta) -> None:
    """Count one attempt for `key`, and raise RateLimitError past `limit` within `window`."""
    now = clock.get_current_time()
    is_expired = RateLimitWindow.expires_at <= now
    statement = (
        insert(RateLimitWindow)
        .values(key_hash=compute_keyed_hash(key), count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key_hash],
            set_={
                "count": case((is_expired, 1), else_=RateLimitWindow.count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitWindow.expires_at),
            },
        )
        .returning(RateLimitWindow.count, RateLimitWindow.expires_at)
    )
    with get_counter_engine().begin() as connection:
        count, expires_at = connection.execute(statement).one()
    if count > limit:
        raise RateLimitError(math.ceil((expires_at - now).total_seconds()))
