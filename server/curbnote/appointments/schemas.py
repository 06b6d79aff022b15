from uuid import UUID

from pydantic import Field

from curbnote.schemas import ApiModel


class Reassignment(ApiModel):
    appointment_ids: list[UUID] = Field(max_length=5000)
    clinician_id: UUID


class ReassignmentResult(ApiModel):
    reassigned_count: int
