from sqlalchemy import select
from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.organizations.members import publish_member
from curbnote.sync.records import create_scope
from curbnote.users.models import User
from curbnote.users.schemas import UserUpdate

MEMBER_FIELDS = {"display_name", "credentials", "discipline"}


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def create_user(session: Session, *, email: str) -> User:
    user = User(email=email, created_at=clock.get_current_time())
    session.add(user)
    session.flush()
    create_scope(session, user.id)
    return user


def update_user(session: Session, user: User, update: UserUpdate) -> None:
    changes = update.model_dump(exclude_none=True, by_alias=False)
    for name, value in changes.items():
        setattr(user, name, value)
    if changes.keys() & MEMBER_FIELDS:
        publish_member(session, user)
