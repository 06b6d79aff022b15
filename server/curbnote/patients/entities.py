from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from curbnote.geocoding.pins import update_pin
from curbnote.schemas import ApiModel, Instant, Latitude, Longitude, Text
from curbnote.sync.definition import EntityDefinition, RecordPayload

PinPrecision = Literal["manual", "house", "street", "zip", "city", "not_found"]


class PatientDetails(ApiModel):
    first_name: Text = Field(min_length=1, max_length=100)
    last_name: Text = Field(min_length=1, max_length=100)
    mrn: Text | None = Field(default=None, max_length=40)
    dob: date
    diagnosis: Text = Field(default="", max_length=300)
    precautions: Text = Field(default="", max_length=500)
    # The whole address on one line. `city` and `zip` are derived from it.
    address: Text = Field(default="", max_length=300)
    city: Text = Field(default="", max_length=100)
    zip: Text = Field(default="", max_length=10)
    phone: Text | None = Field(default=None, max_length=40)
    payer: Text | None = Field(default=None, max_length=100)


class Patient(RecordPayload, PatientDetails):
    org_id: UUID | None = None
    owner_id: UUID
    lat: Latitude | None = None
    lng: Longitude | None = None
    # Null until the address has been geocoded.
    pin_precision: PinPrecision | None = None
    deleted_at: Instant | None = None


PATIENT = EntityDefinition(
    "patient", Patient, org_field="orgId", owner_field="ownerId", prepare_write=update_pin
)
