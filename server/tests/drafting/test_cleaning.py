import pytest

from curbnote.drafting.text.cleaning import clean_transcript
from curbnote.drafting.text.tokens import join_tokens


def clean_text(text):
    return join_tokens(clean_transcript(text))


def has_correction(text):
    return any(token.is_correction for token in clean_transcript(text))


@pytest.mark.parametrize(
    ("spoken", "expected"),
    [
        ("um she slept uh badly", "she slept badly"),
        ("She slept in the, um, recliner.", "She slept in the recliner."),
        ("one twenty uh over eighty", "120/80"),
        ("he was you know tired er she helped", "he was tired she helped"),
        ("he fell on the on the steps", "he fell on the steps"),
        ("i'll um i'll call", "i'll call"),
        ("naming was 60% er with cues", "naming was 60% with cues"),
        ("He turned with, like, min assist.", "He turned with min assist."),
    ],
)
def test_fillers_are_removed(spoken, expected):
    assert clean_text(spoken) == expected


def test_two_sides_with_only_a_filler_between_them_are_kept_and_marked():
    text = "the left uh right knee"

    assert (clean_text(text), has_correction(text)) == ("the left right knee", True)


def test_number_split_by_a_filler_stays_in_words():
    assert clean_text("takes two um twenty milligrams") == "takes two twenty milligrams"


@pytest.mark.parametrize(
    "text",
    [
        "went to the er last night",
        "takes metoprolol er daily",
        "shoulder ER is limited",
        "she asked do you know my son",
        "sustained ah was loud",
        "he said uh huh",
        "flexion 120 er 45",
        "she gave her her pills",
        "down to, like, 30 a day",
    ],
)
def test_words_that_resemble_fillers_are_kept(text):
    assert clean_text(text) == text


@pytest.mark.parametrize(
    ("spoken", "expected"),
    [
        ("no falls comma no pain period", "no falls, no pain."),
        ("pain at rest period none at night full stop", "pain at rest. none at night."),
        ("twice a week period", "twice a week."),
        ("needs min a period gait is slow period", "needs min a. gait is slow."),
        ("she said open quote enough close quote period", "she said “enough”."),
        ("got a quote and said quote too much unquote", "got a quote and said “too much”"),
        ("needed a rest period comma then walked period", "needed a rest period, then walked."),
        ("had colon cancer comma now well period", "had colon cancer, now well."),
    ],
)
def test_spoken_punctuation_is_obeyed(spoken, expected):
    assert clean_text(spoken) == expected


@pytest.mark.parametrize(
    "text",
    [
        "after a period of rest",
        "through the certification period",
        "after his colon resection",
        "they placed a new line",
        "comma-shaped scar",
    ],
)
def test_punctuation_words_in_their_ordinary_sense_are_kept(text):
    assert clean_text(text) == text


@pytest.mark.parametrize(
    ("spoken", "expected"),
    [
        ("her left knee sorry right knee replacement", "her right knee replacement"),
        ("twenty milligrams, correction, forty milligrams daily", "40 mg daily"),
        ("once a week no wait twice a week", "twice a week"),
        ("seventy percent, I mean seventy five percent.", "75%."),
        ("their nephew sorry their grandson came", "their grandson came"),
        ("on the left, no, I'm sorry, on the right", "on the right"),
        ("at thirty four units, or rather thirty six.", "at 36 units."),
        ("the left no the right leg", "the right leg"),
        ("five out of ten, actually, six out of ten", "6/10"),
        ("a spica cast, sorry, a long leg cast", "a long leg cast"),
        ("10 mg for 5 days sorry 20 mg for 5 days", "20 mg for 5 days"),
        ("left hip left knee sorry right knee right hip", "left hip right knee right hip"),
        ("at seven thirty, sorry, seven forty", "at seven forty"),
        ("He has ten, no, eleven treatments left", "He has 11 treatments left"),
        ("about fifty no about seventy percent", "about 70%"),
        ("on the cheek no wait under the jaw", "under the jaw"),
        ("swelling on the left, I mean on both sides.", "swelling on both sides."),
        ("the left wall scratch that the back wall", "the back wall"),
        ("needs min assist, scratch that, contact guard.", "needs contact guard."),
        ("gave 12 units of lispro, no, 14 units.", "gave 14 units of lispro."),
        ("90 degrees make that 95 and improving", "95 degrees and improving"),
        ("the left wrist, not the left, the right wrist", "the right wrist"),
        ("lives in Ohio, sorry, Indiana.", "lives in Indiana."),
        ("done in twenty fifteen, no, twenty sixteen", "done in 2016"),
    ],
)
def test_self_correction_is_applied_and_marked(spoken, expected):
    assert (clean_text(spoken), has_correction(spoken)) == (expected, True)


@pytest.mark.parametrize(
    "text",
    [
        "no redness sorry redness at the heel",
        "no left weakness sorry right weakness",
        "denies chest pain sorry has chest pain",
        "20 mg daily sorry 40 mg at night",
        "pain in the left knee sorry the hip",
        "walks without a cane sorry with a cane",
        "afraid of the stairs I mean the man fell twice",
        "Asked about the stairs, no, the son carries her.",
        "pain in the left knee no right knee pain",
        "filled out the form let me rephrase that started the form",
        "128/70, sorry, 76",
        "saw [NAME_1] today sorry [NAME_2] today",
        "walked outside scratch that",
        "goal was 100 actually 120 today",
    ],
)
def test_unclear_self_correction_is_kept_and_marked(text):
    assert (clean_text(text), has_correction(text)) == (text, True)


@pytest.mark.parametrize(
    "text",
    [
        "she was sorry she missed it",
        "good self correction of errors",
        "no correction was needed",
        "weakness rather than pain",
        "no wait list for the program",
        "pulse 72 no 24 hour care",
        "stands 2 minutes not 2 hours",
        "call for clots or no output",
        "she said I'm sorry",
        "can hold on to the rail",
        "It is better. I mean, it hurts less.",
    ],
)
def test_marker_words_in_their_ordinary_sense_are_ignored(text):
    assert (clean_text(text), has_correction(text)) == (text, False)
