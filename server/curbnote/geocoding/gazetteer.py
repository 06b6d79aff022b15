"""ZIP and city centroids from the `zipcodes` package (GeoNames data, CC BY 4.0)."""

import re
import unicodedata
from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from statistics import median
from threading import Lock

import zipcodes

BUILD_LOCK = Lock()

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


@dataclass(frozen=True)
class Gazetteer:
    by_zip: dict[str, Locality]
    # Keyed by `build_name_key`, then by state code.
    by_city: dict[str, dict[str, Locality]]


def normalize_text(text: str) -> str:
    """Lower-case ASCII words, separated by single spaces."""
    ascii_text = unicodedata.normalize("NFD", text).encode("ascii", "ignore").decode()
    return " ".join(re.findall(r"[a-z0-9]+", re.sub(r"['.]", "", ascii_text.lower())))


def build_name_key(name: str) -> str:
    """The same key for "St. Louis" and "saint louis", or "S Ann St" and "South Ann Street"."""
    return "".join(ABBREVIATIONS.get(word, word) for word in normalize_text(name).split())


def load_gazetteer() -> Gazetteer:
    """Built once per process: `cache` alone would let simultaneous first calls each build it."""
    with BUILD_LOCK:
        return build_gazetteer()


@cache
def build_gazetteer() -> Gazetteer:
    by_zip = {}
    centroids: dict[tuple[str, str], list[tuple[float, float]]] = defaultdict(list)
    for record in zipcodes.filter_by():
        lat, lng = float(record["lat"] or 0), float(record["long"] or 0)
        # A latitude of 0 marks a record without coordinates.
        centroid = (lat, lng) if lat else None
        by_zip[record["zip_code"]] = Locality(record["city"], record["state"], centroid)
        for city in (record["city"], *record["acceptable_cities"]) if centroid else ():
            centroids[city, record["state"]].append((lat, lng))
    by_city: dict[str, dict[str, Locality]] = defaultdict(dict)
    for (city, state), points in centroids.items():
        lats, lngs = zip(*points, strict=True)
        center = (round(median(lats), 5), round(median(lngs), 5))
        by_city[build_name_key(city)].setdefault(state, Locality(city, state, center))
    return Gazetteer(by_zip, dict(by_city))
