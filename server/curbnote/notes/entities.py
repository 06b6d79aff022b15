from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from curbnote.schemas import Instant, Text
from curbnote.sync.definition import EntityDefinition, ParentLink, RecordPayload

NoteText = Annotated[Text, Field(max_length=100_000)]
BillingCode = Annotated[Text, Field(max_length=20)]


class Note(RecordPayload):
    visit_id: UUID
    author_id: UUID
    transcript: NoteText = ""
    subjective: NoteText = ""
    objective: NoteText = ""
    assessment: NoteText = ""
    plan: NoteText = ""
    status: Literal["recording", "awaiting_ai", "draft", "signed"]
    signed_at: Instant | None = None
    signer_name: Text | None = None
    signer_credentials: Text | None = None
    cpt_codes: list[BillingCode] | None = Field(default=None, max_length=25)
    icd_codes: list[BillingCode] | None = Field(default=None, max_length=25)


class Addendum(RecordPayload):
    note_id: UUID
    author_id: UUID
    body: Text = Field(max_length=500_000)
    # "conflict": an edit that reached the server after the note was signed.
    source: Literal["author", "conflict"] = "author"
    status: Literal["draft", "signed"] = "draft"
    signed_at: Instant | None = None
    signer_name: Text | None = None
    signer_credentials: Text | None = None


SIGNER_FIELDS = frozenset({"signerName", "signerCredentials"})

NOTE = EntityDefinition(
    "note",
    Note,
    parent=ParentLink("visit", "visitId"),
    owner_field="authorId",
    is_owner_only=True,
    server_fields=SIGNER_FIELDS,
)
ADDENDUM = EntityDefinition(
    "addendum",
    Addendum,
    parent=ParentLink("note", "noteId"),
    owner_field="authorId",
    is_owner_only=True,
    is_deletable=True,
    server_fields=SIGNER_FIELDS | {"source"},
)
