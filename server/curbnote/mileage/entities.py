import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from curbnote.schemas import Text
from curbnote.sync.definition import EntityDefinition, RecordPayload


class Trip(RecordPayload):
    owner_id: UUID
    visit_id: UUID | None = None
    date: datetime.date
    miles: float = Field(ge=0, le=2000)
    manual: bool = False
    reason: Text | None = Field(default=None, max_length=500)
    purpose: Text = Field(default="", max_length=200)
    category: Literal["business", "commute", "personal"] = "business"
    measured_miles: float | None = Field(default=None, ge=0, le=100_000)
    destination_city: Text = Field(default="", max_length=100)
    destination_zip: Text = Field(default="", max_length=10)


class MileageRate(RecordPayload):
    year: int = Field(ge=2000, le=2200)
    cents_per_mile: float = Field(gt=0, le=500)
    # Null: from January 1.
    effective_date: datetime.date | None = None


TRIP = EntityDefinition("trip", Trip, owner_field="ownerId", is_deletable=True)
MILEAGE_RATE = EntityDefinition("mileageRate", MileageRate, is_deletable=True)
