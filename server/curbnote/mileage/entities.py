import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from curbnote.schemas import Instant, Text
from curbnote.sync.definition import EntityDefinition, RecordPayload

MAX_TRIP_MILES = 2000

ReviewReason = Literal["gap", "mocked", "approximate", "no_location"]


class Trip(RecordPayload):
    owner_id: UUID
    visit_id: UUID | None = None
    date: datetime.date
    miles: float = Field(ge=0, le=MAX_TRIP_MILES)
    manual: bool = False
    reason: Text | None = Field(default=None, max_length=500)
    purpose: Text = Field(default="", max_length=200)
    category: Literal["business", "commute", "personal"] = "business"
    measured_miles: float | None = Field(default=None, ge=0, le=100_000)
    destination_city: Text = Field(default="", max_length=100)
    destination_zip: Text = Field(default="", max_length=10)
    started_at: Instant | None = None
    # Why `measured_miles` is not GPS-verified.
    review_reasons: list[ReviewReason] = Field(default=[], max_length=4)

    @model_validator(mode="after")
    def validate_reason(self) -> Self:
        if self.manual and not (self.reason or "").strip():
            raise ValueError("reason is required when manual is true")
        return self


class MileageRate(RecordPayload):
    year: int = Field(ge=2000, le=2200)
    cents_per_mile: float = Field(gt=0, le=500)
    # Null: from January 1.
    effective_date: datetime.date | None = None

    @model_validator(mode="after")
    def validate_rate(self) -> Self:
        if round(self.cents_per_mile, 1) != self.cents_per_mile:
            raise ValueError("centsPerMile must have at most one decimal")
        if self.effective_date and self.effective_date.year != self.year:
            raise ValueError(f"effectiveDate must be in year={self.year}")
        return self


TRIP = EntityDefinition("trip", Trip, owner_field="ownerId", is_deletable=True)
MILEAGE_RATE = EntityDefinition("mileageRate", MileageRate, is_deletable=True)
