import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event
from zoneinfo import ZoneInfo

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.support.days import build_random_day, find_least_drive_seconds
from curbnote.database import get_engine
from curbnote.routing import optimizer
from curbnote.routing.circuit import solve_circuit
from curbnote.routing.day_model import build_day_model
from curbnote.routing.drives import build_drive_matrix
from curbnote.routing.legs import list_points
from curbnote.routing.schemas import RouteRequest
from tests.routing.builders import build_request, build_stop

ZIGZAG = [
    build_stop("c", 15, "09:00"),
    build_stop("a", 5, "10:30"),
    build_stop("d", 20, "12:00"),
    build_stop("b", 10, "13:30"),
]
ARBITRARY_INSTANTS = st.sampled_from(
    [
        "1900-01-01T00:00:00+14:00",
        "2027-01-12T09:00:00-05:00",
        "2027-01-12T09:07:30.500+05:45",
        "2200-12-31T23:59:00-12:00",
    ]
)
ARBITRARY_STOPS = st.tuples(
    st.just({}) | st.fixed_dictionaries({"lat": st.floats(-90, 90), "lng": st.floats(-180, 180)}),
    st.fixed_dictionaries(
        {
            "start": ARBITRARY_INSTANTS,
            "durationMin": st.integers(0, 240),
            "fixedTime": st.booleans(),
        }
    ),
)


def optimize_stops(*stops, **options):
    return optimizer.optimize_day(RouteRequest.model_validate(build_request(*stops, **options)))


def list_ids(route):
    return [stop.id for stop in route.stops]


def list_times(route):
    zone = ZoneInfo("America/New_York")
    return [(stop.id, f"{stop.start.astimezone(zone):%H:%M}") for stop in route.stops]


def test_optimize_returns_both_orders_with_new_times(post_route):
    routes = post_route("optimize", build_request(*ZIGZAG)).json()

    assert [stop["id"] for stop in routes["current"]["stops"]] == ["c", "a", "d", "b"]
    assert [(stop["id"], stop["start"][11:16]) for stop in routes["proposed"]["stops"]] == [
        ("a", "14:00"),
        ("b", "14:55"),
        ("c", "15:50"),
        ("d", "16:45"),
    ]


def test_best_order_is_returned_with_its_times_unchanged():
    routes = optimize_stops(build_stop("a", 5, "09:00"), build_stop("b", 10, "16:00"))

    assert routes.proposed == routes.current


def test_visits_ahead_of_the_first_moved_one_keep_their_times():
    routes = optimize_stops(
        build_stop("a", 1, "09:00"),
        build_stop("b", 2, "10:30"),
        build_stop("d", 20, "12:00"),
        build_stop("c", 10, "13:30"),
    )

    assert list_times(routes.proposed)[:3] == [("a", "09:00"), ("b", "10:30"), ("c", "11:30")]


def test_visit_without_coordinates_goes_last():
    routes = optimize_stops(build_stop("unknown", None, "08:15"), *ZIGZAG)

    assert list_ids(routes.proposed) == ["a", "b", "c", "d", "unknown"]


def test_visits_close_up_so_that_one_moved_to_the_end_does_not_extend_the_day():
    routes = optimize_stops(
        build_stop("unknown", None, "09:00"),
        build_stop("a", 5, "10:00"),
        build_stop("b", 10, "11:00"),
    )

    assert list_times(routes.proposed) == [("a", "09:00"), ("b", "09:55"), ("unknown", "10:55")]


def test_fixed_visit_without_coordinates_keeps_its_time_free():
    routes = optimize_stops(ZIGZAG[0], build_stop("x", None, "09:45", fixedTime=True), *ZIGZAG[1:])

    assert list_times(routes.proposed)[:3] == [("a", "09:00"), ("x", "09:45"), ("b", "10:40")]


def test_order_that_reaches_a_fixed_visit_on_time_beats_less_driving():
    routes = optimize_stops(
        build_stop("a", 5, "09:00"), build_stop("b", 10, "09:15", fixedTime=True)
    )

    assert [(stop.id, stop.late_seconds) for stop in routes.proposed.stops] == [("b", 0), ("a", 0)]


