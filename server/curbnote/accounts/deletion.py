"""Deletes the user's row and scope. Every other table follows through its foreign keys."""

from uuid import UUID

from sqlalchemy import delete, exists, select, union, update
from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.accounts.schemas import OrganizationOutcome
from curbnote.accounts.tasks import delete_account_files
from curbnote.audit.events import Event, record_events
from curbnote.auth.models import DeviceSession
from curbnote.database import run_after_commit
from curbnote.errors import ConflictError
from curbnote.invites.models import Invite
from curbnote.organizations.members import derive_member_id, lock_user
from curbnote.organizations.models import Organization
from curbnote.organizations.service import has_colleagues, leave_organization, lock_organization
from curbnote.realtime.signals import disconnect_user
from curbnote.sync.models import QuarantinedItem, Record, Scope
from curbnote.sync.records import list_former_org_ids, lock_scopes, save_records
from curbnote.users.models import User


def get_organization_outcome(session: Session, user: User) -> OrganizationOutcome:
    """An organization is deleted with its only member, since nobody could open it again."""
    if user.org_id is None:
        return "none"
    if not has_colleagues(session, user):
        return "deleted"
    is_other_admin = exists().where(
        User.org_id == user.org_id, User.role == "admin", User.id != user.id
    )
    return "kept" if session.scalar(select(is_other_admin)) else "needs_admin"


def list_member_records(session: Session, user: User) -> list[Record]:
    """The user's entries in the member lists of present and past organizations."""
    org_ids = filter(None, [user.org_id, *list_former_org_ids(session, user)])
    member_ids = [derive_member_id(org_id, user.id) for org_id in org_ids]
    query = select(Record).where(Record.entity == "member", Record.id.in_(member_ids))
    return list(session.scalars(query))


def remove_member_emails(session: Session, member_records: list[Record]) -> None:
    """The name stays, because the organization's visits and messages still show it."""
    updated_at = clock.format_instant(clock.get_current_time())
    for record in member_records:
        record.payload = {**record.payload, "email": "", "updatedAt": updated_at}
    save_records(session, member_records)


def delete_scopes(session: Session, scope_ids: list[UUID]) -> None:
    query = union(
        select(Record.payload["storageId"].astext).where(Record.scope_id.in_(scope_ids)),
        select(QuarantinedItem.payload["storageId"].astext).where(
            QuarantinedItem.org_id.in_(scope_ids)
        ),
    )
    if storage_ids := list(filter(None, session.scalars(query))):
        run_after_commit(session, lambda: delete_account_files.delay(storage_ids))
    session.execute(delete(Scope).where(Scope.id.in_(scope_ids)))


def delete_account(session: Session, user: User) -> None:
    """Raises ConflictError for the last admin of an organization that has other members."""
    user_id, org_id = user.id, user.org_id
    if org_id is not None:
        lock_organization(session, org_id)
    lock_user(session, user)
    if user.org_id != org_id:
        raise ConflictError("membership_changed", f"userId={user_id} changed organization")
    deleted_scope_ids = [user_id]
    if org_id is not None and get_organization_outcome(session, user) == "deleted":
        deleted_scope_ids.append(org_id)
    member_records = list_member_records(session, user)
    lock_scopes(session, [user_id, *(record.scope_id for record in member_records)])

    leave_organization(session, user)
    remove_member_emails(session, member_records)
    delete_scopes(session, deleted_scope_ids)
    session.execute(delete(Invite).where(Invite.email == user.email))
    session.execute(
        update(DeviceSession)
        .where(DeviceSession.user_id == user_id)
        .values(revoked_at=clock.get_current_time(), device_name="")
    )
    record_events(session, user_id, [Event(org_id, "account_deleted", "user", user_id)])
    session.execute(delete(User).where(User.id == user_id))
    session.execute(delete(Organization).where(Organization.id.in_(deleted_scope_ids)))
    run_after_commit(session, lambda: disconnect_user(user_id))
