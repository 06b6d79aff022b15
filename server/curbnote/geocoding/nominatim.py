"""Client of a self-hosted Nominatim."""

import httpx2
from pydantic import BaseModel, TypeAdapter, ValidationError

from curbnote.geocoding.addresses import ParsedAddress
from curbnote.geocoding.schemas import GeocodedPin
from curbnote.schemas import Latitude, Longitude

TIMEOUT_SECONDS = 4
MIN_STREET_RANK = 26
MIN_HOUSE_RANK = 28
# About 55 km. Results outside this box around the centroid are streets of the same name elsewhere.
VIEWBOX_RADIUS_DEGREES = 0.5


class NominatimUnavailableError(Exception):
    pass


class SearchResult(BaseModel):
    lat: Latitude
    lon: Longitude
    place_rank: int


SEARCH_RESULTS = TypeAdapter(list[SearchResult])


def create_client(base_url: str) -> httpx2.Client:
    return httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False)


def list_queries(address: ParsedAddress) -> list[str]:
    """The whole address, then without the city, which a clipped map extract may lack."""
    queries = [f"{address.street}, {address.city}, {address.state} {address.zip}".strip()]
    return [*queries, f"{address.street}, {address.zip}"] if address.zip else queries


def search_address(client: httpx2.Client, address: ParsedAddress) -> GeocodedPin | None:
    """Return the house or the street, or None if Nominatim has neither."""
    if not address.street or address.centroid is None:
        return None
    lat, lng, radius = address.centroid.lat, address.centroid.lng, VIEWBOX_RADIUS_DEGREES
    parameters = {
        "format": "jsonv2",
        "limit": "1",
        "countrycodes": "us",
        "viewbox": f"{lng - radius:.4f},{lat - radius:.4f},{lng + radius:.4f},{lat + radius:.4f}",
        "bounded": "1",
    }
    for query in list_queries(address):
        try:
            response = client.get("/search", params={"q": query, **parameters})
            results = SEARCH_RESULTS.validate_json(response.raise_for_status().content)
        except (httpx2.HTTPError, ValidationError) as error:
            # The original message holds the request URL, and so the address.
            raise NominatimUnavailableError(f"search failed: {type(error).__name__}") from None
        for result in results:
            if result.place_rank >= MIN_STREET_RANK:
                is_house = result.place_rank >= MIN_HOUSE_RANK
                return GeocodedPin(
                    lat=result.lat, lng=result.lon, precision="house" if is_house else "street"
                )
    return None
