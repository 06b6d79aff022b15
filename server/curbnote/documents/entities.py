from uuid import UUID

from pydantic import Field
from sqlalchemy.orm import Session

from curbnote.database import run_after_commit
from curbnote.documents.storage import delete_files
from curbnote.schemas import Instant, Text
from curbnote.sync.definition import EntityDefinition, ParentLink, PushedWrite, RecordPayload
from curbnote.sync.models import Payload

MAX_DOCUMENT_BYTES = 25 * 1024 * 1024


class Document(RecordPayload):
    patient_id: UUID
    owner_id: UUID
    file_name: Text = Field(min_length=1, max_length=255)
    mime: Text = Field(max_length=255)
    size_bytes: int = Field(ge=0, le=MAX_DOCUMENT_BYTES)
    # Null until the file has been uploaded.
    storage_id: str | None = None
    uploaded_at: Instant


def keep_stored_size(write: PushedWrite) -> None:
    if write.stored_payload and write.stored_payload["storageId"]:
        write.payload["sizeBytes"] = write.stored_payload["sizeBytes"]


def remove_file(session: Session, payload: Payload) -> None:
    if storage_id := payload["storageId"]:
        run_after_commit(session, lambda: delete_files([storage_id]))


DOCUMENT = EntityDefinition(
    "document",
    Document,
    parent=ParentLink("patient", "patientId"),
    owner_field="ownerId",
    is_deletable=True,
    server_fields=frozenset({"storageId"}),
    prepare_write=keep_stored_size,
    on_delete=remove_file,
)
