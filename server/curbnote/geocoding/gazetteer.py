"""ZIP and city centroids from the `zipcodes` package (GeoNames data, CC BY 4.0)."""

import re
import unicodedata
from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from statistics import median
from typing import Any

import zipcodes

ABBREVIATIONS = {
    "saint": "st",
    "sainte": "ste",
    "fort": "ft",
    "mount": "mt",
    "north": "n",
    "south": "s",
    "east": "e",
    "west": "w",
    "heights": "hts",
    "street": "st",
    "avenue": "ave",
    "road": "rd",
    "drive": "dr",
    "lane": "ln",
    "court": "ct",
    "place": "pl",
    "boulevard": "blvd",
    "circle": "cir",
    "terrace": "ter",
    "parkway": "pkwy",
    "highway": "hwy",
}


@dataclass(frozen=True, slots=True)
class Locality:
    city: str
    state: str
    centroid: tuple[float, float] | None


def normalize_text(text: str) -> str:
    """Lower-case ASCII words, separated by single spaces."""
    ascii_text = unicodedata.normalize("NFD", text).encode("ascii", "ignore").decode()
    return " ".join(re.findall(r"[a-z0-9]+", re.sub(r"['.]", "", ascii_text.lower())))


def build_name_key(name: str) -> str:
    """The same key for "St. Louis" and "saint louis", or "S Ann St" and "South Ann Street"."""
    return "".join(ABBREVIATIONS.get(word, word) for word in normalize_text(name).split())


def read_centroid(record: dict[str, Any]) -> tuple[float, float] | None:
    lat, lng = float(record["lat"] or 0), float(record["long"] or 0)
    # A latitude of 0 marks a record without coordinates.
    return (lat, lng) if lat else None


@cache
def find_zip_area(zip_code: str) -> Locality | None:
    for record in zipcodes.filter_by(zip_code=zip_code):
        return Locality(record["city"], record["state"], read_centroid(record))
    return None


@cache
def load_cities(state: str) -> dict[str, Locality]:
    """Keyed by `build_name_key`. Loaded by state, since the whole country takes over a second."""
    centroids: dict[str, list[tuple[float, float]]] = defaultdict(list)
    for record in zipcodes.filter_by(state=state):
        if centroid := read_centroid(record):
            for city in (record["city"], *record["acceptable_cities"]):
                centroids[city].append(centroid)
    cities: dict[str, Locality] = {}
    for city, points in centroids.items():
        lats, lngs = zip(*points, strict=True)
        center = (round(median(lats), 5), round(median(lngs), 5))
        cities.setdefault(build_name_key(city), Locality(city, state, center))
    return cities
