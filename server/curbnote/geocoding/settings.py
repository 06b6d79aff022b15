from functools import cache

from curbnote.settings import EnvironmentSettings


class GeocodingSettings(EnvironmentSettings):
    nominatim_url: str | None = None


@cache
def get_geocoding_settings() -> GeocodingSettings:
    return GeocodingSettings()
