from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from curbnote.schemas import Instant, Text
from curbnote.sync.definition import EntityDefinition, ParentLink, RecordPayload

Seconds = Annotated[int, Field(ge=0, le=1_000_000_000)]


class Visit(RecordPayload):
    appointment_id: UUID
    clinician_id: UUID
    phase: Literal["traveling", "on_site", "documenting", "done"]
    travel_sec: Seconds = 0
    on_site_sec: Seconds = 0
    doc_sec: Seconds = 0
    phase_started_at: Instant | None = None
    distance_meters: float = Field(default=0, ge=0, le=100_000_000)
    arrived_at: Instant | None = None
    departed_at: Instant | None = None
    time_zone: Text | None = Field(default=None, max_length=64)
    not_seen_reason: Text | None = Field(default=None, max_length=300)


VISIT = EntityDefinition(
    "visit",
    Visit,
    parent=ParentLink("appointment", "appointmentId"),
    owner_field="clinicianId",
    is_owner_only=True,
)
