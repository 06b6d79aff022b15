"""The adapter against a loopback mock with Valhalla 3.9's reply shapes and error codes."""

import polyline
import pytest

from tests.json_server import serve_json
from tests.routing.builders import build_request, build_stop

MAP_NORTH_EDGE = 39.5
ISLAND_LNG = -76.7
ROAD_SHAPE = [(39.0, -76.6), (39.012345, -76.612345), (39.05, -76.6)]
OFF_MAP = build_stop("off-map", 100, "04:00")
ON_ISLAND = build_stop("island", 6, "04:00", lng=ISLAND_LNG)
ON_MAINLAND = [build_stop("a", 5, "02:00"), build_stop("b", 10, "03:00")]


def is_on_map(location):
    return location["lat"] < MAP_NORTH_EDGE


def is_connected(source, target):
    return (source["lon"] == ISLAND_LNG) == (target["lon"] == ISLAND_LNG)


def handle_request(path, body):
    locations = body.get("locations") or body["sources"]
    if path == "/locate":
        return 200, [{"edges": [{"way_id": 1}] if is_on_map(item) else None} for item in locations]
    if not all(map(is_on_map, locations)):
        return 400, {"error_code": 171}
    if path == "/sources_to_targets":
        durations, distances = (
            [[value if is_connected(a, b) else None for b in locations] for a in locations]
            for value in (600, 7.5)
        )
        return 200, {"sources_to_targets": {"durations": durations, "distances": distances}}
    if not is_connected(*locations):
        return 400, {"error_code": 442}
    legs = [{"shape": polyline.encode(ROAD_SHAPE, 6)}]
    return 200, {"trip": {"summary": {"time": 600.2, "length": 7.5}, "legs": legs}}


@pytest.fixture(autouse=True)
def valhalla_mock(routing_settings):
    with serve_json(handle_request) as routing_settings.valhalla_url:
        yield


def test_leg_has_the_road_distance_and_shape_with_typical_traffic(post_route):
    plan = post_route("legs", build_request(build_stop("a", 5, "09:00"))).json()

    assert (plan["source"], plan["driveSeconds"], plan["distanceMeters"]) == ("valhalla", 786, 7500)
    assert [(point["lat"], point["lng"]) for point in plan["legs"][0]["shape"]] == ROAD_SHAPE


@pytest.mark.parametrize("stop", [OFF_MAP, ON_ISLAND])
def test_only_the_leg_without_a_road_is_estimated(post_route, stop):
    request = build_request(*ON_MAINLAND, stop, departure="01:00")

    plans = [post_route("legs", request).json(), post_route("optimize", request).json()["current"]]

    for plan in plans:
        assert [leg["source"] for leg in plan["legs"]] == ["valhalla", "valhalla", "estimate"]
        assert plan["source"] == "mixed"


@pytest.mark.parametrize("reply", [(503, {}), (200, {"unexpected": True})])
def test_failing_engine_gives_the_labelled_estimate(post_route, routing_settings, reply):
    request = build_request(*ON_MAINLAND)

    with serve_json(lambda _path, _body: reply) as routing_settings.valhalla_url:
        plans = [
            post_route("legs", request).json(),
            post_route("optimize", request).json()["current"],
        ]

    assert [plan["source"] for plan in plans] == ["estimate", "estimate"]


def test_stopped_engine_gives_the_labelled_estimate(post_route, routing_settings):
    with serve_json(handle_request) as routing_settings.valhalla_url:
        pass

    assert post_route("legs", build_request(*ON_MAINLAND)).json()["source"] == "estimate"
