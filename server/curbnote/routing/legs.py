"""Drive times along the stops in their given order and at their given times."""

from datetime import datetime, timedelta

from curbnote.routing.drives import list_drives
from curbnote.routing.estimate import Drive
from curbnote.routing.schemas import (
    Coordinate,
    RouteLeg,
    RoutePlan,
    RouteRequest,
    RouteStop,
    ScheduledRoute,
    ScheduledStop,
)
from curbnote.routing.traffic import get_traffic_multiplier


def list_points(request: RouteRequest) -> list[Coordinate]:
    """The origin, then each stop that has coordinates."""
    return [request.origin, *filter(None, (stop.get_coordinate() for stop in request.stops))]


def build_leg(stop_id: str, drive: Drive, departure: datetime) -> RouteLeg:
    drive_seconds = round(drive.free_flow_seconds * get_traffic_multiplier(departure))
    return RouteLeg(
        stop_id=stop_id,
        drive_seconds=drive_seconds,
        traffic_seconds=max(0, drive_seconds - round(drive.free_flow_seconds)),
        distance_meters=round(drive.distance_meters),
        shape=drive.shape,
        source=drive.source,
    )


def build_route(departure: datetime, stops: list[RouteStop], drives: list[Drive]) -> ScheduledRoute:
    """`drives` has one item for each stop with coordinates. A late visit delays the next leg."""
    remaining_drives = iter(drives)
    legs, scheduled_stops = [], []
    clock = departure.replace(microsecond=0)
    for stop in stops:
        if stop.lat is not None:
            legs.append(build_leg(stop.id, next(remaining_drives), clock))
            clock += timedelta(seconds=legs[-1].drive_seconds)
        late_seconds = max(0, int((clock - stop.start).total_seconds()))
        scheduled_stops.append(
            ScheduledStop(id=stop.id, start=stop.start, late_seconds=late_seconds)
        )
        clock = max(clock, stop.start.astimezone(departure.tzinfo))
        clock += timedelta(minutes=stop.duration_min)
    sources = {leg.source for leg in legs if leg.distance_meters > 0} or {"estimate"}
    return ScheduledRoute(
        drive_seconds=sum(leg.drive_seconds for leg in legs),
        distance_meters=sum(leg.distance_meters for leg in legs),
        legs=legs,
        source=sources.pop() if len(sources) == 1 else "mixed",
        stops=scheduled_stops,
    )


def plan_legs(request: RouteRequest) -> RoutePlan:
    drives = list_drives(list_points(request))
    return build_route(request.departure_time, request.stops, drives)