def test_impossible_day_names_the_late_visit():
    routes = optimize_stops(
        build_stop("a", 5, "09:00", fixedTime=True), build_stop("b", 15, "09:45", fixedTime=True)
    )

    assert [stop.late_seconds for stop in routes.proposed.stops] == [0, 972]


def test_visits_entered_at_one_time_are_ordered():
    stops = [{**stop, "start": ZIGZAG[0]["start"]} for stop in ZIGZAG]

    assert list_ids(optimize_stops(*stops).proposed) == ["a", "b", "c", "d"]


@pytest.mark.parametrize("stops", [[], [build_stop("a", None, "09:00")], ZIGZAG[:1]])
def test_day_with_nothing_to_order_is_unchanged(stops):
    routes = optimize_stops(*stops)

    assert routes.proposed == routes.current


@settings(max_examples=40)
@given(seed=st.integers(0, 10**6), visit_count=st.integers(2, 7))
def test_small_day_is_as_good_as_brute_force(seed, visit_count):
    day = build_random_day(seed, visit_count)

    assert optimizer.optimize_day(day).proposed.drive_seconds <= find_least_drive_seconds(day)


@pytest.mark.parametrize("visit_count", [5, 8, 9, 12, 25])
def test_proposal_is_feasible_and_no_worse(visit_count):
    day = build_random_day(visit_count, visit_count)
    stops_by_id = {stop.id: stop for stop in day.stops}

    routes = optimizer.optimize_day(day)

    proposed = [(stop, stops_by_id[stop.id]) for stop in routes.proposed.stops]
    ends = [stop.start + timedelta(minutes=visit.duration_min) for stop, visit in proposed]
    assert sorted(list_ids(routes.proposed)) == sorted(stops_by_id)
    assert routes.proposed.drive_seconds <= routes.current.drive_seconds
    assert all(stop.late_seconds == 0 for stop, _ in proposed)
    assert all(stop.start == visit.start for stop, visit in proposed if visit.fixed_time)
    assert max(ends) <= optimizer.get_end(day.stops[-1])


@settings(max_examples=60)
@given(st.lists(ARBITRARY_STOPS, max_size=9), ARBITRARY_INSTANTS)
def test_any_valid_day_gets_each_stop_once_and_keeps_fixed_times(stops, departure_time):
    stops = [{**point, **stop, "id": str(index)} for index, (point, stop) in enumerate(stops)]
    day = RouteRequest.model_validate({**build_request(*stops), "departureTime": departure_time})

    proposed = optimizer.optimize_day(day).proposed

    assert sorted(list_ids(proposed)) == [stop.id for stop in day.stops]
    fixed_starts = {(stop.id, stop.start) for stop in day.stops if stop.fixed_time}
    assert fixed_starts <= {(stop.id, stop.start) for stop in proposed.stops}


def test_cp_sat_orders_visits_along_a_road():
    day = RouteRequest.model_validate(build_request(*ZIGZAG))
    scheduled = build_day_model(day, build_drive_matrix(list_points(day)))
    model = optimizer.free_flexible_visits(day, scheduled)

    order = solve_circuit(model, np.arange(1, 5), time_limit_seconds=30)

    assert order.tolist() == [2, 4, 1, 3]


def test_more_than_25_visits_are_refused(post_route):
    stops = [build_stop(str(index), index, "09:00") for index in range(26)]

    response = post_route("optimize", build_request(*stops))

    assert (response.status_code, response.json()["code"]) == (422, "too_many_stops")


def test_running_solve_holds_no_connection_and_blocks_no_request(post_route, monkeypatch):
    started, released = Event(), Event()

    def search_slowly(model):
        started.set()
        released.wait(30)
        return np.arange(1, model.visit_count + 1)

    monkeypatch.setattr(optimizer, "search_order", search_slowly)
    with ThreadPoolExecutor() as executor:
        solve = executor.submit(post_route, "optimize", build_request(*ZIGZAG))
        assert started.wait(30)
        connection_count = get_engine().pool.checkedout()
        legs_status = post_route("legs", build_request(*ZIGZAG)).status_code
        was_solving = not solve.done()
        released.set()

    assert (connection_count, legs_status, was_solving) == (0, 200, True)


def test_importing_the_router_does_not_load_or_tools():
    code = "import sys, curbnote.routing.router; print('ortools' in sys.modules)"

    assert subprocess.check_output([sys.executable, "-c", code], text=True) == "False\n"
