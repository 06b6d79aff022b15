"""Keeps a patient's pin, city and ZIP code in step with the address. Makes no network call."""

from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy.orm import Session

from curbnote.database import run_after_commit
from curbnote.geocoding.addresses import ParsedAddress, parse_address
from curbnote.geocoding.gazetteer import build_name_key
from curbnote.geocoding.settings import get_geocoding_settings
from curbnote.geocoding.tasks import APPROXIMATE_PRECISIONS, refine_pins
from curbnote.sync.definition import PushedWrite
from curbnote.sync.models import Payload

# From least to most trusted.
PRECISIONS = (None, "not_found", "city", "zip", "street", "house", "manual")
EXACT_PRECISIONS = ("street", "house", "manual")
PATIENTS_PER_TASK = 50


class Pin(NamedTuple):
    lat: float | None
    lng: float | None
    precision: str | None


def read_pin(payload: Payload) -> Pin | None:
    if payload.get("lat") is None or payload.get("lng") is None:
        return None
    return Pin(payload["lat"], payload["lng"], payload.get("pinPrecision"))


def find_centroid(address: str) -> Pin:
    if centroid := parse_address(address).centroid:
        return Pin(centroid.lat, centroid.lng, centroid.precision)
    return Pin(None, None, "not_found" if address.strip() else None)


def is_same_house(first: ParsedAddress, second: ParsedAddress) -> bool:
    """Whether two addresses differ only in unit, spelling, or an added ZIP code or city."""
    pairs = [(first.zip, second.zip), (first.state, second.state)]
    if not (first.zip and second.zip):
        pairs.append((first.city, second.city))
    return (
        first.street != ""
        and build_name_key(first.street) == build_name_key(second.street)
        and all(left == right for left, right in pairs if left and right)
    )


def find_supplied_pin(payload: Payload, stored_payload: Payload | None) -> Pin | None:
    """The payload's own pin, unless it is only a copy of one that the server gave out."""
    pin = read_pin(payload)
    if pin is None:
        return None
    if stored_payload is None:
        return pin if pin.precision in APPROXIMATE_PRECISIONS else label_supplied_pin(pin)
    if pin in (read_pin(stored_payload), find_centroid(stored_payload["address"])):
        return None
    return label_supplied_pin(pin)


def label_supplied_pin(pin: Pin) -> Pin:
    return pin if pin.precision in EXACT_PRECISIONS else pin._replace(precision="manual")


def locate_patient(payload: Payload, stored_payload: Payload | None = None) -> bool:
    """Set the pin, city and ZIP code in `payload`. Return whether Nominatim should refine it."""
    address = parse_address(payload["address"])
    is_unchanged = stored_payload is not None and stored_payload["address"] == payload["address"]
    # The first of the most trusted candidates wins.
    candidates = [find_supplied_pin(payload, stored_payload)]
    if stored_payload and (
        is_unchanged or is_same_house(address, parse_address(stored_payload["address"]))
    ):
        stored_pin = read_pin(stored_payload)
        if stored_pin and (is_unchanged or stored_pin.precision in EXACT_PRECISIONS):
            candidates.append(stored_pin)
    pin = max(
        filter(None, candidates),
        key=lambda candidate: PRECISIONS.index(candidate.precision),
        default=find_centroid(payload["address"]),
    )
    has_moved = stored_payload is not None and not is_unchanged
    payload.update(
        lat=pin.lat,
        lng=pin.lng,
        pinPrecision=pin.precision,
        city=address.city or ("" if has_moved else payload.get("city", "")),
        zip=address.zip or ("" if has_moved else payload.get("zip", "")),
    )
    return pin.precision in APPROXIMATE_PRECISIONS and not is_unchanged


def queue_refinement(session: Session, patient_ids: Iterable[str]) -> None:
    """After the commit, ask Nominatim for these patients' houses, if it is configured."""
    if get_geocoding_settings().nominatim_url is None:
        return
    if "unrefined_patient_ids" not in session.info:
        session.info["unrefined_patient_ids"] = queued_ids = list[str]()
        run_after_commit(session, lambda: send_refinement_tasks(queued_ids))
    session.info["unrefined_patient_ids"].extend(patient_ids)


def send_refinement_tasks(patient_ids: list[str]) -> None:
    for offset in range(0, len(patient_ids), PATIENTS_PER_TASK):
        refine_pins.delay(patient_ids[offset : offset + PATIENTS_PER_TASK])


def update_pin(write: PushedWrite) -> None:
    if locate_patient(write.payload, write.stored_payload):
        queue_refinement(write.session, [write.payload["id"]])


def locate_new_patients(session: Session, payloads: Iterable[Payload]) -> None:
    """`update_pin` for many new patients. Call it before the payloads are stored."""
    patient_ids = [payload["id"] for payload in payloads if locate_patient(payload)]
    queue_refinement(session, patient_ids)
