from typing import Literal

from pydantic import Field

from curbnote.schemas import ApiModel, Latitude, Longitude, Text


class GeocodeRequest(ApiModel):
    address: Text = Field(min_length=1, max_length=300)


class GeocodedPin(ApiModel):
    lat: Latitude
    lng: Longitude
    precision: Literal["house", "street", "zip", "city"]
