from uuid import UUID

from sqlalchemy.exc import OperationalError

from curbnote.database import open_transaction
from curbnote.geocoding import nominatim
from curbnote.geocoding.addresses import parse_address
from curbnote.geocoding.schemas import GeocodedPin
from curbnote.geocoding.settings import get_geocoding_settings
from curbnote.sync.models import Record
from curbnote.sync.records import lock_scopes, save_records
from curbnote.worker import celery_app

APPROXIMATE_PRECISIONS = ("zip", "city")


def has_approximate_pin(record: Record) -> bool:
    return not record.is_deleted and record.payload.get("pinPrecision") in APPROXIMATE_PRECISIONS


def store_pin(searched: Record, pin: GeocodedPin) -> None:
    """Store `pin` unless the address or the pin changed during the search. Keeps `updatedAt`."""
    with open_transaction() as session:
        lock_scopes(session, [searched.scope_id])
        record = session.get(Record, (searched.id, "patient"))
        if (
            record
            and has_approximate_pin(record)
            and record.scope_id == searched.scope_id
            and record.payload["address"] == searched.payload["address"]
        ):
            pin_fields = {"lat": pin.lat, "lng": pin.lng, "pinPrecision": pin.precision}
            record.payload = {**record.payload, **pin_fields}
            save_records(session, [record])


@celery_app.task(
    autoretry_for=(nominatim.NominatimUnavailableError, OperationalError),
    retry_backoff=10,
    retry_backoff_max=1800,
    max_retries=20,
)
def refine_pins(patient_ids: list[str]) -> None:
    """Replace each centroid with Nominatim's result. Holds no connection during a search."""
    url = get_geocoding_settings().nominatim_url
    if url is None:
        return
    with nominatim.create_client(url) as client:
        for patient_id in patient_ids:
            with open_transaction() as session:
                record = session.get(Record, (UUID(patient_id), "patient"))
            if record is None or not has_approximate_pin(record):
                continue
            if pin := nominatim.search_address(client, parse_address(record.payload["address"])):
                store_pin(record, pin)
