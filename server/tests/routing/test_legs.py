import pytest

from tests.routing.builders import build_request, build_stop


def test_estimate_follows_the_fitted_formula(post_route):
    plan = post_route("legs", build_request(build_stop("a", 10, "04:00"), departure="03:00")).json()

    assert (plan["driveSeconds"], plan["distanceMeters"], plan["source"]) == (
        817,
        14000,
        "estimate",
    )


@pytest.mark.parametrize(
    ("departure_time", "expected_seconds"),
    [
        ("2027-01-12T17:30:00-05:00", 1168),
        # The same instant, where it is early afternoon.
        ("2027-01-12T14:30:00-08:00", 972),
        ("2027-01-16T17:30:00-05:00", 899),
    ],
)
def test_traffic_follows_the_local_hour_and_day(post_route, departure_time, expected_seconds):
    request = {**build_request(build_stop("a", 10, "18:00")), "departureTime": departure_time}

    assert post_route("legs", request).json()["driveSeconds"] == expected_seconds


def test_each_leg_has_the_traffic_of_its_own_departure(post_route):
    stops = build_stop("a", 10, "16:00"), build_stop("b", 20, "17:30")

    legs = post_route("legs", build_request(*stops, departure="12:00")).json()["legs"]

    assert [leg["trafficSeconds"] for leg in legs] == [155, 351]


def test_stop_without_coordinates_has_no_leg(post_route):
    stops = build_stop("a", 1, "09:00"), build_stop("b", None, "10:00"), build_stop("c", 3, "11:00")

    legs = post_route("legs", build_request(*stops)).json()["legs"]

    assert [(leg["stopId"], leg["distanceMeters"]) for leg in legs] == [("a", 1400), ("c", 2800)]


@pytest.mark.parametrize("name", ["legs", "optimize"])
@pytest.mark.parametrize(
    "request_body",
    [
        build_request(build_stop("a", 1, "09:00", lat=91)),
        build_request(build_stop("a", 1, "09:00", lng=None)),
        build_request(build_stop("a", 1, "09:00"), build_stop("a", 2, "10:00")),
        {**build_request(), "departureTime": "2027-01-12T08:00:00"},
    ],
)
def test_invalid_request_is_refused(post_route, name, request_body):
    response = post_route(name, request_body)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


@pytest.mark.parametrize("name", ["legs", "optimize"])
def test_routes_require_sign_in(client, name):
    assert client.post(f"/routes/{name}", json=build_request()).status_code == 401
