ORIGIN = {"lat": 39.0, "lng": -76.6}
KM_PER_DEGREE = 111.195


def build_instant(time):
    """A local time on a Tuesday in New York."""
    return f"2027-01-12T{time}:00-05:00"


def build_stop(stop_id, km_north, time, **fields):
    """A stop `km_north` of the origin, or without coordinates if that is None."""
    point = {} if km_north is None else {**ORIGIN, "lat": ORIGIN["lat"] + km_north / KM_PER_DEGREE}
    return {"id": stop_id, "start": build_instant(time), "durationMin": 45, **point, **fields}


def build_request(*stops, departure="08:00", origin=ORIGIN):
    return {"origin": origin, "departureTime": build_instant(departure), "stops": list(stops)}
