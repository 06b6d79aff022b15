from uuid import uuid4

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.sync.models import Epoch, Record

SELECT_EPOCH = select(Epoch)


def get_epoch(session: Session) -> Epoch:
    return session.scalars(SELECT_EPOCH).one()


def reset_epoch(session: Session) -> None:
    """Make every phone push its records and pull from zero."""
    session.execute(update(Epoch).values(id=uuid4(), restored_at=clock.get_current_time()))
    session.execute(update(Record).where(Record.editor_id.is_not(None)).values(editor_id=None))
