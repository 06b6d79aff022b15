from uuid import uuid4

import pytest

from curbnote.geocoding import nominatim
from curbnote.geocoding.addresses import parse_address
from curbnote.geocoding.tasks import refine_pins
from tests.factory import build_item
from tests.json_server import serve_json

ADDRESS = "724 S Ann St, Apt 3B, Baltimore, MD 21231"
CENTROID = {"lat": 39.2892, "lng": -76.59, "pinPrecision": "zip"}
HOUSE = {"lat": 39.2829266, "lng": -76.5914665, "pinPrecision": "house"}
MANUAL = {"lat": 39.283, "lng": -76.5915, "pinPrecision": "manual"}
NO_PIN = {"lat": None, "lng": None, "pinPrecision": None}
HOUSE_RESULT = {"lat": "39.2829266", "lon": "-76.5914665", "place_rank": 30}


class PatientClient:
    def __init__(self, factory):
        self.factory, self.account = factory, factory.create_account()

    def create(self, **payload):
        self.id = self.factory.create_record(self.account, "patient", **payload)

    def update(self, **payload):
        [result] = self.factory.push_items(self.account, build_item("patient", payload, self.id))
        assert result["status"] == 200

    def pull(self):
        return self.factory.pull_payloads(self.account, "patient")[self.id]

    def pull_pin(self):
        return {name: value for name, value in self.pull().items() if name in NO_PIN}


class NominatimMock:
    """Like the real service on a clipped extract, it finds nothing for a unit or a city."""

    def __init__(self):
        self.status, self.result, self.on_search = 200, HOUSE_RESULT, lambda: None

    def handle_request(self, _path, arguments):
        self.on_search()
        return self.status, [self.result] if arguments["q"] == "724 s ann st, 21231" else []


@pytest.fixture
def patient(factory):
    return PatientClient(factory)


@pytest.fixture
def nominatim_mock(geocoding_settings):
    mock = NominatimMock()
    with serve_json(mock.handle_request) as geocoding_settings.nominatim_url:
        yield mock


def post_geocode(factory, address):
    headers = factory.create_account().headers
    return factory.client.post("/geocode", json={"address": address}, headers=headers)


def test_pushed_address_gets_a_centroid_city_and_zip(patient):
    patient.create(address=ADDRESS)

    assert patient.pull().items() >= {**CENTROID, "city": "Baltimore", "zip": "21231"}.items()


def test_unknown_address_is_saved_as_not_found(patient):
    patient.create(address="Rural Route 4")

    assert patient.pull_pin() == {**NO_PIN, "pinPrecision": "not_found"}


def test_payload_with_its_own_coordinates_keeps_them(patient):
    patient.create(address=ADDRESS, lat=39.283, lng=-76.5915)

    assert patient.pull_pin() == MANUAL


@pytest.mark.parametrize("old_pin", [{}, MANUAL])
def test_new_home_is_located_again(patient, old_pin):
    patient.create(address=ADDRESS, **old_pin)

    patient.update(address="9 Main St, Frederick, MD")

    expected = {"pinPrecision": "city", "city": "Frederick", "zip": ""}
    assert patient.pull().items() >= expected.items()


@pytest.mark.parametrize("stale_pin", [NO_PIN, CENTROID, HOUSE])
def test_stale_copy_does_not_replace_a_manual_pin(patient, stale_pin):
    patient.create(address=ADDRESS, **MANUAL)

    patient.update(address=ADDRESS, phone="410-555-0142", **stale_pin)

    assert patient.pull_pin() == MANUAL


@pytest.mark.parametrize(
    "address",
    ["724 s ann st #4, baltimore md 21231", "724 South Ann Street, Baltimore, MD 21231"],
)
def test_manual_pin_survives_a_respelled_address(patient, address):
    patient.create(address=ADDRESS, **MANUAL)

    patient.update(address=address, **NO_PIN)

    assert patient.pull_pin() == MANUAL


def test_manual_pin_can_be_moved_again(patient):
    patient.create(address=ADDRESS, **MANUAL)

    patient.update(lat=39.284)

    assert patient.pull_pin() == {**MANUAL, "lat": 39.284}


def test_nominatim_refines_the_pin_and_keeps_updated_at(patient, nominatim_mock):
    patient.create(address=ADDRESS, updatedAt="2026-01-01T00:00:00.000Z")

    assert patient.pull().items() >= {**HOUSE, "updatedAt": "2026-01-01T00:00:00.000Z"}.items()


def test_unknown_house_number_is_labelled_as_the_street(patient, nominatim_mock):
    nominatim_mock.result = {**HOUSE_RESULT, "place_rank": 26}

    patient.create(address=ADDRESS)

    assert patient.pull()["pinPrecision"] == "street"


def test_pin_moved_during_a_search_is_kept(patient, geocoding_settings):
    patient.create(address=ADDRESS)
    mock = NominatimMock()
    mock.on_search = lambda: patient.update(**MANUAL)

    with serve_json(mock.handle_request) as geocoding_settings.nominatim_url:
        refine_pins([str(uuid4()), patient.id])

    assert patient.pull_pin() == MANUAL


def test_outage_error_does_not_name_the_address(nominatim_mock, geocoding_settings):
    nominatim_mock.status = 503

    with (
        nominatim.create_client(geocoding_settings.nominatim_url) as client,
        pytest.raises(
            nominatim.NominatimUnavailableError, match="^search failed: HTTPStatusError$"
        ),
    ):
        nominatim.search_address(client, parse_address(ADDRESS))


def test_geocode_returns_the_house_from_nominatim(factory, nominatim_mock):
    expected = {"lat": 39.2829266, "lng": -76.5914665, "precision": "house"}

    assert post_geocode(factory, ADDRESS).json() == expected


def test_geocode_returns_the_centroid_while_nominatim_is_down(factory, nominatim_mock):
    nominatim_mock.status = 503

    assert post_geocode(factory, ADDRESS).json()["precision"] == "zip"


def test_geocode_returns_404_for_an_unknown_address(factory):
    response = post_geocode(factory, "Rural Route 4")

    assert (response.status_code, response.json()["code"]) == (404, "address_not_found")


def test_geocode_requires_sign_in(client):
    assert client.post("/geocode", json={"address": ADDRESS}).status_code == 401
