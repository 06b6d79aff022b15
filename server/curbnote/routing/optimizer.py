"""Proposes a better order for a day, with new times for the visits that move."""

from dataclasses import replace
from datetime import datetime, timedelta

import numpy as np

from curbnote.errors import InvalidInputError
from curbnote.routing.day_model import (
    DayModel,
    Integers,
    build_day_model,
    find_best_order,
    time_orders,
)
from curbnote.routing.drives import build_drive_matrix
from curbnote.routing.estimate import Drive
from curbnote.routing.legs import build_route, list_points
from curbnote.routing.schemas import (
    MAX_OPTIMIZED_STOP_COUNT,
    OptimizedRoutes,
    RouteRequest,
    RouteStop,
    ScheduledRoute,
)
from curbnote.routing.search import search_order

# The time left for the drive to a visit without coordinates.
UNKNOWN_DRIVE = timedelta(minutes=15)


def is_appended(stop: RouteStop) -> bool:
    return stop.lat is None and not stop.fixed_time


def get_end(stop: RouteStop) -> datetime:
    return stop.start + timedelta(minutes=stop.duration_min)


def list_path_drives(drives: list[list[Drive]], order: Integers) -> list[Drive]:
    return [drives[source][target] for source, target in zip([0, *order], order, strict=False)]


def sum_fixed_lateness(request: RouteRequest, route: ScheduledRoute) -> int:
    fixed_ids = {stop.id for stop in request.stops if stop.fixed_time}
    return sum(stop.late_seconds for stop in route.stops if stop.id in fixed_ids)


def free_flexible_visits(request: RouteRequest, scheduled: DayModel) -> DayModel:
    """Let flexible visits start at any time between the present start and end of the day."""
    current_order = np.arange(1, scheduled.visit_count + 1)
    day_start = int((min(stop.start for stop in request.stops) - scheduled.epoch).total_seconds())
    return replace(
        scheduled,
        earliest_starts=np.where(scheduled.is_fixed, scheduled.earliest_starts, day_start),
        end_limit=int(time_orders(scheduled, current_order[None]).ends[0]),
    )


def has_stop_to_append(request: RouteRequest) -> bool:
    """Whether a flexible visit without coordinates is not yet at the end of the day."""
    flags = [is_appended(stop) for stop in request.stops]
    return flags != sorted(flags)


def choose_starts(
    request: RouteRequest, scheduled: DayModel, free: DayModel, order: Integers
) -> list[datetime]:
    """The visits ahead of the first moved one keep their times, unless that costs anything or
    the time is needed for a visit that moves to the end."""
    is_unmoved = np.logical_and.accumulate(np.arange(len(order) + 1) == [0, *order])
    earliest_starts = np.where(is_unmoved, scheduled.earliest_starts, free.earliest_starts)
    kept = replace(free, earliest_starts=earliest_starts)
    kept_score, free_score = (find_best_order(model, order[None])[0] for model in (kept, free))
    model = kept if kept_score <= free_score and not has_stop_to_append(request) else free
    starts = time_orders(model, order[None]).starts
    return [model.epoch + timedelta(seconds=int(start[0])) for start in starts]


def list_proposed_stops(
    request: RouteRequest, order: Integers, starts: list[datetime]
) -> list[RouteStop]:
    located = [stop for stop in request.stops if stop.lat is not None]
    stops = [
        stop if stop.fixed_time else stop.model_copy(update={"start": start})
        for stop, start in zip((located[node - 1] for node in order), starts, strict=True)
    ]
    for stop in request.stops:
        if stop.lat is None and stop.fixed_time:
            stops.insert(sum(other.start <= stop.start for other in stops), stop)
    for stop in filter(is_appended, request.stops):
        start = max(stop.start, max(map(get_end, stops)) + UNKNOWN_DRIVE)
        stops.append(stop.model_copy(update={"start": start}))
    return stops


def is_improvement(
    request: RouteRequest, current: ScheduledRoute, proposed: ScheduledRoute
) -> bool:
    current_lateness = sum_fixed_lateness(request, current)
    proposed_lateness = sum_fixed_lateness(request, proposed)
    if proposed_lateness != current_lateness:
        return proposed_lateness < current_lateness
    if [stop.id for stop in proposed.stops] == [stop.id for stop in request.stops]:
        return False
    # The current total omits the drives to and from such a visit, so it is not comparable.
    return has_stop_to_append(request) or proposed.drive_seconds < current.drive_seconds


def optimize_day(request: RouteRequest) -> OptimizedRoutes:
    if len(request.stops) > MAX_OPTIMIZED_STOP_COUNT:
        raise InvalidInputError(
            "too_many_stops",
            f"stops has {len(request.stops)} items; the limit is {MAX_OPTIMIZED_STOP_COUNT}",
        )
    drives = build_drive_matrix(list_points(request))
    departure = request.departure_time
    current_order = np.arange(1, len(drives))
    current = build_route(departure, request.stops, list_path_drives(drives, current_order))
    unchanged = OptimizedRoutes(current=current, proposed=current)
    if len(current_order) == 0:
        return unchanged

    scheduled = build_day_model(request, drives)
    free = free_flexible_visits(request, scheduled)
    order = search_order(free)
    # Only reaching a fixed visit sooner justifies a later end of the day.
    is_overtime = find_best_order(free, order[None])[0].overtime_seconds > 0
    if is_overtime and sum_fixed_lateness(request, current) == 0:
        return unchanged
    stops = list_proposed_stops(request, order, choose_starts(request, scheduled, free, order))
    proposed = build_route(departure, stops, list_path_drives(drives, order))
    if not is_improvement(request, current, proposed):
        return unchanged
    return OptimizedRoutes(current=current, proposed=proposed)
