"""Client of a self-hosted Valhalla. Its replies are in seconds and kilometers."""

from typing import Any, TypeVar

import httpx2
import polyline
from pydantic import BaseModel, Field, RootModel, ValidationError

from curbnote.routing.estimate import Drive
from curbnote.routing.schemas import Coordinate

TIMEOUT = httpx2.Timeout(6, connect=2)
# Without a cutoff, a point outside the map snaps to a road up to 35 km away.
SEARCH_CUTOFF_METERS = 1000
SHAPE_PRECISION = 6

Reply = TypeVar("Reply", bound=BaseModel)


class ValhallaUnavailableError(Exception):
    pass


class Summary(BaseModel):
    time: float
    length: float


class TripLeg(BaseModel):
    shape: str


class Trip(BaseModel):
    summary: Summary
    legs: list[TripLeg] = Field(min_length=1)


class RouteReply(BaseModel):
    trip: Trip


class LocatedPoint(BaseModel):
    edges: list[Any] | None = None


class Matrices(BaseModel):
    durations: list[list[float | None]]
    distances: list[list[float | None]]


class MatrixReply(BaseModel):
    sources_to_targets: Matrices


def create_client(base_url: str) -> httpx2.Client:
    return httpx2.Client(base_url=base_url, timeout=TIMEOUT, trust_env=False)


def build_locations(points: list[Coordinate]) -> list[dict[str, float]]:
    return [
        {"lat": point.lat, "lon": point.lng, "search_cutoff": SEARCH_CUTOFF_METERS}
        for point in points
    ]


def post_request(
    client: httpx2.Client, path: str, body: dict[str, Any], reply_type: type[Reply]
) -> Reply | None:
    """Return None if Valhalla refuses the points: off the map, unconnected or too far apart."""
    try:
        response = client.post(path, json={"costing": "auto", **body})
        if response.status_code == httpx2.codes.BAD_REQUEST:
            return None
        return reply_type.model_validate_json(response.raise_for_status().content)
    except (httpx2.HTTPError, ValidationError) as error:
        raise ValhallaUnavailableError(f"path={path} failed: {type(error).__name__}") from None


def fetch_drive(client: httpx2.Client, start: Coordinate, end: Coordinate) -> Drive | None:
    body = {"locations": build_locations([start, end]), "directions_type": "none"}
    reply = post_request(client, "/route", body, RouteReply)
    if reply is None:
        return None
    points = polyline.decode(reply.trip.legs[0].shape, SHAPE_PRECISION)
    shape = [Coordinate(lat=lat, lng=lng) for lat, lng in points]
    return Drive(reply.trip.summary.time, reply.trip.summary.length * 1000, shape, "valhalla")


def fetch_matrix(client: httpx2.Client, points: list[Coordinate]) -> dict[tuple[int, int], Drive]:
    """Return the drives that exist, keyed by the indexes of both points. Shapes are straight."""
    # One point outside the map would fail the whole matrix.
    body: dict[str, Any] = {"locations": build_locations(points)}
    located = post_request(client, "/locate", body, RootModel[list[LocatedPoint]])
    indexes = [index for index, point in enumerate(located.root if located else []) if point.edges]
    if len(indexes) < 2:
        return {}
    locations = build_locations([points[index] for index in indexes])
    body = {"sources": locations, "targets": locations, "verbose": False}
    reply = post_request(client, "/sources_to_targets", body, MatrixReply)
    if reply is None:
        return {}
    matrices = reply.sources_to_targets
    return {
        (start, end): Drive(seconds, km * 1000, [points[start], points[end]], "valhalla")
        for start, durations, distances in zip(
            indexes, matrices.durations, matrices.distances, strict=False
        )
        for end, seconds, km in zip(indexes, durations, distances, strict=False)
        if seconds is not None and km is not None
    }
