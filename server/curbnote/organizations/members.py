"""Membership changes. Lock order: the organization's row, user rows, then scopes."""

from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.database import run_after_commit
from curbnote.errors import ConflictError, NotFoundError
from curbnote.organizations.entities import Member
from curbnote.realtime.signals import disconnect_user
from curbnote.sync.records import mark_scopes_changed, publish_record
from curbnote.users.models import User
from curbnote.users.schemas import Role


def derive_member_id(org_id: UUID, user_id: UUID) -> UUID:
    return uuid5(org_id, str(user_id))


def lock_user(session: Session, user: User) -> None:
    """Lock the user's row until commit, and reload a membership that changed meanwhile."""
    session.flush()
    if not session.get(User, user.id, with_for_update={"key_share": True}, populate_existing=True):
        raise NotFoundError("member_not_found", f"userId={user.id} has been deleted")


def require_solo_user(session: Session, user: User) -> None:
    lock_user(session, user)
    if user.org_id is not None:
        raise ConflictError("already_member", f"user is a member of orgId={user.org_id}")


def get_member(session: Session, *, org_id: UUID, user_id: UUID) -> User:
    user = session.scalar(select(User).where(User.id == user_id, User.org_id == org_id))
    if user is None:
        raise NotFoundError("member_not_found", f"userId={user_id} not found in orgId={org_id}")
    return user


def publish_member(session: Session, user: User, *, is_active: bool = True) -> None:
    """Copy the user's profile into their organization's scope, if they have one."""
    lock_user(session, user)
    if user.org_id is None:
        return
    member = Member(
        id=derive_member_id(user.org_id, user.id),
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


def signal_membership_change(session: Session, user: User) -> None:
    """A socket subscribes to its scopes when it connects, so the user's sockets must reconnect."""
    user_id = user.id
    mark_scopes_changed(session, [user_id])
    run_after_commit(session, lambda: disconnect_user(user_id))


def add_member(session: Session, user: User, *, org_id: UUID, role: Role) -> None:
    user.org_id = org_id
    user.role = role
    publish_member(session, user)
    signal_membership_change(session, user)


def deactivate_member(session: Session, user: User) -> None:
    publish_member(session, user, is_active=False)
    user.org_id = None
    user.role = "solo"
    signal_membership_change(session, user)
