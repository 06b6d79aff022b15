"""Road distance and free-flow time from the straight line, fitted to routes in four US cities."""

import math
from dataclasses import dataclass

from curbnote.routing.schemas import Coordinate, LegSource

EARTH_RADIUS_KM = 6371.0088
DETOUR_FACTOR = 1.4
FITTED_RANGE_KM = 20


@dataclass(frozen=True)
class Drive:
    free_flow_seconds: float
    distance_meters: float
    shape: list[Coordinate]
    source: LegSource


def compute_haversine_km(start: Coordinate, end: Coordinate) -> float:
    lat_sine = math.sin(math.radians(end.lat - start.lat) / 2)
    lng_sine = math.sin(math.radians(end.lng - start.lng) / 2)
    cosines = math.cos(math.radians(start.lat)) * math.cos(math.radians(end.lat))
    return 2 * EARTH_RADIUS_KM * math.asin(min(1, math.sqrt(lat_sine**2 + cosines * lng_sine**2)))


def estimate_drive(start: Coordinate, end: Coordinate) -> Drive:
    km = compute_haversine_km(start, end)
    seconds = 163 * min(km, FITTED_RANGE_KM) ** 0.7 + 46 * max(km - FITTED_RANGE_KM, 0)
    return Drive(seconds, DETOUR_FACTOR * km * 1000, [start, end], "estimate")
