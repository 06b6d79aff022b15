from typing import Literal
from uuid import UUID

from pydantic import Field

from curbnote.schemas import Instant, Text
from curbnote.sync.definition import EntityDefinition, ParentLink, RecordPayload


class Appointment(RecordPayload):
    patient_id: UUID
    clinician_id: UUID
    start: Instant
    duration_min: int = Field(ge=15, le=240)
    fixed_time: bool = False
    sort_index: int = Field(default=0, ge=0, le=1_000_000)
    type: Literal["eval", "routine", "discharge", "other"] = "routine"
    status: Literal["scheduled", "in_progress", "completed", "cancelled", "missed"] = "scheduled"
    notes: Text = Field(default="", max_length=1000)
    series_id: UUID | None = None


APPOINTMENT = EntityDefinition(
    "appointment", Appointment, parent=ParentLink("patient", "patientId"), owner_field="clinicianId"
)
