from contextlib import suppress

from curbnote.errors import NotFoundError
from curbnote.geocoding import nominatim
from curbnote.geocoding.addresses import parse_address
from curbnote.geocoding.schemas import GeocodedPin
from curbnote.geocoding.settings import get_geocoding_settings


def geocode_address(text: str) -> GeocodedPin:
    address = parse_address(text)
    if address.centroid is None:
        raise NotFoundError("address_not_found", "address has no known ZIP code, or city and state")
    if url := get_geocoding_settings().nominatim_url:
        with suppress(nominatim.NominatimUnavailableError), nominatim.create_client(url) as client:
            return nominatim.search_address(client, address) or address.centroid
    return address.centroid
