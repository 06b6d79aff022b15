from functools import cache
from typing import Annotated

from pydantic import Field

from curbnote.settings import EnvironmentSettings

# One multiplier of the free-flow time for each local hour, from 0 to 23.
HourlyMultipliers = Annotated[
    list[Annotated[float, Field(ge=0.5, le=5)]], Field(min_length=24, max_length=24)
]


class RoutingSettings(EnvironmentSettings):
    valhalla_url: str | None = None
    weekday_traffic: HourlyMultipliers = [
        *[1.0] * 6,
        *[1.1, 1.31, 1.31],
        *[1.19] * 6,
        *[1.3, 1.43, 1.43, 1.25, 1.1, 1.1, 1.1, 1.0, 1.0],
    ]
    weekend_traffic: HourlyMultipliers = [*[1.0] * 6, *[1.1] * 16, 1.0, 1.0]


@cache
def get_routing_settings() -> RoutingSettings:
    return RoutingSettings()
