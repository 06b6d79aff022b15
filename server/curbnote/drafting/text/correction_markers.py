"""Finds the words that announce a self-correction, and leaves "she was sorry" alone."""

from collections.abc import Sequence
from dataclasses import dataclass

from curbnote.drafting.text.correction_extent import (
    MAX_RETRACTED_LENGTH,
    Evidence,
    is_aligned,
    is_substitute,
)
from curbnote.drafting.text.tokens import Token, get_preceding_word, get_word, split_words
from curbnote.drafting.text.units import SINGULAR_UNITS, WEEKDAYS

MARKER_PHRASES = {
    Evidence.CERTAIN: (
        "let me correct that, let me rephrase that, let me rephrase, let me fix that, "
        "i meant to say, what i meant was, i take that back, no wait, wait no, no actually, "
        "actually no, no sorry, scratch that, strike that, delete that, i misspoke, "
        "or rather, correction"
    ),
    Evidence.EXPLICIT: (
        "i'm sorry, excuse me, pardon me, beg your pardon, i beg your pardon, i apologize, "
        "my apologies, my mistake, my bad, sorry, oops, whoops"
    ),
    Evidence.LIKELY: "make that, i mean, i meant, i should say, or actually, well actually",
    Evidence.WEAK: (
        "actually, rather, wait, make it, hang on, hold on, check that, cancel that, "
        "change that to, i'm wrong, that's wrong, that's not right, pardon, no more like"
    ),
    # These only extend another marker: "sorry, that should be".
    Evidence.NONE: (
        "that should be, that should read, it should be, that was, that's, it was, it's, more like"
    ),
}
MARKERS = {
    tuple(phrase.split()): evidence
    for evidence, phrases in MARKER_PHRASES.items()
    for phrase in phrases.split(", ")
}
MAX_MARKER_LENGTH = max(map(len, MARKERS))
MAX_ECHO_LENGTH = 3
LEADING_WORDS = split_words("no nope oh or")
FIRST_WORDS = LEADING_WORDS | {"not", *(marker[0] for marker in MARKERS)}
SCHEDULED_NOUNS = split_words("visit visits dose doses appointment aide coverage session")
SPEECH_VERBS = split_words("say says said saying")
# A word before the marker that gives it its ordinary sense: "she was sorry", "self correction".
ORDINARY_PREDECESSORS = {
    "sorry": split_words(
        "is was are were am be being feel feels felt feeling so very really say says said saying "
        "she's he's they're i'm how not"
    ),
    "correction": split_words(
        "a the self for with without of and posture postural vision error insulin surgical no "
        "needed needs required verbal tactile full"
    ),
    "i'm": SPEECH_VERBS,
    "excuse": SPEECH_VERBS,
    "make": split_words("to will i'll we'll she'll he'll can can't not him her them didn't won't"),
    "scratch": split_words("to a the not don't will small"),
}
ORDINARY_SUCCESSORS = {
    "correction": split_words("of dose factor scale"),
    "wait": split_words("list lists time times bearing"),
}


@dataclass(frozen=True)
class Marker:
    end: int
    evidence: Evidence


def is_ordinary_sense(tokens: Sequence[Token], index: int) -> bool:
    word, following = tokens[index].word, get_word(tokens, index + 1)
    if word == "no" and not tokens[index].has_pause and following in ORDINARY_SUCCESSORS:
        return is_ordinary_sense(tokens, index + 1)
    if following in ORDINARY_SUCCESSORS.get(word, ()) and not tokens[index].has_pause:
        return True
    return get_preceding_word(tokens, index) in ORDINARY_PREDECESSORS.get(word, ())


def match_phrases(tokens: Sequence[Token], index: int, evidence: Evidence) -> Marker:
    """Match a run of marker phrases, such as "sorry, I mean". The run can be empty."""
    end = index
    while True:
        words = tuple(token.word for token in tokens[end : end + MAX_MARKER_LENGTH])
        phrases = (words[:length] for length in range(len(words), 0, -1))
        phrase = next((phrase for phrase in phrases if phrase in MARKERS), None)
        if phrase is None or max(evidence, MARKERS[phrase]) == Evidence.NONE:
            return Marker(end, evidence)
        end, evidence = end + len(phrase), max(evidence, MARKERS[phrase])


def rate_bare_no(tokens: Sequence[Token], index: int) -> Evidence:
    """Tell "five, no, six weeks" from "five weeks, no falls"."""
    if index == 0 or index + 1 == len(tokens):
        return Evidence.NONE
    preceding, following = tokens[index - 1], tokens[index + 1]
    if preceding.suffix == "," and tokens[index].suffix == ",":
        return Evidence.LIKELY
    is_number = following.text[0].isdigit()
    # In "pulse 72 no 24 hour care", the second number is part of a negated noun.
    if is_number and get_word(tokens, index + 2) in SINGULAR_UNITS | {"person"}:
        return Evidence.NONE
    is_day = following.word in WEEKDAYS and get_word(tokens, index + 2) not in SCHEDULED_NOUNS
    if (is_number or is_day) and is_substitute(preceding, following) and not preceding.has_pause:
        return Evidence.LIKELY
    is_weak = is_number or following.word in WEEKDAYS | {"the", "his", "her", "about", "it's"}
    return Evidence.WEAK if is_weak else Evidence.NONE


def count_echo_tokens(tokens: Sequence[Token], index: int) -> int:
    """Return the length of "not the left" in "the left wrist, not the left, the right", or 0."""
    if get_word(tokens, index) != "not":
        return 0
    recent = [token.word for token in tokens[max(index - MAX_RETRACTED_LENGTH, 0) : index]]
    for length in range(1, MAX_ECHO_LENGTH + 1):
        end = index + 1 + length
        echo = tokens[index + 1 : end]
        words = [token.word for token in echo]
        is_repeated = any(recent[start : start + length] == words for start in range(len(recent)))
        if is_repeated and is_aligned(echo, tokens[end : end + length], Evidence.LIKELY):
            return 1 + length
    return 0


def match_marker(tokens: Sequence[Token], index: int) -> Marker | None:
    word = tokens[index].word
    if word not in FIRST_WORDS or is_ordinary_sense(tokens, index):
        return None
    marker = match_phrases(tokens, index, Evidence.NONE)
    if word == "or" and get_word(tokens, index + 1) == "no" and tokens[index + 1].suffix == ",":
        marker = Marker(index + 2, Evidence.LIKELY)
    elif marker.evidence == Evidence.NONE and word in LEADING_WORDS - {"or"}:
        evidence = Evidence.NONE if word == "oh" else rate_bare_no(tokens, index)
        marker = match_phrases(tokens, index + 1, evidence)
    elif marker.evidence == Evidence.WEAK and word == "no" and index > 0:
        marker = Marker(marker.end, Evidence.LIKELY)
    if echo_length := count_echo_tokens(tokens, marker.end):
        return Marker(marker.end + echo_length, max(marker.evidence, Evidence.LIKELY))
    return marker if marker.evidence > Evidence.NONE else None
