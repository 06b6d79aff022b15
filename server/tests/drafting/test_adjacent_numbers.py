import pytest

from curbnote.drafting.service import create_builtin_draft


def draft_text_and_flags(transcript):
    draft = create_builtin_draft(transcript)
    text = " ".join(sentence.text for sentence in draft.sentences).lower()
    return text, [(flag.reason, flag.text.lower()) for flag in draft.review_flags]


@pytest.mark.parametrize(
    ("before", "number", "after"),
    [
        ("pulse", "eighty two", "falls since last visit"),
        ("pulse", "eighty one", "fall since last visit"),
        ("pulse", "sixty eight", "episodes of dizziness"),
        ("pulse after walking", "ninety two", "rest breaks"),
        ("respirations", "twenty two", "pillows at night"),
        ("sugar", "one forty two", "units of humalog given"),
        ("sugar before lunch", "one fifty four", "units given"),
        ("glucose", "two hundred one", "unit per scale"),
        ("weight", "one eighty two", "pounds up since monday"),
        ("inr", "two point five two", "milligrams of warfarin tonight"),
        ("knee flexion", "ninety five", "steps with one rail"),
        ("abduction", "ninety two", "pound weight for curls"),
        ("grip right forty five pounds left", "twenty two", "trials each"),
        ("moca", "twenty two", "errors on the clock"),
        ("moca", "twenty two out of thirty two", "errors on the clock"),
        ("she's", "eighty two", "falls in the last month"),
        ("she is", "eighty two", "falls this year"),
        ("rent", "nine hundred two", "months behind"),
        ("jevity", "one point five two", "cans three times a day"),
        ("blood pressure", "one sixty over ninety two", "missed doses this week"),
        ("potassium", "twenty two", "tablets twice a day"),
        ("lisinopril", "twenty one", "daily"),
        ("metformin", "five hundred two", "at night"),
    ],
)
def test_number_that_may_end_with_a_count_stays_as_spoken_and_is_flagged(before, number, after):
    text, flags = draft_text_and_flags(f"{before} {number} {after}")

    assert f"{number} {after.split()[0]}" in text
    assert flags == [("ambiguous_number", number)]


@pytest.mark.parametrize(
    ("transcript", "expected"),
    [
        ("pulse eighty two beats per minute", "82 beats"),
        ("pulse eighty two respirations eighteen", "pulse 82"),
        ("pulse eighty two lungs clear", "pulse 82"),
        ("pulse eighty two denies pain", "pulse 82"),
        ("pulse eighty two fall risk is high", "pulse 82"),
        ("pulse seventy one falls none", "pulse 71"),
        ("heart rate one oh two rest breaks as needed", "rate 102"),
        ("sugar one forty two milligrams per deciliter", "142 mg"),
        ("weight one eighty two pounds up from one eighty", "182 pounds"),
        ("bp one thirty eight over eighty two feet intact", "138/82"),
        ("bp one twenty over eighty two times three readings", "120/82 times 3"),
        ("shoulder flexion twenty five reps", "25 reps"),
        ("naming twenty out of thirty two trials", "20/32 trials"),
        ("she's eighty two years old", "82 years"),
        ("he's at thirty four units", "34 units"),
        ("lantus twenty two at bedtime", "lantus 22"),
        ("metoprolol twenty five daily", "metoprolol 25"),
        ("climbed twenty two steps", "22 steps"),
    ],
)
def test_number_whose_context_decides_the_reading_is_converted(transcript, expected):
    text, flags = draft_text_and_flags(transcript)

    assert expected in text
    assert flags == []
