from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.audit.events import Event, record_events
from curbnote.errors import ConflictError, ForbiddenError, NotFoundError
from curbnote.invites.models import Invite
from curbnote.organizations import members
from curbnote.organizations.entities import OrganizationKind, OrganizationRecord
from curbnote.organizations.models import Organization
from curbnote.organizations.schemas import MemberRole, OrganizationUpdate
from curbnote.sync.models import Record
from curbnote.sync.records import create_scope, publish_record
from curbnote.users.models import User


def publish_organization(session: Session, organization: Organization) -> OrganizationRecord:
    payload = OrganizationRecord(
        id=organization.id,
        name=organization.name,
        kind=organization.kind,
        owner_id=organization.owner_id,
        billing_default=organization.billing_default,
        created_at=organization.created_at,
        updated_at=clock.get_current_time(),
    )
    publish_record(session, "organization", payload, scope_id=organization.id)
    return payload


def require_org_id(user: User) -> UUID:
    if user.org_id is None:
        raise ForbiddenError("membership_required", f"userId={user.id} has no organization")
    return user.org_id


def lock_organization(session: Session, org_id: UUID) -> Organization:
    """Serialize membership changes, so that two admins cannot remove each other at once."""
    organization = session.get(
        Organization, org_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if organization is None:
        raise NotFoundError("organization_not_found", f"orgId={org_id} has been deleted")
    return organization


def lock_own_organization(session: Session, user: User) -> Organization:
    """Raises if `user` was removed while the request waited for the lock."""
    organization = lock_organization(session, require_org_id(user))
    members.lock_user(session, user)
    if user.org_id != organization.id:
        raise ForbiddenError("membership_required", f"userId={user.id} has left the organization")
    return organization


def lock_administered_organization(session: Session, admin: User) -> Organization:
    organization = lock_own_organization(session, admin)
    if admin.role != "admin":
        raise ForbiddenError("admin_required", f"role={admin.role} is not admin")
    return organization


def create_organization(
    session: Session, user: User, *, name: str, kind: OrganizationKind
) -> OrganizationRecord:
    members.require_solo_user(session, user)
    organization = Organization(
        name=name, kind=kind, owner_id=user.id, created_at=clock.get_current_time()
    )
    session.add(organization)
    session.flush()
    create_scope(session, organization.id)
    members.add_member(session, user, org_id=organization.id, role="admin")
    event = Event(organization.id, "organization_created", "organization", organization.id)
    record_events(session, user.id, [event])
    return publish_organization(session, organization)


def update_organization(
    session: Session, admin: User, changes: OrganizationUpdate
) -> OrganizationRecord:
    organization = lock_administered_organization(session, admin)
    for name, value in changes.model_dump(exclude_none=True, by_alias=False).items():
        setattr(organization, name, value)
    event = Event(organization.id, "organization_updated", "organization", organization.id)
    record_events(session, admin.id, [event])
    return publish_organization(session, organization)


def release_admin_role(session: Session, organization: Organization, user: User) -> None:
    """Raise unless another admin remains, and pass ownership to that admin if `user` has it."""
    successor_id = session.scalar(
        select(User.id)
        .where(User.org_id == organization.id, User.role == "admin", User.id != user.id)
        .order_by(User.created_at)
        .limit(1)
    )
    if successor_id is None:
        raise ConflictError("last_admin", f"userId={user.id} is the organization's only admin")
    if organization.owner_id == user.id:
        organization.owner_id = successor_id
        publish_organization(session, organization)


def change_role(session: Session, admin: User, *, user_id: UUID, role: MemberRole) -> None:
    organization = lock_administered_organization(session, admin)
    user = members.get_member(session, org_id=organization.id, user_id=user_id)
    members.lock_user(session, user)
    if user.role == role:
        return
    if role == "member":
        release_admin_role(session, organization, user)
    user.role = role
    members.publish_member(session, user)
    event = Event(organization.id, "member_role_changed", "user", user.id)
    record_events(session, admin.id, [event])


def remove_member(session: Session, admin: User, *, user_id: UUID) -> None:
    organization = lock_administered_organization(session, admin)
    user = members.get_member(session, org_id=organization.id, user_id=user_id)
    members.lock_user(session, user)
    release_admin_role(session, organization, user)
    members.deactivate_member(session, user)
    record_events(session, admin.id, [Event(organization.id, "member_removed", "user", user.id)])


def has_colleagues(session: Session, user: User) -> bool:
    query = select(exists().where(User.org_id == user.org_id, User.id != user.id))
    return bool(session.scalar(query))


def leave_organization(session: Session, user: User) -> None:
    """Does nothing for a solo user. Raises for the last admin while other members remain."""
    if user.org_id is None:
        return
    organization = lock_organization(session, user.org_id)
    members.lock_user(session, user)
    if user.org_id != organization.id:
        return
    if has_colleagues(session, user):
        release_admin_role(session, organization, user)
    else:
        is_pending = (Invite.org_id == organization.id) & (Invite.status == "pending")
        session.execute(update(Invite).where(is_pending).values(status="revoked"))
    members.deactivate_member(session, user)
    record_events(session, user.id, [Event(organization.id, "member_left", "user", user.id)])


def require_charts_stay_reachable(session: Session, user: User) -> None:
    """Raise if `user` is the only person who can open the organization's patients."""
    organization = lock_organization(session, require_org_id(user))
    has_patients = exists().where(
        Record.scope_id == organization.id,
        Record.entity == "patient",
        Record.payload["deletedAt"].as_string().is_(None),
    )
    if not has_colleagues(session, user) and session.scalar(select(has_patients)):
        raise ConflictError("last_admin", f"orgId={organization.id} has patients and one member")
