from typing import Literal

from pydantic import Field

from curbnote.schemas import ApiModel, Text
from curbnote.users.schemas import Discipline

MAX_TRANSCRIPT_LENGTH = 100_000

Section = Literal["subjective", "objective", "assessment", "plan"]
ReviewReason = Literal[
    "number_not_in_transcript",
    "side_not_in_transcript",
    "negation_not_in_transcript",
    "value_missing_from_draft",
    "self_correction",
    "ambiguous_number",
    "negation_scope",
    "implausible_vital",
    "do_not_use_abbreviation",
]


class DraftRequest(ApiModel):
    transcript: Text = Field(max_length=MAX_TRANSCRIPT_LENGTH)
    discipline: Discipline


class DraftSentence(ApiModel):
    """A sentence of the draft, with the verbatim transcript text that it came from."""

    section: Section
    text: str
    source_text: str


class ReviewFlag(ApiModel):
    """`text` is a verbatim substring of `sentence`, which is a verbatim substring of `section`.

    For value_missing_from_draft, `section` is null and both strings are from the transcript.
    """

    reason: ReviewReason
    section: Section | None
    sentence: str
    text: str


class DraftResponse(ApiModel):
    subjective: str
    objective: str
    assessment: str
    plan: str
    sentences: list[DraftSentence] = []
    review_flags: list[ReviewFlag] = []


class DraftPendingResponse(ApiModel):
    retry_after_seconds: int
