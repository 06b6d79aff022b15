"""Splits a typed US address into street, city and ZIP code, and finds its centroid."""

import re
from dataclasses import dataclass
from functools import lru_cache

import usaddress

from curbnote.geocoding.gazetteer import Locality, build_city_key, load_gazetteer, normalize_text
from curbnote.geocoding.schemas import GeocodedPin
from curbnote.geocoding.states import STATE_CODES

MAX_CITY_WORD_COUNT = 4
MAX_STATE_WORD_COUNT = 3
STREET_LABEL_PREFIXES = ("AddressNumber", "StreetName")
COUNTRY_PATTERN = re.compile(r"\b(u\.?s\.?a?\.?|united states( of america)?)\W*$", re.IGNORECASE)
UNIT_PATTERN = re.compile(
    r"(?:\b(?:apt|apartment|unit|suite|ste|room|rm|lot|bldg|floor|box)\b\.?\s*#?|#)\s*"
    r"(?:[a-z]?-?\d[\w-]*|[a-z])\b",
    re.IGNORECASE,
)
# The last five-digit group, with an optional +4, that no other digit follows.
ZIP_PATTERN = re.compile(r"(?<!\d)(\d{5})(?:[-–\s]?\d{4})?(?!\d)(\D*)$")


@dataclass(frozen=True)
class ParsedAddress:
    # House number and street name, in lower case and without a unit designator.
    street: str
    city: str
    state: str
    zip: str
    centroid: GeocodedPin | None


def split_zip(text: str) -> tuple[str, str]:
    """Return the text before the ZIP code, and the code. A house number is not a ZIP code."""
    match = ZIP_PATTERN.search(text)
    if match is None:
        return text, ""
    prefix, suffix = text[: match.start()], match[2].strip()
    # Words after the code are a remark only if punctuation sets them off from a whole address.
    if re.search(r"[^\W_]", suffix) and (not re.search(r"\d", prefix) or suffix[0].isalpha()):
        return text, ""
    return prefix, match[1]


def find_city(words: list[str], state: str) -> tuple[list[str], Locality] | None:
    """Match the longest suffix of `words` that is a city of `state`; also return the rest."""
    for word_count in range(min(MAX_CITY_WORD_COUNT, len(words)), 0, -1):
        key = build_city_key(" ".join(words[-word_count:]))
        if locality := load_gazetteer().by_city.get(key, {}).get(state):
            return words[:-word_count], locality
    return None


def find_city_and_state(words: list[str]) -> tuple[list[str], Locality] | None:
    for word_count in range(MAX_STATE_WORD_COUNT, 0, -1):
        state = STATE_CODES.get(normalize_text(" ".join(words[-word_count:])))
        if state and (match := find_city(words[:-word_count], state)):
            return match
    return None


def find_unique_city(labeled_words: list[tuple[str, str]]) -> Locality | None:
    """Match a city that is typed without a state, if only one state has it."""
    if any(label == "StateName" for _, label in labeled_words):
        return None
    name = " ".join(word for word, label in labeled_words if label == "PlaceName")
    localities = list(load_gazetteer().by_city.get(build_city_key(name), {}).values())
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
    words = text.replace(",", " ").split()
    labeled_words = usaddress.parse(f"{text} {zip_code}")
    zip_area = load_gazetteer().by_zip.get(zip_code)
    match = find_city_and_state(words)
    # Without a state, the last words may be the street's: "12 Fairfield Ct 21231".
    if match and zip_area and match[1].state != zip_area.state:
        if len(match[0]) > 1:
            zip_area = None
        else:
            match = None
    elif match and len(match[0]) == 1 and match[0][0].isdigit():
        match = None
    city = match[1] if match else None if zip_area else find_unique_city(labeled_words)
    locality = city or zip_area
    street_words = (
        word for word, label in labeled_words if label.startswith(STREET_LABEL_PREFIXES)
    )
    return ParsedAddress(
        street=" ".join(street_words).replace(",", "").replace(".", "").lower(),
        city=locality.city if locality else "",
        state=locality.state if locality else "",
        zip=zip_code if zip_area else "",
        centroid=build_centroid(city, zip_area),
    )
