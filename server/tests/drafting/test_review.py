import pytest

from curbnote.drafting.llm.alignment import align_sentences
from curbnote.drafting.llm.client import LlmSections
from curbnote.drafting.review.check import review_draft
from curbnote.drafting.text.cleaning import clean_transcript


def review_text(transcript, drafted_text=None):
    """Review a draft whose Objective is `drafted_text`, by default the transcript itself."""
    tokens = clean_transcript(transcript)
    objective = drafted_text or transcript
    sections = LlmSections(subjective="", objective=objective, assessment="", plan="")
    flags = review_draft(transcript, tokens, align_sentences(tokens, sections))
    return [(flag.reason, flag.text) for flag in flags]


@pytest.mark.parametrize(
    ("transcript", "drafted_text"),
    [
        ("pressure one twenty over eighty", "Pressure 120/80."),
        ("walked one hundred fifty feet", "Walked one hundred fifty feet."),
        ("takes one thousand milligrams", "Takes 1,000 mg."),
        ("she doesn't drive", "She does not drive."),
        ("no pain walked outside no pain", "No pain. Walked outside. No pain."),
        ("[NAME_1] walked with [NAME_2]", "[NAME_1] walked with [NAME_2]."),
    ],
)
def test_faithful_draft_has_no_flags(transcript, drafted_text):
    assert review_text(transcript, drafted_text) == []


@pytest.mark.parametrize(
    ("transcript", "drafted_text", "expected_flag"),
    [
        ("walked outside", "Walked 50 feet outside.", ("number_not_in_transcript", "50")),
        ("[NAME_1] had a fall", "[NAME_1] had 1 fall.", ("number_not_in_transcript", "1")),
        ("the knee is sore", "The left knee is sore.", ("side_not_in_transcript", "left")),
        ("the calf is tender", "The calf is not tender.", ("negation_not_in_transcript", "not")),
        ("walked fifty feet", "Walked.", ("value_missing_from_draft", "fifty")),
        ("no cane no walker", "Cane, no walker.", ("value_missing_from_draft", "no")),
        ("the left knee is sore", "The knee is sore.", ("value_missing_from_draft", "left")),
    ],
)
def test_added_or_missing_value_is_flagged(transcript, drafted_text, expected_flag):
    assert review_text(transcript, drafted_text) == [expected_flag]


def test_number_moved_to_another_sentence_is_flagged():
    transcript = "takes lasix forty milligrams daily and the coreg is twenty milligrams at night"

    flags = review_text(transcript, "Takes lasix 20 mg daily. The coreg is 40 mg at night.")

    assert flags[:2] == [("number_not_in_transcript", "20"), ("number_not_in_transcript", "40")]


def test_applied_correction_is_flagged_and_its_retracted_value_is_not_missed():
    flags = review_text("left knee sorry right knee is sore", "Right knee is sore.")

    assert flags == [("self_correction", "Right")]


@pytest.mark.parametrize(
    ("text", "value"),
    [
        ("BP 320/80.", "320/80"),
        ("Blood pressure was 70/120.", "70/120"),
        ("Heart rate 720.", "720"),
        ("Respirations 80.", "80"),
        ("Temp 9.84.", "9.84"),
        ("SpO2 194%.", "194"),
        ("Sat 9% on room air.", "9"),
        ("Fingerstick was 2120.", "2120"),
        ("Pain 60/10.", "60/10"),
    ],
)
def test_implausible_vital_is_flagged(text, value):
    assert review_text(text) == [("implausible_vital", value)]


@pytest.mark.parametrize(
    ("text", "abbreviation"),
    [
        ("Lantus 10 U nightly.", "10 U"),
        ("Lantus 10u nightly.", "10u"),
        ("Vitamin D 2000 IU.", "IU"),
        ("Aspirin QD.", "QD"),
        ("Lasix q.o.d. now.", "q.o.d"),
        ("Warfarin 5.0 mg.", "5.0 mg"),
        ("Warfarin 2.50mg.", "2.50mg"),
    ],
)
def test_do_not_use_abbreviation_is_flagged(text, abbreviation):
    assert review_text(text) == [("do_not_use_abbreviation", abbreviation)]


@pytest.mark.parametrize(
    "text",
    [
        "BP 128/76, pulse 72, temp 36.8, SpO2 94%.",
        "Pedal pulse 2+, and he sat 10 minutes.",
        "Takes 10 units QID and 50 mg.",
        "Creatinine 1.0 mg/dL, wound 2.0 cm.",
        "Made 2 U-turns.",
    ],
)
def test_ordinary_values_are_not_flagged(text):
    assert review_text(text) == []


@pytest.mark.parametrize(
    ("text", "number"),
    [
        ("Pulse eighty two liters by cannula.", "eighty two"),
        ("Lasix forty two times a day.", "forty two"),
        ("INR two point five two days ago.", "two point five two"),
        ("Two twenty five milligram tablets.", "Two twenty five"),
        ("Temp ninety nine seven.", "ninety nine seven"),
    ],
)
def test_number_with_two_readings_is_flagged(text, number):
    assert review_text(text) == [("ambiguous_number", number)]


@pytest.mark.parametrize(
    "text", ["Arrived at two thirty.", "Back in two three days.", "Two point discrimination."]
)
def test_time_range_or_name_in_words_is_not_flagged(text):
    assert review_text(text) == []


def test_finding_with_its_own_score_is_not_flagged():
    assert review_text("denies falls pain 6/10", "Denies falls. Pain 6/10.") == []


def test_finding_split_from_a_negated_list_is_flagged():
    flags = review_text("denies fever chest pain at night", "Denies fever. Chest pain at night.")

    assert flags == [("negation_scope", "Chest pain")]


@pytest.mark.parametrize(
    ("transcript", "drafted_text", "item"),
    [
        ("not taking lasix the inhaler or iron", "Not taking lasix. The inhaler or iron.", "The"),
        ("cannot drive cook", "Cannot drive. Cook.", "Cook"),
        ("has not had fever body aches", "Has not had fever. Body aches.", "Body aches"),
    ],
)
def test_item_split_from_a_negated_verb_is_flagged(transcript, drafted_text, item):
    assert review_text(transcript, drafted_text) == [("negation_scope", item)]


@pytest.mark.parametrize(
    "transcript", ["Denies fever. Chest pain at night.", "denies fever\npain at night"]
)
def test_finding_after_a_dictated_sentence_end_is_not_flagged(transcript):
    assert review_text(transcript) == []
