from datetime import datetime
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, AwareDatetime, Field, PlainSerializer, model_validator

from curbnote.clock import format_instant
from curbnote.schemas import ApiModel, Instant, Latitude, Longitude, Text, validate_year

MAX_OPTIMIZED_STOP_COUNT = 25
MAX_STOP_COUNT = 100

LegSource = Literal["estimate", "valhalla"]


class Coordinate(ApiModel):
    lat: Latitude
    lng: Longitude


class RouteStop(ApiModel):
    id: Text = Field(min_length=1, max_length=100)
    # Both are null for a patient without a pin.
    lat: Latitude | None = None
    lng: Longitude | None = None
    start: Instant
    duration_min: int = Field(ge=0, le=240)
    fixed_time: bool = False

    @model_validator(mode="after")
    def validate_coordinate(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must both be set or both be null")
        return self

    def get_coordinate(self) -> Coordinate | None:
        if self.lat is None or self.lng is None:
            return None
        return Coordinate(lat=self.lat, lng=self.lng)


class RouteRequest(ApiModel):
    origin: Coordinate
    # Its UTC offset gives the local hour for typical traffic.
    departure_time: Annotated[AwareDatetime, AfterValidator(validate_year)]
    # In the current order.
    stops: list[RouteStop] = Field(max_length=MAX_STOP_COUNT)

    @model_validator(mode="after")
    def validate_unique_ids(self) -> Self:
        if len({stop.id for stop in self.stops}) < len(self.stops):
            raise ValueError("stops must have unique ids")
        return self


class RouteLeg(ApiModel):
    """The drive to one stop that has coordinates."""

    stop_id: str
    drive_seconds: int
    # The part of `drive_seconds` that typical traffic adds to the free-flow time.
    traffic_seconds: int
    distance_meters: int
    shape: list[Coordinate]
    source: LegSource


class RoutePlan(ApiModel):
    drive_seconds: int
    distance_meters: int
    legs: list[RouteLeg]
    source: Literal[LegSource, "mixed"]


class ScheduledStop(ApiModel):
    id: str
    # Not an Instant, whose year range a computed start may exceed.
    start: Annotated[datetime, PlainSerializer(format_instant, when_used="json")]
    # How long after `start` the clinician arrives.
    late_seconds: int


class ScheduledRoute(RoutePlan):
    stops: list[ScheduledStop]


class OptimizedRoutes(ApiModel):
    current: ScheduledRoute
    # Equal to `current` when no order is better.
    proposed: ScheduledRoute
