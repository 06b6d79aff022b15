import pytest

from curbnote.drafting.text.notation import convert_numbers
from curbnote.drafting.text.tokens import join_tokens, tokenize_text


def convert_text(text):
    return join_tokens(convert_numbers(tokenize_text(text)))


@pytest.mark.parametrize(
    ("spoken", "expected"),
    [
        ("one twenty eight over seventy six", "128/76"),
        ("one oh eight over sixty-two", "108/62"),
        ("BP 132 over 78", "BP 132/78"),
        ("six out of ten", "6/10"),
        ("three plus out of five", "3+/5"),
        ("four minus out of five", "4-/5"),
        ("ninety out of one twenty six", "90/126"),
        ("one by one point five centimeters", "1 x 1.5 cm"),
        ("one time a week", "1 time a week"),
        ("twenty two times a minute", "22 times a minute"),
        ("one twenty slash eighty", "120/80"),
        ("two plus edema", "2+ edema"),
        ("two by three by point five centimeters", "2 x 3 x 0.5 cm"),
        ("two centimeters by three centimeters", "2 cm by 3 cm"),
        ("ninety eight point four", "98.4"),
        ("point one two five milligrams", "0.125 mg"),
        ("six point two five milligrams", "6.25 mg"),
        ("2 point five milligrams", "2.5 mg"),
        ("a one c and o two sat", "A1c and O2 sat"),
        ("two and a half milligrams", "2.5 mg"),
        ("fingerstick two twelve", "fingerstick 212"),
        ("one hundred and five degrees", "105 degrees"),
        ("a hundred percent", "100%"),
        ("eleven hundred dollars", "1100 dollars"),
        ("two thousand five hundred milliliters", "2500 mL"),
        ("fifty thousand units", "50000 units"),
        ("between one hundred and two hundred", "between 100 and 200"),
        ("one to two liters", "1 to 2 liters"),
        ("three of five sips", "3 of 5 sips"),
        ("an eighty-four-year-old man", "an 84-year-old man"),
        ("PHQ nine eleven", "PHQ 9, 11"),
        ("call nine one one", "call 911"),
        ("a stent in twenty fifteen", "a stent in 2015"),
        ("at two thirty pm", "at 2:30 pm"),
        ("at ten oh five a.m.", "at 10:05 a.m."),
        ("lost five over two weeks", "lost 5 over 2 weeks"),
        ("up to ninety by two weeks", "up to 90 by 2 weeks"),
    ],
)
def test_measurement_is_written_in_clinical_notation(spoken, expected):
    assert convert_text(spoken) == expected


@pytest.mark.parametrize(
    ("spoken", "expected"),
    [
        ("pulse seventy two ninety six percent", "pulse 72, 96%"),
        ("pulse seventy two two liters", "pulse 72, 2 liters"),
        ("temp ninety eight point six one twenty over eighty", "temp 98.6, 120/80"),
        ("one twenty over eighty two liters", "120/80, 2 liters"),
        ("one twenty over eighty two days ago", "120/80, 2 days ago"),
        ("six out of ten two days ago", "6/10, 2 days ago"),
        ("figure of eight fifty four centimeters", "figure of 8, 54 cm"),
        ("all four nineteen days ago", "all four nineteen days ago"),
        ("pulse seventy. Two falls", "pulse 70. 2 falls"),
        ("pulse seventy\ntwo falls", "pulse 70 2 falls"),
    ],
)
def test_adjacent_numbers_stay_separate(spoken, expected):
    assert convert_text(spoken) == expected


@pytest.mark.parametrize(
    "spoken",
    [
        "two twenty five milligram tablets",
        "one forty one sixty",
        "arrived at two thirty",
        "pulled twelve fifty",
        "temp ninety nine seven",
        "pulse seventy two plus edema",
        "pulse eighty two liters",
        "heart rate one hundred two days in a row",
        "lasix twenty one tablet",
        "on the twenty third",
        "on the twenty second",
        "one half tablet",
        "two and a half of them",
        "a few hundred feet",
        "2 hundred feet",
        "twenty 5 units",
    ],
)
def test_ambiguous_number_stays_as_spoken(spoken):
    assert convert_text(spoken) == spoken


@pytest.mark.parametrize(
    "text",
    [
        "one of her daughters",
        "two of them",
        "two of the three children",
        "at one point",
        "one by one",
        "one day at a time",
        "a four wheeled walker",
        "single point cane",
        "[NAME_1] out of bed",
        "MRN 004417, 1,200 mg, 3.50",
    ],
)
def test_prose_and_typed_numbers_are_unchanged(text):
    assert convert_text(text) == text
