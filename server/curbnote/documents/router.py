from collections.abc import Iterator
from typing import Annotated, BinaryIO
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse
from starlette.datastructures import UploadFile

from curbnote.auth.dependencies import CurrentUser
from curbnote.database import DatabaseSession
from curbnote.documents import service
from curbnote.documents.entities import MAX_DOCUMENT_BYTES
from curbnote.documents.uploads import FILE_REQUEST_SCHEMA, build_file_dependency

CHUNK_BYTES = 256 * 1024
# The record's own type is the user's text, and a browser must never render the file.
DOWNLOAD_MIME = "application/octet-stream"

DocumentFile = Annotated[UploadFile, Depends(build_file_dependency(MAX_DOCUMENT_BYTES))]

router = APIRouter(tags=["documents"])


def read_chunks(file: BinaryIO) -> Iterator[bytes]:
    with file:
        while chunk := file.read(CHUNK_BYTES):
            yield chunk


@router.put("/documents/{document_id}/file", status_code=204, openapi_extra=FILE_REQUEST_SCHEMA)
def upload_document_file(
    document_id: UUID, upload: DocumentFile, session: DatabaseSession, user: CurrentUser
) -> None:
    service.store_file(session, user, document_id, content=upload.file, size_bytes=upload.size)


@router.get("/documents/{document_id}/file", responses={200: {"content": {DOWNLOAD_MIME: {}}}})
def download_document_file(
    document_id: UUID, session: DatabaseSession, user: CurrentUser
) -> StreamingResponse:
    payload, file = service.open_document(session, user, document_id)
    encoded_name = quote(payload["fileName"], safe="")
    headers = {
        "Content-Disposition": f"attachment; filename*=UTF-8''{encoded_name}",
        "Content-Length": str(payload["sizeBytes"]),
        "Cache-Control": "no-store",
        "X-Content-Type-Options": "nosniff",
    }
    return StreamingResponse(read_chunks(file), media_type=DOWNLOAD_MIME, headers=headers)
