"""Free-flow drives: from Valhalla where it has an answer, and otherwise estimated."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from itertools import pairwise

from curbnote.routing import valhalla
from curbnote.routing.estimate import Drive, estimate_drive
from curbnote.routing.schemas import Coordinate
from curbnote.routing.settings import get_routing_settings

logger = logging.getLogger(__name__)


@contextmanager
def tolerate_outage() -> Iterator[None]:
    try:
        yield
    except valhalla.ValhallaUnavailableError as error:
        logger.warning("Valhalla is unavailable, estimating drives: %s", error)


def list_drives(points: list[Coordinate]) -> list[Drive]:
    """The drive from each point to the next."""
    pairs = list(pairwise(points))
    drives = [estimate_drive(start, end) for start, end in pairs]
    if url := get_routing_settings().valhalla_url:
        with tolerate_outage(), valhalla.create_client(url) as client:
            for index, (start, end) in enumerate(pairs):
                if start != end:
                    drives[index] = valhalla.fetch_drive(client, start, end) or drives[index]
    return drives


def build_drive_matrix(points: list[Coordinate]) -> list[list[Drive]]:
    drives = [[estimate_drive(start, end) for end in points] for start in points]
    if url := get_routing_settings().valhalla_url:
        with tolerate_outage(), valhalla.create_client(url) as client:
            for (start, end), drive in valhalla.fetch_matrix(client, points).items():
                drives[start][end] = drive
    return drives
