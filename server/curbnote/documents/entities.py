from uuid import UUID

from pydantic import Field

from curbnote.schemas import Instant, Text
from curbnote.sync.definition import EntityDefinition, ParentLink, RecordPayload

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


DOCUMENT = EntityDefinition(
    "document",
    Document,
    parent=ParentLink("patient", "patientId"),
    owner_field="ownerId",
    is_deletable=True,
    server_fields=frozenset({"storageId"}),
)
