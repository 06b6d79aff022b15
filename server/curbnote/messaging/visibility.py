from sqlalchemy import ColumnElement, bindparam, or_, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import aliased

from curbnote.sync.models import Record


def build_visibility_filter() -> ColumnElement[bool]:
    """Exclude the threads without the members in the parameter `member_ids`, and their messages.

    A scalar subquery is one primary-key lookup per thread or message row. PostgreSQL may plan the
    equivalent EXISTS as a hash over the whole table.
    """
    thread = aliased(Record)
    is_thread_member = (
        select(thread.payload["memberIds"].contains(bindparam("member_ids", type_=JSONB)))
        .where(thread.id == Record.root_id, thread.entity == "thread")
        .scalar_subquery()
    )
    # Not `not_in`, whose list SQLAlchemy expands at each execution.
    return or_((Record.entity != "thread") & (Record.entity != "message"), is_thread_member)
