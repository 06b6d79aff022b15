from sqlalchemy import ColumnElement, exists, or_
from sqlalchemy.orm import aliased

from curbnote.sync.models import Record
from curbnote.users.models import User


def build_visibility_filter(user: User) -> ColumnElement[bool]:
    """Exclude the threads that `user` is not a member of, and their messages."""
    thread = aliased(Record)
    return or_(
        Record.entity.not_in(("thread", "message")),
        exists().where(
            thread.id == Record.root_id,
            thread.entity == "thread",
            thread.payload["memberIds"].contains([str(user.id)]),
        ),
    )
