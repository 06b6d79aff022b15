from datetime import timedelta
from tempfile import TemporaryFile
from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from curbnote.accounts import deletion
from curbnote.accounts.export import write_export
from curbnote.accounts.schemas import DeletionPreview, DeletionRequest, ExportTicket
from curbnote.audit.events import Event, record_events
from curbnote.auth.codes import consume_code
from curbnote.auth.dependencies import CurrentDevice, CurrentUser
from curbnote.auth.tokens import authenticate_device, create_token
from curbnote.database import DatabaseSession
from curbnote.documents.router import read_chunks
from curbnote.rate_limits.service import enforce_rate_limit

HOURLY_EXPORT_LIMIT = 10

router = APIRouter(tags=["accounts"])


@router.post("/me/export")
def create_export_ticket(device: CurrentDevice) -> ExportTicket:
    return ExportTicket(token=create_token(device.device_session, "export"))


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {}}}},
)
def download_export(
    token: Annotated[str, Query(max_length=1000, pattern=r"^[A-Za-z0-9_.-]+$")],
    session: DatabaseSession,
) -> StreamingResponse:
    user = authenticate_device(session, token, "export").user
    enforce_rate_limit(f"export:{user.id}", limit=HOURLY_EXPORT_LIMIT, window=timedelta(hours=1))
    file = TemporaryFile()  # noqa: SIM115 (read_chunks closes it)
    write_export(session, user, file)
    file.seek(0)
    record_events(session, user.id, [Event(user.org_id, "account_exported", "user", user.id)])
    headers = {
        "Content-Disposition": 'attachment; filename="curbnote-export.zip"',
        "Cache-Control": "no-store",
    }
    return StreamingResponse(read_chunks(file), media_type="application/zip", headers=headers)


@router.get("/me/deletion")
def preview_deletion(session: DatabaseSession, user: CurrentUser) -> DeletionPreview:
    return DeletionPreview(organization_outcome=deletion.get_organization_outcome(session, user))


@router.post("/me/deletion", status_code=204)
def delete_account(body: DeletionRequest, session: DatabaseSession, user: CurrentUser) -> None:
    consume_code(session, email=user.email, code=body.code)
    deletion.delete_account(session, user)
