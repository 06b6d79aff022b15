from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import Field

from curbnote.audit import service
from curbnote.audit.events import Event, record_events
from curbnote.audit.schemas import AuditPage
from curbnote.auth.dependencies import OrgAdmin
from curbnote.database import DatabaseSession
from curbnote.organizations.service import require_org_id
from curbnote.schemas import ApiModel, Instant

PAGE_SIZE = 100
EXPORT_PAGE_SIZE = 5000
MAX_EVENT_ID = 2**53

router = APIRouter(tags=["audit"])


class AuditExportRequest(ApiModel):
    start: Instant
    end: Instant
    before: int | None = Field(default=None, ge=0, le=MAX_EVENT_ID)


@router.get("/audit")
def list_audit_entries(
    session: DatabaseSession,
    admin: OrgAdmin,
    before: Annotated[int | None, Query(ge=0, le=MAX_EVENT_ID)] = None,
) -> AuditPage:
    return service.list_entries(
        session, org_id=require_org_id(admin), limit=PAGE_SIZE, before=before
    )


@router.post("/audit/export")
def export_audit_entries(
    body: AuditExportRequest, session: DatabaseSession, admin: OrgAdmin
) -> AuditPage:
    org_id = require_org_id(admin)
    page = service.list_entries(
        session,
        org_id=org_id,
        limit=EXPORT_PAGE_SIZE,
        before=body.before,
        period=(body.start, body.end),
    )
    if body.before is None:
        record_events(session, admin.id, [Event(org_id, "audit_exported")])
    return page
