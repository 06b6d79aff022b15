import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from curbnote.mileage.entities import MAX_TRIP_MILES, ReviewReason
from curbnote.schemas import ApiModel, Instant, Text
from curbnote.sync.definition import EntityDefinition, ParentLink, RecordPayload

Seconds = Annotated[int, Field(ge=0, le=1_000_000_000)]


class TimeCorrection(ApiModel):
    phase: Literal["traveling", "on_site", "documenting"]
    original_sec: Seconds
    corrected_sec: Seconds
    reason: Text = Field(min_length=1, max_length=300)
    corrected_at: Instant


class VisitAttempt(ApiModel):
    """The times and distance of one attempt to see the patient."""

    travel_sec: Seconds = 0
    on_site_sec: Seconds = 0
    doc_sec: Seconds = 0
    phase_started_at: Instant | None = None
    distance_meters: float = Field(default=0, ge=0, le=100_000_000)
    arrived_at: Instant | None = None
    departed_at: Instant | None = None
    time_zone: Text | None = Field(default=None, max_length=64)
    not_seen_reason: Text | None = Field(default=None, max_length=300)
    started_at: Instant | None = None
    # The calendar date of `started_at` in `time_zone`.
    date: datetime.date | None = None
    # False when the visit started in the on_site phase. Such a visit has no trip.
    has_travel: bool = True
    review_reasons: list[ReviewReason] = Field(default=[], max_length=4)
    # Entered while the visit runs, and copied to the trip when it ends.
    manual_miles: float | None = Field(default=None, ge=0, le=MAX_TRIP_MILES)
    manual_reason: Text | None = Field(default=None, max_length=500)
    time_corrections: list[TimeCorrection] = Field(default=[], max_length=300)


class Visit(RecordPayload, VisitAttempt):
    appointment_id: UUID
    clinician_id: UUID
    phase: Literal["traveling", "on_site", "documenting", "done"]
    # The attempts that ended as not seen before the current one, oldest first.
    earlier_attempts: list[VisitAttempt] = Field(default=[], max_length=300)
    # The clinician chose to write no note.
    is_note_skipped: bool = False


VISIT = EntityDefinition(
    "visit",
    Visit,
    parent=ParentLink("appointment", "appointmentId"),
    owner_field="clinicianId",
    is_owner_only=True,
    is_deletable=True,
)
