"""Properties of the built-in drafter on generated transcripts. The profile is seeded."""

import re

from hypothesis import given, settings
from hypothesis import strategies as st

from curbnote.drafting.service import create_builtin_draft
from curbnote.drafting.text.number_words import NUMBER_WORDS, VALUES
from curbnote.drafting.text.tokens import PLACEHOLDER

WORD_BY_VALUE = {value: word for word, value in VALUES.items()}
CONTENT_WORDS = (
    "patient reports knee pain walked on walker wound is dry continue goal met no not denies "
    "without doesn't left right bilateral [NAME_1] [DOB_1] <100 mg 2.5 über"
)
COMMAND_WORDS = (
    "um er okay so sorry wait i mean correction period comma colon new line plan objective "
    "point over out of by plus minus and a half oh percent milligrams pm at"
)
FIDELITY_REASONS = {
    "number_not_in_transcript",
    "side_not_in_transcript",
    "negation_not_in_transcript",
    "value_missing_from_draft",
}


def build_transcripts(words):
    separators = st.sampled_from([" "] * 8 + [", ", ". ", "\n", "-"])
    pairs = st.tuples(st.sampled_from(sorted(words)), separators).map("".join)
    return st.lists(pairs, min_size=1, max_size=40).map("".join)


plain_transcripts = build_transcripts(CONTENT_WORDS.split())
spoken_transcripts = build_transcripts(
    [*CONTENT_WORDS.split(), *COMMAND_WORDS.split(), *NUMBER_WORDS]
)


def spell_number(value):
    if value in WORD_BY_VALUE:
        return WORD_BY_VALUE[value]
    for scale, word in ((1000, "thousand"), (100, "hundred")):
        if value >= scale:
            remainder = f" {spell_number(value % scale)}" if value % scale else ""
            return f"{spell_number(value // scale)} {word}{remainder}"
    return f"{WORD_BY_VALUE[value - value % 10]} {WORD_BY_VALUE[value % 10]}"


def spell_shorthand(value):
    hundreds, remainder = divmod(value, 100)
    if not hundreds or not remainder:
        return spell_number(value)
    return f"{spell_number(hundreds)} {'oh ' if remainder < 10 else ''}{spell_number(remainder)}"


def draft_text(transcript):
    return " ".join(sentence.text for sentence in create_builtin_draft(transcript).sentences)


def extract_words(text):
    return re.findall(r"[\w<']+", text.lower())


@given(plain_transcripts)
def test_plain_words_are_neither_dropped_added_nor_reordered(transcript):
    assert extract_words(draft_text(transcript)) == extract_words(transcript)


@settings(max_examples=300)
@given(spoken_transcripts)
def test_no_word_is_invented(transcript):
    drafted_words = {word for word in extract_words(draft_text(transcript)) if word.isalpha()}

    assert drafted_words <= {*extract_words(transcript), "mg", "x"}


@settings(max_examples=300)
@given(spoken_transcripts)
def test_negations_and_sides_change_only_in_a_flagged_correction(transcript):
    draft = create_builtin_draft(transcript)
    pattern = re.compile(r"\b(?:no|not|denies|without|doesn't|left|right|bilateral)\b")

    drafted = pattern.findall(" ".join(sentence.text for sentence in draft.sentences).lower())

    is_flagged = any(flag.reason == "self_correction" for flag in draft.review_flags)
    assert is_flagged or drafted == pattern.findall(transcript)


@settings(max_examples=300)
@given(spoken_transcripts)
def test_placeholders_are_kept_in_order(transcript):
    assert PLACEHOLDER.findall(draft_text(transcript)) == PLACEHOLDER.findall(transcript)


@given(st.integers(1, 99_999))
def test_spoken_dose_keeps_its_value(dose):
    assert f" {dose} mg" in draft_text(f"she takes {spell_number(dose)} milligrams daily")


@given(st.integers(0, 89), st.lists(st.integers(0, 9), min_size=1, max_size=3))
def test_spoken_decimal_dose_keeps_its_digits(whole, digits):
    spoken = f"{spell_number(whole)} point {' '.join(map(spell_number, digits))}"

    text = draft_text(f"she takes {spoken} milligrams daily")

    assert f" {whole}.{''.join(map(str, digits))} mg" in text


@given(st.integers(60, 260), st.integers(30, 140))
def test_spoken_blood_pressure_keeps_its_values(systolic, diastolic):
    spoken = f"{spell_shorthand(systolic)} over {spell_shorthand(diastolic)}"

    assert f" {systolic}/{diastolic}" in draft_text(f"blood pressure {spoken} sitting")


@settings(max_examples=300)
@given(spoken_transcripts)
def test_review_finds_no_changed_value_in_a_builtin_draft(transcript):
    flags = create_builtin_draft(transcript).review_flags

    assert FIDELITY_REASONS.isdisjoint(flag.reason for flag in flags)


@settings(max_examples=300)
@given(spoken_transcripts | st.text())
def test_sentences_and_flags_quote_their_texts_verbatim(transcript):
    draft = create_builtin_draft(transcript)

    for sentence in draft.sentences:
        assert sentence.text in getattr(draft, sentence.section)
        assert sentence.source_text in transcript
    for flag in draft.review_flags:
        assert flag.text in flag.sentence
        assert flag.sentence in (getattr(draft, flag.section) if flag.section else transcript)
