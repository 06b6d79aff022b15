"""Splits a typed US address into street, city and ZIP code, and finds its centroid."""

import re
from dataclasses import dataclass
from functools import lru_cache

import usaddress

from curbnote.geocoding.gazetteer import (
    Locality,
    build_name_key,
    find_zip_area,
    load_cities,
    normalize_text,
)
from curbnote.geocoding.schemas import GeocodedPin
from curbnote.geocoding.states import STATE_CODES, STATE_NAMES

MAX_CITY_WORD_COUNT = 4
MAX_STATE_WORD_COUNT = 3
STREET_LABEL_PREFIXES = ("AddressNumber", "StreetName")
COUNTRY_PATTERN = re.compile(r"\b(u\.?s\.?a?\.?|united states( of america)?)\W*$", re.IGNORECASE)
UNIT_PATTERN = re.compile(
    r"(?:\b(?:apt|apartment|unit|suite|ste|room|rm|lot|bldg|floor|box)\b\.?\s*#?|#)\s*"
    r"(?:[a-z]?-?\d[\w-]*|[a-z])\b",
    re.IGNORECASE,
)
ZIP_PATTERN = re.compile(r"(?<!\d)([0-9]{5})(?:[-–\s]?\d{4})?(?!\d)")
# State codes that also end a street name: "12 Fairfield Ct", "400 Lincoln NE".
STREET_ENDINGS = ("ct", "ne")


@dataclass(frozen=True)
class ParsedAddress:
    # House number and street name, in lower case and without a unit designator.
    street: str
    city: str
    state: str
    zip: str
    centroid: GeocodedPin | None


def find_city(words: list[str], state: str) -> Locality | None:
    """Match the longest suffix of `words` that is a city of `state`."""
    for word_count in range(min(MAX_CITY_WORD_COUNT, len(words)), 0, -1):
        key = build_name_key(" ".join(words[-word_count:]))
        if locality := load_cities(state).get(key):
            return locality
    return None


def find_city_and_state(words: list[str]) -> Locality | None:
    for word_count in range(MAX_STATE_WORD_COUNT, 0, -1):
        state = STATE_CODES.get(normalize_text(" ".join(words[-word_count:])))
        if state and (city := find_city(words[:-word_count], state)):
            return city
    return None


def split_zip(text: str) -> tuple[str, str]:
    """Return the text before the ZIP code, and the code. A house number is not a ZIP code."""
    for match in ZIP_PATTERN.finditer(text):
        prefix, suffix = text[: match.start()], normalize_text(text[match.end() :])
        is_before_remark = (
            suffix[:1].isalpha()
            and re.search(r"\d.*[a-z]", normalize_text(prefix))
            and not find_city_and_state(re.findall(r"[a-z]+", suffix))
        )
        if not suffix or is_before_remark:
            return prefix, match[1]
    return text, ""


def ends_with_street(labeled_words: list[tuple[str, str]]) -> bool:
    word, label = labeled_words[-1] if labeled_words else ("", "")
    return normalize_text(word) in STREET_ENDINGS and label.startswith(STREET_LABEL_PREFIXES)


def find_unique_city(labeled_words: list[tuple[str, str]]) -> Locality | None:
    """Match a city that is typed without a state, if only one state has it."""
    if any(label == "StateName" for _, label in labeled_words):
        return None
    name = " ".join(word for word, label in labeled_words if label == "PlaceName")
    if not name:
        return None
    key = build_name_key(name)
    localities = [cities[key] for cities in map(load_cities, STATE_NAMES) if key in cities]
    return localities[0] if len(localities) == 1 else None


def build_centroid(city: Locality | None, zip_area: Locality | None) -> GeocodedPin | None:
    if zip_area and zip_area.centroid:
        return GeocodedPin(lat=zip_area.centroid[0], lng=zip_area.centroid[1], precision="zip")
    if city and city.centroid:
        return GeocodedPin(lat=city.centroid[0], lng=city.centroid[1], precision="city")
    return None


@lru_cache(maxsize=256)
def parse_address(address: str) -> ParsedAddress:
    text, zip_code = split_zip(UNIT_PATTERN.sub(" ", COUNTRY_PATTERN.sub("", address)))
    labeled_words = usaddress.parse(text)
    words = text.replace(",", " ").split()
    city = None if ends_with_street(labeled_words) else find_city_and_state(words)
    zip_area = find_zip_area(zip_code) if zip_code else None
    if city and zip_area and city.state != zip_area.state:
        # A ZIP code of another state is a typing error.
        zip_area = None
    if not city and not zip_area:
        city = find_unique_city(labeled_words)
    locality = city or zip_area
    street_words = (
        word for word, label in labeled_words if label.startswith(STREET_LABEL_PREFIXES)
    )
    return ParsedAddress(
        street=" ".join(re.sub(r"[,.\s]", "", word) for word in street_words).lower(),
        city=locality.city if locality else "",
        state=locality.state if locality else "",
        zip=zip_code if zip_area else "",
        centroid=build_centroid(city, zip_area),
    )
