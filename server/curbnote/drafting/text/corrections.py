"""Applies self-corrections such as "left knee, sorry, right knee".

The retracted words are removed only when they line up with the words after the marker.
Otherwise the text stays as spoken. Either way a token is marked for review.
"""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from curbnote.drafting.text.correction_extent import (
    MAX_RETRACTED_LENGTH,
    Evidence,
    find_replaced_offset,
    find_retracted_length,
    is_substitute,
)
from curbnote.drafting.text.tokens import Token, get_preceding_word, get_word, split_words

MARKER_PHRASES = {
    Evidence.EXPLICIT: (
        "let me correct that, i meant to say, i'm sorry, no wait, wait no, no actually, "
        "actually no, scratch that, strike that, excuse me, pardon me, i misspoke, my mistake, "
        "or rather, correction, sorry, oops"
    ),
    Evidence.LIKELY: "make that, i mean, i meant, i should say",
    Evidence.WEAK: "actually, rather, wait, make it",
    # These only extend another marker: "sorry, that should be".
    Evidence.NONE: "that should be, that was, that's, it was, it's",
}
MARKERS = {
    tuple(phrase.split()): evidence
    for evidence, phrases in MARKER_PHRASES.items()
    for phrase in phrases.split(", ")
}
MAX_MARKER_LENGTH = max(map(len, MARKERS))
FIRST_WORDS = frozenset(("no", *(marker[0] for marker in MARKERS)))
# A word before the marker that gives it its ordinary sense: "she was sorry", "self correction".
ORDINARY_SENSE_WORDS = {
    "sorry": split_words(
        "is was are were am be being feel feels felt feeling so very really say says said saying "
        "she's he's they're how not"
    ),
    "correction": split_words(
        "a the self for with without of and posture postural vision error insulin surgical no "
        "needed needs required verbal tactile full"
    ),
    "i'm": split_words("said says saying say"),
    "make": split_words("to will i'll we'll she'll he'll can can't not him her them didn't won't"),
}
# A word after "I mean" that shows it to be a figure of speech.
CLAUSE_OPENERS = split_words("it it's he he's she she's they they're we i that that's there's to")


@dataclass(frozen=True)
class Marker:
    end: int
    evidence: Evidence


def is_ordinary_sense(tokens: Sequence[Token], index: int) -> bool:
    word = tokens[index].word
    if word == "correction" and get_word(tokens, index + 1) in ("of", "dose", "factor", "scale"):
        return True
    return get_preceding_word(tokens, index) in ORDINARY_SENSE_WORDS.get(word, ())


def match_marker(tokens: Sequence[Token], index: int) -> Marker | None:
    """Match a run of marker phrases at `index`, such as "no, sorry, I mean"."""
    if tokens[index].word not in FIRST_WORDS or is_ordinary_sense(tokens, index):
        return None
    is_led_by_no = tokens[index].word == "no"
    if is_led_by_no and get_word(tokens, index + 1) == "correction" and not tokens[index].suffix:
        return None
    if is_led_by_no and get_word(tokens, index + 1) in ("the", "his", "her"):
        return Marker(index + 1, Evidence.WEAK)
    end = index + (is_led_by_no and ("no", get_word(tokens, index + 1)) not in MARKERS)
    evidence = Evidence.NONE
    while True:
        words = tuple(token.word for token in tokens[end : end + MAX_MARKER_LENGTH])
        phrases = (words[:length] for length in range(len(words), 0, -1))
        phrase = next((phrase for phrase in phrases if phrase in MARKERS), None)
        if phrase is None or max(evidence, MARKERS[phrase]) == Evidence.NONE:
            return Marker(end, evidence) if evidence > Evidence.NONE else None
        end, evidence = end + len(phrase), max(evidence, MARKERS[phrase])


def is_worth_review(tokens: Sequence[Token], index: int, marker: Marker) -> bool:
    """Whether a marker that changed nothing probably announces a correction."""
    if marker.evidence == Evidence.LIKELY:
        is_idiom = get_word(tokens, marker.end) in CLAUSE_OPENERS
        return index > 0 and not tokens[index - 1].ends_sentence and not is_idiom
    if marker.evidence == Evidence.WEAK:
        has_neighbors = index > 0 and marker.end < len(tokens)
        return has_neighbors and is_substitute(tokens[index - 1], tokens[marker.end])
    return True


def build_replacement(retracted: Sequence[Token], repair: Sequence[Token]) -> list[Token]:
    """Return the repair up to its first changed word, which is the one to review."""
    pairs = enumerate(zip(retracted, repair, strict=False))
    changed_index = next((index for index, (old, new) in pairs if old.word != new.word), 0)
    tokens = list(repair[: changed_index + 1])
    tokens[0] = replace(tokens[0], start=retracted[0].start, prefix=retracted[0].prefix)
    tokens[-1] = replace(tokens[-1], is_correction=True)
    return tokens


def apply_corrections(tokens: Sequence[Token]) -> list[Token]:
    result: list[Token] = []
    index = 0
    while index < len(tokens):
        marker = match_marker(tokens, index)
        if marker is None:
            result.append(tokens[index])
            index += 1
            continue
        repair = tokens[marker.end : marker.end + MAX_RETRACTED_LENGTH]
        if length := find_retracted_length(result, repair, marker.evidence):
            replacement = build_replacement(result[-length:], repair)
            result[-length:] = replacement
            index = marker.end + len(replacement)
        elif offset := find_replaced_offset(result, repair, marker.evidence):
            new = repair[0]
            result[-offset] = replace(result[-offset], text=new.text, is_correction=True)
            result[-1] = replace(
                result[-1], end=new.end, suffix=new.suffix, separator=new.separator
            )
            index = marker.end + 1
        else:
            is_correction = is_worth_review(tokens, index, marker)
            result.append(replace(tokens[index], is_correction=is_correction))
            result.extend(tokens[index + 1 : marker.end])
            index = marker.end
    return result
