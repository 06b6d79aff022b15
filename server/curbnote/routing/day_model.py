"""A day's located visits as arrays, so that thousands of orders are timed in one call.

Node 0 is the origin, and node `i` is visit `i - 1`. Times are whole seconds from `epoch`, the
start of the local hour of departure.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from curbnote.routing.estimate import Drive
from curbnote.routing.schemas import RouteRequest
from curbnote.routing.traffic import get_traffic_multiplier

HOUR_SECONDS = 3600
HOURS_PER_WEEK = 168
# A visit that gets a new time starts on a multiple of five minutes.
SLOT_SECONDS = 300

Integers = NDArray[np.int64]


class Score(NamedTuple):
    """Lower is better; an earlier field outweighs all later ones."""

    # Fixed visits that follow one with a later time.
    inversion_count: int
    late_seconds: int
    overtime_seconds: int
    drive_seconds: int


class Timing(NamedTuple):
    # One row per field of Score, one column per order.
    scores: Integers
    # One array per position in the order, one item per order.
    starts: list[Integers]
    ends: Integers


@dataclass(frozen=True)
class DayModel:
    epoch: datetime
    departure: int
    free_flow_seconds: NDArray[np.float64]
    hourly_multipliers: NDArray[np.float64]
    durations: Integers
    is_fixed: NDArray[np.bool_]
    # A fixed visit's time, and the earliest start of a flexible one.
    earliest_starts: Integers
    # The fixed visits without coordinates, as sorted (start, end) pairs.
    blocked_intervals: list[tuple[int, int]]
    end_limit: int

    @property
    def visit_count(self) -> int:
        return len(self.durations) - 1


def round_up_to_slot(seconds: Integers) -> Integers:
    return -(-seconds // SLOT_SECONDS) * SLOT_SECONDS


def build_day_model(request: RouteRequest, drives: list[list[Drive]]) -> DayModel:
    """The day as scheduled: each visit waits for its own start time."""
    epoch = request.departure_time.replace(minute=0, second=0, microsecond=0)
    starts = {stop.id: int((stop.start - epoch).total_seconds()) for stop in request.stops}
    located = [stop for stop in request.stops if stop.lat is not None]
    return DayModel(
        epoch=epoch,
        departure=int((request.departure_time - epoch).total_seconds()),
        free_flow_seconds=np.array([[drive.free_flow_seconds for drive in row] for row in drives]),
        hourly_multipliers=np.array(
            [get_traffic_multiplier(epoch + timedelta(hours=h)) for h in range(HOURS_PER_WEEK)]
        ),
        durations=np.array([0, *(stop.duration_min * 60 for stop in located)]),
        is_fixed=np.array([False, *(stop.fixed_time for stop in located)]),
        earliest_starts=np.array([0, *(starts[stop.id] for stop in located)]),
        blocked_intervals=sorted(
            (starts[stop.id], starts[stop.id] + stop.duration_min * 60)
            for stop in request.stops
            if stop.lat is None and stop.fixed_time
        ),
        end_limit=0,
    )


def time_legs(
    model: DayModel, departures: Integers, sources: Integers, targets: Integers
) -> tuple[Integers, Integers]:
    """Return the duration of each drive, and the start of the visit that it leads to."""
    multipliers = model.hourly_multipliers[departures // HOUR_SECONDS % HOURS_PER_WEEK]
    legs = np.rint(model.free_flow_seconds[sources, targets] * multipliers).astype(np.int64)
    arrivals, earliest = departures + legs, model.earliest_starts[targets]
    delayed_starts = np.where(model.is_fixed[targets], arrivals, round_up_to_slot(arrivals))
    return legs, np.where(arrivals <= earliest, earliest, delayed_starts)


def time_orders(model: DayModel, orders: Integers) -> Timing:
    """Drive each row of `orders`, with the traffic of the hour in which each leg departs."""
    order_count = len(orders)
    clock = np.full(order_count, model.departure)
    last_fixed_start = np.full(order_count, np.iinfo(np.int64).min)
    previous, inversions, lateness, driving = np.zeros((4, order_count), dtype=np.int64)
    starts = []
    for nodes in np.ascontiguousarray(orders.T):
        earliest, durations = model.earliest_starts[nodes], model.durations[nodes]
        is_fixed = model.is_fixed[nodes]
        legs, start = time_legs(model, clock, previous, nodes)
        for blocked_start, blocked_end in model.blocked_intervals:
            is_after = np.where(is_fixed, earliest, start + durations) > blocked_start
            clock = np.where(is_after, np.maximum(clock, blocked_end), clock)
            legs, start = time_legs(model, clock, previous, nodes)
        inversions += is_fixed & (earliest < last_fixed_start)
        last_fixed_start = np.where(is_fixed, earliest, last_fixed_start)
        lateness += is_fixed * (start - earliest)
        driving += legs
        clock = start + durations
        previous = nodes
        starts.append(start)
    overtime = np.maximum(0, clock - model.end_limit)
    return Timing(np.stack([inversions, lateness, overtime, driving]), starts, clock)


def find_best_order(model: DayModel, orders: Integers) -> tuple[Score, Integers]:
    """Among equal scores, the first row of `orders` wins."""
    scores = time_orders(model, orders).scores
    indexes = np.arange(len(orders))
    for field in scores:
        indexes = indexes[field[indexes] == field[indexes].min()]
    return Score(*scores[:, indexes[0]].tolist()), orders[indexes[0]]
