from collections.abc import Iterable
from uuid import UUID

import orjson
from sqlalchemy import text

# `column = ANY_ID` takes the parameter `ids` from `format_id_array`.
ANY_ID = text("ANY(CAST(:ids AS uuid[]))")


def format_id_array(ids: Iterable[UUID]) -> str:
    """PostgreSQL's array literal. The driver adapts a list of UUIDs far more slowly."""
    return "{" + orjson.dumps(list(ids)).decode()[1:-1] + "}"
