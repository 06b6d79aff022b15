import pytest

from curbnote.codes.service import search_codes


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("Z47.1", "Z47.1"),
        ("z96651", "Z96.651"),
        ("knee pain right", "M25.561"),
        ("R TKA", "Z96.651"),
        ("COPD", "J44.9"),
        ("chf", "I50.9"),
        ("stroke", "I63.9"),
        ("hypertension", "I10"),
        ("high blood pressure", "I10"),
        ("repeated falls", "R29.6"),
        ("muscle weakness", "M62.81"),
        ("alzheimer’s", "G30.9"),
        ("type 2 diabetes", "E11.9"),
    ],
)
def test_the_expected_code_is_among_the_first_five(text, expected_code):
    assert expected_code in [result.code for result in search_codes(text)[:5]]


def test_a_category_gives_only_its_billable_codes():
    assert [result.code for result in search_codes("I50.2")] == [
        "I50.20",
        "I50.21",
        "I50.22",
        "I50.23",
    ]


@pytest.mark.parametrize("text", ["", "%_", "of the", "xylophone"])
def test_text_that_names_nothing_gives_no_codes(text):
    assert search_codes(text) == []


def test_the_route_takes_the_text_in_its_body(client, factory):
    headers = factory.create_account().headers

    response = client.post("/codes/icd10/search", json={"text": "i10"}, headers=headers)

    assert response.json() == {
        "codes": [{"code": "I10", "description": "Essential (primary) hypertension"}]
    }
