from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import aliased

from curbnote.sync.models import Record
from curbnote.users.models import User


def build_visibility_filter(user: User) -> ColumnElement[bool]:
    """Exclude the threads that `user` is not a member of, and their messages.

    A scalar subquery is one primary-key lookup per thread or message row. PostgreSQL may plan the
    equivalent EXISTS as a hash over the whole table.
    """
    thread = aliased(Record)
    is_thread_member = (
        select(thread.payload["memberIds"].contains([str(user.id)]))
        .where(thread.id == Record.root_id, thread.entity == "thread")
        .scalar_subquery()
    )
    return or_(Record.entity.not_in(("thread", "message")), is_thread_member)
