from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from curbnote.drafting.schemas import ReviewReason, Section
from curbnote.notes.signing import prepare_addendum_write, prepare_note_write
from curbnote.schemas import ApiModel, Instant, Text
from curbnote.sync.definition import EntityDefinition, ParentLink, RecordPayload

NoteText = Annotated[Text, Field(max_length=100_000)]
BillingCode = Annotated[Text, Field(max_length=20)]


class NoteSentence(ApiModel):
    """A drafted sentence and the transcript text that it came from."""

    text: NoteText
    source_text: NoteText


class NoteFlag(ApiModel):
    """A review flag of the draft that the author has not dismissed."""

    reason: ReviewReason
    section: Section | None
    sentence: NoteText
    text: NoteText


class NoteSuggestion(ApiModel):
    """Text that arrived for a section after the author had typed in it."""

    section: Section
    text: NoteText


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
    recorded_sec: int = Field(default=0, ge=0, le=86_400)
    # The length of the transcript prefix that has been drafted, in UTF-16 code units.
    drafted_length: int = Field(default=0, ge=0, le=200_000)
    is_draft_malformed: bool = False
    sentences: list[NoteSentence] = Field(default=[], max_length=50_000)
    review_flags: list[NoteFlag] = Field(default=[], max_length=50_000)
    suggestions: list[NoteSuggestion] = Field(default=[], max_length=1_000)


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
    prepare_write=prepare_note_write,
)
ADDENDUM = EntityDefinition(
    "addendum",
    Addendum,
    parent=ParentLink("note", "noteId"),
    owner_field="authorId",
    is_owner_only=True,
    is_deletable=True,
    server_fields=SIGNER_FIELDS | {"source"},
    prepare_write=prepare_addendum_write,
)
