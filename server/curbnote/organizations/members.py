from uuid import UUID, uuid5

from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.organizations.entities import Member
from curbnote.sync.records import publish_record
from curbnote.users.models import User
from curbnote.users.schemas import Role


def publish_member(session: Session, user: User, *, is_active: bool = True) -> None:
    """Copy the user's profile into their organization's scope, if they have one."""
    if user.org_id is None:
        return
    member = Member(
        id=uuid5(user.org_id, str(user.id)),
        org_id=user.org_id,
        user_id=user.id,
        email=user.email,
        display_name=user.display_name,
        discipline=user.discipline,
        role=user.role,
        is_active=is_active,
        updated_at=clock.get_current_time(),
    )
    publish_record(session, "member", member, scope_id=user.org_id)


def add_member(session: Session, user: User, *, org_id: UUID, role: Role) -> None:
    user.org_id = org_id
    user.role = role
    publish_member(session, user)
