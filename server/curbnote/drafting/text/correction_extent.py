"""Decides which words a self-correction retracts. When in doubt, it retracts none."""

from collections.abc import Sequence
from enum import IntEnum

from curbnote.drafting.text.number_words import NUMBER_WORDS
from curbnote.drafting.text.tokens import PLACEHOLDER, Token, split_words
from curbnote.drafting.text.word_classes import FUNCTION_WORDS, get_word_class, is_negation

MAX_RETRACTED_LENGTH = 8
NEGATION_SCOPE_LENGTH = 2
CLINICAL_CLASSES = split_words("number side unit duration frequency drug")


class Evidence(IntEnum):
    """How surely a marker announces a correction."""

    NONE = 0
    WEAK = 1
    LIKELY = 2
    EXPLICIT = 3


def is_substitute(old: Token, new: Token) -> bool:
    """Whether `new` is a different word of the class of `old`."""
    word_class = get_word_class(old.word)
    if old.word == new.word or word_class is None or word_class != get_word_class(new.word):
        return False
    # "128/70, sorry, 76" does not say which part changes.
    return all(mark in new.text for mark in ("/", " x ") if mark in old.text)


def is_protected(token: Token) -> bool:
    """Whether only a word of the same class may replace `token`."""
    return is_negation(token.word) or get_word_class(token.word) in CLINICAL_CLASSES


def count_repeated_words(retracted: Sequence[Token], repair: Sequence[Token]) -> int:
    return sum(old.word == new.word for old, new in zip(retracted, repair, strict=False))


def is_aligned(retracted: Sequence[Token], repair: Sequence[Token], evidence: Evidence) -> bool:
    """Whether `repair` restates all of `retracted`, word for word, with some change."""
    if len(repair) < len(retracted) or any(t.ends_sentence for t in repair[: len(retracted) - 1]):
        return False
    changes = [
        (old, new) for old, new in zip(retracted, repair, strict=False) if old.word != new.word
    ]
    # A score such as "5/10" stands for several words, most of which a repair repeats.
    has_repeated_word = len(changes) < len(retracted) or "/" in retracted[0].text
    if not changes:
        # A false start, "on the, sorry, on the bed", but never "(no) redness, sorry, redness".
        return evidence == Evidence.EXPLICIT and all(t.word in FUNCTION_WORDS for t in retracted)
    if all(is_substitute(old, new) for old, new in changes):
        return has_repeated_word or evidence > Evidence.WEAK
    if len(changes) > 1 or len(retracted) == 1 or evidence == Evidence.WEAK:
        return False
    [(old, new)] = changes
    if old.word in FUNCTION_WORDS or new.word in FUNCTION_WORDS:
        return False
    is_content_repeated = any(t.word not in FUNCTION_WORDS for t in retracted if t is not old)
    return not is_protected(old) and (is_content_repeated or evidence == Evidence.EXPLICIT)


def is_rephrased(retracted: Sequence[Token], repair: Sequence[Token]) -> bool:
    """Whether both ends are repeated: "a spica cast, sorry, a long leg cast"."""
    last = retracted[-1]
    return (
        2 <= len(retracted) <= 4
        and retracted[0].word == repair[0].word
        and any(
            t.word == last.word or is_substitute(last, t) for t in repair[2 : len(retracted) + 1]
        )
        and count_repeated_words(retracted, repair) < len(retracted)
        and not any(map(is_protected, retracted[1:-1]))
    )


def can_retract(spoken: Sequence[Token], length: int) -> bool:
    retracted, kept = spoken[-length:], spoken[-length - NEGATION_SCOPE_LENGTH : -length]
    if any(token.ends_sentence for token in retracted[:-1]):
        return False
    if any(PLACEHOLDER.search(token.text) for token in retracted):
        return False
    if not kept or kept[-1].has_pause:
        return True
    splits_number = kept[-1].word in NUMBER_WORDS and retracted[0].word in NUMBER_WORDS
    # In "no left weakness, sorry, right weakness", the negation may be retracted too.
    return not splits_number and not any(is_negation(token.word) for token in kept)


def find_retracted_length(
    spoken: Sequence[Token], repair: Sequence[Token], evidence: Evidence
) -> int:
    """Return how many trailing tokens of `spoken` the repair replaces, or 0 if that is unclear."""
    if not spoken or not repair or (spoken[-1].ends_sentence and evidence < Evidence.EXPLICIT):
        return 0
    max_length = min(len(spoken), MAX_RETRACTED_LENGTH)
    candidates = [spoken[-n:] for n in range(1, max_length + 1) if can_retract(spoken, n)]
    matches = [item for item in candidates if is_aligned(item, repair, evidence)]
    if not matches and evidence == Evidence.EXPLICIT:
        matches = [item for item in candidates if is_rephrased(item, repair)]
    return len(max(matches, key=lambda item: count_repeated_words(item, repair), default=()))


def find_replaced_offset(
    spoken: Sequence[Token], repair: Sequence[Token], evidence: Evidence
) -> int:
    """For a repair of one word, "34 units, sorry, 36.", return how far back its target is, or 0."""
    if evidence < Evidence.LIKELY or not repair or (len(repair) > 1 and not repair[0].has_pause):
        return 0
    offsets = [
        offset
        for offset in range(1, min(len(spoken), MAX_RETRACTED_LENGTH) + 1)
        if get_word_class(spoken[-offset].word) == get_word_class(repair[0].word)
    ]
    if offsets not in ([2], [3]) or not can_retract(spoken, offsets[0]):
        return 0
    return offsets[0] if is_substitute(spoken[-offsets[0]], repair[0]) else 0
