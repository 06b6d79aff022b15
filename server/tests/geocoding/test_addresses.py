import pytest
from hypothesis import given
from hypothesis import strategies as st

from curbnote.geocoding.addresses import parse_address


@pytest.mark.parametrize(
    "text",
    [
        "724 S Ann St, Baltimore, MD 21231",
        "724 S. Ann St., Apt 3B, Baltimore, MD 21231",
        "724 S Ann St #3, 21231",
        "724 S Ann St Unit B Baltimore MD 21231",
        "Apt 3B, 724 S Ann St, Baltimore, MD 21231",
        "724 s ann st baltimore maryland 21231-1234",
        "724 S Ann St, Baltimore, MD 212311234",
        "724 S Ann St\nBaltimore, MD 21231, USA",
        "724 S Ann St, Baltimore MD21231",
        "724 S Ann St, Baltimore, MD 21231 (side door)",
        "724 S Ann St, Baltimore, MD 21231 apt 2",
        "724 S Ann St, Baltimore, MD 21231 side door",
        "724 S Ann St, Baltimore, MD 21231, gate code 4417",
        "724 S Ann St, Baltmore, MD 21231",
    ],
)
def test_spellings_of_one_address_parse_alike(text):
    address = parse_address(text)

    assert (address.street, address.city, address.zip) == ("724 s ann st", "Baltimore", "21231")
    assert address.centroid.model_dump() == {"lat": 39.2892, "lng": -76.59, "precision": "zip"}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("21231 Main St Frederick md", ("Frederick", "MD")),
        ("Apt 4, 21231 Main St, Frederick, MD", ("Frederick", "MD")),
        ("12345 Oak Ave, St. Louis, Missouri", ("Saint Louis", "MO")),
        ("10 washington st new york new york", ("New York", "NY")),
        ("1 Capitol St, Charleston, West Virginia", ("Charleston", "WV")),
        ("900 K St NW, Washington, D.C.", ("Washington", "DC")),
        ("5 Elm St, Coeur d’Alene, ID", ("Coeur D Alene", "ID")),
        ("PO Box 21231, Austin, TX", ("Austin", "TX")),
        ("9 Main St, Kalamazoo", ("Kalamazoo", "MI")),
        ("9 Main St, Frederick, MD 00000", ("Frederick", "MD")),
        # The ZIP code is a typing error: it lies in another state.
        ("9 Main St, Frederick, MD 90210", ("Frederick", "MD")),
    ],
)
def test_address_without_a_usable_zip_gets_its_city(text, expected):
    address = parse_address(text)

    assert (address.city, address.state) == expected
    assert (address.zip, address.centroid.precision) == ("", "city")


@pytest.mark.parametrize("text", ["12 Fairfield Ct 21231", "12 Old Fairfield Ct, 21231"])
def test_street_suffix_is_not_read_as_a_state(text):
    assert parse_address(text).zip == "21231"


@pytest.mark.parametrize(
    "text",
    ["", "21231 Main St", "12 Fairfield Ct", "Rural Route 4", "9 Main St, Springfield", "???"],
)
def test_address_without_an_unambiguous_locality_is_not_found(text):
    assert parse_address(text).centroid is None


def test_zip_without_coordinates_is_not_placed_at_latitude_zero():
    assert parse_address("Unit 2050, APO, AE 09012").centroid is None


@given(st.text(max_size=300))
def test_any_text_parses_to_no_pin_or_a_real_one(text):
    centroid = parse_address(text).centroid

    assert centroid is None or centroid.lat != 0
