"""Applies self-corrections such as "left knee, sorry, right knee".

The retracted words are removed only when they line up with the words after the marker.
Otherwise the text stays as spoken. Either way a token is marked for review.
"""

from collections.abc import Sequence
from dataclasses import replace

from curbnote.drafting.text.tokens import PLACEHOLDER, Token, get_word, split_words
from curbnote.drafting.text.word_classes import get_word_class, is_negation

MAX_RETRACTED_LENGTH = 8
# Longest first. These announce a correction even when its extent is unclear.
EXPLICIT_MARKERS = tuple(
    tuple(marker.split())
    for marker in (
        "let me correct that",
        "i meant to say",
        "i'm sorry",
        "no wait",
        "wait no",
        "no sorry",
        "no actually",
        "actually no",
        "scratch that",
        "strike that",
        "excuse me",
        "pardon me",
        "i misspoke",
        "my mistake",
        "or rather",
        "correction",
        "sorry",
        "oops",
    )
)
# These are ordinary speech unless the words on both sides are of one class.
WEAK_MARKERS = tuple(
    tuple(marker.split())
    for marker in ("no make that", "make that", "i mean", "i meant", "actually", "rather", "wait")
)
# A word before the marker that gives it its ordinary sense: "she was sorry", "self correction".
ORDINARY_SENSE_WORDS = {
    "sorry": split_words(
        "is was are were am be being feel feels felt feeling so very really say says said saying "
        "she's he's they're how not"
    ),
    "correction": split_words(
        "a the self for with without of and posture postural vision error insulin surgical no "
        "needed needs required verbal tactile"
    ),
    "i'm": split_words("said says saying say him her them"),
}
ARTICLES = split_words("a an the his her their")


def match_marker(tokens: Sequence[Token], index: int) -> tuple[str, ...]:
    word = tokens[index].word
    for marker in EXPLICIT_MARKERS + WEAK_MARKERS:
        if marker[0] == word and marker == tuple(
            t.word for t in tokens[index : index + len(marker)]
        ):
            return marker
    return ()


def is_ordinary_sense(tokens: Sequence[Token], index: int) -> bool:
    word = tokens[index].word
    if word == "correction" and get_word(tokens, index + 1) in ("of", "dose", "factor", "scale"):
        return True
    is_joined = index > 0 and not tokens[index - 1].has_pause
    return is_joined and tokens[index - 1].word in ORDINARY_SENSE_WORDS.get(word, ())


def find_marker_end(tokens: Sequence[Token], index: int) -> tuple[int, bool]:
    """Return the end of the markers at `index` ("sorry, I mean"), and whether one is explicit."""
    end, is_explicit = index, False
    while end < len(tokens) and (marker := match_marker(tokens, end)):
        end += len(marker)
        is_explicit |= marker in EXPLICIT_MARKERS
    if end > index and is_ordinary_sense(tokens, index):
        return index, False
    return end, is_explicit


def is_substitute(old: Token, new: Token) -> bool:
    """Whether `new` is a different word of the class of `old`."""
    word_class = get_word_class(old.word)
    if old.word == new.word or word_class is None or word_class != get_word_class(new.word):
        return False
    # "128/70, sorry, 76" does not say which part changes.
    return all(mark in new.text for mark in ("/", " x ") if mark in old.text)


def is_aligned(retracted: Sequence[Token], repair: Sequence[Token], *, is_explicit: bool) -> bool:
    """Whether `repair` restates all of `retracted`, word for word."""
    if len(repair) < len(retracted) or any(PLACEHOLDER.search(token.text) for token in retracted):
        return False
    pairs = list(zip(retracted, repair, strict=False))
    equal_count = sum(old.word == new.word for old, new in pairs)
    substitute_count = sum(is_substitute(old, new) for old, new in pairs)
    unmatched = [old for old, new in pairs if old.word != new.word and not is_substitute(old, new)]
    if not unmatched:
        return substitute_count > 0 or is_explicit
    if not is_explicit or len(unmatched) > 1:
        return False
    is_protected = is_negation(unmatched[0].word) or get_word_class(unmatched[0].word) in (
        "number",
        "side",
    )
    return not is_protected and equal_count > 0


def find_retracted_length(
    spoken: Sequence[Token], repair: Sequence[Token], *, is_explicit: bool
) -> int:
    """Return how many trailing tokens of `spoken` the repair replaces, or 0 if that is unclear."""
    lengths = []
    for length in range(1, min(len(spoken), MAX_RETRACTED_LENGTH) + 1):
        if length > 1 and spoken[-length].ends_sentence:
            break
        if is_aligned(spoken[-length:], repair, is_explicit=is_explicit):
            lengths.append(length)
    anchored = [
        length
        for length in lengths
        if spoken[-length].word == repair[0].word or is_substitute(spoken[-length], repair[0])
    ]
    return max(anchored) if anchored else min(lengths, default=0)


def apply_corrections(tokens: Sequence[Token]) -> list[Token]:
    result: list[Token] = []
    index = 0
    while index < len(tokens):
        end, is_explicit = find_marker_end(tokens, index)
        if end == index:
            result.append(tokens[index])
            index += 1
            continue
        repair = tokens[end : end + MAX_RETRACTED_LENGTH]
        length = find_retracted_length(result, repair, is_explicit=is_explicit)
        if length:
            first = result[-length]
            del result[-length:]
            result.append(replace(repair[0], start=first.start, is_correction=True))
            index = end + 1
        else:
            result.append(replace(tokens[index], is_correction=is_explicit))
            result.extend(tokens[index + 1 : end])
            index = end
    return result
