from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.errors import ConflictError
from curbnote.organizations.entities import OrganizationKind, OrganizationRecord
from curbnote.organizations.members import add_member
from curbnote.organizations.models import Organization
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


def create_organization(
    session: Session, user: User, *, name: str, kind: OrganizationKind
) -> OrganizationRecord:
    session.refresh(user, with_for_update=True)
    if user.org_id is not None:
        raise ConflictError("already_member", f"user is a member of orgId={user.org_id}")
    organization = Organization(
        name=name, kind=kind, owner_id=user.id, created_at=clock.get_current_time()
    )
    session.add(organization)
    session.flush()
    create_scope(session, organization.id)
    add_member(session, user, org_id=organization.id, role="admin")
    return publish_organization(session, organization)
