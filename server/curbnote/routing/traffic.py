from datetime import datetime

from curbnote.routing.settings import get_routing_settings

SATURDAY = 5


def get_traffic_multiplier(local_time: datetime) -> float:
    """The typical drive time of a departure at `local_time`, over the free-flow time."""
    settings = get_routing_settings()
    is_weekend = local_time.weekday() >= SATURDAY
    return (settings.weekend_traffic if is_weekend else settings.weekday_traffic)[local_time.hour]
